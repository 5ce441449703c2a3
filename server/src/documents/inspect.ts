import { limits, type DocumentMimeType } from '@scholarship/domain';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { workerFile } from '../paths';
import type { PdfVerdict } from '../workers/pdf';
import { refusals } from './refusals';

const atOnce = 2;
const thumbnailSide = 192;
const pdfPatienceMs = 20_000;

/** Whatever holds a whole upload in memory takes its turn here, so that a rush costs time and not memory. */
export const inTurn = pLimit(atOnce);

sharp.cache(false);
let pdfPool: Piscina<Uint8Array, PdfVerdict> | undefined;

export async function typeOf(bytes: Buffer): Promise<DocumentMimeType> {
  if (bytes.length === 0) throw refusals.empty();
  const mime = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime;
  if (mime === 'image/jpeg' || mime === 'image/png' || mime === 'application/pdf') return mime;
  throw mime?.startsWith('image/hei') ? refusals.heic() : refusals.wrongType();
}

export async function requireReadablePdf(bytes: Buffer): Promise<void> {
  pdfPool ??= new Piscina({
    filename: workerFile('pdf'),
    minThreads: 0,
    maxThreads: atOnce,
    idleTimeout: 30_000,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });
  const verdict = await pdfPool.run(bytes, { signal: AbortSignal.timeout(pdfPatienceMs) }).catch((error: Error) => {
    const overwhelmed = error.name === 'AbortError' || /memory limit/.test(error.message);
    throw overwhelmed ? refusals.heavyPdf() : error;
  });
  if (verdict === 'locked') throw refusals.lockedPdf();
  if (verdict === 'damaged') throw refusals.damagedPdf();
}

// Phone cameras write JPEGs that draw harmless warnings, so only real errors and cut-off files fail.
const opened = (bytes: Buffer): Sharp =>
  sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: limits.imagePixels });

/** Upright, within `side`, never enlarged. sharp writes no metadata unless asked to. */
export async function normaliseImage(bytes: Buffer, mimeType: DocumentMimeType, side: number): Promise<Buffer> {
  const image = opened(bytes).resize(side, side, { fit: 'inside', withoutEnlargement: true });
  try {
    return await (mimeType === 'image/png' ? image.png() : image.jpeg({ quality: 88 })).toBuffer();
  } catch (error) {
    throw /pixel limit/.test(String(error)) ? refusals.tooManyPixels() : refusals.damagedImage();
  }
}

export const thumbnailOf = (bytes: Buffer): Promise<Buffer> =>
  opened(bytes).resize(thumbnailSide, thumbnailSide).flatten({ background: 'white' }).jpeg().toBuffer();
