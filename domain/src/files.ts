import type { Document, DocumentMimeType, DocumentRequest } from './api/documents';
import type { Language, Wording } from './language';
import { limits } from './limits';
import { formatNumber } from './numbers';
import { awaitsDecision, type Status } from './status';
import { storable, tidyLine } from './text';

const megabyte = 1024 * 1024;

export const fileMessages = {
  tooLarge: {
    tr: `Dosya ${limits.fileBytes / megabyte} MB’tan büyük. Daha küçük bir dosya seçin ya da belgenin fotoğrafını çekin.`,
    en: `The file is larger than ${limits.fileBytes / megabyte} MB. Choose a smaller one, or photograph the document.`,
  },
  empty: {
    tr: 'Bu dosya boş. Yeniden indirip tekrar seçin.',
    en: 'This file is empty. Download it again and choose the new copy.',
  },
  wrongType: {
    tr: 'Bu dosya JPEG, PNG ya da PDF değil. Belgeyi PDF olarak kaydedin ya da fotoğrafını çekin.',
    en: 'This file is not a JPEG, PNG or PDF. Save the document as a PDF, or photograph it.',
  },
  notAnImage: { tr: 'JPEG ya da PNG biçiminde bir görsel seçin.', en: 'Choose a JPEG or PNG image.' },
  heic: {
    tr: 'Bu fotoğraf HEIC biçiminde ve burada açılamıyor. JPEG olarak dışa aktarın ya da Kamera ile yeniden çekin.',
    en: 'This photo is in HEIC format, which cannot be opened here. Export it as a JPEG, or take it again with Camera.',
  },
  damagedImage: {
    tr: 'Bu görsel bozuk ya da yarım kalmış. Başka bir kopyasını seçin ya da yeniden çekin.',
    en: 'This image is damaged or incomplete. Choose another copy, or take it again.',
  },
  slotFull: {
    tr: `Bir belgeye en çok ${limits.filesPerSlot} dosya eklenebilir. Yenisi için birini kaldırın.`,
    en: `A document holds at most ${limits.filesPerSlot} files. Remove one to add another.`,
  },
} satisfies Record<string, Wording>;

export const formatFileSize = (bytes: number, language: Language): string =>
  bytes < 1000 * 1024 ? `${Math.ceil(bytes / 1024)} KB` : `${formatNumber(bytes / megabyte, language, 1)} MB`;

const endings: Record<DocumentMimeType, [string, ...string[]]> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'application/pdf': ['.pdf'],
};

/** The name as it was given, but composed, without folders, and ending in what the bytes really are. */
export function storedFileName(given: string, mimeType: DocumentMimeType): string {
  const name = tidyLine(given.replace(/\p{Cc}/gu, ' ').replace(/^.*[\\/]/s, ''));
  const [ending = ''] = /\.(jpe?g|png|pdf|hei[cf]|webp)$/i.exec(name) ?? [];
  const stem = storable(name.slice(0, name.length - ending.length).slice(0, 120)) || 'document';
  return stem + (endings[mimeType].includes(ending.toLowerCase()) ? ending : endings[mimeType][0]);
}

/** The newest request for each document type, from a list that is oldest first. */
export const currentRequests = (requests: DocumentRequest[]): DocumentRequest[] => [
  ...new Map(requests.map((request) => [request.docType, request])).values(),
];

/** After submission, only an answer to a request can be taken back, and only until staff have opened it. */
export const canRemoveDocument = (document: Document, status: Status): boolean =>
  status === 'draft' || (awaitsDecision(status) && document.requestId !== null && document.openedAt.length === 0);
