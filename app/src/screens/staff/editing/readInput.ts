import { faultsOf } from '@scholarship/domain';
import { invalidInput } from '@/services/apiError';

type Outcome<Output> = { success: true; data: Output } | { success: false; error: Parameters<typeof faultsOf>[0] };

/** Reads a form with the server's own schema, and throws what the server would answer. */
export function readInput<Output>(schema: { safeParse: (input: unknown) => Outcome<Output> }, input: unknown): Output {
  const outcome = schema.safeParse(input);
  if (!outcome.success) throw invalidInput(faultsOf(outcome.error));
  return outcome.data;
}
