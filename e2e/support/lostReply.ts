import type { Page } from '@playwright/test';

/** The next write to `path` reaches the server, and the connection breaks before its reply. */
export async function loseReply(page: Page, path: string): Promise<void> {
  let lost = false;
  await page.route(
    (url) => url.pathname === path,
    async (route) => {
      if (lost || route.request().method() === 'GET') return route.fallback();
      lost = true;
      await route.fetch();
      await route.abort();
    },
  );
}
