import { samplePdf } from '@scholarship/server/demo/files';
import { buffer } from 'node:stream/consumers';
import { Readable } from 'node:stream';
import { crc32, createDeflate } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';

export const blank = (width: number, height: number, channels: 3 | 4 = 3): Sharp =>
  sharp({ create: { width, height, channels, background: 'teal' }, limitInputPixels: false });

export const photo = (width: number, height: number): Promise<Buffer> =>
  blank(width, height).jpeg({ optimiseCoding: false }).toBuffer();

/** A small PNG whose header claims this size, as that of a far larger one would. */
export async function pngClaiming(width: number, height: number, { interlaced = false } = {}): Promise<Buffer> {
  const png = await blank(8, 8, 4).png({ progressive: interlaced }).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

export async function pdfOfSize(bytes: number): Promise<Buffer> {
  const [{ buffer: pdf }, end] = [await samplePdf(), Buffer.from('\n%%EOF')];
  return Buffer.concat([pdf, Buffer.alloc(bytes - pdf.length - end.length, ' '), end]);
}

/** A small PDF with an object stream that unpacks to this many megabytes. */
export async function pdfUnpackingTo(megabytes: number): Promise<Buffer> {
  const blanks = Array<Buffer>(megabytes).fill(Buffer.alloc(2 ** 20, ' '));
  const packed = await buffer(Readable.from(blanks).pipe(createDeflate({ level: 1 })));
  const start = `\n99 0 obj\n<< /Type /ObjStm /N 0 /First 0 /Filter /FlateDecode /Length ${packed.length} >>\nstream\n`;
  const { buffer: pdf } = await samplePdf();
  return Buffer.concat([pdf, Buffer.from(start), packed, Buffer.from('\nendstream\nendobj\n%%EOF')]);
}
