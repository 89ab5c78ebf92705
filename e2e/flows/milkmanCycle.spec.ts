import { expect, type Page } from '@playwright/test';

import { findTestId, findText, test, typeOnKeypad } from '../support/app';
import {
  addCharge,
  clickTestIds,
  exportDeleteAndRestore,
  resumeAppAt,
  startOnboarding,
  submitForm,
} from '../support/businessCycle';
import { pickFile } from '../support/device';
import { readQrCode } from '../support/qrCode';

// Expected amounts in rupees. Cow milk rises by ₹3 on 31 December, and Imran's custom rate with it.
//
//                  Opening  29 Dec        30 Dec        31 Dec        Ghee  Bill
// Ramesh, cow          250  1.5 × 60      away          1.5 × 63              434.50
// Sunita, buffalo           0.75 × 74.50  0.75 × 74.50  0.75 × 74.50   325    492.64
// Imran, cow          −100  3 × 58        2 × 58        2 × 61                312.00
//                                                                           1,239.14
// Each of Sunita's entries rounds from 55.875 to 55.88. Cow milk totals 596.50, and buffalo 167.64.

const CUSTOMERS_CSV = `Name,Milk,Qty,Rate,Balance
सुनीता जोशी,Buffalo,750 ml,,
Imran Shaikh,Cow,2,58,-100`;

async function setUpPrices(page: Page) {
  await startOnboarding(page, 'Gokul Dairy', '2026-12-29T06:00');
  await typeOnKeypad(page, 'sellRate', '60');
  await clickTestIds(page, 'onboarding-finish', 'tab-settings', 'open-prices', 'hasMilkTypes');
  await typeOnKeypad(page, 'buffalo.sellRate', '74.5');
  await submitForm(page);
}

async function addCustomers(page: Page) {
  await clickTestIds(page, 'tab-today', 'add-first-customer');
  await findTestId(page, 'name').fill('Ramesh Patil');
  await findTestId(page, 'more-details').click();
  await typeOnKeypad(page, 'openingBalance', '250');
  await submitForm(page);

  await clickTestIds(page, 'tab-customers', 'open-customer-menu', 'menu-import');
  await pickFile(page, 'choose-file', 'customers.csv', CUSTOMERS_CSV);
  await submitForm(page, 'confirm-import');
}

/** A new away period defaults to tomorrow. */
async function scheduleFirstCustomer(page: Page) {
  await clickTestIds(page, 'customer-1', 'open-schedule', 'add-away');
  await submitForm(page, 'save-away');
  await typeOnKeypad(page, 'slots.0.quantity', '1.5');
  await submitForm(page, 'save-schedule');
  await clickTestIds(page, 'back', 'tab-today');
}

async function recordRoundWithExtraLitre(page: Page) {
  await findTestId(page, 'open-bulk-entry').click();
  await typeOnKeypad(page, 'quantity-3-cow', '3');
  await submitForm(page, 'save-all');
  await expect(findTestId(page, 'today-sold')).toHaveText('5.25 L');
}

async function recordUsualRound(page: Page, time: string, expectedLitres: string) {
  await resumeAppAt(page, time);
  await expect(findText(page, `This round needs ${expectedLitres}`)).toBeVisible();
  await findTestId(page, 'open-bulk-entry').click();
  await submitForm(page, 'save-all');
  await expect(findTestId(page, 'today-sold')).toHaveText(expectedLitres);
}

async function raisePriceAndCustomRates(page: Page) {
  await clickTestIds(page, 'tab-settings', 'open-prices');
  await typeOnKeypad(page, 'sellRate', '63');
  await clickTestIds(page, 'save', 'dialog-move', 'tab-today');
}

async function billAllCustomers(page: Page) {
  await resumeAppAt(page, '2027-01-01T09:00');
  await clickTestIds(page, 'unbilled-notice', 'issue-bills', 'dialog-confirm');
  await expect(findTestId(page, 'bill-B-2027-0001')).toHaveText(/Imran Shaikh.*₹312Unpaid$/);
  await expect(findTestId(page, 'due-total-buyer')).toHaveText('₹1,239.14');
}

async function receiveUpiPayment(page: Page) {
  await findTestId(page, 'add-upi-id').click();
  await findTestId(page, 'upiId').fill('gokul@example');
  await submitForm(page);

  await clickTestIds(page, 'bill-B-2027-0002', 'pay-bill', 'show-qr');
  await expect
    .poll(() => readQrCode(page.getByRole('dialog').getByTestId('upi-qr-code')))
    .toBe('upi://pay?pa=gokul@example&pn=Gokul%20Dairy&am=434.50&cu=INR');
  await findTestId(page, 'close-qr').click();
  await submitForm(page);

  await expect(findTestId(page, 'bill-total')).toHaveText('₹0.00');
  await clickTestIds(page, 'back', 'back');
}

async function expectClosingFigures(page: Page) {
  await findTestId(page, 'tab-today').click();
  await expect(findTestId(page, 'today-received')).toHaveText('₹434.50');
  await expect(findTestId(page, 'visit-1')).toHaveText(/Ramesh Patil1\.5 L to give₹0Settled$/);
  await expect(findTestId(page, 'visit-2')).toHaveText(/सुनीता जोशी.*₹492\.64You will get$/);
  await expect(findTestId(page, 'visit-3')).toHaveText(/Imran Shaikh.*₹312You will get$/);

  await clickTestIds(page, 'open-history', 'history-type-bill');
  await expect(findTestId(page, 'bill-B-2027-0001')).toHaveText(/₹312Unpaid$/);
  await expect(findTestId(page, 'bill-B-2027-0002')).toHaveText(/₹434\.50Paid$/);
  await expect(findTestId(page, 'bill-B-2027-0003')).toHaveText(/₹492\.64Unpaid$/);

  await clickTestIds(page, 'back', 'tab-reports', 'previous-month');
  await expect(page.getByText('Milk sold · Cow10 L₹596.50')).toBeVisible();
  await expect(page.getByText('Milk sold · Buffalo2.25 L₹167.64')).toBeVisible();
}

test('a milkman goes from a fresh install to a paid bill, and restores the same figures', async ({
  page,
}) => {
  await setUpPrices(page);
  await addCustomers(page);
  await scheduleFirstCustomer(page);

  await recordRoundWithExtraLitre(page);
  await recordUsualRound(page, '2026-12-30T06:00', '2.75 L');
  await addCharge(page, 2, '325');
  await raisePriceAndCustomRates(page);
  await recordUsualRound(page, '2026-12-31T06:00', '4.25 L');

  await billAllCustomers(page);
  await receiveUpiPayment(page);
  await expectClosingFigures(page);

  await exportDeleteAndRestore(page);
  await page.reload();
  await expectClosingFigures(page);
});
