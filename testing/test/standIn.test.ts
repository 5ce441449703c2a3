import { once } from 'node:events';
import { NodeWebSocket } from '../src/network';
import { startStandIn } from '../src/standIn';

let standIn, student;

beforeAll(async () => {
  standIn = await startStandIn();
  student = await standIn.student();
});
afterEach(() => standIn.reset());
afterAll(() => standIn.stop());

test('refuses one route, a large upload included, and leaves the others', async () => {
  await standIn.refuse('uploadDocument', 409);
  const file = { name: 'a.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(5_000_000) };
  await expect(student.api.attach('any', 'transcript', file)).rejects.toThrow('answered 409');
  expect((await student.api.getMe()).email).toBe(student.email);
});

test('a dropped request changes nothing, and one whose reply is lost does', async () => {
  await standIn.drop('updateMe');
  await expect(student.api.updateMe({ body: { fullName: 'Dropped' } })).rejects.toThrow('fetch failed');
  expect((await student.api.getMe()).fullName).toBe(student.user.fullName);
  await standIn.reset();
  await standIn.loseReply('updateMe');
  await expect(student.api.updateMe({ body: { fullName: 'Kept' } })).rejects.toThrow('fetch failed');
  expect((await student.api.getMe()).fullName).toBe('Kept');
});

test('drops an open socket', async () => {
  const socket = new NodeWebSocket(`${standIn.url}/chat`, { headers: { Authorization: `Bearer ${student.token}` } });
  await once(socket, 'open');
  const [[code]] = await Promise.all([once(socket, 'close'), standIn.dropSockets()]);
  expect(code).toBe(1006);
});
