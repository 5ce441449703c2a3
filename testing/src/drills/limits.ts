import { limits, type RefusalReply, type RouteName } from '@scholarship/domain';
import { ask, type Input } from '@scholarship/server/demo/client';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { eventually } from '../eventually';
import { memoryMb, timed } from '../measure';
import type { Account } from '../scenes';
import { openSocket, type TestSocket } from '../socket';
import { audit } from './audit';
import { blank, pdfOfSize, pdfUnpackingTo, photo, pngClaiming } from './heavyFiles';
import { withRig, type Figures, type Rig } from './rig';
import { startWorkload } from './workload';

/** RLIMIT_DATA: all of the process's writable private memory, touched or not. Past it, allocations fail. */
const capBytes = 2 ** 30;
// The allocator setting is the one that the page on deploying advises.
const launcher = (): string[] => ['prlimit', `--data=${capBytes}`, 'env', 'MALLOC_MMAP_THRESHOLD_=131072'];
const gigabyte = 2 ** 30;

/** An attempt ends in `accepted`, or in the refusal's status and message. */
type Attempt = () => Promise<string>;
type Check = (label: string, expected: RegExp, attempt: Attempt, atOnce?: number) => Promise<void>;
const accepted = /^accepted$/;

const outcome = (status: number, body: unknown): string =>
  status === 200 ? 'accepted' : `${status} ${(body as RefusalReply).message}`;

const calling =
  (rig: Rig, { token }: Account, name: RouteName, input: Input): Attempt =>
  async () => {
    const { status, body } = await ask(rig.server.url, token, name, input);
    return outcome(status, body);
  };

/** Streams a gigabyte, and stops as soon as there is an answer. */
const flooding =
  (rig: Rig, { token }: Account, method: string, path: string, type: string): Attempt =>
  async () => {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': type, 'Content-Length': gigabyte };
    const sending = request(rig.server.url + path, { method, headers });
    const part = Buffer.alloc(2 ** 20, ' ');
    part.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
    Readable.from([part, ...Array<Buffer>(1023).fill(Buffer.alloc(2 ** 20, ' '))]).pipe(sending);
    const [reply] = (await once(sending, 'response')) as [IncomingMessage];
    return outcome(reply.statusCode!, await json(reply).finally(() => sending.destroy()));
  };

async function fileLimits(rig: Rig, check: Check): Promise<void> {
  const slots = limits.filesPerApplication / limits.filesPerSlot;
  const requiredDocTypes = Array.from({ length: slots }, (_, slot) => `Belge ${slot}`);
  const [student, period] = [await rig.student(), await rig.period(rig.staff, { requiredDocTypes })];
  const params = { id: (await rig.draft(student, period, { consentAccepted: true, declarationAccepted: true })).id };
  let held = 0;
  const uploading = (bytes: Buffer): Attempt => {
    const file = new Blob([new Uint8Array(bytes)]);
    return async () => {
      const body = new FormData();
      body.set('docType', requiredDocTypes[held++ % slots]);
      body.set('file', file, 'belge');
      return calling(rig, student, 'uploadDocument', { params, body })();
    };
  };
  const path = `/applications/${params.id}/documents`;
  const flood = flooding(rig, student, 'POST', path, 'multipart/form-data; boundary=b');
  const progressive = (width: number, height: number): Promise<Buffer> =>
    blank(width, height).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer();

  await check('10 MB PDF', accepted, uploading(await pdfOfSize(limits.fileBytes)), 20);
  await check('120-megapixel JPEG', accepted, uploading(await photo(12_000, 10_000)), 20);
  await check('120-megapixel PNG', accepted, uploading(await blank(12_000, 10_000, 4).png().toBuffer()), 4);
  await check('25-megapixel progressive JPEG', accepted, uploading(await progressive(6250, 4000)), 4);
  const small = await pdfOfSize(2000);
  await check('files up to the 60th', accepted, uploading(small), limits.filesPerApplication - held);

  await check('10 MB and a byte', /^413 .*10 MB/, uploading(await pdfOfSize(limits.fileBytes + 1)));
  await check('1 GB file', /^413 .*10 MB/, flood, 20);
  await check('121-megapixel JPEG', /^413 .*120 mega/, uploading(await photo(11_000, 11_000)));
  await check('10-gigapixel PNG', /^413 .*120 mega/, uploading(await pngClaiming(1e5, 1e5)), 20);
  await check('120-megapixel progressive JPEG', /^413 .*25 mega/, uploading(await progressive(12_000, 10_000)), 20);
  await check('PNG a million pixels wide', /^413 .*wide/, uploading(await pngClaiming(1e6, 120)), 20);
  await check('PDF that unpacks to 2 GB', /^422 .*PDF/, uploading(await pdfUnpackingTo(2048)), 4);

  await student.api.submitApplication({ params });
  for (const docType of requiredDocTypes)
    await rig.staff.api.requestDocument({ params, body: { docType, reason: '?' } });
  await check('61st file', /^409 .*60 files/, uploading(small), 60);
  assert.equal((await student.api.getApplication({ params })).documents.length, limits.filesPerApplication);
  assert.equal((await readdir(join(rig.settings.DATA_DIR, 'files'))).length, limits.filesPerApplication);
}

