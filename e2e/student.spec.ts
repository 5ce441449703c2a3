import type { Page } from '@playwright/test';
import { addDays, formatDay, istanbulDay, istanbulInstant } from '@scholarship/domain';
import type { Account } from '@scholarship/testing/scenes';
import { readFile } from 'node:fs/promises';
import { expect, signIn, test } from './support';
import { loseReply } from './support/lostReply';

const inDays = (days: number) => addDays(istanbulDay(Date.now()), days);
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text, { exact: true }).filter({ visible: true });

const invite = (staff: Account, id: string, days: number, time: string, place = 'Vakıf merkezi') =>
  staff.api.setInterview({
    params: { id },
    body: {
      startsAt: istanbulInstant(inDays(days), time).toISOString(),
      place,
      address: 'Örnek Sokak 1, Ankara',
      bring: 'Öğrenci kimliği',
    },
  });

test('Acceptance 1: a new student sees the empty dashboard, which links to Foundations', async ({ page, demo }) => {
  await signIn(page, await demo.student());
  await expect(page.getByText('No applications yet')).toBeVisible();
  await button(page, 'Browse foundations').click();
  await expect(page.getByRole('heading', { name: 'Foundations' })).toBeVisible();
  await expect(page.getByTestId('foundation-row').first()).toContainText('Open');
});

test('Acceptance 9: the student sees months and amounts, and a second foundation’s staff cannot', async ({
  page,
  openPage,
  demo,
}) => {
  const [{ staff }, other, student] = await Promise.all([demo.foundation(), demo.foundation(), demo.student()]);
  const { id } = await demo.approved(student, await demo.period(staff), staff);
  const items = [
    { month: '2031-10', amount: 4500, state: 'paid' as const },
    { month: '2031-11', amount: 5250.5, state: 'pending' as const },
  ];
  await staff.api.replacePayments({ params: { id }, body: { items } });

  await signIn(page, student);
  await button(page, /November 2031.*₺5,250\.50/i).click();
  await expect(page.getByTestId('payments').getByRole('listitem')).toHaveText([
    /October 2031.*₺4,500.*Paid/,
    /November 2031.*₺5,250\.50.*Pending/,
  ]);

  await expect(other.staff.api.listPayments({ params: { id } })).rejects.toThrow('answered 403');
  const stranger = await openPage();
  await signIn(stranger, other.staff);
  const refusal = stranger.waitForResponse(`${demo.url}/applications/${id}`);
  await stranger.goto(`/app/review/${id}`);
  expect((await refusal).status()).toBe(403);
  await expect(stranger.getByRole('alert')).toBeVisible();
  await expect(stranger.getByText(student.user.fullName)).toHaveCount(0);
});

test('a shared link opens the foundation by way of Sign in, with hints from earlier answers', async ({
  page,
  context,
  demo,
}) => {
  const [first, second, student] = await Promise.all([demo.foundation(), demo.foundation(), demo.student()]);
  await demo.draft(student, await demo.period(first.staff), { answers: { gpa: '3,10' } });
  await demo.period(second.staff, { hints: { minGpa: '3.50' } });
  await demo.period(second.staff, { title: 'Yenileme', type: 'continuation' });
  const link = `${demo.url}/app/foundations/${second.foundation.id}`;

  await page.goto(link);
  await page.getByLabel('E-mail', { exact: true }).fill(student.email);
  await page.getByLabel('Password', { exact: true }).fill(student.password);
  await button(page, 'Sign in').click();
  await expect(page.getByText('Asks for a GPA of 3.50; yours is 3.10')).toBeVisible();
  await expect(button(page, 'Apply')).toBeEnabled();
  await expect(page.getByText(/only for students this foundation has approved/)).toBeVisible();
  await expect(button(page, 'Renew')).toHaveCount(0);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);

  await button(page, 'Follow').click();
  await expect(button(page, 'Following')).toBeVisible();
  await page.goto('/app/foundations');
  await shown(page, 'Followed').click();
  await expect(page.getByTestId('foundation-row')).toHaveText([new RegExp(second.foundation.name)]);
});

