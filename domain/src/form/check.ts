import { accept, reject, type Checked } from '../checked';
import { enrollmentDocType, neededDocTypes, type DocumentNeeds } from '../documentTypes';
import { parseNationalId, parsePhone } from '../identity';
import type { Wording } from '../language';
import { messages } from '../messages';
import { fromKurus, parseAmount, parseCount, parseGpa, toKurus } from '../numbers';
import { tidyLine, tidyText } from '../text';
import { istanbulDay, parseDate, type Instant } from '../time';
import {
  documentsStep,
  enrollmentStep,
  fieldOptions,
  formSteps,
  incomeFields,
  mayLackGpa,
  reviewStep,
} from './definition';
import type { FieldKey, FieldValue, FormValues } from './values';

function parseBirthDate(typed: string, now: Instant): Checked<string> {
  const day = parseDate(typed);
  if (!day.ok) return day;
  const age = Number(istanbulDay(now).slice(0, 4)) - Number(day.value.slice(0, 4));
  return age >= 12 && age <= 100 ? day : reject(messages.birthDate);
}

const readers: Partial<Record<FieldKey, (typed: string, now: Instant) => Checked<string | number>>> = {
  'answers.nationalId': parseNationalId,
  'answers.birthDate': parseBirthDate,
  'answers.phone': parsePhone,
  'answers.gpa': parseGpa,
  'answers.motherIncome': parseAmount,
  'answers.fatherIncome': parseAmount,
  'answers.otherIncome': parseAmount,
  'answers.householdSize': (typed) => parseCount(typed, 1, 30),
  'answers.siblingsStudying': (typed) => parseCount(typed, 0, 20),
  'contactPerson.phone': parsePhone,
};

export const lacksGpa = (values: FormValues): boolean =>
  values['answers.noGpaYet'] === true && mayLackGpa(values['answers.classYear']);

/** Checks one of the steps' fields, and gives the clean value that Submit stores. */
export function checkField(key: FieldKey, values: FormValues, now: Instant): Checked<FieldValue> {
  const isOption = (value: unknown): boolean => fieldOptions[key]?.some((option) => option.value === value) ?? false;
  if (key === 'answers.otherAid') {
    const aid = [...new Set(values[key])].filter((value) => value !== 'none');
    return aid.every(isOption) ? accept(aid) : reject(messages.choose);
  }
  if (key === 'answers.statement') return accept(tidyText(values[key] ?? ''));
  if (key === 'answers.gpa' && lacksGpa(values)) return accept('');

  const typed = tidyLine(String(values[key] ?? ''));
  if (fieldOptions[key]) return isOption(typed) ? accept(typed) : reject(messages.choose);
  if (!typed) return reject(messages.required);
  const read = readers[key]?.(typed, now) ?? accept(typed);
  if (!read.ok) return read;
  const hasDecimals = typeof read.value === 'number' && (key === 'answers.gpa' || !Number.isInteger(read.value));
  return accept(hasDecimals ? Number(read.value).toFixed(2) : String(read.value));
}

/** `field` is a field key, or `documents.<docType>` with `docType` set. */
export interface FormProblem {
  step: number;
  field: string;
  docType?: string;
  text: Wording;
}

/** Where a document's slot is. A renewal asks for the enrollment document beside its confirmation. */
export const documentPlace = (period: DocumentNeeds, docType: string): Pick<FormProblem, 'step' | 'field'> => ({
  step: period.type === 'continuation' && docType === enrollmentDocType ? enrollmentStep : documentsStep,
  field: `documents.${docType}`,
});

/** Everything that stands between this draft and Submit, in step order. */
export function findProblems(
  values: FormValues,
  period: DocumentNeeds,
  attachedDocTypes: string[],
  now: Instant,
  check = checkField,
): FormProblem[] {
  const problems: FormProblem[] = formSteps.flatMap(({ number, fields }) =>
    fields.flatMap((field) => {
      const checked = check(field, values, now);
      return checked.ok ? [] : [{ step: number, field, text: checked.text }];
    }),
  );
  for (const docType of neededDocTypes(period)) {
    if (!attachedDocTypes.includes(docType)) {
      problems.push({ ...documentPlace(period, docType), docType, text: messages.document });
    }
  }
  const requireTick = (field: FieldKey, step: number, text: Wording): void => {
    if (values[field] !== true) problems.push({ step, field, text });
  };
  if (period.type === 'continuation') requireTick('enrollmentConfirmed', enrollmentStep, messages.enrollment);
  requireTick('consentAccepted', reviewStep, messages.consent);
  requireTick('declarationAccepted', reviewStep, messages.declaration);
  return problems.sort((a, b) => a.step - b.step);
}

/** The values with every valid field in its clean form. A student with no GPA yet has none stored. */
export function normaliseForm(values: FormValues, now: Instant): FormValues {
  const clean: Record<string, unknown> = { ...values, 'answers.noGpaYet': lacksGpa(values) };
  for (const key of formSteps.flatMap((step) => step.fields)) {
    const checked = checkField(key, values, now);
    if (checked.ok) clean[key] = checked.value;
  }
  if (lacksGpa(values)) delete clean['answers.gpa'];
  return clean;
}

export function gpaOf(values: FormValues): number | null {
  const gpa = parseGpa(values['answers.gpa'] ?? '');
  return gpa.ok && !lacksGpa(values) ? gpa.value : null;
}

/** The monthly total in TRY, or null until all three incomes are readable. */
export function householdIncomeOf(values: FormValues): number | null {
  let kurus = 0;
  for (const key of incomeFields) {
    const amount = parseAmount(values[key] ?? '');
    if (!amount.ok) return null;
    kurus += toKurus(amount.value);
  }
  return fromKurus(kurus);
}
