import { flattenForm, formatPhone, reusableFields, type FormValues, type OwnApplication } from '@scholarship/domain';

/** The latest submitted application, or failing that the latest draft that got past its first step. */
export function lastApplication(applications: OwnApplication[]): OwnApplication | undefined {
  const recency = ({ submittedAt, updatedAt }: OwnApplication): string =>
    submittedAt ? `1${submittedAt}` : `0${updatedAt}`;
  return applications
    .filter((application) => application.answers.nationalId)
    .sort((a, b) => (recency(a) < recency(b) ? 1 : -1))[0];
}

export function reusableAnswers(application: OwnApplication): FormValues {
  const values = flattenForm(application);
  for (const key of ['answers.phone', 'contactPerson.phone'] as const) values[key] &&= formatPhone(values[key]);
  return Object.fromEntries(reusableFields.filter((key) => values[key] !== undefined).map((key) => [key, values[key]]));
}
