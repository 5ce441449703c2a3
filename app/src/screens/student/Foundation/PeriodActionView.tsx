import { useNavigation } from '@react-navigation/native';
import { formatDay, periodAction, type Period } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useNow } from '@/hooks/useNow';
import { useFoundationText } from '@/i18n/foundations';
import { useLanguage } from '@/i18n/language';
import { useOpenStanding } from '../useOpenStanding';
import type { Standing } from '../useStandings';

interface Props {
  period: Period;
  /** The student's applications to this period's foundation. */
  standings: Standing[];
}

export function PeriodActionView({ period, standings }: Props): ReactElement {
  const t = useFoundationText();
  const language = useLanguage();
  const navigation = useNavigation();
  const openStanding = useOpenStanding();
  const standing = standings.find((candidate) => candidate.period.id === period.id);
  const approvedBefore = standings.some(({ status }) => status === 'approved');
  const action = periodAction(period, { status: standing?.status, approvedBefore }, useNow());

  if (standing) {
    const variant = action === 'view' ? 'secondary' : 'primary';
    return <Button label={t(action)} variant={variant} onPress={() => openStanding(standing)} />;
  }
  if (action === 'apply' || action === 'renew') {
    const start = (): void =>
      navigation.navigate('ApplicationForm', { periodId: period.id, foundationId: period.foundationId });
    return <Button label={t(action)} onPress={start} />;
  }
  return <Banner tone="neutral" message={t(action, { day: formatDay(period.opensAt, language) })} />;
}
