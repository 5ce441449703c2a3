import { foundationEdit, tidyLine, type Foundation, type RouteBody } from '@scholarship/domain';
import { readInput } from '../editing/readInput';

export const pageFields = [
  'name',
  'about',
  'conditions',
  'contactEmail',
  'contactPhone',
  'website',
  'address',
] as const;
export const legalFields = ['privacyNotice', 'consentText', 'declarationText'] as const;

export type InfoForm = Record<(typeof pageFields)[number] | (typeof legalFields)[number] | 'retentionMonths', string>;

export const infoOf = (foundation: Foundation): InfoForm =>
  Object.fromEntries(
    [...pageFields, ...legalFields, 'retentionMonths' as const].map((field) => [field, String(foundation[field])]),
  ) as InfoForm;

/** Anything but digits reads as 0, which the schema refuses by naming the least it takes. */
export const monthsIn = (typed: string): number => (/^\d{1,9}$/.test(tidyLine(typed)) ? Number(tidyLine(typed)) : 0);

export const readInfo = ({ retentionMonths, ...texts }: Partial<InfoForm>): RouteBody<'updateFoundation'> =>
  readInput(
    foundationEdit,
    retentionMonths === undefined ? texts : { ...texts, retentionMonths: monthsIn(retentionMonths) },
  );
