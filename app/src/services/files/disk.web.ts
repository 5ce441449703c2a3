import type { LocalFile, Transfer, TransferReply } from './localFile';

export const filesOutliveTheApp: boolean = false;

/** As long as a phone's own uploader waits. A browser would wait for ever. */
const stalledMs = 60_000;

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const resolveUri = (uri: string): string => uri;

export const sizeOf = async (uri: string): Promise<number> => (await blobAt(uri)).size;

export const firstBytesOf = async (uri: string, count: number): Promise<Uint8Array> =>
  new Uint8Array(await (await blobAt(uri)).slice(0, count).arrayBuffer());

export const keepFile = async (file: LocalFile, _id: string): Promise<LocalFile> => file;

export const discardFile = (uri: string): void => URL.revokeObjectURL(uri);

// Only XMLHttpRequest reports an upload's progress in every browser.
export async function sendFile(transfer: Transfer): Promise<TransferReply> {
  const { url, headers, file, fields = {}, onProgress, signal } = transfer;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await blobAt(file.uri), file.name);
  signal?.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    const giveUp = (): void => request.abort();
    let timer = setTimeout(giveUp, stalledMs);
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(timer);
      timer = setTimeout(giveUp, stalledMs);
      onProgress?.(loaded / total);
    };
    request.onloadend = () => clearTimeout(timer);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload did not finish'));
    signal?.addEventListener('abort', giveUp);
    request.send(form);
  });
}
