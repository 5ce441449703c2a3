import type { Wording } from './language';

/** The outcome of reading what someone typed: its clean value, or what to tell them. */
export type Checked<T> = { ok: true; value: T } | { ok: false; text: Wording };

export const accept = <T>(value: T): Checked<T> => ({ ok: true, value });
export const reject = (text: Wording): Checked<never> => ({ ok: false, text });
