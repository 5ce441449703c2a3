import * as z from 'zod';
import { languages, type Language } from '../language';
import { fields } from './fields';
import { route, type Page } from './route';

export const roles = ['student', 'staff', 'moderator'] as const;
export type Role = (typeof roles)[number];

/** The limits of every mailed code: password reset and chat verification. */
export const codeRules = { validMinutes: 10, attempts: 5, resendSeconds: 60 } as const;
export const inviteDays = 7;

const notificationSettings = z.object({ mail: z.boolean(), foundationNews: z.boolean(), deadlines: z.boolean() });
export type NotificationSettings = z.output<typeof notificationSettings>;

export interface User {
  id: string;
  email: string;
  role: Role;
  foundationId: string | null;
  fullName: string;
  /** `+905…`, or empty. */
  phone: string;
  language: Language;
  notifications: NotificationSettings;
  pushTokens: string[];
  createdAt: string;
}

export interface SignedIn {
  token: string;
  user: User;
}

export interface InvitePreview {
  role: 'staff' | 'moderator';
  /** The only address that may accept it. Null for the first moderator, who chooses one. */
  email: string | null;
  foundationName: string | null;
  expiresAt: string;
}

/** A submitted application that its foundation keeps after the account is deleted. */
export interface RetainedApplication {
  applicationId: string;
  foundationName: string;
  periodTitle: string;
  retentionMonths: number;
  keptUntil: string;
}

export interface DeletionNotice {
  retained: RetainedApplication[];
}

export interface Colleague {
  id: string;
  email: string;
  fullName: string;
}

export interface PendingInvite {
  id: string;
  email: string;
  expiresAt: string;
}

export interface Colleagues extends Page<Colleague> {
  invites: PendingInvite[];
}

const newAccount = z.object({ email: fields.email, password: fields.newPassword, fullName: fields.shortText });

export const accountRoutes = {
  // Open to everyone.
  health: route<{ status: 'ready' }>()('GET', '/health'),
  /** The account's language is the request's. 409 `email_taken`. */
  signUp: route<SignedIn>()('POST', '/auth/signup', { body: newAccount }),
  /** 401 `wrong_credentials`. */
  signIn: route<SignedIn>()('POST', '/auth/login', {
    body: z.object({ email: fields.email, password: fields.password }),
  }),
  requestReset: route()('POST', '/auth/reset', { body: z.object({ email: fields.email }) }),
  /** After a right code, a 422 on `nationalId` says that this account needs one. Ends every session. */
  confirmReset: route()('POST', '/auth/reset/confirm', {
    body: z.object({
      email: fields.email,
      code: fields.code,
      password: fields.newPassword,
      nationalId: fields.shortTextOrBlank.optional(),
    }),
  }),
  /** 404 `invite_invalid` once used, revoked or expired. */
  getInvite: route<InvitePreview>()('GET', '/auth/invites/:token'),
  acceptInvite: route<SignedIn>()('POST', '/auth/accept-invite', {
    body: newAccount.extend({ token: fields.shortText }),
  }),

  // Any signed-in role. A wrong password here is a 422 on its field, since a 401 would sign the user out.
  signOut: route()('POST', '/auth/logout'),
  getMe: route<User>()('GET', '/me'),
  updateMe: route<User>()('PATCH', '/me', {
    body: z
      .object({
        fullName: fields.shortText,
        phone: fields.phoneOrBlank,
        language: z.enum(languages),
        notifications: notificationSettings.partial(),
      })
      .partial(),
  }),
  /** Ends every session, this one included, and answers with a new one. */
  changePassword: route<SignedIn>()('POST', '/me/password', {
    body: z.object({ currentPassword: fields.password, password: fields.newPassword }),
  }),
  changeEmail: route<User>()('POST', '/me/email', {
    body: z.object({ email: fields.email, password: fields.password }),
  }),
  getDeletionNotice: route<DeletionNotice>()('GET', '/me/deletion-notice'),
  /** 409 `last_staff` for a foundation's only staff member, `last_moderator` for the only moderator. */
  deleteMe: route()('DELETE', '/me', { body: z.object({ password: fields.password }) }),
  addPushToken: route()('POST', '/me/push-token', { body: z.object({ token: fields.shortText }) }),

  // Staff, at their own foundation.
  listColleagues: route<Colleagues>()('GET', '/colleagues'),
  inviteColleague: route<PendingInvite>()('POST', '/colleagues/invites', { body: z.object({ email: fields.email }) }),
  revokeInvite: route()('DELETE', '/colleagues/invites/:id'),
  /** Closes the colleague's account. 409 `last_staff`. */
  removeColleague: route()('DELETE', '/colleagues/:id'),
};
