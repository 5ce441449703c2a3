import { formatDay, nestForm, periodState, type Period } from '@scholarship/domain';
import type { ReactElement, ReactNode } from 'react';
import { AnswerSummary } from '@/components/application/AnswerSummary';
import { DocumentList } from '@/components/documents/DocumentList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';
import { useDraftValues } from '@/stores/drafts';
import type { Attachments } from './attachments';

interface ClosedDraftProps {
  foundationName: string;
  period: Period;
  attachments: Attachments;
  action: ReactNode;
}

/** A draft outside its period's dates: readable, and editable again if the dates move. */
export function ClosedDraft({
  foundationName,
  period,
  attachments: { documents },
  action,
}: ClosedDraftProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  const values = useDraftValues(period.id, (all) => all);
  const reason =
    periodState(period, serverNow()) === 'closed'
      ? { title: t('closed'), message: t('closedDetail', { day: formatDay(period.closesAt, language) }) }
      : { message: t('not_open') };
  return (
    <Screen
      back
      textOnly
      title={period.title}
      subtitle={foundationName}
      action={action}
      footer={<Button label={t('submit')} disabled />}
    >
      <Banner tone="warning" icon="lock-closed-outline" {...reason} />
      <AnswerSummary form={nestForm(values)} renewal={period.type === 'continuation'} />
      {documents.length > 0 && (
        <Card title={t('documents')}>
          <DocumentList documents={documents} />
        </Card>
      )}
    </Screen>
  );
}
