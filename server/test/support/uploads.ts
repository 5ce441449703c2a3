import { readdir } from 'node:fs/promises';
import { addDays, istanbulDay } from '@scholarship/domain';
import { filesDir } from '../../src/documents/storage';
import type { Person, TestServer } from '.';

export const filesFolder = (t: TestServer): string => filesDir(t.ctx.config.dataDir);
export const storedFiles = async (t: TestServer): Promise<string[]> =>
  (await readdir(filesFolder(t)).catch(() => [])).sort();

export function uploadForm(bytes: Buffer, { name = 'belge.pdf', ...fields }: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [key, value] of Object.entries({ docType: 'transcript', ...fields })) form.set(key, value);
  form.set('file', new Blob([new Uint8Array(bytes)], { type: 'application/octet-stream' }), name);
  return form;
}

export const follow = async (url: string): Promise<Buffer> => Buffer.from(await (await fetch(url)).arrayBuffer());

/** An empty draft at a foundation of its own. */
export async function draftWithSlots(t: TestServer, requiredDocTypes = ['transcript'], applicant?: Person) {
  const [student, staff] = [applicant ?? (await t.student()), await t.staff()];
  const today = istanbulDay(t.clock.now());
  const dates = { opensAt: addDays(today, -1), closesAt: addDays(today, 5) };
  const period = await staff.api.createPeriod({
    body: { title: 'Deneme Bursu', type: 'new', ...dates, requiredDocTypes, monthlyAmount: 4000 },
  });
  const { id } = await student.api.createApplication({ body: { periodId: period.id } });
  const params = { id };
  return {
    student,
    staff,
    params,
    upload: (bytes: Buffer, fields?: Record<string, string>) =>
      student.try.uploadDocument({ params, body: uploadForm(bytes, fields) }),
    download: async (document: { id: string }, as: Person = student) =>
      follow((await as.api.getDocumentLink({ params: { id: document.id } })).url),
    documents: async () => (await student.api.getApplication({ params })).documents,
  };
}
