import assert from 'node:assert/strict';
import { audit, auditJournal } from './audit';
import { withRig, type Engine, type Figures } from './rig';
import { noAnswer, startWorkload } from './workload';

/** `kill -9` during saves, uploads, submits and status moves. */
export const killServer = (engine: Engine, rounds: number): Promise<Figures> =>
  withRig({ engine }, async (rig) => {
    const workload = await startWorkload(rig);
    let { server } = rig;
    for (let round = 0; round < rounds; round++) {
      const earlier = workload.journal.length;
      await workload.progress(3 + (round % 5));
      assert.equal(await server.stop('SIGKILL'), null);
      // As it stood at the kill, since the students' retries would hide a write that was lost.
      const acknowledged = structuredClone(workload.journal.slice(earlier));
      server = await rig.serve();
      await auditJournal(server.url, acknowledged);
    }
    return { rounds, ...(await audit(server.url, workload, noAnswer)) };
  });
