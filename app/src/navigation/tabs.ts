import type { Role } from '@scholarship/domain';

/** Ionicons names: filled while the tab is active, with `-outline` otherwise. */
export const tabIcons = {
  Dashboard: 'home',
  Foundations: 'business',
  Chat: 'chatbubbles',
  Applications: 'file-tray-full',
  Agenda: 'calendar',
  Periods: 'hourglass',
  Announcements: 'megaphone',
  FoundationInfo: 'business',
  Reports: 'flag',
  AddFoundation: 'add-circle',
  Profile: 'person-circle',
} as const;
export type TabName = keyof typeof tabIcons;

export const tabsOf: Record<Role, TabName[]> = {
  student: ['Dashboard', 'Foundations', 'Chat', 'Profile'],
  staff: ['Applications', 'Agenda', 'Periods', 'Announcements', 'FoundationInfo', 'Profile'],
  moderator: ['Reports', 'AddFoundation', 'Profile'],
};
