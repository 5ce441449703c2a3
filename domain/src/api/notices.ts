import * as z from 'zod';
import { limits } from '../limits';
import type { Status } from '../status';
import { fields, pageQuery } from './fields';
import { route, type Page } from './route';

/** What a notice says. It is put into words when read, in the reader's language. */
export type NoticeContent =
  | { kind: 'status'; status: Status }
  | { kind: 'note' }
  | { kind: 'interview_set' | 'interview_reminder'; startsAt: string; place: string }
  | { kind: 'interview_moved'; startsAt: string; place: string; previousStartsAt: string; previousPlace: string }
  | { kind: 'interview_cancelled'; startsAt: string }
  | { kind: 'document_requested' | 'document_request_withdrawn'; docType: string }
  | { kind: 'period_opened' | 'deadline_near' | 'deadline_moved'; periodTitle: string; closesAt: string }
  | { kind: 'announcement'; title: string };
export type NoticeKind = NoticeContent['kind'];

/** Its subject is the application if there is one, else the foundation. The deadline kinds concern a draft, in `periodId`. */
export interface Notice {
  id: string;
  kind: NoticeKind;
  /** The new status, when that is the news. */
  status: Status | null;
  foundationId: string;
  applicationId: string | null;
  periodId: string | null;
  title: string;
  body: string;
  createdAt: string;
  readAt: string | null;
}

export interface NoticePage extends Page<Notice> {
  unread: number;
}

export const noticeRoutes = {
  // Anyone signed in. Without `ids`, all are marked.
  listNotices: route<NoticePage>()('GET', '/me/notices', { query: pageQuery }),
  markNoticesRead: route()('POST', '/me/notices/read', {
    body: z.object({ ids: z.array(fields.id).max(limits.pageRows).optional() }),
  }),
};
