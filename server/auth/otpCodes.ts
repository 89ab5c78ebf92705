import { createHmac, randomInt } from 'node:crypto';

import {
  OTP_CODE_LENGTH,
  OTP_LIFETIME_MINUTES,
  type OtpVerifyRequest,
} from '../../src/api/contract';
import { RequestError } from '../http/errors';
import type { ServerContext } from '../serverContext';
import { addDuration, MINUTE_MS } from '../time';
import {
  type Allowance,
  assertNotBlocked,
  consumeAllowance,
  resetAllowance,
  runWithAllowance,
} from './rateLimits';

function generateOtpCode(): string {
  return String(randomInt(10 ** OTP_CODE_LENGTH)).padStart(OTP_CODE_LENGTH, '0');
}

// An unkeyed hash of six digits could be reversed from a database dump.
function hashOtpCode(secret: string, phone: string, otpCode: string): Buffer {
  return createHmac('sha256', secret).update(`otp:${phone}:${otpCode}`).digest();
}

// Keyboards offer a number for autofill when the words "verification code" are near it. Operators
// register this text as a DLT template, and carriers drop a message that differs from it.
function formatOtpMessage(otpCode: string): string {
  return (
    `${otpCode} is your Doodh Bahi verification code. ` +
    `It is valid for ${OTP_LIFETIME_MINUTES} minutes. Do not share it with anyone.`
  );
}

/** Stores the code after the send, so that a failed send leaves the previous code valid. */
async function sendOtpCode(context: ServerContext, phone: string): Promise<void> {
  const otpCode = generateOtpCode();
  const message = { phone, text: formatOtpMessage(otpCode), validityMinutes: OTP_LIFETIME_MINUTES };
  await context.smsGateway.sendMessage(message).catch(cause => {
    throw new RequestError('smsFailed', 'The SMS gateway did not accept the message', { cause });
  });
  const storedCode = {
    codeHash: hashOtpCode(context.jwtSecret, phone, otpCode),
    expiresAt: addDuration(context.clock.getCurrentTime(), OTP_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.database
    .insertInto('otpCodes')
    .values({ phone, ...storedCode })
    .onConflict(conflict => conflict.column('phone').doUpdateSet(storedCode))
    .execute();
}

export async function requestOtpCode(
  context: ServerContext,
  phone: string,
  clientAddress: string,
): Promise<void> {
  await assertNotBlocked(context, { name: 'otpAttemptsByPhone', subject: phone });
  await runWithAllowance(context, { name: 'otpSendsByAddress', subject: clientAddress }, () =>
    runWithAllowance(context, { name: 'otpSendsByPhone', subject: phone }, () =>
      sendOtpCode(context, phone),
    ),
  );
}

/** Deletes the code if it is correct and has not expired; otherwise throws. */
export async function consumeOtpCode(
  context: ServerContext,
  { phone, otpCode }: OtpVerifyRequest,
): Promise<void> {
  const allowance: Allowance = { name: 'otpAttemptsByPhone', subject: phone };
  await consumeAllowance(context, allowance);
  const deletedCode = await context.database
    .deleteFrom('otpCodes')
    .where('phone', '=', phone)
    .where('codeHash', '=', hashOtpCode(context.jwtSecret, phone, otpCode))
    .where('expiresAt', '>', context.clock.getCurrentTime())
    .returning('phone')
    .executeTakeFirst();
  if (!deletedCode) {
    throw new RequestError('invalidOtpCode', 'otpCode is incorrect, expired or already used');
  }
  await resetAllowance(context, allowance);
}
