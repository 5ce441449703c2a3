import type { ApplicationDetail } from '@scholarship/domain';
import { createClient, type Client } from '@scholarship/server/demo/client';
import assert from 'node:assert/strict';
import type { Figures } from './rig';
import type { Acknowledged, Workload } from './workload';

const movesOf = ({ events }: ApplicationDetail): unknown[] =>
  events.flatMap((event) => (event.kind === 'status' ? [event.to] : []));

/** Holds whatever was acknowledged: no document row lacks its file, and no status move its event or notice. */
export async function auditWhole(api: Client, application: ApplicationDetail): Promise<void> {
  for (const { id, sizeBytes } of application.documents) {
    const file = await fetch((await api.getDocumentLink({ params: { id } })).url);
    assert.deepEqual([file.status, (await file.arrayBuffer()).byteLength], [200, sizeBytes], 'A row lacks its file');
  }
  const moves = movesOf(application);
  assert.equal(moves.at(-1) ?? 'draft', application.status, 'A status lacks its event');
  assert.equal(new Set(moves).size, moves.length, 'A move was made twice');
  assert.equal((await api.listNotices()).items.length, moves.length, 'A move lacks its notice');
}

/** Every acknowledged write is there, and each application is whole. */
export async function auditJournal(url: string, journal: Acknowledged[]): Promise<void> {
  for (const { token, id, faculty, documentIds, removedIds, statuses } of journal) {
    const api = createClient(url, token);
    const application = await api.getApplication({ params: { id } });
    const held = application.documents.map((document) => document.id);
    if (faculty) assert.equal(application.answers.faculty, faculty, 'A save is lost');
    for (const documentId of documentIds) assert.ok(held.includes(documentId), 'An upload is lost');
    for (const documentId of removedIds) assert.ok(!held.includes(documentId), 'A removed document is back');
    if (statuses.length > 0) assert.equal(held.length, documentIds.length, 'A retried upload was stored twice');
    assert.equal(movesOf(application).slice(0, statuses.length).join(), statuses.join(), 'A move is lost');
    await auditWhole(api, application);
  }
}

/** Ends the workload and audits it. Students must have met the `expected` failure, if one is named, and no other. */
export async function audit(url: string, workload: Workload, expected?: string): Promise<Figures> {
  await workload.finish();
  const { journal, failures, slowestFailureMs } = workload;
  assert.equal([...failures.keys()].join(', '), expected ?? '');
  await auditJournal(url, journal);
  const met = expected && { [`"${expected}"`]: failures.get(expected)!, 'slowest of them, ms': slowestFailureMs };
  return { 'applications audited': journal.length, ...met };
}

const secrets = {
  'an e-mail address': /[\w-]@[\w.]*(example\.com|edu\.tr)/,
  'a name': /Deneme|Örnek|Ayşe/,
  'a national ID or a phone number': /\b(1000000\d{4}|0?5[03]0 ?000 ?00)/,
  'a password': /mavi kalem|p(@|%40)ss/,
  'a session token': /eyJ[\w-]{10}/,
  'a signed link': /\/(files|exports|calendars)\/[\w-]{60}/,
};

export function auditLog(log: string): void {
  for (const [what, pattern] of Object.entries(secrets)) {
    const line = log.split('\n').find((each) => pattern.test(each));
    assert.ok(!line, `The log holds ${what}: ${line}`);
  }
}
