import { useNavigation } from '@react-navigation/native';
import type { Standing } from './useStandings';

/** A draft opens in the form, and anything sent in its detail. */
export function useOpenStanding(): (standing: Standing) => void {
  const navigation = useNavigation();
  return ({ status, application, period, foundation }) =>
    status !== 'draft' && application
      ? navigation.navigate('ApplicationDetail', { id: application.id })
      : navigation.navigate('ApplicationForm', { periodId: period.id, foundationId: foundation.id });
}
