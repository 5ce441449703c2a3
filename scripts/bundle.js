import { build } from 'esbuild';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { root } from './run.js';

const outdir = join(root, 'server/dist');

/** Bundles each entry to `server/dist/<name>.js`. The root package's dependencies load files of their own, so they stay outside. */
export async function bundle(entryPoints) {
  const { dependencies } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints,
    entryNames: '[name]',
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: {
      js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
    },
    write: false,
    logLevel: 'error',
  });
  await mkdir(outdir, { recursive: true });
  // A running server may start a worker at any moment, and must never read half a file.
  for (const { path, contents } of outputFiles) {
    await writeFile(`${path}.${process.pid}`, contents, { mode: 0o755 });
    await rename(`${path}.${process.pid}`, path);
  }
}
