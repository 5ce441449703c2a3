import assert from 'node:assert/strict';
import { eventually } from '../eventually';
import { timed } from '../measure';
import { audit } from './audit';
import { withRig, type Engine, type Figures } from './rig';
import { startWorkload } from './workload';

/** The mail server is away while this many applications are made. No request fails, and every notice is mailed. */
export const stopMail = (engine: Engine, applications: number): Promise<Figures> =>
  withRig({ engine }, async (rig) => {
    const workload = await startWorkload(rig);
    const counts = (): number[] =>
      workload.journal.map(({ email, statuses }) => rig.smtp.receivedBy(email).length - statuses.length);
    await workload.progress(2);
    await rig.smtp.stop();
    await workload.progress(applications);
    await workload.finish();
    const waiting = -counts().reduce((sum, count) => sum + count);
    assert.ok(waiting >= applications);

    await rig.smtp.start();
    const ms = await timed(() => eventually('the mail', () => counts().every((count) => count >= 0), 150_000));
    return {
      'mails that waited': waiting,
      'all delivered after, ms': ms,
      'delivered twice': counts().filter((count) => count > 0).length,
      ...(await audit(rig.server.url, workload)),
    };
  });
