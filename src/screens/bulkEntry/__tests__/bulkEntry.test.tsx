import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  pressTestId,
  typeOnKeypad,
  waitUntilRemoved,
} from '../../../../dev/testing/appDriver';
import { submitForm } from '../../../../dev/testing/appSteps';
import {
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSeller,
  createTestLedger,
} from '../../../../dev/testing/testLedger';
import {
  addRouteCustomers,
  buildUsualQuantity,
  createLedgerWithTwoMilks,
  listRoundEntries,
  loadRowStates,
  YESTERDAY,
} from '../../../../dev/testing/testRounds';

async function createLedgerWithRoute(customerCount) {
  const ledger = await createTestLedger();
  return { ...ledger, customers: await addRouteCustomers(ledger, customerCount) };
}

async function openBulkEntry({ platform }) {
  const app = await launchApp(platform);
  await pressTestId('open-bulk-entry');
  await screen.findByTestId('save-all');
  return app;
}

function listHostElements(element) {
  return element.findAll(descendant => typeof descendant.type === 'string');
}

/** The test id of the row or footer that contains `element`, or null. */
function findRegionId(element) {
  if (!element) {
    return null;
  }
  const { testID = '' } = element.props;
  return /^(row-|bulk-footer)/.test(testID) ? testID : findRegionId(element.parent);
}

