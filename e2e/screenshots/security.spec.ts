import { expect } from '@playwright/test';

import {
  relaunchSignedIn,
  submitAppPassword,
  submitOtpCode,
  typeAppPassword,
} from '../support/account';
import { createAccount, generatePhone } from '../support/api';
import { findTestId, findText, openApp, test } from '../support/app';
import { setOnline, SMALL_VIEWPORT } from '../support/device';
import { openSetting } from '../support/navigation';
import { captureScreen, captureWhenVisible } from '../support/screenshots';

test('security settings', async ({ page }) => {
  await openApp(page);
  await openSetting(page, 'security');
  await captureWhenVisible(page, 'see-premium', 'security/premium-only');

  await relaunchSignedIn(page, await createAccount(page, { isPremium: true }));
  await openSetting(page, 'security');
  await captureWhenVisible(page, 'phone-check', 'security/off');

  await findTestId(page, 'set-app-password').click();
  await typeAppPassword(page, '25801');
  await captureScreen(page, 'security/choose');
  await findTestId(page, 'pin-submit').click();
  await submitAppPassword(page, '1111');
  await captureWhenVisible(page, 'pin-error', 'security/mismatch');

  await submitAppPassword(page, '2580');
  await submitAppPassword(page, '2580');
  await captureWhenVisible(page, 'remove-app-password', 'security/on');
  await setOnline(page, false);
  await captureWhenVisible(page, 'offline', 'security/offline');
  await findTestId(page, 'remove-app-password').click();
  await captureWhenVisible(page, 'forgot-password', 'security/remove');
});

test('lock screen and reset', async ({ page }) => {
  const account = await createAccount(page, { isPremium: true });
  await openApp(page);
  await relaunchSignedIn(page, account, '2580');
  await typeAppPassword(page, '00');
  await captureScreen(page, 'security/lock');
  await submitAppPassword(page, '00');
  await captureWhenVisible(page, 'pin-error', 'security/lock-wrong');
  for (const password of ['1111', '2222', '3333', '4444']) {
    await submitAppPassword(page, password);
  }
  await expect(findText(page, /Too many wrong tries/)).toBeVisible();
  await captureScreen(page, 'security/lockout');

  await findTestId(page, 'forgot-password').click();
  await captureWhenVisible(page, 'send-code', 'security/reset');
  const otherPhone = generatePhone();
  await findTestId(page, 'phone').fill(otherPhone);
  await submitOtpCode(page, otherPhone);
  await captureWhenVisible(page, 'server-error', 'security/reset-other-account');

  await findTestId(page, 'back').click();
  await findTestId(page, 'phone').fill(account.phone);
  await submitOtpCode(page, account.phone);
  await captureWhenVisible(page, 'turn-off-password', 'security/reset-choose');
});

test('security in Hindi on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 568, height: 320 });
  await openApp(page, { language: 'hi' });
  await relaunchSignedIn(page, await createAccount(page, { isPremium: true }), '2580');
  await submitAppPassword(page, '0000');
  await captureWhenVisible(page, 'pin-error', 'security/small-hi-lock-landscape');
  await page.setViewportSize(SMALL_VIEWPORT);
  await captureScreen(page, 'security/small-hi-lock');

  await submitAppPassword(page, '2580');
  await openSetting(page, 'security');
  await captureWhenVisible(page, 'phone-check', 'security/small-hi-on');
  await findTestId(page, 'change-app-password').click();
  await typeAppPassword(page, '12345678');
  await captureScreen(page, 'security/small-hi-change');
});
