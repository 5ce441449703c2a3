import type { Wording } from '../language';
import type { FieldKey } from './values';

export interface FormStep {
  number: number;
  title: Wording;
  /** The questions, in order. Documents and the confirmation boxes are not among them. */
  fields: FieldKey[];
}

export const documentsStep = 5;
export const reviewStep = 6;
export const enrollmentStep = 2;

export const formSteps: FormStep[] = [
  {
    number: 1,
    title: { tr: 'Kişisel bilgiler', en: 'Personal' },
    fields: ['answers.fullName', 'answers.nationalId', 'answers.birthDate', 'answers.phone'],
  },
  {
    number: 2,
    title: { tr: 'Eğitim', en: 'Education' },
    fields: ['answers.university', 'answers.faculty', 'answers.classYear', 'answers.gpa'],
  },
  {
    number: 3,
    title: { tr: 'Aile ve gelir', en: 'Family and income' },
    fields: [
      'answers.parents',
      'answers.motherIncome',
      'answers.fatherIncome',
      'answers.otherIncome',
      'answers.householdSize',
      'answers.siblingsStudying',
      'answers.familyHome',
      'answers.housing',
      'answers.otherAid',
      'answers.statement',
    ],
  },
  {
    number: 4,
    title: { tr: 'İletişim kişisi', en: 'Contact person' },
    fields: ['contactPerson.name', 'contactPerson.relation', 'contactPerson.phone'],
  },
  { number: documentsStep, title: { tr: 'Belgeler', en: 'Documents' }, fields: [] },
  { number: reviewStep, title: { tr: 'Onaylar ve özet', en: 'Consents and review' }, fields: [] },
];

/** What "fill from my last application" copies. Consents never are. */
export const reusableFields: FieldKey[] = [...formSteps.flatMap((step) => step.fields), 'answers.noGpaYet'];

export const incomeFields = ['answers.motherIncome', 'answers.fatherIncome', 'answers.otherIncome'] as const;

const year = (number: number): Wording => ({ tr: `${number}. sınıf`, en: `Year ${number}` });

export interface FieldOption {
  value: string;
  label: Wording;
}

const options = (labels: Record<string, Wording>): FieldOption[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

export const classYearOptions: FieldOption[] = [
  { value: 'preparatory', label: { tr: 'Hazırlık', en: 'Preparatory' } },
  ...[1, 2, 3, 4, 5, 6].map((number) => ({ value: String(number), label: year(number) })),
  { value: 'graduate', label: { tr: 'Lisansüstü', en: 'Graduate' } },
];

/** The fields answered by choosing. `otherAid` takes several, and an empty list means none. */
export const fieldOptions: Partial<Record<FieldKey, FieldOption[]>> = {
  'answers.classYear': classYearOptions,
  'answers.parents': options({
    together: { tr: 'Birlikte', en: 'Together' },
    apart: { tr: 'Ayrı', en: 'Apart' },
    mother_died: { tr: 'Annem vefat etti', en: 'Mother died' },
    father_died: { tr: 'Babam vefat etti', en: 'Father died' },
    both_died: { tr: 'İkisi de vefat etti', en: 'Both died' },
  }),
  'answers.familyHome': options({
    owned: { tr: 'Aileye ait', en: 'Owned' },
    rented: { tr: 'Kira', en: 'Rented' },
    other: { tr: 'Diğer', en: 'Other' },
  }),
  'answers.housing': options({
    family: { tr: 'Ailemin yanında', en: 'With family' },
    state_dormitory: { tr: 'Devlet yurdu', en: 'State dormitory' },
    private_dormitory: { tr: 'Özel yurt', en: 'Private dormitory' },
    rental: { tr: 'Kiralık ev', en: 'Rental' },
  }),
  'answers.otherAid': options({
    state_scholarship: { tr: 'KYK bursu', en: 'State scholarship' },
    state_loan: { tr: 'KYK kredisi', en: 'State loan' },
    other: { tr: 'Başka destek', en: 'Other aid' },
  }),
};

export const mayLackGpa = (classYear: string | undefined): boolean => classYear === 'preparatory' || classYear === '1';
