import { languages, type Language } from '@scholarship/domain';
import { createInstance } from 'i18next';
import { currentLanguage, useLanguage } from './language';

type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Values = Record<string, string | number | null | undefined> & { count?: number };

export type Translate<Key extends string> = (key: WithoutPlural<Key>, values?: Values) => string;

export interface TextHook<Key extends string> {
  (): Translate<Key>;
  /** For code outside React. */
  t: Translate<Key>;
}

// Hermes has no Intl.PluralRules. i18next then tells one from other by itself, which is all both languages need.
const i18n = createInstance();
void i18n.init({
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

/** Registers one feature's strings and returns the hook that reads them. Turkish must have every English key. */
export function defineText<Key extends string>(
  namespace: string,
  texts: { en: Record<Key, string>; tr: Record<NoInfer<Key>, string> },
): TextHook<Key> {
  for (const language of languages) i18n.addResourceBundle(language, namespace, texts[language]);

  const translator =
    (language: Language): Translate<Key> =>
    (key, values = {}) =>
      i18n.t(key as string, { lng: language, ns: namespace, count: values.count, replace: values });
  const translators = { en: translator('en'), tr: translator('tr') };

  const useText = (): Translate<Key> => translators[useLanguage()];
  const t: Translate<Key> = (key, values) => translators[currentLanguage()](key, values);
  return Object.assign(useText, { t });
}
