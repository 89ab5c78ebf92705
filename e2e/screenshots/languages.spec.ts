import { expect } from '@playwright/test';

import { LANGUAGE_CODES } from '../../src/domain/business';
import { findTestId, openApp, test } from '../support/app';
import { LANDSCAPE_VIEWPORT, SMALL_VIEWPORT } from '../support/device';
import { simulateFontScale } from '../support/fontScale';
import { saveScreenshot } from '../support/screenshots';
import { tourMainScreens } from '../support/screenTour';

const TABLET_VIEWPORT = { width: 800, height: 1280 };

const LAYOUTS = [
  { name: 'small', viewport: SMALL_VIEWPORT, fontScale: 1, colorScheme: 'light' },
  { name: 'large-text', viewport: SMALL_VIEWPORT, fontScale: 1.3, colorScheme: 'dark' },
  { name: 'landscape', viewport: LANDSCAPE_VIEWPORT, fontScale: 1, colorScheme: 'light' },
  { name: 'tablet', viewport: TABLET_VIEWPORT, fontScale: 1, colorScheme: 'dark' },
] as const;

for (const { name, viewport, fontScale, colorScheme } of LAYOUTS) {
  test.describe(`${name} layout`, () => {
    test.use({ viewport, colorScheme, isMobile: true });

    test('main screens in every language', async ({ page }) => {
      test.slow();
      await tourMainScreens(page, LANGUAGE_CODES, async viewName => {
        await simulateFontScale(page, fontScale);
        await saveScreenshot(page, `languages/${name}/${viewName}`);
      });
    });
  });
}

test.describe('with the tallest floating button', () => {
  test.use({ viewport: SMALL_VIEWPORT, isMobile: true });

  test('the last customer scrolls clear of it', async ({ page }) => {
    await openApp(page, { language: 'ta' });
    await findTestId(page, 'tab-customers').click();
    await findTestId(page, 'customer-list').waitFor();
    await simulateFontScale(page, 1.3);
    const buttonBox = await findTestId(page, 'add-customer').boundingBox();

    // The list grows as it measures its rows, so it takes several scrolls to reach the end.
    await expect
      .poll(async () => {
        await findTestId(page, 'customer-list').evaluate(
          list => (list.scrollTop = list.scrollHeight),
        );
        const rowBottoms = await page
          .getByTestId(/^customer-\d+$/)
          .evaluateAll(rows => rows.map(row => row.getBoundingClientRect().bottom));
        const lastRowBottom = Math.max(...rowBottoms);
        return lastRowBottom > 0 && lastRowBottom <= buttonBox!.y;
      })
      .toBe(true);
    await saveScreenshot(page, 'languages/large-text/customer-list-end.ta');
  });
});
