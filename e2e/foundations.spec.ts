import type { Locator, Page } from '@playwright/test';
import { addDays, formatDateInput, istanbulDay } from '@scholarship/domain';
import { expect, sampleJpeg, signIn, test } from './support';

const inDays = (days: number) => addDays(istanbulDay(Date.now()), days);
const button = (scope: Page | Locator, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const answer = (page: Page, name: string) => button(page.getByTestId('confirm'), name).click();

async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

test('staff publish a period and an announcement; a follower hears, finds the foundation misspelt and starts a draft', async ({
  page,
  openPage,
  demo,
}) => {
  const [{ foundation, staff }, student] = await Promise.all([
    demo.foundation('Gökkuşağı Öğrenim Vakfı'),
    demo.student(),
  ]);
  await signIn(page, student);
  await page.goto(`/app/foundations/${foundation.id}`);
  await button(page, 'Follow').click();
  await expect(button(page, 'Following')).toBeEnabled();
  await page.goto('/app/dashboard');

  const desk = await openPage();
  await desk.setViewportSize({ width: 1280, height: 800 });
  await signIn(desk, staff);
  await tab(desk, 'Periods').click();
  await button(desk, 'New period').click();
  await fill(desk, {
    Title: 'Bahar Bursu',
    Deadline: formatDateInput(inDays(12)),
    'Monthly amount': '12.500,00 TL',
    'Another document': 'Niyet mektubu',
  });
  await button(desk, 'Publish').click();
  await expect(desk.getByTestId('period')).toContainText(
    /Bahar Bursu.*Open.*12 days left.*₺12,500 a month for 9 months · 3 documents/,
  );
  await tab(desk, 'Announcements').click();
  await button(desk, 'New announcement').click();
  await fill(desk, { Title: 'Başvurular başladı', Text: 'Mülakatlar çevrim içi yapılacak.' });
  await button(desk, 'Publish').click();
  await expect(desk.getByTestId('announcement')).toContainText('Başvurular başladı');

  await button(page, /2 unread/).click();
  await expect(button(page, /Bahar Bursu/)).toBeVisible();
  await expect(button(page, /Başvurular başladı/)).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'Foundations').click();
  await page.getByRole('searchbox').fill('gokusagi');
  await expect(page.getByTestId('foundation-row').first()).toContainText('Gökkuşağı Öğrenim Vakfı');
  await page.getByTestId('foundation-row').first().click();
  await expect(shown(page, 'Niyet mektubu')).toBeVisible();
  await button(page, /^Apply/).click();
  await button(page, 'Start application').click();
  await field(page, 'Full name').fill('Deniz Işık');
  await expect
    .poll(async () => (await student.api.listApplications()).items)
    .toMatchObject([{ foundationId: foundation.id, status: 'draft' }]);
});

test('the period editor names bad input, keeps what was typed and asks before discarding it', async ({
  page,
  demo,
}) => {
  const { staff } = await demo.foundation();
  await signIn(page, staff);
  await tab(page, 'Periods').click();
  await button(page, 'Create the first period').click();
  await fill(page, {
    Title: 'Güz Bursu',
    Deadline: '31.02.2031',
    'Monthly amount': '-5',
    'Number of months': 'dokuz',
  });
  await button(page, 'Publish').click();
  await expect(shown(page, 'Correct the 3 fields')).toBeVisible();
  for (const name of ['Deadline', 'Monthly amount', 'Number of months'])
    await expect(field(page, name)).toHaveAttribute('aria-invalid', 'true');

  await fill(page, { 'Monthly amount': '4500' });
  await expect(shown(page, 'Correct the 2 fields')).toBeVisible();
  await fill(page, { Deadline: inDays(-1), 'Monthly amount': '4500', 'Number of months': '9' });
  await button(page, 'Publish').click();
  await expect(shown(page, 'Correct the field')).toBeVisible();
  await expect(field(page, 'Deadline')).toHaveAccessibleDescription(/before/);

  await button(page, 'Close').click();
  await answer(page, 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue('Güz Bursu');
  await button(page, 'Close').click();
  await answer(page, 'Discard');
  await expect(field(page, 'Title')).toHaveCount(0);
  expect((await staff.api.listPeriods()).items).toEqual([]);
});

test('the first payment month is picked', async ({ page, demo }) => {
  const { staff } = await demo.foundation();
  await demo.period(staff, { firstPaymentMonth: '2040-10', paymentMonths: 3 });
  await signIn(page, staff);
  await tab(page, 'Periods').click();
  await button(page, 'Edit').click();
  await button(page, 'First payment month: October 2040').click();
  await button(page, 'Next year').click();
  await button(page, 'February 2041').click();
  await expect(shown(page, 'Paid from February 2041 to April 2041.')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await staff.api.listPeriods()).items)
    .toMatchObject([{ firstPaymentMonth: '2041-02' }]);
});

