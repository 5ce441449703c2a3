import { build } from 'esbuild';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { root } from './run.js';

const outdir = join(root, 'server/dist');

/**
 * Bundles the command and each worker into `server/dist`. Jest runs it first, since both start outside its transform.
 * The root package's dependencies load files of their own, so they stay outside.
 */
export default async function bundleServer() {
  const { dependencies } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));
  const workers = (await readdir(join(root, 'server/src/workers'))).map((name) => ({
    in: `server/src/workers/${name}`,
    out: parse(name).name,
  }));
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: [{ in: 'server/src/cli/main.ts', out: 'cli' }, ...workers],
    outdir,
    bundle: true,
    // What is imported on demand, such as the spreadsheet writer, then takes no memory until it is used.
    splitting: true,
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
