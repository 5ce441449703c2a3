import type { ScreenEntry } from '../entry';

export interface ManageParams {
  Periods: undefined;
  Announcements: undefined;
  FoundationInfo: undefined;
}

export const manageScreens: ScreenEntry[] = [
  { name: 'Periods', path: 'periods', roles: ['staff'], load: () => import('@/screens/staff/Periods') },
  {
    name: 'Announcements',
    path: 'announcements',
    roles: ['staff'],
    load: () => import('@/screens/staff/Announcements'),
  },
  {
    name: 'FoundationInfo',
    path: 'foundation',
    roles: ['staff'],
    load: () => import('@/screens/staff/FoundationInfo'),
  },
];
