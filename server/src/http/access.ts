import { roles, type Role, type RouteName, type Status } from '@scholarship/domain';
import type { Actor } from './handler';
import { forbidden } from './refusal';

export type Rule = 'public' | readonly Role[];

const anyone = roles;
const student: Rule = ['student'];
const staff: Rule = ['staff'];
const moderator: Rule = ['moderator'];
const studentOrStaff: Rule = ['student', 'staff'];

/** Who may call each route. Handlers then check the row with the assertions below. */
export const access: Record<RouteName, Rule> = {
  health: 'public',
  signUp: 'public',
  signIn: 'public',
  requestReset: 'public',
  confirmReset: 'public',
  getInvite: 'public',
  acceptInvite: 'public',
  signOut: anyone,
  getMe: anyone,
  updateMe: anyone,
  changePassword: anyone,
  changeEmail: anyone,
  getDeletionNotice: anyone,
  deleteMe: anyone,
  addPushToken: anyone,
  listColleagues: staff,
  inviteColleague: staff,
  revokeInvite: staff,
  removeColleague: staff,

  listFoundations: anyone,
  getDirectory: anyone,
  getFoundation: anyone,
  getLogo: 'public',
  followFoundation: student,
  unfollowFoundation: student,
  createFoundation: moderator,
  inviteFirstStaff: moderator,
  updateFoundation: staff,
  uploadLogo: staff,
  listPeriods: staff,
  createPeriod: staff,
  updatePeriod: staff,
  deletePeriod: staff,
  listAnnouncements: staff,
  createAnnouncement: staff,
  updateAnnouncement: staff,
  deleteAnnouncement: staff,

  listApplications: studentOrStaff,
  getApplication: studentOrStaff,
  createApplication: student,
  saveDraft: student,
  discardDraft: student,
  submitApplication: student,
  withdrawApplication: student,
  listForReview: staff,
  selectApplications: staff,
  exportApplications: staff,
  getExportLink: staff,
  downloadExport: 'public',
  changeStatus: staff,
  changeStatuses: staff,
  updateNotes: staff,

  uploadDocument: student,
  reuseDocuments: student,
  listReusableDocuments: student,
  deleteDocument: student,
  getDocumentLink: studentOrStaff,
  downloadDocument: 'public',
  requestDocument: staff,
  withdrawDocumentRequest: staff,

  setInterview: staff,
  cancelInterview: staff,
  markAttendance: staff,
  getAgendaOverview: staff,
  listAgenda: staff,
  previewInterviews: staff,
  inviteMany: staff,
  replyToInterview: student,
  getInterviewCalendar: studentOrStaff,
  getCalendarLink: studentOrStaff,
  downloadCalendar: 'public',

  listPayments: studentOrStaff,
  replacePayments: staff,

  listNotices: anyone,
  markNoticesRead: anyone,

  getMembership: student,
  leaveChat: student,
  startVerification: student,
  confirmVerification: student,
  listRooms: student,
  listMessages: student,
  createReport: student,
  listBlocks: student,
  createBlock: student,
  deleteBlock: student,
  listReports: moderator,
  resolveReport: moderator,
};

export function assertAllowed(actor: Actor, name: RouteName): void {
  const rule = access[name];
  if (rule !== 'public' && !rule?.includes(actor.role)) throw forbidden();
}

/** The foundation that a staff member works for. */
export function foundationOf(actor: Actor): string {
  if (actor.role !== 'staff' || !actor.foundationId) throw forbidden();
  return actor.foundationId;
}

export function assertOwnFoundation(actor: Actor, foundationId: string): void {
  if (foundationOf(actor) !== foundationId) throw forbidden();
}

/** Its student always; its foundation's staff only once it is submitted, since a draft carries no consent. */
export function assertCanSeeApplication(
  actor: Actor,
  application: { studentId: string; foundationId: string; status: Status },
): void {
  if (actor.role === 'student' && actor.id === application.studentId) return;
  if (application.status === 'draft') throw forbidden();
  assertOwnFoundation(actor, application.foundationId);
}
