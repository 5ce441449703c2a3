import { describe, expect, test } from '@jest/globals';
import { dayMs, minuteMs, sessionEndedCloseCode } from '@scholarship/domain';
import { firstModeratorLink } from '../src/accounts/invites';
import { password, useServer, type Person } from './support';
import { openPeriod, readyDraft } from './support/applications';

const t = useServer();
const newPassword = 'bambaşka bir şifre';
const signUp = (email: string, secret = password) =>
  t.guest.try.signUp({ body: { email, password: secret, fullName: 'Ali Deneme' } });
const signIn = (email: string, secret = password) => t.guest.try.signIn({ body: { email, password: secret } });
const accept = (token: string, email: string) =>
  t.guest.try.acceptInvite({ body: { token, email, password, fullName: 'Yeni Kişi' } });

async function expectEnded(person: Person, end: () => Promise<unknown>) {
  await person.api.getMe();
  const socket = await t.socket(person);
  await end();
  expect((await person.try.getMe()).status).toBe(401);
  expect(await socket.closed).toBe(sessionEndedCloseCode);
}

describe('signing up and in', () => {
  test('an address is one account however it is typed, and the role is never the client’s choice', async () => {
    const body = { email: ' ALI@EXAMPLE.COM ', password, fullName: 'Ali', role: 'moderator' };
    const { user } = await t.guest.api.signUp({ body, headers: { 'Accept-Language': 'tr' } });
    expect(user).toMatchObject({ email: 'ali@example.com', role: 'student', language: 'tr' });
    expect(user).not.toHaveProperty('passwordHash');
    expect((await signUp('ali@example.com')).body.code).toBe('email_taken');
    expect((await signUp('ALİ@example.com')).status).toBe(422);
    expect((await signIn('Ali@Example.com')).body.user.id).toBe(user.id);
  });

  test('parallel sign-ups make one account', async () => {
    const answers = await Promise.all([1, 2, 3, 4].map(() => signUp('twin@example.com')));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test.each(['kısa', '1234567890', 'qwertyuiop', 'Fenerbahçe1907', 'aaaaaaaaaaaa', 'weak@example.com'])(
    'the password %s is refused',
    async (weak) => {
      expect(await signUp('weak@example.com', weak)).toMatchObject({
        status: 422,
        body: { problems: [{ field: 'password' }] },
      });
    },
  );

  test('long Turkish passwords are never cut, and composed letters equal decomposed ones', async () => {
    const stem = 'ğüşöç'.repeat(13).slice(0, 63);
    await signUp('long@example.com', `${stem}a`);
    expect((await signIn('long@example.com', `${stem}b`)).status).toBe(401);
    expect((await signIn('long@example.com', `${stem}a`.normalize('NFD'))).status).toBe(200);
  });

  test('an unknown address and a wrong password get the same answer', async () => {
    const wrong = await signIn((await t.student()).user.email, 'not the one');
    expect(await signIn('nobody@example.com')).toMatchObject({ status: 401, body: wrong.body });
  });

  test('signing out ends that session and its socket, and no other', async () => {
    const phone = await t.student();
    const laptop = t.as((await signIn(phone.user.email)).body);
    await expectEnded(phone, () => phone.api.signOut());
    expect((await laptop.try.getMe()).status).toBe(200);
  });
});

describe('resetting a password', () => {
  const confirm = (email: string, code: string) =>
    t.guest.try.confirmReset({ body: { email, code, password: newPassword } });
  async function requestCode(email: string) {
    await t.guest.api.requestReset({ body: { email } });
    return t.mailedCode(email);
  }

  test('the mailed code works once and ends every session', async () => {
    const student = await t.student();
    const { email } = student.user;
    const code = await requestCode(email);
    await expectEnded(student, () => confirm(email, ` ${code.slice(0, 3)} ${code.slice(3)}`));
    expect([(await signIn(email)).status, (await signIn(email, newPassword)).status]).toEqual([401, 200]);
    expect((await confirm(email, code)).status).toBe(422);
  });

  test('no answer says whether the account exists, and a second code waits a minute', async () => {
    const { email } = (await t.student()).user;
    const code = await requestCode(email);
    for (const to of [email, 'ghost@example.com']) {
      expect(await t.guest.try.requestReset({ body: { email: to } })).toMatchObject({ status: 200, body: {} });
    }
    expect([(await t.mails(email)).length, (await t.mails('ghost@example.com')).length]).toEqual([1, 0]);
    const wrong = code === '000000' ? '111111' : '000000';
    expect((await confirm('ghost@example.com', wrong)).body).toEqual((await confirm(email, wrong)).body);
  });

  test('an account that holds a national ID needs it too, and wrong ones use up the attempts', async () => {
    const student = await t.student();
    const { email } = student.user;
    await readyDraft(t, student, await openPeriod(t, await t.staff()));
    let code = await requestCode(email);
    const attempt = async (nationalId?: string) =>
      (await t.guest.try.confirmReset({ body: { email, code, password: newPassword, nationalId } })).body.code;
    for (let n = 0; n < 5; n++) expect(await attempt()).toBe('national_id_needed');
    for (let n = 0; n < 5; n++) expect(await attempt('19191919190')).toBe('national_id_wrong');
    expect(await attempt('10000000146')).toBe('code_wrong');
    t.clock.advance(minuteMs);
    code = await requestCode(email);
    await attempt('100 000 001 46');
    expect((await signIn(email, newPassword)).status).toBe(200);
  });

  test('a code dies after ten minutes, or when the address changes', async () => {
    const student = await t.student();
    const stale = await requestCode(student.user.email);
    t.clock.advance(10 * minuteMs);
    expect((await confirm(student.user.email, stale)).status).toBe(422);
    const code = await requestCode(student.user.email);
    await student.api.changeEmail({ body: { email: 'moved@example.com', password } });
    expect((await confirm('moved@example.com', code)).status).toBe(422);
  });
});

describe('the profile', () => {
  test('edits keep what they do not name', async () => {
    const student = await t.student();
    await student.api.updateMe({ body: { phone: '0 (532) 000 00 00', notifications: { mail: false } } });
    await student.api.updateMe({ body: { language: 'tr', notifications: { deadlines: false } } });
    expect(await student.api.updateMe({ body: {} })).toMatchObject({
      fullName: student.user.fullName,
      phone: '+905320000000',
      language: 'tr',
      notifications: { mail: false, foundationNews: true, deadlines: false },
    });
  });

  test('push tokens are kept once each, newest ten', async () => {
    const student = await t.student();
    for (const token of 'abcdefghijkc') await student.api.addPushToken({ body: { token } });
    expect((await student.api.getMe()).pushTokens.join('')).toBe('ckjihgfedb');
  });

  test('a password change needs the old one, ends every session and starts a new one', async () => {
    const student = await t.student();
    const change = (currentPassword: string) =>
      student.try.changePassword({ body: { currentPassword, password: newPassword } });
    expect(await change('not the one')).toMatchObject({
      status: 422,
      body: { problems: [{ field: 'currentPassword' }] },
    });
    await expectEnded(student, async () => t.as((await change(password)).body).api.getMe());
  });

  test('an address change needs the password and a free address', async () => {
    const [student, other] = [await t.student(), await t.student()];
    expect((await student.try.changeEmail({ body: { email: 'new@example.com', password: 'no' } })).status).toBe(422);
    expect((await student.try.changeEmail({ body: { email: other.user.email, password } })).status).toBe(409);
    await student.api.changeEmail({ body: { email: 'New@example.com', password } });
    expect((await signIn('new@example.com')).body.user.id).toBe(student.user.id);
  });

  test('deleting takes the notices and follows of that account alone', async () => {
    const [leaver, stayer, staff] = [await t.student(), await t.student(), await t.staff()];
    for (const { api } of [leaver, stayer]) await api.followFoundation({ params: { id: staff.foundationId } });
    await staff.api.createAnnouncement({ body: { title: 'Duyuru', body: 'Metin' } });
    await leaver.api.deleteMe({ body: { password } });
    const { rows } = await t.ctx.database.query('select user_id from notices union all select user_id from follows');
    expect(rows).toEqual([{ user_id: stayer.user.id }, { user_id: stayer.user.id }]);
  });

  test('deleting needs the password, and frees the address', async () => {
    const student = await t.student();
    expect((await student.try.deleteMe({ body: { password: 'no' } })).status).toBe(422);
    await expectEnded(student, () => student.api.deleteMe({ body: { password } }));
    expect((await signIn(student.user.email)).status).toBe(401);
    expect((await signUp(student.user.email)).status).toBe(200);
  });
});

describe('invites', () => {
  test('from an empty server to a foundation’s first staff member', async () => {
    const printed = async () => (await firstModeratorLink(t.ctx))!.split('/invite/')[1]!;
    const [first, second] = [await printed(), await printed()];
    const moderator = t.as((await accept(second, 'first@example.com')).body);
    expect(moderator.user.role).toBe('moderator');
    expect((await accept(first, 'late@example.com')).body.code).toBe('invite_invalid');
    expect(await firstModeratorLink(t.ctx)).toBeNull();
    expect((await moderator.try.deleteMe({ body: { password } })).body.code).toBe('last_moderator');

    const { id } = await moderator.api.createFoundation({
      body: { name: 'Işık Vakfı', staffEmail: 'typo@example.com' },
    });
    const reinvite = () =>
      moderator.try.inviteFirstStaff({ params: { id }, body: { staffEmail: 'right@example.com' } });
    await reinvite();
    expect((await accept(await t.mailedInvite('typo@example.com'), 'typo@example.com')).status).toBe(404);
    const token = await t.mailedInvite('right@example.com');
    expect(await t.guest.api.getInvite({ params: { token } })).toMatchObject({
      role: 'staff',
      foundationName: 'Işık Vakfı',
    });
    expect((await accept(token, 'someone-else@example.com')).status).toBe(422);
    expect((await accept(token, 'right@example.com')).body.user).toMatchObject({ role: 'staff', foundationId: id });
    expect((await accept(token, 'right@example.com')).status).toBe(404);
    expect((await reinvite()).body.code).toBe('has_staff');
  });

  test('a colleague’s invite lasts seven days, and only its foundation can revoke it', async () => {
    const [staff, stranger] = [await t.staff(), await t.staff()];
    const { id } = await staff.api.inviteColleague({ body: { email: 'revoked@example.com' } });
    await staff.api.inviteColleague({ body: { email: 'slow@example.com' } });
    expect((await stranger.try.revokeInvite({ params: { id } })).status).toBe(403);
    await staff.api.revokeInvite({ params: { id } });
    expect((await staff.api.listColleagues()).invites.map(({ email }) => email)).toEqual(['slow@example.com']);
    t.clock.advance(7 * dayMs);
    for (const email of ['revoked@example.com', 'slow@example.com']) {
      expect((await accept(await t.mailedInvite(email), email)).status).toBe(404);
    }
  });

  test('removing a colleague ends their access and their invites', async () => {
    const staff = await t.staff();
    const colleague = await t.staff(staff.foundationId);
    const params = { id: colleague.user.id };
    await colleague.api.inviteColleague({ body: { email: 'friend@example.com' } });
    expect((await (await t.staff()).try.removeColleague({ params })).status).toBe(403);
    await expectEnded(colleague, () => staff.api.removeColleague({ params }));
    expect(await staff.api.listColleagues()).toMatchObject({ items: [{ id: staff.user.id }], invites: [] });
    expect((await staff.try.deleteMe({ body: { password } })).body.code).toBe('last_staff');
  });

  test('the last two cannot remove each other at once', async () => {
    const one = await t.staff();
    const two = await t.staff(one.foundationId);
    const answers = await Promise.all([
      one.try.removeColleague({ params: { id: two.user.id } }),
      two.try.removeColleague({ params: { id: one.user.id } }),
    ]);
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});
