import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  pressTestId,
  selectPickerOption,
  typeOnKeypad,
} from '../../../../dev/testing/appDriver';
import { openFirstCustomer, openTab, submitForm } from '../../../../dev/testing/appSteps';
import {
  buildPayment,
  buildSale,
  createLedgerWithBuyer,
  createTestLedger,
} from '../../../../dev/testing/testLedger';
import { createTestPlatform } from '../../../../dev/testing/testPlatform';

async function openNewCustomerForm(ledger) {
  await openTab(ledger, 'customers');
  await pressTestId('add-customer');
}

async function openEditForm(ledger) {
  await openFirstCustomer(ledger);
  await pressTestId('edit-customer');
}

it('acceptance check 1: the first buyer is on the Morning route with a balance of ₹0', async () => {
  await launchApp(createTestPlatform());
  await pressTestId('onboarding-next');
  await enterText('businessName', 'Shree Ganesh Dairy');
  await pressTestId('onboarding-next');
  await typeOnKeypad('sellRate', '60');
  await pressTestId('onboarding-finish');

  await pressTestId('add-first-customer');
  await enterText('name', 'Ramesh');
  await submitForm();

  expect(await screen.findByTestId('today-route')).toHaveTextContent(/Morning/);
  expect(screen.getByTestId('round-progress')).toHaveTextContent(/1 customer/);
  expect(screen.getByTestId(/^visit-/)).toHaveTextContent(/Ramesh.*₹0Settled/);
});

describe('customer list', () => {
  it('says so when a search matches nobody', async () => {
    await openTab(await createLedgerWithBuyer(), 'customers');

    await enterText('search', 'Sunita');

    expect(await screen.findByText('No customer found')).toBeOnTheScreen();
  });
});

