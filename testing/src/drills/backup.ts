import { ask, createClient } from '@scholarship/server/demo/client';
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { timed } from '../measure';
import { audit, auditJournal, auditWhole } from './audit';
import { withRig, type Figures } from './rig';
import { startWorkload } from './workload';

/** Backs up from PostgreSQL while students write, and restores each backup into PostgreSQL or the embedded database. */
export const backUpUnderLoad = (rounds: number): Promise<Figures> =>
  withRig({ engine: 'PostgreSQL' }, async (rig) => {
    const succeeds = async (args: string[], settings?: Record<string, string>): Promise<void> => {
      const command = rig.run(args, settings);
      assert.equal(await command.ended, 0, command.output());
    };
    const workload = await startWorkload(rig);
    const backups = [];
    for (let round = 0; round < rounds; round++) {
      await workload.progress(5);
      const [name, before] = [`copy${round}`, structuredClone(workload.journal)];
      const file = join(rig.folder, `${name}.tar.gz`);
      backups.push({ name, file, before, ms: await timed(() => succeeds(['backup', file])) });
    }
    const figures = await audit(rig.server.url, workload);

    for (const [round, { name, file, before }] of backups.entries()) {
      await rig.sql(`create database ${name}`);
      const DATABASE_URL = round % 2 ? '' : new URL(name, rig.postgres!.url).href;
      const settings = { PORT: '0', DATA_DIR: join(rig.folder, name), DATABASE_URL };
      await succeeds(['restore', file], settings);
      const copy = await rig.serve(settings);
      await auditJournal(copy.url, before);
      // What was begun during the backup may be absent, but never half there.
      for (const { token, id } of workload.journal.slice(before.length)) {
        if ([401, 404].includes((await ask(copy.url, token, 'getApplication', { params: { id } })).status)) continue;
        const api = createClient(copy.url, token);
        await auditWhole(api, await api.getApplication({ params: { id } }));
      }
      await copy.stop();
    }
    return { rounds, 'slowest backup, ms': Math.max(...backups.map(({ ms }) => ms)), ...figures };
  });
