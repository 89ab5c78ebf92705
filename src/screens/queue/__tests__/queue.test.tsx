import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { enterText, launchApp, pressTestId, setAppState } from '../../../../dev/testing/appDriver';
import { buildPurchase, createTestLedger, TODAY } from '../../../../dev/testing/testLedger';

const RATE_CHART = {
  milkType: 'mixed',
  axes: 'fatSnf',
  fatStepsTenths: [40, 45],
  columnStepsTenths: [80, 90],
  ratesPaise: [
    [3525, 3775],
    [3750, 4000],
  ],
};

/** A centre that buys by fat and SNF from farmer 27. */
async function createCentre(priceSettings = {}) {
  const ledger = await createTestLedger();
  await ledger.services.prices.saveDefaults({ buyPricingMode: 'fatSnf', ...priceSettings });
  const farmer = await ledger.services.customers.addCustomer({
    name: 'Maruti Shirke',
    type: 'seller',
    number: 27,
    phone: '5000000027',
  });
  return { ...ledger, farmer };
}

async function createChartCentre() {
  const centre = await createCentre({ buyPricingMode: 'chart' });
  await centre.services.rateCharts.saveCharts([RATE_CHART], TODAY);
  return centre;
}

async function openQueue({ platform }) {
  await launchApp(platform);
  await pressTestId('open-queue');
  await screen.findByTestId('keypad');
}

/** Presses one key for each character of `keys`. A space is the Next key. */
async function pressKeys(keys) {
  for (const key of keys) {
    await pressTestId(key === ' ' ? 'key-next' : `key-${key}`);
  }
}

/** Enters 5 L for farmer 27 unless `textByFieldId` says otherwise. */
async function enterFields(textByFieldId) {
  for (const [fieldId, text] of Object.entries({ number: '27', quantity: '5', ...textByFieldId })) {
    await enterText(fieldId, text);
  }
}

async function saveEntry() {
  await pressTestId('save');
  await screen.findByTestId('last-save');
}

describe('keypad', () => {
  it("stays on the next field when the previous field's focus event arrives late", async () => {
    await openQueue(await createCentre());
    await pressKeys('27 10 6');

    await fireEventAsync(screen.getByTestId('quantity'), 'focus');
    await pressKeys('.5');

    expect(screen.getByTestId('fat')).toHaveDisplayValue('6.5');
  });

  it('puts the caret after the typed digits', async () => {
    await openQueue(await createCentre());

    await pressKeys('27');

    expect(screen.getByTestId('number')).toHaveProp('selection', { start: 2, end: 2 });
  });
});

describe('save', () => {
  it('takes 14 key presses for farmer 27 with 10 L, fat 6.5 and SNF 8.5', async () => {
    await openQueue(await createCentre());

    await pressKeys('27 10 6.5 8.5');
    await saveEntry();

    expect(screen.getByTestId('last-save')).toHaveTextContent(/Maruti Shirke.*10 L · ₹710/);
  });

  it('leaves the form ready for the next number', async () => {
    await openQueue(await createCentre());
    await enterFields({ fat: '4', snf: '8' });
    await saveEntry();

    await pressKeys('3');

    expect(screen.getByTestId('number')).toHaveDisplayValue('3');
    expect(screen.getByTestId('quantity')).toHaveDisplayValue('');
  });

  it('returns the entry from the totals to the form on Undo', async () => {
    await openQueue(await createCentre());
    await enterFields({ fat: '4', snf: '8' });
    await saveEntry();
    expect(screen.getByTestId('queue-amount')).toHaveTextContent('₹260');

    await pressTestId('undo-save');

    await waitFor(() => expect(screen.getByTestId('queue-amount')).toHaveTextContent('₹0'));
    await waitFor(() => expect(screen.getByTestId('entry-amount')).toHaveTextContent('₹260.00'));
  });

  it('offers a slip for WhatsApp', async () => {
    const centre = await createCentre();
    await openQueue(centre);
    await enterFields({ fat: '4', snf: '8' });
    await saveEntry();

    await pressTestId('send-slip');
    await pressTestId('send-whatsapp');

    expect(decodeURIComponent(centre.platform.outputs.openedUrls[0]).split('\n')).toEqual([
      'https://wa.me/915000000027?text=Shree Ganesh Dairy',
      'Maruti Shirke · No. 27',
      '8 Jan 2027 · Morning',
      'Milk: 5 L',
      'Fat 4.0 · SNF 8.0',
      'Rate: ₹52/L',
      'Amount: ₹260.00',
    ]);
  });
});

describe('farmer', () => {
  it('cannot be saved under an unknown number', async () => {
    await openQueue(await createCentre());

    await enterFields({ number: '9', fat: '4', snf: '8' });

    expect(screen.getByText('No farmer has this number')).toBeOnTheScreen();
    expect(screen.getByTestId('save')).toBeDisabled();
  });

  it('is found by name', async () => {
    await openQueue(await createCentre());

    await pressTestId('find-farmer');
    await enterText('search', 'maruti');
    await pressTestId('farmer-27');

    expect(screen.getByTestId('farmer-name')).toHaveTextContent('Maruti Shirke');
  });

  it('has their usual fat shown beside a reading far from it', async () => {
    const centre = await createCentre();
    for (const date of ['2027-01-05', '2027-01-06', '2027-01-07']) {
      await centre.services.milkEntries.saveEntry(buildPurchase(centre.farmer, { date }));
    }
    await openQueue(centre);

    await enterFields({ fat: '3' });

    expect(await screen.findByText('Usually 6.5')).toBeOnTheScreen();
  });
});

describe('rate', () => {
  it('uses SNF 8.4 for CLR 28 at fat 4.0', async () => {
    await openQueue(await createCentre({ isSnfFromClr: true }));

    await enterFields({ fat: '4', clr: '28' });

    expect(screen.getByTestId('rate-source')).toHaveTextContent(/4\.0 × ₹7 \+ SNF 8\.4 × ₹3/);
  });

  it('names the lower chart cell that it uses for a reading between two steps', async () => {
    await openQueue(await createChartCentre());

    await enterFields({ fat: '4.4', snf: '9' });

    expect(screen.getByTestId('rate')).toHaveDisplayValue('37.75');
    expect(screen.getByTestId('rate-source')).toHaveTextContent(/Chart at Fat 4\.0 · SNF 9\.0/);
  });

  it('is typed for a reading outside the chart', async () => {
    await openQueue(await createChartCentre());
    await pressKeys('27 5 6 9');
    expect(screen.getByText(/^The chart has no rate/)).toBeOnTheScreen();

    await pressKeys(' 50');
    await saveEntry();

    expect(screen.getByTestId('last-save')).toHaveTextContent(/5 L · ₹250/);
  });
});

it('closes when the app returns to the foreground in a later shift', async () => {
  const centre = await createCentre();
  await openQueue(centre);

  centre.platform.clock.setTime(`${TODAY}T17:30`);
  await setAppState('active');

  expect(await screen.findByTestId('today-date')).toBeOnTheScreen();
});
