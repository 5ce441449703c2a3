import { setTimeout as sleep } from 'node:timers/promises';

/** Asks until the answer is truthy. */
export async function eventually<Value>(
  what: string,
  ask: () => Value | Promise<Value>,
  patienceMs = 30_000,
): Promise<NonNullable<Value>> {
  for (const deadline = Date.now() + patienceMs; Date.now() < deadline; await sleep(10)) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`Gave up waiting for ${what}`);
}
