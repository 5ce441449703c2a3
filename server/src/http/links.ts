import { limits, type SignedLink } from '@scholarship/domain';
import type { Request } from 'express';
import type { Context } from '../context';
import { sealJson, unsealJson } from '../sealing';
import { forbidden, Refusal } from './refusal';

type LinkKind = 'files' | 'exports' | 'calendars';
type Sealed<Claims> = [kind: LinkKind, expiresAt: number, claims: Claims];

/** Where this client reaches the server. Never for mail: a Host header is whatever the client says. */
export const originOf = (ctx: Context, req: Request): string =>
  ctx.config.hasPublicUrl ? ctx.config.publicUrl : `${req.protocol}://${req.host}`;

/** A short-lived link to `/<kind>/<token>`. The claims are encrypted, so browser history learns nothing. */
export function signLink(ctx: Context, req: Request, kind: LinkKind, claims: unknown): SignedLink {
  const expiresAt = ctx.now().getTime() + limits.linkSeconds * 1000;
  const token = sealJson(ctx.keys.links, [kind, expiresAt, claims]);
  return { url: `${originOf(ctx, req)}/${kind}/${token}`, expiresAt: new Date(expiresAt).toISOString() };
}

export function readLink<Claims>(ctx: Context, kind: LinkKind, token: string): Claims {
  let sealed: Sealed<Claims>;
  try {
    sealed = unsealJson(ctx.keys.links, token);
  } catch {
    throw forbidden();
  }
  const [sealedKind, expiresAt, claims] = sealed;
  // Base64 decoders skip stray characters, so only the token exactly as issued counts.
  if (sealedKind !== kind || Buffer.from(token, 'base64url').toString('base64url') !== token) throw forbidden();
  if (ctx.now().getTime() <= expiresAt) return claims;
  throw new Refusal(403, 'link_expired', {
    tr: 'Bu bağlantının süresi doldu. Uygulamadan yeniden açın.',
    en: 'This link has expired. Open it again from the app.',
  });
}