test('a period is extended, edited without undoing a colleague, copied and deleted', async ({ page, demo }) => {
  const [{ staff }, student] = await Promise.all([demo.foundation(), demo.student()]);
  const period = await demo.period(staff, { hints: { minGpa: '2,5' } });
  await demo.submitted(student, period);
  await signIn(page, staff);
  await tab(page, 'Periods').click();
  await expect(button(page.getByTestId('period'), /^1\s*Submitted/)).toBeVisible();

  await button(page, 'Extend').click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('period')).toContainText('27 days left');

  await button(page, 'Edit').click();
  await staff.api.updatePeriod({ params: { id: period.id }, body: { monthlyAmount: 6000 } });
  await fill(page, { Title: 'Lisans Bursu' });
  await button(page, 'Save').click();
  await expect(page.getByTestId('period')).toContainText(/Lisans Bursu.*₺6,000/);

  await button(page, 'Copy as a new period').click();
  await expect(field(page, 'Lowest GPA')).toHaveValue('2.50');
  await fill(page, { Title: 'Gelecek Yıl', 'Opening day': inDays(300), Deadline: inDays(330) });
  await button(page, 'Publish').click();
  await expect(page.getByTestId('period')).toHaveText([/Lisans Bursu/, /Gelecek Yıl.*Upcoming.*₺6,000/]);

  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(page.getByTestId('period')).toHaveText([/Lisans Bursu/]);
});

test('the oldest of many announcements can be reached', async ({ page, demo }) => {
  const { staff } = await demo.foundation();
  for (let n = 1; n <= 51; n++) await staff.api.createAnnouncement({ body: { title: `Duyuru ${n}`, body: 'Metin' } });
  await signIn(page, staff);
  await tab(page, 'Announcements').click();
  const scrollTo = (target: Locator) =>
    expect(async () => {
      await page.getByTestId('announcement').last().scrollIntoViewIfNeeded();
      await expect(target).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  await scrollTo(page.getByText('Duyuru 2', { exact: true }));
  await button(page, 'Show more').click();
  await scrollTo(page.getByText('Duyuru 1', { exact: true }));
});

test('a save over a colleague’s wording is stopped once, and shows theirs', async ({ page, demo }) => {
  const { foundation, staff } = await demo.foundation();
  const params = { id: foundation.id };
  await signIn(page, staff);
  await tab(page, 'Info').click();
  await fill(page, { About: 'Benim metnim' });
  await staff.api.updateFoundation({ params, body: { about: 'Onun metni', address: 'Kadıköy' } });
  await button(page, 'Save').click();
  await expect(field(page, 'About')).toHaveAccessibleDescription(/Onun metni/);
  await expect(field(page, 'Address')).toHaveValue('Kadıköy');
  await button(page, 'Save').click();
  await expect
    .poll(() => staff.api.getFoundation({ params }))
    .toMatchObject({ about: 'Benim metnim', address: 'Kadıköy' });
});

test('an announcement is edited and deleted', async ({ page, demo }) => {
  const { staff } = await demo.foundation();
  await staff.api.createAnnouncement({ body: { title: 'Sonuçlar', body: 'Cuma günü' } });
  await signIn(page, staff);
  await tab(page, 'Announcements').click();
  await button(page, 'Edit').click();
  await fill(page, { Text: '<b>Pazartesi</b> günü' });
  await button(page, 'Save').click();
  await expect(page.getByTestId('announcement')).toContainText('<b>Pazartesi</b> günü');
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(shown(page, 'No announcements yet')).toBeVisible();
});

test('staff edit and preview their page, are asked before leaving it unsaved, and set a logo', async ({
  page,
  demo,
}) => {
  const { foundation, staff } = await demo.foundation();
  const saved = () => staff.api.getFoundation({ params: { id: foundation.id } });
  await signIn(page, staff);
  await tab(page, 'Info').click();
  await fill(page, { About: 'Kırk yıldır burs veriyoruz.', Website: 'vakif example' });
  await button(page, 'Preview').click();
  await expect(page.getByRole('dialog')).toContainText('Kırk yıldır burs veriyoruz.');
  await button(page, 'Close').click();

  await tab(page, 'Periods').click();
  await answer(page, 'Keep editing');
  await tab(page, 'Privacy').click();
  await fill(page, { 'Months to keep an application': '36' });
  await button(page, 'Save').click();
  await expect(field(page, 'Website')).toHaveAttribute('aria-invalid', 'true');
  await fill(page, { Website: 'vakif.example' });
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
  expect(await saved()).toMatchObject({
    about: 'Kırk yıldır burs veriyoruz.',
    website: 'https://vakif.example',
    retentionMonths: 36,
    privacyNotice: '',
  });

  const choose = async (file: { name: string; mimeType: string; buffer: Buffer }) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add logo').click();
    await (await chooser).setFiles(file);
  };
  await choose({ name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('not an image') });
  await expect(page.getByRole('alert').filter({ hasText: /JPEG/ })).toBeVisible();
  expect((await saved()).logoUrl).toBeNull();
  await choose(await sampleJpeg());
  await expect(button(page, 'Change logo')).toBeVisible();
  expect((await saved()).logoUrl).toContain('/logo');
});

test('a colleague is invited, joins and is removed', async ({ page, demo }) => {
  const { staff } = await demo.foundation();
  const email = `new-${staff.email}`;
  await signIn(page, staff);
  await tab(page, 'Info').click();
  await tab(page, 'Colleagues').click();
  await fill(page, { 'Colleague’s e-mail': ` ${email.toUpperCase()} ` });
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'Invited, valid until')).toBeVisible();

  const token = await demo.mailed(email, /\/invite\/([\w-]+)/);
  await staff.api.acceptInvite({ body: { token, email, password: staff.password, fullName: 'Selin Aksoy' } });
  await page.reload();
  await tab(page, 'Colleagues').click();
  await button(page, 'Remove Selin Aksoy').click();
  await answer(page, 'Remove');
  await expect(page.getByText(email)).toHaveCount(0);
  await expect(demo.account(email)).rejects.toThrow('401');
});
