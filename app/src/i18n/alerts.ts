import { defineText } from './defineText';

export const useAlertText = defineText('alerts', {
  en: {
    title: 'Turn on notifications?',
    reason: 'They tell you when an application changes, and remind you before an interview. There are no ads.',
    agree: 'Continue',
    decline: 'Not now',
  },
  tr: {
    title: 'Bildirimler açılsın mı?',
    reason: 'Başvurunuzdaki gelişmeleri haber verir, mülakatınızı önceden hatırlatırız. Reklam göndermeyiz.',
    agree: 'Devam et',
    decline: 'Şimdi değil',
  },
});
