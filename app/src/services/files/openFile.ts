import { useDocumentText } from '@/i18n/documents';
import { onSignOut } from '@/stores/session';
import { clearDownloads, saveRemoteFile, viewRemoteFile } from './handOver';
import type { RemoteFile } from './localFile';

onSignOut({ wipe: clearDownloads });

function failed(): never {
  throw new Error(useDocumentText.t('openFailed'));
}

/** Shows a signed link's file in the device's own viewer. */
export const viewFile = (file: RemoteFile): Promise<void> => viewRemoteFile(file).catch(failed);

/** Hands over a signed link's file: a download in a browser, the share sheet on a phone. */
export const openFile = (file: RemoteFile): Promise<void> => saveRemoteFile(file).catch(failed);
