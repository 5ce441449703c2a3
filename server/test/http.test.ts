import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, jest, test } from '@jest/globals';
import { limits } from '@scholarship/domain';
import { loadConfig, StartError } from '../src/config';
import { describeError } from '../src/db/errors';
import { createClient, eventually, password, useServer } from './support';
import { draftWithSlots } from './support/uploads';

const t = useServer({ allowedOrigins: ['https://app.example.org'], trustProxy: 1 });

test('every reply carries the server’s time and security headers, and is not cached', async () => {
  t.clock.set('2027-10-01T09:00:00Z');
  for (const { headers } of [await t.guest.try.health(), await t.guest.try.getMe()]) {
    expect(headers.get('x-server-time')).toBe(String(Date.parse('2027-10-01T09:00:00Z')));
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('etag')).toBeNull();
  }
});

test.each(['{"email":', '[]', 'null', '"text"'])('the body %s is malformed', async (body) => {
  expect(await t.guest.try.signIn({ body })).toMatchObject({ status: 400, body: { code: 'malformed' } });
});

test('a body at the limit is read, and one past it is refused with the limit', async () => {
  const padded = (bytes: number) => '{"email":"a@example.com"}'.padEnd(bytes);
  expect((await t.guest.try.requestReset({ body: padded(limits.jsonBytes) })).status).toBe(200);
  const over = await t.guest.try.requestReset({ body: padded(limits.jsonBytes + 1) });
  expect(over).toMatchObject({ status: 413, body: { message: expect.stringContaining('512 kB') } });
});

test('a body announced as far too large is refused before it is sent', async () => {
  const { student, params } = await draftWithSlots(t);
  const headers = { Authorization: `Bearer ${student.token}`, 'Content-Length': 2 ** 30 };
  for (const path of ['/auth/login', `/applications/${params.id}/documents`]) {
    const sending = request(t.url + path, { method: 'POST', headers });
    sending.flushHeaders();
    const [reply] = await once(sending, 'response');
    sending.destroy();
    expect(reply.statusCode).toBe(413);
  }
});

test('a proxy that closes its connections hears the refusal of an upload, not a reset', async () => {
  const sending = request(`${t.url}/applications/${randomUUID()}/documents`, {
    method: 'POST',
    headers: { Connection: 'close' },
  });
  const [[reply]] = await Promise.all([
    once(sending, 'response'),
    once(sending.end(Buffer.alloc(limits.fileBytes)), 'finish'),
    once(
      sending.on('response', (answer) => answer.resume()),
      'close',
    ),
  ]);
  expect(reply.statusCode).toBe(401);
});

test('problems name their fields, in the language asked for', async () => {
  const headers = { 'Accept-Language': 'de;q=0.9, tr-TR;q=0.8, en;q=0.5' };
  const { status, body } = await t.guest.try.signUp({
    headers,
    body: { email: 'a@example.com', password, fullName: ' ' },
  });
  expect([status, body.problems]).toEqual([422, [{ field: 'fullName', message: 'Bu alanı doldurun.' }]]);
});

test('an unknown path, a non-UUID id and a broken escape are refused as JSON', async () => {
  const student = await t.student();
  expect(await (await fetch(`${t.url}/nothing`)).json()).toMatchObject({ code: 'not_found' });
  expect((await student.try.getApplication({ params: { id: '42' } })).status).toBe(404);
  expect((await student.try.getApplication({ params: { id: '%E0%A4%A' } })).body.code).toBe('malformed');
  expect((await createClient(t.url, 'not.a.token').try.getMe()).status).toBe(401);
});

test('the root and invite links lead into the browser app', async () => {
  const target = async (path: string) => (await fetch(t.url + path, { redirect: 'manual' })).headers.get('location');
  expect([await target('/'), await target('/invite/abc')]).toEqual(['/app/', '/app/invite/abc']);
});

test('only listed origins are allowed', async () => {
  const allowed = async (Origin: string) =>
    (await t.guest.try.health({ headers: { Origin } })).headers.get('access-control-allow-origin');
  expect(await allowed('https://app.example.org')).toBe('https://app.example.org');
  expect(await allowed('https://other.example.org')).toBeNull();
});

test('wrong passwords lock out their own network address, not the student', async () => {
  const { email } = (await t.student()).user;
  const signIn = (from: string, guess: string) =>
    t.guest.try.signIn({ headers: { 'X-Forwarded-For': from }, body: { email, password: guess } });
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, n) => signIn(`192.0.2.${n}, 198.51.100.1`, 'wrong')),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  const locked = await signIn('198.51.100.1', password);
  expect([locked.status, Number(locked.headers.get('retry-after')) > 0]).toEqual([429, true]);
  expect((await signIn('198.51.100.2', password)).status).toBe(200);
});

test('the log holds route patterns, never tokens or query values', async () => {
  const info = jest.spyOn(t.ctx.log, 'info');
  await t.guest.try.getInvite({ params: { token: 'secret-token' }, query: { q: 'Ayşe' } });
  await eventually('the log line', () =>
    info.mock.calls.some(([line]) => /^GET \/auth\/invites\/:token 404 /.test(String(line))),
  );
  expect(JSON.stringify(info.mock.calls)).not.toMatch(/secret-token|Ay/);

  const failure = await t.ctx.database.query('select $1::text::int', ['Ayşe']).catch((error: unknown) => error);
  expect(describeError(failure).code).toBe('22P02');
  expect(JSON.stringify(describeError(failure))).not.toContain('Ayşe');
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'burs.example.org'],
  ['PUBLIC_URL', 'https://example.org/burs'],
  ['DATABASE_URL', 'mysql://localhost/burs'],
  ['SMTP_URL', 'mail.example.org'],
  ['SECRET_KEY', 'short'],
  ['TRUST_PROXY', 'true'],
  ['ALLOWED_ORIGINS', '*'],
])('%s=%s stops the start with one line', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(StartError);
  expect(() => loadConfig({ [name]: value })).toThrow(new RegExp(`^Set ${name} to .+$`));
});

test('blank settings are unset, and a trailing slash is dropped', () => {
  expect(loadConfig({ PORT: '', SMTP_URL: ' ', PUBLIC_URL: 'https://burs.example.org/' })).toMatchObject({
    port: 3000,
    smtpUrl: undefined,
    publicUrl: 'https://burs.example.org',
  });
});
