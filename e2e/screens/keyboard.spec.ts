import { expect, setTextSize, signIn, test } from '../support';

test('a dialog takes the focus, keeps it, and gives it back on Escape', async ({ page, demo }) => {
  await signIn(page, await demo.student());
  await page.getByRole('tab', { name: 'Profile' }).press('Space');
  await expect(page).toHaveTitle('Profile · Scholarship Tracker');
  const opener = page.getByRole('button', { name: /Change password/ });
  await opener.press('Enter');
  const dialog = page.getByRole('dialog', { name: 'Change password' });
  await expect(dialog.locator(':focus')).toBeVisible();
  for (const key of [...Array(8).fill('Tab'), ...Array(8).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(dialog.locator(':focus')).toBeVisible();
  }

  await dialog.getByLabel('Current password').fill('typed');
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('confirm').locator(':focus')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(dialog.getByLabel('Current password')).toBeFocused();

  await dialog.getByLabel('Current password').clear();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
  await expect(opener).toHaveCSS('outline-style', 'auto');
});

test('text follows the browser’s font size', async ({ page }) => {
  await setTextSize(page, 2);
  await page.goto('/app/');
  await expect(page.getByText('Password', { exact: true })).toHaveCSS('font-size', '28px');
});
