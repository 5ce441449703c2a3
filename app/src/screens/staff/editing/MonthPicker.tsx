import { addMonths, formatMonth } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/components/ui/useLargeText';
import { space } from '@/constants/theme';
import { useLanguage } from '@/i18n/language';
import { useManageText } from '@/i18n/manage';

interface MonthPickerProps {
  title: string;
  /** The month that is marked, in the year that is shown first. */
  value: string;
  taken?: string[];
  onPick: (month: string) => void;
  onClose: () => void;
}

/** Android, Firefox and desktop Safari have no month picker of their own. */
export function MonthPicker({ title, value, taken = [], onPick, onClose }: MonthPickerProps): ReactElement {
  const t = useManageText();
  const language = useLanguage();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const flexBasis = useLargeText() ? '45%' : '30%';
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <Dialog visible title={title} onClose={onClose}>
      <View style={styles.years}>
        <IconButton icon="chevron-back" label={t('previousYear')} onPress={() => setYear(year - 1)} />
        <Text variant="heading" aria-live="polite">
          {year}
        </Text>
        <IconButton icon="chevron-forward" label={t('nextYear')} onPress={() => setYear(year + 1)} />
      </View>
      <View style={styles.months}>
        {months.map((month) => {
          const name = formatMonth(month, language);
          return (
            <Button
              key={month}
              compact
              label={name.replace(` ${year}`, '')}
              accessibilityLabel={name}
              variant={month === value ? 'primary' : 'secondary'}
              disabled={taken.includes(month)}
              style={[styles.month, { flexBasis }]}
              onPress={() => {
                onPick(month);
                onClose();
              }}
            />
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  month: { flexGrow: 1, paddingHorizontal: space.xs },
});
