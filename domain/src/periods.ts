import type { Status } from './status';
import { addMonths, daysBetween, istanbulDay, type Instant } from './time';

export const periodTypes = ['new', 'continuation'] as const;
export type PeriodType = (typeof periodTypes)[number];
export type PeriodState = 'upcoming' | 'open' | 'closed';

interface PeriodDates {
  opensAt: string;
  closesAt: string;
}

export function periodState({ opensAt, closesAt }: PeriodDates, now: Instant): PeriodState {
  const today = istanbulDay(now);
  if (today < opensAt) return 'upcoming';
  return today > closesAt ? 'closed' : 'open';
}

/** Whole days until the last day: 0 on the last day itself. */
export const daysLeft = (period: Pick<PeriodDates, 'closesAt'>, now: Instant): number =>
  daysBetween(istanbulDay(now), period.closesAt);

export const isClosingSoon = (period: PeriodDates, now: Instant): boolean =>
  periodState(period, now) === 'open' && daysLeft(period, now) <= 7;

export const defaultPaymentMonths = 9;

export function defaultFirstPaymentMonth(closesAt: string): string {
  const year = Number(closesAt.slice(0, 4));
  return `${closesAt.slice(5, 7) >= '06' ? year : year - 1}-10`;
}

export const paymentMonthsOf = (period: { firstPaymentMonth: string; paymentMonths: number }): string[] =>
  Array.from({ length: period.paymentMonths }, (_, index) => addMonths(period.firstPaymentMonth, index));

/** The last three are reasons why there is nothing to do. */
export type PeriodAction = 'apply' | 'renew' | 'continue' | 'view' | 'not_open' | 'closed' | 'not_scholar';

/** `status` is that of the student's application in this period; `approvedBefore`, by this foundation. */
export function periodAction(
  period: PeriodDates & { type: PeriodType },
  student: { status?: Status; approvedBefore: boolean },
  now: Instant,
): PeriodAction {
  if (student.status) return student.status === 'draft' ? 'continue' : 'view';
  const state = periodState(period, now);
  if (state !== 'open') return state === 'closed' ? 'closed' : 'not_open';
  if (period.type === 'new') return 'apply';
  return student.approvedBefore ? 'renew' : 'not_scholar';
}
