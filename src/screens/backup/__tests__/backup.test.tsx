import { screen, waitFor } from '@testing-library/react-native';

import { enterText, launchApp, pressTestId } from '../../../../dev/testing/appDriver';
import { openSetting, setOnline, submitForm } from '../../../../dev/testing/appSteps';
import { createCompleteLedger } from '../../../../dev/testing/completeLedger';
import {
  createLedgerWithHistory,
  createNewPhone,
  createPhoneWithDatabaseFile,
  dumpLedger,
  getReceivablesByName,
  NOT_SQLITE_BYTES,
  readFixture,
  signInToCloud,
} from '../../../../dev/testing/testBackups';
import { createTestLedger } from '../../../../dev/testing/testLedger';

async function addRecord(openButtonId, fieldId, text) {
  await pressTestId(openButtonId);
  await enterText(fieldId, text);
  await submitForm();
}

async function confirmDeletion() {
  await pressTestId('delete-data');
  await pressTestId('dialog-confirm');
}

async function restorePickedFile({ platform }, fileContent) {
  platform.queuePickedFile('backup.json', fileContent);
  await pressTestId('restore-file');
  await pressTestId('confirm-restore');
  await screen.findByTestId('today-date');
}

it('acceptance check 9: records save offline, and cloud backup needs internet', async () => {
  const ledger = await createTestLedger();
  ledger.platform.network.setOnline(false);
  await launchApp(ledger.platform);

  await addRecord('add-first-customer', 'name', 'Ramesh');
  await pressTestId('tab-customers');
  await pressTestId('customer-1');
  await addRecord('add-milk', 'quantity', '2.5');
  await addRecord('add-payment', 'amount', '100');
  await pressTestId('back');
  await pressTestId('tab-settings');
  await pressTestId('open-backup');

  expect(await screen.findByTestId('cloud-failure')).toHaveTextContent(/Needs internet/);
  expect(await getReceivablesByName(ledger)).toEqual({ Ramesh: 5000 });
});

it('acceptance check 10: export, delete and restore give the same counts and balances', async () => {
  const ledger = await createCompleteLedger();
  const expectedRows = await dumpLedger(ledger);
  await openSetting(ledger, 'backup');

  await pressTestId('export-save');
  await screen.findByText('Backup file saved');
  await pressTestId('back');
  await pressTestId('open-delete-data');
  await confirmDeletion();
  await pressTestId('onboarding-restore');
  await restorePickedFile(ledger, ledger.platform.outputs.savedFiles[0].text);
  await pressTestId('tab-customers');

  expect(await screen.findByTestId('customer-1')).toHaveTextContent(/रमेश.*₹250/);
  expect(screen.getByTestId('customer-2')).toHaveTextContent(/Baban.*₹300/);
  expect(await dumpLedger(ledger)).toEqual(expectedRows);
});

describe('restore', () => {
  it('fills an empty Today', async () => {
    const ledger = await createTestLedger();
    await launchApp(ledger.platform);

    await pressTestId('today-restore');
    await restorePickedFile(ledger, readFixture('backup-v1.json'));

    expect(await screen.findByText('रमेश')).toBeOnTheScreen();
  });

  it('applies the language of the backup over the one chosen in onboarding', async () => {
    const phone = createNewPhone();
    await launchApp(phone.platform);
    await pressTestId('language-hi');

    await pressTestId('onboarding-restore');
    await restorePickedFile(phone, readFixture('backup-v1.json'));

    expect(screen.getByTestId('tab-settings')).toHaveTextContent(/Settings/);
  });

  it('says to update the app for a newer backup', async () => {
    const ledger = await createTestLedger();
    await launchApp(ledger.platform);
    ledger.platform.queuePickedFile('backup.json', '{"app":"doodh-bahi","schemaVersion":2}');

    await pressTestId('today-restore');
    await pressTestId('restore-file');

    expect(await screen.findByTestId('restore-failure')).toHaveTextContent(/Update the app first/);
  });
});

describe('database failure screen', () => {
  it('opens the ledger on Retry', async () => {
    const { platform } = createPhoneWithDatabaseFile(readFixture('ledger-v1.db'));
    const openDatabase = jest
      .spyOn(platform.database, 'openDatabase')
      .mockRejectedValue(new Error('I/O error'));
    await launchApp(platform);
    await screen.findByTestId('database-failure');

    openDatabase.mockRestore();
    await pressTestId('retry');

    expect(await screen.findByText('रमेश')).toBeOnTheScreen();
  });

  it('restores a backup over a damaged file', async () => {
    const phone = createPhoneWithDatabaseFile(NOT_SQLITE_BYTES);
    await launchApp(phone.platform);

    await pressTestId('restore-backup');
    await restorePickedFile(phone, readFixture('backup-v1.json'));

    expect(await screen.findByText('रमेश')).toBeOnTheScreen();
  });
});

describe('cloud backup', () => {
  it('shows both counts instead of replacing another ledger’s backup', async () => {
    const { services, cloudStorage } = await signInToCloud(await createLedgerWithHistory(3));
    await services.cloudBackup.uploadBackup();
    await openSetting(await signInToCloud(await createTestLedger(), cloudStorage), 'backup');

    await pressTestId('cloud-back-up');

    expect(
      await screen.findByLabelText('Milk entries: 3 in the backup, 0 on this phone'),
    ).toBeOnTheScreen();
    expect(cloudStorage.revisions).toHaveLength(1);
  });

  it('resumes an interrupted upload on reconnection', async () => {
    const ledger = await signInToCloud(await createTestLedger());
    await openSetting(ledger, 'backup');
    await screen.findByTestId('cloud-back-up');
    jest
      .spyOn(ledger.platform, 'fetch')
      .mockRejectedValueOnce(new TypeError('Network request failed'));
    await pressTestId('cloud-back-up');
    await screen.findByText('Needs internet');

    await setOnline(ledger.platform, false);
    await setOnline(ledger.platform, true);

    expect(await screen.findByText('Backed up to the cloud')).toBeOnTheScreen();
  });

  it('runs by itself after launch for a premium owner', async () => {
    const { platform, cloudStorage } = await signInToCloud(await createLedgerWithHistory(1));

    await launchApp(platform);

    await waitFor(() => expect(cloudStorage.revisions).toHaveLength(1));
  });
});

it('finishes an offline account deletion on reconnection', async () => {
  const ledger = await signInToCloud(await createTestLedger());
  ledger.platform.network.setOnline(false);
  await openSetting(ledger, 'delete-data');
  await confirmDeletion();
  await screen.findByText('Your account is not deleted yet');

  await setOnline(ledger.platform, true);

  expect(await screen.findByText('Your account and cloud backups are deleted')).toBeOnTheScreen();
});
