import { limits, type Language } from '@scholarship/domain';
import type { Request } from 'express';
import { LRUCache } from 'lru-cache';

/** The client's network address, seen through as many proxies as TRUST_PROXY names. */
export const clientAddress = (req: Request): string => req.ip ?? '';

const negotiated = new LRUCache<string, Language, Request>({
  max: 500,
  memoMethod: (_header, _stale, { context: req }) => (req.acceptsLanguages('en', 'tr') === 'tr' ? 'tr' : 'en'),
});

export const languageOf = (req: Request): Language =>
  negotiated.memo(req.headers['accept-language'] ?? '*', { context: req });

/** The body parsers read a body to its end before they refuse it, which is worth waiting for only near a limit. */
export const isFarTooLarge = (req: Request): boolean => Number(req.headers['content-length']) > 2 * limits.fileBytes;
