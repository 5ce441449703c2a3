import { formatInstant, type ApplicationDetail } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AnswerSummary } from '@/components/application/AnswerSummary';
import { PaymentRows } from '@/components/application/PaymentRows';
import { StatusBadge } from '@/components/application/StatusBadge';
import { Timeline } from '@/components/application/Timeline';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/components/ui/useLargeText';
import { space } from '@/constants/theme';
import { useWide } from '@/hooks/useWide';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { CallButton } from '../reviewing/CallButton';
import { DocumentPane, Documents } from './Documents';
import { InterviewPanel } from './InterviewPanel';
import { NotesCard } from './Notes';

export type Editor = 'interview' | 'notes' | 'request' | 'payments';
export type Tab = 'answers' | 'documents' | 'process';

interface RecordProps {
  application: ApplicationDetail;
  onEdit: (editor: Editor) => void;
}

function Process({ application, onEdit }: RecordProps): ReactElement {
  const t = useReviewText();
  const common = useCommonText();
  const { answers, staffOnly, status } = application;
  return (
    <>
      <InterviewPanel application={application} onEdit={() => onEdit('interview')} />
      {status === 'approved' && (
        <Card
          title={t('payments')}
          action={
            <Button
              label={common('edit')}
              accessibilityLabel={t('editPayments')}
              variant="text"
              compact
              onPress={() => onEdit('payments')}
            />
          }
        >
          <PaymentRows payments={application.payments} />
        </Card>
      )}
      <NotesCard application={application} onEdit={() => onEdit('notes')} />
      <Card title={t('contact')}>
        {answers.phone ? <Fact label={t('phoneSubmitted')} value={<CallButton phone={answers.phone} />} /> : null}
        {staffOnly?.currentPhone ? (
          <Fact label={t('phoneCurrent')} value={<CallButton phone={staffOnly.currentPhone} />} />
        ) : null}
      </Card>
      <Card title={t('timeline')}>
        <Timeline events={application.events} />
      </Card>
    </>
  );
}

export function Record({
  application,
  onEdit,
  chosen,
  onChoose,
}: RecordProps & { chosen?: Tab; onChoose: (tab: Tab) => void }): ReactElement {
  const t = useReviewText();
  const language = useLanguage();
  const wide = useWide();
  const large = useLargeText();
  const { status, type, period, submittedAt, staffOnly } = application;
  const tabs: Tab[] = wide ? ['answers', 'process'] : ['answers', 'documents', 'process'];
  const tab =
    tabs.find((one) => one === chosen) ?? (status === 'interview' || status === 'approved' ? 'process' : 'answers');
  const request = (): void => onEdit('request');

  return (
    <View style={styles.columns}>
      <ScrollView style={styles.column} contentContainerStyle={styles.content}>
        <View style={styles.standing}>
          <StatusBadge status={status} />
          {type === 'continuation' && <Badge label={t('renewal')} />}
          <Text variant="label">{period.title}</Text>
          {submittedAt && (
            <Text variant="caption">{t('submittedAt', { time: formatInstant(submittedAt, language) })}</Text>
          )}
        </View>
        {large && status === 'submitted' && <Text variant="caption">{t('endsWithdrawal')}</Text>}
        {staffOnly?.nationalIdRepeated && <Banner tone="warning" message={t('repeatedId')} />}
        <Segmented
          label={t('sections')}
          options={tabs.map((value) => ({ value, label: t(value) }))}
          value={tab}
          onChange={onChoose}
        />
        {tab === 'answers' && <AnswerSummary form={application} renewal={type === 'continuation'} />}
        {tab === 'documents' && <Documents application={application} onRequest={request} />}
        {tab === 'process' && <Process application={application} onEdit={onEdit} />}
      </ScrollView>
      {wide && <DocumentPane application={application} onRequest={request} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.xxl },
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
