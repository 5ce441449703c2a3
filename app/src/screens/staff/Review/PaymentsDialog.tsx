import { addMonths, formatMonth, limits, type PaymentState } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormDialog } from '@/components/shell/FormDialog';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { MonthPicker } from '../editing/MonthPicker';
import { typedAmount } from '../editing/typedAmount';
import { useStaffForm } from '../editing/useStaffForm';
import type { DialogProps } from './dialogProps';

interface Instalment {
  amount: string;
  state: PaymentState;
}

/** Edits are kept by month, null for a removed one, so that they can be laid over a colleague's newer schedule. */
type Edits = Record<string, Partial<Instalment> | null>;

export function PaymentsDialog({ application: { id, payments, period }, onClose }: DialogProps): ReactElement {
  const t = useReviewText();
  const common = useCommonText();
  const language = useLanguage();
  const [edits, setEdits] = useState<Edits>({});
  const [adding, setAdding] = useState(false);

  const saved = new Map(payments.map((payment) => [payment.month, payment]));
  const months = [...new Set([...saved.keys(), ...Object.keys(edits)])].filter((month) => edits[month] !== null).sort();
  const items = months.map((month) => ({
    month,
    amount: typedAmount(saved.get(month)?.amount ?? period.monthlyAmount, language),
    state: saved.get(month)?.state ?? 'pending',
    ...edits[month],
  }));
  const last = items.at(-1);

  const dirty = Object.keys(edits).length > 0;
  const typed = Object.fromEntries(items.map(({ amount }, index) => [`items.${index}.amount`, amount]));
  const form = useStaffForm({ dirty, saved: { items: payments }, typed }, async (seen) => {
    await api.replacePayments({ params: { id }, body: { items, seen: seen() } });
    onClose();
    return common('saved');
  });

  const change = (month: string, values: Partial<Instalment>): void =>
    setEdits((old) => ({ ...old, [month]: { ...old[month], ...values } }));

  function reshape(month: string, instalment: Partial<Instalment> | null): void {
    // Problems are keyed by position, which is about to shift.
    form.reset();
    setEdits((old) => ({ ...old, [month]: instalment }));
  }

  return (
    <FormDialog title={t('payments')} form={form} onClose={onClose}>
      {items.map(({ month, amount, state }, index) => {
        const name = formatMonth(month, language);
        return (
          <View key={month} role="group" aria-label={name} style={styles.row}>
            <View style={styles.amount}>
              <Field
                label={name}
                suffix="₺"
                keyboardType="decimal-pad"
                value={amount}
                error={form.problems[`items.${index}.amount`]}
                onChangeText={(text) => change(month, { amount: text })}
              />
            </View>
            <View style={styles.controls}>
              <Checkbox
                label={t('paid')}
                checked={state === 'paid'}
                onChange={(paid) => change(month, { state: paid ? 'paid' : 'pending' })}
              />
              <IconButton
                icon="trash-outline"
                color="danger"
                label={`${common('remove')}: ${name}`}
                onPress={() => reshape(month, null)}
              />
            </View>
          </View>
        );
      })}
      <Button
        label={t('addMonth')}
        icon="add"
        variant="secondary"
        disabled={items.length >= limits.paymentMonths}
        onPress={() => setAdding(true)}
      />
      {adding && (
        <MonthPicker
          title={t('addMonth')}
          value={last ? addMonths(last.month, 1) : period.firstPaymentMonth}
          taken={months}
          onPick={(month) => reshape(month, last && !saved.has(month) ? { amount: last.amount } : {})}
          onClose={() => setAdding(false)}
        />
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.md },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  controls: { flexDirection: 'row' },
});
