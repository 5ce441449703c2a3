import type { DocumentLink, SignedLink } from '@scholarship/domain';
import { eq } from 'drizzle-orm';
import type { Request, Response } from 'express';
import { lockApplication } from '../applications/load';
import type { Context } from '../context';
import { sessions } from '../db/schema/accounts';
import { documentOpenings } from '../db/schema/documents';
import type { Actor } from '../http/handler';
import { readLink, signLink } from '../http/links';
import { forbidden } from '../http/refusal';
import { findDocument, type StoredDocument } from './find';
import { inTurn, thumbnailOf } from './inspect';
import { documentsOf } from './read';
import { refusals } from './refusals';
import { readStored } from './storage';

interface FileLink {
  actor: Actor;
  id: string;
  thumbnail: boolean;
}

export async function linkTo(ctx: Context, actor: Actor, documentId: string, req: Request): Promise<DocumentLink> {
  const { id, mimeType } = await findDocument(ctx.db, actor, documentId);
  const sign = (thumbnail: boolean): SignedLink =>
    signLink(ctx, req, 'files', { actor, id, thumbnail } satisfies FileLink);
  // A thumbnail would show staff a document without an entry in the student's log.
  const hasThumbnail = actor.role === 'student' && mimeType !== 'application/pdf';
  return { ...sign(false), thumbnailUrl: hasThumbnail ? sign(true).url : null };
}

/** Takes the application's lock, so that a file is either removed or opened, never both. */
const logOpening = (ctx: Context, actor: Actor, { id, applicationId }: StoredDocument): Promise<void> =>
  ctx.db.transaction(async (tx) => {
    await lockApplication(tx, actor, applicationId);
    if (!(await documentsOf(tx, applicationId)).some((held) => held.id === id)) throw refusals.unknown();
    await tx.insert(documentOpenings).values({ documentId: id, userId: actor.id, at: ctx.now() });
  });

export async function sendDocument(ctx: Context, token: string, req: Request, res: Response): Promise<void> {
  const { actor, id, thumbnail } = readLink<FileLink>(ctx, 'files', token);
  if ((await ctx.db.$count(sessions, eq(sessions.id, actor.sessionId))) === 0) throw forbidden();
  const document = await findDocument(ctx.db, actor, id);
  const stored = await readStored(ctx, document.storageId);
  const bytes = thumbnail ? await inTurn(() => thumbnailOf(stored)) : stored;
  if (actor.role === 'staff' && req.method === 'GET') await logOpening(ctx, actor, document);

  const encodedName = encodeURIComponent(document.fileName).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  res.set({
    'Content-Type': thumbnail ? 'image/jpeg' : document.mimeType,
    'Content-Length': String(bytes.length),
    'Content-Disposition': `inline; filename*=UTF-8''${encodedName}`,
    'Cache-Control': 'private, no-store',
    // The app's own policy would keep a browser's PDF viewer from starting.
    'Content-Security-Policy': "frame-ancestors 'self'",
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
  res.end(bytes);
}
