import { LANGUAGE_CODES } from '../../src/domain/business';
import { test } from '../support/app';
import { simulateFontScale } from '../support/fontScale';
import { saveScreenshot } from '../support/screenshots';
import { tourMainScreens } from '../support/screenTour';

const LAYOUTS = [
  { name: 'small', width: 320, height: 568, fontScale: 1, colorScheme: 'light' },
  { name: 'large-text', width: 320, height: 568, fontScale: 1.3, colorScheme: 'dark' },
  { name: 'landscape', width: 640, height: 360, fontScale: 1, colorScheme: 'light' },
  { name: 'tablet', width: 800, height: 1280, fontScale: 1, colorScheme: 'dark' },
] as const;

for (const { name, width, height, fontScale, colorScheme } of LAYOUTS) {
  test.describe(`${name} layout`, () => {
    test.use({ viewport: { width, height }, colorScheme, isMobile: true });

    test('main screens in every language', async ({ page }) => {
      test.slow();
      await tourMainScreens(page, LANGUAGE_CODES, async viewName => {
        await simulateFontScale(page, fontScale);
        await saveScreenshot(page, `languages/${name}/${viewName}`);
      });
    });
  });
}
