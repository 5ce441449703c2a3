import { mkdir, readFile, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { jest } from '@jest/globals';
import { limits } from '@scholarship/domain';
import { blank, pdfOfSize, pdfUnpackingTo, photo, pngClaiming } from '@scholarship/testing/drills/heavyFiles';
import sharp from 'sharp';
import { sampleJpeg, samplePdf } from '../src/demo/files';
import { storeBytes, sweepFiles } from '../src/documents/storage';
import { eventually, useServer } from './support';
import { draftWithSlots, filesFolder, storedFiles, uploadForm } from './support/uploads';

const t = useServer({ logLevel: 'silent' });
const pdf = (await samplePdf()).buffer;
const jpeg = (await sampleJpeg()).buffer;
const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'.padEnd(200, '\0'), 'latin1');
const png = await sharp(jpeg).png().toBuffer();

async function encryptedPdf(passwords) {
  const document = await PDFDocument.load(pdf);
  document.encrypt(passwords);
  return Buffer.from(await document.save());
}

describe('what is accepted', () => {
  test('a PDF is known by its bytes, kept byte for byte, and unreadable on disk', async () => {
    const draft = await draftWithSlots(t);
    const { body } = await draft.upload(pdf, { name: 'scan.jpg' });
    expect(body).toMatchObject({ mimeType: 'application/pdf', sizeBytes: pdf.length, fileName: 'scan.pdf' });
    expect((await draft.download(body)).equals(pdf)).toBe(true);
    expect((await readFile(path.join(filesFolder(t), body.storageId))).includes('%PDF')).toBe(false);
  });

  test('a sideways 4000×3000 photo is stored upright at 1500×2000, without its location', async () => {
    const draft = await draftWithSlots(t);
    const sideways = await blank(4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });
    const before = await storedFiles(t);
    const { body } = await draft.upload(sideways);
    const stored = await sharp(await draft.download(body)).metadata();
    expect([stored.width, stored.height, stored.exif, stored.orientation]).toEqual([1500, 2000, undefined, undefined]);
    expect(await storedFiles(t)).toEqual([...before, body.storageId].sort());
  });

  test('a small image is not enlarged, and a PNG stays one', async () => {
    const draft = await draftWithSlots(t);
    const { body } = await draft.upload(await blank(800, 600).png().toBuffer());
    expect(await sharp(await draft.download(body)).metadata()).toMatchObject({
      format: 'png',
      width: 800,
      height: 600,
    });
  });

  test('a PDF that only restricts printing passes', async () => {
    const draft = await draftWithSlots(t);
    const restricted = await encryptedPdf({ ownerPassword: 'owner', permissions: { printing: false } });
    expect((await draft.upload(restricted)).body.sizeBytes).toBe(restricted.length);
  });

  test('exactly the limit passes', async () => {
    const draft = await draftWithSlots(t);
    expect((await draft.upload(await pdfOfSize(limits.fileBytes))).body.sizeBytes).toBe(limits.fileBytes);
  });

  test.each(['NFC', 'NFD'])('a Turkish name in %s uploads and downloads under that name', async (form) => {
    const name = 'Öğrenci Belgesi (İTÜ).pdf';
    const draft = await draftWithSlots(t);
    const { body } = await draft.upload(pdf, { name: name.normalize(form) });
    const reply = await fetch((await draft.student.api.getDocumentLink({ params: { id: body.id } })).url);
    await reply.arrayBuffer();
    expect(body.fileName).toBe(name);
    expect(decodeURIComponent(reply.headers.get('content-disposition'))).toBe(`inline; filename*=UTF-8''${name}`);
  });
});

