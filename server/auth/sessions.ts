import { sql } from 'kysely';

import type { OtpVerifyRequest } from '../../src/api/contract';
import { findOrCreateAccount } from '../account/accounts';
import type { ServerContext, StorageContext } from '../serverContext';
import { addDuration, DAY_MS } from '../time';
import { consumeOtpCode } from './otpCodes';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

/** A session that has not expired, with the current state of its account. */
export type Session = {
  id: string;
  expiresAt: Date;
  accountId: string;
  phone: string;
  hasPassword: boolean;
  isPremium: boolean;
  premiumExpiresAt: Date | null;
  lastCloudBackupAt: Date | null;
  isPhoneCheckEnabled: boolean;
  isPhoneCheckRequired: boolean;
};

/** Every signed-in request runs this query, so it avoids the cost of the query builder. */
export async function findSession(
  { database, clock }: StorageContext,
  sessionId: string,
): Promise<Session | null> {
  const currentTime = clock.getCurrentTime();
  const { rows } = await sql<Session>`
    SELECT
      sessions.id, expires_at, account_id, phone,
      premium_expires_at, last_cloud_backup_at, is_phone_check_enabled,
      password_hash IS NOT NULL AS has_password,
      (premium_expires_at > ${currentTime}) IS TRUE AS is_premium,
      is_phone_check_enabled AND NOT is_phone_confirmed AS is_phone_check_required
    FROM sessions JOIN accounts ON accounts.id = account_id
    WHERE sessions.id = ${sessionId} AND expires_at > ${currentTime}
  `.execute(database);
  return rows[0] ?? null;
}

/** Resolves the id of the new session. */
export async function createSession(
  { database, clock }: StorageContext,
  values: { accountId: string; isPhoneConfirmed: boolean },
): Promise<string> {
  const { id } = await database
    .insertInto('sessions')
    .values({ ...values, expiresAt: addDuration(clock.getCurrentTime(), SESSION_LIFETIME_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function extendSession(
  { database, clock }: StorageContext,
  sessionId: string,
): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ expiresAt: addDuration(clock.getCurrentTime(), SESSION_LIFETIME_MS) })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSession(
  { database }: StorageContext,
  sessionId: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Confirms `currentSession` if it belongs to the phone, or creates a session. Resolves its id. */
export async function signInWithOtpCode(
  context: ServerContext,
  credentials: OtpVerifyRequest,
  currentSession: Session | null,
): Promise<string> {
  await consumeOtpCode(context, credentials);
  if (currentSession?.phone === credentials.phone) {
    await context.database
      .updateTable('sessions')
      .set({ isPhoneConfirmed: true })
      .where('id', '=', currentSession.id)
      .execute();
    return currentSession.id;
  }
  return context.database.transaction().execute(async database => {
    const accountId = await findOrCreateAccount(database, credentials.phone);
    return createSession({ ...context, database }, { accountId, isPhoneConfirmed: true });
  });
}
