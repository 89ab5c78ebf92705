import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { revokeToken, verifyOtpCode } from '../../api/authApi';
import type { OtpVerifyRequest } from '../../api/contract';
import { decodeTokenClaims } from '../../api/tokenClaims';
import {
  addFailedAttempt,
  AppLockError,
  appPasswordSchema,
  type AttemptState,
  countRemainingAttempts,
  INITIAL_ATTEMPT_STATE,
  updateLockout,
} from '../../domain/appLock';
import { validateInput } from '../../domain/schemas';
import type { ServiceContext } from '../serviceContext';
import { hashPassword, matchesPasswordHash, passwordHashSchema } from './passwordHash';
import { createSecureItem } from './secureItem';

const appLockSchema = v.object({
  /** The account whose code resets the password. */
  owner: v.object({ userId: v.string(), phone: v.string() }),
  passwordHash: passwordHashSchema,
  attempts: v.object({ failureCount: v.number(), lockoutDeadlineMs: v.nullable(v.number()) }),
});

export type AppLock = v.InferOutput<typeof appLockSchema>;
export type AppLockOwner = AppLock['owner'];

function createAttemptError(attempts: AttemptState): AppLockError {
  const remainingAttemptCount = countRemainingAttempts(attempts);
  const code = attempts.lockoutDeadlineMs === null ? 'wrongPassword' : 'lockedOut';
  return new AppLockError(code, `failureCount is ${attempts.failureCount}`, {
    remainingAttemptCount,
  });
}

export function createAppLockService({ platform }: ServiceContext) {
  const storedLock = createSecureItem(platform.secureStorage, 'appLock', appLockSchema);
  const mutex = new Mutex();

  async function readUpdatedLock(): Promise<AppLock | null> {
    const lock = await storedLock.readValue();
    if (!lock || lock.attempts.lockoutDeadlineMs === null) {
      return lock;
    }
    const attempts = updateLockout(lock.attempts, platform.clock.getMonotonicMs());
    await storedLock.writeValue({ ...lock, attempts });
    return { ...lock, attempts };
  }

  async function checkPassword(password: string): Promise<void> {
    const lock = await readUpdatedLock();
    if (!lock) {
      return;
    }
    if (lock.attempts.lockoutDeadlineMs !== null) {
      throw createAttemptError(lock.attempts);
    }
    // Counted before the comparison, so that killing the app during it gains no attempt.
    const attempts = addFailedAttempt(lock.attempts, platform.clock.getMonotonicMs());
    await storedLock.writeValue({ ...lock, attempts });
    if (!(await matchesPasswordHash(password, lock.passwordHash))) {
      throw createAttemptError(attempts);
    }
    await storedLock.writeValue({ ...lock, attempts: INITIAL_ATTEMPT_STATE });
  }

  return {
    /** Resolves null if no app password is set, and rejects if secure storage is unreadable. */
    findLock: (): Promise<AppLock | null> => mutex.runExclusive(readUpdatedLock),

    /** Rejects with `wrongPassword` or `lockedOut`. */
    checkPassword: (password: string): Promise<void> =>
      mutex.runExclusive(() => checkPassword(password)),

    /**
     * Rejects unless the code is for the owner's account, whose phone may have changed since the
     * password was set. It leaves the current session as it is.
     */
    async checkOwnerCode(owner: AppLockOwner, credentials: OtpVerifyRequest): Promise<void> {
      const token = await verifyOtpCode(platform, credentials);
      revokeToken(platform, token);
      const { userId } = decodeTokenClaims(token);
      if (userId !== owner.userId) {
        throw new AppLockError('accountMismatch', `userId ${userId} does not own the app lock`);
      }
    },

    async savePassword({ userId, phone }: AppLockOwner, password: string): Promise<void> {
      const passwordHash = await hashPassword(validateInput(appPasswordSchema, password));
      const lock = { owner: { userId, phone }, passwordHash, attempts: INITIAL_ATTEMPT_STATE };
      await mutex.runExclusive(() => storedLock.writeValue(lock));
    },

    removePassword: (): Promise<void> => mutex.runExclusive(storedLock.removeValue),

    /** Stores the current `phone` of the account `userId`, if that account owns the lock. */
    updateOwnerPhone({ userId, phone }: AppLockOwner): Promise<void> {
      return mutex.runExclusive(async () => {
        const lock = await storedLock.readValue();
        if (lock?.owner.userId === userId && lock.owner.phone !== phone) {
          await storedLock.writeValue({ ...lock, owner: { userId, phone } });
        }
      });
    },
  };
}

export type AppLockService = ReturnType<typeof createAppLockService>;
