import { docTypeName } from '../documentTypes';
import { formatPhone } from '../identity';
import type { Language, Wording } from '../language';
import { formatAmount, formatGpa } from '../numbers';
import { formatDay, type Instant } from '../time';
import { checkField, lacksGpa, type FormProblem } from './check';
import { fieldOptions, incomeFields } from './definition';
import type { FieldKey, FormValues } from './values';

export const fieldLabels: Record<FieldKey, Wording> = {
  'answers.fullName': { tr: 'Ad soyad', en: 'Full name' },
  'answers.nationalId': { tr: 'T.C. kimlik numarası', en: 'National ID' },
  'answers.birthDate': { tr: 'Doğum tarihi', en: 'Birth date' },
  'answers.phone': { tr: 'Cep telefonu', en: 'Phone' },
  'answers.university': { tr: 'Üniversite', en: 'University' },
  'answers.faculty': { tr: 'Fakülte', en: 'Faculty' },
  'answers.classYear': { tr: 'Sınıf', en: 'Class year' },
  'answers.gpa': { tr: 'Not ortalaması', en: 'GPA' },
  'answers.noGpaYet': { tr: 'Henüz ortalamam yok', en: 'No GPA yet' },
  'answers.parents': { tr: 'Anne ve baba', en: 'Parents' },
  'answers.motherIncome': { tr: 'Annenin aylık net geliri', en: 'Mother’s monthly net income' },
  'answers.fatherIncome': { tr: 'Babanın aylık net geliri', en: 'Father’s monthly net income' },
  'answers.otherIncome': { tr: 'Diğer aylık net gelir', en: 'Other monthly net income' },
  'answers.householdSize': { tr: 'Hanedeki kişi sayısı', en: 'Household size' },
  'answers.siblingsStudying': { tr: 'Okuyan kardeş sayısı', en: 'Siblings in education' },
  'answers.familyHome': { tr: 'Ailenin oturduğu ev', en: 'Family home' },
  'answers.housing': { tr: 'Öğrencinin kaldığı yer', en: 'Student’s housing' },
  'answers.otherAid': { tr: 'Alınan diğer destekler', en: 'Other aid received' },
  'answers.statement': { tr: 'Ek açıklama', en: 'Short statement' },
  'contactPerson.name': { tr: 'Kişinin adı soyadı', en: 'Contact’s name' },
  'contactPerson.relation': { tr: 'Yakınlığı', en: 'Relation' },
  'contactPerson.phone': { tr: 'Kişinin cep telefonu', en: 'Contact’s phone' },
  currentStep: { tr: 'Adım', en: 'Step' },
  enrollmentConfirmed: { tr: 'Öğrenciliğim devam ediyor', en: 'I am still enrolled' },
  consentAccepted: { tr: 'Açık rıza', en: 'Explicit consent' },
  declarationAccepted: { tr: 'Beyan', en: 'Declaration' },
};

const noAidLabel: Wording = { tr: 'Yok', en: 'None' };

export const optionLabel = (key: FieldKey, value: string, language: Language): string =>
  fieldOptions[key]?.find((option) => option.value === value)?.label[language] ?? value;

export const problemLabel = (problem: FormProblem, language: Language): string =>
  problem.docType ? docTypeName(problem.docType, language) : fieldLabels[problem.field as FieldKey][language];

/** An answer as people read it. One that is not valid yet is shown as typed, and a missing one is empty. */
export function describeAnswer(key: FieldKey, values: FormValues, language: Language, now: Instant): string {
  const checked = checkField(key, values, now);
  if (!checked.ok) return String(values[key] ?? '');
  if (Array.isArray(checked.value)) {
    return checked.value.map((value) => optionLabel(key, value, language)).join(', ') || noAidLabel[language];
  }
  const value = String(checked.value);
  if (key === 'answers.gpa') {
    return lacksGpa(values) ? fieldLabels['answers.noGpaYet'][language] : formatGpa(Number(value), language);
  }
  if (key === 'answers.birthDate') return formatDay(value, language);
  if (key === 'answers.phone' || key === 'contactPerson.phone') return formatPhone(value);
  if (incomeFields.some((field) => field === key)) return formatAmount(Number(value), language);
  return optionLabel(key, value, language);
}
