import { findTestId, openApp, test } from '../support/app';
import { setStorageFault } from '../support/device';
import { captureScreen } from '../support/screenshots';

for (const sample of ['milkman', 'centre'] as const) {
  test(`reports of the ${sample}`, async ({ page }) => {
    await openApp(page, { sample });
    await findTestId(page, 'tab-reports').click();
    await findTestId(page, 'previous-month').click();
    await captureScreen(page, `reports/${sample}`);

    await findTestId(page, 'milk-chart-bar-11').click();
    await captureScreen(page, `reports/${sample}-selected-day`);

    await findTestId(page, 'reports-bill-all').scrollIntoViewIfNeeded();
    await captureScreen(page, `reports/${sample}-value`);

    await findTestId(page, 'year-chart').scrollIntoViewIfNeeded();
    await captureScreen(page, `reports/${sample}-year`);

    await findTestId(page, 'open-dues').click();
    await captureScreen(page, `reports/${sample}-dues-to-get`);

    await findTestId(page, 'due-direction-toPay').click();
    await captureScreen(page, `reports/${sample}-dues-to-pay`);
  });

  test(`history of the ${sample}`, async ({ page }) => {
    await openApp(page, { sample });
    await findTestId(page, 'tab-reports').click();
    await findTestId(page, 'reports-history').click();
    await captureScreen(page, `history/${sample}`);

    await findTestId(page, 'history-list').hover();
    await page.mouse.wheel(0, 1500);
    await captureScreen(page, `history/${sample}-scrolled`);
  });
}

test('history filters', async ({ page }) => {
  await openApp(page);
  await findTestId(page, 'tab-reports').click();
  await findTestId(page, 'reports-history').click();
  await findTestId(page, 'history-type-bill').click();
  await captureScreen(page, 'history/no-match');

  await findTestId(page, 'history-period').selectOption('allDates');
  await captureScreen(page, 'history/bills');

  await findTestId(page, 'history-period').selectOption('custom');
  await findTestId(page, 'history-type-payment').click();
  await captureScreen(page, 'history/payments');

  await findTestId(page, 'history-customer').click();
  await captureScreen(page, 'history/customers');
});

test('reports and history of a new business', async ({ page }) => {
  await openApp(page, { sample: 'empty' });
  await findTestId(page, 'tab-reports').click();
  await captureScreen(page, 'reports/empty');

  await findTestId(page, 'export-csv').click();
  await captureScreen(page, 'reports/export');

  await findTestId(page, 'close-sheet').click();
  await findTestId(page, 'reports-history').click();
  await findTestId(page, 'clear-history-filters').click();
  await captureScreen(page, 'history/empty');
});

for (const effect of ['stall', 'error'] as const) {
  test(`reports and history with a storage ${effect}`, async ({ page }) => {
    await openApp(page);
    await findTestId(page, 'tab-reports').waitFor();
    await setStorageFault(page, { sqlPattern: 'FROM payments', effect });
    await findTestId(page, 'tab-reports').click();
    await captureScreen(page, `reports/${effect}`);

    await findTestId(page, 'reports-history').click();
    await captureScreen(page, `history/${effect}`);
  });
}
