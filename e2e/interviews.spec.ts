import type { Page } from '@playwright/test';
import { addDays, formatDay, istanbulDay, istanbulInstant } from '@scholarship/domain';
import type { Demo } from '@scholarship/testing/demo';
import ExcelJS from 'exceljs';
import ICAL from 'ical.js';
import { readFile } from 'node:fs/promises';
import { expect, signIn, test } from './support';

const day = addDays(istanbulDay(Date.now()), 5);
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const dialog = (page: Page) => page.getByRole('dialog').last();
const row = (page: Page, name: string) => page.getByTestId('applicant').filter({ hasText: name });

async function foundationWith(demo: Demo, ...names: string[]) {
  const { staff } = await demo.foundation();
  const period = await demo.period(staff, { requiredDocTypes: [], firstPaymentMonth: '2040-10', paymentMonths: 2 });
  const applicants = [];
  for (const name of names) {
    const student = await demo.student(name);
    applicants.push({ ...student, id: (await demo.submitted(student, period)).id });
  }
  return { staff, applicants };
}

async function openOwnApplication(page: Page, applicant: { email: string; id: string }) {
  await signIn(page, applicant);
  await page.goto(`/app/applications/${applicant.id}`);
  await expect(page.getByTestId('application-status')).toBeVisible();
}

async function openOnBothSides(demo: Demo, officer: Page, student: Page) {
  const { staff, applicants } = await foundationWith(demo, 'Çağrı Işık');
  await openOwnApplication(student, applicants[0]!);
  await signIn(officer, staff);
  await row(officer, 'Çağrı Işık').getByRole('button').click();
}

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return file.path();
}

async function calendarEvent(page: Page) {
  const text = await readFile(await download(page, 'Add to calendar'), 'utf8');
  return new ICAL.Event(new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent')!);
}

test('Acceptance 7: starting review reaches the student’s open screen as a notice and a timeline event', async ({
  demo,
  page,
  openPage,
}) => {
  const student = await openPage();
  await openOnBothSides(demo, page, student);
  await expect(student.getByTestId('timeline')).not.toContainText('Under review');
  await button(page, 'Start review').click();

  await expect(student.getByTestId('timeline')).toContainText('Under review');
  await student.goto('/app/notices');
  await expect(student.getByRole('button', { name: /New status: Under review/ })).toBeVisible();
});

test.describe('staff in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('Acceptance 8: an interview set for 14:00 shows its date and place to the student, until it is cancelled', async ({
    demo,
    page,
    openPage,
  }) => {
    const student = await openPage();
    await openOnBothSides(demo, page, student);
    await button(page, 'Invite to interview').click();
    await page.getByLabel('Date', { exact: true }).fill(addDays(day, -10));
    await page.getByLabel('Time', { exact: true }).fill('14.00');
    await page.getByLabel('Place', { exact: true }).fill('Vakıf Merkezi');
    await button(page, 'Send invitation').click();
    await expect(page.getByText('This time has passed')).toBeVisible();
    await page.getByLabel('Date', { exact: true }).fill(day);
    await button(page, 'Send invitation').click();

    for (const shown of [formatDay(day, 'en', 'full'), '14:00', 'Vakıf Merkezi']) {
      await expect(student.getByTestId('interview')).toContainText(shown);
      await expect(page.getByTestId('staff-interview')).toContainText(shown);
    }
    expect((await calendarEvent(student)).startDate.toString()).toBe(`${day}T11:00:00Z`);

    await button(page, 'Cancel interview').click();
    await page.getByTestId('confirm').getByRole('button', { name: 'Cancel interview' }).click();
    await expect(student.getByText(/^It was set for .*A new date will follow/s)).toBeVisible();
    await button(page, 'Set a new date').click();
    await button(page, 'Use the last place: Vakıf Merkezi').click();
    await expect(page.getByLabel('Place', { exact: true })).toHaveValue('Vakıf Merkezi');
  });
});

