import { faultsOf, limits, storedFileName, uploadFields, type Document } from '@scholarship/domain';
import type { Request, Response } from 'express';
import { findApplication } from '../applications/load';
import type { Context } from '../context';
import type { Actor } from '../http/handler';
import { invalid } from '../http/refusal';
import { attachFiles, type NewFile } from './attach';
import { inTurn, normaliseImage, requireReadablePdf, typeOf } from './inspect';
import { receiveFile, type Received } from './receive';
import { readStored, removeFiles, storeBytes } from './storage';

type Content = Pick<NewFile, 'storageId' | 'mimeType' | 'sizeBytes'>;

async function checkedContent(ctx: Context, storageId: string): Promise<Content> {
  const bytes = await readStored(ctx, storageId);
  const found = await typeOf(bytes);
  if (found === 'application/pdf') {
    await requireReadablePdf(bytes);
    return { storageId, mimeType: found, sizeBytes: bytes.length };
  }
  const asSent = await normaliseImage(bytes, found, limits.imageSide);
  // A photograph saved as PNG can outgrow the limit when it is encoded again.
  const mimeType = asSent.length > limits.fileBytes ? 'image/jpeg' : found;
  const image = mimeType === found ? asSent : await normaliseImage(bytes, mimeType, limits.imageSide);
  return { storageId: await storeBytes(ctx, image), mimeType, sizeBytes: image.length };
}

async function checkedFile(ctx: Context, received: Received): Promise<NewFile> {
  const fields = uploadFields.safeParse(received.fields);
  if (!fields.success) throw invalid(faultsOf(fields.error));
  const { docType, uploadId = null, fileName = received.fileName } = fields.data;
  const content = await inTurn(() => checkedContent(ctx, received.storageId));
  return { ...content, docType, uploadId, fileName: storedFileName(fileName, content.mimeType) };
}

export async function uploadDocument(
  ctx: Context,
  actor: Actor,
  applicationId: string,
  req: Request,
  res: Response,
): Promise<Document> {
  const application = await findApplication(ctx.db, actor, applicationId);
  const received = await receiveFile(ctx, req, res);
  let file: NewFile | undefined;
  try {
    file = await checkedFile(ctx, received);
  } finally {
    if (file?.storageId !== received.storageId) await removeFiles(ctx, [received.storageId]);
  }
  const [document] = await attachFiles(ctx, actor, application.id, [file]);
  return document!;
}
