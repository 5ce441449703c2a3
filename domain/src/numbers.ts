import { accept, reject, type Checked } from './checked';
import type { Language } from './language';
import { limits } from './limits';
import { messages, wholeNumberBetween } from './messages';
import { tidyLine } from './text';

export const toKurus = (amount: number): number => Math.round(amount * 100);
export const fromKurus = (kurus: number): number => kurus / 100;

/** Reads an amount of TRY. Three digits after a separator are a thousands group; one or two are kuruş. */
export function parseAmount(typed: string): Checked<number> {
  const bare = tidyLine(typed).replace(/₺|try|tl\.?| /gi, '');
  if (/^[-−]/.test(bare)) return reject(messages.amountNegative);
  const parts = /^(\d+|[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/.exec(bare);
  if (!parts || (parts[2] && parts[2] === parts[3])) return reject(messages.amount);
  const amount = Number(`${parts[1]?.replace(/\D/g, '')}.${parts[4] ?? 0}`);
  return amount > limits.amount ? reject(messages.amountLarge) : accept(amount);
}

export function parseGpa(typed: string): Checked<number> {
  const bare = tidyLine(typed).replace(',', '.');
  if (!/^\d+(\.\d{1,2}0*)?$/.test(bare)) return reject(messages.gpaFormat);
  return Number(bare) > 4 ? reject(messages.gpaScale) : accept(Number(bare));
}

export function parseCount(typed: string, least: number, most: number): Checked<number> {
  const bare = tidyLine(typed);
  const valid = /^\d+$/.test(bare) && Number(bare) >= least && Number(bare) <= most;
  return valid ? accept(Number(bare)) : reject(wholeNumberBetween(least, most));
}

const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, language: Language, decimals = 0): string {
  const key = `${language}${decimals}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
  numberFormats.set(key, format);
  return format.format(value);
}

export const formatAmount = (amount: number, language: Language): string =>
  `₺${formatNumber(amount, language, Number.isInteger(amount) ? 0 : 2)}`;

export const formatGpa = (gpa: number, language: Language): string => formatNumber(gpa, language, 2);
