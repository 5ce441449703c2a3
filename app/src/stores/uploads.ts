import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Document } from '@scholarship/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useDocumentText } from '@/i18n/documents';
import { pathOf, type ApiError } from '@/services/api';
import { discardFile, filesOutliveTheApp, keepFile } from '@/services/files/disk';
import type { LocalFile } from '@/services/files/localFile';
import { uploadFile } from '@/services/files/uploadFile';
import { randomId } from '@/services/randomId';
import { changeDocuments } from './documents';
import { onSignOut, useSession } from './session';

/** A file that the server does not have yet. Its `id` travels with it, so that no Retry makes a second copy. */
export interface Upload {
  id: string;
  userId: string | undefined;
  applicationId: string;
  docType: string;
  file: LocalFile;
}

/** `progress` is set only while the file is being sent. */
interface Attempt {
  progress?: number;
  failure?: string;
  abort?: AbortController;
}

const notStarted: Attempt = {};
const retryStatuses = [401, 408, 429];

export const useUploadQueue = create<{ uploads: Upload[] }>()(
  persist((): { uploads: Upload[] } => ({ uploads: [] }), {
    name: 'uploads',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ uploads }) => ({ uploads: filesOutliveTheApp ? uploads : [] }),
  }),
);
const useAttempts = create<Record<string, Attempt | undefined>>(() => ({}));

export const useUploads = (): Upload[] => useUploadQueue((state) => state.uploads);
export const useAttempt = (id: string): Attempt => useAttempts((attempts) => attempts[id] ?? notStarted);

export function useUploading(applicationId: string | undefined): boolean {
  const uploads = useUploads().filter((upload) => upload.applicationId === applicationId);
  return useAttempts((attempts) => uploads.some((upload) => attempts[upload.id]?.progress !== undefined));
}

function setQueue(change: (uploads: Upload[]) => Upload[]): void {
  // When the device refuses the write, the upload still goes ahead; only its Retry will not outlive the app.
  Promise.resolve(useUploadQueue.setState(({ uploads }) => ({ uploads: change(uploads) }))).catch(console.warn);
}

/** Cancels the upload if it is under way, and deletes the device's copy. */
export function dropUpload({ id, file }: Upload): void {
  useAttempts.getState()[id]?.abort?.abort();
  setQueue((uploads) => uploads.filter((upload) => upload.id !== id));
  useAttempts.setState({ [id]: undefined });
  discardFile(file.uri);
}

const queuedWith = (key: 'userId' | 'applicationId', value: string): Upload[] =>
  useUploadQueue.getState().uploads.filter((upload) => upload[key] === value);

export const dropUploads = (applicationId: string): void =>
  queuedWith('applicationId', applicationId).forEach(dropUpload);

onSignOut({
  hasUnsyncedWork: (userId) => queuedWith('userId', userId).length > 0,
  wipe: (userId) => queuedWith('userId', userId).forEach(dropUpload),
});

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

/** Resolves to whether the file is attached. It throws a refusal that no Retry would cure, and drops that upload. */
export async function sendUpload(upload: Upload): Promise<boolean> {
  const { id, applicationId, docType, file } = upload;
  if (useAttempts.getState()[id]?.abort) return false;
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
    return true;
  } catch (error) {
    // The server may have taken the file, or the application may have moved on.
    changeDocuments(applicationId);
    if (abort.signal.aborted) return false;
    const { status, message } = error as ApiError;
    if (status >= 400 && status < 500 && !retryStatuses.includes(status)) {
      dropUpload(upload);
      throw error;
    }
    useAttempts.setState({ [id]: { failure: message } });
    return false;
  }
}
