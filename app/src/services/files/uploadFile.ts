import { fileMessages } from '@scholarship/domain';
import { useDocumentText } from '@/i18n/documents';
import { currentLanguage } from '@/i18n/language';
import { ApiError, apiUrl, readReply, requestHeaders } from '../api';
import { sendFile } from './disk';
import type { Transfer } from './localFile';

type UploadRequest = Pick<Transfer, 'file' | 'fields' | 'onProgress' | 'signal'> & { path: string };

export async function uploadFile<Reply>({ path, ...transfer }: UploadRequest): Promise<Reply> {
  const headers = requestHeaders();
  // A long transfer can break on a connection that small requests survive, so this does not mark the app offline.
  const { status, body } = await sendFile({ ...transfer, url: apiUrl + path, headers }).catch(() => {
    throw new ApiError(0, { code: 'interrupted', message: useDocumentText.t('uploadFailed') });
  });
  try {
    return readReply<Reply>(status, body, headers);
  } catch (error) {
    const fromProxy = error instanceof ApiError && error.code === 'too_large';
    throw fromProxy
      ? new ApiError(status, { code: error.code, message: fileMessages.tooLarge[currentLanguage()] })
      : error;
  }
}
