import { endOf, epochMs, overlaps, type Interview, type OwnApplication } from '@scholarship/domain';

export type Invitation = OwnApplication & { interview: Interview };

/** The interviews that have not ended, soonest first. */
export const upcomingInterviews = (applications: OwnApplication[], now: number): Invitation[] =>
  applications
    .filter((application): application is Invitation => application.interview !== null)
    .filter(({ interview }) => endOf(interview) > now)
    .sort((a, b) => epochMs(a.interview.startsAt) - epochMs(b.interview.startsAt));

/** Each pair that overlaps. Declining one of the two settles it. */
export function overlappingPairs(invitations: Invitation[]): [Invitation, Invitation][] {
  const standing = invitations.filter(({ interview }) => interview.reply !== 'declined');
  return standing.flatMap((first, index) =>
    standing
      .slice(index + 1)
      .filter((second) => overlaps(first.interview, second.interview))
      .map((second): [Invitation, Invitation] => [first, second]),
  );
}
