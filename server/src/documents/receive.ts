import { limits } from '@scholarship/domain';
import type { Request, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import type { Context } from '../context';
import { isFarTooLarge } from '../http/client';
import { Refusal } from '../http/refusal';
import { refusals } from './refusals';
import { removeFiles, storeChunks } from './storage';

export interface Received {
  storageId: string;
  fileName: string;
  fields: unknown;
}

const encryptingStorage = (ctx: Context): StorageEngine => ({
  _handleFile(req, file, done) {
    // multer leaves the part open when the sender hangs up, which would hold the half-written file for ever.
    req.once('close', () => req.complete || file.stream.destroy(refusals.malformed()));
    storeChunks(ctx, file.stream.iterator({ destroyOnReturn: false })).then(
      (filename) => done(null, { filename }),
      done,
    );
  },
  _removeFile(_req, file, done) {
    void removeFiles(ctx, [file.filename]).then(() => done(null));
  },
});

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  return error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE' ? refusals.tooLarge() : refusals.malformed();
}

/** Streams the part named `file` into storage, unchecked. The caller keeps or removes it. */
export async function receiveFile(ctx: Context, req: Request, res: Response): Promise<Received> {
  if (isFarTooLarge(req)) throw refusals.tooLarge();
  const parse = multer({
    storage: encryptingStorage(ctx),
    defParamCharset: 'utf8',
    limits: { fileSize: limits.fileBytes, files: 1, fields: 10, fieldSize: 4096, fieldNestingDepth: 0 },
  }).single('file');
  await new Promise<void>((resolve, reject) => {
    void parse(req, res, (error?: unknown) => (error ? reject(refusalFor(error)) : resolve()));
  });
  if (!req.file) throw refusals.malformed();
  return { storageId: req.file.filename, fileName: req.file.originalname, fields: req.body };
}
