import { expect } from '@playwright/test';

import { relaunchSignedIn, submitOtpCode } from '../support/account';
import { createAccount, generatePhone } from '../support/api';
import { findTestId, findText, openApp, test } from '../support/app';
import { setOnline, SMALL_VIEWPORT } from '../support/device';
import { openSetting } from '../support/navigation';
import { captureScreen, captureWhenVisible } from '../support/screenshots';

test('sign-in by code', async ({ page }) => {
  await openApp(page);
  await openSetting(page, 'account');
  await captureWhenVisible(page, 'sign-in', 'account/signed-out');
  await setOnline(page, false);
  await captureWhenVisible(page, 'offline', 'account/signed-out-offline');
  await setOnline(page, true);

  await findTestId(page, 'sign-in').click();
  await captureWhenVisible(page, 'phone', 'account/phone');
  await findTestId(page, 'phone').fill('12345');
  await captureScreen(page, 'account/phone-invalid');

  await findTestId(page, 'phone').fill(generatePhone());
  await setOnline(page, false);
  await findTestId(page, 'send-code').click();
  await captureWhenVisible(page, 'offline', 'account/phone-offline');
  await setOnline(page, true);
  await findTestId(page, 'otp-code').fill('123');
  await captureScreen(page, 'account/code');

  await findTestId(page, 'otp-code').fill('000000');
  await captureWhenVisible(page, 'server-error', 'account/code-wrong');
  await expect(async () => {
    await findTestId(page, 'otp-code').fill('000000');
    await expect(findTestId(page, 'blocked')).toBeVisible({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'account/code-blocked');
});

test('sign-in by password, phone check and sign-out', async ({ page }) => {
  const { phone, password } = await createAccount(page);
  await openApp(page);
  await openSetting(page, 'account');
  await findTestId(page, 'sign-in').click();
  await findTestId(page, 'phone').fill(phone);
  await findTestId(page, 'use-password').click();
  await findTestId(page, 'password').fill('wrong-password');
  await findTestId(page, 'submit-password').click();
  await expect(findText(page, 'The phone number or password is wrong.')).toBeVisible();
  await captureScreen(page, 'account/password-wrong');

  await findTestId(page, 'password').fill(password);
  await findTestId(page, 'submit-password').click();
  await captureWhenVisible(page, 'open-phone-check', 'account/signed-in');
  await findTestId(page, 'open-phone-check').click();
  await captureWhenVisible(page, 'send-code', 'account/phone-check');
  await submitOtpCode(page, phone);

  await findTestId(page, 'open-account-password').click();
  await captureWhenVisible(page, 'password', 'account/new-password');
  await findTestId(page, 'password').fill('password123');
  await findTestId(page, 'show-password').click();
  await findTestId(page, 'save').click();
  await expect(findText(page, /easy to guess/)).toBeVisible();
  await captureScreen(page, 'account/new-password-common');
  await findTestId(page, 'password').fill('gokul-dairy-4821');
  await findTestId(page, 'save').click();

  await findTestId(page, 'sign-out').click();
  await captureWhenVisible(page, 'dialog-confirm', 'account/sign-out-dialog');
});

test('account failures', async ({ page }) => {
  await openApp(page);
  await relaunchSignedIn(page, await createAccount(page));
  await page.route('**/api/account', () => undefined);
  await page.reload();
  await openSetting(page, 'account');
  await captureWhenVisible(page, 'loading', 'account/loading');

  await page.route('**/api/account', route => route.fulfill({ status: 500 }));
  await page.reload();
  await openSetting(page, 'account');
  await captureWhenVisible(page, 'server-error', 'account/server-error');
  await setOnline(page, false);
  await captureWhenVisible(page, 'offline', 'account/offline');

  await page.route('**/api/account', route => route.fulfill({ status: 401 }));
  await setOnline(page, true);
  await captureWhenVisible(page, 'toast', 'account/session-ended');
});

test('premium', async ({ page }) => {
  await openApp(page);
  await openSetting(page, 'premium');
  await captureWhenVisible(page, 'sign-in', 'premium/signed-out');

  await relaunchSignedIn(page, await createAccount(page));
  await openSetting(page, 'premium');
  await captureWhenVisible(page, 'premium-price', 'premium/offer');
  await setOnline(page, false);
  await captureWhenVisible(page, 'offline', 'premium/offline');
  await setOnline(page, true);
  await findTestId(page, 'restore-purchase').click();
  await captureWhenVisible(page, 'server-error', 'premium/no-purchase');

  await findTestId(page, 'buy-premium').click();
  await expect(findText(page, /^Until/)).toBeVisible();
  await captureScreen(page, 'premium/active');
});

for (const storeMode of ['cancelled', 'failed'] as const) {
  test(`a ${storeMode} purchase`, async ({ page }) => {
    await openApp(page);
    await page.evaluate(mode => window.preview.setStoreMode(mode), storeMode);
    await relaunchSignedIn(page, await createAccount(page));
    await openSetting(page, 'premium');
    await findTestId(page, 'buy-premium').click();
    await captureWhenVisible(page, 'server-error', `premium/${storeMode}`);
  });
}

test('an unavailable store', async ({ page }) => {
  await openApp(page, { prepare: () => window.preview.setStoreMode('unavailable') });
  await relaunchSignedIn(page, await createAccount(page));
  await openSetting(page, 'premium');
  await captureWhenVisible(page, 'store-unavailable', 'premium/unavailable');
});

test('ads and premium in a release', async ({ page }) => {
  await openApp(page, { prepare: () => window.preview.setStoreMode('release') });
  await captureWhenVisible(page, 'ad-banner', 'ads/today');
  await findTestId(page, 'open-history').click();
  await captureWhenVisible(page, 'ad-banner', 'ads/history');
  await findTestId(page, 'back').click();
  await setOnline(page, false);
  await captureWhenVisible(page, 'ad-offline', 'ads/offline');

  await setOnline(page, true);
  await relaunchSignedIn(page, await createAccount(page));
  await openSetting(page, 'premium');
  await captureWhenVisible(page, 'check-premium', 'premium/operator');
  await findTestId(page, 'check-premium').click();
  await captureWhenVisible(page, 'premium-not-granted', 'premium/operator-not-granted');
});

test('account screens in Hindi on a small phone', async ({ page }) => {
  const phone = generatePhone();
  await page.setViewportSize(SMALL_VIEWPORT);
  await openApp(page, { language: 'hi' });
  await openSetting(page, 'account');
  await findTestId(page, 'sign-in').click();
  await findTestId(page, 'use-password').click();
  await findTestId(page, 'phone').fill(phone);
  await captureScreen(page, 'account/small-hi-password');
  await findTestId(page, 'use-code').click();
  await findTestId(page, 'send-code').click();
  await captureWhenVisible(page, 'otp-code', 'account/small-hi-code');
  await findTestId(page, 'back').click();
  await submitOtpCode(page, phone);
  await captureWhenVisible(page, 'open-account-password', 'account/small-hi-signed-in');
  await findTestId(page, 'open-premium').click();
  await captureWhenVisible(page, 'premium-price', 'premium/small-hi-offer');
});
