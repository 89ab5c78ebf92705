import { expect, type Page } from '@playwright/test';

import { findAccessibilityViolations } from '../support/accessibility';
import { createAccount, readLatestOtpCode } from '../support/api';
import { test } from '../support/app';
import { DEFAULT_VIEWPORT, SMALL_VIEWPORT } from '../support/device';
import { captureScreen } from '../support/screenshots';

async function submitForm(page: Page, text: string) {
  await page.getByRole('textbox').fill(text);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

async function captureAccessiblePage(page: Page, name: string) {
  await captureScreen(page, `deletion-page-${name}`);
  expect(await findAccessibilityViolations(page)).toEqual([]);
}

for (const { language, viewport } of [
  { language: 'en', viewport: DEFAULT_VIEWPORT },
  { language: 'hi', viewport: SMALL_VIEWPORT },
]) {
  test(`account deletion page in ${language}`, async ({ page }) => {
    const { phone } = await createAccount(page);
    await page.setViewportSize(viewport);

    await page.goto(`/api/account/delete?language=${language}`);
    await captureAccessiblePage(page, `${language}-phone`);
    await submitForm(page, '98765');
    await captureAccessiblePage(page, `${language}-invalid-phone`);
    await submitForm(page, phone);
    await captureAccessiblePage(page, `${language}-code`);
    await submitForm(page, '1');
    await captureAccessiblePage(page, `${language}-wrong-code`);
    await submitForm(page, await readLatestOtpCode(page, phone));
    await captureAccessiblePage(page, `${language}-deleted`);
  });
}
