import type { Language } from './language';

export interface LegalTexts {
  privacyNotice: string;
  consentText: string;
  declarationText: string;
}

export const defaultRetentionMonths = 24;

type Author = { name: string; retentionMonths: number };

export function defaultLegalTexts({ name, retentionMonths }: Author, language: Language): LegalTexts {
  return language === 'tr'
    ? {
        privacyNotice: `6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) kapsamında veri sorumlusu: ${name}.\n\nKimlik, iletişim, eğitim ve aile geliri bilgileriniz ile belgeleriniz, yalnızca burs başvurunuzu değerlendirmek ve bursu ödemek için bu form aracılığıyla toplanır. Taslağınız siz yazdıkça sunucuya kaydedilir; gönderene kadar vakıf göremez. Gönderdikten sonra yalnızca vakfın yetkili görevlileri görür, başka vakıflarla paylaşılmaz.\n\nHesabınızı silerseniz gönderdiğiniz başvuru, son işlemden ya da son ödemeden ${retentionMonths} ay sonra silinir. Kanunun 11. maddesindeki haklarınız için vakfa başvurabilirsiniz.`,
        consentText: `Bu başvurudaki kişisel verilerimin ve belgelerimin ${name} tarafından burs değerlendirmesi amacıyla işlenmesine açık rıza veriyorum.`,
        declarationText:
          'Verdiğim bilgi ve belgelerin doğru olduğunu, bilgilerini paylaştığım kişileri haberdar ettiğimi beyan ederim.',
      }
    : {
        privacyNotice: `${name} is the data controller under the Personal Data Protection Law (KVKK, Law 6698).\n\nThis form collects your identity, contact, education and family income details and your documents, only to assess your application and pay the scholarship. Your draft is saved to the server as you type, and the foundation cannot see it until you submit. After that, only its authorised staff see it. It is not shared with other foundations.\n\nIf you delete your account, a submitted application is erased ${retentionMonths} months after its last status change or payment. Contact the foundation to use your rights under Article 11 of the law.`,
        consentText: `I give my explicit consent for ${name} to process the personal data and documents in this application in order to assess it.`,
        declarationText:
          'I declare that my answers and documents are true, and that I have informed the people whose details I gave.',
      };
}

/** The foundation's own wording, with the default wherever it left a text empty. */
export function legalTexts(foundation: Author & LegalTexts, language: Language): LegalTexts {
  const defaults = defaultLegalTexts(foundation, language);
  return {
    privacyNotice: foundation.privacyNotice || defaults.privacyNotice,
    consentText: foundation.consentText || defaults.consentText,
    declarationText: foundation.declarationText || defaults.declarationText,
  };
}
