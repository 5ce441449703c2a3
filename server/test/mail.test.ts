import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { startSmtp, type Smtp } from '@scholarship/testing/smtp';
import { sql } from 'drizzle-orm';
import { mailQueue } from '../src/db/schema/mail';
import { queueMail } from '../src/mail/queue';
import { eventually, TestServer } from './support';

const t = new TestServer();
let smtp: Smtp;

beforeAll(async () => {
  smtp = await startSmtp();
  await t.start({ smtpUrl: smtp.url, logLevel: 'silent' });
}, 120_000);
afterAll(async () => {
  await t.stop();
  await smtp.stop();
}, 60_000);

test('mail goes over SMTP in the account’s language', async () => {
  const student = await t.student();
  const { email } = await student.api.updateMe({ body: { language: 'tr' } });
  await t.guest.api.requestReset({ body: { email } });
  await t.mailSent();
  expect(smtp.receivedBy(email)).toMatchObject([
    { subject: 'Şifre sıfırlama kodunuz', text: expect.stringMatching(/\d{6}/) },
  ]);
});

test('while SMTP is down requests succeed and mail waits sealed; then it goes once', async () => {
  const { email } = (await t.student()).user;
  await smtp.stop();
  expect((await t.guest.try.requestReset({ body: { email } })).status).toBe(200);
  const waiting = await eventually('a second attempt', async () =>
    (await t.ctx.db.select().from(mailQueue)).find(({ attempts }) => attempts > 1),
  );
  expect(waiting.payload + Buffer.from(waiting.payload, 'base64url').toString()).not.toContain(email);
  await smtp.start();
  await t.mailSent();
  expect(smtp.receivedBy(email)).toHaveLength(1);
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
  await t.mailSent();
  expect([smtp.receivedBy('never@example.com').length, smtp.receivedBy('many@example.com').length]).toEqual([0, 35]);
});
