import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from '@jest/globals';
import { runningAt, startCommand } from '@scholarship/testing/command';
import { createClient, eventually, password, TestServer, type Person } from './support';
import { attachPdf, completeForm, openPeriod } from './support/applications';

const rounds = Number(process.env.CRASH_ROUNDS ?? 2);
const t = new TestServer();
let command: ReturnType<typeof startCommand> | undefined;

afterAll(async () => {
  await command?.stop();
  await t.stop();
}, 60_000);

/** What the server acknowledged of one application. */
interface Acknowledged {
  token: string;
  id: string;
  saved?: boolean;
  documentId?: string;
  statuses: string[];
}

async function keepApplying(url: string, staffToken: string, periodId: string, journal: Acknowledged[]) {
  for (;;) {
    const body = { email: `${randomUUID()}@example.com`, password, fullName: 'Deneme Öğrenci' };
    const student: Person = t.as(await createClient(url).api.signUp({ body }), url);
    const { id } = await student.api.createApplication({ body: { periodId } });
    const entry: Acknowledged = { token: student.token, id, statuses: [] };
    const params = { id };
    journal.push(entry);
    await student.api.saveDraft({ params, body: { updatedAt: new Date(), ...completeForm({ faculty: id }) } });
    entry.saved = true;
    entry.documentId = (await attachPdf(student, id, 'transcript')).id;
    entry.statuses.push((await student.api.submitApplication({ params })).status);
    const move = { params, body: { from: 'submitted', to: 'under_review' } };
    entry.statuses.push((await createClient(url, staffToken).api.changeStatus(move)).status);
  }
}

async function expectKept(url: string, { token, id, saved, documentId, statuses }: Acknowledged) {
  const { api } = createClient(url, token);
  const { answers, documents, events, status } = await api.getApplication({ params: { id } });
  if (saved) expect(answers.faculty).toBe(id);
  if (documentId) expect(documents.map((document) => document.id)).toEqual([documentId]);
  for (const document of documents) {
    const link = await api.getDocumentLink({ params: { id: document.id } });
    expect(await (await fetch(link.url)).text()).toMatch(/^%PDF/);
  }
  const moves = events.flatMap((event) => (event.kind === 'status' ? [event.to] : []));
  expect(moves.slice(0, statuses.length)).toEqual(statuses);
  expect(moves.at(-1) ?? 'draft').toBe(status);
  expect((await api.listNotices()).items).toHaveLength(moves.length);
}

test(
  'kill -9 during saves, uploads, submits and status moves loses nothing that was acknowledged',
  async () => {
    const { config } = (await t.start({ inMemory: false })).ctx;
    const staff = await t.staff();
    const period = await openPeriod(t, staff, { requiredDocTypes: ['transcript'] });
    await t.stopServers();
    const serve = () => {
      command = startCommand(['serve'], { DATA_DIR: config.dataDir, DATABASE_URL: config.databaseUrl ?? '' });
      return command.printed(runningAt);
    };

    const everything: Acknowledged[] = [];
    let url = await serve();
    for (let round = 0; round < rounds; round++) {
      const journal: Acknowledged[] = [];
      const students = Promise.allSettled(
        [1, 2, 3, 4, 5, 6].map(() => keepApplying(url, staff.token, period.id, journal)),
      );
      await eventually('some status moves', () => journal.flatMap(({ statuses }) => statuses).length > 8 + (round % 7));
      await command?.stop('SIGKILL');
      // Only the lost connection stops a student; a refusal would mean a fault before the kill.
      for (const outcome of await students)
        expect(String((outcome as PromiseRejectedResult).reason)).not.toContain('answered');

      url = await serve();
      everything.push(...journal);
      for (const entry of round === rounds - 1 ? everything : journal) await expectKept(url, entry);
    }
  },
  120_000 + rounds * 60_000,
);
