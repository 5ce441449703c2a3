import type { Page, Route } from '@playwright/test';
import { addDays, istanbulDay, type Period } from '@scholarship/domain';
import type { Demo } from '@scholarship/testing/demo';
import { apiCalls, attach, box, button, choose, field, fill, openForm, receipt, shown, stepTab } from './formPage';
import { expect, sampleJpeg, samplePdf, signIn, test, testPassword } from './support';

const openFoundation = (page: Page, period: Period) => page.goto(`/app/foundations/${period.foundationId}`);

async function continueDraft(page: Page, period: Period): Promise<void> {
  await openFoundation(page, period);
  await button(page, /^Continue draft/).click();
}

async function consentAndSubmit(page: Page): Promise<void> {
  await box(page, 'I give my explicit consent').click();
  await box(page, 'I accept the declaration').click();
  await button(page, 'Submit').click();
  await expect(receipt(page)).toBeVisible();
}

test('a new student applies, the foundation’s staff read it, and other staff cannot', async ({
  page,
  openPage,
  demo,
}) => {
  const { staff } = await demo.foundation('Işıltı Deneme Vakfı');
  await demo.period(staff);

  await page.goto('/app/');
  await button(page, 'Create account').click();
  await expect(field(page, 'Full name')).toBeVisible();
  await fill(page, { 'Full name': 'Çağrı Örnek', 'E-mail': 'cagri@example.com' });
  await page.getByLabel('Password', { exact: true }).filter({ visible: true }).fill(testPassword);
  await button(page, 'Create account').click();
  await page.getByRole('tab', { name: 'Foundations' }).click();
  await page.getByPlaceholder('Search foundations').fill('isilti');
  await page.getByText('Işıltı Deneme Vakfı').click();
  await button(page, /^Apply/).click();
  await expect(shown(page, 'Privacy notice')).toBeVisible();
  await button(page, 'Start application').click();

  await expect(field(page, 'Full name')).toHaveValue('Çağrı Örnek');
  await fill(page, { 'National ID': '10000000146', 'Birth date': '15.01.2003', Phone: '0 (500) 000 00 00' });
  await button(page, 'Next').click();
  await fill(page, { University: 'odtü' });
  await button(page, 'Orta Doğu Teknik Üniversitesi').click();
  await expect(field(page, 'Faculty')).toBeFocused();
  await fill(page, { Faculty: 'Mühendislik', GPA: '3,45' }, ['Year 2']);
  await button(page, 'Next').click();
  const family = {
    'Mother’s monthly net income': '0',
    'Father’s monthly net income': '12.500,50 TL',
    'Other monthly net income': '0',
    'Household size': '4',
    'Siblings in education': '1',
  };
  await fill(page, family, ['Together', 'Rented', 'State dormitory']);
  await button(page, 'Next').click();
  await fill(page, { 'Contact’s name': 'Deneme Veli', Relation: 'Anne', 'Contact’s phone': '5300000000' });
  await button(page, 'Next').click();
  await attach(page, 'student_certificate', await samplePdf('Öğrenci Belgesi (İTÜ).pdf'));
  await attach(page, 'transcript', await sampleJpeg('Transkript.jpg'));
  await button(page, 'Next').click();
  await consentAndSubmit(page);

  const [row] = (await staff.api.listForReview({})).items;
  await expect(shown(page, row.reference)).toBeVisible();
  await button(page, 'Go to Dashboard').click();
  await expect(shown(page, 'Işıltı Deneme Vakfı')).toBeVisible();
  await expect(shown(page, /^Submitted$/)).toBeVisible();

  const review = await openPage();
  await review.setViewportSize({ width: 1280, height: 900 });
  await signIn(review, staff);
  await review.getByText('Çağrı Örnek').click();
  for (const answer of ['10000000146', '15 January 2003', '₺12,500.50', '0530 000 00 00']) {
    await expect(shown(review, answer)).toBeVisible();
  }
  const file = review.waitForResponse((response) => response.headers()['content-type'] === 'image/jpeg');
  await review.getByRole('button', { name: 'Transkript.jpg' }).click();
  expect((await file).status()).toBe(200);

  const other = (await demo.foundation()).staff;
  const outsider = await openPage();
  await signIn(outsider, other);
  const refusal = outsider.waitForResponse(`${demo.url}/applications/${row.id}`);
  await outsider.goto(review.url());
  expect((await refusal).status()).toBe(403);
  await expect(shown(outsider, 'This could not be loaded')).toBeVisible();
  await expect(outsider.getByText('10000000146')).toHaveCount(0);
  const { documents } = await staff.api.getApplication({ params: { id: row.id } });
  expect(documents.map((document) => document.mimeType).sort()).toEqual(['application/pdf', 'image/jpeg']);
  await expect(other.api.getDocumentLink({ params: { id: documents[0].id } })).rejects.toThrow(/403/);
});