test('a batch is invited, one student declines, and their move reaches their screen and calendar', async ({
  demo,
  page,
  openPage,
}) => {
  const { staff, applicants } = await foundationWith(demo, 'Ayşe Çınar', 'Berk Işık', 'Cem Zeytin');
  await signIn(page, staff);
  await page.getByRole('radio', { name: 'Name' }).click();
  await button(page, 'Select all 3').click();
  await button(page, 'Invite to interview').click();
  await page.getByLabel('Add another day').fill(day);
  await page.getByLabel('Until', { exact: true }).fill('10');
  await page.getByLabel('Place', { exact: true }).fill('Vakıf Merkezi');
  await button(page, 'Preview').click();
  await expect(page.getByText('Too few slots: 1 more needed')).toBeVisible();
  await expect(button(page, 'Send 3 invitations')).toBeDisabled();
  await button(page, 'Change the plan').click();
  await page.getByLabel('Until', { exact: true }).fill('12');
  await button(page, 'Preview').click();
  await expect(page.getByTestId('assignment')).toContainText([/09:00Ayşe/, /09:30Berk/, /10:00Cem/]);
  await button(page, 'Send 3 invitations').click();
  await expect(page.getByTestId('agenda-entry')).toHaveCount(3);

  const student = await openPage();
  await openOwnApplication(student, applicants[1]!);
  const before = await calendarEvent(student);
  await button(student, 'I can’t').click();
  await student.getByLabel('Reason').fill('Sabah sınavım var');
  await button(student, 'Send reply').click();
  await expect(student.getByText('You said you can’t attend')).toBeVisible();

  await page.reload();
  await page.getByRole('radio', { name: /Can’t attend/ }).click();
  await expect(page.getByTestId('agenda-entry')).toContainText(['Sabah sınavım var']);
  await button(page, 'Move Berk Işık').click();
  await page.getByLabel('Time', { exact: true }).fill('10:15');
  await button(page, 'Save and notify').click();
  await expect(page.getByText('Cem Zeytin has an interview at 10:00.')).toBeVisible();
  await button(page, 'Choose another time').click();
  await page.getByLabel('Time', { exact: true }).fill('15:30');
  await button(page, 'Save and notify').click();

  await expect(student.getByTestId('interview')).toContainText('15:30');
  await expect(student.getByText('Will you attend?')).toBeVisible();
  const after = await calendarEvent(student);
  expect([after.uid, after.startDate.toJSDate()]).toEqual([before.uid, istanbulInstant(day, '15:30')]);
  expect(after.sequence).toBeGreaterThan(before.sequence);
});

test('a decision on an application that a colleague has decided is refused, and the screen catches up', async ({
  demo,
  page,
}) => {
  const { staff, applicants } = await foundationWith(demo, 'Ayşe Çınar', 'Berk Işık');
  await signIn(page, staff);
  await row(page, 'Berk Işık').getByRole('button').click();
  await button(page, 'Next application').click();
  await expect(page.getByRole('heading', { name: 'Ayşe Çınar' })).toBeVisible();
  await button(page, 'Start review').click();
  await button(page, 'Approve').click();
  await staff.api.changeStatus({ params: { id: applicants[0]!.id }, body: { from: 'under_review', to: 'rejected' } });
  await dialog(page).getByRole('button', { name: 'Approve' }).click();

  await expect(dialog(page)).toContainText('The status has changed to “Rejected”');
  await dialog(page).getByRole('button', { name: 'Close' }).click();
  await expect(button(page, 'Approve')).toHaveCount(0);
});

