import { defineText } from './defineText';

export const useNetworkText = defineText('network', {
  en: {
    unexpected: 'Something went wrong. Try again in a moment.',
    tooLarge: 'This is too large to send.',
  },
  tr: {
    unexpected: 'Bir sorun oluştu. Biraz sonra yeniden deneyin.',
    tooLarge: 'Bu içerik gönderilemeyecek kadar büyük.',
  },
});
