// Installs the committed project outside the checkout, from its tarball and from a git URL, and runs each copy.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { npm, root } from './run.js';

async function addressOf(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    const [, url] = /is running at (http:\/\/[\d.]+:\d+)/.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error('The command ended without serving.');
}

async function expectServed(url) {
  const reply = await fetch(url);
  assert.equal(reply.status, 200, url);
  return reply.text();
}

async function tryCommand(folder, command, assets) {
  const child = spawn(join(folder, 'node_modules/.bin/scholarship-tracker'), [command], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  try {
    const url = await addressOf(child);
    child.stdout.resume();
    await expectServed(`${url}/health`);
    const [, script] = /<script src="([^"]+)"/.exec(await expectServed(url));
    assert.doesNotMatch(await expectServed(url + script), /^<!doctype/i);
    for (const asset of assets)
      assert.doesNotMatch(await expectServed(`${url}/app/assets/${asset}`), /^<!doctype/i, asset);
  } finally {
    child.kill();
  }
  assert.deepEqual(await ended, [0, null]);
}

const scratch = mkdtempSync(join(tmpdir(), 'scholarship-package-'));
try {
  npm(['pack', '--silent', '--pack-destination', scratch]);
  const sources = { tarball: join(scratch, readdirSync(scratch)[0]), git: `git+${pathToFileURL(root)}` };
  const built = join(root, 'app/dist/assets');
  const assets = readdirSync(built, { recursive: true }).filter((name) => statSync(join(built, name)).isFile());
  for (const [name, source] of Object.entries(sources)) {
    const folder = join(scratch, name);
    mkdirSync(folder);
    npm(['install', '--prefix', folder, '--no-audit', '--no-fund', source], { cwd: folder });
    for (const command of ['demo', 'serve']) await tryCommand(folder, command, assets);
    console.log(`Installed from ${name}: demo and serve run.`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
