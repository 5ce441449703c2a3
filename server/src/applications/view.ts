import { emptyForm, nestForm, type Application, type FormValues } from '@scholarship/domain';
import { applications, type StampedFields, type StoredApplication } from '../db/schema/applications';

export const applicationColumns = {
  id: applications.id,
  studentId: applications.studentId,
  foundationId: applications.foundationId,
  periodId: applications.periodId,
  type: applications.type,
  status: applications.status,
  reference: applications.reference,
  submittedAt: applications.submittedAt,
  updatedAt: applications.updatedAt,
  staffNote: applications.staffNote,
  fields: applications.fields,
};

export function valuesOf(fields: StampedFields): FormValues {
  const values: Record<string, unknown> = {};
  for (const [key, [value]] of Object.entries(fields)) values[key] = value;
  return values;
}

export function toApplication(row: Pick<StoredApplication, keyof typeof applicationColumns>): Application {
  const submittedAt = row.submittedAt?.toISOString() ?? null;
  const fieldUpdatedAt: Record<string, string> = {};
  if (row.status === 'draft') {
    for (const [key, [, editedAt]] of Object.entries(row.fields))
      fieldUpdatedAt[key] = new Date(editedAt).toISOString();
  }
  return {
    id: row.id,
    studentId: row.studentId,
    foundationId: row.foundationId,
    periodId: row.periodId,
    type: row.type,
    status: row.status,
    reference: row.reference,
    ...emptyForm,
    ...nestForm(valuesOf(row.fields)),
    fieldUpdatedAt,
    // Consent takes effect when the foundation receives it.
    consentAt: submittedAt,
    submittedAt,
    updatedAt: row.updatedAt.toISOString(),
    staffNote: row.staffNote,
  };
}