test('Acceptance 2: Continue draft resumes step 1 with its values after the app was closed', async ({
  page,
  context,
  demo,
}) => {
  const period = await demo.period((await demo.foundation()).staff);
  await signIn(page, await demo.student());
  await openFoundation(page, period);
  await button(page, /^Apply/).click();
  await button(page, 'Start application').click();
  const typed = { 'Full name': 'İpek Deneme', 'National ID': '123', 'Birth date': '15.01.2003', Phone: '0500 000' };
  await fill(page, typed);
  await page.close();

  const reopened = await context.newPage();
  await continueDraft(reopened, period);
  await expect(shown(reopened, 'Step 1 of 6')).toBeVisible();
  for (const [name, value] of Object.entries(typed)) await expect(field(reopened, name)).toHaveValue(value);

  await button(reopened, 'Next').click();
  await expect(shown(reopened, 'The national ID has 11 digits.')).toBeVisible();
  await expect(field(reopened, 'National ID')).toBeFocused();
  await button(reopened, 'Next').click();
  await expect(shown(reopened, 'Step 2 of 6')).toBeVisible();
});

test('Acceptance 3: a missing document disables Submit and its slot is highlighted', async ({ page, demo }) => {
  const period = await demo.period((await demo.foundation()).staff);
  const student = await demo.student();
  const { id } = await demo.draft(student, period, {
    currentStep: 6,
    consentAccepted: true,
    declarationAccepted: true,
  });
  await student.api.attach(id, 'student_certificate', await samplePdf());
  await signIn(page, student);
  await continueDraft(page, period);

  await expect(button(page, /^Transcript/)).toContainText('Add this document.');
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, /^Transcript/).click();
  await expect(page.getByTestId('slot-transcript')).toContainText('Add this document.');
  await expect(page.getByTestId('slot-transcript')).toHaveCSS('border-top-color', 'rgb(215, 45, 32)');
  await expect(page.getByTestId('slot-student_certificate')).not.toContainText('Add this document.');
  await attach(page, 'transcript', await samplePdf());
  await button(page, 'Back to review').click();
  await expect(button(page, 'Submit')).toBeEnabled();
});

test('Acceptance 4: without consent Submit is blocked with the consent message', async ({ page, demo }) => {
  const period = await demo.period((await demo.foundation()).staff, { requiredDocTypes: [] });
  const student = await demo.student();
  await demo.draft(student, period, { currentStep: 6, declarationAccepted: true });
  await signIn(page, student);
  await continueDraft(page, period);

  await expect(shown(page, 'Give your explicit consent to submit.')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await box(page, 'I give my explicit consent').click();
  await expect(button(page, 'Submit')).toBeEnabled();
});

test('Acceptance 10: Renew asks for the enrollment confirmation, and unchecked blocks Submit', async ({
  page,
  demo,
}) => {
  const { staff } = await demo.foundation();
  const student = await demo.student();
  await demo.approved(student, await demo.period(staff), staff);
  const renewal = await demo.period(staff, { title: 'Burs Yenileme', type: 'continuation', requiredDocTypes: [] });
  await signIn(page, student);
  await openFoundation(page, renewal);
  await button(page, /^Renew/).click();
  await button(page, 'Fill from my last application').click();

  await stepTab(page, 6).click();
  await box(page, 'I give my explicit consent').click();
  await box(page, 'I accept the declaration').click();
  await button(page, /^Current enrollment document/).click();
  await expect(shown(page, 'Step 2 of 6')).toBeVisible();
  await expect(page.getByTestId('slot-enrollment')).toBeInViewport();
  await attach(page, 'enrollment', await samplePdf());
  await button(page, 'Back to review').click();

  await expect(button(page, /^Current enrollment document/)).toBeHidden();
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, /Confirm that you are still enrolled/).click();
  await box(page, 'I am still enrolled').click();
  await button(page, 'Back to review').click();
  await button(page, 'Submit').click();
  await expect(receipt(page)).toBeVisible();
});

