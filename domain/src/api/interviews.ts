import * as z from 'zod';
import { limits } from '../limits';
import { messages } from '../messages';
import { defaultInterviewMinutes, type Slot } from '../slots';
import { statuses, type SubmittedStatus } from '../status';
import { fields, pageQuery, saying } from './fields';
import { route, type Page, type SignedLink } from './route';
import { seen } from './seen';

export type InterviewReply = 'attending' | 'declined';
export type Attendance = 'attended' | 'absent';

/** A text that was not given is empty. */
export interface InterviewVenue {
  place: string;
  address: string;
  meetingUrl: string;
  bring: string;
  notes: string;
}

export interface Interview extends InterviewVenue {
  applicationId: string;
  startsAt: string;
  durationMinutes: number;
  room: string;
  reply: InterviewReply | null;
  replyReason: string;
  attendance: Attendance | null;
  /** Rises with every change; the calendar file carries it. */
  sequence: number;
  previousStartsAt: string | null;
  previousPlace: string | null;
  updatedAt: string;
}

export interface AgendaEntry extends Interview {
  fullName: string;
  reference: string;
  phone: string;
  status: SubmittedStatus;
}

export interface AgendaDay {
  day: string;
  total: number;
  declined: number;
  unanswered: number;
}

export interface AgendaOverview {
  days: AgendaDay[];
  lastVenue: InterviewVenue | null;
}

export interface Assignment extends Slot {
  applicationId: string;
  fullName: string;
}

/** `missing` is how many applicants the plan has no slot for. */
export interface InterviewPreview {
  assignments: Assignment[];
  missing: number;
}

const minutes = z.int().min(5).max(480);
const optionalLine = fields.shortTextOrBlank.default('');
const optionalText = fields.longTextOrBlank.default('');

export const interviewVenue = z.object({
  place: fields.shortText,
  address: optionalText,
  meetingUrl: fields.linkOrBlank.default(''),
  bring: optionalText,
  notes: optionalText,
});

export const interviewInput = interviewVenue.extend({
  startsAt: fields.instant,
  durationMinutes: minutes.default(defaultInterviewMinutes),
  room: optionalLine,
});

const hours = z.object({ startTime: fields.time, endTime: fields.time });
const inOrder = (span: z.output<typeof hours>): boolean => span.startTime < span.endTime;

export const slotPlan = hours
  .extend({
    days: z.array(fields.day).min(1).max(60),
    slotMinutes: minutes,
    pause: hours.refine(inOrder, saying(messages.endsBeforeStart, 'endTime')).nullish(),
    rooms: z.array(fields.shortText).max(20).default([]),
  })
  .refine(inOrder, saying(messages.endsBeforeStart, 'endTime'));

const batch = <Item extends z.ZodType>(item: Item): z.ZodArray<Item> =>
  z.array(item).min(1).max(limits.bulkApplications);

/** The statuses to invite from. A preview leaves out whoever has another by now, and a batch is refused for them. */
const from = z.array(z.enum(statuses)).max(statuses.length).optional();

export const interviewRoutes = {
  // Staff. Setting one invites or moves; a double booking is allowed, and the app warns of it first.
  setInterview: route<Interview>()('PUT', '/applications/:id/interview', { body: interviewInput.extend({ seen }) }),
  cancelInterview: route()('DELETE', '/applications/:id/interview'),
  markAttendance: route<Interview>()('PUT', '/applications/:id/interview/attendance', {
    body: z.object({ attendance: z.enum(['attended', 'absent']).nullable() }),
  }),
  getAgendaOverview: route<AgendaOverview>()('GET', '/interviews/overview'),
  listAgenda: route<Page<AgendaEntry>>()('GET', '/interviews', { query: pageQuery.extend({ day: fields.day }) }),
  previewInterviews: route<InterviewPreview>()('POST', '/interviews/preview', {
    body: z.object({ applicationIds: batch(fields.id), plan: slotPlan, from }),
  }),
  inviteMany: route<{ invited: number }>()('POST', '/interviews/batch', {
    body: interviewVenue.extend({
      from,
      durationMinutes: minutes,
      assignments: batch(z.object({ applicationId: fields.id, startsAt: fields.instant, room: optionalLine })),
    }),
  }),
  // Students. A reply that names an older `sequence` is refused, as it answers a time that has moved.
  replyToInterview: route<Interview>()('PUT', '/applications/:id/interview/reply', {
    body: z
      .object({ reply: z.enum(['attending', 'declined']), reason: optionalText, sequence: z.int().optional() })
      .refine((body) => body.reply === 'attending' || body.reason !== '', saying(messages.required, 'reason')),
  }),
  // The student, or that foundation's staff.
  getInterviewCalendar: route()('GET', '/applications/:id/interview.ics'),
  getCalendarLink: route<SignedLink>()('GET', '/applications/:id/interview/link'),
  // Public: the signed token is the permission.
  downloadCalendar: route()('GET', '/calendars/:token'),
};
