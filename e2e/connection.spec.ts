import type { Page } from '@playwright/test';
import { documentsStep } from '@scholarship/domain';
import { expect, samplePdf, signIn, test } from './support';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const storedToken = (page: Page) => page.evaluate(() => localStorage.getItem('session-token'));

test('an upload that stops moving fails into Retry after a minute', async ({ page, demo }) => {
  const student = await demo.student();
  const { foundation, staff } = await demo.foundation();
  const period = await demo.period(staff, { requiredDocTypes: ['transcript'] });
  await demo.draft(student, period, { currentStep: documentsStep });
  await page.clock.install();
  await signIn(page, student);
  await page.goto(`/app/foundations/${foundation.id}/apply/${period.id}`);
  const slot = page.getByTestId('slot-transcript');

  await page.route('**/applications/*/documents', () => {});
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose file').click()]);
  await Promise.all([page.waitForRequest('**/applications/*/documents'), chooser.setFiles(await samplePdf('not.pdf'))]);
  await expect(slot.getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward('01:01');
  await expect(button(page, 'Retry')).toBeVisible();
});

test('a sign-out made offline ends the session when the connection returns', async ({ page, context, demo }) => {
  await signIn(page, await demo.student());
  const headers = { Authorization: `Bearer ${await storedToken(page)}` };
  const status = async () => (await fetch(`${demo.url}/me`, { headers })).status;
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(button(page, /^Sign out/)).toBeVisible();

  await context.setOffline(true);
  await button(page, /^Sign out/).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedToken(page)).toBeNull();
  expect(await status()).toBe(200);

  await context.setOffline(false);
  await expect.poll(status).toBe(401);
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('retired-tokens'))).toBe('[]');
});

test('a tab whose session has ended leaves the newer session of another tab alone', async ({ page, demo }) => {
  const student = await demo.student();
  await signIn(page, student);
  const headers = { Authorization: `Bearer ${await storedToken(page)}` };
  await page.evaluate((token) => localStorage.setItem('session-token', token), student.token);

  await fetch(`${demo.url}/auth/logout`, { method: 'POST', headers });
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a screen that an upgrade took away reloads the page, and one that the line lost does not', async ({ page }) => {
  await page.route('**/ResetPassword-*.js', (route) => route.fulfill({ status: 404 }));
  await page.goto('/app/');
  const loads: string[] = [];
  page.on('load', () => loads.push(page.url()));
  await Promise.all([page.waitForResponse('**/app/'), button(page, /^Forgot/).click()]);
  await expect(button(page, 'Retry')).toBeVisible();
  expect(loads).toEqual([]);

  await page.route('**/app/', async (route) => {
    await page.unroute('**/ResetPassword-*.js');
    await route.fulfill({ body: '<script src="/app/_expo/static/js/web/index-newer.js"></script>' });
  });
  await button(page, 'Retry').click();
  await expect(button(page, 'Retry')).toBeHidden();
  await expect.poll(() => loads).toEqual([expect.stringMatching(/\/app\/reset$/)]);
  await expect(page.getByLabel('E-mail').last()).toBeVisible();
});

test('screens that an outage kept from downloading arrive with the connection', async ({ page, context }) => {
  const screen = '**/ResetPassword-*.js';
  await page.route(screen, (route) => route.abort());
  await Promise.all([page.waitForRequest(screen), page.goto('/app/')]);
  await context.setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await page.unroute(screen);
  const [response] = await Promise.all([page.waitForResponse(screen), context.setOffline(false)]);
  expect(response.ok()).toBe(true);
});

test('a screen that is slow to download can be left meanwhile', async ({ page }) => {
  await page.route('**/ResetPassword-*.js', () => {});
  await page.goto('/app/', { waitUntil: 'domcontentloaded' });
  await button(page, /^Forgot/).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
