import { codeRules, inviteDays, type Language } from '@scholarship/domain';
import type { Letter } from '../mail/queue';

export type Letters = Record<Language, Omit<Letter, 'to'>>;

export const inviteLetter = (foundationName: string, link: string): Letters => ({
  tr: {
    subject: `${foundationName} için görevli daveti`,
    text: `${foundationName} adına burs başvurularını incelemeye davet edildiniz. Hesabınızı şu bağlantıdan oluşturun:\n\n${link}\n\nBağlantı ${inviteDays} gün geçerlidir ve bir kez kullanılabilir.\n`,
  },
  en: {
    subject: `Your invitation to ${foundationName}`,
    text: `You are invited to review scholarship applications for ${foundationName}. Create your account here:\n\n${link}\n\nThe link works once, for ${inviteDays} days.\n`,
  },
});

const { validMinutes } = codeRules;

export const codeLetters = {
  reset: (code: string): Letters => ({
    tr: {
      subject: 'Şifre sıfırlama kodunuz',
      text: `Kodunuz: ${code}\n\nKod ${validMinutes} dakika geçerlidir. Bu isteği siz yapmadıysanız bir şey yapmanız gerekmez; şifreniz değişmez.\n`,
    },
    en: {
      subject: 'Your password reset code',
      text: `Your code: ${code}\n\nIt is valid for ${validMinutes} minutes. If you did not ask for it, do nothing: your password stays the same.\n`,
    },
  }),
  chat: (code: string): Letters => ({
    tr: {
      subject: 'Öğrenci sohbeti doğrulama kodunuz',
      text: `Kodunuz: ${code}\n\nKod ${validMinutes} dakika geçerlidir. Bu isteği siz yapmadıysanız bu e-postayı yok sayabilirsiniz.\n`,
    },
    en: {
      subject: 'Your student chat code',
      text: `Your code: ${code}\n\nIt is valid for ${validMinutes} minutes. If you did not ask for it, you can ignore this e-mail.\n`,
    },
  }),
};
