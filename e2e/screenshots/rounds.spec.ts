import { expect, type Page } from '@playwright/test';

import { findTestId, findText, openApp, pressKeys, test, typeOnKeypad } from '../support/app';
import {
  DEFAULT_VIEWPORT,
  LANDSCAPE_VIEWPORT,
  setStorageFault,
  SMALL_VIEWPORT,
} from '../support/device';
import { openCustomer } from '../support/navigation';
import { captureScreen, captureWhenVisible } from '../support/screenshots';

async function openBulkEntry(page: Page) {
  await findTestId(page, 'open-bulk-entry').click();
  await expect(findTestId(page, 'save-all')).toBeVisible();
}

async function captureToday(page: Page, name: string) {
  await captureWhenVisible(page, 'today-list', `today/${name}`);
}

async function scrollToday(page: Page, distance: number) {
  await findTestId(page, 'today-list').hover();
  await page.mouse.wheel(0, distance);
}

/** Runs in the browser. */
async function lengthenFirstCustomer() {
  const services = await window.preview.openServices();
  const customers = await services.customers.listCustomers();
  const [customer] = customers.filter(({ number }) => number === 1);
  await services.customers.updateCustomer(
    customer.id,
    { name: 'Venkatanarasimha Rajuvaripeta Subramanya', openingReceivablePaise: 123_456_789 },
    { isBillChangeConfirmed: true },
  );
}

test('Today of a milkman', async ({ page }) => {
  await openApp(page);
  await captureToday(page, 'milkman');
  await scrollToday(page, 1250);
  await captureToday(page, 'visits');
  await scrollToday(page, -1250);

  await findTestId(page, 'today-route').selectOption({ label: 'No route' });
  await expect(findTestId(page, 'add-route-customer')).toBeVisible();
  await captureToday(page, 'empty-route');

  await findTestId(page, 'today-route').selectOption('all');
  await findTestId(page, 'today-date').click();
  await captureScreen(page, 'today/date-dialog');
  await findTestId(page, 'date-2027-01-07').click();
  await captureToday(page, 'earlier-date');
});

test('Today without customers', async ({ page }) => {
  await openApp(page, { sample: 'empty' });
  await captureWhenVisible(page, 'add-first-customer', 'today/empty');
});

test('Today that fails, then loads', async ({ page }) => {
  await openApp(page, {
    prepare: () => window.preview.setStorageFault({ sqlPattern: 'bulk_drafts', effect: 'error' }),
  });
  await captureWhenVisible(page, 'retry', 'today/failed');

  await setStorageFault(page, { sqlPattern: 'bulk_drafts', effect: 'stall' });
  await page.reload();
  await captureWhenVisible(page, 'loading', 'today/loading');
});

test('bulk entry of deliveries', async ({ page }) => {
  await openApp(page);
  await openBulkEntry(page);
  await captureScreen(page, 'bulk-entry/opened');

  await findTestId(page, 'bulk-filter-pending').click();
  await findTestId(page, 'quantity-15-mixed-increase').click();
  await typeOnKeypad(page, 'quantity-24-mixed', '0');
  await captureScreen(page, 'bulk-entry/keypad');
  await findTestId(page, 'key-hide').click();
  await captureScreen(page, 'bulk-entry/to-do');

  await findTestId(page, 'back').click();
  await captureScreen(page, 'bulk-entry/leave-dialog');
  await findTestId(page, 'dialog-keep').click();
  await captureToday(page, 'unsaved-rows');

  await findTestId(page, 'unsaved-round').click();
  await findTestId(page, 'toggle-search').click();
  await findTestId(page, 'search').fill('zz');
  await captureScreen(page, 'bulk-entry/no-match');
  await findTestId(page, 'show-all-rows').click();

  await setStorageFault(page, { sqlPattern: 'INTO milk_entries', effect: 'diskFull' });
  await findTestId(page, 'save-all').click();
  await findTestId(page, 'dialog-include').click();
  await expect(findText(page, /storage is full/)).toBeVisible();
  await captureScreen(page, 'bulk-entry/disk-full');

  await setStorageFault(page, null);
  await findTestId(page, 'save-all').click();
  await findTestId(page, 'dialog-include').click();
  await captureToday(page, 'round-saved');

  await openBulkEntry(page);
  await findTestId(page, 'bulk-filter-pending').click();
  await captureScreen(page, 'bulk-entry/all-done');
});

test('bulk entry with readings', async ({ page }) => {
  await openApp(page, { sample: 'centre' });
  await captureToday(page, 'centre');

  await findTestId(page, 'today-shift-evening').click();
  await expect(findTestId(page, 'today-shift-evening')).toBeChecked();
  await openBulkEntry(page);
  await captureScreen(page, 'bulk-entry/readings-carried');

  await typeOnKeypad(page, 'quantity-1-buffalo', '10');
  await typeOnKeypad(page, 'fat-1-buffalo', '6.5');
  await typeOnKeypad(page, 'snf-1-buffalo', '8.5');
  await typeOnKeypad(page, 'quantity-2-cow', '0');
  await typeOnKeypad(page, 'fat-3-cow', '15');
  await captureScreen(page, 'bulk-entry/readings-invalid');

  await findTestId(page, 'fat-3-cow').fill('2.5');
  await findTestId(page, 'show-invalid-row').click();
  await captureScreen(page, 'bulk-entry/outside-chart');

  await pressKeys(page, '28');
  await findTestId(page, 'save-all').click();
  await captureScreen(page, 'bulk-entry/carried-dialog');
});

