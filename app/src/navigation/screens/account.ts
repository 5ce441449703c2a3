import { roles } from '@scholarship/domain';
import type { ScreenEntry } from '../entry';

export interface AccountParams {
  SignIn: { next?: string } | undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  AcceptInvite: { token: string };
  Profile: undefined;
  DeleteAccount: undefined;
}

export const accountScreens: ScreenEntry[] = [
  { name: 'SignIn', path: 'sign-in', roles: ['guest'], load: () => import('@/screens/auth/SignIn') },
  { name: 'SignUp', path: 'sign-up', roles: ['guest'], load: () => import('@/screens/auth/SignUp') },
  { name: 'ResetPassword', path: 'reset', roles: ['guest'], load: () => import('@/screens/auth/ResetPassword') },
  {
    name: 'AcceptInvite',
    path: 'invite/:token',
    roles: ['guest', ...roles],
    load: () => import('@/screens/auth/AcceptInvite'),
  },
  { name: 'Profile', path: 'profile', roles: [...roles], load: () => import('@/screens/account/Profile') },
  {
    name: 'DeleteAccount',
    path: 'delete-account',
    roles: [...roles],
    load: () => import('@/screens/account/DeleteAccount'),
  },
];
