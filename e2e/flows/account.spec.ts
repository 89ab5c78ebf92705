import { expect } from '@playwright/test';

import { relaunchSignedIn, submitAppPassword, submitOtpCode } from '../support/account';
import { createAccount, generatePhone } from '../support/api';
import { findTestId, findText, openApp, test } from '../support/app';
import { openSetting } from '../support/navigation';

test('signing in by code and buying premium removes the ads', async ({ page }) => {
  const phone = generatePhone();
  await openApp(page);
  await expect(findTestId(page, 'ad-banner')).toBeVisible();

  await openSetting(page, 'premium');
  await findTestId(page, 'sign-in').click();
  await findTestId(page, 'phone').fill(phone);
  await submitOtpCode(page, phone);
  await findTestId(page, 'buy-premium').click();
  await expect(findText(page, 'Premium is on')).toBeVisible();
  await findTestId(page, 'back').click();

  await expect(findTestId(page, 'open-premium')).toContainText('Until');
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
});

test('a forgotten app password is replaced after a code', async ({ page }) => {
  const account = await createAccount(page, { isPremium: true });
  await openApp(page);
  await relaunchSignedIn(page, account);
  await openSetting(page, 'security');
  await findTestId(page, 'set-app-password').click();
  await submitAppPassword(page, '2580');
  await submitAppPassword(page, '2580');
  await expect(findText(page, 'App password is on')).toBeVisible();
  await page.reload();

  await findTestId(page, 'forgot-password').click();
  await submitOtpCode(page, account.phone);
  await submitAppPassword(page, '1470');
  await submitAppPassword(page, '1470');
  await expect(findTestId(page, 'tab-today')).toBeVisible();

  await page.reload();
  await submitAppPassword(page, '1470');
  await expect(findTestId(page, 'tab-today')).toBeVisible();
});
