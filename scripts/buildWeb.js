import { readdirSync, readFileSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { appFolder, expo } from './expo.js';
import { root } from './run.js';
import { slimWeb } from './slimWeb.js';
import { isStale } from './stale.js';

const dist = join(appFolder, 'dist');
const staging = join(appFolder, 'dist-next');
const notSource = /^(dist|test$|node_modules$|ios$|android$|\.)|\.tsbuildinfo$/;
const sources = [
  ...readdirSync(appFolder)
    .filter((name) => !notSource.test(name))
    .map((name) => join(appFolder, name)),
  join(root, 'domain/src'),
  join(root, 'package-lock.json'),
  join(root, 'scripts/slimWeb.js'),
];

function precompress(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(js|css|html|json|svg|ttf)$/.test(name)) continue;
    const path = join(folder, name);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }));
  }
}

if (isStale(join(dist, 'index.html'), sources)) {
  console.log('Building the browser app…');
  const startedAt = new Date();
  expo(['export', '--platform', 'web', '--output-dir', staging], { SLIM_FILES: JSON.stringify(await slimWeb()) });
  precompress(staging);
  // Dated from the start, so that an edit made during the build leads to another build.
  utimesSync(join(staging, 'index.html'), startedAt, startedAt);
  rmSync(dist, { recursive: true, force: true });
  renameSync(staging, dist);
}
