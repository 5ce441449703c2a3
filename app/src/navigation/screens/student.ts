import { DetailKeeper } from '@/components/application/DetailKeeper';
import { ReminderKeeper } from '@/components/interview/ReminderKeeper';
import type { Background, ScreenEntry } from '../entry';

export interface StudentParams {
  Dashboard: undefined;
  Foundations: undefined;
  Foundation: { id: string };
  ApplicationDetail: { id: string };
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
    name: 'ApplicationDetail',
    path: 'applications/:id',
    roles: ['student'],
    load: () => import('@/screens/student/ApplicationDetail'),
  },
];

export const studentBackground: Background[] = [ReminderKeeper, DetailKeeper];
