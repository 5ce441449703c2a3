import type { interviewRoutes, Language } from '@scholarship/domain';
import { bearerToken } from '../accounts/sessions';
import type { Context } from '../context';
import type { Handlers } from '../http/handler';
import { readLink, signLink } from '../http/links';
import { agendaOverview, listAgenda } from './agenda';
import { inviteMany, previewInterviews } from './batch';
import { setInterview } from './book';
import { calendarOf, sendCalendar } from './calendar';
import { cancelInterview, lockInterview, markAttendance, replyToInterview } from './update';

interface CalendarLink {
  session: string | undefined;
  id: string;
  language: Language;
}

export const interviewHandlers = (ctx: Context): Required<Pick<Handlers, keyof typeof interviewRoutes>> => ({
  setInterview: ({ actor, params, body }) => setInterview(ctx, actor, params.id, body),
  cancelInterview: ({ actor, params }) => cancelInterview(ctx, actor, params.id),
  markAttendance: ({ actor, params, body }) => markAttendance(ctx, actor, params.id, body.attendance),
  replyToInterview: ({ actor, params, body }) => replyToInterview(ctx, actor, params.id, body),
  getAgendaOverview: ({ actor }) => agendaOverview(ctx, actor),
  listAgenda: ({ actor, query }) => listAgenda(ctx, actor, query),
  previewInterviews: ({ actor, body }) => previewInterviews(ctx, actor, body),
  inviteMany: ({ actor, body }) => inviteMany(ctx, actor, body),
  getInterviewCalendar: async ({ actor, params, language, res }) =>
    sendCalendar(res, await calendarOf(ctx, actor, params.id, language)),
  getCalendarLink: async ({ actor, params, language, req }) => {
    const { application } = await ctx.db.transaction((tx) => lockInterview(tx, actor, params.id));
    const session = bearerToken(req.headers.authorization);
    return signLink(ctx, req, 'calendars', { session, id: application.id, language } satisfies CalendarLink);
  },
  downloadCalendar: async ({ params, res }) => {
    const { session, id, language } = readLink<CalendarLink>(ctx, 'calendars', params.token);
    sendCalendar(res, await calendarOf(ctx, await ctx.sessions.authenticate(session), id, language));
  },
});
