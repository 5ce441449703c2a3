import { dayMs, epochMs, hourMs, type Interview } from '@scholarship/domain';

export interface Reminder {
  applicationId: string;
  /** How long from now it is due. A delay, unlike a date, is right on a phone whose clock is wrong. */
  inSeconds: number;
}

const leadTimes = [dayMs, 2 * hourMs];

export const planReminders = (interviews: Interview[], now: number): Reminder[] =>
  interviews
    .filter((interview) => interview.reply !== 'declined')
    .flatMap(({ applicationId, startsAt }) =>
      leadTimes.map((lead) => ({ applicationId, inSeconds: Math.floor((epochMs(startsAt) - lead - now) / 1000) })),
    )
    .filter((reminder) => reminder.inSeconds > 0);
