import type { Document } from '@scholarship/domain';
import { useDocumentText } from '@/i18n/documents';
import { pathOf } from '@/services/api';
import { toApiError } from '@/services/apiError';
import { keepFile } from '@/services/files/disk';
import type { LocalFile } from '@/services/files/localFile';
import { uploadFile } from '@/services/files/uploadFile';
import { randomId } from '@/services/randomId';
import { changeDocuments } from '@/stores/documents';
import { isRefusal } from '@/stores/refusal';
import { useSession } from '@/stores/session';
import { dropUpload, setQueue, useAttempts, type Upload } from '.';

export async function queueUpload(applicationId: string, docType: string, picked: LocalFile): Promise<Upload> {
  const id = randomId();
  const file = await keepFile(picked, id).catch(() => {
    throw new Error(useDocumentText.t('noRoom'));
  });
  const upload = { id, userId: useSession.getState().user?.id, applicationId, docType, file };
  useAttempts.setState({ [id]: { progress: 0 } });
  setQueue((uploads) => [...uploads, upload]);
  return upload;
}

/** A failure leaves the upload waiting for Retry. A refusal, which no Retry would cure, drops it and is thrown. */
export async function sendUpload(upload: Upload): Promise<void> {
  const { id, applicationId, docType, file } = upload;
  if (useAttempts.getState()[id]?.abort) return;
  const abort = new AbortController();
  const report = (progress: number): void => {
    if (!abort.signal.aborted) useAttempts.setState({ [id]: { progress, abort } });
  };
  report(0);
  try {
    const document = await uploadFile<Document>({
      path: pathOf('uploadDocument', { params: { id: applicationId } }),
      file,
      fields: { docType, uploadId: id, fileName: file.name },
      signal: abort.signal,
      onProgress: report,
    });
    changeDocuments(applicationId, { added: [document] });
    dropUpload(upload);
  } catch (error) {
    // The server may have taken the file, or the application may have moved on.
    changeDocuments(applicationId);
    if (abort.signal.aborted) return;
    if (isRefusal(error)) {
      dropUpload(upload);
      throw error;
    }
    useAttempts.setState({ [id]: { failure: toApiError(error).message } });
  }
}
