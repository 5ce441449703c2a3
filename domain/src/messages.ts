import type { Wording } from './language';
import { limits } from './limits';

export const messages = {
  required: { tr: 'Bu alanı doldurun.', en: 'Fill in this field.' },
  choose: { tr: 'Seçeneklerden birini seçin.', en: 'Choose one of the options.' },
  invalid: { tr: 'Bu değer geçerli değil.', en: 'This value is not valid.' },
  email: {
    tr: 'E-posta adresini ad@ornek.com biçiminde, Türkçe harf kullanmadan yazın.',
    en: 'Enter an address like name@example.com, without Turkish letters.',
  },
  passwordShort: {
    tr: `Şifre en az ${limits.passwordLength} karakter olmalı.`,
    en: `Use at least ${limits.passwordLength} characters.`,
  },
  code: { tr: '6 haneli kodu yazın.', en: 'Enter the 6-digit code.' },
  nationalIdLength: { tr: 'T.C. kimlik numarası 11 haneli olmalı.', en: 'The national ID has 11 digits.' },
  nationalIdChecksum: {
    tr: 'Bu kimlik numarası geçerli değil. Rakamları kimliğinizle karşılaştırın.',
    en: 'This national ID is not valid. Check the digits against your card.',
  },
  phone: {
    tr: 'Türkiye’ye ait bir cep telefonu yazın: 05XX XXX XX XX.',
    en: 'Enter a Turkish mobile number: 05XX XXX XX XX.',
  },
  gpaFormat: {
    tr: 'Ortalamayı 3,45 gibi, en çok iki ondalıkla yazın.',
    en: 'Enter the GPA like 3.45, with at most two decimals.',
  },
  gpaScale: {
    tr: 'Ortalama 4,00’ü geçemez. Transkriptinizdeki 4’lük sistem değerini yazın.',
    en: 'The GPA cannot be above 4.00. Enter the 4-point value from your transcript.',
  },
  amount: { tr: 'Tutarı 12.500 ya da 12.500,50 gibi yazın.', en: 'Enter an amount like 12500 or 12500.50.' },
  amountNegative: { tr: 'Tutar eksi olamaz.', en: 'The amount cannot be negative.' },
  amountLarge: { tr: 'Tutar en çok 10.000.000 TL olabilir.', en: 'The amount can be at most 10,000,000 TRY.' },
  date: {
    tr: 'Geçerli bir tarihi gün.ay.yıl olarak yazın: 15.01.2003.',
    en: 'Enter a real date as day.month.year: 15.01.2003.',
  },
  birthDate: { tr: 'Doğum yılını kontrol edin.', en: 'Check the year of birth.' },
  month: { tr: 'Ayı yıl-ay olarak yazın: 2027-10.', en: 'Enter the month as year-month: 2027-10.' },
  monthTwice: { tr: 'Bu ay planda iki kez yer alıyor.', en: 'This month is in the schedule twice.' },
  time: { tr: 'Saati 14:30 gibi yazın.', en: 'Enter a time like 14:30.' },
  instant: {
    tr: 'Zamanı saat dilimiyle birlikte, ISO 8601 biçiminde gönderin.',
    en: 'Send the time in ISO 8601, with its zone.',
  },
  link: { tr: 'Adresi https://ornek.org biçiminde yazın.', en: 'Enter an address like https://example.org.' },
  closesBeforeOpens: { tr: 'Son gün, açılış gününden önce olamaz.', en: 'The period cannot close before it opens.' },
  endsBeforeStart: { tr: 'Bitiş, başlangıçtan sonra olmalı.', en: 'The end must be after the start.' },
  document: { tr: 'Bu belgeyi ekleyin.', en: 'Add this document.' },
  consent: { tr: 'Göndermek için açık rızanızı verin.', en: 'Give your explicit consent to submit.' },
  declaration: { tr: 'Göndermek için beyanı onaylayın.', en: 'Accept the declaration to submit.' },
  enrollment: { tr: 'Öğrenciliğinizin sürdüğünü onaylayın.', en: 'Confirm that you are still enrolled.' },
  periodClosed: { tr: 'Dönem kapandı', en: 'Period closed' },
} satisfies Record<string, Wording>;

export const tooLong = (most: number): Wording => ({
  tr: `En çok ${most} karakter yazabilirsiniz.`,
  en: `Use at most ${most} characters.`,
});

export const wholeNumberBetween = (least: number, most: number): Wording => ({
  tr: `${least} ile ${most} arasında bir tam sayı yazın.`,
  en: `Enter a whole number from ${least} to ${most}.`,
});
