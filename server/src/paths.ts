import path from 'node:path';
import { fileURLToPath } from 'node:url';

// Two levels up from server/src and from the bundle in server/dist alike.
export const rootDir = path.resolve(path.dirname(fileURLToPath(import.meta.url)), '..', '..');
export const migrationsDir = path.join(rootDir, 'server', 'migrations');
export const webAppDir = path.join(rootDir, 'app', 'dist');

/** The bundle of `server/src/workers/<name>.ts`. */
export const workerFile = (name: string): string => path.join(rootDir, 'server', 'dist', `${name}.js`);
