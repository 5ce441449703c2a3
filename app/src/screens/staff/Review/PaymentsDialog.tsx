import {
  addMonths,
  formatNumber,
  limits,
  parseMonth,
  type ApplicationDetail,
  type PaymentState,
} from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { punctuatedKeypad } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/overlays';
import { colors, space } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { FormDialog } from '../reviewing/FormDialog';
import { Pair } from '../reviewing/Pair';
import { useStaffAction } from '../reviewing/useStaffAction';

interface TypedRow {
  key: number;
  month: string;
  amount: string;
  state: PaymentState;
}

export function PaymentsDialog({
  application: { id, payments, period },
  onClose,
}: {
  application: ApplicationDetail;
  onClose: () => void;
}): ReactElement {
  const t = useReviewText();
  const common = useCommonText();
  const language = useLanguage();
  const typed = (amount: number): string => formatNumber(amount, language, Number.isInteger(amount) ? 0 : 2);
  const [initial] = useState(() =>
    payments.map(({ month, amount, state }, key): TypedRow => ({ key, month, amount: typed(amount), state })),
  );
  const [rows, setRows] = useState(initial);
  const save = useStaffAction(async () => {
    await api.replacePayments({
      params: { id },
      body: { items: rows.map(({ month, amount, state }) => ({ month, amount, state })) },
    });
    onClose();
    toast(common('saved'));
  });

  const change = (key: number, values: Partial<TypedRow>): void =>
    setRows(rows.map((row) => (row.key === key ? { ...row, ...values } : row)));

  function remove(key: number): void {
    // Problems are keyed by position, which is about to shift.
    save.reset();
    setRows(rows.filter((row) => row.key !== key));
  }

  function add(): void {
    const last = rows.at(-1);
    const lastMonth = parseMonth(last?.month ?? '');
    const month = lastMonth.ok ? addMonths(lastMonth.value, 1) : period.firstPaymentMonth;
    setRows([
      ...rows,
      { key: (last?.key ?? 0) + 1, month, amount: last?.amount ?? typed(period.monthlyAmount), state: 'pending' },
    ]);
  }

  return (
    <FormDialog
      wide
      title={t('payments')}
      dirty={rows !== initial}
      action={save}
      submit={{ label: common('save') }}
      onClose={onClose}
    >
      {rows.map(({ key, month, amount, state }, index) => {
        const named = (field: string): string => t('ofRow', { field, n: index + 1 });
        return (
          <View key={key} role="group" aria-label={named(t('payments'))} style={styles.row}>
            <View style={styles.fields}>
              <Pair least={110}>
                <Field
                  label={t('month')}
                  keyboardType={punctuatedKeypad}
                  value={month}
                  error={save.problems[`items.${index}.month`]}
                  onChangeText={(text) => change(key, { month: text })}
                />
                <Field
                  label={t('amount')}
                  suffix="₺"
                  keyboardType="decimal-pad"
                  value={amount}
                  error={save.problems[`items.${index}.amount`]}
                  onChangeText={(text) => change(key, { amount: text })}
                />
              </Pair>
            </View>
            <View style={styles.controls}>
              <Checkbox
                label={t('paid')}
                checked={state === 'paid'}
                onChange={(paid) => change(key, { state: paid ? 'paid' : 'pending' })}
              />
              <IconButton
                icon="trash-outline"
                color="danger"
                label={named(common('remove'))}
                onPress={() => remove(key)}
              />
            </View>
          </View>
        );
      })}
      <Button
        label={t('addMonth')}
        icon="add"
        variant="secondary"
        disabled={rows.length >= limits.paymentMonths}
        onPress={add}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  fields: { flexGrow: 3, flexShrink: 1, flexBasis: 260 },
  controls: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', justifyContent: 'space-between' },
});
