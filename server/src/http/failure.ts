import { limits } from '@scholarship/domain';
import type { Logger } from 'pino';
import { describeError, isBadValue, isUnavailable } from '../db/errors';
import { malformed, notFound, Refusal, unavailable } from './refusal';

export const tooLarge = (bytes: number): Refusal =>
  new Refusal(413, 'too_large', {
    tr: `Gönderilen veri en çok ${bytes / 1024} kB olabilir.`,
    en: `The data sent can be at most ${bytes / 1024} kB.`,
  });

/** What the client is told about anything thrown. Whatever is not the client's doing is logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its middleware mark the client's faults with a status.
  const status = (error as { status?: number } | undefined)?.status ?? 500;
  if (status === 413) return tooLarge(limits.jsonBytes);
  if (status === 404) return notFound();
  if (status < 500) return malformed();
  log.error(describeError(error), 'request failed');
  if (isUnavailable(error)) return unavailable();
  if (isBadValue(error)) return malformed();
  return new Refusal(500, 'server_error', {
    tr: 'Bizden kaynaklanan bir sorun oldu. Lütfen yeniden deneyin.',
    en: 'Something went wrong on our side. Please try again.',
  });
}
