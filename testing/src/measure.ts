import { readFileSync } from 'node:fs';

/** Whole milliseconds that `act` takes. */
export async function timed(act: () => Promise<unknown>): Promise<number> {
  const started = performance.now();
  await act();
  return Math.round(performance.now() - started);
}

/** `share` is 0.5 for the median and 1 for the largest. */
export const percentile = (figures: number[], share: number): number =>
  Math.round([...figures].sort((a, b) => a - b)[Math.min(figures.length - 1, Math.floor(figures.length * share))]);

/** A process's resident memory, now and at its highest so far. Linux only. */
export function memoryMb(pid: number): { now: number; peak: number } {
  const status = readFileSync(`/proc/${pid}/status`, 'utf8');
  const read = (name: string): number => Math.round(Number(new RegExp(`${name}:\\s*(\\d+)`).exec(status)![1]) / 1024);
  return { now: read('VmRSS'), peak: read('VmHWM') };
}
