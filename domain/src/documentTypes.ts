import type { Language, Wording } from './language';
import type { PeriodType } from './periods';

export interface DocumentType {
  name: Wording;
  source: Wording;
}

const fromEDevlet = (service: string): Wording => ({
  tr: `e-Devlet’te “${service}” hizmetinden PDF olarak indirin.`,
  en: `Download the PDF from “${service}” on e-Devlet.`,
});

export const enrollmentDocType = 'enrollment';

const documentTypes = new Map<string, DocumentType>(
  Object.entries({
    student_certificate: {
      name: { tr: 'Öğrenci belgesi', en: 'Student certificate' },
      source: fromEDevlet('Öğrenci Belgesi Sorgulama'),
    },
    transcript: { name: { tr: 'Transkript', en: 'Transcript' }, source: fromEDevlet('Transkript Belgesi Sorgulama') },
    exam_result: {
      name: { tr: 'YKS sonuç belgesi', en: 'Entrance exam result' },
      source: { tr: 'ÖSYM’nin sonuç sayfasından indirin.', en: 'Download it from ÖSYM’s results site.' },
    },
    identity_card: {
      name: { tr: 'Kimlik kartı', en: 'Identity card' },
      source: { tr: 'Kartın iki yüzünün fotoğrafını çekin.', en: 'Photograph both sides of the card.' },
    },
    family_record: {
      name: { tr: 'Nüfus kayıt örneği', en: 'Family record' },
      source: fromEDevlet('Nüfus Kayıt Örneği Belgesi Sorgulama'),
    },
    residence: {
      name: { tr: 'Yerleşim yeri belgesi', en: 'Residence certificate' },
      source: fromEDevlet('Yerleşim Yeri (İkametgâh) Belgesi Sorgulama'),
    },
    income_proof: {
      name: { tr: 'Gelir belgesi', en: 'Proof of income' },
      source: {
        tr: 'Bordroyu işverenden, emekli aylık dökümünü e-Devlet’ten alın.',
        en: 'Ask the employer for a payslip, or get a pension statement on e-Devlet.',
      },
    },
    social_security: {
      name: { tr: 'SGK hizmet dökümü', en: 'Social security record' },
      source: fromEDevlet('SGK Tescil ve Hizmet Dökümü'),
    },
    [enrollmentDocType]: {
      name: { tr: 'Güncel dönem kayıt belgesi', en: 'Current enrollment document' },
      source: fromEDevlet('Öğrenci Belgesi Sorgulama'),
    },
  }),
);

/** The types that staff choose from. A foundation's own type is simply its name. */
export const documentCatalogue = [...documentTypes.keys()].filter((key) => key !== enrollmentDocType);

export const docTypeName = (docType: string, language: Language): string =>
  documentTypes.get(docType)?.name[language] ?? docType;

export const docTypeSource = (docType: string, language: Language): string | undefined =>
  documentTypes.get(docType)?.source[language];

export interface DocumentNeeds {
  type: PeriodType;
  requiredDocTypes: string[];
}

/** Everything a draft in this period must attach: a renewal adds the enrollment document. */
export const neededDocTypes = (period: DocumentNeeds): string[] => [
  ...new Set([...(period.type === 'continuation' ? [enrollmentDocType] : []), ...period.requiredDocTypes]),
];
