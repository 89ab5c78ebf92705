import { sql } from 'kysely';

import { RequestError } from '../http/errors';
import type { StorageContext } from '../serverContext';
import { addDuration, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

/** `maxCount` uses within `windowMs` block the subject for another `windowMs`. */
const RATE_LIMITS = {
  otpAttemptsByPhone: { maxCount: 5, windowMs: 15 * MINUTE_MS, code: 'tooManyAttempts' },
  otpSendsByPhone: { maxCount: 5, windowMs: HOUR_MS, code: 'tooManyOtpRequests' },
  loginAttemptsByPhone: { maxCount: 5, windowMs: 15 * MINUTE_MS, code: 'tooManyAttempts' },
  // Indian carriers put many subscribers behind one address.
  otpSendsByAddress: { maxCount: 100, windowMs: 15 * MINUTE_MS, code: 'tooManyOtpRequests' },
  loginAttemptsByAddress: { maxCount: 100, windowMs: 15 * MINUTE_MS, code: 'tooManyAttempts' },
} as const;

/** One rate limit for one phone or address. */
export type Allowance = { name: keyof typeof RATE_LIMITS; subject: string };

/** Resolves zero if the allowance is not blocked. */
async function getBlockDurationMs(
  { database, clock }: StorageContext,
  allowance: Allowance,
): Promise<number> {
  const row = await database
    .selectFrom('rateLimits')
    .select('expiresAt')
    .where(builder => builder.and(allowance))
    .where('useCount', '>=', RATE_LIMITS[allowance.name].maxCount)
    .executeTakeFirst();
  return row ? Math.max(0, row.expiresAt.getTime() - clock.getCurrentTime().getTime()) : 0;
}

function createBlockError({ name }: Allowance, blockDurationMs: number): RequestError {
  const { code, maxCount } = RATE_LIMITS[name];
  return new RequestError(code, `${name} reached its limit of ${maxCount}`, {
    retryAfterSeconds: Math.ceil(blockDurationMs / SECOND_MS),
  });
}

export async function assertNotBlocked(
  context: StorageContext,
  allowance: Allowance,
): Promise<void> {
  const blockDurationMs = await getBlockDurationMs(context, allowance);
  if (blockDurationMs > 0) {
    throw createBlockError(allowance, blockDurationMs);
  }
}

/** Checks and counts in one statement, so that parallel requests cannot exceed the limit. */
export async function consumeAllowance(
  context: StorageContext,
  allowance: Allowance,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[allowance.name];
  const currentTime = context.clock.getCurrentTime();
  const { numAffectedRows } = await sql`
    INSERT INTO rate_limits AS stored (name, subject, use_count, expires_at)
    VALUES (${allowance.name}, ${allowance.subject}, 1, ${addDuration(currentTime, windowMs)})
    ON CONFLICT (name, subject) DO UPDATE SET
      use_count = CASE WHEN stored.expires_at <= ${currentTime} THEN 1 ELSE stored.use_count + 1 END,
      expires_at = CASE
        WHEN stored.expires_at <= ${currentTime} OR stored.use_count + 1 = ${maxCount}
        THEN excluded.expires_at
        ELSE stored.expires_at
      END
    WHERE stored.expires_at <= ${currentTime} OR stored.use_count < ${maxCount}
  `.execute(context.database);
  if (!numAffectedRows) {
    throw createBlockError(allowance, await getBlockDurationMs(context, allowance));
  }
}

export async function refundAllowance(
  { database }: StorageContext,
  allowance: Allowance,
): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set(builder => ({ useCount: builder('useCount', '-', 1) }))
    .where(builder => builder.and(allowance))
    .where('useCount', '>', 0)
    .execute();
}

export async function resetAllowance(
  { database }: StorageContext,
  allowance: Allowance,
): Promise<void> {
  await database
    .deleteFrom('rateLimits')
    .where(builder => builder.and(allowance))
    .execute();
}

/** Consumes one use for `action`, and refunds it if `action` rejects. */
export async function runWithAllowance(
  context: StorageContext,
  allowance: Allowance,
  action: () => Promise<void>,
): Promise<void> {
  await consumeAllowance(context, allowance);
  try {
    await action();
  } catch (error) {
    await refundAllowance(context, allowance);
    throw error;
  }
}
