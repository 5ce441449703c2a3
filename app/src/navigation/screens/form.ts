import { DraftSync } from '@/stores/drafts';
import type { Background, ScreenEntry } from '../entry';

export interface FormParams {
  ApplicationForm: { periodId: string; foundationId: string };
}

export const formScreens: ScreenEntry[] = [
  {
    name: 'ApplicationForm',
    path: 'foundations/:foundationId/apply/:periodId',
    roles: ['student'],
    load: () => import('@/screens/student/ApplicationForm'),
  },
];

export const formBackground: Background[] = [DraftSync];
