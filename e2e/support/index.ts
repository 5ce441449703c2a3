import { test as base, expect, type Page } from '@playwright/test';
import { startDemo, type Demo } from '@scholarship/testing/demo';
import { testPassword } from '@scholarship/testing/scenes';
import { cp } from 'node:fs/promises';

export { expect };
export { sampleJpeg, samplePdf } from '@scholarship/server/demo/files';
export { testPassword };

export const test = base.extend<{ openPage: () => Promise<Page> }, { demo: Demo }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use, { workerIndex }) => {
      const seeded = process.env.SEEDED_DATA_DIR!;
      await cp(seeded, `${seeded}-${workerIndex}`, { recursive: true });
      const demo = await startDemo(`${seeded}-${workerIndex}`);
      await use(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ demo }, use) => use(demo.url),
  /** Another person's browser, sharing nothing with `page`. */
  openPage: async ({ browser }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const page = await browser.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

/** Signs in through the form, in either language. */
export async function signIn(page: Page, account: string | { email: string }, password = testPassword): Promise<void> {
  const button = page.getByRole('button', { name: /^(Sign in|Giriş yap)$/ });
  await page.goto('/app/');
  await page.getByLabel(/^(E-mail|E-posta)$/).fill(typeof account === 'string' ? account : account.email);
  await page.getByLabel(/^(Password|Şifre)$/).fill(password);
  await button.click();
  await expect(page.getByLabel(/^(Password|Şifre)$/)).toBeHidden();
}

/** Sets the browser's own font size to a multiple of the usual one. The app reads it when it loads. */
export async function setTextSize(page: Page, scale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
