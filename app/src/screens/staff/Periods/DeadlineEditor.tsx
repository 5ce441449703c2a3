import { addDays, formatDay, parseDate, type Period } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { EditorDialog } from '@/components/manage/EditorDialog';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useManageText } from '@/i18n/manage';
import { api } from '@/services/api';
import { invalidate } from '@/stores/cache';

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
  const common = useCommonText();
  const language = useLanguage();
  const [closesAt, setClosesAt] = useState(period.closesAt);
  const from = period.closesAt > today ? period.closesAt : today;
  const day = parseDate(closesAt);

  const save = useAction(async () => {
    const saved = await api.updatePeriod({ params: { id: period.id }, body: { closesAt } });
    invalidate('listPeriods', 'getFoundation');
    toast(t('deadlineSaved', { day: formatDay(saved.closesAt, language) }));
    onClose();
  });

  return (
    <EditorDialog
      title={t('extendTitle')}
      saveLabel={common('save')}
      save={save}
      dirty={closesAt !== period.closesAt}
      onClose={onClose}
    >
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
        error={save.problems.closesAt}
      />
      {day.ok && day.value < today && period.closesAt >= today && <Banner tone="warning" message={t('closesNow')} />}
    </EditorDialog>
  );
}
