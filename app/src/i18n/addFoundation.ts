import { defineText } from './defineText';

export const useAddFoundationText = defineText('addFoundation', {
  en: {
    title: 'Add foundation',
    detail: 'Its first staff member fills in the page and invites the others.',
    name: 'Foundation name',
    staffEmail: 'Staff e-mail',
    staffEmailHint: 'The invitation works once, for {{count}} days.',
    add: 'Add and invite',
    invited: 'The invitation for {{name}} was sent to {{email}}.',
    existing: 'Foundations',
    inviteAgainAt: 'Invite again: {{name}}',
    send: 'Send invitation',
    none: 'No foundations yet',
    inviteAgainDetail:
      'For an invitation that was lost or has expired. Once a foundation has staff, only they can invite.',
  },
  tr: {
    title: 'Vakıf ekle',
    detail: 'Vakfın ilk görevlisi sayfayı doldurur ve diğer görevlileri davet eder.',
    name: 'Vakıf adı',
    staffEmail: 'Görevlinin e-postası',
    staffEmailHint: 'Davet tek kullanımlıktır ve {{count}} gün geçerlidir.',
    add: 'Ekle ve davet et',
    invited: '{{name}} daveti {{email}} adresine gönderildi.',
    existing: 'Vakıflar',
    inviteAgainAt: 'Yeniden davet et: {{name}}',
    send: 'Daveti gönder',
    none: 'Henüz vakıf yok',
    inviteAgainDetail:
      'Kaybolan ya da süresi dolan davetler içindir. Görevlisi olan bir vakfa yalnızca kendi görevlileri davet gönderebilir.',
  },
});
