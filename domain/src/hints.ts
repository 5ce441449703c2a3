import { gpaOf, householdIncomeOf } from './form/check';
import type { FormValues } from './form/values';

/** What a foundation looks for. Hints inform the student and never block. */
export interface PeriodHints {
  minGpa?: number | null;
  classYears?: string[];
  maxHouseholdIncome?: number | null;
}

/** `yours` and `met` are null while the student has not given that answer. */
export type HintResult = { met: boolean | null } & (
  | { kind: 'gpa' | 'income'; asked: number; yours: number | null }
  | { kind: 'classYear'; asked: string[]; yours: string | null }
);

export function compareHints(
  { minGpa, classYears, maxHouseholdIncome }: PeriodHints,
  values: FormValues,
): HintResult[] {
  const results: HintResult[] = [];
  if (minGpa != null) {
    const yours = gpaOf(values);
    results.push({ kind: 'gpa', asked: minGpa, yours, met: yours === null ? null : yours >= minGpa });
  }
  if (classYears?.length) {
    const yours = values['answers.classYear'] || null;
    results.push({
      kind: 'classYear',
      asked: classYears,
      yours,
      met: yours === null ? null : classYears.includes(yours),
    });
  }
  if (maxHouseholdIncome != null) {
    const yours = householdIncomeOf(values);
    const met = yours === null ? null : yours <= maxHouseholdIncome;
    results.push({ kind: 'income', asked: maxHouseholdIncome, yours, met });
  }
  return results;
}
