import type { FormProblem, FormValues, Period } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ControlNote } from '@/components/ui/Labelled';
import { useCommonText } from '@/i18n/common';
import { useFormText } from '@/i18n/form';
import { readDraftValues, useDraftValues } from '@/stores/drafts';
import { useSendingUploads } from '@/stores/uploads';
import { stepBeside, type Attachments } from './attachments';
import { useFormScope } from './context';
import { problemsOf } from './problems';
import { StepButtons } from './StepButtons';

interface StepFooterProps {
  period: Period;
  attachments: Attachments;
  step: number;
  onGo: (step: number) => void;
  onProblem: (problem: FormProblem) => void;
  /** Given when the student came here from the review, and goes back to it. */
  onReturn?: () => void;
}

export function StepFooter({ period, attachments, step, onGo, onProblem, onReturn }: StepFooterProps): ReactElement {
  const t = useFormText();
  const common = useCommonText();
  const { flagged } = useFormScope();
  // A file on its way holds nobody on this step.
  const sending = useSendingUploads(attachments.applicationId).map((upload) => upload.docType);
  const problemsIn = (values: FormValues): FormProblem[] =>
    problemsOf(values, period, [...attachments.attachedDocTypes, ...sending]).filter(
      (problem) => problem.step === step,
    );
  const count = useDraftValues(period.id, (values) => (flagged ? problemsIn(values).length : 0));

  function next(): void {
    const [problem] = flagged ? [] : problemsIn(readDraftValues(period.id));
    if (problem) onProblem(problem);
    else onGo(stepBeside(step, 1, period));
  }

  if (onReturn) return <Button label={t('backToReview')} onPress={onReturn} />;
  return (
    <>
      {count > 0 && <ControlNote error={t('needsAttention', { count })} />}
      <StepButtons onBack={step > 1 ? () => onGo(step - 1) : undefined}>
        <Button label={common('next')} onPress={next} />
      </StepButtons>
    </>
  );
}
