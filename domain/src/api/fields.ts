import * as z from 'zod';
import { accept, reject, type Checked } from '../checked';
import { parseEmail, parsePhone } from '../identity';
import type { Wording } from '../language';
import { limits } from '../limits';
import { messages, tooLong } from '../messages';
import { parseAmount, parseGpa } from '../numbers';
import { tidyLine, tidyText } from '../text';
import { parseDate, parseMonth, parseTime } from '../time';

/** Options for `refine` that give the failure its wording. */
export const saying = (text: Wording, ...path: string[]): { params: { text: Wording }; path: string[] } => ({
  params: { text },
  path,
});

function readWith<In, Out>(base: z.ZodType<In, In>, read: (input: In) => Checked<Out>): z.ZodType<Out, In> {
  return base.transform((input, context) => {
    const result = read(input);
    if (result.ok) return result.value;
    const text = tidyLine(String(input)) ? result.text : messages.required;
    context.issues.push({ code: 'custom', input, params: { text } });
    return z.NEVER;
  });
}

/** A string read by one of our parsers. */
export const parsed = <T>(read: (typed: string) => Checked<T>): z.ZodType<T, string> =>
  readWith(z.string().max(limits.longText), read);

const parsedNumber = (read: (typed: string) => Checked<number>): z.ZodType<number, number | string> =>
  readWith(z.union([z.number(), z.string().max(limits.shortText)]), (input) =>
    // A JSON number's point is always decimal, whereas a typed 1.234 is a thousand and more.
    read(typeof input === 'number' ? input.toFixed(2) : input),
  );

const text = (tidy: (typed: string) => string, most: number, required: boolean): z.ZodType<string, string> =>
  parsed((typed) => {
    const value = tidy(typed);
    if (value.length > most) return reject(tooLong(most));
    return required && !value ? reject(messages.required) : accept(value);
  });

const orBlank = (read: (typed: string) => Checked<string>): z.ZodType<string, string> =>
  parsed((typed) => (tidyLine(typed) ? read(typed) : accept('')));

function parseLink(typed: string): Checked<string> {
  const bare = tidyLine(typed);
  const link = /^https?:\/\//i.test(bare) ? bare : `https://${bare}`;
  const valid = link.length <= 2000 && /^https?:\/\/[^\s/:@.?#]+(\.[^\s/:@.?#]+)+(:\d+)?([/?#]\S*)?$/i.test(link);
  return valid ? accept(link) : reject(messages.link);
}

/** The building blocks of request schemas. `…OrBlank` takes an empty string for "none". */
export const fields = {
  id: z.guid().toLowerCase(),
  shortText: text(tidyLine, limits.shortText, true),
  shortTextOrBlank: text(tidyLine, limits.shortText, false),
  longText: text(tidyText, limits.longText, true),
  longTextOrBlank: text(tidyText, limits.longText, false),
  chatText: text(tidyText, limits.chatText, true),
  email: parsed(parseEmail),
  emailOrBlank: orBlank(parseEmail),
  phoneOrBlank: orBlank(parsePhone),
  linkOrBlank: orBlank(parseLink),
  password: z.string().min(1).max(limits.longText),
  newPassword: parsed((typed) =>
    [...typed.normalize('NFC')].length < limits.passwordLength ? reject(messages.passwordShort) : accept(typed),
  ),
  code: parsed((typed) => {
    const code = tidyLine(typed).replace(/[ -]/g, '');
    return /^\d{6}$/.test(code) ? accept(code) : reject(messages.code);
  }),
  day: parsed(parseDate),
  month: parsed(parseMonth),
  time: parsed(parseTime),
  instant: parsed((typed) => {
    const iso = typed.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
    const shaped = /^(19|2\d)\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/.test(iso);
    const date = new Date(iso);
    const real = shaped && parseDate(typed.slice(0, 10)).ok && !Number.isNaN(date.getTime());
    return real ? accept(date) : reject(messages.instant);
  }),
  amount: parsedNumber(parseAmount),
  gpa: parsedNumber(parseGpa),
};

export const pageQuery = z.object({
  limit: z.coerce.number<number | string>().int().min(1).max(limits.pageRows).default(50),
  cursor: z.string().max(2000).optional(),
});
