import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from '../eventually';
import { openSocket } from '../socket';
import { withRig, type Figures } from './rig';

/** Two servers reach the next minute with a deadline reminder due. It is stored, sent and mailed once. */
export const shareSchedule = (): Promise<Figures> =>
  withRig({ engine: 'PostgreSQL' }, async (rig) => {
    const [other, student] = [await rig.serve({ PORT: '0' }), await rig.student()];
    await rig.draft(student, rig.openPeriod);
    const sockets = [await openSocket(rig.server.url, student.token), await openSocket(other.url, student.token)];
    await rig.sql(`update applications set created_at = created_at - interval '7 days'`);
    await rig.sql(`update periods set closes_at = (now() at time zone 'Europe/Istanbul')::date + 3`);

    await eventually('the next minute', () => rig.smtp.receivedBy(student.email).length > 0, 90_000);
    await sleep(5000);
    const { items } = await student.api.listNotices();
    const heard = sockets.map(({ frames }) => frames.length);
    assert.deepEqual([items.map(({ kind }) => kind), heard], [['deadline_near'], [1, 1]]);
    assert.equal(rig.smtp.receivedBy(student.email).length, 1);
    return { 'sent after the full minute, ms': Date.parse(items[0].createdAt) % 60_000 };
  });
