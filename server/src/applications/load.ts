import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Db, Tx } from '../db/database';
import { applications, type StoredApplication } from '../db/schema/applications';
import { assertCanSeeApplication, foundationOf } from '../http/access';
import type { Actor } from '../http/handler';
import { unknownApplication } from './refusals';

function visibleTo(actor: Actor, [application]: StoredApplication[]): StoredApplication {
  if (!application) throw unknownApplication();
  assertCanSeeApplication(actor, application);
  return application;
}

export const findApplication = async (db: Db | Tx, actor: Actor, id: string): Promise<StoredApplication> =>
  visibleTo(actor, await db.select().from(applications).where(eq(applications.id, id)));

export const lockApplication = async (tx: Tx, actor: Actor, id: string): Promise<StoredApplication> =>
  visibleTo(actor, await tx.select().from(applications).where(eq(applications.id, id)).for('no key update'));

/** Locks those of the applications that a staff member can see, in id order so that two callers cannot deadlock. */
export const lockApplications = (tx: Tx, actor: Actor, ids: string[]): Promise<StoredApplication[]> =>
  tx
    .select()
    .from(applications)
    .where(
      and(
        inArray(applications.id, ids),
        eq(applications.foundationId, foundationOf(actor)),
        ne(applications.status, 'draft'),
      ),
    )
    .orderBy(applications.id)
    .for('no key update');
