import type { Locator, Page, Route } from '@playwright/test';
import { documentsStep, limits, type Document } from '@scholarship/domain';
import type { Demo } from '@scholarship/testing/demo';
import type { Account } from '@scholarship/testing/scenes';
import sharp from 'sharp';
import { attach, button, choose, openForm, shown } from './formPage';
import { expect, sampleJpeg, samplePdf, signIn, test } from './support';

const uploads = '**/applications/*/documents';

async function openDocumentsStep(page: Page, demo: Demo, applicant?: Account) {
  const student = applicant ?? (await demo.student());
  const { staff } = await demo.foundation();
  const period = await demo.period(staff);
  const { id } = await demo.draft(student, period, { currentStep: documentsStep });
  await signIn(page, student);
  await openForm(page, period);
  return {
    slot: page.getByTestId('slot-transcript'),
    documents: async () => (await student.api.getApplication({ params: { id } })).documents,
    async stored(document: Document) {
      const { url } = await student.api.getDocumentLink({ params: { id: document.id } });
      return sharp(await (await fetch(url)).arrayBuffer()).metadata();
    },
  };
}

const expectLoaded = (image: Locator) =>
  expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);

test('Acceptance 5: a photo from the camera, rotated and cropped, is attached with a thumbnail', async ({
  page,
  context,
  demo,
}) => {
  await context.grantPermissions(['camera']);
  const { slot, documents, stored } = await openDocumentsStep(page, demo);
  await button(slot, 'Camera').click();
  await button(page, 'Take photo').click();
  await button(page, 'Retake').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await page.getByRole('switch', { name: 'Torch' }).check();
  await button(page, 'Take photo').click();
  await button(page, 'Rotate').click();
  await expect(button(page, 'Rotate')).toBeEnabled();

  const [first, last] = ['Top left corner', 'Bottom right corner'].map((name) => page.getByRole('slider', { name }));
  const places = async () => [await first.boundingBox(), await last.boundingBox()];
  await expect.poll(() => places().then(([from, to]) => to.y - from.y > to.x - from.x)).toBe(true);
  const [from, to] = await places();
  await page.mouse.move(to.x + 22, to.y + 22);
  await page.mouse.down();
  await page.mouse.move(to.x + 22, from.y + 22 + (to.x - from.x) / 2, { steps: 5 });
  await page.mouse.up();
  await button(page, 'Use photo').click();

  await expectLoaded(slot.getByTestId('thumbnail').locator('img'));
  const [photo] = await documents();
  expect(photo).toMatchObject({ docType: 'transcript', mimeType: 'image/jpeg' });
  expect(photo.sizeBytes).toBeLessThanOrEqual(limits.fileBytes);
  const { width, height } = await stored(photo);
  expect(width).toBeGreaterThan(1000);
  expect(width / height).toBeCloseTo(2, 1);
});

test('Acceptance 6: with the camera denied a message is shown, and a chosen PDF still attaches', async ({
  page,
  context,
  demo,
}) => {
  await context.grantPermissions([]);
  const { slot, documents } = await openDocumentsStep(page, demo);
  await button(slot, 'Camera').click();
  await expect(page.getByText('Camera access is turned off')).toBeVisible();
  await choose(page.getByRole('dialog'), await samplePdf('Öğrenci Belgesi (İTÜ).pdf'));
  await expect(button(slot, 'Open Öğrenci Belgesi (İTÜ).pdf')).toBeVisible();
  expect(await documents()).toMatchObject([{ mimeType: 'application/pdf', fileName: 'Öğrenci Belgesi (İTÜ).pdf' }]);
});

test('a 14 MB photo is resized first, then previewed and removed', async ({ page, demo }) => {
  const { slot, documents, stored } = await openDocumentsStep(page, demo);
  const photo = await sampleJpeg('IMG_1.jpg', 4000, 3000);
  const sideways = await sharp(photo.buffer).withMetadata({ orientation: 6 }).toBuffer();
  await choose(slot, { ...photo, buffer: Buffer.concat([sideways], 14_000_000) });
  await button(slot, 'Open IMG_1.jpg').click();
  await expectLoaded(page.getByRole('dialog').getByAltText('IMG_1.jpg'));
  expect(await stored((await documents())[0])).toMatchObject({ width: 1500, height: 2000 });

  await button(page, 'Close').click();
  await button(slot, 'Remove IMG_1.jpg').click();
  await button(page, 'Remove').click();
  await expect(button(slot, 'Open IMG_1.jpg')).toBeHidden();
  expect(await documents()).toEqual([]);
});

