import { expect, type Page } from '@playwright/test';

import { generatePhone } from '../support/api';
import { test } from '../support/app';
import { captureScreen } from '../support/screenshots';

test.use({ viewport: { width: 1366, height: 700 } });

/** The preview's server builds a sample on its first use, so only the test's timeout applies. */
async function loadSample(page: Page, buttonName: string) {
  const response = page.waitForResponse('/samples/**', { timeout: 0 });
  await page.getByRole('button', { name: buttonName }).click();
  await response;
}

test('workbench with the API', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await page.goto('/');
  await expect(app.getByText('Choose your language')).toBeVisible();
  await captureScreen(page, 'workbench/first-visit');

  await loadSample(page, 'Milkman');
  await app.getByTestId('tab-settings').click();
  await app.getByTestId('open-account').click();
  await app.getByTestId('sign-in').click();
  await app.getByTestId('phone').fill(generatePhone());
  await app.getByTestId('send-code').click();
  await expect(page.locator('output')).toHaveText(/^\d{6}$/);
  await captureScreen(page, 'workbench/sms-code');

  await page.getByRole('button', { name: 'Fresh install' }).click();
  await expect(app.getByText('Choose your language')).toBeVisible();
});

test('workbench without the API', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await page.route('/api/**', route => route.abort());
  await page.goto('/');

  await page.getByRole('button', { name: 'Airplane mode' }).click();
  await loadSample(page, 'Collection centre');
  await page.getByLabel('Screen').selectOption('320 × 568');

  await expect(page.getByText('The dev API is not running')).toBeVisible();
  await expect(app.getByTestId('ad-offline')).toBeVisible();
  await captureScreen(page, 'workbench/offline-without-api');
});
