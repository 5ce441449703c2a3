import { decodePDFRawStream, PDFContext, PDFDocument } from '@cantoo/pdf-lib';

export type PdfVerdict = 'readable' | 'locked' | 'damaged' | 'heavy';

interface Decoder {
  buffer: Uint8Array;
  ensureBuffer: (this: Decoder, bytes: number) => Uint8Array;
}

// pdf-lib's warnings quote the document, and would reach the server's log.
console.warn = console.log = () => undefined;

const mostUnpackedBytes = 32 * 1024 * 1024;
let unpackedBytes = 0;

// A small file can unpack to gigabytes, outside the worker's heap limit. pdf-lib has no setting for that, so the
// method through which all its decoders grow is given a budget. Pages and images are not unpacked, and do not count.
const flate = decodePDFRawStream(PDFContext.create().flateStream(''));
const decoder = Object.getPrototypeOf(Object.getPrototypeOf(flate)) as Decoder;
const { ensureBuffer } = decoder;
decoder.ensureBuffer = function (bytes) {
  if (unpackedBytes > mostUnpackedBytes) throw new RangeError('Too much to unpack');
  const before = this.buffer.length;
  const grown = ensureBuffer.call(this, bytes);
  unpackedBytes += grown.length - before;
  return grown;
};

async function parse(bytes: Uint8Array): Promise<PdfVerdict> {
  try {
    // The empty password opens a PDF that only restricts printing or copying.
    const pdf = await PDFDocument.load(bytes, { password: '', updateMetadata: false, parseSpeed: Infinity });
    return pdf.getPageCount() > 0 ? 'readable' : 'damaged';
  } catch (error) {
    return /password/i.test(String(error)) ? 'locked' : 'damaged';
  }
}

export default async function checkPdf(bytes: Uint8Array): Promise<PdfVerdict> {
  // A download that stopped early still parses, so look for the closing marker first.
  if (!Buffer.from(bytes.subarray(-65_536)).includes('%%EOF')) return 'damaged';
  unpackedBytes = 0;
  const verdict = await parse(bytes);
  return unpackedBytes > mostUnpackedBytes ? 'heavy' : verdict;
}
