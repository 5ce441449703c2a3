import { createHash, randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { workerFile } from '../paths';

export interface Passwords {
  hash: (password: string) => Promise<string>;
  /** Takes as long without a stored hash as with one, so that timing does not reveal who has an account. */
  matches: (password: string, stored: string | undefined) => Promise<boolean>;
  close: () => Promise<void>;
}

// bcrypt ignores bytes past 72, and keyboards differ in how they compose ğ or ü.
const preHash = (password: string): string => createHash('sha256').update(password.normalize('NFC')).digest('base64');

/** bcrypt runs in worker threads, since a rush of sign-ins would otherwise stall every other request. */
export function createPasswords(cost: number): Passwords {
  const pool = new Piscina({
    filename: workerFile('passwords'),
    minThreads: 0,
    maxThreads: Math.min(4, Math.max(1, availableParallelism() - 1)),
    idleTimeout: 30_000,
    resourceLimits: { maxYoungGenerationSizeMb: 2 },
  });
  const hash = (password: string): Promise<string> => pool.run({ secret: preHash(password), cost }, { name: 'hash' });
  return {
    hash,
    matches: (password, stored) =>
      stored
        ? pool.run({ secret: preHash(password), stored }, { name: 'compare' })
        : hash(randomUUID()).then(() => false),
    close: () => pool.destroy(),
  };
}
