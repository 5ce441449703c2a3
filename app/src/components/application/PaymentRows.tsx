import { formatAmount, formatMonth, fromKurus, toKurus, type PaymentInstallment } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { useApplicationText } from '@/i18n/applications';
import { useLanguage } from '@/i18n/language';

export function PaymentRows({ payments }: { payments: PaymentInstallment[] }): ReactElement {
  const t = useApplicationText();
  const language = useLanguage();
  if (payments.length === 0) return <Text variant="detail">{t('noPayments')}</Text>;

  const sum = (items: PaymentInstallment[]): string =>
    formatAmount(fromKurus(items.reduce((kurus, item) => kurus + toKurus(item.amount), 0)), language);
  return (
    <View style={styles.schedule} testID="payments">
      <View role="list">
        {payments.map(({ month, amount, state }) => (
          <View key={month} role="listitem" style={styles.row}>
            <View style={styles.words}>
              <Text variant="detail">{formatMonth(month, language)}</Text>
              <Text bold>{formatAmount(amount, language)}</Text>
            </View>
            <Badge label={t(state)} tone={state === 'paid' ? 'success' : 'warning'} />
          </View>
        ))}
      </View>
      <Text variant="detail">
        {t('paidOfTotal', { paid: sum(payments.filter((item) => item.state === 'paid')), total: sum(payments) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: space.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: { flexGrow: 1 },
});
