import { screen, waitFor } from '@testing-library/react-native';

import { pressTestId, waitUntilRemoved } from '../../../../dev/testing/appDriver';
import { openTab } from '../../../../dev/testing/appSteps';
import { createTestLedger } from '../../../../dev/testing/testLedger';

async function openImport(ledger) {
  await openTab(ledger, 'customers');
  await pressTestId('import-customers');
}

async function chooseFile(ledger, content) {
  await openImport(ledger);
  ledger.platform.queuePickedFile('customers.csv', content);
  await pressTestId('choose-file');
}

it('names a bad row and a duplicate in the preview', async () => {
  await chooseFile(await createTestLedger(), 'Name,Shift\nAnil,AM\nBaban,Noon\nanil,PM');

  expect(await screen.findByTestId('import-row-3')).toHaveTextContent(
    /Row 3 · BabanShift “Noon”: Write “Morning”, “Evening” or “Both”/,
  );
  expect(screen.getByTestId('import-row-4')).toHaveTextContent(/Row 2 has the same name/);
});

it('adds only the selected rows', async () => {
  const ledger = await createTestLedger();
  await chooseFile(ledger, 'Name,Code\nAnil,1\nAnil,2\nAnil,3\nBaban,4');

  await pressTestId('import-row-4');
  await pressTestId('import-row-5');
  await pressTestId('confirm-import');
  await waitUntilRemoved('confirm-import');

  const customers = await ledger.services.customers.listCustomers();
  expect(customers.map(customer => customer.number)).toEqual([1, 3]);
});

it('says why a file is refused', async () => {
  await chooseFile(await createTestLedger(), 'Fat,Rate\n3.5,32');

  expect(await screen.findByText(/^No column of names was found/)).toBeOnTheScreen();
});

it('shares a sample file that Excel reads as UTF-8', async () => {
  const ledger = await createTestLedger();
  await openImport(ledger);

  await pressTestId('share-sample');

  await waitFor(() =>
    expect(ledger.platform.outputs.sharedFiles).toMatchObject([
      { fileName: 'Customers.csv', text: expect.stringMatching(/^\uFEFFName,Phone,Balance/) },
    ]),
  );
});
