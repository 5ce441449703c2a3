import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { LocalFile, Transfer, TransferReply } from './localFile';

export const filesOutliveTheApp: boolean = true;

const keptFolder = (): Directory => new Directory(Paths.document, 'uploads');

/** A kept file is stored by name alone, because iOS moves the app's folder at each update. */
export const resolveUri = (uri: string): string => (uri.includes(':') ? uri : new File(keptFolder(), uri).uri);

export const sizeOf = async (uri: string): Promise<number> => new File(resolveUri(uri)).size ?? 0;

export async function firstBytesOf(uri: string, count: number): Promise<Uint8Array> {
  const handle = new File(uri).open();
  try {
    return handle.readBytes(count);
  } finally {
    handle.close();
  }
}

/** Moves a file out of the cache, which the system may empty before a Retry. */
export async function keepFile(file: LocalFile, id: string): Promise<LocalFile> {
  keptFolder().create({ idempotent: true });
  await new File(file.uri).move(new File(keptFolder(), id));
  return { ...file, uri: id };
}

export function discardFile(uri: string): void {
  const file = new File(resolveUri(uri));
  if (file.exists) file.delete();
}

// The global fetch is Expo's, which throws on a file part given as `{uri, name, type}`.
export const sendFile = ({ url, headers, file, fields, onProgress, signal }: Transfer): Promise<TransferReply> =>
  new File(resolveUri(file.uri)).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mimeType,
    parameters: fields,
    headers,
    signal,
    // A background session waits silently for the network instead of failing into Retry.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
