import { canMove, type ApplicationEvent } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { AnswerSummary } from '@/components/application/AnswerSummary';
import { PaymentRows } from '@/components/application/PaymentRows';
import { Timeline } from '@/components/application/Timeline';
import { DocumentList } from '@/components/documents/DocumentList';
import { DocumentRequests } from '@/components/documents/DocumentRequests';
import { OverlapWarnings } from '@/components/interview/OverlapWarnings';
import { upcomingInterviews } from '@/components/interview/upcoming';
import { describeMeeting } from '@/components/interview/wording';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useOwnApplications } from '@/hooks/useOwnApplications';
import { useQuery } from '@/hooks/useQuery';
import { useApplicationText } from '@/i18n/applications';
import { useInterviewText } from '@/i18n/interview';
import { useLanguage } from '@/i18n/language';
import type { ScreenProps } from '@/navigation/types';
import { fresher } from './fresher';
import { InterviewBlock } from './InterviewBlock';
import { Overview } from './Overview';
import { useNoticesSeen } from './useNoticesSeen';
import { WithdrawButton } from './WithdrawButton';

function Cancellation({ events }: { events: ApplicationEvent[] }): ReactElement {
  const t = useInterviewText();
  const language = useLanguage();
  const { startsAt, place } = events.filter(({ kind }) => kind === 'interview_cancelled').at(-1)?.detail ?? {};
  const was = startsAt ? `${t('cancelledWas', { when: describeMeeting(startsAt, place, language) })}\n` : '';
  return <Banner tone="warning" title={t('cancelled')} message={was + t('newDateFollows')} />;
}

export default function ApplicationDetail({ route, navigation }: ScreenProps<'ApplicationDetail'>): ReactElement {
  const { id } = route.params;
  const t = useApplicationText();
  const now = useNow();
  const query = useQuery('getApplication', { params: { id } });
  const own = useOwnApplications().data?.items ?? [];
  const listed = own.find((candidate) => candidate.id === id);
  const application = fresher(query.data, listed);
  useNoticesSeen(id, !!query.data && !query.error);

  return (
    <Screen back title={t('application')} onRefresh={query.refresh}>
      {application && <Overview application={application} />}
      {application?.status === 'draft' && (
        <Button
          label={t('continueDraft')}
          onPress={() =>
            navigation.navigate('ApplicationForm', {
              periodId: application.periodId,
              foundationId: application.foundationId,
            })
          }
        />
      )}
      <OverlapWarnings invitations={upcomingInterviews(own, now)} applicationId={id} />
      {application?.status === 'interview' &&
        (application.interview ? (
          <InterviewBlock interview={application.interview} phone={application.foundation.contactPhone} now={now} />
        ) : (
          <Cancellation events={'events' in application ? application.events : []} />
        ))}
      {application?.staffNote ? (
        <Card title={t('staffNote')}>
          <Text selectable>{application.staffNote}</Text>
        </Card>
      ) : null}

      <QueryState query={query}>
        {(detail) =>
          detail.status !== 'draft' && (
            <>
              <DocumentRequests application={detail} />
              {detail.status === 'approved' && (
                <Card title={t('payments')}>
                  <PaymentRows payments={detail.payments} />
                </Card>
              )}
              <Card title={t('timeline')}>
                <Timeline events={detail.events} />
              </Card>
              {detail.documents.length > 0 && (
                <Card title={t('documents')}>
                  <DocumentList documents={detail.documents} showOpenings />
                </Card>
              )}
              <Section title={t('answers')}>
                <AnswerSummary form={detail} renewal={detail.type === 'continuation'} />
              </Section>
              {canMove(detail.status, 'withdrawn', 'student') && <WithdrawButton id={id} />}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
