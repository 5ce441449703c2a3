/** Doubles from one second to fifteen, spread so that clients do not return to a restarted server all at once. */
export const backoffMs = (attempt: number): number => Math.min(1000 * 2 ** attempt, 15_000) * (0.5 + Math.random() / 2);
