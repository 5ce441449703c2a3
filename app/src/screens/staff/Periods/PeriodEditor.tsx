import {
  addMonths,
  classYearOptions,
  formatMonth,
  limits,
  parseCount,
  periodTypes,
  type Period,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/shell/FormDialog';
import { ChoiceChips, MultiChips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useEdits } from '@/hooks/useEdits';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useManageText } from '@/i18n/manage';
import { api } from '@/services/api';
import { useStaffForm } from '../editing/useStaffForm';
import { DocumentChoice } from './DocumentChoice';
import { MonthField } from './MonthField';
import { changesBetween, firstMonthOf, readPeriod, type PeriodForm } from './periodForm';

interface PeriodEditorProps {
  start: PeriodForm;
  /** Absent for a new period. */
  period?: Period;
  today: string;
  knownDocTypes: string[];
  onClose: () => void;
}

export function PeriodEditor({ start, period, today, knownDocTypes, onClose }: PeriodEditorProps): ReactElement {
  const t = useManageText();
  const common = useCommonText();
  const language = useLanguage();
  const form = useEdits(start);
  const { values, set } = form;

  const typed = { ...values, 'hints.minGpa': values.minGpa, 'hints.maxHouseholdIncome': values.maxHouseholdIncome };
  const save = useStaffForm({ dirty: form.dirty, saved: period, typed }, async (seen) => {
    const body = readPeriod(values);
    if (period) {
      const changes = changesBetween(readPeriod(start), body);
      await api.updatePeriod({ params: { id: period.id }, body: { ...changes, seen: seen(changes) } });
    } else await api.createPeriod({ body });
    onClose();
    return period ? common('saved') : t('periodPublished');
  });
  const { problems } = save;

  const first = firstMonthOf(values, today);
  const months = parseCount(values.paymentMonths, 1, limits.paymentMonths);
  const paymentSpan = months.ok
    ? t('paymentSpan', {
        from: formatMonth(first, language),
        to: formatMonth(addMonths(first, months.value - 1), language),
      })
    : undefined;

  return (
    <FormDialog
      wide
      title={t(period ? 'editPeriod' : 'newPeriod')}
      submitLabel={period ? common('save') : t('publish')}
      form={save}
      onClose={onClose}
    >
      <Field
        label={t('title')}
        placeholder={t('periodTitleExample')}
        value={values.title}
        onChangeText={set('title')}
        error={problems.title}
      />
      <ChoiceChips
        label={t('whoApplies')}
        options={periodTypes.map((value) => ({ value, label: t(value) }))}
        value={values.type}
        onChange={set('type')}
        hint={t(values.type === 'new' ? 'newHint' : 'continuationHint')}
        error={problems.type}
      />
      <FieldRow>
        <DateField
          label={t('opensAt')}
          hint={t('opensHint')}
          value={values.opensAt}
          onChange={set('opensAt')}
          error={problems.opensAt}
        />
        <DateField
          label={t('closesAt')}
          hint={t('closesHint')}
          value={values.closesAt}
          onChange={set('closesAt')}
          error={problems.closesAt}
        />
      </FieldRow>

      <Section title={t('payments')}>
        <FieldRow>
          <Field
            label={t('monthlyAmount')}
            suffix="₺"
            keyboardType="decimal-pad"
            value={values.monthlyAmount}
            onChangeText={set('monthlyAmount')}
            error={problems.monthlyAmount}
          />
          <MonthField
            label={t('firstPaymentMonth')}
            value={first}
            onChange={set('firstPaymentMonth')}
            error={problems.firstPaymentMonth}
          />
          <Field
            label={t('paymentMonths')}
            keyboardType="number-pad"
            value={values.paymentMonths}
            onChangeText={set('paymentMonths')}
            error={problems.paymentMonths}
          />
        </FieldRow>
        {paymentSpan && <Text variant="caption">{paymentSpan}</Text>}
      </Section>

      <Section title={t('documents')}>
        <DocumentChoice form={form} known={knownDocTypes} error={problems.requiredDocTypes} />
      </Section>

      <Section title={t('hints')}>
        <Text variant="detail">{t('hintsDetail')}</Text>
        <FieldRow>
          <Field
            optional
            label={t('minGpa')}
            keyboardType="decimal-pad"
            value={values.minGpa}
            onChangeText={set('minGpa')}
            error={problems['hints.minGpa'] ?? problems.hints}
          />
          <Field
            optional
            label={t('maxIncome')}
            suffix="₺"
            keyboardType="decimal-pad"
            value={values.maxHouseholdIncome}
            onChangeText={set('maxHouseholdIncome')}
            error={problems['hints.maxHouseholdIncome']}
          />
        </FieldRow>
        <MultiChips<string>
          optional
          label={t('classYears')}
          options={classYearOptions.map(({ value, label }) => ({ value, label: label[language] }))}
          values={values.classYears}
          onChange={set('classYears')}
        />
      </Section>
    </FormDialog>
  );
}
