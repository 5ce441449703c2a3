import type { Interview, InterviewVenue } from '@scholarship/domain';
import type { interviews } from '../db/schema/interviews';

export type StoredInterview = typeof interviews.$inferSelect;

export const toVenue = ({ place, address, meetingUrl, bring, notes }: InterviewVenue): InterviewVenue => ({
  place,
  address,
  meetingUrl,
  bring,
  notes,
});

export const toInterview = (row: StoredInterview): Interview => ({
  ...toVenue(row),
  applicationId: row.applicationId,
  startsAt: row.startsAt.toISOString(),
  durationMinutes: row.durationMinutes,
  room: row.room,
  reply: row.reply,
  replyReason: row.replyReason,
  attendance: row.attendance,
  sequence: row.sequence,
  previousStartsAt: row.previousStartsAt?.toISOString() ?? null,
  previousPlace: row.previousPlace,
  updatedAt: row.updatedAt.toISOString(),
});
