import { formatNumber, type Language } from '@scholarship/domain';

/** An amount as it would be typed into a field. */
export const typedAmount = (amount: number | null | undefined, language: Language): string =>
  amount == null ? '' : formatNumber(amount, language, Number.isInteger(amount) ? 0 : 2);
