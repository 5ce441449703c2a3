import { request, type ApiError } from './api';
import { readRetiredTokens, writeRetiredTokens } from './tokenStorage';

async function revoke(token: string): Promise<void> {
  const ended = await request('signOut', undefined, token).then(
    () => true,
    ({ status }: ApiError) => status === 401,
  );
  if (ended) await writeRetiredTokens((await readRetiredTokens()).filter((retired) => retired !== token));
}

/** Ends a session on the server. Its token, which names nobody, is kept for this alone until the server has heard. */
export async function retireToken(token: string): Promise<void> {
  await readRetiredTokens()
    .then((retired) => writeRetiredTokens([...retired, token]))
    .catch(console.warn);
  await revoke(token).catch(console.warn);
}

/** Finishes the sign-outs that were made without a connection. */
export function revokeRetiredTokens(): void {
  readRetiredTokens()
    .then((retired) => Promise.all(retired.map(revoke)))
    .catch(console.warn);
}
