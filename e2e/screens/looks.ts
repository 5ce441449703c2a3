import type { Language } from '@scholarship/domain';

export interface Look {
  language: Language;
  widths: (keyof typeof heights)[];
  textSize?: number;
}

export const heights = { 320: 568, 390: 844, 1280: 800 };

/** Only staff and moderators are shown at 1280. */
export const everyLook: Record<string, Look> = {
  tr: { language: 'tr', widths: [390, 320, 1280] },
  en: { language: 'en', widths: [390, 320, 1280] },
  large: { language: 'tr', widths: [320], textSize: 2 },
};

/** The one look that the ordinary browser tests give each role. */
export const usualLook: Record<string, Look> = {
  guest: { language: 'en', widths: [390] },
  student: { language: 'tr', widths: [320] },
  staff: { language: 'tr', widths: [1280] },
  moderator: { language: 'en', widths: [390] },
};
