import { once } from 'node:events';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { sql } from 'drizzle-orm';
// @ts-expect-error smtp-server ships no types
import { SMTPServer } from 'smtp-server';
import { mailQueue } from '../src/db/schema/mail';
import { queueMail, type Letter } from '../src/mail/queue';
import { eventually, TestServer } from './support';
import { parseMail, queueEmptied } from './support/mail';

const t = new TestServer();
const received: Letter[] = [];
let smtp: InstanceType<typeof SMTPServer>;
let port = 0;

async function startSmtp() {
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: (
      { username, password }: Record<string, string>,
      _session: unknown,
      done: (error: unknown, user: object) => void,
    ) => done(password === 'p@ss' ? null : new Error('wrong password'), { user: username }),
    onRcptTo: ({ address }: { address: string }, _session: unknown, done: (error?: Error) => void) =>
      done(
        address.startsWith('nobody')
          ? Object.assign(new Error('5.1.1 no such user'), { responseCode: 550 })
          : undefined,
      ),
    onData: async (stream: NodeJS.ReadableStream, _session: unknown, done: () => void) => {
      received.push(await parseMail(stream));
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  port = smtp.server.address().port;
}
const stopSmtp = () => new Promise((resolve) => smtp.close(resolve));
const receivedBy = (to: string) => received.filter((letter) => letter.to === to);

beforeAll(async () => {
  await startSmtp();
  await t.start({ smtpUrl: `smtp://mailer:p%40ss@127.0.0.1:${port}`, logLevel: 'silent' });
}, 120_000);
afterAll(async () => {
  await t.stop();
  await stopSmtp();
}, 60_000);

test('mail goes over SMTP in the account’s language', async () => {
  const student = await t.student();
  const { email } = await student.api.updateMe({ body: { language: 'tr' } });
  await t.guest.api.requestReset({ body: { email } });
  await queueEmptied(t.ctx);
  expect(receivedBy(email)).toMatchObject([
    { subject: 'Şifre sıfırlama kodunuz', text: expect.stringMatching(/\d{6}/) },
  ]);
});

test('while SMTP is down requests succeed and mail waits sealed; then it goes once', async () => {
  const { email } = (await t.student()).user;
  await stopSmtp();
  expect((await t.guest.try.requestReset({ body: { email } })).status).toBe(200);
  const waiting = await eventually('a second attempt', async () =>
    (await t.ctx.db.select().from(mailQueue)).find(({ attempts }) => attempts > 1),
  );
  expect(waiting.payload + Buffer.from(waiting.payload, 'base64url').toString()).not.toContain(email);
  await startSmtp();
  await queueEmptied(t.ctx);
  expect(receivedBy(email)).toHaveLength(1);
});

test('a rolled-back change sends nothing, and an unknown recipient holds nobody up', async () => {
  const letter = (to: string) => ({ to, subject: 'Test', text: 'Test' });
  const failed = t.ctx.db.transaction(async (tx) => {
    await queueMail(t.ctx, tx, [letter('never@example.com')]);
    await tx.execute(sql`select 1 / 0`);
  });
  await expect(failed).rejects.toThrow();
  await t.sibling();
  await queueMail(t.ctx, t.ctx.db, [
    letter('nobody@example.com'),
    ...Array.from({ length: 35 }, () => letter('many@example.com')),
  ]);
  await queueEmptied(t.ctx);
  expect([receivedBy('never@example.com').length, receivedBy('many@example.com').length]).toEqual([0, 35]);
});
