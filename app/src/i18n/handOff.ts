import { defineText } from './defineText';

export const useHandOffText = defineText('handOff', {
  en: {
    noApp: 'No app on this device can open that.',
    copied: 'Copied',
    linkCopied: 'Link copied',
    copyFailed: 'It could not be copied.',
  },
  tr: {
    noApp: 'Bu cihazda bunu açabilecek bir uygulama yok.',
    copied: 'Kopyalandı',
    linkCopied: 'Bağlantı kopyalandı',
    copyFailed: 'Kopyalanamadı.',
  },
});
