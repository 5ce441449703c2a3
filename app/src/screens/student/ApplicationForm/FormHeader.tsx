import { findProblems, formSteps, type Period } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@/components/ui/Banner';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space, type ColorName } from '@/constants/theme';
import { useFormText } from '@/i18n/form';
import { serverNow } from '@/services/clock';
import { useDraft, useDraftValues } from '@/stores/drafts';
import { saveStateOf, type SaveState } from '@/stores/drafts/state';
import { Stepper } from './Stepper';

const looks: Record<SaveState, { icon: IconName; color: ColorName }> = {
  saving: { icon: 'sync-outline', color: 'secondary' },
  onDevice: { icon: 'phone-portrait-outline', color: 'warning' },
  onServer: { icon: 'cloud-done-outline', color: 'tealText' },
  onServerOnly: { icon: 'cloud-outline', color: 'warning' },
  nowhere: { icon: 'alert-circle-outline', color: 'danger' },
};

function SaveStatus({ periodId }: { periodId: string }): ReactElement {
  const t = useFormText();
  const state = useDraft(periodId, (entry) => (entry ? saveStateOf(entry) : 'saving'));
  const { icon, color } = looks[state];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color}>
        {t(state)}
      </Text>
    </View>
  );
}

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
  step: number;
  /** Leaves the stepper out, to make room above the keyboard. */
  compact: boolean;
  onSelect: (step: number) => void;
}

export function FormHeader({ period, attachedDocTypes, step, compact, onSelect }: FormHeaderProps): ReactElement {
  const t = useFormText();
  const incomplete = useDraftValues(
    period.id,
    useShallow((values) => [
      ...new Set(findProblems(values, period, attachedDocTypes, serverNow()).map((problem) => problem.step)),
    ]),
  );
  return (
    <View style={styles.header}>
      {!compact && <Stepper current={step} incomplete={incomplete} onSelect={onSelect} />}
      <View style={styles.line}>
        <Text variant="caption" color="secondary">
          {t('stepOf', { step, steps: formSteps.length })}
        </Text>
        <SaveStatus periodId={period.id} />
      </View>
      <SaveTrouble periodId={period.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
