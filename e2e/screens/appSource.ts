// The app's modules cannot load outside React Native, so the tour reads what it needs from their source.
import { transformSync } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';

function sourcesIn(folder: string): string[] {
  const path = join(import.meta.dirname, '../../app/src', folder);
  const names = readdirSync(path, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.ts'));
  return names.map((name) => readFileSync(join(path, name), 'utf8'));
}

/** Each registered screen's link, by the screen's name. */
export const screenPaths: Record<string, string> = Object.fromEntries(
  sourcesIn('navigation').flatMap((source) =>
    [...source.matchAll(/name: '(\w+)',\s+path: '([^']+)'/g)].map(([, name, path]) => [name, path]),
  ),
);

const texts = {};
for (const source of sourcesIn('i18n').filter((found) => found.includes('= defineText('))) {
  const defineText = (namespace: string, both: object): object => (texts[namespace] = both);
  runInNewContext(transformSync(source, { loader: 'ts', format: 'cjs' }).code, {
    module: {},
    require: () => ({ defineText }),
  });
}

/** Matches the app's text for a key such as `form.start`, whatever fills its blanks. */
export function wording(key: string, language: string): RegExp {
  const [namespace, name] = key.split('.');
  const text = texts[namespace]?.[language][name];
  if (!text) throw new Error(`The app has no text named ${key}`);
  const parts = text.split(/{{\w+}}/).map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return new RegExp(`^${parts.join('.+')}($|: |, )`);
}
