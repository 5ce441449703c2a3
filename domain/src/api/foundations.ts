import * as z from 'zod';
import { classYearOptions } from '../form/definition';
import type { PeriodHints } from '../hints';
import type { LegalTexts } from '../legal';
import { limits } from '../limits';
import { messages } from '../messages';
import { periodTypes, type PeriodType } from '../periods';
import type { StatusCounts } from '../status';
import { fields, pageQuery, saying } from './fields';
import { route, type Page } from './route';
import { seen } from './seen';

/** An empty legal text stands for the default: read them through `legalTexts`. */
export interface Foundation extends LegalTexts {
  id: string;
  name: string;
  about: string;
  contactEmail: string;
  contactPhone: string;
  address: string;
  website: string;
  conditions: string;
  logoUrl: string | null;
  retentionMonths: number;
  isOpen: boolean;
}

export interface Period {
  id: string;
  foundationId: string;
  title: string;
  type: PeriodType;
  opensAt: string;
  closesAt: string;
  requiredDocTypes: string[];
  monthlyAmount: number;
  firstPaymentMonth: string;
  paymentMonths: number;
  hints: PeriodHints;
}

export interface PeriodWithCounts extends Period {
  counts: StatusCounts;
}

export interface Announcement {
  id: string;
  foundationId: string;
  title: string;
  body: string;
  publishedAt: string;
}

/** Periods come latest deadline first, and announcements newest first; each holds at most a page. */
export interface FoundationPage extends Foundation {
  periods: Period[];
  announcements: Announcement[];
  following: boolean;
}

/** What the list needs to search, filter and draw a row. `periods` are the open and upcoming ones. */
export interface DirectoryEntry extends Pick<Foundation, 'id' | 'name' | 'logoUrl'> {
  following: boolean;
  periods: Pick<Period, 'id' | 'type' | 'opensAt' | 'closesAt' | 'monthlyAmount'>[];
}

export const foundationEdit = z
  .object({
    name: fields.shortText,
    about: fields.longTextOrBlank,
    contactEmail: fields.emailOrBlank,
    contactPhone: fields.shortTextOrBlank,
    address: fields.longTextOrBlank,
    website: fields.linkOrBlank,
    conditions: fields.longTextOrBlank,
    privacyNotice: fields.longTextOrBlank,
    consentText: fields.longTextOrBlank,
    declarationText: fields.longTextOrBlank,
    retentionMonths: z.int().min(1).max(240),
    /** Null removes the logo. A new one is uploaded, never linked. */
    logoUrl: z.string().nullable(),
  })
  .partial();

const periodFields = z.object({
  title: fields.shortText,
  type: z.enum(periodTypes),
  opensAt: fields.day,
  closesAt: fields.day,
  requiredDocTypes: z
    .array(fields.shortText)
    .max(limits.filesPerApplication / limits.filesPerSlot)
    .transform((types) => [...new Set(types)]),
  monthlyAmount: fields.amount,
  firstPaymentMonth: fields.month.optional(),
  paymentMonths: z.int().min(1).max(limits.paymentMonths).optional(),
  hints: z
    .object({
      minGpa: fields.gpa.nullish(),
      classYears: z
        .array(z.enum(classYearOptions.map((option) => option.value)))
        .max(classYearOptions.length)
        .optional(),
      maxHouseholdIncome: fields.amount.nullish(),
    })
    .optional(),
});

export const closesAfterOpening = (period: Pick<Period, 'opensAt' | 'closesAt'>): boolean =>
  period.opensAt <= period.closesAt;

export const periodInput = periodFields.refine(closesAfterOpening, saying(messages.closesBeforeOpens, 'closesAt'));

export const announcementInput = z.object({ title: fields.shortText, body: fields.longText });

export const foundationRoutes = {
  // Anyone signed in.
  listFoundations: route<Page<Foundation>>()('GET', '/foundations', { query: pageQuery }),
  getDirectory: route<Page<DirectoryEntry>>()('GET', '/foundations/directory'),
  getFoundation: route<FoundationPage>()('GET', '/foundations/:id'),
  // Public, so that an image tag can load it.
  getLogo: route()('GET', '/foundations/:id/logo'),
  // Students.
  followFoundation: route()('PUT', '/foundations/:id/follow'),
  unfollowFoundation: route()('DELETE', '/foundations/:id/follow'),
  // Moderators. The invite can be sent again only while the foundation has no staff.
  createFoundation: route<Foundation>()('POST', '/foundations', {
    body: z.object({ name: fields.shortText, staffEmail: fields.email }),
  }),
  inviteFirstStaff: route()('POST', '/foundations/:id/invite', { body: z.object({ staffEmail: fields.email }) }),
  // Staff, at their own foundation. The logo is multipart, with one part named `file`.
  updateFoundation: route<Foundation>()('PATCH', '/foundations/:id', { body: foundationEdit.extend({ seen }) }),
  uploadLogo: route<Foundation>()('POST', '/foundations/:id/logo'),
  listPeriods: route<Page<PeriodWithCounts>>()('GET', '/periods', { query: pageQuery }),
  createPeriod: route<Period>()('POST', '/periods', { body: periodInput }),
  updatePeriod: route<Period>()('PATCH', '/periods/:id', { body: periodFields.partial().extend({ seen }) }),
  deletePeriod: route()('DELETE', '/periods/:id'),
  listAnnouncements: route<Page<Announcement>>()('GET', '/announcements', { query: pageQuery }),
  createAnnouncement: route<Announcement>()('POST', '/announcements', { body: announcementInput }),
  updateAnnouncement: route<Announcement>()('PATCH', '/announcements/:id', {
    body: announcementInput.partial().extend({ seen }),
  }),
  deleteAnnouncement: route()('DELETE', '/announcements/:id'),
};
