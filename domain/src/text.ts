import type { Language } from './language';

/** Drops what PostgreSQL cannot store: NUL and halves of surrogate pairs. */
export const storable = (text: string): string =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g, (found) => (found.length === 2 ? found : ''));

/** Drops the control characters and invisible marks that come along when text is pasted. */
const visible = (text: string): string =>
  text.replace(/[\x01-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');

export const tidyText = (text: string): string => visible(storable(text)).normalize('NFC').trim();
export const tidyLine = (text: string): string => tidyText(text).replace(/\s+/g, ' ');

/** The form in which text is searched: no case, no Turkish letters, no accents. */
export const foldText = (text: string): string =>
  tidyLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');

export const upperCase = (text: string, language: Language): string =>
  (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();

const letterAfter: Record<string, string> = { ç: 'c~', ğ: 'g~', ı: 'h~', ö: 'o~', ş: 's~', ü: 'u~' };

/** A key whose byte order is Turkish alphabetical order. The embedded database sorts Turkish wrongly by itself. */
export const sortKey = (text: string): string =>
  foldText(
    tidyLine(text)
      .replace(/İ/g, 'i')
      .replace(/I/g, 'ı')
      .toLowerCase()
      .replace(/[çğıöşü]/g, (letter) => letterAfter[letter] ?? letter),
  );

export function compareNames(first: string, second: string): number {
  const [a, b] = [sortKey(first), sortKey(second)];
  return a < b ? -1 : Number(a > b);
}
