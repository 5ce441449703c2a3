import {
  checkField,
  findProblems,
  lacksGpa,
  type FieldKey,
  type FormProblem,
  type FormValues,
  type Period,
} from '@scholarship/domain';
import { serverNow } from '@/services/clock';

const lastChecks = new Map<FieldKey, { value: unknown; checked: ReturnType<typeof checkField> }>();

/** The stepper asks about the whole form at every key, and only the answer under that key can have changed. */
export const recheckField: typeof checkField = (key, values, now) => {
  const value = key === 'answers.gpa' && lacksGpa(values) ? null : values[key];
  const last = lastChecks.get(key);
  if (last && last.value === value) return last.checked;
  const checked = checkField(key, values, now);
  lastChecks.set(key, { value, checked });
  return checked;
};

export const problemsOf = (values: FormValues, period: Period, attachedDocTypes: string[]): FormProblem[] =>
  findProblems(values, period, attachedDocTypes, serverNow(), recheckField);
