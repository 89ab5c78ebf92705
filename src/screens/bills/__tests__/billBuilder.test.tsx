import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressTestId, selectPickerOption } from '../../../../dev/testing/appDriver';
import { openFirstCustomer, submitForm } from '../../../../dev/testing/appSteps';
import {
  createLedgerWithBill,
  createLedgerWithDecemberSales,
  DECEMBER,
  extractText,
} from '../../../../dev/testing/testBills';
import {
  buildPayment,
  buildSale,
  createLedgerWithBuyer,
  getReceivablePaise,
  TODAY,
} from '../../../../dev/testing/testLedger';

async function openCustomerAction(platform, actionTestId) {
  await openFirstCustomer({ platform });
  await pressTestId(actionTestId);
}

async function waitForOutput(outputs) {
  await waitFor(() => expect(outputs).toHaveLength(1));
  return outputs[0];
}

it.each([
  ['in the period', '2026-12-20'],
  ['today', TODAY],
])('acceptance check 6: bills ₹500 after ₹400 dated %s', async (_description, date) => {
  const { platform, services, buyer } = await createLedgerWithDecemberSales();
  await services.payments.savePayment(buildPayment(buyer, { date }));

  await openCustomerAction(platform, 'make-bill');
  await pressTestId('download-bill');
  const savedFile = await waitForOutput(platform.outputs.savedFiles);
  await pressTestId('share-bill');
  await screen.findByText(/^Sent:/);

  expect(screen.getByTestId('bill-total')).toHaveTextContent('₹500.00');
  expect(extractText(savedFile.text)).toContain('Amount due ₹500.00');
  expect(platform.outputs.sharedFiles).toEqual([savedFile]);
});

it('acceptance check 7: warns before a billed entry is edited, and outdates the bill', async () => {
  const { platform } = await createLedgerWithBill();
  await openCustomerAction(platform, 'make-bill');

  await pressTestId('bill-entry-2026-12-05-morning');
  await enterText('quantity', '6');
  await pressTestId('key-hide');
  await pressTestId('save');
  expect(await screen.findByText(/B-2027-0001.*outdated/)).toBeOnTheScreen();
  await pressTestId('dialog-confirm');

  expect(await screen.findByText('Outdated')).toBeOnTheScreen();
  expect(screen.queryByTestId('share-bill')).toBeNull();
});

it('shows ₹24.24 for three entries of ₹8.08 on the screen, PDF and message', async () => {
  const { platform, services, buyer } = await createLedgerWithBuyer({ sellRatePaise: 3230 });
  for (const date of ['2026-12-01', '2026-12-02', '2026-12-03']) {
    await services.milkEntries.saveEntry(buildSale(buyer, { date, quantityCentilitres: 25 }));
  }

  await openCustomerAction(platform, 'make-bill');
  await pressTestId('download-bill');
  await pressTestId('send-bill-text');
  await pressTestId('send-share');
  await screen.findByText(/^Sent:/);

  expect(screen.getByTestId('bill-total')).toHaveTextContent('₹24.24');
  expect(extractText(platform.outputs.savedFiles[0].text)).toContain('Amount due ₹24.24');
  expect(platform.outputs.sharedTexts[0]).toContain('Amount due: ₹24.24');
});

it('shows no message when the save dialog is cancelled', async () => {
  const { platform } = await createLedgerWithDecemberSales();
  platform.documents.saveFile = async () => 'cancelled';
  await openCustomerAction(platform, 'make-bill');

  await pressTestId('download-bill');
  await screen.findByText('Unpaid');
  await waitFor(() => expect(screen.getByTestId('share-bill')).toBeEnabled());

  expect(screen.queryByText(/PDF saved|could not/)).toBeNull();
});

