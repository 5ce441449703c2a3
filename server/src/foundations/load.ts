import { eq } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';
import type { Db, Tx } from '../db/database';
import { foundations, periods } from '../db/schema/foundations';
import { found } from '../http/refusal';
import type { StoredFoundation, StoredPeriod } from './view';

export async function findFoundation(db: Db | Tx, id: string): Promise<StoredFoundation> {
  const [foundation] = await db.select().from(foundations).where(eq(foundations.id, id));
  return found(foundation);
}

export async function findPeriod(db: Db | Tx, id: string, lock?: LockStrength): Promise<StoredPeriod> {
  const query = db.select().from(periods).where(eq(periods.id, id));
  const [period] = await (lock ? query.for(lock) : query);
  return found(period);
}
