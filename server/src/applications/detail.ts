import { legalTexts, type ApplicationDetail, type Language, type StaffOnlyDetail } from '@scholarship/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/schema/accounts';
import { acceptedTexts, applications, type StoredApplication } from '../db/schema/applications';
import { interviews } from '../db/schema/interviews';
import { documentsOf, requestsOf } from '../documents/read';
import { findFoundation, findPeriod } from '../foundations/load';
import { toFoundationSummary, toPeriod } from '../foundations/view';
import type { Actor } from '../http/handler';
import { toInterview } from '../interviews/view';
import { paymentsOf } from '../payments/schedule';
import { eventsOf } from './events';
import { findApplication } from './load';
import { toApplication } from './view';

async function staffOnlyDetail(db: Db, row: StoredApplication): Promise<StaffOnlyDetail> {
  const [[student], twins] = await Promise.all([
    db.select({ phone: users.phone }).from(users).where(eq(users.id, row.studentId)),
    db.$count(
      applications,
      and(
        eq(applications.periodId, row.periodId),
        eq(applications.nationalId, row.nationalId ?? ''),
        sql`${applications.status} <> 'draft'`,
        ne(applications.id, row.id),
      ),
    ),
  ]);
  return { internalNote: row.internalNote, currentPhone: student?.phone ?? '', nationalIdRepeated: twins > 0 };
}

export async function readApplication(
  db: Db,
  actor: Actor,
  id: string,
  language: Language,
  origin: string,
): Promise<ApplicationDetail> {
  const row = await findApplication(db, actor, id);
  const [foundation, period, [accepted], [interview], documents, documentRequests, events, payments, staffOnly] =
    await Promise.all([
      findFoundation(db, row.foundationId),
      findPeriod(db, row.periodId),
      db.select().from(acceptedTexts).where(eq(acceptedTexts.applicationId, id)),
      db
        .select()
        .from(interviews)
        .where(and(eq(interviews.applicationId, id), eq(interviews.cancelled, false))),
      documentsOf(db, id),
      requestsOf(db, id),
      eventsOf(db, id),
      paymentsOf(db, id),
      actor.role === 'staff' ? staffOnlyDetail(db, row) : undefined,
    ]);
  return {
    ...toApplication(row),
    foundation: toFoundationSummary(foundation, origin),
    period: toPeriod(period),
    legal: accepted?.texts ?? legalTexts(foundation, language),
    documents,
    documentRequests,
    events,
    interview: interview ? toInterview(interview) : null,
    payments,
    staffOnly,
  };
}
