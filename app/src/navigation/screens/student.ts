import type { ScreenEntry } from '../entry';

export interface StudentParams {
  Dashboard: undefined;
  Foundations: undefined;
  Foundation: { id: string };
  ApplicationForm: { periodId: string; foundationId: string };
  ApplicationDetail: { id: string };
  Notices: undefined;
  Chat: undefined;
  Room: { id: string };
  BlockedUsers: undefined;
}

export const studentScreens: ScreenEntry[] = [
  { name: 'Dashboard', path: 'dashboard', roles: ['student'], load: () => import('@/screens/student/Dashboard') },
  { name: 'Foundations', path: 'foundations', roles: ['student'], load: () => import('@/screens/student/Foundations') },
  {
    name: 'Foundation',
    path: 'foundations/:id',
    roles: ['student'],
    load: () => import('@/screens/student/Foundation'),
  },
  {
    name: 'ApplicationForm',
    path: 'foundations/:foundationId/apply/:periodId',
    roles: ['student'],
    load: () => import('@/screens/student/ApplicationForm'),
  },
  {
    name: 'ApplicationDetail',
    path: 'applications/:id',
    roles: ['student'],
    load: () => import('@/screens/student/ApplicationDetail'),
  },
  { name: 'Notices', path: 'notices', roles: ['student'], load: () => import('@/screens/student/Notices') },
  { name: 'Chat', path: 'chat', roles: ['student'], load: () => import('@/screens/student/Chat') },
  {
    name: 'Room',
    path: 'rooms/:id',
    roles: ['student'],
    onlineOnly: true,
    load: () => import('@/screens/student/Room'),
  },
  { name: 'BlockedUsers', path: 'blocked', roles: ['student'], load: () => import('@/screens/student/BlockedUsers') },
];
