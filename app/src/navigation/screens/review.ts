import type { ScreenEntry } from '../entry';

export interface ReviewParams {
  Applications: { periodId?: string; status?: string } | undefined;
  Agenda: { day?: string } | undefined;
  Review: { id: string };
  InviteMany: undefined;
}

export const reviewScreens: ScreenEntry[] = [
  { name: 'Applications', path: 'review', roles: ['staff'], load: () => import('@/screens/staff/Applications') },
  { name: 'Agenda', path: 'agenda', roles: ['staff'], load: () => import('@/screens/staff/Agenda') },
  { name: 'Review', path: 'review/:id', roles: ['staff'], load: () => import('@/screens/staff/Review') },
  { name: 'InviteMany', path: 'agenda/invite', roles: ['staff'], load: () => import('@/screens/staff/InviteMany') },
];