test('a returning student’s dashboard is drawn from the device before any reply arrives', async ({ page, demo }) => {
  const [{ staff, foundation }, student] = await Promise.all([demo.foundation(), demo.student()]);
  const period = await demo.period(staff);
  await invite(staff, (await demo.submitted(student, period)).id, 3, '14:00');
  await signIn(page, student);
  const card = page.getByTestId(`application-${period.id}`);
  await expect(card).toBeVisible();

  const held: string[] = [];
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => void held.push(new URL(route.request().url()).pathname),
  );
  await page.routeWebSocket('**/chat', () => undefined);
  await page.reload();
  await expect(card).toContainText(foundation.name);
  await expect(shown(page, '14:00')).toBeVisible();
  await expect.poll(() => held).toContain('/applications');
  // A request that had timed out would have raised this banner.
  await expect(shown(page, 'Offline')).toHaveCount(0);
});

test('offline, an application that was never opened is whole, with its latest interview', async ({
  page,
  context,
  demo,
}) => {
  const [{ staff, foundation }, student] = await Promise.all([demo.foundation(), demo.student()]);
  const period = await demo.period(staff);
  const { id } = await demo.submitted(student, period);
  await invite(staff, id, 3, '14:00');
  const another = await demo.submitted(student, await demo.period(staff));
  await signIn(page, student);
  // A browser has to download the screen itself first, which another application's page makes certain.
  await page.goto(`/app/applications/${another.id}`);
  await expect(page.getByTestId('timeline')).toBeVisible();
  await button(page, 'Back').click();
  const card = page.getByTestId(`application-${period.id}`);
  const interview = page.getByTestId('interview');
  await expect(card).toContainText(foundation.name);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain(id);

  await context.setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await card.click();
  await expect(interview).toContainText(formatDay(inDays(3), 'en', 'full'));
  await expect(interview).toContainText('Örnek Sokak 1, Ankara');
  await expect(interview).toContainText('Öğrenci kimliği');
  await expect(button(page, 'I’ll attend')).toBeDisabled();
  await expect(page.getByTestId('timeline')).toContainText('Interview date set');
  await expect(shown(page, another.answers.university!)).toBeVisible();

  // Only the dashboard hears of the move: the signal goes before the detail has loaded again.
  await page.route(`${demo.url}/applications/${id}`, () => undefined);
  await context.setOffline(false);
  await expect(shown(page, 'Offline')).toHaveCount(0);
  await button(page, 'Back').click();
  await invite(staff, id, 4, '09:30', 'Kütüphane');
  await expect(shown(page, '09:30')).toBeVisible();
  await context.setOffline(true);
  await card.click();
  await expect(interview).toContainText(formatDay(inDays(4), 'en', 'full'));
});

test('an invited student is warned of an overlap, declines, and follows a move and a cancellation', async ({
  page,
  demo,
}) => {
  const [first, second, student] = await Promise.all([demo.foundation(), demo.foundation(), demo.student()]);
  const { id } = await demo.submitted(student, await demo.period(first.staff));
  const rival = await demo.submitted(student, await demo.period(second.staff));
  await invite(first.staff, id, 3, '14:00');
  await invite(second.staff, rival.id, 3, '14:15');
  const warning = shown(page, 'Two of your interviews overlap');
  const seenByStaff = async () => (await first.staff.api.getApplication({ params: { id } })).interview;

  await signIn(page, student);
  await expect(warning).toBeVisible();
  await shown(page, '14:00').click();
  await button(page, 'I can’t').click();
  await button(page, 'Send reply').click();
  await expect(page.getByText('Fill in this field.')).toBeVisible();
  await page.getByLabel('Reason').fill('O saatte başka bir görüşmem var.');
  await button(page, 'Send reply').click();
  await expect(page.getByText('You said you can’t attend')).toBeVisible();
  await expect(warning).toHaveCount(0);
  expect(await seenByStaff()).toMatchObject({ reply: 'declined', replyReason: 'O saatte başka bir görüşmem var.' });

  await invite(first.staff, id, 5, '10:00', 'Kütüphane');
  await expect(page.getByTestId('interview')).toContainText(/Before:.*14:00 · Vakıf merkezi\sNow:.*10:00 · Kütüphane/);
  await expect(page.getByTestId('timeline')).toContainText('Interview moved');
  await button(page, 'I’ll attend').click();
  await expect(page.getByText('You said you will attend')).toBeVisible();
  expect(await seenByStaff()).toMatchObject({ reply: 'attending' });
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `DTSTART:${inDays(5).replaceAll('-', '')}T070000Z`,
  );

  await first.staff.api.cancelInterview({ params: { id } });
  await expect(shown(page, /It was set for.*10:00[^]*A new date will follow/)).toBeVisible();
  await expect(page.getByTestId('interview')).toHaveCount(0);
});

