import { screen, waitFor, within } from '@testing-library/react-native';

import {
  launchApp,
  pressTestId,
  typeOnKeypad,
  waitUntilRemoved,
} from '../../../../dev/testing/appDriver';
import { buildPayment, buildSale, createLedgerWithBuyer } from '../../../../dev/testing/testLedger';

async function openReports() {
  const { platform, services, buyer } = await createLedgerWithBuyer();
  const otherBuyer = await services.customers.addCustomer({ name: 'Sunita' });
  const sale = buildSale(buyer, { date: '2027-01-01' });
  await services.milkEntries.saveEntry(sale);
  await services.milkEntries.saveEntry(buildSale(otherBuyer, { quantityCentilitres: 1000 }));
  await services.payments.savePayment(buildPayment(otherBuyer, { date: '2027-01-05' }));
  await launchApp(platform);
  await pressTestId('tab-reports');
  return { platform, sale };
}

describe('Reports', () => {
  it('shows a day’s litres when its bar is tapped', async () => {
    await openReports();

    await pressTestId('milk-chart-bar-0');

    expect(within(screen.getByTestId('milk-chart')).getByText('2.5 L')).toBeOnTheScreen();
  });

  it('describes each bar for screen readers', async () => {
    await openReports();

    expect(await screen.findByLabelText('8 Jan 2027 · Milk sold 10 L')).toBeOnTheScreen();
  });

  it('says that a month without entries has no data', async () => {
    await openReports();

    await pressTestId('previous-month');

    expect(await screen.findByText('No data this month')).toBeOnTheScreen();
  });

  it('ranks the largest due first, with its last payment', async () => {
    await openReports();

    expect(await screen.findByTestId('due-1')).toHaveTextContent(/Sunita.*3 days ago.*₹200/);
  });

  it('includes an entry that was saved while another tab was open', async () => {
    await openReports();
    await screen.findByTestId('milk-chart');
    await pressTestId('tab-today');
    await pressTestId('visit-1');
    await typeOnKeypad('quantity', '3');
    await pressTestId('save');
    await waitUntilRemoved('save');

    await pressTestId('tab-reports');

    expect(await screen.findByLabelText('8 Jan 2027 · Milk sold 13 L')).toBeOnTheScreen();
  });

  it('shares the register under the month’s name', async () => {
    const { platform } = await openReports();

    await pressTestId('export-csv');
    await pressTestId('share-csv');

    await waitFor(() =>
      expect(platform.outputs.sharedFiles).toMatchObject([{ fileName: 'Register-2027-01.csv' }]),
    );
  });
});

describe('History', () => {
  it('opens a tapped entry for editing', async () => {
    const { sale } = await openReports();
    await pressTestId('reports-history');

    await pressTestId(`record-${sale.id}`);

    expect(await screen.findByTestId('quantity')).toHaveDisplayValue('2.5');
  });

  it('lists only the chosen customer', async () => {
    const { sale } = await openReports();
    await pressTestId('reports-history');

    await pressTestId('history-customer');
    await pressTestId('history-customer-2');
    await waitUntilRemoved(`record-${sale.id}`);

    expect(await screen.findAllByTestId(/^record-/)).toHaveLength(2);
  });
});
