import { expect, type Page } from '@playwright/test';

import { findTestId, openApp, pressKeys, test } from '../support/app';

// These tests need real layout, which Jest lacks.

/** Opens all 35 morning rows of the sample milkman, of which the first 14 are saved. */
async function openWholeRound(page: Page) {
  await openApp(page, {
    prepare: async () => {
      const services = await window.preview.openServices();
      await services.today.saveLastRoute('morning', 'all');
    },
  });
  await findTestId(page, 'open-bulk-entry').click();
  await expect(findTestId(page, 'quantity-15-mixed')).toBeInViewport();
}

test('Next keeps the active row of a long round above the keypad', async ({ page }) => {
  await openWholeRound(page);

  await findTestId(page, 'quantity-15-mixed').click();
  for (let customerNumber = 15; customerNumber < 33; customerNumber += 1) {
    await findTestId(page, 'key-next').click();
  }
  await pressKeys(page, '7');

  await expect(findTestId(page, 'quantity-33-mixed')).toHaveValue('7');
  await expect(findTestId(page, 'quantity-33-mixed')).toBeInViewport({ ratio: 1 });
});

test('the footer leads to an invalid row that a filter hides', async ({ page }) => {
  await openWholeRound(page);
  await findTestId(page, 'quantity-22-mixed').fill('600');
  await findTestId(page, 'key-hide').click();
  await findTestId(page, 'bulk-filter-saved').click();

  await findTestId(page, 'show-invalid-row').click();

  await expect(findTestId(page, 'quantity-22-mixed')).toBeFocused();
  await expect(findTestId(page, 'quantity-22-mixed')).toBeInViewport({ ratio: 1 });
});