test('a lost answer to an invitation still shows as given, and a move closes the dialog that declines', async ({
  page,
  demo,
}) => {
  const [{ staff }, student] = await Promise.all([demo.foundation(), demo.student()]);
  const { id } = await demo.submitted(student, await demo.period(staff));
  await invite(staff, id, 3, '14:00');
  await signIn(page, student);
  await shown(page, '14:00').click();
  await loseReply(page, `/applications/${id}/interview/reply`);
  await button(page, 'I’ll attend').click();
  await expect(shown(page, 'You said you will attend')).toBeVisible();
  await expect(page.getByTestId('interview')).not.toContainText('No connection');

  await button(page, 'I can’t').click();
  await page.getByLabel('Reason').fill('Sınavım var.');
  await invite(staff, id, 4, '10:00');
  await expect(page.getByLabel('Reason')).toBeHidden();
  await button(page, 'I can’t').click();
  await button(page, 'Send reply').click();
  await expect(page.getByTestId('interview')).toContainText(/You said you can’t attend.*Sınavım var/);
});

test('a status change is announced on the open application, whose notices then count as read', async ({
  page,
  demo,
}) => {
  const [{ staff }, student] = await Promise.all([demo.foundation(), demo.student()]);
  const period = await demo.period(staff);
  const { id } = await demo.submitted(student, period);
  const other = await demo.submitted(student, await demo.period(staff));
  await signIn(page, student);
  await page.getByTestId(`application-${period.id}`).click();
  await expect(page.getByTestId('timeline')).toBeVisible();
  await staff.api.changeStatus({ params: { id }, body: { from: 'submitted', to: 'under_review' } });

  await expect(page.getByRole('status').filter({ hasText: 'is reading your application' })).toBeVisible();
  const unread = async () => (await student.api.listNotices()).items.filter(({ readAt }) => !readAt);
  await expect.poll(unread).toMatchObject([{ applicationId: other.id }]);
});

test('withdrawing asks first, and is final', async ({ page, demo }) => {
  const [{ staff }, student] = await Promise.all([demo.foundation(), demo.student()]);
  const period = await demo.period(staff);
  await demo.submitted(student, period);
  await signIn(page, student);
  const card = page.getByTestId(`application-${period.id}`);
  await card.click();
  await button(page, 'Withdraw application').click();
  await expect(page.getByText(/you cannot apply again in this period/)).toBeVisible();
  await button(page, 'Withdraw').click();
  await expect(page.getByTestId('application-status')).toContainText('Withdrawn');
  await expect(button(page, 'Withdraw application')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(card).toContainText('Withdrawn');
});

for (const timezoneId of ['Europe/Istanbul', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a period opens and closes at midnight in Istanbul, by the server’s clock', async ({ page, demo }) => {
      const [{ staff, foundation }, student] = await Promise.all([demo.foundation(), demo.student()]);
      const [opensAt, closesAt] = [inDays(10), inDays(20)];
      await demo.period(staff, { opensAt, closesAt });
      await signIn(page, student);

      // The phone's clock stands still on today, and only the time that replies carry moves.
      let serverTime = '';
      await page.clock.setFixedTime(Date.now());
      await page.route(
        (url) => !url.pathname.startsWith('/app/'),
        async (route) => {
          const response = await route.fetch();
          const headers = { ...response.headers(), 'x-server-time': String(Date.parse(serverTime)) };
          await route.fulfill({ response, headers });
        },
      );
      const visitAt = (time: string) => {
        serverTime = time;
        return page.goto(`/app/foundations/${foundation.id}`);
      };

      await visitAt(`${addDays(opensAt, -1)}T21:00:00Z`);
      await expect(button(page, 'Apply')).toBeVisible();
      const zone = timezoneId === 'Europe/Istanbul' ? '' : ' (Istanbul time)';
      await expect(shown(page, `${formatDay(closesAt, 'en')}, 23:59${zone}`)).toBeVisible();
      await visitAt(`${addDays(opensAt, -1)}T20:59:59Z`);
      await expect(page.getByText(`You can apply from ${formatDay(opensAt, 'en')}.`)).toBeVisible();
      await visitAt(`${closesAt}T20:59:59Z`);
      await expect(shown(page, 'Last day')).toBeVisible();
      await expect(button(page, 'Apply')).toBeVisible();
      await visitAt(`${closesAt}T21:00:00Z`);
      await expect(shown(page, 'No period is open or announced.')).toBeVisible();
      await expect(button(page, 'Apply')).toHaveCount(0);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  });
}
