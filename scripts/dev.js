// The demo's API, restarted when its source changes, beside Metro with live reload and a QR code.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { expo } from './expo.js';
import { root } from './run.js';

const port = process.env.PORT ?? '3000';
const password = process.env.DEMO_PASSWORD ?? randomBytes(6).toString('hex');

const api = spawn(
  process.execPath,
  ['--watch', '--watch-preserve-output', '--import', 'tsx', 'server/src/cli/main.ts', 'demo', '--lan'],
  {
    cwd: root,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ALLOWED_ORIGINS: 'http://localhost:8081', ...process.env, PORT: port, DEMO_PASSWORD: password },
  },
);
console.log(`DEMO_PASSWORD for this run: ${password}`);

try {
  expo(['start', '--port', '8081', ...process.argv.slice(2)], { API_PORT: port });
} finally {
  api.kill();
}
