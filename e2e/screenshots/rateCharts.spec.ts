import type { Page } from '@playwright/test';

import type { LanguageCode } from '../../src/domain/business';
import { findTestId, openApp, pressKeys, test } from '../support/app';
import { pickFile, SMALL_VIEWPORT } from '../support/device';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { captureLoadStates, openSettings } from '../support/settings';

const IRREGULAR_CHART_CSV = `CLR/Fat,5.0,5.5,6.0,6.5,7.0,7.5,8.0
26,21.40,45.10,48.90,52.70,56.50,60.30,64.10
27,42.20,46.00,49.80,53.60,57.40,61.20,65.00
28,43.10,46.90,50.70,54.50,53.30,62.10,65.90
29,44.00,47.80,51.60,55.40,59.20,63.00,`;
const TWO_MILKS_CSV =
  'Milk,Fat,Rate\nCow,3.5,35\nCow,4,37.5\nCow,4.5,40\nBuffalo,6,48\nBuffalo,7,56';

async function openRateCharts(
  page: Page,
  sample: 'milkman' | 'centre',
  language: LanguageCode = 'en',
) {
  await openSettings(page, { sample, language });
  await findTestId(page, 'open-prices').click();
  await findTestId(page, 'buyPricingMode').selectOption('chart');
  await findTestId(page, 'open-rate-charts').click();
}

async function importChart(page: Page, csvText: string) {
  await pickFile(page, 'import-chart', 'chart.csv', csvText);
}

/** Generates and saves a chart, and leaves it open. */
async function captureGeneratedChart(page: Page, prefix: string) {
  await captureScreen(page, `${prefix}empty`);

  await findTestId(page, 'generate-chart').click();
  await captureScreen(page, `${prefix}generator`);

  await findTestId(page, 'baseRate').fill('35');
  await findTestId(page, 'fat.increment').fill('0.4');
  await findTestId(page, 'snf.increment').fill('0.25');
  await captureScreen(page, `${prefix}generator-keypad`);

  await findTestId(page, 'preview-chart').click();
  await captureScreen(page, `${prefix}preview`);

  await findTestId(page, 'save-chart').click();
  await captureScreen(page, `${prefix}buying-mode-dialog`);

  await findTestId(page, 'dialog-confirm').click();
  await findTestId(page, 'chart-mixed-2027-01-08').click();
  await captureScreen(page, `${prefix}chart`);
}

test('generating, editing and deleting a chart', async ({ page }) => {
  await openRateCharts(page, 'milkman');
  await captureGeneratedChart(page, 'rateCharts/');

  await findTestId(page, 'cell-2-1').click();
  await pressKeys(page, '32.9');
  await captureScreen(page, 'rateCharts/cell-sheet');

  await findTestId(page, 'save-cell').click();
  await findTestId(page, 'next-columns').click();
  await findTestId(page, 'cell-3-4').hover();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'rateCharts/chart-scrolled');

  await findTestId(page, 'revise-chart').click();
  await pressKeys(page, '1.5');
  await captureScreen(page, 'rateCharts/revision-sheet');

  await findTestId(page, 'save-revision').click();
  await captureScreen(page, 'rateCharts/replace-dialog');

  await findTestId(page, 'dialog-cancel').click();
  await findTestId(page, 'startDate').click();
  await findTestId(page, 'date-2027-01-21').click();
  await findTestId(page, 'save-revision').click();
  await captureWhenVisible(page, 'chart-mixed-2027-01-21', 'rateCharts/list');

  await findTestId(page, 'chart-mixed-2027-01-21').click();
  await findTestId(page, 'delete-chart').click();
  await captureScreen(page, 'rateCharts/delete-dialog');
});

test('importing a chart', async ({ page }) => {
  await openRateCharts(page, 'milkman');
  await importChart(page, 'Fat,Rate\n6,48\n6.5,fifty');
  await captureWhenVisible(page, 'dialog-cancel', 'rateCharts/import-refused');

  await findTestId(page, 'dialog-cancel').click();
  await importChart(page, IRREGULAR_CHART_CSV);
  await captureWhenVisible(page, 'irregular-rates', 'rateCharts/import-irregular');

  await findTestId(page, 'back').click();
  await importChart(page, TWO_MILKS_CSV);
  await captureWhenVisible(page, 'milkType-buffalo', 'rateCharts/import-two-milks');

  await findTestId(page, 'save-chart').click();
  await findTestId(page, 'dialog-cancel').click();
  await captureWhenVisible(page, 'buy-by-chart', 'rateCharts/list-unused');
});

test("a centre's charts", async ({ page }) => {
  await openRateCharts(page, 'centre');
  await captureScreen(page, 'rateCharts/list-milk-types');
});

test('charts that do not load', async ({ page }) => {
  await captureLoadStates(page, {
    name: 'rateCharts/list',
    sqlPattern: 'grid_json FROM rate_charts WHERE is_deleted',
    rowTestId: 'open-rate-charts',
  });
});

test('a chart on a small phone in Hindi', async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openRateCharts(page, 'milkman', 'hi');
  await captureGeneratedChart(page, 'rateCharts/small-');

  await findTestId(page, 'revise-chart').click();
  await captureScreen(page, 'rateCharts/small-revision-sheet');
});

test('Today of a centre that has no chart yet, on a small phone in Hindi', async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openApp(page, {
    sample: 'empty',
    language: 'hi',
    async prepare() {
      const services = await window.preview.openServices();
      await services.prices.saveDefaults({ buyPricingMode: 'chart' });
      await services.customers.addCustomer({ name: 'Baban More', type: 'seller' });
    },
  });
  await captureWhenVisible(page, 'missing-chart-notice', 'rateCharts/small-missing');
});
