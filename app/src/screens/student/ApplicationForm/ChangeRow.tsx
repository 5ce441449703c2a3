import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Answer } from '@/components/application/AnswerSummary';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, space } from '@/constants/theme';
import { useFormText } from '@/i18n/form';
import type { Place } from './context';
import { Spot } from './Spot';

/** An answer in the review. All of it is the link to its field. */
export function ChangeRow({
  step,
  field,
  label,
  value,
  onChange,
}: Answer & { onChange: (place: Place) => void }): ReactElement {
  const t = useFormText();
  return (
    <Spot field={field}>
      <Touchable
        aria-label={t('changeAnswer', { label, value })}
        onPress={() => onChange({ step, field })}
        style={styles.link}
      >
        <View style={styles.head}>
          <Text variant="detail" style={styles.label}>
            {label}
          </Text>
          <Text variant="label" color="tealText">
            {t('change')}
          </Text>
        </View>
        <Text variant={field === 'answers.statement' ? 'body' : 'label'}>{value}</Text>
      </Touchable>
    </Spot>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touch, margin: -space.xs, padding: space.xs, borderRadius: radius.control },
  head: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
