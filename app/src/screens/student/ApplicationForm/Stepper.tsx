import { formSteps } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, sizes } from '@/constants/theme';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';

interface StepperProps {
  current: number;
  incomplete: number[];
  onSelect: (step: number) => void;
}

export function Stepper({ current, incomplete, onSelect }: StepperProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  return (
    <View role="tablist" style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${((current - 1) / (formSteps.length - 1)) * 100}%` }]} />
      </View>
      {formSteps.map(({ number, title }) => {
        const selected = number === current;
        const complete = !incomplete.includes(number);
        const skipped = !complete && number < current;
        return (
          <Touchable
            key={number}
            role="tab"
            aria-selected={selected}
            aria-label={t(complete ? 'stepComplete' : 'stepIncomplete', { step: number, title: title[language] })}
            onPress={() => onSelect(number)}
            style={styles.target}
          >
            <View
              style={[
                styles.circle,
                complete && styles.complete,
                skipped && styles.skipped,
                selected && styles.selected,
              ]}
            >
              {complete && !selected ? (
                <Icon name="checkmark" size={18} color="ink" />
              ) : (
                <Text
                  variant="label"
                  maxFontSizeMultiplier={1.3}
                  color={selected ? 'white' : skipped ? 'warning' : 'secondary'}
                >
                  {number}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const circle = 30;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: (circle - sizes.touch) / 2 },
  track: {
    position: 'absolute',
    top: sizes.touch / 2 - 1,
    left: sizes.touch / 2,
    right: sizes.touch / 2,
    height: 2,
    backgroundColor: colors.line,
  },
  progress: { height: 2, backgroundColor: colors.teal },
  target: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  circle: {
    width: circle,
    height: circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  complete: { backgroundColor: colors.teal, borderColor: colors.teal },
  skipped: { backgroundColor: colors.warningTint, borderColor: colors.warning },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
});
