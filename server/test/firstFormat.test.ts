// What the first release stored must open whole after every later migration.
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { jest } from '@jest/globals';
import { testPassword } from '@scholarship/testing/scenes';
import sharp from 'sharp';
import { create } from 'tar';
import { backup } from '../src/backup/backup';
import { restore } from '../src/backup/restore';
import { loadTables } from '../src/backup/tables';
import { copyMigrations, latestVersion, schemaVersion } from '../src/backup/versions';
import { openDatabase } from '../src/db/database';
import { startServer } from '../src/server';
import { createClient, freshConfig } from './support';
import { follow } from './support/uploads';

const { secret, files, tables } = JSON.parse(readFileSync(new URL('firstFormat.json', import.meta.url), 'utf8'));
const cleanups = [];
let scratch;

beforeEach(async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  scratch = await mkdtemp(join(tmpdir(), 'scholarship-format-'));
  cleanups.push(() => rm(scratch, { recursive: true }));
});
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

async function emptyPlace() {
  const { config, remove } = await freshConfig({ inMemory: false });
  cleanups.push(remove);
  return config;
}

async function writeAll(folder, entries) {
  for (const [name, content] of entries) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
}

const dataFolder = [
  ['secret.key', secret],
  ...Object.entries(files).map(([name, bytes]) => [`files/${name}`, Buffer.from(bytes, 'base64')]),
];
const tableFiles = Object.entries(tables).map(([name, rows]) => [
  `tables/${name}.ndjson`,
  rows.map((row) => `${JSON.stringify(row)}\n`).join(''),
]);

async function backupOfVersion(version) {
  const manifest = JSON.stringify({ schemaVersion: version, createdAt: '2027-01-06T09:00:00.000Z' });
  await writeAll(scratch, [...dataFolder, ...tableFiles, ['manifest.json', manifest]]);
  const file = join(scratch, `${version}.tar.gz`);
  await create({ file, cwd: scratch, gzip: true }, ['manifest.json', 'secret.key', 'files', 'tables']);
  return file;
}

async function withDatabase(config, work) {
  const database = await openDatabase(config);
  return work(database).finally(database.close);
}

async function expectWhole(config) {
  const { url, ctx, stop } = await startServer(config);
  cleanups.push(stop);
  expect(await schemaVersion(ctx.db)).toBe(await latestVersion());
  for (const [name, rows] of Object.entries(tables)) {
    expect([name, (await ctx.database.query(`select from ${name}`)).rows.length]).toEqual([name, rows.length]);
  }
  const signIn = async (email) =>
    createClient(url, (await createClient(url).api.signIn({ body: { email, password: testPassword } })).token).api;
  const [student, staff] = [await signIn('student@example.com'), await signIn('staff@example.com')];

  const { items } = await student.listApplications();
  const [draft, params] = ['draft', 'approved'].map((wanted) => items.find(({ status }) => status === wanted));
  expect(draft).toMatchObject({ currentStep: 2, answers: { gpa: '3,', statement: 'Bir\n"iki"\u2028üç \\' } });
  const approved = await student.getApplication({ params });
  expect(approved).toMatchObject({
    foundation: { name: 'Örnek Işık Vakfı' },
    answers: { fullName: 'Çağrı Örnek', gpa: '3.45' },
    contactPerson: { phone: '+905300000000' },
    staffNote: 'Tebrikler',
    interview: { startsAt: '2027-02-01T11:00:00.000Z', place: 'Örnek Salon' },
    payments: [{ amount: 4500, state: 'pending' }],
    documents: [{ fileName: 'Örnek.png', openedAt: [expect.any(String)] }],
  });
  expect(JSON.stringify(approved.legal)).toContain('Örnek rıza');
  expect(approved.events.flatMap(({ to }) => to ?? [])).toEqual(['submitted', 'under_review', 'interview', 'approved']);
  const { url: link } = await student.getDocumentLink({ params: approved.documents[0] });
  expect(await sharp(await follow(link)).metadata()).toMatchObject({ width: 3, height: 2 });
  expect((await student.listRooms()).items[0].lastMessage.text).toBe('Merhaba');
  expect(await staff.listForReview({ query: { q: 'cagri' } })).toMatchObject({ total: 1, counts: { approved: 1 } });

  await staff.updateNotes({ params, body: { staffNote: 'Yeni' } });
  const notices = (await student.listNotices()).items;
  expect([notices.length, notices[0].kind]).toEqual([tables.notices.length + 1, 'note']);
}

test('a database in the first format is backed up without being migrated, and then opens whole', async () => {
  const config = await emptyPlace();
  await writeAll(config.dataDir, dataFolder);
  await writeAll(scratch, tableFiles);
  await withDatabase(config, async ({ db, migrate }) => {
    await migrate(await copyMigrations(1, join(scratch, 'migrations')));
    await db.transaction((tx) => loadTables(tx, join(scratch, 'tables')));
  });
  await backup(config, join(scratch, 'before the upgrade.tar.gz'));
  expect(await withDatabase(config, ({ db }) => schemaVersion(db))).toBe(1);
  await expectWhole(config);
});

test('a backup in the first format restores whole, where one from a newer release was refused', async () => {
  const config = await emptyPlace();
  await expect(restore(config, await backupOfVersion((await latestVersion()) + 1))).rejects.toThrow('newer release');
  await restore(config, await backupOfVersion(1));
  await expectWhole(config);
});
