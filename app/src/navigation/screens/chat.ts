import type { ScreenEntry } from '../entry';

export interface ChatParams {
  Chat: undefined;
  Room: { id: string };
  BlockedUsers: undefined;
}

export const chatScreens: ScreenEntry[] = [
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
