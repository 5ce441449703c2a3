import {
  docTypeName,
  formatDay,
  formatInstant,
  statusLabels,
  type Language,
  type NoticeContent,
  type NoticeKind,
  type Wording,
} from '@scholarship/domain';

/** A notice's title. Mail carries nothing else, so none may hold an outcome or personal data. */
export const noticeTitles: Record<NoticeKind, Wording> = {
  status: { tr: 'Başvurunuz güncellendi', en: 'Your application has an update' },
  note: { tr: 'Başvurunuza bir not eklendi', en: 'A note was added to your application' },
  interview_set: { tr: 'Mülakat bilgileriniz hazır', en: 'Your interview details are ready' },
  interview_moved: { tr: 'Mülakatınız değişti', en: 'Your interview changed' },
  interview_cancelled: { tr: 'Mülakatınız değişti', en: 'Your interview changed' },
  interview_reminder: { tr: 'Mülakatınız yaklaşıyor', en: 'Your interview is coming up' },
  document_requested: { tr: 'Sizden bir belge isteniyor', en: 'A document is requested' },
  document_request_withdrawn: { tr: 'Belge isteği geri alındı', en: 'A document request was withdrawn' },
  period_opened: { tr: 'Başvurular açıldı', en: 'Applications are open' },
  deadline_near: { tr: 'Taslağınızın son günü yaklaşıyor', en: 'Your draft’s deadline is near' },
  deadline_moved: { tr: 'Son başvuru günü değişti', en: 'A deadline has moved' },
  announcement: { tr: 'Yeni duyuru', en: 'New announcement' },
};

export function noticeBody(content: NoticeContent, language: Language): string {
  const say = (tr: string, en: string): string => (language === 'tr' ? tr : en);
  const when = (instant: string): string => formatInstant(instant, language, 'full') + say('', ' (Istanbul time)');
  switch (content.kind) {
    case 'status':
      return say('Yeni durum: ', 'New status: ') + statusLabels[content.status][language];
    case 'note':
      return say('Notu başvurunuzda okuyabilirsiniz.', 'Open your application to read it.');
    case 'interview_set':
    case 'interview_reminder':
      return `${when(content.startsAt)} · ${content.place}`;
    case 'interview_moved': {
      const before = `${when(content.previousStartsAt)} · ${content.previousPlace}`;
      return `${say('Yeni', 'Now')}: ${when(content.startsAt)} · ${content.place}\n${say('Önceki', 'Before')}: ${before}`;
    }
    case 'interview_cancelled':
      return say(
        `${when(content.startsAt)} mülakatı iptal edildi. Yeni tarih ayrıca bildirilecek.`,
        `The interview on ${when(content.startsAt)} is cancelled. A new date will follow.`,
      );
    case 'document_requested':
      return docTypeName(content.docType, language);
    case 'document_request_withdrawn':
      return say('Artık istenmiyor: ', 'No longer needed: ') + docTypeName(content.docType, language);
    case 'period_opened':
    case 'deadline_near':
    case 'deadline_moved':
      return `${content.periodTitle} · ${say('Son gün', 'Deadline')}: ${formatDay(content.closesAt, language)}`;
    case 'announcement':
      return content.title;
  }
}

export function noticeMail(kind: NoticeKind, link: string, language: Language): { subject: string; text: string } {
  const subject = noticeTitles[kind][language];
  const open = language === 'tr' ? 'Ayrıntılar uygulamada:' : 'The details are in the app:';
  return { subject, text: `${subject}.\n\n${open}\n${link}\n` };
}
