import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import {
  launchApp,
  pressTestId,
  pressText,
  typeOnKeypad,
  waitUntilRemoved,
} from '../../../../dev/testing/appDriver';
import { openFirstCustomer } from '../../../../dev/testing/appSteps';
import {
  buildAdjustment,
  createLedgerWithBuyer,
  createLedgerWithSale,
  createLedgerWithSeller,
  TODAY,
} from '../../../../dev/testing/testLedger';

const SALE_ROW_TEXT = '2.5 L × ₹60';

async function openSheet(ledger, buttonTestId, textByFieldId = {}) {
  await openFirstCustomer(ledger);
  await pressTestId(buttonTestId);
  for (const [fieldId, text] of Object.entries(textByFieldId)) {
    await typeOnKeypad(fieldId, text);
  }
}

async function closeSheetWith(buttonTestId) {
  await pressTestId(buttonTestId);
  await waitUntilRemoved('close-sheet');
}

function getBalanceFigure() {
  return screen.getByTestId('customer-balance');
}

describe('new milk entry', () => {
  it('acceptance check 2: 2.5 L at ₹60 gives an amount of ₹150.00 and a balance of ₹150', async () => {
    await openSheet(await createLedgerWithBuyer(), 'add-milk', { quantity: '2.5' });
    expect(screen.getByTestId('entry-amount')).toHaveTextContent('₹150.00');

    await closeSheetWith('save');

    await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹150'));
  });

  it('acceptance check 3: 10 L at fat 6.5 and SNF 8.5 gives rate 71.00 and ₹710.00', async () => {
    const ledger = await createLedgerWithSeller();

    await openSheet(ledger, 'add-milk', { quantity: '10', fat: '6.5', snf: '8.5' });

    expect(screen.getByTestId('rate')).toHaveDisplayValue('71.00');
    expect(screen.getByTestId('entry-amount')).toHaveTextContent('₹710.00');
  });

  it('acceptance check 4: fat 15 shows the error and disables Save', async () => {
    const ledger = await createLedgerWithSeller();

    await openSheet(ledger, 'add-milk', { quantity: '10', snf: '8.5', fat: '15' });

    expect(screen.getByText('Fat must be 2 to 12')).toBeOnTheScreen();
    expect(screen.getByTestId('save')).toBeDisabled();
  });

  it('acceptance check 8: a new default price prefills a new entry and keeps the old one', async () => {
    await launchApp((await createLedgerWithSale()).platform);
    await pressTestId('tab-settings');
    await pressTestId('open-prices');
    await typeOnKeypad('sellRate', '65');
    await pressTestId('save');

    await pressTestId('tab-customers');
    await pressTestId('customer-1');
    expect(await screen.findByText(SALE_ROW_TEXT)).toBeOnTheScreen();
    await pressTestId('add-milk');
    expect(await screen.findByTestId('rate')).toHaveDisplayValue('65.00');
  });

  it('is dated 1 March when saved at 05:00 IST on 1 March', async () => {
    const ledger = await createLedgerWithBuyer();
    ledger.platform.clock.setTime('2027-03-01T05:00+05:30');
    await openSheet(ledger, 'add-milk', { quantity: '1' });

    await closeSheetWith('save');

    const records = await ledger.services.records.listDayRecords(ledger.buyer.id, '2027-03-01');
    expect(records).toHaveLength(1);
  });

  it('asks for a rate when no price is set', async () => {
    const ledger = await createLedgerWithBuyer({ sellRatePaise: null });

    await openSheet(ledger, 'add-milk', { quantity: '2' });

    expect(screen.getByText(/^Enter your rate per litre/)).toBeOnTheScreen();
    expect(screen.getByTestId('save')).toBeDisabled();
  });

  it('keeps the typed text when the disk is full', async () => {
    const ledger = await createLedgerWithBuyer();
    await openSheet(ledger, 'add-milk', { quantity: '2' });
    ledger.platform.database.failStatement(/^INSERT INTO milk_entries/);

    await pressTestId('save');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByTestId('quantity')).toHaveDisplayValue('2');
  });
});

