import { toProblems, type FieldFault, type Problem, type RefusalReply } from '@scholarship/domain';
import { currentLanguage } from '@/i18n/language';
import { useNetworkText } from '@/i18n/network';

export class ApiError extends Error {
  readonly code: string;
  readonly problems: Problem[];

  /** `status` is 0 when no answer came from the server. */
  constructor(
    readonly status: number,
    readonly data: RefusalReply,
  ) {
    super(data.message);
    this.code = data.code;
    this.problems = data.problems ?? [];
  }

  get offline(): boolean {
    return this.code === 'no_connection';
  }
}

/** What the server would answer to these faults, for a form that found them first. */
export function invalidInput(faults: FieldFault[]): ApiError {
  const problems = toProblems(faults, currentLanguage());
  return new ApiError(422, { code: 'invalid', message: problems[0].message, problems });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const message = error instanceof Error ? error.message : useNetworkText.t('unexpected');
  return new ApiError(0, { code: 'device', message });
}
