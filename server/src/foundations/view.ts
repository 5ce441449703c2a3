import {
  fromKurus,
  type Announcement,
  type Foundation,
  type FoundationSummary,
  type Period,
} from '@scholarship/domain';
import { foundations, type announcements, type periods } from '../db/schema/foundations';

export type StoredFoundation = typeof foundations.$inferSelect;
export type StoredPeriod = typeof periods.$inferSelect;

export const logoUrlOf = (
  { id, logoVersion }: Pick<StoredFoundation, 'id' | 'logoVersion'>,
  origin: string,
): string | null => logoVersion && `${origin}/foundations/${id}/logo?v=${logoVersion}`;

export const summaryColumns = {
  id: foundations.id,
  name: foundations.name,
  contactPhone: foundations.contactPhone,
  logoVersion: foundations.logoVersion,
};

export const toFoundationSummary = (
  row: Pick<StoredFoundation, keyof typeof summaryColumns>,
  origin: string,
): FoundationSummary => ({
  id: row.id,
  name: row.name,
  contactPhone: row.contactPhone,
  logoUrl: logoUrlOf(row, origin),
});

export const toFoundation = (row: StoredFoundation, isOpen: boolean, origin: string): Foundation => ({
  ...toFoundationSummary(row, origin),
  about: row.about,
  contactEmail: row.contactEmail,
  address: row.address,
  website: row.website,
  conditions: row.conditions,
  privacyNotice: row.privacyNotice,
  consentText: row.consentText,
  declarationText: row.declarationText,
  retentionMonths: row.retentionMonths,
  isOpen,
});

export const toPeriod = (row: StoredPeriod): Period => ({
  id: row.id,
  foundationId: row.foundationId,
  title: row.title,
  type: row.type,
  opensAt: row.opensAt,
  closesAt: row.closesAt,
  requiredDocTypes: row.requiredDocTypes,
  monthlyAmount: fromKurus(row.monthlyKurus),
  firstPaymentMonth: row.firstPaymentMonth,
  paymentMonths: row.paymentMonths,
  hints: row.hints,
});

export const toAnnouncement = (row: typeof announcements.$inferSelect): Announcement => ({
  ...row,
  publishedAt: row.publishedAt.toISOString(),
});
