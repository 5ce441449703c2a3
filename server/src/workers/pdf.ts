import { PDFDocument } from '@cantoo/pdf-lib';

export type PdfVerdict = 'readable' | 'locked' | 'damaged';

export default async function checkPdf(bytes: Uint8Array): Promise<PdfVerdict> {
  // A download that stopped early still parses, so look for the closing marker first.
  if (!Buffer.from(bytes.subarray(-65_536)).includes('%%EOF')) return 'damaged';
  try {
    // The empty password opens a PDF that only restricts printing or copying.
    const pdf = await PDFDocument.load(bytes, { password: '', updateMetadata: false, parseSpeed: Infinity });
    return pdf.getPageCount() > 0 ? 'readable' : 'damaged';
  } catch (error) {
    return /password/i.test(String(error)) ? 'locked' : 'damaged';
  }
}
