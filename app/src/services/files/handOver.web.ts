import type { RemoteFile } from './localFile';

export function clearDownloads(): void {
  // What a browser has downloaded belongs to its user.
}

export async function saveRemoteFile({ url, fileName }: RemoteFile): Promise<void> {
  const reply = await fetch(url);
  if (!reply.ok) throw new Error(`The download was answered with ${reply.status}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await reply.blob());
  link.download = fileName;
  link.click();
  // The browser reads the blob some time after the click returns.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function viewRemoteFile({ url }: RemoteFile): Promise<void> {
  window.open(url, '_blank', 'noopener');
}
