import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { describeError } from '../db/errors';
import { mailQueue } from '../db/schema/mail';
import { unsealJson } from '../sealing';
import type { Letter } from './queue';
import { createTransport } from './transport';

type Queued = typeof mailQueue.$inferSelect;

const batchSize = 10;
const pollMs = 2000;
const leaseSeconds = 90;
const longestWaitSeconds = 120;
/** About three days at the longest wait. */
const mostAttempts = 2000;

const after = (seconds: number): ReturnType<typeof sql> => sql`now() + make_interval(secs => ${seconds})`;

/** Takes due mail on a lease: no other process sends it meanwhile, and it comes back if this one dies. */
function claim({ db }: Context): Promise<Queued[]> {
  const due = db.$with('due').as(
    db
      .select({ id: mailQueue.id })
      .from(mailQueue)
      .where(lte(mailQueue.dueAt, sql`now()`))
      .orderBy(mailQueue.priority, mailQueue.dueAt)
      .limit(batchSize)
      .for('update', { skipLocked: true }),
  );
  return db
    .with(due)
    .update(mailQueue)
    .set({ dueAt: after(leaseSeconds), attempts: sql`${mailQueue.attempts} + 1` })
    .where(inArray(mailQueue.id, db.select().from(due)))
    .returning();
}

function isUnknownRecipient(error: unknown): boolean {
  const { command, response } = error as { command?: string; response?: string };
  // Other permanent replies, such as a refused relay, are the operator's to mend, so that mail is kept.
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\.\d/.test(response ?? '');
}

/** Sends queued mail until stopped. Returns its stop. */
export function startSender(ctx: Context): () => Promise<void> {
  const transport = createTransport(ctx);
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;

  async function deliver(mail: Queued): Promise<void> {
    const thisMail = eq(mailQueue.id, mail.id);
    try {
      await transport.send(unsealJson<Letter>(ctx.keys.mail, mail.payload));
    } catch (error) {
      const retry = mail.attempts < mostAttempts && !isUnknownRecipient(error);
      ctx.log.warn({ ...describeError(error), at: undefined, retry }, 'a mail was not sent');
      if (retry) {
        const wait = Math.min(2 ** mail.attempts, longestWaitSeconds);
        await ctx.db
          .update(mailQueue)
          .set({ dueAt: after(wait) })
          .where(thisMail);
        return;
      }
    }
    await ctx.db.delete(mailQueue).where(thisMail);
  }

  async function drain(): Promise<void> {
    while (wanted && !stopped) {
      wanted = false;
      const batch = await claim(ctx);
      await Promise.all(batch.map(deliver));
      wanted ||= batch.length === batchSize;
    }
  }

  function wake(): void {
    wanted = true;
    running ??= drain()
      .catch((error: unknown) => ctx.log.warn(describeError(error), 'the mail queue is unreachable'))
      .finally(() => (running = undefined));
  }

  const unsubscribe = ctx.bus.subscribe((event) => (event.type === 'mailQueued' ? wake() : undefined));
  const timer = setInterval(wake, pollMs);
  wake();
  return async () => {
    stopped = true;
    unsubscribe();
    clearInterval(timer);
    await running;
    transport.close();
  };
}
