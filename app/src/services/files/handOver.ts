import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { RemoteFile } from './localFile';

const grantReadPermission = 1;
const downloads = (): Directory => new Directory(Paths.cache, 'downloads');

export function clearDownloads(): void {
  if (downloads().exists) downloads().delete();
}

function download({ url, fileName }: RemoteFile): Promise<File> {
  clearDownloads();
  downloads().create();
  return File.downloadFileAsync(url, new File(downloads(), fileName.replace(/[^\p{L}\p{N} ().-]/gu, '_')));
}

export async function saveRemoteFile(file: RemoteFile): Promise<void> {
  await shareAsync((await download(file)).uri, { mimeType: file.mimeType });
}

/** Shows a file in the phone's own viewer. Android's browser cannot show a PDF, so there it goes to a viewer app. */
export async function viewRemoteFile(file: RemoteFile): Promise<void> {
  if (Platform.OS === 'ios') {
    await openBrowserAsync(file.url);
    return;
  }
  const { contentUri } = await download(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: contentUri,
    type: file.mimeType,
    flags: grantReadPermission,
  });
}
