import { expect } from '@playwright/test';

import { findTestId, findText, openApp, test } from '../support/app';
import { captureScreen } from '../support/screenshots';

test('business details', async ({ page }) => {
  await openApp(page);
  await findTestId(page, 'tab-settings').click();
  await captureScreen(page, 'settings/home');

  await findTestId(page, 'open-business-details').click();
  await findTestId(page, 'phone').fill('12345');
  await expect(findText(page, 'Enter a 10-digit phone number')).toBeVisible();
  await captureScreen(page, 'settings/business-details');

  await findTestId(page, 'back').click();
  await captureScreen(page, 'settings/discard-dialog');
});
