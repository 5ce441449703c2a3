import { addDays, formatDay, parseDate, type Period } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { FormDialog } from '@/components/shell/FormDialog';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';
import { useManageText } from '@/i18n/manage';
import { api } from '@/services/api';
import { useStaffForm } from '../editing/useStaffForm';

export function DeadlineEditor({
  period,
  today,
  onClose,
}: {
  period: Period;
  today: string;
  onClose: () => void;
}): ReactElement {
  const t = useManageText();
  const language = useLanguage();
  const [closesAt, setClosesAt] = useState(period.closesAt);
  const from = period.closesAt > today ? period.closesAt : today;
  const day = parseDate(closesAt);

  const form = useStaffForm(
    { dirty: closesAt !== period.closesAt, saved: period, typed: { closesAt } },
    async (seen) => {
      const saved = await api.updatePeriod({ params: { id: period.id }, body: { closesAt, seen: seen({ closesAt }) } });
      onClose();
      return t('deadlineSaved', { day: formatDay(saved.closesAt, language) });
    },
  );

  return (
    <FormDialog title={t('extendTitle')} form={form} onClose={onClose}>
      <Text color="secondary">
        {t('extendDetail', { title: period.title, day: formatDay(period.closesAt, language) })}
      </Text>
      <ChoiceChips
        label={t(from === period.closesAt ? 'extendBy' : 'reopenFor')}
        options={[3, 7, 14].map((count) => ({ value: addDays(from, count), label: t('days', { count }) }))}
        value={closesAt}
        onChange={setClosesAt}
      />
      <DateField
        label={t('closesAt')}
        hint={t('closesHint')}
        min={period.opensAt}
        value={closesAt}
        onChange={setClosesAt}
        error={form.problems.closesAt}
      />
      {day.ok && day.value < today && period.closesAt >= today && <Banner tone="warning" message={t('closesNow')} />}
    </FormDialog>
  );
}
