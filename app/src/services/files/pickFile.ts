import { fileMessages, limits, storedFileName, type Wording } from '@scholarship/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { useDocumentText } from '@/i18n/documents';
import { currentLanguage } from '@/i18n/language';
import { discardFile, firstBytesOf, sizeOf } from './disk';
import type { LocalFile } from './localFile';
import { shrinkImage } from './shrinkImage';

const imageTypes = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
const offeredTypes = { image: imageTypes, document: ['application/pdf', ...imageTypes] };
type PickKind = keyof typeof offeredTypes;

const signatures = {
  pdf: /^%PDF/,
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  heic: /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
};
type Format = keyof typeof signatures;

const refusal = (text: Wording): Error => new Error(text[currentLanguage()]);

/** The picker's type and size are optional and follow the name, so both are read from the file. */
async function examine(uri: string): Promise<{ size: number; format?: Format }> {
  try {
    const size = await sizeOf(uri);
    const start = size > 0 ? String.fromCharCode(...(await firstBytesOf(uri, 12))) : '';
    return { size, format: (Object.keys(signatures) as Format[]).find((format) => signatures[format].test(start)) };
  } catch {
    throw new Error(useDocumentText.t('unreadable'));
  }
}

async function prepare(kind: PickKind, uri: string, name: string): Promise<LocalFile> {
  const { size, format } = await examine(uri);
  if (size === 0) throw refusal(fileMessages.empty);
  if (kind === 'image' && (!format || format === 'pdf')) throw refusal(fileMessages.notAnImage);
  if (!format) throw refusal(fileMessages.wrongType);

  const fits = size <= limits.fileBytes;
  if (format === 'pdf' && !fits) throw refusal(fileMessages.tooLarge);
  // A PNG is a screenshot or a logo, whose sharp text and transparency a JPEG would lose.
  if (format === 'pdf' || (format === 'png' && fits)) {
    const mimeType = format === 'pdf' ? 'application/pdf' : 'image/png';
    return { uri, name: storedFileName(name, mimeType), mimeType };
  }
  const jpeg = await shrinkImage(uri).catch(() => {
    throw refusal(format === 'heic' ? fileMessages.heic : fileMessages.damagedImage);
  });
  return { uri: jpeg, name: storedFileName(name, 'image/jpeg'), mimeType: 'image/jpeg' };
}

/** Lets the user choose a file and makes it fit for upload. An error's message is meant for the user. */
export async function pickFile(kind: PickKind, onChosen?: () => void): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: offeredTypes[kind], base64: false }).catch(() => {
    throw new Error(useDocumentText.t('unreadable'));
  });
  if (!assets?.length) return null;
  onChosen?.();
  const [{ uri, name }] = assets;
  let file: LocalFile | undefined;
  try {
    file = await prepare(kind, uri, name);
    return file;
  } finally {
    if (file?.uri !== uri) discardFile(uri);
  }
}
