import { CodedError } from '../domain/errors';
import type { ServerErrorCode } from './contract';

/** `needsInternet` is a lost connection or a timeout. `forbidden` is a 403 without a known code. */
export type ApiErrorCode = ServerErrorCode | 'needsInternet' | 'forbidden';

export class ApiError extends CodedError<ApiErrorCode> {
  readonly scope = 'account';
  /** The monotonic time at which the response's `Retry-After` ends. */
  readonly retryDeadlineMs: number | null;

  constructor(code: ApiErrorCode, message: string, retryDeadlineMs: number | null = null) {
    super(code, message);
    this.retryDeadlineMs = retryDeadlineMs;
  }
}

export function hasApiErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
