import { dayMs } from '@scholarship/domain';
import cron from 'node-cron';
import { sweepExpired } from './accounts/sweep';
import { eraseExpired } from './applications/retention';
import type { Context } from './context';
import { describeError } from './db/errors';
import { sweepFiles } from './documents/storage';
import { sendDueNotices } from './notices/scheduled';

type Job = (ctx: Context) => Promise<unknown>;

// Every process runs these. Each one is safe to run twice, also at the same time.
const jobs: [name: string, schedule: string, run: Job][] = [
  ['notices', '* * * * *', sendDueNotices],
  ['expiry', '7 * * * *', sweepExpired],
  ['upkeep', '*/15 * * * *', (ctx) => ctx.database.maintain()],
  ['retention', '20 4 * * *', eraseExpired],
  ['files', '40 4 * * *', sweepFiles],
];

// By default a run is dropped when a busy process comes to it a second late.
const timing = { timezone: 'Europe/Istanbul', missedExecutionTolerance: dayMs, suppressMissedWarning: true };

/** Returns a stop that waits for the jobs under way. */
export function startJobs(ctx: Context): () => Promise<void> {
  const running = new Map<string, Promise<unknown>>();
  const tasks = jobs.map(([name, schedule, run]) => {
    const start = (): void => {
      if (running.has(name)) return;
      const work = run(ctx).catch((error: unknown) => ctx.log.error(describeError(error), `the ${name} job failed`));
      running.set(
        name,
        work.finally(() => running.delete(name)),
      );
    };
    return cron.schedule(schedule, start, timing);
  });
  return async () => {
    await Promise.all(tasks.map((task) => task.destroy()));
    await Promise.all(running.values());
  };
}
