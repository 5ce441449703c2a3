import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { discardFile, filesOutliveTheApp } from '@/services/files/disk';
import type { LocalFile } from '@/services/files/localFile';
import { onSignOut } from '@/stores/session';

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

export const useUploadQueue = create<{ uploads: Upload[] }>()(
  persist((): { uploads: Upload[] } => ({ uploads: [] }), {
    name: 'uploads',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ uploads }) => ({ uploads: filesOutliveTheApp ? uploads : [] }),
  }),
);
export const useAttempts = create<Record<string, Attempt | undefined>>(() => ({}));

export const useAttempt = (id: string): Attempt => useAttempts((attempts) => attempts[id] ?? notStarted);

export const useUploads = (applicationId: string | undefined): Upload[] =>
  useUploadQueue(useShallow(({ uploads }) => uploads.filter((upload) => upload.applicationId === applicationId)));

export function useSendingUploads(applicationId: string | undefined): Upload[] {
  const uploads = useUploads(applicationId);
  return useAttempts(useShallow((attempts) => uploads.filter(({ id }) => attempts[id]?.progress !== undefined)));
}

export function setQueue(change: (uploads: Upload[]) => Upload[]): void {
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
