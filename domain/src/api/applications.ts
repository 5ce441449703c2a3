import * as z from 'zod';
import { reviewStep } from '../form/definition';
import { textAnswerNames, type Answers, type FieldKey, type FormContent, type TextAnswerName } from '../form/values';
import type { LegalTexts } from '../legal';
import { limits } from '../limits';
import type { PeriodType } from '../periods';
import { statuses, type Status, type StatusCounts, type SubmittedStatus } from '../status';
import { storable } from '../text';
import type { Document, DocumentRequest } from './documents';
import { fields, pageQuery } from './fields';
import type { Foundation, Period } from './foundations';
import type { Interview } from './interviews';
import type { PaymentInstallment } from './payments';
import { route, type Page, type SignedLink } from './route';
import { seen } from './seen';

export interface Application extends FormContent {
  id: string;
  studentId: string;
  foundationId: string;
  periodId: string;
  type: PeriodType;
  status: Status;
  /** Given at submission. */
  reference: string | null;
  /** When each field of a draft was last edited. Empty once submitted. */
  fieldUpdatedAt: Partial<Record<FieldKey, string>>;
  consentAt: string | null;
  submittedAt: string | null;
  updatedAt: string;
  staffNote: string | null;
}

export type FoundationSummary = Pick<Foundation, 'id' | 'name' | 'logoUrl' | 'contactPhone'>;

/** One of a student's own applications, with all that the dashboard shows. */
export interface OwnApplication extends Application {
  foundation: FoundationSummary;
  period: Period;
  attachedDocTypes: string[];
  /** Null unless the status is `interview` and a date stands. */
  interview: Interview | null;
  nextPayment: Pick<PaymentInstallment, 'month' | 'amount'> | null;
  /** How many of the staff's document requests still wait for a file. */
  openRequests: number;
}

export type EventKind =
  | 'status'
  | 'interview_set'
  | 'interview_moved'
  | 'interview_cancelled'
  | 'document_requested'
  | 'document_request_withdrawn'
  | 'document_added';

export interface EventDetail {
  startsAt?: string;
  place?: string;
  previousStartsAt?: string;
  previousPlace?: string;
  docType?: string;
}

/** A timeline entry. `from` and `to` are null unless it is a status move. */
export interface ApplicationEvent {
  id: string;
  applicationId: string;
  kind: EventKind;
  from: Status | null;
  to: Status | null;
  byUserId: string;
  at: string;
  detail: EventDetail;
}

export interface StaffOnlyDetail {
  internalNote: string;
  /** From the student's Profile; empty when they gave none. */
  currentPhone: string;
  nationalIdRepeated: boolean;
}

export interface ApplicationDetail extends Application {
  foundation: FoundationSummary;
  period: Period;
  /** The current wording for a draft; the accepted wording once submitted. */
  legal: LegalTexts;
  documents: Document[];
  documentRequests: DocumentRequest[];
  events: ApplicationEvent[];
  /** Null when none was set, or it was cancelled. */
  interview: Interview | null;
  payments: PaymentInstallment[];
  staffOnly?: StaffOnlyDetail;
}

/** A row of the staff list. Its national ID is masked. */
export interface ApplicationRow extends Pick<Application, 'id' | 'foundationId' | 'periodId' | 'type' | 'updatedAt'> {
  status: SubmittedStatus;
  reference: string;
  submittedAt: string;
  answers: Pick<Answers, 'fullName' | 'nationalId' | 'university' | 'classYear' | 'gpa'>;
  householdIncome: number;
}

/** `counts` follow the period filter alone; `total` follows every filter. */
export interface ReviewPage extends Page<ApplicationRow> {
  total: number;
  counts: StatusCounts;
}

export interface SelectedApplication {
  id: string;
  status: SubmittedStatus;
  fullName: string;
}

export interface BulkResult {
  id: string;
  ok: boolean;
  code?: string;
  message?: string;
}

const asTyped = (most: number): z.ZodType<string, string> => z.string().max(most).transform(storable);
const shortAsTyped = asTyped(limits.shortText);
const textAnswers = Object.fromEntries(textAnswerNames.map((name) => [name, shortAsTyped])) as Record<
  TextAnswerName,
  typeof shortAsTyped
>;

const draftSave = z.object({
  updatedAt: fields.instant,
  fieldUpdatedAt: z.record(z.string(), fields.instant).optional(),
  answers: z
    .object({
      ...textAnswers,
      statement: asTyped(limits.longText),
      noGpaYet: z.boolean(),
      otherAid: z.array(shortAsTyped).max(10),
    })
    .partial()
    .optional(),
  contactPerson: z.object({ name: shortAsTyped, relation: shortAsTyped, phone: shortAsTyped }).partial().optional(),
  currentStep: z.int().min(1).max(reviewStep).optional(),
  enrollmentConfirmed: z.boolean().optional(),
  consentAccepted: z.boolean().optional(),
  declarationAccepted: z.boolean().optional(),
});

export const reviewSorts = ['date', 'gpa', 'income', 'name'] as const;
export type ReviewSort = (typeof reviewSorts)[number];

const reviewFilter = z.object({
  periodId: fields.id.optional(),
  status: z.enum(statuses).optional(),
  q: fields.shortTextOrBlank.optional(),
  sort: z.enum(reviewSorts).default('date'),
  /** Without it: newest, highest GPA, lowest income, or A to Z first. */
  order: z.enum(['asc', 'desc']).optional(),
});
export type ReviewFilter = z.output<typeof reviewFilter>;

const reviewQuery = reviewFilter.extend(pageQuery.shape);
const note = fields.longTextOrBlank.optional();

export const applicationRoutes = {
  // Students and staff. `GET /applications` gives staff what `listForReview` gives.
  listApplications: route<Page<OwnApplication>>()('GET', '/applications', { query: reviewQuery }),
  // Staff. The selection is every match of the filter, refused past one bulk action's limit.
  listForReview: route<ReviewPage>()('GET', '/applications/review', { query: reviewQuery }),
  selectApplications: route<Page<SelectedApplication>>()('GET', '/applications/selection', { query: reviewFilter }),
  exportApplications: route()('GET', '/applications/export.xlsx', { query: reviewFilter }),
  changeStatuses: route<{ results: BulkResult[] }>()('POST', '/applications/status', {
    body: z.object({
      items: z
        .array(z.object({ id: fields.id, from: z.enum(statuses) }))
        .min(1)
        .max(limits.bulkApplications),
      to: z.enum(statuses),
      note,
    }),
  }),
  getExportLink: route<SignedLink>()('GET', '/applications/export-link', { query: reviewFilter }),
  changeStatus: route<Application>()('POST', '/applications/:id/status', {
    body: z.object({ from: z.enum(statuses), to: z.enum(statuses), note }),
  }),
  updateNotes: route<Application>()('PATCH', '/applications/:id/notes', {
    body: z.object({ staffNote: note, internalNote: note, seen }),
  }),
  // Public: the signed token is the permission.
  downloadExport: route()('GET', '/exports/:token'),
  // The student, or that foundation's staff once it is submitted.
  getApplication: route<ApplicationDetail>()('GET', '/applications/:id'),
  // Students. A save to a submitted application is 409 `already_submitted`.
  createApplication: route<Application>()('POST', '/applications', { body: z.object({ periodId: fields.id }) }),
  saveDraft: route<Application>()('PUT', '/applications/:id', { body: draftSave }),
  discardDraft: route()('DELETE', '/applications/:id'),
  submitApplication: route<Application>()('POST', '/applications/:id/submit'),
  withdrawApplication: route<Application>()('POST', '/applications/:id/withdraw'),
};
