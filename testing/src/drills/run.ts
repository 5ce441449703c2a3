// Runs every fault drill at full size, or those whose names contain the first argument, and prints the figures.
import { backUpUnderLoad } from './backup';
import { killServer } from './crash';
import { restartDatabase } from './database';
import { breakEmbeddedDisk, breakFolder } from './folder';
import { tryLimits } from './limits';
import { stopMail } from './mail';
import type { Figures } from './rig';
import { shareSchedule } from './schedule';

const drills: Record<string, () => Promise<Figures>> = {
  'kill -9, embedded': () => killServer('embedded', 20),
  'kill -9, PostgreSQL': () => killServer('PostgreSQL', 20),
  'database restarted': () => restartDatabase(10),
  'SMTP down': () => stopMail('PostgreSQL', 50),
  'folder full': () => breakFolder('PostgreSQL', 'full'),
  'folder unwritable': () => breakFolder('embedded', 'unwritable'),
  'disk lost, embedded': breakEmbeddedDisk,
  'backup under load': () => backUpUnderLoad(4),
  'schedule on two servers': shareSchedule,
  limits: tryLimits,
};

const chosen = Object.entries(drills).filter(([name]) => name.includes(process.argv[2] ?? ''));
if (chosen.length === 0) throw new Error(`Choose from: ${Object.keys(drills).join('; ')}`);

for (const [name, drill] of chosen) {
  try {
    const figures = Object.entries(await drill());
    console.log(`${name}: passed\n${figures.map(([label, value]) => `  ${label}: ${value}\n`).join('')}`);
  } catch (error) {
    console.error(`${name}: FAILED\n`, error);
    process.exitCode = 1;
  }
}