describe('second entry in a shift', () => {
  beforeEach(async () => {
    await openSheet(await createLedgerWithSale(), 'add-milk', { quantity: '1' });
    await pressTestId('save');
    await screen.findByText('Entry exists — replace or add?');
  });

  it('is added to the first with Add', async () => {
    await closeSheetWith('dialog-add');

    await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹210'));
  });

  it('replaces the first until Undo', async () => {
    await closeSheetWith('dialog-replace');
    await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹60'));

    await pressTestId('undo');

    await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹150'));
  });
});

describe('saved milk entry', () => {
  async function openSale(ledger) {
    await openFirstCustomer(ledger);
    await pressText(SALE_ROW_TEXT);
  }

  it('replaces the saved litres with the first key', async () => {
    await openSale(await createLedgerWithSale());

    await pressTestId('key-3');
    await closeSheetWith('save');

    await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹180'));
  });

  it('is deleted at once and restored by Undo', async () => {
    await openSale(await createLedgerWithSale());
    await closeSheetWith('delete');
    await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹0'));

    await pressTestId('undo');

    await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹150'));
  });

  it('offers Undo for five seconds', async () => {
    await openSale(await createLedgerWithSale());
    const showToast = jest.spyOn(Toast, 'show');

    await closeSheetWith('delete');

    expect(showToast.mock.lastCall[0]).toMatchObject({ type: 'undo', visibilityTime: 5000 });
  });

  it('warns before it is deleted from a bill', async () => {
    const ledger = await createLedgerWithSale();
    await ledger.services.bills.issueBill(ledger.buyer.id, { fromDate: TODAY, toDate: TODAY });
    await openSale(ledger);

    // Not awaited: the handler's promise stays pending until the question is answered.
    fireEvent.press(await screen.findByTestId('delete'));

    expect(await screen.findByText(/^Bill B-2027-0001 will be marked outdated/)).toBeOnTheScreen();
  });
});

describe('payment', () => {
  it('leaves ₹500 of ₹900 after a double tap on Save with ₹400', async () => {
    const ledger = await createLedgerWithSale({ quantityCentilitres: 1500 });
    await openSheet(ledger, 'add-payment', { amount: '400' });
    const saveKey = screen.getByTestId('save');

    fireEvent.press(saveKey);
    fireEvent.press(saveKey);
    await waitUntilRemoved('close-sheet');

    await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹500'));
  });

  it('settles the balance with the full due', async () => {
    await openSheet(await createLedgerWithSale(), 'add-payment');

    await pressTestId('full-due');
    await closeSheetWith('save');

    await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹0'));
  });

  it('takes the date of the day sheet that it was opened from', async () => {
    await openFirstCustomer(await createLedgerWithSale({ date: '2027-01-05' }));
    await pressTestId('view-calendar');
    await pressTestId('calendar-day-2027-01-05');

    await pressTestId('day-add-payment');
    await pressTestId('full-due');
    await pressTestId('save');

    expect(await screen.findByText('Received in cash')).toBeOnTheScreen();
  });

  it('shows a UPI QR code for the full due when no amount is typed', async () => {
    const ledger = await createLedgerWithSale();
    await ledger.services.business.saveSettings({ upiId: 'ganeshdairy@example' });
    await openSheet(ledger, 'add-payment');

    await pressTestId('show-qr');

    expect(screen.getByTestId('upi-qr-code')).toBeOnTheScreen();
    expect(screen.getByText('₹150.00')).toBeOnTheScreen();
  });
});

it('charges an adjustment under a recent label', async () => {
  const ledger = await createLedgerWithBuyer();
  const adjustment = buildAdjustment(ledger.buyer, { label: 'Butter', date: '2026-12-31' });
  await ledger.services.adjustments.saveAdjustment(adjustment);
  await openSheet(ledger, 'add-adjustment');

  await pressText('Butter');
  await typeOnKeypad('amount', '50');
  await closeSheetWith('save');

  await waitFor(() => expect(getBalanceFigure()).toHaveTextContent('₹350'));
});