describe('what is refused leaves nothing behind', () => {
  test.each([
    ['text named .pdf', () => Buffer.from('Merhaba'), 415, /not a JPEG, PNG or PDF/],
    ['HEIC', () => heic, 415, /HEIC.*JPEG/],
    ['an empty file', () => Buffer.alloc(0), 422, /empty/],
    ['a cut-off JPEG', () => jpeg.subarray(0, jpeg.length / 2), 422, /image is damaged/],
    ['a cut-off PNG', () => png.subarray(0, png.length / 2), 422, /image is damaged/],
    ['a cut-off PDF', () => pdf.subarray(0, pdf.length / 2), 422, /PDF is damaged/],
    ['a PDF with no pages', () => Buffer.from('%PDF-1.7\n%%EOF'), 422, /PDF is damaged/],
    ['a locked PDF', () => encryptedPdf({ userPassword: 'gizli', ownerPassword: 'owner' }), 422, /needs a password/],
    ['one byte over the limit', () => pdfOfSize(limits.fileBytes + 1), 413, /larger than 10 MB/],
    ['too many pixels', () => photo(11_000, 11_000), 413, /120 megapixels/],
    ['a huge interlaced PNG', () => pngClaiming(10_000, 10_000, { interlaced: true }), 413, /25 megapixels/],
    ['a PNG a million pixels wide', () => pngClaiming(1e6, 100), 413, /20000 pixels wide/],
    ['a small PDF that unpacks to a great size', () => pdfUnpackingTo(100), 422, /too complex/],
  ])('%s', async (_name, make, status, message) => {
    const draft = await draftWithSlots(t);
    const before = await storedFiles(t);
    const headers = { 'Accept-Language': 'en' };
    const answer = await draft.student.try.uploadDocument({
      params: draft.params,
      body: uploadForm(await make()),
      headers,
    });
    expect([answer.status, answer.body.message]).toEqual([status, expect.stringMatching(message)]);
    expect([await draft.documents(), await storedFiles(t)]).toEqual([[], before]);
  });

  test('a type that was not asked for, no type, no file, two files, JSON', async () => {
    const { student, params, upload } = await draftWithSlots(t);
    const before = await storedFiles(t);
    const [noFile, twoFiles] = [uploadForm(pdf), uploadForm(pdf)];
    noFile.delete('file');
    twoFiles.append('file', new Blob([pdf]), 'second.pdf');
    const answers = [await upload(pdf, { docType: 'residence' }), await upload(pdf, { docType: ' ' })];
    for (const body of [noFile, twoFiles, {}]) answers.push(await student.try.uploadDocument({ params, body }));
    expect(answers.map((answer) => answer.status)).toEqual([422, 422, 400, 400, 400]);
    expect(await storedFiles(t)).toEqual(before);
  });

  test('a sixth file in a slot, also when all six arrive together', async () => {
    const draft = await draftWithSlots(t);
    const before = await storedFiles(t);
    const answers = await Promise.all(Array.from({ length: 6 }, () => draft.upload(pdf)));
    expect(answers.flatMap((answer) => answer.body.code ?? [])).toEqual(['slot_full']);
    expect(await storedFiles(t)).toHaveLength(before.length + 5);
  });
});

describe('interruptions', () => {
  test('a connection lost mid-upload leaves nothing, and any number of retries make one document', async () => {
    const draft = await draftWithSlots(t);
    const before = await storedFiles(t);
    const whole = new Response(uploadForm(await pdfOfSize(2_000_000), { uploadId: 'once' }));
    const headers = {
      Authorization: `Bearer ${draft.student.token}`,
      'Content-Type': whole.headers.get('content-type'),
    };
    const sending = request(`${t.url}/applications/${draft.params.id}/documents`, { method: 'POST', headers });
    sending.on('error', () => {}).write(Buffer.from(await whole.arrayBuffer()).subarray(0, 1_000_000));
    await eventually('the upload to start', async () => (await storedFiles(t)).length > before.length);
    sending.destroy();
    await eventually('the partial file to go', async () => (await storedFiles(t)).length === before.length);
    expect(await draft.documents()).toEqual([]);

    const retries = await Promise.all([1, 2, 3].map(() => draft.upload(pdf, { uploadId: 'once' })));
    expect(await draft.documents()).toHaveLength(1);
    expect(new Set(retries.map((retry) => retry.body.id)).size).toBe(1);
    expect(await storedFiles(t)).toHaveLength(before.length + 1);
  });

  test('a commit whose answer is lost keeps its file', async () => {
    const draft = await draftWithSlots(t);
    const transaction = t.ctx.db.transaction.bind(t.ctx.db);
    const lost = Object.assign(new Error(), { code: 'ECONNRESET' });
    const spy = jest.spyOn(t.ctx.db, 'transaction');
    spy.mockImplementationOnce((work) => transaction(work).then(() => Promise.reject(lost)));
    expect((await draft.upload(pdf, { uploadId: 'once' })).status).toBe(503);
    spy.mockRestore();
    const { body } = await draft.upload(pdf, { uploadId: 'once' });
    expect(await draft.documents()).toHaveLength(1);
    expect((await draft.download(body)).equals(pdf)).toBe(true);
  });

  test('a folder that cannot be written gives 503, and uploads resume once it can', async () => {
    const draft = await draftWithSlots(t);
    const folder = filesFolder(t);
    await mkdir(folder, { recursive: true });
    await rename(folder, `${folder}-aside`);
    await writeFile(folder, '');
    const answer = await draft.upload(await pdfOfSize(2_000_000));
    await rm(folder);
    await rename(`${folder}-aside`, folder);
    expect([answer.status, answer.body.code]).toEqual([503, 'storage_unavailable']);
    expect((await draft.upload(pdf)).body.docType).toBe('transcript');
  });

  test('a file changed on disk is never served', async () => {
    const draft = await draftWithSlots(t);
    const { body } = await draft.upload(pdf);
    const file = path.join(filesFolder(t), body.storageId);
    await writeFile(file, (await readFile(file)).fill(0, 20, 30));
    expect(JSON.parse(await draft.download(body)).code).toBe('file_unreadable');
  });

  test('the sweep takes old files without a row, and nothing else', async () => {
    const { body } = await (await draftWithSlots(t)).upload(pdf);
    const [orphan, inFlight] = [await storeBytes(t.ctx, pdf), await storeBytes(t.ctx, pdf)];
    for (const name of [orphan, body.storageId]) await utimes(path.join(filesFolder(t), name), 0, 0);
    await sweepFiles(t.ctx);
    const left = await storedFiles(t);
    expect([orphan, inFlight, body.storageId].map((name) => left.includes(name))).toEqual([false, true, true]);
  });
});
