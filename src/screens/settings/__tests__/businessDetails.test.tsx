import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  pressTestId,
  waitUntilRemoved,
} from '../../../../dev/testing/appDriver';
import { createTestLedger } from '../../../../dev/testing/testLedger';

async function openBusinessDetails() {
  const ledger = await createTestLedger();
  await launchApp(ledger.platform);
  await pressTestId('tab-settings');
  await pressTestId('open-business-details');
  return ledger;
}

it('saves a pasted phone number as ten digits', async () => {
  const { services } = await openBusinessDetails();

  await enterText('phone', '+91 90000 00001');
  await pressTestId('save');
  await waitUntilRemoved('save');

  expect(await services.business.openLedger()).toMatchObject({ phone: '9000000001' });
});

it('asks before leaving with unsaved changes', async () => {
  await openBusinessDetails();

  await enterText('name', 'Gokul Dairy');
  await pressTestId('back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('keeps the typed text when the disk is full', async () => {
  const { platform } = await openBusinessDetails();
  platform.database.failStatement(/^UPDATE business/);

  await enterText('name', 'Gokul Dairy');
  await pressTestId('save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByTestId('name')).toHaveDisplayValue('Gokul Dairy');
});
