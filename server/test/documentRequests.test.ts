import { expect, test } from '@jest/globals';
import { useServer } from './support';
import { attachPdf, openPeriod, submitted } from './support/applications';

const t = useServer();

async function requested() {
  const [staff, student] = [await t.staff(), await t.student()];
  const { id } = await submitted(t, student, await openPeriod(t, staff));
  const request = await staff.api.requestDocument({ params: { id }, body: { docType: 'transcript', reason: 'Eski.' } });
  return { staff, student, params: { id, requestId: request.id } };
}

test('withdrawing a request locks its slot again and tells the student once', async () => {
  const { staff, student, params } = await requested();
  await staff.api.withdrawDocumentRequest({ params });
  expect((await staff.try.withdrawDocumentRequest({ params })).status).toBe(404);

  expect(await student.api.getApplication({ params })).toMatchObject({
    documentRequests: [],
    events: [{ kind: 'status' }, { kind: 'document_requested' }, { kind: 'document_request_withdrawn' }],
  });
  const notices = (await student.api.listNotices()).items;
  expect(notices.filter(({ kind }) => kind === 'document_request_withdrawn')).toHaveLength(1);
  await expect(attachPdf(student, params.id, 'transcript')).rejects.toThrow('409');
});

test('a request stays once it is answered, and no other foundation can withdraw it', async () => {
  const [{ staff, student, params }, other] = [await requested(), await requested()];
  const viaOwnApplication = { ...params, id: other.params.id };
  expect((await other.staff.try.withdrawDocumentRequest({ params })).status).toBe(403);
  expect((await other.staff.try.withdrawDocumentRequest({ params: viaOwnApplication })).status).toBe(404);

  await attachPdf(student, params.id, 'transcript');
  expect((await staff.try.withdrawDocumentRequest({ params })).body.code).toBe('request_answered');
  expect((await staff.api.getApplication({ params })).documentRequests).toHaveLength(1);
});
