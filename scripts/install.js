// Lets `npm start` and `npm test` work on a fresh clone, so it imports no library.
import { utimesSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root } from './run.js';
import { isStale } from './stale.js';

const installed = join(root, 'node_modules/.package-lock.json');

if (isStale(installed, [join(root, 'package-lock.json')])) {
  console.log('Installing libraries…');
  const flags = ['--no-save', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'];
  npm(['install', ...flags]);
  utimesSync(installed, new Date(), new Date());
}
