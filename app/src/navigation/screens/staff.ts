import type { ScreenEntry } from '../entry';

export interface StaffParams {
  Applications: { periodId?: string; status?: string } | undefined;
  Agenda: { day?: string } | undefined;
  Review: { id: string };
  InviteMany: undefined;
  Periods: undefined;
  Announcements: undefined;
  FoundationInfo: undefined;
  Reports: undefined;
  AddFoundation: undefined;
}

type Screens = typeof import('@/screens/staff');

const screen =
  <Name extends keyof Screens>(name: Name) =>
  async (): Promise<{ default: Screens[Name] }> => ({ default: (await import('@/screens/staff'))[name] });

/** For a foundation's staff and for the platform's. */
export const staffScreens: ScreenEntry[] = [
  { name: 'Applications', path: 'review', roles: ['staff'], load: screen('Applications') },
  { name: 'Agenda', path: 'agenda', roles: ['staff'], load: screen('Agenda') },
  { name: 'Review', path: 'review/:id', roles: ['staff'], load: screen('Review') },
  { name: 'InviteMany', path: 'agenda/invite', roles: ['staff'], load: screen('InviteMany') },
  { name: 'Periods', path: 'periods', roles: ['staff'], load: screen('Periods') },
  { name: 'Announcements', path: 'announcements', roles: ['staff'], load: screen('Announcements') },
  { name: 'FoundationInfo', path: 'foundation', roles: ['staff'], load: screen('FoundationInfo') },
  { name: 'Reports', path: 'reports', roles: ['moderator'], load: screen('Reports') },
  { name: 'AddFoundation', path: 'add-foundation', roles: ['moderator'], load: screen('AddFoundation') },
];
