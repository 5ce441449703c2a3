import { test, type Page } from '@playwright/test';
import { addDays, formatDateInput, istanbulDay } from '@scholarship/domain';
import { runningAt, startCommand, type Command } from '@scholarship/testing/command';
import { mailed } from '@scholarship/testing/outbox';
import { createScenes } from '@scholarship/testing/scenes';
import { expect, samplePdf, testPassword } from './support';

const inviteLink = /(http\S+\/invite\/[\w-]+)/;
const inDays = (days: number) => formatDateInput(addDays(istanbulDay(Date.now()), days));
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
}

let serve: Command;
test.afterEach(() => serve.stop());
test.use({ locale: 'tr-TR', viewport: { width: 1280, height: 800 } });

test('from an empty server to a paid instalment, in Turkish', async ({ page: operator, browser }, { outputDir }) => {
  serve = startCommand(['serve'], { DATA_DIR: outputDir });
  const site = {
    url: await serve.printed(runningAt),
    fetch,
    moderatorEmail: 'moderator@example.com',
    mailed: (address: string, pattern: RegExp) => mailed(outputDir, address, pattern),
    pdf: samplePdf,
  };
  const scenes = createScenes(site);

  await operator.goto(await serve.printed(inviteLink));
  await fill(operator, { 'Ad soyad': 'Deneme Moderatör', 'E-posta': site.moderatorEmail, Şifre: testPassword });
  await press(operator, 'Daveti kabul et');
  await tab(operator, 'Vakıf ekle');
  await fill(operator, { 'Vakıf adı': 'Deneme Vakfı', 'Görevlinin e-postası': 'staff@example.com' });
  await press(operator, 'Ekle ve davet et');

  const officer = await browser.newPage();
  await officer.goto(await site.mailed('staff@example.com', inviteLink));
  await fill(officer, { 'Ad soyad': 'Deneme Görevli', Şifre: testPassword });
  await press(officer, 'Daveti kabul et');
  await press(officer, 'Dönemlere git');
  await press(officer, 'İlk dönemi oluştur');
  await fill(officer, { Başlık: 'Lisans Bursu', 'Son gün': inDays(20), 'Aylık tutar': '4.500' });
  await press(officer, 'Yayımla');
  await expect(officer.getByTestId('period')).toContainText('Lisans Bursu');

  const [staff, student] = [await scenes.account('staff@example.com'), await scenes.student('Çağrı Işık')];
  const { id } = await scenes.submitted(student, (await staff.api.listPeriods()).items[0]!);

  await tab(officer, 'Başvurular');
  await officer.getByTestId('applicant').getByRole('button').click();
  await press(officer, 'Mülakata çağır');
  await fill(officer, { Tarih: inDays(5), Saat: '14.30', Yer: 'Vakıf Merkezi' });
  await press(officer, 'Daveti gönder');
  await expect(officer.getByTestId('staff-interview')).toContainText('14:30');
  await press(officer, 'Onayla');
  await officer.getByRole('dialog').getByRole('button', { name: 'Onayla' }).click();
  await press(officer, 'Planı düzenle');
  await expect(officer.getByTestId('staff-interview')).toHaveCount(0);
  await officer.getByRole('checkbox', { name: 'Ödendi' }).first().click();
  await press(officer, 'Kaydet');

  await expect(officer.getByTestId('payments')).toContainText('Ödendi');
  const { items } = await student.api.listPayments({ params: { id } });
  expect(items.map(({ amount, state }) => [amount, state])).toEqual([
    [4500, 'paid'],
    ...Array(8).fill([4500, 'pending']),
  ]);
  await officer.close();
});
