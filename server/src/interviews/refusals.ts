import { formatInstant, statusLabels, type Instant } from '@scholarship/domain';
import type { StoredApplication } from '../db/schema/applications';
import { invalid, Refusal } from '../http/refusal';

export const refusals = {
  none: () =>
    new Refusal(404, 'no_interview', {
      tr: 'Bu başvuru için belirlenmiş bir mülakat yok.',
      en: 'This application has no interview.',
    }),
  inThePast: (field: string) =>
    invalid([
      {
        field,
        text: { tr: 'Bu saat geçti. İleri bir tarih ve saat seçin.', en: 'This time has passed. Choose a later one.' },
      },
    ]),
  listedTwice: (field: string) =>
    invalid([
      { field, text: { tr: 'Bu aday listede iki kez yer alıyor.', en: 'This applicant is in the list twice.' } },
    ]),
  closed: ({ id, reference, status }: StoredApplication) =>
    new Refusal(
      409,
      'status_changed',
      {
        tr: `${reference} numaralı başvurunun durumu “${statusLabels[status].tr}” olduğu için mülakat işlemi yapılamaz.`,
        en: `Application ${reference} is “${statusLabels[status].en}”, so its interview can no longer be arranged.`,
      },
      { applicationId: id },
    ),
  movedOn: ({ id, reference, status }: StoredApplication) =>
    new Refusal(
      409,
      'status_changed',
      {
        tr: `${reference} numaralı başvurunun durumu artık “${statusLabels[status].tr}”. Hiçbir davet gönderilmedi; planı yeniden önizleyin.`,
        en: `Application ${reference} is now “${statusLabels[status].en}”. Nobody was invited; preview the plan again.`,
      },
      { applicationId: id },
    ),
  slotTaken: (startsAt: Instant) =>
    new Refusal(409, 'slot_taken', {
      tr: `${formatInstant(startsAt, 'tr')} dolu. Hiçbir davet gönderilmedi; planı yeniden önizleyin.`,
      en: `${formatInstant(startsAt, 'en')} is taken. Nobody was invited; preview the plan again.`,
    }),
  changed: () =>
    new Refusal(409, 'interview_changed', {
      tr: 'Mülakat bilgileri değişti. Yeni bilgilere bakıp yeniden yanıtlayın.',
      en: 'The interview has changed. Check the new details and reply again.',
    }),
  over: () =>
    new Refusal(409, 'interview_over', { tr: 'Bu mülakatın saati geçti.', en: 'This interview’s time has passed.' }),
  notYet: () =>
    new Refusal(409, 'interview_not_yet', {
      tr: 'Katılım, mülakat gününden önce işaretlenemez.',
      en: 'Attendance cannot be marked before the day of the interview.',
    }),
} satisfies Record<string, (...details: never[]) => Refusal>;
