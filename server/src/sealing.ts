// Sealed bytes are: nonce, AES-256-GCM ciphertext, tag. A label is authenticated with them and is not stored.
import { createCipheriv, createDecipheriv, randomBytes, type CipherGCM, type KeyObject } from 'node:crypto';

const algorithm = 'aes-256-gcm';
const nonceBytes = 12;
const tagBytes = 16;

export type Chunks = AsyncIterable<Buffer> | Iterable<Buffer>;

function startSeal(key: KeyObject, label = ''): { nonce: Buffer; cipher: CipherGCM } {
  const nonce = randomBytes(nonceBytes);
  return { nonce, cipher: createCipheriv(algorithm, key, nonce).setAAD(Buffer.from(label)) };
}

export async function* sealChunks(key: KeyObject, chunks: Chunks, label: string): AsyncGenerator<Buffer> {
  const { nonce, cipher } = startSeal(key, label);
  yield nonce;
  for await (const chunk of chunks) yield cipher.update(chunk);
  yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
}

/** Throws when the bytes were changed, or sealed with another key or label. */
export function unseal(key: KeyObject, sealed: Buffer, label = ''): Buffer {
  const decipher = createDecipheriv(algorithm, key, sealed.subarray(0, nonceBytes), { authTagLength: tagBytes });
  decipher.setAAD(Buffer.from(label)).setAuthTag(sealed.subarray(-tagBytes));
  const plain = decipher.update(sealed.subarray(nonceBytes, -tagBytes));
  decipher.final();
  return plain;
}

export function sealJson(key: KeyObject, value: unknown): string {
  const { nonce, cipher } = startSeal(key);
  const sealed = [nonce, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(sealed).toString('base64url');
}

export const unsealJson = <Value>(key: KeyObject, sealed: string): Value =>
  JSON.parse(unseal(key, Buffer.from(sealed, 'base64url')).toString()) as Value;
