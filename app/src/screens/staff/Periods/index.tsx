import { istanbulDay, periodState, type Period, type PeriodState } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { CardListScreen } from '@/components/shell/CardListScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useLanguage } from '@/i18n/language';
import { useManageText } from '@/i18n/manage';
import type { ScreenProps } from '@/navigation/types';
import { NewButton } from '../editing/NewButton';
import { DeadlineEditor } from './DeadlineEditor';
import { PeriodEditor } from './PeriodEditor';
import { blankForm, copyOf, formOf, type PeriodForm } from './periodForm';
import { PeriodSummary } from './PeriodSummary';

const stateOrder: PeriodState[] = ['open', 'upcoming', 'closed'];

export default function Periods({ navigation }: ScreenProps<'Periods'>): ReactElement {
  const t = useManageText();
  const language = useLanguage();
  const now = useNow();
  const query = usePagedQuery('listPeriods');
  const [editing, setEditing] = useState<{ start: PeriodForm } | { period: Period }>();
  const [extending, setExtending] = useState<Period>();

  const today = istanbulDay(now);
  const periods = stateOrder.flatMap((state) => query.items.filter((period) => periodState(period, now) === state));
  /** An open editor follows a colleague's changes. */
  const latest = (period: Period): Period => periods.find(({ id }) => id === period.id) ?? period;
  const create = (): void => setEditing({ start: blankForm(today) });

  return (
    <CardListScreen
      title={t('periods')}
      subtitle={t('periodsDetail')}
      action={<NewButton label={t('newPeriod')} onPress={create} />}
      query={query}
      items={periods}
      card={(period) => (
        <PeriodSummary
          period={period}
          now={now}
          onEdit={() => setEditing({ period })}
          onCopy={() => setEditing({ start: copyOf(period, language) })}
          onExtend={() => setExtending(period)}
          onOpen={(status) => navigation.navigate('Applications', { periodId: period.id, status })}
        />
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('noPeriods')}
          detail={t('noPeriodsDetail')}
          action={{ label: t('firstPeriod'), onPress: create }}
        />
      }
    >
      {editing && (
        <PeriodEditor
          {...('start' in editing
            ? editing
            : { period: latest(editing.period), start: formOf(latest(editing.period), language) })}
          today={today}
          knownDocTypes={periods.flatMap((period) => period.requiredDocTypes)}
          onClose={() => setEditing(undefined)}
        />
      )}
      {extending && <DeadlineEditor period={latest(extending)} today={today} onClose={() => setExtending(undefined)} />}
    </CardListScreen>
  );
}
