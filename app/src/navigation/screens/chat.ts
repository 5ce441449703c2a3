import type { ScreenEntry } from '../entry';

export interface ChatParams {
  Chat: undefined;
  Room: { id: string };
  BlockedUsers: undefined;
  Reports: undefined;
}

export const chatScreens: ScreenEntry[] = [
  { name: 'Chat', path: 'chat', roles: ['student'], load: () => import('@/screens/student/Chat') },
  { name: 'Room', path: 'rooms/:id', roles: ['student'], load: () => import('@/screens/student/Room') },
  { name: 'BlockedUsers', path: 'blocked', roles: ['student'], load: () => import('@/screens/student/BlockedUsers') },
  { name: 'Reports', path: 'reports', roles: ['moderator'], load: () => import('@/screens/moderator/Reports') },
];
