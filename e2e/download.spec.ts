import { expect, test } from './support';

test('the scripts that every visit starts with are compressed, cacheable and at most 400 kB', async ({ request }) => {
  const page = await (await request.get('/app/')).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  expect(scripts).not.toEqual([]);
  let bytes = 0;
  for (const path of scripts) {
    const headers = (await request.get(path, { headers: { 'Accept-Encoding': 'gzip' } })).headers();
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
    bytes += Number(headers['content-length']);
  }
  expect(bytes).toBeLessThanOrEqual(400_000);
});

test('a first visit whose scripts do not arrive shows the name and, later, a way to try again', async ({ page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/app/');
  await expect(page.getByText('BURS TAKİP')).toBeVisible();
  const retry = page.getByRole('link', { name: 'Try again' });
  await expect(retry).toBeHidden();

  await page.locator('a').evaluate((link) => link.getAnimations().forEach((wait) => wait.finish()));
  await page.unroute('**/*.js');
  await retry.click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
});
