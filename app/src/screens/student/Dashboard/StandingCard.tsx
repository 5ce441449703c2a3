import {
  findProblems,
  formSteps,
  formatDay,
  isClosingSoon,
  istanbulDay,
  periodState,
  problemLabel,
  reviewStep,
  type FormProblem,
  type Language,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/application/StatusBadge';
import { timeLeft } from '@/components/foundation/periodWording';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useApplicationText } from '@/i18n/applications';
import { useInterviewText } from '@/i18n/interview';
import { useLanguage } from '@/i18n/language';
import type { Standing } from '../useStandings';

/** Names each document and a lone field; a step that lacks more goes by its title. */
function missingItems(problems: FormProblem[], language: Language): string[] {
  return formSteps.flatMap(({ number, title }) => {
    const inStep = problems.filter((problem) => problem.step === number);
    const byName = number !== reviewStep && (inStep.length === 1 || inStep.every((problem) => problem.docType));
    if (byName || inStep.length === 0) return inStep.map((problem) => problemLabel(problem, language));
    return title[language];
  });
}

interface Props {
  standing: Standing;
  now: number;
}

function DraftProgress({ standing: { values, period, application }, now }: Props): ReactElement {
  const t = useApplicationText();
  const language = useLanguage();
  const problems = findProblems(values, period, application?.attachedDocTypes ?? [], now);
  const done = formSteps.length - new Set(problems.map((problem) => problem.step)).size;
  return (
    <>
      <ProgressBar value={done / formSteps.length} label={t('stepsDone', { n: done, total: formSteps.length })} />
      <Text variant="detail">
        {problems.length ? t('missing', { items: missingItems(problems, language).join(', ') }) : t('ready')}
      </Text>
      <View style={styles.line}>
        <Text variant="caption">{t('deadline', { day: formatDay(period.closesAt, language) })}</Text>
        <Text variant="label" color="tealText">
          {t('continueDraft')}
        </Text>
      </View>
    </>
  );
}

export function StandingCard({ standing, now, onPress }: Props & { onPress: () => void }): ReactElement {
  const t = useApplicationText();
  const interviewText = useInterviewText();
  const language = useLanguage();
  const { status, foundation, period, application } = standing;
  const closed = periodState(period, now) === 'closed';
  return (
    <Card onPress={onPress} testID={`application-${period.id}`}>
      <View style={styles.head}>
        <Avatar name={foundation.name} uri={foundation.logoUrl} size={40} />
        <View style={styles.names}>
          <Text variant="rowTitle">{foundation.name}</Text>
          <Text variant="detail">{period.title}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
      <View style={styles.line}>
        <StatusBadge status={status} />
        {status === 'draft' && (
          <Badge
            label={timeLeft(period, now, language)}
            tone={closed ? 'danger' : isClosingSoon(period, now) ? 'warning' : 'neutral'}
          />
        )}
        {application && (
          <Text variant="caption">
            {t('updated', { day: formatDay(istanbulDay(application.updatedAt), language, 'short') })}
          </Text>
        )}
      </View>
      {status === 'draft' && !closed && <DraftProgress standing={standing} now={now} />}
      {status === 'interview' && !application?.interview && (
        <Text variant="detail">{`${interviewText('cancelled')}. ${interviewText('newDateFollows')}`}</Text>
      )}
      {Boolean(application?.openRequests) && (
        <Text variant="label" color="warning">
          {t('documentRequested')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
