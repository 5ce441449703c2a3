import { runningAt, startCommand } from '@scholarship/testing/command';
import { startDemo } from '@scholarship/testing/demo';
import { pdfOfSize } from '@scholarship/testing/drills/heavyFiles';
import { eventually } from '@scholarship/testing/eventually';
import { freePort } from '@scholarship/testing/freePort';
import { mailed } from '@scholarship/testing/outbox';
import { createScenes, testPassword } from '@scholarship/testing/scenes';
import { openSocket } from '@scholarship/testing/socket';
import { statuses } from '@scholarship/domain';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { storedFiles } from '../src/backup/layout';
import { createClient } from '../src/demo/client';
import { reconnectCloseCode } from '../src/http/connection';
import { administer, freshConfig, postgresUrl } from './support/config';
import { follow, uploadForm } from './support/uploads';

const cleanups = [];
let scratch;

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'scholarship-commands-'));
  cleanups.push(() => rm(scratch, { recursive: true, force: true }));
});

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
});

async function freshSettings() {
  const { config, remove } = await freshConfig();
  cleanups.push(remove);
  return { DATA_DIR: config.dataDir, DATABASE_URL: config.databaseUrl ?? '' };
}

async function serve(settings) {
  const command = startCommand(['serve'], settings);
  cleanups.push(command.stop);
  return { ...command, url: await command.printed(runningAt) };
}

async function finished(args, settings) {
  const command = startCommand(args, settings);
  cleanups.push(command.stop);
  return { code: await command.ended, output: command.output().trim() };
}

async function refusal(args, settings) {
  const { code, output } = await finished(args, settings);
  expect({ code, lines: output.split('\n') }).toEqual({ code: 1, lines: [output] });
  return output;
}

const accept = (url, token, email) =>
  createClient(url).acceptInvite({ body: { token, email, password: testPassword, fullName: 'Deneme Kişi' } });

const download = async (api, { id }) => follow((await api.getDocumentLink({ params: { id } })).url);

