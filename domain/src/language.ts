export const languages = ['tr', 'en'] as const;
export type Language = (typeof languages)[number];

/** One text in every language of the product. */
export type Wording = Record<Language, string>;