it('keeps the bill when its PDF fails, and shares it on Retry', async () => {
  const { platform, services, buyer } = await createLedgerWithDecemberSales();
  jest.spyOn(platform.pdf, 'renderPdf').mockRejectedValueOnce(new Error('PDF_CONVERSION_TIMEOUT'));
  await openCustomerAction(platform, 'make-bill');

  await pressTestId('share-bill');
  await screen.findByText('The PDF could not be made');
  expect(await services.bills.listCustomerBills(buyer.id, '2026-12')).toHaveLength(1);
  await pressTestId('dialog-confirm');
  await screen.findByText(/^Sent:/);

  expect(platform.outputs.sharedFiles).toMatchObject([{ fileName: 'B-2027-0001-Ramesh.pdf' }]);
});

it('offers no Save for a period without milk', async () => {
  const { platform } = await createLedgerWithBuyer();

  await openCustomerAction(platform, 'make-bill');

  expect(await screen.findByText('Nothing to bill')).toBeOnTheScreen();
  expect(screen.queryByTestId('save-bill')).toBeNull();
});

it('offers the remaining days of a partly billed month', async () => {
  const { platform, services, buyer } = await createLedgerWithDecemberSales();
  await services.bills.issueBill(buyer.id, { ...DECEMBER, toDate: '2026-12-10' });
  await openCustomerAction(platform, 'make-bill');

  await pressTestId('bill-remaining-days');
  await pressTestId('save-bill');

  expect(await screen.findByText('Bill B-2027-0002 saved')).toBeOnTheScreen();
  expect(screen.getByText('11 – 31 December 2026')).toBeOnTheScreen();
});

it('opens the payment sheet with the bill’s due, not the balance', async () => {
  const { platform, services, buyer } = await createLedgerWithBill();
  await services.milkEntries.saveEntry(buildSale(buyer));
  await openCustomerAction(platform, 'make-bill');

  await pressTestId('pay-bill');

  expect(await screen.findByTestId('amount')).toHaveDisplayValue('900');
});

it('settles a buyer’s bill after the buyer has become a seller', async () => {
  const { platform, services, buyer } = await createLedgerWithBill();
  await services.customers.updateCustomer(buyer.id, { type: 'seller' });
  await openCustomerAction(platform, 'make-bill');

  await pressTestId('pay-bill');
  await submitForm();

  expect(await getReceivablePaise(services, buyer)).toBe(0);
});

it('shares a bill in Hindi while the app stays in English', async () => {
  const { platform } = await createLedgerWithBill();
  await openCustomerAction(platform, 'make-bill');

  await selectPickerOption('bill-language', 'हिन्दी');
  await pressTestId('share-bill');

  expect(await screen.findByText(/^Sent:/)).toBeOnTheScreen();
  expect(extractText(platform.outputs.sharedFiles[0].text)).toContain('बाकी रकम ₹900.00');
});

describe('a reminder', () => {
  it('opens in WhatsApp with the due and the UPI ID', async () => {
    const { platform, services, buyer } = await createLedgerWithDecemberSales();
    await services.business.saveSettings({ upiId: 'ganesh@example' });
    await services.customers.updateCustomer(buyer.id, { phone: '9000000001' });
    await openCustomerAction(platform, 'remind');

    await pressTestId('send-whatsapp');

    expect(decodeURIComponent(await waitForOutput(platform.outputs.openedUrls))).toBe(
      'https://wa.me/919000000001?text=Namaste Ramesh,\n\n' +
        'Your milk balance up to 8 Jan 2027 is ₹900.00. Please pay when convenient.\n' +
        'UPI ID: ganesh@example\n\nThank you.\nShree Ganesh Dairy',
    );
  });

  it('is in the customer’s language', async () => {
    const { platform, services, buyer } = await createLedgerWithDecemberSales();
    await services.customers.updateCustomer(buyer.id, { language: 'hi' });
    await openCustomerAction(platform, 'remind');

    await pressTestId('send-share');

    expect(await waitForOutput(platform.outputs.sharedTexts)).toContain('₹900.00 बाकी हैं');
  });
});