describe('customer form', () => {
  it('keeps the type and route after Save and add another', async () => {
    const ledger = await createTestLedger();
    const route = await ledger.services.routes.addRoute({ name: 'Wadgaon', shift: 'morning' });
    await openNewCustomerForm(ledger);
    await enterText('name', 'Baban');
    await enterText('phone', '9000000001');
    await pressTestId('type-seller');
    await selectPickerOption('morningRoute', 'Wadgaon');

    await pressTestId('save-and-add-another');
    await waitFor(() => expect(screen.getByTestId('name')).toHaveDisplayValue(''));
    await enterText('name', 'Dattu');
    await submitForm();

    expect(await ledger.services.customers.listCustomers()).toMatchObject([
      { name: 'Baban' },
      { name: 'Dattu', type: 'seller', morningRouteId: route.id, phone: null },
    ]);
  });

  it('stores the opening balance of a new seller as money to pay', async () => {
    const ledger = await createTestLedger();
    await openNewCustomerForm(ledger);

    await enterText('name', 'Baban');
    await pressTestId('type-seller');
    await pressTestId('more-details');
    await enterText('openingBalance', '1,500');
    await submitForm();

    expect(await screen.findByTestId('customer-1')).toHaveTextContent(/₹1,500You will pay/);
  });

  it('moves no money when the type changes', async () => {
    const ledger = await createTestLedger();
    await ledger.services.customers.addCustomer({ name: 'Anil', openingReceivablePaise: 50_000 });
    await openEditForm(ledger);

    await pressTestId('type-seller');
    await submitForm();

    expect(await ledger.services.customers.listCustomers()).toMatchObject([
      { type: 'seller', receivablePaise: 50_000 },
    ]);
  });

  it('warns of a customer with the same name', async () => {
    await openNewCustomerForm(await createLedgerWithBuyer());

    await enterText('name', ' RAMESH');

    expect(await screen.findByText(/No. 1 already has this name/)).toBeOnTheScreen();
  });

  it('disables Save while the number belongs to another customer', async () => {
    await openNewCustomerForm(await createLedgerWithBuyer());
    await enterText('name', 'Baban');
    await pressTestId('more-details');

    await enterText('number', '1');

    expect(await screen.findByText('Number 1 belongs to Ramesh.')).toBeOnTheScreen();
    expect(screen.getByTestId('save')).toBeDisabled();
  });

  it('saves a custom rate for each kind of milk', async () => {
    const ledger = await createTestLedger();
    await ledger.services.prices.saveDefaults({ hasMilkTypes: true });
    await openNewCustomerForm(ledger);
    await enterText('name', 'Anil');

    await pressTestId('milkTypes-buffalo');
    await pressTestId('more-details');
    await enterText('buffaloRate', '72.50');
    await submitForm();

    const [customer] = await ledger.services.customers.listCustomers();
    expect(customer.milks).toEqual([
      { milkType: 'cow', customRatePaise: null },
      { milkType: 'buffalo', customRatePaise: 7250 },
    ]);
  });

  it('keeps the hidden cow rate while milk types are off', async () => {
    const ledger = await createTestLedger();
    const milks = [{ milkType: 'cow', customRatePaise: 5500 }];
    await ledger.services.customers.addCustomer({ name: 'Anil', milks });
    await openEditForm(ledger);

    await enterText('name', 'Anil Deshmukh');
    await submitForm();

    expect(await ledger.services.customers.listCustomers()).toMatchObject([{ milks }]);
  });

  it('adds no second milk when the rate is changed while milk types are off', async () => {
    const ledger = await createTestLedger();
    const milks = [{ milkType: 'cow', customRatePaise: 5500 }];
    await ledger.services.customers.addCustomer({ name: 'Anil', milks });
    await openEditForm(ledger);

    await enterText('mixedRate', '57');
    await submitForm();

    const [customer] = await ledger.services.customers.listCustomers();
    expect(customer.milks).toEqual([{ milkType: 'cow', customRatePaise: 5700 }]);
  });

  it('keeps the custom rate of a customer who changes from mixed to cow milk', async () => {
    const ledger = await createTestLedger();
    const milks = [{ milkType: 'mixed', customRatePaise: 5500 }];
    await ledger.services.customers.addCustomer({ name: 'Anil', milks });
    await ledger.services.prices.saveDefaults({ hasMilkTypes: true });
    await openEditForm(ledger);

    await pressTestId('milkTypes-cow');
    await pressTestId('milkTypes-mixed');
    await submitForm();

    const [customer] = await ledger.services.customers.listCustomers();
    expect(customer.milks).toEqual([{ milkType: 'cow', customRatePaise: 5500 }]);
  });

  it('saves after a pricing mode hides an invalid custom rate', async () => {
    const ledger = await createLedgerWithBuyer();
    await openEditForm(ledger);
    await enterText('mixedRate', '0');

    await selectPickerOption('pricingMode', 'By fat');
    await submitForm();

    expect(await ledger.services.customers.listCustomers()).toMatchObject([{ pricingMode: 'fat' }]);
  });

  it('returns to the list after deleting a customer', async () => {
    await openEditForm(await createLedgerWithBuyer());
    await enterText('name', 'Unsaved name');

    await pressTestId('delete-customer');
    await pressTestId('dialog-confirm');

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });

  it('offers Archive when records block a delete', async () => {
    const ledger = await createLedgerWithBuyer();
    await ledger.services.payments.savePayment(buildPayment(ledger.buyer));
    await openEditForm(ledger);

    await pressTestId('delete-customer');
    await screen.findByText('Ramesh cannot be deleted');
    await pressTestId('dialog-confirm');

    expect(await screen.findByText(/^Archived: off your routes/)).toBeOnTheScreen();
  });
});

describe('customer detail', () => {
  it('shows the running balance in an earlier month', async () => {
    const ledger = await createLedgerWithBuyer();
    await ledger.services.milkEntries.saveEntry(buildSale(ledger.buyer, { date: '2026-12-31' }));
    await ledger.services.milkEntries.saveEntry(buildSale(ledger.buyer));
    await openFirstCustomer(ledger);

    await pressTestId('previous-month');

    expect(await screen.findByText('Due ₹150')).toBeOnTheScreen();
  });

  it('offers no reminder for a buyer who paid in advance', async () => {
    const ledger = await createLedgerWithBuyer();
    await ledger.services.payments.savePayment(buildPayment(ledger.buyer));

    await openFirstCustomer(ledger);

    expect(await screen.findByTestId('customer-balance-status')).toHaveTextContent('Advance');
    expect(screen.queryByTestId('remind')).toBeNull();
  });

  it('dials the phone number', async () => {
    const ledger = await createTestLedger();
    await ledger.services.customers.addCustomer({ name: 'Anil', phone: '9000000001' });
    await openFirstCustomer(ledger);

    await pressTestId('call-customer');

    expect(ledger.platform.outputs.openedUrls).toEqual(['tel:+919000000001']);
  });

  it('makes an archived customer active again', async () => {
    const ledger = await createLedgerWithBuyer();
    await ledger.services.customers.setCustomerStatus(ledger.buyer.id, 'archived');
    await openTab(ledger, 'customers');
    await pressTestId('filter-archived');
    await pressTestId('customer-1');

    await pressTestId('activate-customer');

    expect(await screen.findByTestId('add-milk')).toBeOnTheScreen();
  });
});
