import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import { foundations, logos } from '../db/schema/foundations';
import { receiveImage } from '../documents/logo';
import { found } from '../http/refusal';
import { findFoundation } from './load';
import type { StoredFoundation } from './view';

const logoSide = 256;

export async function saveLogo(
  ctx: Context,
  foundationId: string,
  req: Request,
  res: Response,
): Promise<StoredFoundation> {
  const pngBase64 = (await receiveImage(ctx, req, res, logoSide)).toString('base64');
  const logoVersion = createHash('sha256').update(pngBase64).digest('hex').slice(0, 12);
  return ctx.db.transaction(async (tx) => {
    await tx
      .insert(logos)
      .values({ foundationId, pngBase64 })
      .onConflictDoUpdate({ target: logos.foundationId, set: { pngBase64 } });
    await tx.update(foundations).set({ logoVersion }).where(eq(foundations.id, foundationId));
    return findFoundation(tx, foundationId);
  });
}

export async function sendLogo(ctx: Context, foundationId: string, res: Response): Promise<void> {
  const [logo] = await ctx.db.select().from(logos).where(eq(logos.foundationId, foundationId));
  const png = Buffer.from(found(logo).pngBase64, 'base64');
  res.set({ 'Cache-Control': 'public, max-age=31536000, immutable', 'Cross-Origin-Resource-Policy': 'cross-origin' });
  res.type('png').send(png);
}
