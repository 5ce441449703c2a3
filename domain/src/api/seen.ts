import * as z from 'zod';

/**
 * What an editor showed when its user began, under the names that the server gives. A save that carries it is
 * refused, with 409 `changed_meanwhile`, if any of those values has changed since.
 */
export const seen = z.record(z.string(), z.unknown()).optional();
export type Seen = z.output<typeof seen>;
