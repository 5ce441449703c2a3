import type { Request, Response } from 'express';
import type { Context } from '../context';
import { inTurn, normaliseImage, typeOf } from './inspect';
import { receiveFile } from './receive';
import { refusals } from './refusals';
import { readStored, removeFiles } from './storage';

/** Reads an uploaded JPEG or PNG and returns it as a PNG within `side`. Nothing stays in storage. */
export async function receiveImage(ctx: Context, req: Request, res: Response, side: number): Promise<Buffer> {
  const { storageId } = await receiveFile(ctx, req, res);
  return inTurn(async () => {
    const bytes = await readStored(ctx, storageId);
    if ((await typeOf(bytes)) === 'application/pdf') throw refusals.notAnImage();
    return normaliseImage(bytes, 'image/png', side);
  }).finally(() => removeFiles(ctx, [storageId]));
}
