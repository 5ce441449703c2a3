import { limits } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Answer } from '@/components/application/AnswerSummary';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLargeText } from '@/components/ui/useLargeText';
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
  missing,
  onChange,
}: Answer & { onChange: (place: Place) => void }): ReactElement {
  const t = useFormText();
  const large = useLargeText();
  const change = (
    <Text variant="detail" color="tealText">
      {t('change')}
    </Text>
  );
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
          {!large && change}
        </View>
        <Text variant={value.length > limits.shortText ? 'body' : 'label'} color={missing ? 'danger' : 'ink'}>
          {value}
        </Text>
        {large && change}
      </Touchable>
    </Spot>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touch, margin: -space.xs, padding: space.xs, borderRadius: radius.control },
  head: { flexDirection: 'row', columnGap: space.md },
  label: { flex: 1 },
});
