import { buildWorkbook } from '../../../../dev/testing/buildWorkbook';
import { buildPurchase, createTestLedger, TODAY } from '../../../../dev/testing/testLedger';
import { buildRateChart } from '../../../../dev/testing/testRateCharts';

const CHART_KEY = { milkType: 'mixed', startDate: '2027-01-01' };
const LAST_CELL = { rowIndex: 1, columnIndex: 1 };

/** `purchase` has the readings of the chart's last cell, which holds ₹37. */
async function createLedgerWithChart() {
  const ledger = await createTestLedger();
  await ledger.services.rateCharts.saveCharts([buildRateChart()], CHART_KEY.startDate, {
    buyPricingMode: 'chart',
  });
  const seller = await ledger.services.customers.addCustomer({ name: 'Baban', type: 'seller' });
  return { ...ledger, purchase: buildPurchase(seller, { fatTenths: 40, snfTenths: 85 }) };
}

async function saveAndReadRatePaise(services, purchase) {
  await services.milkEntries.saveEntry(purchase);
  return (await services.milkEntries.getEntry(purchase.id)).ratePaise;
}

it('reads a chart from an Excel file', async () => {
  const { services, platform } = await createTestLedger();
  const rows = [['Gokul Dairy'], [], ['Fat/SNF', 8, 8.5], [3.3000000000000003, 34, 35.661538]];
  platform.queuePickedFile('chart.xlsx', buildWorkbook(rows));

  expect(await services.rateCharts.pickChartFile()).toMatchObject([
    { fatStepsTenths: [33], columnStepsTenths: [80, 85], ratesPaise: [[3400, 3566]] },
  ]);
});

it('prices a new purchase from an edited cell', async () => {
  const { services, purchase } = await createLedgerWithChart();

  await services.rateCharts.saveCellRate(CHART_KEY, LAST_CELL, 3825);

  expect(await saveAndReadRatePaise(services, purchase)).toBe(3825);
});

it('corrects a saved entry against the chart as it was before an edit', async () => {
  const { services, purchase } = await createLedgerWithChart();
  await services.milkEntries.saveEntry({ ...purchase, fatTenths: 35 });

  await services.rateCharts.saveCellRate(CHART_KEY, LAST_CELL, 3825);

  expect(await saveAndReadRatePaise(services, purchase)).toBe(3700);
});

it.each([
  ['2027-01-07', 3700],
  ['2027-01-08', 3900],
])('prices a purchase of %s after a ₹2 rise from 8 January', async (date, expectedPaise) => {
  const { services, purchase } = await createLedgerWithChart();

  await services.rateCharts.reviseChart(CHART_KEY, 200, '2027-01-08');

  expect(await saveAndReadRatePaise(services, { ...purchase, date })).toBe(expectedPaise);
});

it('refuses a reduction that takes a rate to zero', async () => {
  const { services } = await createLedgerWithChart();

  await expect(services.rateCharts.reviseChart(CHART_KEY, -3400, TODAY)).rejects.toMatchObject({
    code: 'invalidValue',
  });
});

it('replaces the chart with the same milk type and start date', async () => {
  const { services } = await createLedgerWithChart();

  await services.rateCharts.saveCharts(
    [buildRateChart({ fatStepsTenths: [60, 65] })],
    CHART_KEY.startDate,
  );

  expect(await services.rateCharts.listCharts()).toMatchObject([{ fatStepsTenths: [60, 65] }]);
});

it('returns to the earlier chart when the later one is deleted', async () => {
  const { services, purchase } = await createLedgerWithChart();
  await services.rateCharts.reviseChart(CHART_KEY, 200, TODAY);

  await services.rateCharts.deleteChart({ milkType: 'mixed', startDate: TODAY });

  expect(await saveAndReadRatePaise(services, purchase)).toBe(3700);
});

it('keeps the chart when an edit fails on a full disk', async () => {
  const { services, platform } = await createLedgerWithChart();
  platform.database.failStatement(/^INSERT INTO rate_charts/);

  await expect(services.rateCharts.saveCellRate(CHART_KEY, LAST_CELL, 3825)).rejects.toMatchObject({
    code: 'diskFull',
  });

  expect((await services.rateCharts.findChart(CHART_KEY)).ratesPaise[1][1]).toBe(3700);
});

describe("correcting an entry's date", () => {
  it('applies the chart in force on the new date', async () => {
    const { services, purchase } = await createLedgerWithChart();
    await services.rateCharts.reviseChart(CHART_KEY, 200, TODAY);
    await services.milkEntries.saveEntry(purchase);

    expect(await saveAndReadRatePaise(services, { ...purchase, date: '2027-01-07' })).toBe(3700);
  });

  it('keeps the rate within the dates of a chart that was edited since', async () => {
    const { services, purchase } = await createLedgerWithChart();
    await services.milkEntries.saveEntry(purchase);
    await services.rateCharts.saveCellRate(CHART_KEY, LAST_CELL, 3825);

    expect(await saveAndReadRatePaise(services, { ...purchase, date: '2027-01-07' })).toBe(3700);
  });
});
