import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

import type { LoginRequest } from '../../src/api/contract';
import { findAccountByPhone, runWithAccountLock, updateAccount } from '../account/accounts';
import { RequestError } from '../http/errors';
import type { StorageContext } from '../serverContext';
import { type Allowance, consumeAllowance, refundAllowance, resetAllowance } from './rateLimits';
import { createSession, type Session } from './sessions';

const COMMON_PASSWORDS = new Set([...dictionary['passwords-common'], 'doodhbahi', 'doodh bahi']);
// The dictionary omits repeats and sequences, which zxcvbn detects by pattern.
const REPEAT_PATTERN = /^(.{1,4})\1+$/u;
const SEQUENCES = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

// Keyboards encode the same Indian letter in different ways.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

function isCommonPassword(password: string, phone: string): boolean {
  const text = normalizePassword(password).toLowerCase();
  return (
    text === phone ||
    COMMON_PASSWORDS.has(text) ||
    REPEAT_PATTERN.test(text) ||
    SEQUENCES.some(sequence => sequence.includes(text))
  );
}

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash === null) {
    // Takes as long as a real check, so that the response time does not reveal unknown phones.
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, normalizePassword(password));
}

function createCredentialsError(): RequestError {
  return new RequestError('invalidCredentials', 'phone or password is incorrect');
}

/** Resolves the id of the new session. */
export async function signInWithPassword(
  context: StorageContext,
  { phone, password }: LoginRequest,
  clientAddress: string,
): Promise<string> {
  const addressAllowance: Allowance = { name: 'loginAttemptsByAddress', subject: clientAddress };
  const phoneAllowance: Allowance = { name: 'loginAttemptsByPhone', subject: phone };
  await consumeAllowance(context, addressAllowance);
  await consumeAllowance(context, phoneAllowance);

  const account = await findAccountByPhone(context.database, phone);
  const isPasswordCorrect = await verifyPassword(account?.passwordHash ?? null, password);
  if (!account || !isPasswordCorrect) {
    throw createCredentialsError();
  }
  await refundAllowance(context, addressAllowance);
  await resetAllowance(context, phoneAllowance);

  return runWithAccountLock(context.database, account.id, async (database, lockedAccount) => {
    // The password may have changed during the verification.
    if (lockedAccount.passwordHash !== account.passwordHash) {
      throw createCredentialsError();
    }
    const values = { accountId: account.id, isPhoneConfirmed: false };
    return createSession({ ...context, database }, values);
  });
}

/** Also ends every other session of the account. */
export async function changePassword(
  context: StorageContext,
  session: Session,
  password: string,
): Promise<void> {
  if (isCommonPassword(password, session.phone)) {
    throw new RequestError('passwordTooCommon', 'password is common or predictable');
  }
  const passwordHash = await hashPassword(password);
  await runWithAccountLock(context.database, session.accountId, async database => {
    await updateAccount(database, session.accountId, { passwordHash });
    await database
      .deleteFrom('sessions')
      .where('accountId', '=', session.accountId)
      .where('id', '!=', session.id)
      .execute();
  });
}
