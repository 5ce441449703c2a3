import { accept, reject, type Checked } from './checked';
import type { Language } from './language';
import { messages } from './messages';
import { foldText, tidyLine } from './text';

/** A Date, an ISO 8601 timestamp or epoch milliseconds. Days are `YYYY-MM-DD` and months `YYYY-MM`. */
export type Instant = Date | string | number;

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

// Istanbul has kept UTC+3 all year since 2016, and old phones carry zone tables from before that.
const istanbulOffsetMs = 3 * hourMs;

export const epochMs = (instant: Instant): number => new Date(instant).getTime();
const wallClock = (instant: Instant): string => new Date(epochMs(instant) + istanbulOffsetMs).toISOString();

export const istanbulDay = (instant: Instant): string => wallClock(instant).slice(0, 10);
export const istanbulTime = (instant: Instant): string => wallClock(instant).slice(11, 16);
export const istanbulInstant = (day: string, time = '00:00'): Date =>
  new Date(epochMs(`${day}T${time}:00Z`) - istanbulOffsetMs);

/** Whether this device's clock reads differently from Istanbul's, so that the zone must be named. */
export const isOutsideIstanbul = (instant: Instant): boolean =>
  -new Date(instant).getTimezoneOffset() * minuteMs !== istanbulOffsetMs;

export const addDays = (day: string, days: number): string => istanbulDay(epochMs(day) + days * dayMs);
export const daysBetween = (from: string, to: string): number => (epochMs(to) - epochMs(from)) / dayMs;

export function addMonths(month: string, months: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + months);
  return date.toISOString().slice(0, 7);
}

const twoDigits = (digits = ''): string => digits.padStart(2, '0');

const monthNames = [
  'ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik',
  'january february march april may june july august september october november december',
].flatMap((year) => year.split(' '));

/** Puts a month's number in place of its Turkish or English name, which may be cut short. */
const withMonthNumber = (typed: string): string =>
  foldText(typed).replace(/[a-z]{3,}/, (word) =>
    String((monthNames.findIndex((name) => name.startsWith(word)) % 12) + 1),
  );

/** Reads `2003-01-15`, or day first as Turkey writes it: `15.01.2003`, `15/1/2003`, `15012003`, `15 Ocak 2003`. */
export function parseDate(typed: string): Checked<string> {
  const bare = withMonthNumber(typed).replace(/^(\d{4})[./-](\d\d?)[./-](\d\d?)$/, '$3.$2.$1');
  const dayFirst = /^(\d\d?)[ ,./-]+(\d\d?)[ ,./-]+(\d{4})$/.exec(bare) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(bare);
  const day = dayFirst ? `${dayFirst[3]}-${twoDigits(dayFirst[2])}-${twoDigits(dayFirst[1])}` : bare;
  const real = /^(19|20|21)\d\d-\d\d-\d\d$/.test(day) && !Number.isNaN(epochMs(day)) && istanbulDay(day) === day;
  return real ? accept(day) : reject(messages.date);
}

export function parseMonth(typed: string): Checked<string> {
  const month = withMonthNumber(typed).replace(
    /^(\d\d?)[ ./-](\d{4})$/,
    (_, number, year) => `${year}-${twoDigits(number)}`,
  );
  return /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(month) ? accept(month) : reject(messages.month);
}

export function parseTime(typed: string): Checked<string> {
  const parts = /^([01]?\d|2[0-3])(?:[:., ]?([0-5]\d))?$/.exec(tidyLine(typed));
  return parts ? accept(`${twoDigits(parts[1])}:${twoDigits(parts[2])}`) : reject(messages.time);
}

/** A stored day as it is typed, `15.01.2003`. Anything else comes back unchanged. */
export const formatDateInput = (day: string): string => day.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1');

const dayStyles = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DayStyle = keyof typeof dayStyles;

const dayFormats = new Map<string, Intl.DateTimeFormat>();

export function formatDay(day: string, language: Language, style: DayStyle = 'long'): string {
  const format =
    dayFormats.get(language + style) ??
    new Intl.DateTimeFormat(language === 'tr' ? 'tr-TR' : 'en-GB', { ...dayStyles[style], timeZone: 'UTC' });
  dayFormats.set(language + style, format);
  return format.format(new Date(day));
}

export const formatMonth = (month: string, language: Language): string => formatDay(`${month}-01`, language, 'month');

export const formatInstant = (instant: Instant, language: Language, style: DayStyle = 'long'): string =>
  `${formatDay(istanbulDay(instant), language, style)}, ${istanbulTime(instant)}`;
