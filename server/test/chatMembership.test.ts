import { expect, test } from '@jest/globals';
import { minuteMs } from '@scholarship/domain';
import { emailCodes } from '../src/db/schema/accounts';
import { password, useServer } from './support';
import { chatMember, verify } from './support/chat';

const t = useServer();

async function waitingForCode(eduEmail: string) {
  const student = await t.student();
  await student.api.startVerification({ body: { eduEmail } });
  const code = await t.mailedCode(eduEmail);
  const confirm = (typed: string) => student.try.confirmVerification({ body: { code: typed, nickname: 'Deneme' } });
  return { student, code, wrong: code === '000000' ? '111111' : '000000', confirm };
}

test('Acceptance 11: a gmail address is refused; a university one joins General and its own room', async () => {
  const student = await t.student();
  for (const eduEmail of ['test@gmail.com', 'test@edu.tr', 'test@ornekedu.tr', 'test.edu.tr@example.com']) {
    expect((await student.try.startVerification({ body: { eduEmail } })).status).toBe(422);
  }
  expect((await student.try.listRooms()).body.code).toBe('not_member');
  await verify(t, student, 'test@ogr.odtu.edu.tr');
  expect((await student.api.listRooms()).items).toMatchObject([
    { kind: 'general', universityDomain: null },
    { kind: 'university', universityDomain: 'metu.edu.tr', universityName: 'Orta Doğu Teknik Üniversitesi' },
  ]);
});

test('a code is stored hashed, and allows five attempts even in parallel', async () => {
  const fifth = await waitingForCode('fifth@ornek.edu.tr');
  expect((await t.ctx.db.select().from(emailCodes)).flatMap(Object.values)).not.toContain(fifth.code);
  await Promise.all([1, 2, 3, 4].map(() => fifth.confirm(fifth.wrong)));
  expect((await fifth.confirm(fifth.code)).status).toBe(200);

  const sixth = await waitingForCode('sixth@ornek.edu.tr');
  await Promise.all([1, 2, 3, 4, 5].map(() => sixth.confirm(sixth.wrong)));
  expect((await sixth.confirm(sixth.code)).status).toBe(422);
});

test('a code can be resent after a minute, and lasts ten', async () => {
  t.clock.set('2027-10-01T09:00:00Z');
  const eduEmail = 'slow@ornek.edu.tr';
  const { student, confirm } = await waitingForCode(eduEmail);
  const resend = async () => (await student.try.startVerification({ body: { eduEmail } })).status;
  expect((await student.api.getMembership()).pending).toMatchObject({ eduEmail, resendAt: '2027-10-01T09:01:00.000Z' });
  t.clock.advance(minuteMs - 1);
  expect(await resend()).toBe(429);
  t.clock.advance(1);
  expect(await resend()).toBe(200);
  t.clock.advance(10 * minuteMs);
  expect((await confirm(await t.mailedCode(eduEmail))).status).toBe(422);
});

test('an address serves one account at a time, whatever tag it carries', async () => {
  const [first, second] = [await t.student(), await t.student()];
  await verify(t, first, 'shared@ornek.edu.tr');
  expect((await verify(t, second, 'shared+2@ornek.edu.tr')).body.code).toBe('address_taken');
  await first.api.leaveChat();
  t.clock.advance(minuteMs);
  expect((await verify(t, second, 'shared@ornek.edu.tr')).status).toBe(200);
});

test('a suspension outlasts leaving, another address and deleting the account', async () => {
  const [author, reporter, moderator] = [await chatMember(t), await chatMember(t), await t.moderator()];
  const { id } = await reporter.api.createReport({
    body: { messageId: (await author.say('rude')).id, reason: 'harassment' },
  });
  await author.api.leaveChat();
  await moderator.api.resolveReport({ params: { id }, body: { action: 'suspend' } });

  expect((await verify(t, author, 'another@ornek.edu.tr')).body.suspended).toBe(true);
  expect((await author.try.listApplications()).status).toBe(200);
  await author.api.deleteMe({ body: { password } });
  const reborn = await t.student();
  await verify(t, reborn, author.eduEmail);
  expect((await reborn.try.listRooms()).body.code).toBe('suspended');
});
