import type { Wording } from './language';

export const statuses = [
  'draft',
  'submitted',
  'under_review',
  'interview',
  'approved',
  'rejected',
  'withdrawn',
] as const;
export type Status = (typeof statuses)[number];

/** The statuses that staff can see. */
export type SubmittedStatus = Exclude<Status, 'draft'>;
export const submittedStatuses = statuses.filter((status): status is SubmittedStatus => status !== 'draft');
export type StatusCounts = Record<SubmittedStatus, number>;

export type Mover = 'student' | 'staff';

const moves: Record<Mover, Partial<Record<Status, Status[]>>> = {
  student: { draft: ['submitted'], submitted: ['withdrawn'] },
  staff: {
    submitted: ['under_review'],
    under_review: ['interview', 'approved', 'rejected'],
    interview: ['approved', 'rejected'],
  },
};

const nextStatuses = (from: Status, mover: Mover): Status[] => moves[mover][from] ?? [];
export const canMove = (from: Status, to: Status, mover: Mover): boolean => nextStatuses(from, mover).includes(to);

/** The legal moves that lead from one status to another, or null. The only stop on the way is `under_review`. */
export function pathTo(from: Status, to: Status, mover: Mover): Status[] | null {
  if (canMove(from, to, mover)) return [to];
  return canMove(from, 'under_review', mover) && canMove('under_review', to, mover) ? ['under_review', to] : null;
}

export const awaitsDecision = (status: Status): boolean => nextStatuses(status, 'staff').length > 0;
export const isDecision = (status: Status): boolean => status === 'approved' || status === 'rejected';

export const statusLabels: Record<Status, Wording> = {
  draft: { tr: 'Taslak', en: 'Draft' },
  submitted: { tr: 'Gönderildi', en: 'Submitted' },
  under_review: { tr: 'İnceleniyor', en: 'Under review' },
  interview: { tr: 'Mülakat', en: 'Interview' },
  approved: { tr: 'Onaylandı', en: 'Approved' },
  rejected: { tr: 'Reddedildi', en: 'Rejected' },
  withdrawn: { tr: 'Geri çekildi', en: 'Withdrawn' },
};