test('bulk entry of buyers and sellers, without a selling price', async ({ page }) => {
  await openApp(page, {
    sample: 'centre',
    prepare: async () => {
      const services = await window.preview.openServices();
      await services.prices.saveDefaults({ milkPrices: { mixed: { sellRatePaise: null } } });
    },
  });
  await findTestId(page, 'today-route').selectOption('all');
  await expect(findTestId(page, 'round-progress')).toContainText('29');
  await openBulkEntry(page);
  await findTestId(page, 'toggle-search').click();
  await findTestId(page, 'search').fill('sa');
  await captureWhenVisible(page, 'set-prices', 'bulk-entry/no-price');
});

test('bulk entry that fails, then loads', async ({ page }) => {
  await openApp(page);
  await expect(findTestId(page, 'open-bulk-entry')).toBeVisible();
  await setStorageFault(page, { sqlPattern: 'bulk_drafts', effect: 'error' });
  await findTestId(page, 'open-bulk-entry').click();
  await captureWhenVisible(page, 'retry', 'bulk-entry/failed');

  await setStorageFault(page, { sqlPattern: 'bulk_drafts', effect: 'stall' });
  await findTestId(page, 'retry').click();
  await captureWhenVisible(page, 'loading', 'bulk-entry/loading');
});

for (const sample of ['milkman', 'centre'] as const) {
  const firstFieldId = sample === 'milkman' ? 'quantity-1-mixed' : 'fat-1-buffalo';

  for (const language of ['en', 'hi'] as const) {
    test(`round of a ${sample} on a small phone, in ${language}`, async ({ page }) => {
      const name = `small-${sample}-${language}`;
      await page.setViewportSize(SMALL_VIEWPORT);
      await openApp(page, { sample, language, prepare: lengthenFirstCustomer });
      await captureToday(page, name);
      await scrollToday(page, 300);
      await captureToday(page, `${name}-visits`);

      await openBulkEntry(page);
      await captureScreen(page, `bulk-entry/${name}`);
      await findTestId(page, 'bulk-filter-saved').click();
      await typeOnKeypad(page, firstFieldId, '7.5');
      await captureScreen(page, `bulk-entry/${name}-keypad`);
    });
  }

  test(`round of a ${sample} in landscape`, async ({ page }) => {
    await page.setViewportSize(LANDSCAPE_VIEWPORT);
    await openApp(page, { sample });
    await captureToday(page, `landscape-${sample}`);

    await openBulkEntry(page);
    await findTestId(page, 'bulk-filter-saved').click();
    await typeOnKeypad(page, firstFieldId, '7.5');
    await captureScreen(page, `bulk-entry/landscape-${sample}`);
  });
}

for (const [name, viewport, language] of [
  ['en', DEFAULT_VIEWPORT, 'en'],
  ['small-hi', SMALL_VIEWPORT, 'hi'],
] as const) {
  test(`usual quantities and days away: ${name}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page, { language });
    await openCustomer(page, 16);
    await findTestId(page, 'open-schedule').click();
    await captureWhenVisible(page, 'save-schedule', `schedule/${name}`);

    await findTestId(page, 'slots.0.frequency-alternateDays').click();
    await typeOnKeypad(page, 'slots.1.quantity', '600');
    await captureScreen(page, `schedule/${name}-invalid`);

    await findTestId(page, 'slots.1.quantity').fill('');
    await findTestId(page, 'key-hide').click();
    await findTestId(page, 'add-away').click();
    await findTestId(page, 'toDate').click();
    await findTestId(page, 'date-2027-01-14').click();
    await captureScreen(page, `schedule/${name}-away-sheet`);

    await findTestId(page, 'save-away').click();
    await captureWhenVisible(page, 'remove-away-2027-01-09', `schedule/${name}-away`);
  });
}

test('schedule that is not set, fails and loads', async ({ page }) => {
  await openApp(page, { sample: 'centre' });
  await openCustomer(page, 24);
  await findTestId(page, 'open-schedule').click();
  await captureWhenVisible(page, 'save-schedule', 'schedule/empty');
  await findTestId(page, 'back').click();
  await expect(findTestId(page, 'open-schedule')).toBeVisible();
  await findTestId(page, 'back').click();

  await setStorageFault(page, { sqlPattern: 'usual_quantities', effect: 'error' });
  await findTestId(page, 'customer-24').click();
  await findTestId(page, 'open-schedule').click();
  await captureWhenVisible(page, 'retry', 'schedule/failed');

  await setStorageFault(page, { sqlPattern: 'usual_quantities', effect: 'stall' });
  await findTestId(page, 'retry').click();
  await captureWhenVisible(page, 'loading', 'schedule/loading');
});
