import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, signIn, test, testPassword } from './support';
import { loseReply } from './support/lostReply';

const newPassword = 'yeşil çay sekiz bardak';
const newEmail = (): string => `${randomUUID()}@example.com`;

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function fill(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('signing up names each fault beside its field and keeps what was typed', async ({ page }) => {
  const email = newEmail();
  await page.goto('/');
  await press(page, 'Create account');
  await fill(page, { 'Full name': 'Işıl Deneme', 'E-mail': 'isil@', Password: 'short' });
  await press(page, 'Create account');
  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');

  await fill(page, { 'E-mail': ` ${email.toUpperCase()} `, Password: testPassword });
  await press(page, 'Create account');
  await tab(page, 'Profile').click();
  await page.reload();
  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Işıl Deneme' })).toBeVisible();
});

test('a shared link opens its foundation by way of Sign in, a reload included', async ({ page, demo }) => {
  const { foundation } = await demo.foundation();
  const student = await demo.student();
  await page.goto(`/app/foundations/${foundation.id}`);
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  await fill(page, { 'E-mail': student.email, Password: testPassword });
  await press(page, 'Sign in');
  await expect(page.getByRole('heading', { name: foundation.name }).first()).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/app/foundations/${foundation.id}$`));
  await press(page, 'Back');
  await expect(tab(page, 'Dashboard')).toBeVisible();
});

test('a reset takes the mailed code, and the national ID where an application holds one', async ({ page, demo }) => {
  const { staff } = await demo.foundation();
  const student = await demo.student();
  const { answers } = await demo.draft(student, await demo.period(staff));
  await page.goto('/app/');
  await fill(page, { 'E-mail': student.email });
  await press(page, 'Forgot your password?');
  await press(page, 'Send code');
  await fill(page, { Code: await demo.mailed(student.email, /\b\d{6}\b/), 'New password': newPassword });
  await press(page, 'Set new password');
  await fill(page, { 'National ID': answers.nationalId! });
  await press(page, 'Set new password');
  await expect(tab(page, 'Dashboard')).toBeVisible();
  await expect(demo.account(student.email, newPassword)).resolves.toBeTruthy();
});

test('a moderator adds a foundation, and its invitation works once', async ({ page, demo }) => {
  const email = newEmail();
  await signIn(page, 'moderator@example.com');
  await tab(page, 'Add foundation').click();
  await fill(page, { 'Foundation name': 'Örnek Çınar Vakfı', 'Staff e-mail': email });
  await press(page, 'Add and invite');
  const link = `/app/invite/${await demo.mailed(email, /\/invite\/([\w-]+)/)}`;

  await page.goto(link);
  await press(page, 'Sign out');
  await expect(field(page, 'E-mail').last()).toHaveValue(email);
  await fill(page, { 'Full name': 'Deneme Görevli', Password: testPassword });
  await press(page, 'Accept invitation');
  await expect(tab(page, 'Periods')).toBeVisible();

  await page.goto(link);
  await expect(page.getByRole('alert').filter({ hasText: /invit/i })).toBeVisible();
});

test('Profile saves details, settings, address and language on the server', async ({ page, demo }) => {
  const student = await demo.student();
  const email = newEmail();
  await demo.joinChat(student, 'Deneme');
  await signIn(page, student);
  await tab(page, 'Profile').click();

  await press(page, /Personal info/);
  await page.getByLabel(/^Mobile phone/).fill('0 (532) 000 00 00');
  await press(page, 'Save');
  await press(page, /Change e-mail/);
  await fill(page, { 'New e-mail': email, Password: testPassword });
  await press(page, 'Save');
  await page.getByRole('switch', { name: /Notices by e-mail/ }).click();
  await press(page, /Leave chat/);
  await press(page, 'Leave');
  await expect(page.getByText('You have not joined the chat')).toBeVisible();
  await tab(page, 'Türkçe').click();
  await expect(tab(page, 'Vakıflar')).toBeVisible();

  await expect
    .poll(() => student.api.getMe())
    .toMatchObject({ email, phone: '+905320000000', language: 'tr', notifications: { mail: false } });
  expect((await student.api.getMembership()).member).toBeNull();
});

test('deleting an account first says what foundations keep, and leaves nothing in the browser', async ({
  page,
  demo,
}) => {
  const { staff, foundation } = await demo.foundation();
  const student = await demo.student();
  await demo.submitted(student, await demo.period(staff));
  await signIn(page, student);
  await tab(page, 'Profile').click();
  await press(page, /Delete account/);
  await expect(page.getByText(/Kept for 24 months/)).toBeVisible();
  await expect(page.getByText(foundation.name).filter({ visible: true })).toBeVisible();

  await fill(page, { Password: testPassword });
  await press(page, 'Delete my account');
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(student.user.id);
  await expect(demo.account(student.email)).rejects.toThrow();
});

test.describe('when the reply is lost', () => {
  async function pressTwice(page: Page, name: string, path: string): Promise<void> {
    await loseReply(page, path);
    await press(page, name);
    await expect(page.getByText('No connection')).toBeVisible();
    await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
    await press(page, name);
  }

  test('signing up again signs in', async ({ page }) => {
    await page.goto('/app/sign-up');
    await fill(page, { 'Full name': 'Işıl Deneme', 'E-mail': newEmail(), Password: testPassword });
    await pressTwice(page, 'Create account', '/auth/signup');
    await expect(tab(page, 'Dashboard')).toBeVisible();
  });

  test('setting the new password again signs in', async ({ page, demo }) => {
    const { email } = await demo.student();
    await page.goto('/app/reset');
    await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
    await fill(page, { 'E-mail': email });
    await press(page, 'Send code');
    await fill(page, { Code: await demo.mailed(email, /\b\d{6}\b/), 'New password': newPassword });
    await pressTwice(page, 'Set new password', '/auth/reset/confirm');
    await expect(tab(page, 'Dashboard')).toBeVisible();
  });

  test('accepting the invitation again signs in', async ({ page, demo }) => {
    const staffEmail = newEmail();
    const { api } = await demo.account('moderator@example.com');
    await api.createFoundation({ body: { name: `Örnek Vakıf ${randomUUID()}`, staffEmail } });
    await page.goto(`/app/invite/${await demo.mailed(staffEmail, /\/invite\/([\w-]+)/)}`);
    await fill(page, { 'Full name': 'Deneme Görevli', Password: testPassword });
    await pressTwice(page, 'Accept invitation', '/auth/accept-invite');
    await expect(tab(page, 'Periods')).toBeVisible();
  });

  test('a deletion still clears the browser', async ({ page, demo }) => {
    const student = await demo.student();
    await signIn(page, student);
    await page.goto('/app/delete-account');
    await expect(page.getByText('Erased at once')).toBeVisible();
    await fill(page, { Password: testPassword });
    await loseReply(page, '/me');
    await press(page, 'Delete my account');
    await expect(page.getByText(/Your data was erased from this device/)).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(student.user.id);
  });
});

test('a notice arrives at once, counts as unread and opens its application', async ({ page, demo }) => {
  const { staff } = await demo.foundation();
  const student = await demo.student();
  const { id } = await demo.submitted(student, await demo.period(staff));
  await student.api.markNoticesRead({ body: {} });
  await signIn(page, student);
  await staff.api.changeStatus({ params: { id }, body: { from: 'submitted', to: 'under_review' } });

  await press(page, 'Notices, 1 unread');
  await press(page, /Unread/);
  await expect(page).toHaveURL(new RegExp(`/app/applications/${id}$`));
  await expect.poll(async () => (await student.api.listNotices()).unread).toBe(0);
});

test('the keyboard never lands in a tab that is not shown', async ({ page }) => {
  await signIn(page, 'scholar@example.com');
  await expect(page.getByRole('button', { name: /^Notices/ })).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(page.getByRole('button', { name: /Sign out/ })).toBeVisible();
  for (let step = 0; step < 8; step++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
});

test('the app contacts no host but its own server', async ({ page, demo, baseURL }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  const { foundation } = await demo.foundation();
  await signIn(page, 'scholar@example.com');
  for (const name of ['Foundations', 'Chat', 'Profile', 'Dashboard']) await tab(page, name).click();
  await page.goto(`/app/foundations/${foundation.id}`);
  await page.waitForLoadState('networkidle');

  expect(urls.some((url) => url.startsWith('ws:'))).toBe(true);
  const hosts = urls.filter((url) => !/^(data|blob):/.test(url)).map((url) => new URL(url).host);
  expect(new Set(hosts)).toEqual(new Set([new URL(baseURL!).host]));
});
