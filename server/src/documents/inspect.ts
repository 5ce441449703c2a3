import { limits, type DocumentMimeType } from '@scholarship/domain';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { workerFile } from '../paths';
import type { PdfVerdict } from '../workers/pdf';
import { refusals } from './refusals';

const thumbnailSide = 192;
const pdfPatienceMs = 20_000;
// A progressive image is decoded whole, and any other a band of rows at a time.
const mostProgressivePixels = 25_000_000;
const widestImage = 20_000;

/** Whatever holds a whole upload in memory takes its turn here, so that a rush costs time and not memory. */
export const inTurn = pLimit(2);
/** Within a turn, the work that needs the most memory goes one at a time. */
const alone = pLimit(1);

sharp.cache(false);
sharp.concurrency(1);

const pdfWorker = new Piscina<Uint8Array, PdfVerdict>({
  filename: workerFile('pdf'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 4 },
});

export async function typeOf(bytes: Buffer): Promise<DocumentMimeType> {
  if (bytes.length === 0) throw refusals.empty();
  const mime = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime;
  if (mime === 'image/jpeg' || mime === 'image/png' || mime === 'application/pdf') return mime;
  throw mime?.startsWith('image/hei') ? refusals.heic() : refusals.wrongType();
}

export async function requireReadablePdf(bytes: Buffer): Promise<void> {
  const check = (): Promise<PdfVerdict> => pdfWorker.run(bytes, { signal: AbortSignal.timeout(pdfPatienceMs) });
  const verdict = await alone(check).catch((error: Error) => {
    const overwhelmed = error.name === 'AbortError' || /memory limit/.test(error.message);
    throw overwhelmed ? refusals.heavyPdf() : error;
  });
  if (verdict === 'heavy') throw refusals.heavyPdf();
  if (verdict === 'locked') throw refusals.lockedPdf();
  if (verdict === 'damaged') throw refusals.damagedPdf();
}

// Phone cameras write JPEGs that draw harmless warnings, so only real errors and cut-off files fail.
const opened = (bytes: Buffer): Sharp =>
  sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: limits.imagePixels });

/** Refuses, by its header alone, an image that would take too much memory to decode. */
async function measure(bytes: Buffer): Promise<{ isHeavy: boolean }> {
  const { width, height, format, isProgressive } = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => Promise.reject(refusals.damagedImage()));
  const pixels = width * height;
  if (pixels > limits.imagePixels) throw refusals.tooManyPixels();
  if (width > widestImage) throw refusals.tooWide(widestImage);
  if (isProgressive && pixels > mostProgressivePixels) throw refusals.progressiveTooLarge(mostProgressivePixels);
  // Only a plain JPEG can be shrunk while it is read.
  return { isHeavy: (isProgressive || format === 'png') && pixels > limits.imageSide ** 2 };
}

/** Upright, within `side`, never enlarged. sharp writes no metadata unless asked to. */
export async function normaliseImage(bytes: Buffer, mimeType: DocumentMimeType, side: number): Promise<Buffer> {
  const { isHeavy } = await measure(bytes);
  const image = opened(bytes).resize(side, side, { fit: 'inside', withoutEnlargement: true });
  const encode = (): Promise<Buffer> =>
    (mimeType === 'image/png' ? image.png() : image.jpeg({ quality: 88, optimiseCoding: false }))
      .toBuffer()
      .catch(() => Promise.reject(refusals.damagedImage()));
  return isHeavy ? alone(encode) : encode();
}

export const thumbnailOf = (bytes: Buffer): Promise<Buffer> =>
  opened(bytes).resize(thumbnailSide, thumbnailSide).flatten({ background: 'white' }).jpeg().toBuffer();
