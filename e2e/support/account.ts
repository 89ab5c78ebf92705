import { expect, type Page } from '@playwright/test';

import { readLatestOtpCode, type TestAccount } from './api';
import { findTestId } from './app';

/** Completes the phone step and the code step, with the code that the server has sent. */
export async function submitOtpCode(page: Page, phone: string) {
  await findTestId(page, 'send-code').click();
  await expect(findTestId(page, 'otp-code')).toBeVisible();
  await findTestId(page, 'otp-code').fill(await readLatestOtpCode(page, phone));
}

export async function typeAppPassword(page: Page, digits: string) {
  for (const digit of digits) {
    await findTestId(page, `pin-${digit}`).click();
  }
}

export async function submitAppPassword(page: Page, digits: string) {
  await typeAppPassword(page, digits);
  await findTestId(page, 'pin-submit').click();
}

/** Stores a password session, and `appPassword` if given, then relaunches the app. */
export async function relaunchSignedIn(page: Page, account: TestAccount, appPassword?: string) {
  await page.evaluate(
    async ({ phone, password, digits }) => {
      const { session, appLock } = await window.preview.openServices();
      await session.signInWithPassword({ phone, password });
      if (digits) {
        await appLock.savePassword(await session.getSession(), digits);
      }
    },
    { ...account, digits: appPassword },
  );
  await page.reload();
}