test('losing the API in mid-form loses nothing', async ({ page, demo }) => {
  const period = await demo.period((await demo.foundation()).staff, { requiredDocTypes: [] });
  const student = await demo.student();
  const { id } = await demo.draft(student, period, { currentStep: 2 });
  await signIn(page, student);
  await continueDraft(page, period);
  await fill(page, { Faculty: 'Hukuk' });
  await expect(shown(page, 'Saved to your account')).toBeVisible();

  await page.route(apiCalls, (route) => route.abort());
  await fill(page, { GPA: '3,9' });
  await button(page, 'Next').click();
  await fill(page, { 'Short statement': 'Bağlantı yokken yazıldı.' });
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Short statement')).toHaveValue('Bağlantı yokken yazıldı.');
  await stepTab(page, 6).click();
  await box(page, 'I give my explicit consent').click();
  await box(page, 'I accept the declaration').click();
  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();

  await page.unrouteAll();
  await expect(shown(page, 'Saved to your account')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(receipt(page)).toBeVisible();
  const { answers } = await student.api.getApplication({ params: { id } });
  expect(answers).toMatchObject({ faculty: 'Hukuk', gpa: '3.90', statement: 'Bağlantı yokken yazıldı.' });
});

async function openReview(page: Page, demo: Demo) {
  const period = await demo.period((await demo.foundation()).staff, { requiredDocTypes: ['transcript'] });
  const student = await demo.student();
  const { id } = await demo.draft(student, period, {
    currentStep: 6,
    consentAccepted: true,
    declarationAccepted: true,
  });
  await student.api.attach(id, 'transcript', await samplePdf());
  await signIn(page, student);
  await openForm(page, period);
  await expect(button(page, 'Change Transcript: 1 file')).toBeVisible();
  return { period, onServer: () => student.api.getApplication({ params: { id } }) };
}

test('a Submit that got no answer says what to do, and a lost reply still ends in the receipt', async ({
  page,
  demo,
}) => {
  const { onServer } = await openReview(page, demo);
  await page.route('**/submit', (route) => route.abort());
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toContainText('tap Submit again');
  expect((await onServer()).status).toBe('draft');

  await page.route('**/submit', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Submit').click();
  await expect(receipt(page)).toBeVisible();
  await expect(shown(page, (await onServer()).reference)).toBeVisible();
});

test('the dashboard says Submitted even when the connection drops right after the receipt', async ({ page, demo }) => {
  const { period } = await openReview(page, demo);
  await page.route('**/submit', async (route) => {
    const response = await route.fetch();
    await page.route(apiCalls, (later) => later.abort());
    await route.fulfill({ response });
  });
  await button(page, 'Submit').click();
  await button(page, 'Go to Dashboard').click();
  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(page.getByTestId(`application-${period.id}`)).toContainText('Submitted');
});

test('a second page that has not arrived holds Submit until it is sent or dismissed', async ({ page, demo }) => {
  const { onServer } = await openReview(page, demo);
  const slot = page.getByTestId('slot-transcript');
  const upload = new Promise<Route>((resolve) => void page.route('**/documents', resolve, { times: 1 }));
  await button(page, /^Change Transcript/).click();
  await choose(slot, await samplePdf('sayfa 2.pdf'));
  const held = await upload;
  await button(page, 'Back to review').click();
  await expect(shown(page, 'sayfa 2.pdf is still uploading.')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();

  await held.abort();
  await expect(shown(page, 'sayfa 2.pdf did not upload.')).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, /did not upload/).click();
  await button(slot, 'Retry').click();
  await button(page, 'Back to review').click();
  await button(page, 'Submit').click();
  await expect(receipt(page)).toBeVisible();
  expect((await onServer()).documents).toHaveLength(2);
});

test('two tabs without the API keep each other’s edits', async ({ page, context, demo }) => {
  const period = await demo.period((await demo.foundation()).staff);
  const student = await demo.student();
  await demo.draft(student, period, { currentStep: 2 });
  await signIn(page, student);
  const other = await context.newPage();
  for (const tab of [page, other]) {
    await continueDraft(tab, period);
    await expect(shown(tab, 'Saved to your account')).toBeVisible();
  }
  await context.route(apiCalls, (route) => route.abort());
  await fill(page, { Faculty: 'Hukuk' });
  await expect(field(other, 'Faculty')).toHaveValue('Hukuk');
  await page.close();
  await fill(other, { GPA: '3,9' });
  await other.reload();
  await expect(field(other, 'Faculty')).toHaveValue('Hukuk');
  await expect(field(other, 'GPA')).toHaveValue('3,9');
});

test('a second application takes at most 15 taps and no typing', async ({ page, demo }) => {
  const student = await demo.student();
  const first = await demo.submitted(student, await demo.period((await demo.foundation()).staff));
  const { staff } = await demo.foundation();
  const period = await demo.period(staff);
  await signIn(page, student);
  await openFoundation(page, period);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await button(page, /^Apply/).click();
  await button(page, 'Fill from my last application').click();
  for (let step = 1; step < 5; step++) await button(page, 'Next').click();
  await button(page, 'Reuse 2 documents').click();
  await expect(stepTab(page, 5)).toHaveAccessibleName('Step 5: Documents, complete');
  await button(page, 'Next').click();
  await expect(box(page, 'I give my explicit consent')).not.toBeChecked();
  await consentAndSubmit(page);

  expect(taps).toBe(11);
  const [{ id }] = (await staff.api.listForReview({})).items;
  expect(await staff.api.getApplication({ params: { id } })).toMatchObject({
    answers: first.answers,
    contactPerson: first.contactPerson,
  });
});

test('a draft stays readable after its period closed, and can be discarded', async ({ page, demo }) => {
  const { staff } = await demo.foundation();
  const period = await demo.period(staff);
  const student = await demo.student();
  await demo.draft(student, period);
  await staff.api.updatePeriod({ params: { id: period.id }, body: { closesAt: addDays(istanbulDay(Date.now()), -1) } });
  await signIn(page, student);
  await openForm(page, period);

  await expect(shown(page, 'Period closed')).toBeVisible();
  await expect(shown(page, 'Mühendislik Fakültesi')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(button(page, 'Submit')).toBeDisabled();

  await button(page, 'Discard draft').click();
  await button(page.getByRole('dialog'), 'Discard draft').click();
  await expect(shown(page, 'No applications yet')).toBeVisible();
  expect((await student.api.listApplications({})).items).toEqual([]);
});
