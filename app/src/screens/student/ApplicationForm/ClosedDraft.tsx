import { formatDay, periodState, type Period } from '@scholarship/domain';
import type { ReactElement, ReactNode } from 'react';
import { DocumentList } from '@/components/documents/DocumentList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';
import { DraftSummary } from './DraftSummary';
import type { Attachments } from './Slots';

interface ClosedDraftProps {
  foundationName: string;
  period: Period;
  attachments: Attachments;
  action: ReactNode;
}

/** A draft outside its period's dates: readable, and editable again if the dates move. */
export function ClosedDraft({ foundationName, period, attachments, action }: ClosedDraftProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  const reason =
    periodState(period, serverNow()) === 'closed'
      ? { title: t('closed'), message: t('closedDetail', { day: formatDay(period.closesAt, language) }) }
      : { message: t('not_open') };
  return (
    <Screen
      back
      title={period.title}
      subtitle={foundationName}
      action={action}
      footer={<Button label={t('submit')} disabled onPress={() => undefined} />}
    >
      <Banner tone="warning" icon="lock-closed-outline" {...reason} />
      <DraftSummary period={period} attachments={attachments} />
      {attachments.documents.length > 0 && <DocumentList documents={attachments.documents} />}
    </Screen>
  );
}
