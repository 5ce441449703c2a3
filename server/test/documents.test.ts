import sharp from 'sharp';
import { sampleForm } from '../src/demo/applicants';
import { sampleJpeg, samplePdf } from '../src/demo/files';
import { useServer } from './support';
import { draftWithSlots, follow, storedFiles, uploadForm } from './support/uploads';

const t = useServer();
const pdf = (await samplePdf()).buffer;
const jpeg = (await sampleJpeg()).buffer;
afterEach(() => t.clock.reset());

const of = (document) => ({ params: { id: document.id } });
const statusOf = async (url) => (await fetch(url, { method: 'HEAD' })).status;

async function submitted() {
  const draft = await draftWithSlots(t);
  const { body: document } = await draft.upload(jpeg);
  const consents = { consentAccepted: true, declarationAccepted: true };
  const body = { ...sampleForm(1), ...consents, updatedAt: t.clock.now().toISOString() };
  await draft.student.api.saveDraft({ params: draft.params, body });
  await draft.student.api.submitApplication({ params: draft.params });
  return { ...draft, document };
}

describe('who sees a document', () => {
  test('a draft’s are the student’s alone', async () => {
    const draft = await draftWithSlots(t);
    const { body: document } = await draft.upload(pdf);
    for (const other of [draft.staff, await t.student(), await t.moderator()]) {
      const answers = [
        await other.try.getDocumentLink(of(document)),
        await other.try.deleteDocument(of(document)),
        await other.try.uploadDocument({ params: draft.params, body: uploadForm(pdf) }),
        await other.try.listReusableDocuments({ params: draft.params }),
      ];
      for (const { status } of answers) expect([403, 404]).toContain(status);
    }
    expect(await draft.documents()).toEqual([document]);
  });

  test('each opening by the foundation is logged for the student; another foundation gets none', async () => {
    const { student, staff, document, download, documents } = await submitted();
    const thumbnail = await follow((await student.api.getDocumentLink(of(document))).thumbnailUrl);
    expect((await sharp(thumbnail).metadata()).width).toBe(192);
    await download(document);
    expect((await staff.api.getDocumentLink(of(document))).thumbnailUrl).toBeNull();
    expect((await (await t.staff()).try.getDocumentLink(of(document))).status).toBe(403);
    expect((await documents())[0].openedAt).toEqual([]);

    t.clock.advance(1000);
    await download(document, staff);
    await download(document, staff);
    expect((await documents())[0].openedAt).toEqual(Array(2).fill(t.clock.now().toISOString()));
  });

  test('a link ends after five minutes, or with its session', async () => {
    const { staff, document } = await submitted();
    t.clock.advance(0);
    const { url } = await staff.api.getDocumentLink(of(document));
    t.clock.advance(300_000);
    expect([await statusOf(url), await statusOf(`${url}x`)]).toEqual([200, 403]);
    t.clock.advance(1);
    expect(await statusOf(url)).toBe(403);

    const fresh = await staff.api.getDocumentLink(of(document));
    await staff.api.signOut();
    expect(await statusOf(fresh.url)).toBe(403);
  });
});

describe('removing', () => {
  test('removing a document, or discarding its draft, removes the file', async () => {
    const { student, params, upload } = await draftWithSlots(t);
    const before = await storedFiles(t);
    const [first, second] = [(await upload(pdf)).body, (await upload(jpeg)).body];
    const { url } = await student.api.getDocumentLink(of(first));
    await student.api.deleteDocument(of(first));
    expect(await statusOf(url)).toBe(404);
    expect(await storedFiles(t)).toEqual([...before, second.storageId].sort());
    await student.api.discardDraft({ params });
    expect(await storedFiles(t)).toEqual(before);
  });

  test('nothing is added or removed after submission', async () => {
    const { student, document, upload } = await submitted();
    expect([(await upload(pdf)).status, (await student.try.deleteDocument(of(document))).status]).toEqual([409, 409]);
  });
});

describe('requests from staff', () => {
  const body = { docType: 'transcript', reason: 'Fotoğraf okunmuyor.' };

  test('unlock that slot alone, also after the deadline, and keep the status and the earlier file', async () => {
    const { student, staff, params, upload, document } = await submitted();
    t.clock.advance(20 * 86_400_000);
    const request = await staff.api.requestDocument({ params, body });
    expect(await staff.api.requestDocument({ params, body })).toEqual(request);
    const notices = (await student.api.listNotices()).items;
    expect(notices.filter((notice) => notice.kind === 'document_requested')).toHaveLength(1);

    expect((await upload(pdf, { docType: 'residence' })).status).toBe(409);
    const { body: answer } = await upload(pdf);
    expect(await staff.api.getApplication({ params })).toMatchObject({
      status: 'submitted',
      documents: [{ id: document.id }, { id: answer.id, requestId: request.id }],
      documentRequests: [{ id: request.id, answeredAt: answer.uploadedAt }],
      events: [{ kind: 'status' }, { kind: 'document_requested' }, { kind: 'document_added' }],
    });
  });

  test('an answer can be taken back until staff open it, and the slot locks at the decision', async () => {
    const { student, staff, params, upload, download } = await submitted();
    await staff.api.requestDocument({ params, body });
    await student.api.deleteDocument(of((await upload(pdf)).body));
    expect((await student.api.getApplication({ params })).documentRequests[0].answeredAt).toBeNull();

    const { body: answer } = await upload(pdf);
    await download(answer, staff);
    expect((await student.try.deleteDocument(of(answer))).status).toBe(409);

    await staff.api.changeStatus({ params, body: { from: 'submitted', to: 'under_review' } });
    await staff.api.changeStatus({ params, body: { from: 'under_review', to: 'rejected' } });
    expect([(await upload(pdf)).status, (await staff.try.requestDocument({ params, body })).status]).toEqual([
      409, 409,
    ]);
  });
});

describe('reuse', () => {
  test('makes one separate copy, which outlives its original and does not name it', async () => {
    const first = await draftWithSlots(t);
    const { body: original } = await first.upload(pdf);
    const { student, params, documents, download } = await draftWithSlots(t, ['transcript'], first.student);
    expect((await student.api.listReusableDocuments({ params })).items).toEqual([original]);

    for (let tap = 0; tap < 2; tap++)
      await student.api.reuseDocuments({ params, body: { documentIds: [original.id] } });
    await student.api.discardDraft({ params: first.params });
    const copies = await documents();
    expect(copies).toHaveLength(1);
    for (const trace of [original.id, original.storageId, first.params.id])
      expect(JSON.stringify(copies)).not.toContain(trace);
    expect((await download(copies[0])).equals(pdf)).toBe(true);
  });

  test('offers a replacement rather than the file that staff turned down', async () => {
    const first = await submitted();
    await first.staff.api.requestDocument({ params: first.params, body: { docType: 'transcript', reason: 'Eski.' } });
    const { body: replacement } = await first.upload(pdf);
    const { student, params } = await draftWithSlots(t, ['transcript'], first.student);
    expect((await student.api.listReusableDocuments({ params })).items).toEqual([replacement]);
  });

  test('copies nothing when one of the documents is someone else’s', async () => {
    const { body: foreign } = await (await draftWithSlots(t)).upload(pdf);
    const { student, params, upload } = await draftWithSlots(t);
    const { body: own } = await upload(pdf);
    const before = await storedFiles(t);
    expect((await student.api.listReusableDocuments({ params })).items).toEqual([]);
    expect((await student.try.reuseDocuments({ params, body: { documentIds: [own.id, foreign.id] } })).status).toBe(
      403,
    );
    expect(await storedFiles(t)).toEqual(before);
  });
});
