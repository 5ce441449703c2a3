import {
  describeAnswer,
  flattenForm,
  incomeFields,
  reusableFields,
  type FormValues,
  type Language,
  type OwnApplication,
} from '@scholarship/domain';

/** The latest submitted application, or failing that the latest draft that got past its first step. */
export function lastApplication(applications: OwnApplication[]): OwnApplication | undefined {
  const recency = ({ submittedAt, updatedAt }: OwnApplication): string =>
    submittedAt ? `1${submittedAt}` : `0${updatedAt}`;
  return applications
    .filter((application) => application.answers.nationalId)
    .sort((a, b) => (recency(a) < recency(b) ? 1 : -1))[0];
}

/** Submit stores these in a machine's form, and the student should meet them as they would type them. */
const normalised = ['answers.phone', 'contactPerson.phone', 'answers.gpa', ...incomeFields] as const;

export function reusableAnswers(application: OwnApplication, language: Language): FormValues {
  const values = flattenForm(application);
  for (const key of normalised) {
    values[key] &&= describeAnswer(key, { [key]: values[key] }, language, application.updatedAt).replace('₺', '');
  }
  return Object.fromEntries(reusableFields.filter((key) => values[key] !== undefined).map((key) => [key, values[key]]));
}
