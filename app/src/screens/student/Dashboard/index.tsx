import { useNavigation } from '@react-navigation/native';
import { formatAmount, formatDay, formatMonth, istanbulDay } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InterviewCard } from '@/components/interview/InterviewCard';
import { OverlapWarnings } from '@/components/interview/OverlapWarnings';
import { upcomingInterviews } from '@/components/interview/upcoming';
import { NoticeBell } from '@/components/shell/NoticeBell';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListScreen } from '@/components/ui/ListScreen';
import { QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useOwnApplications } from '@/hooks/useOwnApplications';
import { useApplicationText } from '@/i18n/applications';
import { useInterviewText } from '@/i18n/interview';
import { useLanguage } from '@/i18n/language';
import { useSession } from '@/stores/session';
import { useOpenStanding } from '../useOpenStanding';
import { useStandings, type Standing } from '../useStandings';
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
  const drafts = standings.filter(({ status }) => status === 'draft');
  const sent = standings.filter(({ status }) => status !== 'draft');

  function card({ item }: { item: Standing }): ReactElement {
    const body = <StandingCard standing={item} now={now} onPress={() => openStanding(item)} />;
    const title = item === drafts[0] ? t('drafts') : item === sent[0] && t('applications');
    return <View style={styles.block}>{title ? <Section title={title}>{body}</Section> : body}</View>;
  }

  const highlights = (
    <>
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
    </>
  );
  const empty = (
    <QueryState query={query}>
      {() => (
        <EmptyState
          icon="school-outline"
          title={t('empty')}
          detail={t('emptyHint')}
          action={{ label: t('browse'), onPress: () => navigation.navigate('Tabs', { screen: 'Foundations' }) }}
        />
      )}
    </QueryState>
  );

  return (
    <ListScreen
      title={t('greeting', { name: fullName.split(' ')[0] })}
      subtitle={formatDay(istanbulDay(now), language, 'full')}
      action={<NoticeBell />}
      onRefresh={query.refresh}
      list={{
        data: [...drafts, ...sent],
        keyExtractor: ({ period }) => period.id,
        renderItem: card,
        initialNumToRender: 5,
        ListHeaderComponent: invitations.length > 0 || payment ? highlights : null,
        ListHeaderComponentStyle: styles.highlights,
        ListEmptyComponent: empty,
        // Drafts begun on this device show while the rest is still loading.
        ListFooterComponent: standings.length > 0 ? <QueryState query={query}>{() => null}</QueryState> : null,
      }}
    />
  );
}

const styles = StyleSheet.create({
  highlights: { gap: space.lg, paddingBottom: space.lg },
  block: { paddingBottom: space.md },
});