async function textLimits(rig: Rig, check: Check): Promise<void> {
  const student = await rig.student();
  const params = { id: (await rig.draft(student, rig.openPeriod)).id };
  const saving = (answers: object, bytes = 0): Attempt => {
    const body = JSON.stringify({ updatedAt: new Date(), answers }).padEnd(bytes);
    return calling(rig, student, 'saveDraft', { params, body });
  };
  const flood = flooding(rig, student, 'PUT', `/applications/${params.id}`, 'application/json');
  const fitting = { faculty: 'ğ'.repeat(limits.shortText), statement: 'ğ'.repeat(limits.longText) };

  await check('512 kB of JSON', accepted, saving({}, limits.jsonBytes), 100);
  await check('200 and 20,000 characters', accepted, saving(fitting));
  await check('1 GB of JSON', /^413 .*512 kB/, flood, 20);
  await check('short field of 200,000', /^422 .*200 char/, saving({ faculty: 'ğ'.repeat(200_000) }));
  await check('long text of 200,000', /^422 .*20,?000 char/, saving({ statement: 'ğ'.repeat(200_000) }));
  const { faculty, statement } = (await student.api.getApplication({ params })).answers;
  assert.deepEqual({ faculty, statement }, fitting);
}

async function listLimits(rig: Rig, check: Check): Promise<void> {
  const period = await rig.period(rig.staff);
  const { id } = await rig.submitted(await rig.student(), period);
  await rig.sql(
    `with students as (
       insert into users (password_hash, role, full_name) select '', 'student', 'Örnek' from generate_series(2, $2)
       returning id)
     insert into applications
     select (jsonb_populate_record(a, jsonb_build_object('id', s.id, 'student_id', s.id, 'reference', s.id))).*
     from applications a, students s where a.id = $1`,
    [id, limits.bulkApplications],
  );
  await rig.sql('update status_counts set count = $2 where period_id = $1', [period.id, limits.bulkApplications]);
  const query = { periodId: period.id };
  const items = (await rig.staff.api.selectApplications({ query })).items.map((row) => ({
    id: row.id,
    from: row.status,
  }));
  const listing = (limit: number): Attempt => calling(rig, rig.staff, 'listForReview', { query: { ...query, limit } });
  const approving = (chosen: object[]): Attempt =>
    calling(rig, rig.staff, 'changeStatuses', { body: { items: chosen, to: 'approved' } });
  const approved = async (): Promise<number> => (await rig.staff.api.listForReview({ query })).counts.approved;

  await check('page of 200', accepted, listing(limits.pageRows), 100);
  await check('page of a million', /^422 .*200/, listing(1e6));
  await check('bulk action on 7,500', /^422 .*5,?000/, approving([...items, ...items.slice(0, 2500)]));
  assert.equal(await approved(), 0);
  await check('bulk approval of 5,000', accepted, approving(items));
  assert.equal(await approved(), limits.bulkApplications);
}

async function chatLimits(rig: Rig, check: Check): Promise<void> {
  const student = await rig.student();
  await rig.joinChat(student, 'Takma Ad');
  const roomId = (await student.api.listRooms()).items[0].id;
  const socket = await openSocket(rig.server.url, student.token);
  let sent = 0;
  const saying =
    (text: string, bytes = 0): Attempt =>
    async () => {
      const turn = sent++;
      socket.raw.send(JSON.stringify({ type: 'message', roomId, text }).padEnd(bytes));
      const frame = await eventually('an answer', () => socket.frames[turn]);
      return frame.type === 'error' ? frame.message : 'accepted';
    };
  const closing = async (flooded: TestSocket): Promise<string> => {
    flooded.raw.send(Buffer.alloc(100 * 2 ** 20, ' '), { mask: true, binary: false });
    return `closed ${await flooded.closed}`;
  };

  await check('16 kB frame', accepted, saying('a', limits.frameBytes));
  await check('chat message of 2,000', accepted, saying('ğ'.repeat(limits.chatText)));
  await check('chat messages up to the 30th', accepted, saying('a'), limits.chatMessagesPerMinute - sent);
  await check('500 kB frame', /16 kB/, saying('a', 500_000));
  await check('100 MB frame', /^closed 1009$/, async () => closing(await openSocket(rig.server.url, student.token)));
  await check('chat message of 15,000', /2[,.]?000/, saying('a'.repeat(15_000)));
  await check('more chat messages', /30/, saying('a'), 1000);
  const { items } = await student.api.listMessages({ params: { id: roomId } });
  assert.equal(items.length, limits.chatMessagesPerMinute);
  socket.raw.close();
}

/** Each limit, just under and far over, on a server whose memory is capped. Afterwards it serves as before. */
export const tryLimits = (): Promise<Figures> =>
  withRig({ engine: 'PostgreSQL', launcher }, async (rig) => {
    const peakMb = (): number => memoryMb(rig.server.pid).peak;
    const figures: Figures = { 'cap, MB': capBytes / 2 ** 20, 'peak RSS at the start, MB': peakMb() };
    const check: Check = async (label, expected, attempt, atOnce = 1) => {
      const attemptOne = async (): Promise<void> => assert.match(await attempt(), expected);
      const ms = await timed(() => Promise.all(Array.from({ length: atOnce }, attemptOne)));
      const verdict = expected === accepted ? 'accepted' : 'refused';
      figures[atOnce > 1 ? `${label}, ${atOnce} at once` : label] = `${verdict} in ${ms} ms; peak RSS ${peakMb()} MB`;
    };
    for (const tryGroup of [fileLimits, textLimits, listLimits, chatLimits]) await tryGroup(rig, check);
    const workload = await startWorkload(rig);
    await workload.progress(10);
    return { ...figures, ...(await audit(rig.server.url, workload)), 'peak RSS, MB': peakMb() };
  });
