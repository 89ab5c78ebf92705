import { screen } from '@testing-library/react-native';

import { launchApp, pressTestId, typeOnKeypad } from '../../../../dev/testing/appDriver';
import {
  createLedgerWithAdvance,
  createLedgerWithDecemberSales,
} from '../../../../dev/testing/testBills';
import { buildSale, getReceivablePaise } from '../../../../dev/testing/testLedger';

describe('Bill all', () => {
  /** Bills Ramesh for ₹900 and Sunita for ₹150. */
  async function billAllFromToday() {
    const { platform, services } = await createLedgerWithDecemberSales();
    const customer = await services.customers.addCustomer({ name: 'Sunita' });
    await services.milkEntries.saveEntry(buildSale(customer, { date: '2026-12-05' }));
    const app = await launchApp(platform);
    await pressTestId('unbilled-notice');
    await pressTestId('issue-bills');
    await pressTestId('dialog-confirm');
    return { app, platform };
  }

  it('makes every bill in three taps from Today', async () => {
    await billAllFromToday();

    expect(await screen.findByTestId('send-progress')).toHaveTextContent('0 of 2 sent · 0 paid');
    expect(screen.getByTestId('due-total-buyer')).toHaveTextContent('₹1,050');
  });

  it('sends a bill in one tap', async () => {
    const { platform } = await billAllFromToday();

    await pressTestId('send-next');
    await screen.findByText('Send to Sunita');

    expect(platform.outputs.sharedTexts).toEqual([
      'Namaste Ramesh,\n\nMilk bill · B-2027-0001\n1 – 31 December 2026\n\n' +
        'Previous balance: ₹0.00\nMilk · 15 L: + ₹900.00\n\nAmount due: ₹900.00\n\n' +
        'Thank you.\nShree Ganesh Dairy',
    ]);
  });

  it('resumes from Today at the next customer after a relaunch', async () => {
    const { app, platform } = await billAllFromToday();
    await pressTestId('send-next');
    await screen.findByText('Send to Sunita');
    app.unmount();

    await launchApp(platform);
    await pressTestId('unsent-notice');

    expect(await screen.findByText('Send to Sunita')).toBeOnTheScreen();
  });
});

describe('payout', () => {
  async function typeRecovery(platform, characters) {
    await launchApp(platform);
    await pressTestId('tab-customers');
    await pressTestId('open-customer-menu');
    await pressTestId('menu-payout');
    await typeOnKeypad('recovery-1-2026-12-31', characters);
    await pressTestId('key-hide');
  }

  it('pays ₹6,100 of ₹7,100 and leaves ₹19,000 of the advance', async () => {
    const { platform, services, seller } = await createLedgerWithAdvance();
    await typeRecovery(platform, '1000');

    await pressTestId('record-payout');
    expect(await screen.findByText('Pay ₹6,100 to 1 farmer?')).toBeOnTheScreen();
    await pressTestId('dialog-cash');
    await screen.findByText('Payments and statements saved');

    expect(await getReceivablePaise(services, seller)).toBe(1_900_000);
    expect(screen.queryAllByTestId('record-payout')).toHaveLength(0);
  });

  it('disables Pay while the recovery exceeds the milk', async () => {
    const { platform } = await createLedgerWithAdvance();

    await typeRecovery(platform, '7101');

    expect(screen.getByText('Recover at most ₹7,100')).toBeOnTheScreen();
    expect(screen.getByTestId('record-payout')).toBeDisabled();
  });
});
