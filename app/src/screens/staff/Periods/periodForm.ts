import {
  defaultFirstPaymentMonth,
  defaultPaymentMonths,
  formatGpa,
  limits,
  parseCount,
  parseDate,
  periodInput,
  faultsOf,
  type FieldFault,
  type Language,
  type Period,
  type PeriodType,
  type RouteBody,
} from '@scholarship/domain';
import { invalidInput } from '@/services/apiError';
import { typedAmount } from '../editing/typedAmount';

export interface PeriodForm {
  title: string;
  type: PeriodType;
  opensAt: string;
  closesAt: string;
  monthlyAmount: string;
  /** Null follows the deadline. */
  firstPaymentMonth: string | null;
  paymentMonths: string;
  requiredDocTypes: string[];
  /** A document name that is typed but not yet added. Saving adds it. */
  ownDocType: string;
  minGpa: string;
  classYears: string[];
  maxHouseholdIncome: string;
}

type PeriodInput = RouteBody<'createPeriod'>;

export const blankForm = (today: string): PeriodForm => ({
  title: '',
  type: 'new',
  opensAt: today,
  closesAt: '',
  monthlyAmount: '',
  firstPaymentMonth: null,
  paymentMonths: String(defaultPaymentMonths),
  requiredDocTypes: ['student_certificate', 'transcript'],
  ownDocType: '',
  minGpa: '',
  classYears: [],
  maxHouseholdIncome: '',
});

export const formOf = ({ hints, ...period }: Period, language: Language): PeriodForm => ({
  title: period.title,
  type: period.type,
  opensAt: period.opensAt,
  closesAt: period.closesAt,
  monthlyAmount: typedAmount(period.monthlyAmount, language),
  firstPaymentMonth: period.firstPaymentMonth,
  paymentMonths: String(period.paymentMonths),
  requiredDocTypes: period.requiredDocTypes,
  ownDocType: '',
  minGpa: hints.minGpa == null ? '' : formatGpa(hints.minGpa, language),
  classYears: hints.classYears ?? [],
  maxHouseholdIncome: typedAmount(hints.maxHouseholdIncome, language),
});

/** A copy keeps the terms and asks for new dates. */
export const copyOf = (period: Period, language: Language): PeriodForm => ({
  ...formOf(period, language),
  opensAt: '',
  closesAt: '',
  firstPaymentMonth: null,
});

export function firstMonthOf({ firstPaymentMonth, closesAt }: PeriodForm, today: string): string {
  const deadline = parseDate(closesAt);
  return firstPaymentMonth ?? defaultFirstPaymentMonth(deadline.ok ? deadline.value : today);
}

export const docTypesOf = ({ requiredDocTypes, ownDocType }: PeriodForm): string[] =>
  ownDocType.trim() ? [...new Set([...requiredDocTypes, ownDocType.trim()])] : requiredDocTypes;

/** Throws every fault at once, as the server would word them. */
export function readPeriod(form: PeriodForm): PeriodInput {
  const months = parseCount(form.paymentMonths, 1, limits.paymentMonths);
  const outcome = periodInput.safeParse({
    ...form,
    requiredDocTypes: docTypesOf(form),
    firstPaymentMonth: form.firstPaymentMonth ?? undefined,
    paymentMonths: months.ok ? months.value : undefined,
    hints: {
      minGpa: form.minGpa.trim() || null,
      classYears: form.classYears,
      maxHouseholdIncome: form.maxHouseholdIncome.trim() || null,
    },
  });
  if (outcome.success && months.ok) return outcome.data;

  const faults: FieldFault[] = outcome.success ? [] : faultsOf(outcome.error);
  throw invalidInput(months.ok ? faults : [...faults, { field: 'paymentMonths', text: months.text }]);
}

/** Only what changed is sent, so that an edit does not undo a colleague's. */
export function changesBetween(before: PeriodInput, after: PeriodInput): Partial<PeriodInput> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof PeriodInput]),
    ),
  );
}
