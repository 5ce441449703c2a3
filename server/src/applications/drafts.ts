import { flattenForm, periodAction, type Application, type RouteBody } from '@scholarship/domain';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { applications, type StampedFields } from '../db/schema/applications';
import { documents } from '../db/schema/documents';
import { periods } from '../db/schema/foundations';
import { removeFiles } from '../documents/storage';
import { findPeriod } from '../foundations/load';
import type { Actor } from '../http/handler';
import { findApplication, lockApplication } from './load';
import { alreadySubmitted, duplicateApplication, notScholar, periodClosed, periodNotOpen } from './refusals';
import { applicationColumns, toApplication } from './view';

export const createDraft = (ctx: Context, actor: Actor, periodId: string): Promise<Application> =>
  ctx.db.transaction(async (tx) => {
    const period = await findPeriod(tx, periodId, 'key share');
    const now = ctx.now();
    const earlier = (): Promise<Pick<Application, 'id' | 'periodId' | 'status'>[]> =>
      tx
        .select({ id: applications.id, periodId: applications.periodId, status: applications.status })
        .from(applications)
        .where(
          and(
            eq(applications.studentId, actor.id),
            eq(applications.foundationId, period.foundationId),
            or(eq(applications.periodId, periodId), eq(applications.status, 'approved')),
          ),
        );
    const refuseDuplicate = (rows: Pick<Application, 'id' | 'periodId'>[]): void => {
      const existing = rows.find((row) => row.periodId === periodId);
      if (existing) throw duplicateApplication(existing.id);
    };

    const rows = await earlier();
    refuseDuplicate(rows);
    const action = periodAction(period, { approvedBefore: rows.some((row) => row.status === 'approved') }, now);
    if (action === 'closed') throw periodClosed();
    if (action === 'not_open') throw periodNotOpen();
    if (action === 'not_scholar') throw notScholar();

    for (;;) {
      const [created] = await tx
        .insert(applications)
        .values({
          studentId: actor.id,
          foundationId: period.foundationId,
          periodId,
          type: period.type,
          createdAt: now,
          updatedAt: now,
        })
        .onConflictDoNothing()
        .returning(applicationColumns);
      if (created) return toApplication(created);
      refuseDuplicate(await earlier());
    }
  });

function stampFields(save: RouteBody<'saveDraft'>, now: Date): StampedFields {
  return Object.fromEntries(
    Object.entries(flattenForm(save)).map(([key, value]) => {
      const editedAt = save.fieldUpdatedAt?.[key] ?? save.updatedAt;
      return [key, [value, Math.min(editedAt.getTime(), now.getTime())]];
    }),
  );
}

type SaveDraft = (actor: Actor, id: string, save: RouteBody<'saveDraft'>) => Promise<Application>;

/** Autosave is one prepared statement: it checks the owner and the status, and keeps each field's latest edit. */
export function prepareSaveDraft(ctx: Context): SaveDraft {
  const merge = ctx.db
    .update(applications)
    .set({
      fields: sql`${applications.fields} || (
        select coalesce(jsonb_object_agg(edit.key, edit.value), '{}')
        from jsonb_each(${sql.placeholder('edits')}::text::jsonb) as edit
        where coalesce(edit.value -> 1 >= ${applications.fields} -> edit.key -> 1, true))`,
      updatedAt: sql`${sql.placeholder('now')}::timestamptz`,
    })
    .where(
      and(
        eq(applications.id, sql.placeholder('id')),
        eq(applications.studentId, sql.placeholder('studentId')),
        sql`${applications.status} = 'draft'`,
      ),
    )
    .returning(applicationColumns)
    .prepare('save_draft');

  return async (actor, id, save) => {
    const now = ctx.now();
    const edits = JSON.stringify(stampFields(save, now));
    const [saved] = await merge.execute({ id, studentId: actor.id, edits, now: now.toISOString() });
    if (saved) return toApplication(saved);
    await findApplication(ctx.db, actor, id);
    throw alreadySubmitted();
  };
}

/** A box ticked under wording that has since changed must be ticked again. */
export async function untickInDrafts(
  ctx: Context,
  tx: Tx,
  foundationId: string,
  box: 'consentAccepted' | 'declarationAccepted',
): Promise<void> {
  const unticked: StampedFields = { [box]: [false, ctx.now().getTime()] };
  const ownPeriods = tx.select({ id: periods.id }).from(periods).where(eq(periods.foundationId, foundationId));
  await tx
    .update(applications)
    .set({ fields: sql`${applications.fields} || ${JSON.stringify(unticked)}::text::jsonb` })
    .where(and(inArray(applications.periodId, ownPeriods), eq(applications.status, 'draft')));
}

/** Deletes applications with all their rows, and returns the files to remove once that is committed. */
export async function deleteApplications(tx: Tx, which: SQL | undefined): Promise<string[]> {
  const files = await tx
    .select({ storageId: documents.storageId })
    .from(documents)
    .innerJoin(applications, eq(applications.id, documents.applicationId))
    .where(which);
  await tx.delete(applications).where(which);
  return files.map((file) => file.storageId);
}

export async function discardDraft(ctx: Context, actor: Actor, id: string): Promise<void> {
  const files = await ctx.db.transaction(async (tx) => {
    const { status } = await lockApplication(tx, actor, id);
    if (status !== 'draft') throw alreadySubmitted();
    return deleteApplications(tx, eq(applications.id, id));
  });
  await removeFiles(ctx, files);
}
