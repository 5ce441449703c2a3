import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

function lastChange(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) return 0;
  const children = stats.isDirectory() ? readdirSync(path).map((name) => lastChange(join(path, name))) : [];
  return Math.max(stats.mtimeMs, ...children);
}

/** Whether `output` is missing, or older than anything in `inputs` (files or folders). */
export function isStale(output, inputs) {
  return !existsSync(output) || Math.max(...inputs.map(lastChange)) > statSync(output).mtimeMs;
}
