import { ask, createClient, Refused } from '@scholarship/server/demo/client';
import { reconnectCloseCode } from '@scholarship/server/http/connection';
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../eventually';
import { timed } from '../measure';
import { openSocket } from '../socket';
import { audit } from './audit';
import { withRig, type Figures, type Rig } from './rig';
import { startWorkload } from './workload';

const downMs = 1500;
const isReady = async (url: string): Promise<boolean> => (await ask(url, undefined, 'health')).status === 200;

/** One outage, in which the first server ends a session and sends a notice before the other is listening again. */
async function outage(rig: Rig, other: string, mode: 'fast' | 'immediate'): Promise<{ ms: number; inGap: boolean }> {
  const [watcher, leaver] = [await rig.student(), await rig.student()];
  const params = { id: (await rig.submitted(watcher, rig.openPeriod)).id };
  const [document] = (await watcher.api.getApplication({ params })).documents;
  const link = await watcher.api.getDocumentLink({ params: { id: document.id } });
  const sockets = [await openSocket(other, watcher.token), await openSocket(other, leaver.token)];

  await rig.postgres!.stop(mode);
  for (const socket of sockets) assert.equal(await socket.closed, reconnectCloseCode);
  await assert.rejects(openSocket(other, watcher.token), /503/);
  await assert.rejects(watcher.api.getMe(), /503.*unavailable/);
  // Failures that carry a link and a name, for the audit of the log.
  assert.equal((await fetch(link.url)).status, 503);
  await assert.rejects(rig.staff.api.listForReview({ query: { q: 'Ayşe' } }), /503/);
  await assert.rejects(rig.account(watcher.email), /503/);
  assert.equal(await isReady(other), false);
  await sleep(downMs);

  await rig.postgres!.start();
  let inGap = false;
  const ms = await timed(async () => {
    // This read would put the session back into the other server's cache.
    await createClient(other, leaver.token).getMe();
    await Promise.all([
      leaver.api.signOut(),
      rig.staff.api.changeStatus({ params, body: { from: 'submitted', to: 'under_review' } }),
    ]);
    inGap = !(await isReady(other));
    await eventually('both servers', async () => (await isReady(rig.server.url)) && isReady(other));
  });

  await assert.rejects(createClient(other, leaver.token).getMe(), (error: Refused) => error.answer.status === 401);
  await assert.rejects(openSocket(other, leaver.token), /401/);
  // As the app does: connect again, catch up, and hear what follows.
  const socket = await openSocket(other, watcher.token);
  assert.equal((await createClient(other, watcher.token).listNotices()).items.length, 2);
  await rig.staff.api.updateNotes({ params, body: { staffNote: 'Geri geldik.' } });
  await eventually('a live notice', async () => (await socket.next('notice')).notice.kind === 'note');
  socket.raw.close();
  return { ms, inGap };
}

/** PostgreSQL is crashed or shut down, in turn, under two loaded servers. */
export const restartDatabase = (rounds: number): Promise<Figures> =>
  withRig({ engine: 'PostgreSQL' }, async (rig) => {
    const other = await rig.serve({ PORT: '0' });
    const workload = await startWorkload(rig, [rig.server.url, other.url]);
    const outages = [];
    for (let round = 0; round < rounds; round++) {
      await workload.progress(3);
      outages.push(await outage(rig, other.url, round % 2 ? 'fast' : 'immediate'));
    }
    return {
      rounds,
      'slowest recovery, ms': Math.max(...outages.map(({ ms }) => ms)),
      'sign-outs and notices while the other server was not listening': outages.filter(({ inGap }) => inGap).length,
      ...(await audit(other.url, workload, '503 unavailable')),
    };
  });
