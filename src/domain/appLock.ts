import * as v from 'valibot';

import { CodedError } from './errors';

export const MIN_APP_PASSWORD_LENGTH = 4;
export const MAX_APP_PASSWORD_LENGTH = 8;

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 60_000;
const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

export const appPasswordSchema = v.pipe(
  v.string(),
  v.digits('must contain only digits'),
  v.minLength(MIN_APP_PASSWORD_LENGTH),
  v.maxLength(MAX_APP_PASSWORD_LENGTH),
);

export type AppLockErrorCode = 'wrongPassword' | 'lockedOut' | 'accountMismatch';

export class AppLockError extends CodedError<AppLockErrorCode> {
  readonly scope = 'security';
}

export type AttemptState = {
  failureCount: number;
  /** In monotonic time, so that changing the phone's clock does not shorten the lockout. */
  lockoutDeadlineMs: number | null;
};

export const INITIAL_ATTEMPT_STATE: AttemptState = { failureCount: 0, lockoutDeadlineMs: null };

export function countRemainingAttempts({ failureCount }: AttemptState): number {
  return MAX_FAILURE_COUNT - failureCount;
}

export function addFailedAttempt(state: AttemptState, monotonicMs: number): AttemptState {
  const failureCount = state.failureCount + 1;
  const isLockedOut = failureCount >= MAX_FAILURE_COUNT;
  return {
    failureCount,
    lockoutDeadlineMs: isLockedOut ? monotonicMs + LOCKOUT_DURATION_MS : null,
  };
}

/**
 * Ends a lockout whose deadline has passed. A deadline more than one lockout away means that
 * monotonic time has restarted, as after a reboot, and the lockout then starts again.
 */
export function updateLockout(state: AttemptState, monotonicMs: number): AttemptState {
  if (state.lockoutDeadlineMs === null) {
    return state;
  }
  if (state.lockoutDeadlineMs <= monotonicMs) {
    return INITIAL_ATTEMPT_STATE;
  }
  const lockoutDeadlineMs = Math.min(state.lockoutDeadlineMs, monotonicMs + LOCKOUT_DURATION_MS);
  return { ...state, lockoutDeadlineMs };
}

export type ClockReading = { epochMs: number; monotonicMs: number };

/** Needs both clocks: monotonic time stops while the phone sleeps, and the other can be set back. */
export function hasBackgroundTimedOut(start: ClockReading, end: ClockReading): boolean {
  const epochElapsedMs = end.epochMs - start.epochMs;
  const elapsedMs = Math.max(epochElapsedMs, end.monotonicMs - start.monotonicMs);
  return epochElapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
}
