import {
  addMonths,
  classYearOptions,
  formatMonth,
  limits,
  parseCount,
  parseMonth,
  periodTypes,
  type Period,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { EditorDialog } from '@/components/manage/EditorDialog';
import { ChoiceChips, MultiChips } from '@/components/ui/Chips';
import { DateField, punctuatedKeypad } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FieldRow } from '@/components/ui/FieldRow';
import { toast } from '@/components/ui/overlays';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useEdits } from '@/hooks/useEdits';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useManageText } from '@/i18n/manage';
import { api } from '@/services/api';
import { invalidate } from '@/stores/cache';
import { DocumentChoice } from './DocumentChoice';
import { changesBetween, firstMonthOf, readPeriod, type PeriodForm } from './periodForm';

interface PeriodEditorProps {
  start: PeriodForm;
  /** Absent for a new period. */
  period?: Period;
  knownDocTypes: string[];
  onClose: () => void;
}

export function PeriodEditor({ start, period, knownDocTypes, onClose }: PeriodEditorProps): ReactElement {
  const t = useManageText();
  const common = useCommonText();
  const language = useLanguage();
  const form = useEdits(start);
  const { values, set } = form;

  const save = useAction(async () => {
    const body = readPeriod(values);
    if (period) await api.updatePeriod({ params: { id: period.id }, body: changesBetween(readPeriod(start), body) });
    else await api.createPeriod({ body });
    invalidate('listPeriods', 'getFoundation');
    toast(period ? common('saved') : t('periodPublished'));
    onClose();
  });
  const { problems } = save;

  const first = parseMonth(firstMonthOf(values));
  const months = parseCount(values.paymentMonths, 1, limits.paymentMonths);
  const paymentSpan =
    first.ok && months.ok
      ? t('paymentSpan', {
          from: formatMonth(first.value, language),
          to: formatMonth(addMonths(first.value, months.value - 1), language),
        })
      : undefined;

  return (
    <EditorDialog
      wide
      title={t(period ? 'editPeriod' : 'newPeriod')}
      saveLabel={period ? common('save') : t('publish')}
      save={save}
      dirty={form.dirty}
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
          <Field
            label={t('firstPaymentMonth')}
            placeholder={t('monthPattern')}
            keyboardType={punctuatedKeypad}
            value={firstMonthOf(values)}
            onChangeText={set('firstPaymentMonth')}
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
            error={problems['hints.minGpa']}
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
    </EditorDialog>
  );
}
