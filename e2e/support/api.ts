import { randomInt, randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { FAKE_RECEIPT_PREFIX } from '../../dev/testLogins';

export type TestAccount = { phone: string; password: string; token: string };

/** Tests share one database, so each needs its own phone for its account and rate limits. */
export function generatePhone(): string {
  return String(randomInt(7_000_000_000, 9_000_000_000));
}

/** Call it once the app shows the code field; before that, the code may be an earlier one. */
export async function readLatestOtpCode(page: Page, phone: string): Promise<string> {
  const response = await page.request.get('/api/dev/sms/latest', { params: { phone } });
  expect(response.status(), `The SMS outbox has a message to ${phone}`).toBe(200);
  return (await response.json()).otpCode;
}

/** Creates an account with a password through the API. It uses one of the phone's five codes. */
export async function createAccount(page: Page, { isPremium = false } = {}): Promise<TestAccount> {
  const phone = generatePhone();
  const password = 'e2e-test-password';
  const options = { failOnStatusCode: true };

  await page.request.post('/api/auth/otp/request', { ...options, data: { phone } });
  const otpCode = await readLatestOtpCode(page, phone);
  const signInResponse = await page.request.post('/api/auth/otp/verify', {
    ...options,
    data: { phone, otpCode },
  });
  const { token } = await signInResponse.json();

  const signedInOptions = { ...options, headers: { Authorization: `Bearer ${token}` } };
  await page.request.put('/api/account/password', { ...signedInOptions, data: { password } });
  if (!isPremium) {
    return { phone, password, token };
  }
  const purchaseResponse = await page.request.post('/api/premium/purchase', {
    ...signedInOptions,
    data: { receipt: FAKE_RECEIPT_PREFIX + randomUUID() },
  });
  return { phone, password, token: (await purchaseResponse.json()).token };
}