describe('Save all', () => {
  it("acceptance check 5: saves the 2 filled rows of 3 and updates Today's totals", async () => {
    const ledger = await createLedgerWithRoute(3);
    await openBulkEntry(ledger);

    await typeOnKeypad('quantity-1-mixed', '2.5');
    await typeOnKeypad('quantity-3-mixed', '1');
    await submitForm('save-all');

    expect(screen.getByText('2 entries saved')).toBeOnTheScreen();
    expect(screen.getByTestId('today-sold')).toHaveTextContent('3.5 L');
    expect(await listRoundEntries(ledger.services)).toMatchObject([
      { quantityCentilitres: 250, amountPaise: 15_000 },
      { quantityCentilitres: 100, amountPaise: 6000 },
    ]);
  });

  it('saves an unchanged round of 50 customers in 2 taps from Today', async () => {
    const { platform, services, customers } = await createLedgerWithRoute(50);
    for (const customer of customers) {
      await services.schedules.saveUsualQuantities(customer.id, [buildUsualQuantity()]);
    }
    await launchApp(platform);

    await pressTestId('open-bulk-entry');
    await pressTestId('save-all');

    expect(await screen.findByText('50 entries saved')).toBeOnTheScreen();
    expect(await listRoundEntries(services)).toHaveLength(50);
  });

  it('saves no row, says so and keeps the typed text when the disk fills midway', async () => {
    const ledger = await createLedgerWithRoute(2);
    await openBulkEntry(ledger);
    await enterText('quantity-1-mixed', '2.5');
    await enterText('quantity-2-mixed', '0');
    // This statement runs after the entries are inserted.
    ledger.platform.database.failStatement(/INTO skipped_entries/);

    await pressTestId('save-all');

    expect(await screen.findByText(/^Nothing was saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('quantity-1-mixed')).toHaveDisplayValue('2.5');
    expect(await listRoundEntries(ledger.services)).toEqual([]);
  });

  it('offers to undo the deletion of a row set to zero', async () => {
    const ledger = await createLedgerWithBuyer();
    await ledger.services.milkEntries.saveEntry(buildSale(ledger.buyer));
    await openBulkEntry(ledger);
    await enterText('quantity-1-mixed', '0');
    await submitForm('save-all');

    await pressTestId('undo');

    expect(await screen.findByText('2.5 L · ₹150')).toBeOnTheScreen();
  });

  it('saves a row for each milk type of a customer', async () => {
    const ledger = await createLedgerWithTwoMilks();
    await openBulkEntry(ledger);

    await enterText('quantity-1-cow', '1');
    await pressTestId('quantity-1-buffalo-increase');
    await submitForm('save-all');

    expect(await listRoundEntries(ledger.services)).toMatchObject([
      { milkType: 'cow', quantityCentilitres: 100 },
      { milkType: 'buffalo', quantityCentilitres: 50 },
    ]);
  });

  it('asks before it records carried-over readings', async () => {
    const ledger = await createLedgerWithSeller();
    await ledger.services.milkEntries.saveEntry(buildPurchase(ledger.seller, { date: YESTERDAY }));
    await openBulkEntry(ledger);

    await pressTestId('save-all');
    await pressTestId('dialog-include');
    await waitUntilRemoved('save-all');

    expect(await listRoundEntries(ledger.services)).toMatchObject([{ amountPaise: 71_000 }]);
  });

  it('acceptance check 4: is disabled, with an error on the row, at fat 15', async () => {
    await openBulkEntry(await createLedgerWithSeller());

    await enterText('quantity-1-mixed', '10');
    await enterText('snf-1-mixed', '8.5');
    await enterText('fat-1-mixed', '15');

    expect(screen.getByTestId('row-1-mixed')).toHaveTextContent(/Fat must be 2 to 12/);
    expect(screen.getByTestId('save-all')).toBeDisabled();
  });
});

describe('keypad', () => {
  it('renders only the typed row and the footer for a key press in a 200-row round', async () => {
    await openBulkEntry(await createLedgerWithRoute(200));
    await typeOnKeypad('quantity-3-mixed', '1');
    // An element that React does not render keeps its props object.
    const previousProps = new Set(listHostElements(screen.root).map(({ props }) => props));

    await pressTestId('key-2');

    const renderedElements = listHostElements(screen.root).filter(
      ({ props }) => !previousProps.has(props),
    );
    expect([...new Set(renderedElements.map(findRegionId))]).toEqual([
      'row-3-mixed',
      'bulk-footer',
    ]);
  });

  it("moves with Next through a row's readings to the next row", async () => {
    const ledger = await createLedgerWithSeller();
    await addRouteCustomers(ledger, 1);
    await openBulkEntry(ledger);

    await typeOnKeypad('quantity-1-mixed', ['5', 'next', '6', 'next', '9', 'next', '2']);
    await submitForm('save-all');

    expect(await listRoundEntries(ledger.services)).toMatchObject([
      { quantityCentilitres: 500, fatTenths: 60, snfTenths: 90 },
      { quantityCentilitres: 200 },
    ]);
  });
});

describe('drafts', () => {
  it('restores the typed rows after the app is killed', async () => {
    const ledger = await createLedgerWithBuyer();
    const app = await openBulkEntry(ledger);
    await typeOnKeypad('quantity-1-mixed', '3.5');

    app.unmount();
    await openBulkEntry(ledger);

    expect(screen.getByTestId('quantity-1-mixed')).toHaveDisplayValue('3.5');
  });

  it('deletes the drafts when the owner leaves with Discard', async () => {
    const ledger = await createLedgerWithBuyer();
    await openBulkEntry(ledger);
    await enterText('quantity-1-mixed', '3');

    await pressTestId('back');
    await pressTestId('dialog-discard');
    await waitUntilRemoved('save-all');

    expect(await loadRowStates(ledger.services)).toMatchObject([{ text: { quantity: '' } }]);
  });
});

it('shows several saved entries as their sum, without an input', async () => {
  const ledger = await createLedgerWithBuyer();
  await ledger.services.milkEntries.saveEntry(buildSale(ledger.buyer));
  await ledger.services.milkEntries.saveEntry(buildSale(ledger.buyer), {
    duplicateResolution: 'add',
  });

  await openBulkEntry(ledger);

  expect(screen.getByTestId('row-1-mixed')).toHaveTextContent(/₹300 · 2 entries.*5 L/);
  expect(screen.queryByTestId('quantity-1-mixed')).toBeNull();
});
