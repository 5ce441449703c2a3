import { limits, type OwnApplication, type Page } from '@scholarship/domain';
import { useQuery, type Query } from './useQuery';

export const ownApplicationsInput = { query: { limit: limits.pageRows } };

/** Every student screen reads this one cached reply, so the dashboard's load serves them all offline. */
export const useOwnApplications = (): Query<Page<OwnApplication>> => useQuery('listApplications', ownApplicationsInput);
