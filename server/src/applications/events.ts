import type { ApplicationEvent, EventDetail, EventKind, Status } from '@scholarship/domain';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db, Tx } from '../db/database';
import { insertMany } from '../db/insertMany';
import { applications, events } from '../db/schema/applications';
import type { Actor } from '../http/handler';

export interface NewEvent {
  applicationId: string;
  kind: EventKind;
  from?: Status;
  to?: Status;
  detail?: EventDetail;
}

export async function insertEvents(tx: Tx, actor: Actor, at: Date, entries: NewEvent[]): Promise<void> {
  const rows = entries.map((entry) => ({ ...entry, detail: entry.detail ?? {}, byUserId: actor.id, at }));
  if (rows.length) await tx.execute(insertMany(events, rows));
}

/** Adds timeline entries that are not status moves. */
export async function addEvents(ctx: Context, tx: Tx, actor: Actor, entries: NewEvent[]): Promise<void> {
  const now = ctx.now();
  await insertEvents(tx, actor, now, entries);
  const ids = entries.map((entry) => entry.applicationId);
  await tx.update(applications).set({ updatedAt: now }).where(inArray(applications.id, ids));
}

export async function eventsOf(db: Db, applicationId: string): Promise<ApplicationEvent[]> {
  const rows = await db.select().from(events).where(eq(events.applicationId, applicationId)).orderBy(events.id);
  return rows.map((row) => ({ ...row, id: String(row.id), at: row.at.toISOString() }));
}
