import { randomInt } from 'node:crypto';
import {
  findProblems,
  foldText,
  gpaOf,
  householdIncomeOf,
  legalTexts,
  maskNationalId,
  normaliseForm,
  periodState,
  sortKey,
  toKurus,
  type Application,
  type FormValues,
  type Language,
} from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { acceptedTexts, type StoredApplication } from '../db/schema/applications';
import { documents } from '../db/schema/documents';
import { findFoundation, findPeriod } from '../foundations/load';
import type { Actor } from '../http/handler';
import { invalid } from '../http/refusal';
import { lockApplication } from './load';
import { moveOne } from './moves';
import { periodClosed, periodNotOpen } from './refusals';
import { toApplication, valuesOf } from './view';

// No vowels, and nothing that is misread over the phone.
const referenceLetters = '23456789BCDFGHJKMNPRSTVYZ';

function newReference(): string {
  const half = (): string =>
    Array.from({ length: 5 }, () => referenceLetters[randomInt(referenceLetters.length)]).join('');
  return `${half()}-${half()}`;
}

/** The columns that submission fills, from values in their clean form. */
export function submissionColumns(values: FormValues, now: Date): Partial<StoredApplication> {
  const { 'answers.fullName': fullName = '', 'answers.nationalId': nationalId = '' } = values;
  const reference = newReference();
  const gpa = gpaOf(values);
  return {
    submittedAt: now,
    updatedAt: now,
    reference,
    nationalId,
    searchKey: foldText(`${fullName} ${reference} ${reference.replace('-', '')}`),
    nameKey: sortKey(fullName),
    gpaKey: gpa === null ? -1 : Math.round(gpa * 100),
    incomeKurus: toKurus(householdIncomeOf(values) ?? 0),
    summary: {
      fullName,
      nationalId: maskNationalId(nationalId),
      university: values['answers.university'],
      classYear: values['answers.classYear'],
      gpa: values['answers.gpa'],
    },
    fields: Object.fromEntries(Object.entries(values).map(([key, value]) => [key, [value, 0]])),
  };
}

export function submitApplication(ctx: Context, actor: Actor, id: string, language: Language): Promise<Application> {
  // The deadline is judged on arrival, however long the request then waits for the database.
  const now = ctx.now();
  return ctx.db.transaction(async (tx) => {
    const draft = await lockApplication(tx, actor, id);
    if (draft.status !== 'draft') return toApplication(draft);

    const period = await findPeriod(tx, draft.periodId);
    const state = periodState(period, now);
    if (state !== 'open') throw state === 'closed' ? periodClosed() : periodNotOpen();

    const values = valuesOf(draft.fields);
    const attached = await tx
      .select({ docType: documents.docType })
      .from(documents)
      .where(eq(documents.applicationId, id));
    const problems = findProblems(
      values,
      period,
      attached.map((document) => document.docType),
      now,
    );
    if (problems.length) throw invalid(problems);

    const foundation = await findFoundation(tx, draft.foundationId);
    await tx.insert(acceptedTexts).values({ applicationId: id, texts: legalTexts(foundation, language) });
    const columns = submissionColumns(normaliseForm(values, now), now);
    return toApplication(await moveOne(ctx, tx, actor, draft, 'submitted', columns));
  });
}

export const withdrawApplication = (ctx: Context, actor: Actor, id: string): Promise<Application> =>
  ctx.db.transaction(async (tx) => {
    const row = await lockApplication(tx, actor, id);
    return toApplication(row.status === 'withdrawn' ? row : await moveOne(ctx, tx, actor, row, 'withdrawn'));
  });
