import { screen } from '@testing-library/react-native';

import {
  enterText,
  pressTestId,
  selectPickerOption,
  waitUntilRemoved,
} from '../../../../dev/testing/appDriver';
import { openSetting, submitForm } from '../../../../dev/testing/appSteps';
import { createLedgerWithSeller, createTestLedger } from '../../../../dev/testing/testLedger';
import { buildRateChart } from '../../../../dev/testing/testRateCharts';

async function openPrices(ledger) {
  await openSetting(ledger, 'prices');
  await screen.findByTestId('sellRate');
  return ledger;
}

describe('default prices', () => {
  it('shows no fat, SNF, chart or cow settings to an owner with fixed rates', async () => {
    await openPrices(await createTestLedger());

    expect(screen.queryAllByTestId(/fatRate|snfRate|isSnfFromClr|rate-charts|^cow\./)).toHaveLength(
      0,
    );
  });

  it('shows the fat rate when only a customer is priced by fat', async () => {
    await openPrices(await createLedgerWithSeller());

    expect(screen.getByTestId('fatRate')).toHaveDisplayValue('7');
  });

  it('turns ₹850 a kg of fat into a fat rate of 8.7516', async () => {
    await openPrices(await createLedgerWithSeller());

    await pressTestId('open-kilogram-price-mixed');
    await enterText('kilogram-price-mixed', '850');

    expect(screen.getByTestId('fatRate')).toHaveDisplayValue('8.7516');
  });

  it('updates the example rate while typing', async () => {
    await openPrices(await createLedgerWithSeller());

    await enterText('snfRate', '2.5908');

    expect(screen.getByText(/fat 6.5 and SNF 8.5 comes to ₹67.52/)).toBeOnTheScreen();
  });

  it('saves a cow price and leaves the buffalo price unset', async () => {
    const { services } = await openPrices(await createTestLedger());

    await pressTestId('hasMilkTypes');
    await enterText('cow.sellRate', '55');
    await submitForm();

    expect(await services.prices.getDefaults()).toMatchObject({
      hasMilkTypes: true,
      milkPrices: { cow: { sellRatePaise: 5500 }, buffalo: { sellRatePaise: null } },
    });
  });

  it('saves both constants of SNF from CLR', async () => {
    const { services } = await openPrices(await createLedgerWithSeller());

    await pressTestId('isSnfFromClr');
    await enterText('fatCoefficient', '0.21');
    await enterText('snfOffset', '0.36');
    await submitForm();

    expect(await services.prices.getDefaults()).toMatchObject({
      isSnfFromClr: true,
      fatCoefficientHundredths: 21,
      snfOffsetHundredths: 36,
    });
  });

  it('keeps the stored price of a field that was hidden with invalid text', async () => {
    const { services } = await openPrices(await createTestLedger());

    await enterText('buyRate', '0');
    await selectPickerOption('buyPricingMode', 'By fat');
    await submitForm();

    expect(await services.prices.getDefaults()).toMatchObject({
      buyPricingMode: 'fat',
      milkPrices: { mixed: { buyRatePaise: 4000 } },
    });
  });

  it.each([
    ['move', 6300],
    ['keep', 5800],
  ])('applies the answer "%s" to a custom rate after a ₹5 rise', async (answer, expectedPaise) => {
    const ledger = await createTestLedger();
    const milks = [{ milkType: 'mixed', customRatePaise: 5800 }];
    const buyer = await ledger.services.customers.addCustomer({ name: 'Ramesh', milks });
    await openPrices(ledger);

    await enterText('sellRate', '65');
    await pressTestId('save');
    await pressTestId(`dialog-${answer}`);
    await waitUntilRemoved('save');

    const savedBuyer = await ledger.services.customers.getCustomer(buyer.id);
    expect(savedBuyer.milks[0].customRatePaise).toBe(expectedPaise);
  });
});

describe('rate charts', () => {
  async function importChart(csvText) {
    const ledger = await openPrices(await createLedgerWithSeller());
    ledger.platform.queuePickedFile('chart.csv', csvText);
    await pressTestId('open-rate-charts');
    await pressTestId('import-chart');
    return ledger;
  }

  async function openSavedChart() {
    const ledger = await createLedgerWithSeller();
    await ledger.services.rateCharts.saveCharts([buildRateChart()], '2027-01-01');
    await openPrices(ledger);
    await pressTestId('open-rate-charts');
    await pressTestId('chart-mixed-2027-01-01');
    return ledger;
  }

  it('buys by the first imported chart when the owner agrees', async () => {
    const { services } = await importChart('Fat,Rate\n6,48\n6.5,52');

    await pressTestId('save-chart');
    await pressTestId('dialog-confirm');
    await waitUntilRemoved('save-chart');

    expect(await services.prices.getPriceBook('2027-01-08')).toMatchObject({
      buyPricingMode: 'chart',
      rateCharts: { mixed: { ratesPaise: [[4800], [5200]] } },
    });
  });

  it('names the row and column of an invalid cell', async () => {
    await importChart('Fat,Rate\n6,48\n6.5,fifty');

    expect(await screen.findByText(/Row 3, column B has “fifty”/)).toBeOnTheScreen();
  });

  it('previews a chart made from a base rate and a step', async () => {
    await openPrices(await createLedgerWithSeller());
    await pressTestId('open-rate-charts');
    await pressTestId('generate-chart');

    await pressTestId('axes-fat');
    await enterText('baseRate', '35');
    await enterText('fat.increment', '0.3');
    await pressTestId('preview-chart');

    expect(await screen.findByLabelText('Fat 3.0 · ₹33.50')).toBeOnTheScreen();
  });

  it('shows an edited rate in its cell', async () => {
    await openSavedChart();

    await pressTestId('cell-0-1');
    await enterText('cellRate', '35.25');
    await pressTestId('save-cell');

    expect(await screen.findByLabelText('Fat 3.5 · SNF 8.5 · ₹35.25')).toBeOnTheScreen();
  });

  it('raises every rate from today', async () => {
    const { services } = await openSavedChart();

    await pressTestId('revise-chart');
    await enterText('rateChange', '2');
    await pressTestId('save-revision');
    await screen.findByTestId('chart-mixed-2027-01-08');

    const [latestChart] = await services.rateCharts.listCharts();
    expect(latestChart.ratesPaise.flat()).toEqual([3600, 3700, 3800, 3900]);
  });
});
