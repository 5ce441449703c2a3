import { limits, messages, statusLabels, type Status } from '@scholarship/domain';
import { Refusal } from '../http/refusal';

export const unknownApplication = (): Refusal =>
  new Refusal(404, 'not_found', { tr: 'Bu başvuru bulunamadı.', en: 'This application was not found.' });

export const periodClosed = (): Refusal => new Refusal(409, 'period_closed', messages.periodClosed);

export const periodNotOpen = (): Refusal =>
  new Refusal(409, 'period_closed', { tr: 'Bu dönem henüz açılmadı.', en: 'This period has not opened yet.' });

export const notScholar = (): Refusal =>
  new Refusal(403, 'not_scholar', {
    tr: 'Burs yenilemeye yalnızca bu vakfın daha önce onayladığı öğrenciler başvurabilir.',
    en: 'Only students whom this foundation has approved before can renew.',
  });

export const duplicateApplication = (applicationId: string): Refusal =>
  new Refusal(
    409,
    'duplicate_application',
    { tr: 'Bu dönemde zaten bir başvurunuz var.', en: 'You already have an application in this period.' },
    { applicationId },
  );

export const alreadySubmitted = (): Refusal =>
  new Refusal(409, 'already_submitted', {
    tr: 'Bu başvuru gönderildi; artık değiştirilemez.',
    en: 'This application has been submitted and can no longer be changed.',
  });

export const illegalMove = (from: Status, to: Status): Refusal =>
  new Refusal(409, 'illegal_move', {
    tr: `“${statusLabels[from].tr}” durumundaki başvuru “${statusLabels[to].tr}” durumuna geçemez.`,
    en: `An application cannot go from “${statusLabels[from].en}” to “${statusLabels[to].en}”.`,
  });

export const statusChanged = (status: Status): Refusal =>
  new Refusal(409, 'status_changed', {
    tr: `Başvurunun durumu bu arada “${statusLabels[status].tr}” oldu.`,
    en: `The status has changed to “${statusLabels[status].en}” in the meantime.`,
  });

export const interviewNeedsDate = (): Refusal =>
  new Refusal(409, 'interview_needs_date', {
    tr: 'Mülakata çağırmak için tarih ve yer belirleyin.',
    en: 'Set a date and place to invite to an interview.',
  });

export const selectionTooLarge = (): Refusal =>
  new Refusal(413, 'too_large', {
    tr: `Bir seferde en çok ${limits.bulkApplications} başvuru seçilebilir. Filtreyi daraltın.`,
    en: `At most ${limits.bulkApplications} applications can be selected at once. Narrow the filter.`,
  });
