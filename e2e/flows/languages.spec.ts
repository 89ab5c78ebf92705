import { expect } from '@playwright/test';

import { LANGUAGE_CODES } from '../../src/domain/business';
import { findAccessibilityViolations } from '../support/accessibility';
import { findTestId, findText, openApp, test } from '../support/app';
import { SMALL_VIEWPORT } from '../support/device';
import { findLayoutViolations } from '../support/layoutChecks';
import { tourMainScreens } from '../support/screenTour';

test.use({ viewport: SMALL_VIEWPORT });

// Layout does not depend on the theme, nor contrast on the language, so each theme takes half.
const LANGUAGE_GROUPS = [
  { colorScheme: 'dark', languages: LANGUAGE_CODES.slice(0, 4) },
  { colorScheme: 'light', languages: LANGUAGE_CODES.slice(4) },
] as const;

for (const { colorScheme, languages } of LANGUAGE_GROUPS) {
  test(`the main screens fit and are accessible in ${languages.join(', ')}`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tourMainScreens(page, languages, async viewName => {
      expect.soft(await findAccessibilityViolations(page), viewName).toEqual([]);
    });
  });
}

test('the checks report faults injected into a real screen', async ({ page }) => {
  const faults = [
    { target: findText(page, 'Milk sold'), css: 'translate: 200px' },
    { target: findText(page, 'Customers'), css: 'width: 30px' },
    { target: findText(page, 'Evening'), css: 'width: 30px' },
    { target: findTestId(page, 'open-history'), css: 'height: 40px' },
    { target: findText(page, 'Morning'), css: 'color: #ddd' },
  ];
  await openApp(page, { sample: 'centre' });

  for (const { target, css } of faults) {
    await target.evaluate((element, declaration) => {
      element.style.cssText += declaration;
    }, css);
  }

  expect(await findLayoutViolations(page)).toEqual([
    'truncated: Customers',
    'overflows its container: Milk sold',
    'split across lines: Evening',
    'smaller than 48 dp: History',
  ]);
  expect(await findAccessibilityViolations(page)).toEqual([
    expect.stringMatching(/^color-contrast: .*Morning/),
  ]);
});