test('each unusable file gets its own advice, and no Retry', async ({ page, demo }) => {
  const { slot, documents } = await openDocumentsStep(page, demo);
  const pdf = await samplePdf();
  const jpeg = await sampleJpeg();
  const cases = [
    [{ ...pdf, buffer: Buffer.from('Merhaba') }, 'not a JPEG, PNG or PDF'],
    [{ ...pdf, buffer: Buffer.alloc(0) }, 'This file is empty'],
    [{ ...pdf, buffer: Buffer.concat([pdf.buffer], limits.fileBytes + 1) }, 'larger than 10 MB'],
    [{ ...pdf, buffer: pdf.buffer.subarray(0, 300) }, 'This PDF is damaged'],
    [{ ...jpeg, buffer: Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic') }, 'HEIC'],
    [{ ...jpeg, buffer: jpeg.buffer.subarray(0, jpeg.buffer.length / 2) }, 'This image is damaged'],
  ] as const;
  for (const [file, advice] of cases) {
    await choose(slot, file);
    await expect(slot.getByRole('alert')).toContainText(advice);
  }
  await page.route(uploads, (route) => route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>413</h1>' }));
  await choose(slot, pdf);
  await expect(slot.getByRole('alert')).toContainText('larger than 10 MB');
  await expect(button(slot, 'Retry')).toBeHidden();
  expect(await documents()).toEqual([]);
});

test('an upload can be cancelled, and a failed one retried into exactly one document', async ({ page, demo }) => {
  const { slot, documents } = await openDocumentsStep(page, demo);
  await page.route(uploads, () => {});
  await choose(slot, await samplePdf('yanlış.pdf'));
  await expect(slot.getByRole('progressbar')).toBeVisible();
  await button(slot, 'Cancel upload of yanlış.pdf').click();
  await expect(slot).not.toContainText('yanlış.pdf');

  await page.route(uploads, (route) => route.abort());
  await choose(slot, await samplePdf('doğru.pdf'));
  await expect(button(slot, 'Retry')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await button(slot, 'Retry').click();
  await expect(button(slot, 'Open doğru.pdf')).toBeVisible();
  expect(await documents()).toMatchObject([{ fileName: 'doğru.pdf' }]);
});

test('Next does not wait for an upload, and a refusal that comes later is still shown', async ({ page, demo }) => {
  const { slot } = await openDocumentsStep(page, demo);
  const pdf = await samplePdf();
  await attach(page, 'student_certificate', pdf);
  const upload = new Promise<Route>((resolve) => void page.route(uploads, resolve));
  await choose(slot, pdf);
  const held = await upload;
  await button(page, 'Next').click();
  await expect(shown(page, 'Step 6 of 6')).toBeVisible();
  await held.fulfill({ status: 422, json: { code: 'pdf_locked', message: 'This PDF needs a password.' } });
  await expect(page.getByRole('alert')).toHaveText('Transcript: This PDF needs a password.');
  await expect(button(page, /^Transcript/)).toContainText('Add this document.');
});

test('one tap reuses the documents of an earlier application', async ({ page, demo }) => {
  const student = await demo.student();
  await demo.submitted(student, await demo.period((await demo.foundation()).staff));
  const { slot, documents } = await openDocumentsStep(page, demo, student);
  await button(page, 'Reuse 2 documents').click();
  await expect(slot).toContainText('Added');
  await expect(button(page, /^Reuse/)).toBeHidden();
  expect(await documents()).toHaveLength(2);
});

test('the student answers a request from the application, and sees when staff opened a document', async ({
  page,
  demo,
}) => {
  const [student, { staff }] = await Promise.all([demo.student(), demo.foundation()]);
  const params = { id: (await demo.submitted(student, await demo.period(staff))).id };
  const [first] = (await staff.api.getApplication({ params })).documents;
  await fetch((await staff.api.getDocumentLink({ params: { id: first.id } })).url);
  await staff.api.requestDocument({ params, body: { docType: 'residence', reason: 'Adresinizi doğrulayalım.' } });

  await signIn(page, student);
  await page.goto(`/app/applications/${params.id}`);
  await expect(page.getByText('Opened by the foundation:')).toHaveCount(1);
  const slot = page.getByTestId('slot-residence');
  await expect(slot).toContainText('Adresinizi doğrulayalım.');
  await choose(slot, await samplePdf());
  await expect(page.getByText('Sent to the foundation')).toBeVisible();
  expect((await staff.api.getApplication({ params })).documentRequests[0].answeredAt).not.toBeNull();
});
