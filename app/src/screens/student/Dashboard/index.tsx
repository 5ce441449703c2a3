import { useNavigation } from '@react-navigation/native';
import { formatAmount, formatDay, formatMonth, istanbulDay } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { InterviewCard } from '@/components/interview/InterviewCard';
import { OverlapWarnings } from '@/components/interview/OverlapWarnings';
import { upcomingInterviews } from '@/components/interview/upcoming';
import { NoticeBell } from '@/components/shell/NoticeBell';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/hooks/useNow';
import { useOwnApplications } from '@/hooks/useOwnApplications';
import { useApplicationText } from '@/i18n/applications';
import { useInterviewText } from '@/i18n/interview';
import { useLanguage } from '@/i18n/language';
import { useSession } from '@/stores/session';
import { useOpenStanding } from '../useOpenStanding';
import { useStandings } from '../useStandings';
import { StandingCard } from './StandingCard';

export default function Dashboard(): ReactElement {
  const t = useApplicationText();
  const interviewText = useInterviewText();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useNow();
  const fullName = useSession((session) => session.user?.fullName ?? '');
  const query = useOwnApplications();
  const applications = query.data?.items ?? [];
  const standings = useStandings(query.data?.items);
  const openStanding = useOpenStanding();

  const openDetail = (id: string): void => navigation.navigate('ApplicationDetail', { id });
  const invitations = upcomingInterviews(applications, now);
  const [payment] = applications
    .flatMap(({ id, foundation, nextPayment }) => (nextPayment ? { id, foundation, ...nextPayment } : []))
    .sort((a, b) => a.month.localeCompare(b.month));
  const groups = [
    { title: t('drafts'), members: standings.filter(({ status }) => status === 'draft') },
    { title: t('applications'), members: standings.filter(({ status }) => status !== 'draft') },
  ].filter(({ members }) => members.length > 0);

  return (
    <Screen
      title={t('greeting', { name: fullName.split(' ')[0] })}
      subtitle={formatDay(istanbulDay(now), language, 'full')}
      action={<NoticeBell />}
      onRefresh={query.refresh}
    >
      {invitations.length > 0 && (
        <Section title={interviewText('next', { count: invitations.length })}>
          {invitations.map((invitation) => (
            <InterviewCard
              key={invitation.id}
              invitation={invitation}
              now={now}
              onPress={() => openDetail(invitation.id)}
            />
          ))}
          <OverlapWarnings invitations={invitations} />
        </Section>
      )}
      {payment && (
        <Section title={t('nextPayment')}>
          <HeroCard
            label={formatMonth(payment.month, language)}
            amount={formatAmount(payment.amount, language)}
            detail={payment.foundation.name}
            onPress={() => openDetail(payment.id)}
          />
        </Section>
      )}
      {groups.map(({ title, members }) => (
        <Section key={title} title={title}>
          {members.map((standing) => (
            <StandingCard
              key={standing.period.id}
              standing={standing}
              now={now}
              onPress={() => openStanding(standing)}
            />
          ))}
        </Section>
      ))}
      <QueryState query={query}>
        {() =>
          standings.length === 0 && (
            <EmptyState
              icon="school-outline"
              title={t('empty')}
              detail={t('emptyHint')}
              action={{ label: t('browse'), onPress: () => navigation.navigate('Tabs', { screen: 'Foundations' }) }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
