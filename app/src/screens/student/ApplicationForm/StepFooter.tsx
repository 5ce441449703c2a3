import { findProblems, reviewStep, type FormProblem, type FormValues, type Period } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCommonText } from '@/i18n/common';
import { useFormText } from '@/i18n/form';
import { serverNow } from '@/services/clock';
import { readDraftValues, useDraftValues } from '@/stores/drafts';
import { StepButtons } from './StepButtons';

interface StepFooterProps {
  period: Period;
  attachedDocTypes: string[];
  step: number;
  flagged: boolean;
  /** The student came here from the review, and goes back to it. */
  returning: boolean;
  onGo: (step: number) => void;
  onProblem: (problem: FormProblem) => void;
}

export function StepFooter({
  period,
  attachedDocTypes,
  step,
  flagged,
  returning,
  onGo,
  onProblem,
}: StepFooterProps): ReactElement {
  const t = useFormText();
  const common = useCommonText();
  const problemsIn = (values: FormValues): FormProblem[] =>
    findProblems(values, period, attachedDocTypes, serverNow()).filter((problem) => problem.step === step);
  const count = useDraftValues(period.id, (values) => (flagged && !returning ? problemsIn(values).length : 0));

  function next(): void {
    const [problem] = flagged ? [] : problemsIn(readDraftValues(period.id));
    if (problem) onProblem(problem);
    else onGo(step + 1);
  }

  return (
    <>
      {count > 0 && (
        <Text variant="caption" color="danger" role="alert">
          {t('needsAttention', { count })}
        </Text>
      )}
      <StepButtons onBack={step > 1 && !returning ? () => onGo(step - 1) : undefined}>
        {returning ? (
          <Button label={t('backToReview')} onPress={() => onGo(reviewStep)} />
        ) : (
          <Button label={common('next')} onPress={next} />
        )}
      </StepButtons>
    </>
  );
}