test('Next reads on past the list’s first page', async ({ demo, page }) => {
  const names = Array.from({ length: 52 }, (_, n) => `Aday ${'abcdefgh'[n >> 3]}${'abcdefgh'[n % 8]}`);
  const { staff } = await foundationWith(demo, ...names);
  await signIn(page, staff);
  await row(page, names.pop()!).getByRole('button').click();
  for (const name of names.reverse()) {
    await button(page, 'Next application').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expect(button(page, 'Next application')).toBeDisabled();
});

test('a bulk approval reports each row, and the schedule it creates can be edited', async ({ demo, page }) => {
  const { staff, applicants } = await foundationWith(demo, 'Ayşe Çınar', 'Berk Işık');
  const [scholar, leaver] = applicants;
  await signIn(page, staff);
  await button(page, 'Select all 2').click();
  await button(page, 'Change status').click();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await leaver!.api.withdrawApplication({ params: { id: leaver!.id } });
  await button(page, 'Approve (2)').click();
  await expect(dialog(page)).toContainText(/1 of 2 changed.*Berk Işık.*Not changed.*Ayşe Çınar.*Changed/);
  await button(page, 'Done').click();

  await row(page, 'Ayşe Çınar').getByRole('button').click();
  await button(page, 'Edit schedule').click();
  await page.getByRole('textbox', { name: 'October 2040' }).fill('12.500,50');
  await page.getByRole('group', { name: 'October 2040' }).getByRole('checkbox').click();
  await button(page, 'Remove: November 2040').click();
  await button(page, 'Add a month').click();
  await expect(button(page, 'October 2040')).toBeDisabled();
  await button(page, 'December 2040').click();
  await page.getByRole('textbox', { name: 'December 2040' }).fill('-1');
  await button(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'December 2040' })).toHaveAttribute('aria-invalid', 'true');
  await page.getByRole('textbox', { name: 'December 2040' }).fill('4500');
  await button(page, 'Save').click();
  await expect(page.getByTestId('payments')).toContainText('₺12,500.50');
  expect((await scholar!.api.listPayments({ params: { id: scholar!.id } })).items).toMatchObject([
    { month: '2040-10', amount: 12500.5, state: 'paid' },
    { month: '2040-12', amount: 4500, state: 'pending' },
  ]);
});

test('two people editing one schedule both keep their changes', async ({ demo, page }) => {
  const { staff, applicants } = await foundationWith(demo, 'Ayşe Çınar');
  const params = { id: applicants[0]!.id };
  await staff.api.changeStatuses({ body: { items: [{ ...params, from: 'submitted' }], to: 'approved' } });
  await signIn(page, staff);
  await row(page, 'Ayşe Çınar').getByRole('button').click();
  await button(page, 'Edit schedule').click();
  await page.getByRole('textbox', { name: 'November 2040' }).fill('5.000');
  const items = [
    { month: '2040-10', amount: 4500, state: 'paid' as const },
    { month: '2040-11', amount: 4500 },
  ];
  await staff.api.replacePayments({ params, body: { items } });
  await button(page, 'Save').click();

  await expect(dialog(page)).toContainText('This changed while you were editing.');
  await expect(page.getByRole('group', { name: 'October 2040' }).getByRole('checkbox')).toBeChecked();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await staff.api.listPayments({ params })).items)
    .toMatchObject([items[0]!, { month: '2040-11', amount: 5000 }]);
});

test('a search narrows the list and its export; notes and a document request reach only whom they should', async ({
  demo,
  page,
  openPage,
}) => {
  const { staff, applicants } = await foundationWith(demo, 'Çağrı Işık', 'Cem Zeytin');
  await signIn(page, staff);
  await page.getByRole('searchbox').fill('cagri');
  await expect(page.getByText('1 application', { exact: true })).toBeVisible();
  const [sheet] = (await new ExcelJS.Workbook().xlsx.readFile(await download(page, 'Export'))).worksheets;
  expect(sheet!.rowCount).toBe(2);
  expect(sheet!.getRow(2).values).toContain('Çağrı Işık');

  await row(page, 'Çağrı Işık').getByRole('button').click();
  await page.getByRole('tab', { name: 'Process' }).click();
  await button(page, 'Edit notes').click();
  await page.getByLabel('Note to the student').fill('Sonuçlar cuma günü açıklanacak');
  await page.getByLabel('Internal note').fill('Kurulda konuşulacak');
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, 'Request a document').click();
  await page.getByLabel('Reason').fill('Belgenin tarihi eski');
  await button(page, 'Send request').click();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();

  const student = await openPage();
  await openOwnApplication(student, applicants[0]!);
  await expect(student.getByText('Sonuçlar cuma günü açıklanacak')).toBeVisible();
  await expect(student.getByText('Belgenin tarihi eski')).toBeVisible();
  await expect(student.getByText('Kurulda konuşulacak')).toHaveCount(0);

  await page.getByRole('button', { name: /^Withdraw request/ }).click();
  await page.getByTestId('confirm').getByRole('button', { name: 'Withdraw request' }).click();
  await expect(student.getByTestId('timeline')).toContainText('Document request withdrawn');
  await expect(student.getByText('Belgenin tarihi eski')).toHaveCount(0);
});
