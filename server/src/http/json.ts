import type { Page } from '@scholarship/domain';

/** A reply that is already JSON, in UTF-8. */
export type Json<Reply> = Buffer & { readonly holds?: Reply };

export const toJson = (reply: unknown): Buffer => (Buffer.isBuffer(reply) ? reply : Buffer.from(JSON.stringify(reply)));

/** A page whose items are each JSON text that the database wrote. */
export const jsonPage = <Reply extends Page<unknown>>(items: string[], rest: Omit<Reply, 'items'>): Json<Reply> =>
  Buffer.from(`{"items":[${items.join(',')}],${JSON.stringify(rest).slice(1)}`);
