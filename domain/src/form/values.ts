/** Answers kept as the text that was typed. */
export const textAnswerNames = [
  'fullName',
  'nationalId',
  'birthDate',
  'phone',
  'university',
  'faculty',
  'classYear',
  'gpa',
  'parents',
  'motherIncome',
  'fatherIncome',
  'otherIncome',
  'householdSize',
  'siblingsStudying',
  'familyHome',
  'housing',
  'statement',
] as const;
export type TextAnswerName = (typeof textAnswerNames)[number];

export type Answers = Partial<Record<TextAnswerName, string> & { noGpaYet: boolean; otherAid: string[] }>;
export type ContactPerson = Partial<Record<'name' | 'relation' | 'phone', string>>;

interface FormFlags {
  currentStep: number;
  enrollmentConfirmed: boolean;
  consentAccepted: boolean;
  declarationAccepted: boolean;
}

/** The form as the API carries it. */
export interface FormContent extends FormFlags {
  answers: Answers;
  contactPerson: ContactPerson;
}

/** The form by field key, such as `answers.gpa`: the unit in which drafts are stamped and merged. */
export type FormValues = { [Name in keyof Answers as `answers.${Name}`]?: Answers[Name] } & {
  [Name in keyof ContactPerson as `contactPerson.${Name}`]?: string;
} & Partial<FormFlags>;
export type FieldKey = keyof FormValues;
export type FieldValue = NonNullable<FormValues[FieldKey]>;

const groups = ['answers', 'contactPerson'] as const;

export const emptyForm: FormContent = {
  answers: {},
  contactPerson: {},
  currentStep: 1,
  enrollmentConfirmed: false,
  consentAccepted: false,
  declarationAccepted: false,
};

const flags = ['currentStep', 'enrollmentConfirmed', 'consentAccepted', 'declarationAccepted'] as const;

export function flattenForm(form: Partial<FormContent>): FormValues {
  const values: Record<string, unknown> = {};
  for (const group of groups) {
    for (const [name, value] of Object.entries(form[group] ?? {})) values[`${group}.${name}`] = value;
  }
  for (const flag of flags) if (form[flag] !== undefined) values[flag] = form[flag];
  return values;
}

/** Holds only the given fields, so that it also serves as the body of a save. */
export function nestForm(values: FormValues): Partial<FormContent> {
  const form: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(values)) {
    const [group = key, name] = key.split('.');
    if (name) ((form[group] ??= {}) as Record<string, unknown>)[name] = value;
    else form[key] = value;
  }
  return form;
}
