import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  pressTestId,
  selectPickerOption,
  setAppState,
  waitUntilRemoved,
} from '../../../../dev/testing/appDriver';
import { openFirstCustomer, submitForm } from '../../../../dev/testing/appSteps';
import { buildSale, createLedgerWithBuyer } from '../../../../dev/testing/testLedger';
import { loadRowStates } from '../../../../dev/testing/testRounds';

async function returnToForeground(platform, time) {
  await setAppState('background');
  platform.clock.setTime(time);
  await setAppState('active');
}

async function openSchedule() {
  const ledger = await createLedgerWithBuyer();
  await openFirstCustomer(ledger);
  await pressTestId('open-schedule');
  return ledger;
}

describe('Today', () => {
  it('moves on to the new day on return to the foreground after midnight', async () => {
    const { platform, services, buyer } = await createLedgerWithBuyer();
    await services.milkEntries.saveEntry(buildSale(buyer));
    await launchApp(platform);
    await screen.findByText('2.5 L · ₹150');

    await returnToForeground(platform, '2027-01-09T05:00');

    expect(await screen.findByText('2.5 L to give')).toBeOnTheScreen();
    expect(screen.getByTestId('today-date')).toHaveTextContent(/Saturday, 9 January/);
  });

  it('leaves an earlier date when the next shift begins', async () => {
    const { platform } = await createLedgerWithBuyer();
    await launchApp(platform);
    await pressTestId('today-date');
    await pressTestId('date-2027-01-05');

    await returnToForeground(platform, '2027-01-08T17:00');

    expect(screen.getByTestId('today-date')).toHaveTextContent(/Friday, 8 January/);
  });

  it('reopens on the chosen route after a relaunch', async () => {
    const { platform, services } = await createLedgerWithBuyer();
    const route = await services.routes.addRoute({ name: 'Station Road', shift: 'morning' });
    await services.customers.addCustomer({ name: 'Sunita', morningRouteId: route.id });
    const app = await launchApp(platform);
    await selectPickerOption('today-route', 'Station Road');
    await screen.findByText('Sunita');

    app.unmount();
    await launchApp(platform);

    expect(await screen.findByText('Sunita')).toBeOnTheScreen();
  });

  it("leads back to yesterday's rows that were typed and not saved", async () => {
    const { platform } = await createLedgerWithBuyer();
    await launchApp(platform);
    await pressTestId('open-bulk-entry');
    await enterText('quantity-1-mixed', '3');
    await pressTestId('back');
    await pressTestId('dialog-keep');
    await waitUntilRemoved('save-all');
    await returnToForeground(platform, '2027-01-09T05:00');

    await pressTestId('unsaved-round');

    expect(await screen.findByTestId('quantity-1-mixed')).toHaveDisplayValue('3');
  });
});

describe('delivery schedule', () => {
  it('adds a saved usual quantity to the litres that the round needs', async () => {
    await openSchedule();

    await enterText('slots.0.quantity', '1.5');
    await submitForm('save-schedule');
    await pressTestId('back');
    await pressTestId('tab-today');

    expect(await screen.findByText('This round needs 1.5 L')).toBeOnTheScreen();
  });

  it('saves an away period from tomorrow to the chosen date', async () => {
    const { services } = await openSchedule();

    await pressTestId('add-away');
    await pressTestId('toDate');
    await pressTestId('date-2027-01-12');
    await submitForm('save-away');

    expect(await loadRowStates(services, { date: '2027-01-09' })).toMatchObject([
      { row: { status: 'away', awayToDate: '2027-01-12' } },
    ]);
  });
});
