import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import { addDays, dayMs, istanbulDay, istanbulInstant } from '@scholarship/domain';
import { invites } from '../src/db/schema/accounts';
import { applications } from '../src/db/schema/applications';
import { storeBytes } from '../src/documents/storage';
import { startJobs } from '../src/jobs';
import { password, useServer } from './support';
import { openPeriod, readyDraft, submitted } from './support/applications';
import { filesFolder, storedFiles } from './support/uploads';

const t = useServer();

/** Lets two servers' schedules reach this time of today, in Istanbul, on timers that fire `lateMs` late. */
async function reach(time, lateMs = 0) {
  const contexts = [t.ctx, (await t.sibling()).ctx];
  const due = Date.parse(`${istanbulDay(Date.now())}T${time}+03:00`);
  jest.useFakeTimers({ now: due - 1000, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  const stops = contexts.map(startJobs);
  jest.setSystemTime(due - 1000 + lateMs);
  await jest.advanceTimersByTimeAsync(1500);
  const stopped = Promise.all(stops.map((stop) => stop()));
  jest.useRealTimers();
  await stopped;
}

afterEach(() => t.clock.reset());

test('a reminder goes out once on the minute, also when the process is busy just then', async () => {
  const [student, staff] = [await t.student(), await t.staff()];
  const period = await openPeriod(t, staff);
  await readyDraft(t, student, period);
  t.clock.set(istanbulInstant(addDays(period.closesAt, -3)));
  await reach('10:01', 5000);
  expect((await student.api.listNotices()).items.map(({ kind }) => kind)).toEqual(['deadline_near']);
  expect(await t.mails(student.user.email)).toHaveLength(1);
});

test('expired invitations go hourly, and the database is tended every quarter of an hour', async () => {
  await (await t.staff()).api.inviteColleague({ body: { email: 'late@example.com' } });
  t.clock.advance(8 * dayMs);
  await reach('10:07');
  expect(await t.ctx.db.$count(invites)).toBe(0);
  const maintain = jest.spyOn(t.ctx.database, 'maintain');
  await reach('10:15');
  expect(maintain).toHaveBeenCalled();
});

test('at night, applications past their retention and files without a row are erased', async () => {
  const staff = await t.staff();
  const [leaver, period] = [await t.student(), await openPeriod(t, staff, { requiredDocTypes: ['transcript'] })];
  await submitted(t, await t.student(), period);
  await submitted(t, leaver, period);
  await leaver.api.deleteMe({ body: { password } });
  const orphan = await storeBytes(t.ctx, Buffer.from('left by a crash'));
  await utimes(join(filesFolder(t), orphan), 0, 0);
  const before = await t.ctx.db.$count(applications);

  t.clock.advance(800 * dayMs);
  await reach('04:20');
  expect(await t.ctx.db.$count(applications)).toBe(before - 1);
  expect((await staff.api.listForReview()).total).toBe(1);
  await reach('04:40');
  expect(await storedFiles(t)).toEqual([expect.not.stringMatching(orphan)]);
});