describe('serve', () => {
  let settings, server;

  beforeAll(async () => {
    settings = await freshSettings();
    server = await serve(settings);
  });

  test('starts empty, with a link that creates the first moderator', async () => {
    const { user, token } = await accept(server.url, await server.printed(/\/invite\/(\w+)\n/), 'first@example.com');
    expect(user.role).toBe('moderator');
    expect((await createClient(server.url, token).listFoundations()).items).toEqual([]);
  });

  test('names a wrong setting, a missing mail server or a taken port in one line', async () => {
    const other = await freshSettings();
    expect(await refusal(['serve'], { ...other, PORT: 'eighty' })).toMatch(/^Set PORT/);
    expect(await refusal(['serve'], { ...other, PUBLIC_URL: 'https://burs.example.org' })).toMatch(/^Set SMTP_URL/);
    expect(await refusal(['serve'], { ...other, PORT: new URL(server.url).port })).toMatch(/is in use/);
  });

  test('keeps the demo out of its folder', async () => {
    expect(await refusal(['demo'], settings)).toMatch(/not the demo's/);
  });

  test('names a PostgreSQL that does not answer, or a user who may not create tables', async () => {
    const other = await freshSettings();
    const nowhere = `postgres://burs:gizli@127.0.0.1:${await freePort()}/burs`;
    expect(await refusal(['serve'], { ...other, DATABASE_URL: nowhere })).toMatch(/^Cannot connect(?!.*gizli)/);
    if (!postgresUrl) return;
    const username = `guest_${Date.now()}`;
    await administer(`create role ${username} login password 'gizli'`);
    cleanups.push(() => administer(`drop role ${username}`));
    const DATABASE_URL = Object.assign(new URL(other.DATABASE_URL), { username, password: 'gizli' }).href;
    expect(await refusal(['serve'], { ...other, DATABASE_URL })).toMatch(/Make it the owner/);
  });

  test('on SIGTERM takes no new request, but finishes an upload that is half sent', async () => {
    const mailedAt = (address, pattern) => mailed(settings.DATA_DIR, address, pattern);
    const scenes = createScenes({ url: server.url, fetch, moderatorEmail: 'first@example.com', mailed: mailedAt });
    const student = await scenes.student();
    const { id } = await scenes.draft(student, await scenes.period((await scenes.foundation()).staff));
    const socket = await openSocket(server.url, student.token);
    const pdf = await pdfOfSize(2_000_000);
    const form = new Response(uploadForm(pdf));
    const body = Buffer.from(await form.arrayBuffer());
    const headers = { Authorization: `Bearer ${student.token}`, 'Content-Type': form.headers.get('content-type') };
    const upload = request(`${server.url}/applications/${id}/documents`, { method: 'POST', headers });
    upload.write(body.subarray(0, 1_000_000));
    await eventually('the upload to start', async () => (await storedFiles(settings.DATA_DIR)).length > 0);

    const ended = server.stop();
    expect(await socket.closed).toBe(reconnectCloseCode);
    await expect(student.api.getMe()).rejects.toThrow('fetch failed');
    const [reply] = await once(upload.end(body.subarray(1_000_000)), 'response');
    const document = await json(reply);
    expect(await ended).toBe(0);
    expect(server.output()).toContain('POST /applications/:id/documents 200');
    expect((await download(createClient((await serve(settings)).url, student.token), document)).equals(pdf)).toBe(true);
  });
});

describe('the demo, backed up and restored', () => {
  const readAll = async (api) =>
    Promise.all((await api.listApplications()).items.map(({ id }) => api.getApplication({ params: { id } })));
  let source, file, demo, scholar, applications, document, bytes;

  beforeAll(async () => {
    source = { DATA_DIR: join(scratch, 'demo') };
    file = join(scratch, 'backup.tar.gz');
    demo = await startDemo(source.DATA_DIR);
    cleanups.push(demo.stop);
    scholar = await demo.account('scholar@example.com');
    applications = await readAll(scholar.api);
    [document] = applications.flatMap(({ documents }) => documents);
    bytes = await download(scholar.api, document);
  });

  test('has applications in every status, an interview ahead and a scholarship to renew', async () => {
    const staff = await demo.account('staff@example.com');
    const seen = [...applications, ...(await staff.api.listForReview()).items].map(({ status }) => status);
    expect(new Set(seen)).toEqual(new Set(statuses));
    expect(Date.parse(applications.find(({ interview }) => interview).interview.startsAt)).toBeGreaterThan(Date.now());

    const approved = applications.find(({ status }) => status === 'approved');
    expect(new Set(approved.payments.map(({ state }) => state))).toEqual(new Set(['paid', 'pending']));
    const { periods } = await scholar.api.getFoundation({ params: { id: approved.foundationId } });
    const periodId = periods.find(({ type }) => type === 'continuation').id;
    const { id } = await scholar.api.createApplication({ body: { periodId } });
    await scholar.api.discardDraft({ params: { id } });
  });

  test('is backed up only once its folder is unlocked, and never over another file', async () => {
    expect(await refusal(['backup', file], source)).toMatch(/in use by another process/);
    await demo.stop();
    expect((await finished(['backup', file], source)).code).toBe(0);
    expect(await refusal(['backup', file], source)).toMatch(/already exists/);
  });

  test('a mistyped folder is not backed up as an empty service', async () => {
    const DATA_DIR = join(scratch, 'mistyped');
    expect(await refusal(['backup', join(scratch, 'other')], { DATA_DIR })).toMatch(/nothing to back up/);
    expect(existsSync(DATA_DIR)).toBe(false);
  });

  test('comes back whole in an empty place, after a cut-off copy was refused there', async () => {
    const target = await freshSettings();
    const cut = join(scratch, 'cut.tar.gz');
    await writeFile(cut, (await readFile(file)).subarray(0, -2000));
    expect(await refusal(['restore', cut], target)).toMatch(/whole backup/);
    expect(await refusal(['restore', file], { ...target, SECRET_KEY: 'k'.repeat(32) })).toMatch(/another key/);
    expect(await finished(['restore', file], target)).toMatchObject({ code: 0 });
    expect(await refusal(['restore', file], target)).toMatch(/already holds data/);

    const { url, stop } = await serve(target);
    const api = createClient(url, scholar.token);
    expect(await readAll(api)).toEqual(applications);
    expect((await download(api, document)).equals(bytes)).toBe(true);
    const { id } = applications.find(({ status }) => status === 'submitted');
    expect((await api.withdrawApplication({ params: { id } })).status).toBe('withdrawn');
    await stop();
  });

  test('invite gives a foundation new staff, and refuses an address that has an account', async () => {
    expect(await refusal(['invite', 'moderator', 'staff@example.com'], source)).toMatch(/already has an account/);
    const { output } = await finished(['invite', 'staff', ' NEW@example.com', 'isik feneri egitim vakfi'], source);
    const { url } = await serve(source);
    const { user } = await accept(url, /\/invite\/(\w+)$/.exec(output)[1], 'new@example.com');
    const { foundationId } = applications.find(({ status }) => status === 'approved');
    expect(user).toMatchObject({ role: 'staff', foundationId });
  });
});
