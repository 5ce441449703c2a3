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
      const finished = new Set(workload.journal.filter(({ statuses }) => statuses.includes('under_review')));
      await workload.progress(3 + (round % 5));
      assert.equal(await server.stop('SIGKILL'), null);
      // The students' retries would hide a write that was lost.
      await workload.holdDuring(async () => {
        server = await rig.serve();
        await auditJournal(
          server.url,
          workload.journal.filter((entry) => !finished.has(entry)),
        );
      });
    }
    return { rounds, ...(await audit(server.url, workload, noAnswer)) };
  });
