import { fileMessages, limits } from '@scholarship/domain';
import { Refusal } from '../http/refusal';

export const refusals = {
  tooLarge: () => new Refusal(413, 'file_too_large', fileMessages.tooLarge),
  empty: () => new Refusal(422, 'file_empty', fileMessages.empty),
  wrongType: () => new Refusal(415, 'file_type', fileMessages.wrongType),
  heic: () => new Refusal(415, 'file_heic', fileMessages.heic),
  notAnImage: () => new Refusal(415, 'file_type', fileMessages.notAnImage),
  damagedImage: () => new Refusal(422, 'file_damaged', fileMessages.damagedImage),
  tooManyPixels: () =>
    new Refusal(413, 'image_too_large', {
      tr: `Görsel ${limits.imagePixels / 1e6} megapikselden büyük. Daha düşük çözünürlükle yeniden çekin.`,
      en: `The image is over ${limits.imagePixels / 1e6} megapixels. Take it again at a lower resolution.`,
    }),
  progressiveTooLarge: (pixels: number) =>
    new Refusal(413, 'image_too_large', {
      tr: `Aşamalı (progressive) kaydedilmiş bir görsel en çok ${pixels / 1e6} megapiksel olabilir. Küçültüp yeniden seçin.`,
      en: `A progressive or interlaced image can be at most ${pixels / 1e6} megapixels. Make it smaller and choose it again.`,
    }),
  tooWide: (pixels: number) =>
    new Refusal(413, 'image_too_large', {
      tr: `Görselin genişliği en çok ${pixels} piksel olabilir. Küçültüp yeniden seçin.`,
      en: `An image can be at most ${pixels} pixels wide. Make it smaller and choose it again.`,
    }),
  damagedPdf: () =>
    new Refusal(422, 'file_damaged', {
      tr: 'Bu PDF bozuk ya da eksik inmiş. Belgeyi yeniden indirip tekrar seçin.',
      en: 'This PDF is damaged or incomplete. Download it again and choose the new copy.',
    }),
  heavyPdf: () =>
    new Refusal(422, 'file_too_complex', {
      tr: 'Bu PDF kontrol edilemeyecek kadar karmaşık. Yeniden seçin; yine olmazsa belgenin fotoğrafını çekin.',
      en: 'This PDF was too complex to check. Choose it again, and if that fails, photograph the document.',
    }),
  lockedPdf: () =>
    new Refusal(422, 'file_locked', {
      tr: 'Bu PDF şifreyle açılıyor. Şifresiz bir kopyasını kaydedin ya da belgenin fotoğrafını çekin.',
      en: 'This PDF needs a password to open. Save a copy without one, or photograph the document.',
    }),
  malformed: () =>
    new Refusal(400, 'malformed', {
      tr: 'Yükleme eksik geldi. Tek bir dosyayı “file” adlı multipart parçasında gönderin.',
      en: 'The upload arrived incomplete. Send one file, as the multipart part named “file”.',
    }),
  storageUnavailable: () =>
    new Refusal(503, 'storage_unavailable', {
      tr: 'Sunucu şu an dosya kaydedemiyor. Başvurunuz duruyor; biraz sonra yeniden deneyin.',
      en: 'The server cannot store files right now. Your application is safe; try again later.',
    }),
  unknown: () => new Refusal(404, 'not_found', { tr: 'Belge bulunamadı.', en: 'This document no longer exists.' }),
  unreadable: () =>
    new Refusal(503, 'file_unreadable', {
      tr: 'Bu dosya sunucuda okunamıyor. Hizmetin yöneticisine haber verin.',
      en: 'The server cannot read this file. Tell whoever runs the service.',
    }),
  slotLocked: () =>
    new Refusal(409, 'already_submitted', {
      tr: 'Başvuru gönderildiği için bu belge artık değiştirilemez.',
      en: 'The application was submitted, so this document can no longer be changed.',
    }),
  slotFull: () => new Refusal(409, 'slot_full', fileMessages.slotFull),
  applicationFull: () =>
    new Refusal(409, 'too_many_files', {
      tr: `Bir başvuruya en çok ${limits.filesPerApplication} dosya eklenebilir.`,
      en: `An application holds at most ${limits.filesPerApplication} files.`,
    }),
  decided: () =>
    new Refusal(409, 'already_decided', {
      tr: 'Sonuçlanmış ya da geri çekilmiş bir başvuru için belge istenemez.',
      en: 'Documents cannot be requested once an application is decided or withdrawn.',
    }),
} satisfies Record<string, (limit: number) => Refusal>;
