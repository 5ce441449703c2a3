import { formSteps, type FormStep, type Period } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@/components/ui/Banner';
import { Landing } from '@/components/ui/Landing';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { useDraft, useDraftValues } from '@/stores/drafts';
import { useFormScope } from './context';
import { problemsOf } from './problems';
import { SaveStatus } from './SaveStatus';
import { Stepper } from './Stepper';

function SaveTrouble({ periodId }: { periodId: string }): ReactElement | null {
  const t = useFormText();
  const message = useDraft(periodId, (entry) =>
    entry?.write === 'failed' ? t('storageRefused') : entry?.failure?.refusal,
  );
  return message ? <Banner tone="danger" message={message} /> : null;
}

interface FormHeaderProps {
  period: Period;
  attachedDocTypes: string[];
  step: FormStep;
  /** Leaves the stepper out, to make room above the keyboard. */
  compact: boolean;
  onSelect: (step: number) => void;
}

export function FormHeader({ period, attachedDocTypes, step, compact, onSelect }: FormHeaderProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  const { target } = useFormScope();
  const position = t('stepOf', { step: step.number, steps: formSteps.length });
  const incomplete = useDraftValues(
    period.id,
    useShallow((values) => [...new Set(problemsOf(values, period, attachedDocTypes).map((problem) => problem.step))]),
  );
  return (
    <View style={styles.header}>
      {!compact && <Stepper current={step.number} incomplete={incomplete} onSelect={onSelect} />}
      <View style={styles.line}>
        <Landing label={`${position}: ${step.title[language]}`} visit={!target.field && target}>
          <Text variant="caption">{position}</Text>
        </Landing>
        <SaveStatus periodId={period.id} />
      </View>
      <SaveTrouble periodId={period.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.xs,
    marginBottom: -space.sm,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
