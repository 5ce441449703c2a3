interface DriverError {
  name?: string;
  message?: string;
  code?: unknown;
  constraint?: string;
  stack?: string;
  cause?: unknown;
}

function rootCause(error: unknown): DriverError {
  const found = (error ?? {}) as DriverError;
  return found.cause ? rootCause(found.cause) : found;
}

const codeOf = (error: unknown): string => String(rootCause(error).code ?? '');

export const isUniqueViolation = (error: unknown): boolean => codeOf(error) === '23505';

export const isNotPermitted = (error: unknown): boolean => codeOf(error) === '42501';

/** A value that its column's type cannot hold. */
export const isBadValue = (error: unknown): boolean => /^22\w{3}$/.test(codeOf(error));

/** The database is away, overloaded or chose this transaction as a deadlock's loser: trying again can work. */
export const isUnavailable = (error: unknown): boolean =>
  /^(08\w{3}|53\w{3}|57P0\d|55000|40P01|ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/.test(
    codeOf(error),
  ) ||
  /Connection terminated|not queryable|timeout exceeded when trying to connect/.test(rootCause(error).message ?? '');

/** What may be logged of an error. Messages are left out, since they quote query values and addresses. */
export function describeError(error: unknown): Record<string, unknown> {
  const { name, code, constraint, stack = '' } = rootCause(error);
  return { error: name, code, constraint, at: stack.match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm)?.slice(0, 6) };
}
