import { expect, type Page } from '@playwright/test';

import { findTestId, findText, openApp, pressKeys, test } from '../support/app';
import { SMALL_VIEWPORT } from '../support/device';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { captureLoadStates, openSettings } from '../support/settings';

async function captureOnboarding(page: Page, prefix: string) {
  await captureScreen(page, `${prefix}-language`);

  await findTestId(page, 'onboarding-next').click();
  await findTestId(page, 'businessName').fill('Gokul Dairy');
  await captureScreen(page, `${prefix}-name`);

  await findTestId(page, 'onboarding-next').click();
  await pressKeys(page, '60');
  await captureScreen(page, `${prefix}-prices`);
}

async function openFirstRoute(page: Page) {
  await findTestId(page, 'open-routes').click();
  await page
    .getByTestId(/^open-route-/)
    .first()
    .click();
  await expect(page.getByTestId(/^order-row-/).first()).toBeInViewport();
}

test('onboarding', async ({ page }) => {
  await openApp(page, { sample: null });
  await expect(findTestId(page, 'language-en')).toBeChecked();
  await captureOnboarding(page, 'settings/onboarding');

  await findTestId(page, 'isBuying').click();
  await findTestId(page, 'buyPricingMode').selectOption('fatSnf');
  await findTestId(page, 'fatRate').fill('7');
  await findTestId(page, 'snfRate').fill('3');
  await findTestId(page, 'key-hide').click();
  await captureScreen(page, 'settings/onboarding-buying');
});

test('settings and language', async ({ page }) => {
  await openSettings(page);
  await captureScreen(page, 'settings/home');

  await findTestId(page, 'open-delete-data').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/home-end');

  await findTestId(page, 'open-language').click();
  await findTestId(page, 'language-hi').click();
  await expect(findTestId(page, 'language-hi')).toBeChecked();
  await captureScreen(page, 'settings/language');
});

test('business details', async ({ page }) => {
  await openSettings(page);
  await findTestId(page, 'open-business-details').click();
  await findTestId(page, 'phone').fill('12345');
  await expect(findText(page, 'Enter a 10-digit phone number')).toBeVisible();
  await captureScreen(page, 'settings/business-details');

  await findTestId(page, 'back').click();
  await captureScreen(page, 'settings/discard-dialog');
});

test('about', async ({ page }) => {
  await openSettings(page);
  await findTestId(page, 'open-about').click();
  await captureScreen(page, 'settings/about');

  await findTestId(page, 'open-licenses').click();
  await captureScreen(page, 'settings/licenses');

  await findTestId(page, 'license-Inter').click();
  await captureScreen(page, 'settings/license-text');
});

test("a milkman's prices", async ({ page }) => {
  await openSettings(page);
  await findTestId(page, 'open-prices').click();
  await captureScreen(page, 'settings/prices');

  await findTestId(page, 'sellRate').fill('0');
  await captureScreen(page, 'settings/prices-invalid');

  await findTestId(page, 'sellRate').fill('65');
  await findTestId(page, 'save').click();
  await captureWhenVisible(page, 'dialog-move', 'settings/prices-custom-rates-dialog');
});

test("a centre's prices", async ({ page }) => {
  await openSettings(page, { sample: 'centre' });
  await findTestId(page, 'open-prices').click();
  await captureScreen(page, 'settings/prices-centre');

  await findTestId(page, 'open-kilogram-price-mixed').click();
  await pressKeys(page, '850');
  await captureScreen(page, 'settings/prices-calculator');

  await findTestId(page, 'isSnfFromClr').click();
  await findTestId(page, 'hasMilkTypes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/prices-snf-from-clr');

  await findTestId(page, 'buffalo.sellRate').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/prices-milk-types');
});

test('prices that do not load', async ({ page }) => {
  await captureLoadStates(page, {
    name: 'settings/prices',
    sqlPattern: 'FROM price_settings',
    rowTestId: 'open-prices',
  });
});

test('routes', async ({ page }) => {
  await openSettings(page);
  await findTestId(page, 'open-routes').click();
  await captureScreen(page, 'settings/routes');

  await findTestId(page, 'add-route').click();
  await findTestId(page, 'name').fill('Vivekananda Housing Society, Second Lane');
  await captureScreen(page, 'settings/route-add');

  await findTestId(page, 'save').click();
  await findText(page, 'Vivekananda Housing Society, Second Lane').click();
  await captureScreen(page, 'settings/route-order-empty');

  await findTestId(page, 'back').click();
  await findTestId(page, /^edit-route-/).click();
  await captureScreen(page, 'settings/route-edit');

  await findTestId(page, 'delete-route').click();
  await captureScreen(page, 'settings/route-delete-dialog');
});

test('no routes', async ({ page }) => {
  await openSettings(page, {
    async prepare() {
      const { routes } = await window.preview.openServices();
      for (const route of await routes.listRoutes()) {
        await routes.deleteRoute(route.id);
      }
    },
  });
  await findTestId(page, 'open-routes').click();
  await captureScreen(page, 'settings/routes-empty');
});

test('routes that do not load', async ({ page }) => {
  await captureLoadStates(page, {
    name: 'settings/routes',
    sqlPattern: 'FROM routes',
    rowTestId: 'open-routes',
  });
});

test('customer order', async ({ page }) => {
  await openSettings(page);
  await openFirstRoute(page);
  await captureScreen(page, 'settings/route-order');

  const firstHandle = page.getByTestId(/^drag-handle-/).first();
  const handle = await firstHandle.boundingBox();
  await firstHandle.hover();
  await page.mouse.down();
  await page.mouse.move(handle.x + handle.width / 2, handle.y + handle.height * 3, { steps: 20 });
  await captureScreen(page, 'settings/route-order-dragging');
  await page.mouse.up();
  await expect(findTestId(page, 'save')).toBeEnabled();

  await page.getByLabel(/, 3 of \d+$/).click();
  await captureScreen(page, 'settings/route-order-arrows');
});

test.describe('on a small phone in Hindi', () => {
  test.use({ viewport: SMALL_VIEWPORT });

  test('onboarding', async ({ page }) => {
    await openApp(page, { sample: null });
    await findTestId(page, 'language-hi').click();
    await captureOnboarding(page, 'settings/small-onboarding');
  });

  test('settings', async ({ page }) => {
    await openSettings(page, {
      language: 'hi',
      async prepare() {
        const { business } = await window.preview.openServices();
        await business.saveSettings({ name: 'Shri Venkateshwara Milk Producers Centre' });
      },
    });
    await captureScreen(page, 'settings/small-home');

    for (const settingName of ['prices', 'about']) {
      await findTestId(page, `open-${settingName}`).click();
      await captureScreen(page, `settings/small-${settingName}`);
      await findTestId(page, 'back').click();
    }

    await openFirstRoute(page);
    await page
      .getByTestId(/^order-row-/)
      .first()
      .click();
    await captureScreen(page, 'settings/small-route-order');
  });
});
