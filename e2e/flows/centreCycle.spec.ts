import { expect, type Page } from '@playwright/test';

import { findTestId, findText, pressKeys, test, typeOnKeypad } from '../support/app';
import {
  addCharge,
  clickTestIds,
  exportDeleteAndRestore,
  resumeAppAt,
  startOnboarding,
  submitForm,
} from '../support/businessCycle';
import { pickFile } from '../support/device';

// Expected amounts in rupees, for the cycle of 1 to 10 January.
//
//             9 Jan, morning        10 Jan, evening  Milk      Deducted       Paid
//  27 Baban   60 × 71               40 × 71          7,100.00  1,000 advance  6,100.00
//   8 Savita  7.25 × 33.25          6 × 35             451.06    150 feed       301.06
// 114 Maruti  5 × 36.40 + 4.5 × 68                     488.00                   488.00
//             4,989.06              3,050.00                                  6,889.06

const FARMERS_CSV = `Code,Name,Milk
27,Baban More,Buffalo
8,Savita Jadhav,Cow
114,Maruti Shirke,Both`;

const RATE_CHART_CSV = `Milk,Fat,SNF,Rate
Cow,3.5,8.0,32
Cow,3.5,8.5,33.25
Cow,4.0,8.0,35
Cow,4.0,8.5,36.40
Buffalo,6.0,8.5,66
Buffalo,6.0,9.0,68
Buffalo,6.5,8.5,71
Buffalo,6.5,9.0,73`;

const MORNING_ENTRIES = [
  { number: '27', litres: '60', fat: '6.5', snf: '8.5', expectedAmount: '₹4,260' },
  // Fat 3.8 takes the rate of 3.5.
  { number: '8', litres: '7.25', fat: '3.8', snf: '8.5', expectedAmount: '₹241.06' },
  // The queue takes this farmer's cow milk first, then their buffalo milk.
  { number: '114', litres: '5', fat: '4', snf: '8.5', expectedAmount: '₹182' },
  { number: '114', litres: '4.5', fat: '6.2', snf: '9', expectedAmount: '₹306' },
];

const EVENING_ENTRIES = [
  { number: '8', litres: '6', fat: '4', snf: '8', expectedAmount: '₹210' },
  { number: '27', litres: '40', fat: '6.5', snf: '8.5', expectedAmount: '₹2,840' },
];

async function setUpCentre(page: Page) {
  await startOnboarding(page, 'Sahyadri Milk Centre', '2026-12-30T10:00');
  await findTestId(page, 'isBuying').click();
  await findTestId(page, 'buyPricingMode').selectOption('chart');
  await findTestId(page, 'onboarding-finish').click();

  await clickTestIds(page, 'tab-customers', 'import-customers');
  await pickFile(page, 'choose-file', 'customers.csv', FARMERS_CSV);
  await submitForm(page, 'confirm-import');

  await clickTestIds(page, 'tab-today', 'missing-chart-notice');
  await pickFile(page, 'import-chart', 'chart.csv', RATE_CHART_CSV);
  await submitForm(page, 'save-chart');
  await findTestId(page, 'back').click();
}

async function payAdvance(page: Page) {
  await clickTestIds(page, 'tab-customers', 'customer-27', 'add-payment');
  await pressKeys(page, '20000');
  await submitForm(page);
  await clickTestIds(page, 'back', 'tab-today');
}

async function collectMilk(page: Page, entries: typeof MORNING_ENTRIES, expectedTotal: string) {
  await findTestId(page, 'open-queue').click();
  for (const { number, litres, fat, snf, expectedAmount } of entries) {
    for (const fieldText of [number, litres, fat]) {
      await pressKeys(page, fieldText);
      await findTestId(page, 'key-next').click();
    }
    await pressKeys(page, snf);
    await findTestId(page, 'save').click();
    await expect(findText(page, `${litres} L · ${expectedAmount}`)).toBeVisible();
  }
  await expect(findTestId(page, 'queue-amount')).toHaveText(expectedTotal);
  await findTestId(page, 'back').click();
}

async function payFarmers(page: Page) {
  await findTestId(page, 'payout-notice').click();
  await typeOnKeypad(page, 'recovery-27-2027-01-10', '1000');
  await findTestId(page, 'record-payout').click();
  await expect(findText(page, 'Pay ₹6,889.06 to 3 farmers?')).toBeVisible();
  await findTestId(page, 'dialog-cash').click();
  await expect(findTestId(page, 'send-statements')).toBeVisible();
  await findTestId(page, 'back').click();
}

async function expectClosingFigures(page: Page) {
  await findTestId(page, 'tab-today').click();
  await expect(findTestId(page, 'today-paid')).toHaveText('₹6,889.06');
  await expect(findTestId(page, 'visit-27')).toHaveText(/Baban More.*₹19,000Advance$/);
  await expect(findTestId(page, 'visit-8')).toHaveText(/Savita Jadhav.*₹0Settled$/);
  await expect(findTestId(page, 'visit-114')).toHaveText(/Maruti Shirke.*₹0Settled$/);
  await expect(findTestId(page, /^(payout|missing-chart)-notice$/)).toBeHidden();

  await clickTestIds(page, 'tab-reports', 'reports-payout');
  await expect(findTestId(page, 'payout-8')).toContainText('₹301.06Paid');
  await expect(findTestId(page, 'payout-114')).toContainText('₹488.00Paid');

  await findTestId(page, 'payout-27').click();
  await expect(findTestId(page, 'bill-total')).toHaveText('₹6,100.00');
  await expect(page.getByTestId('amount-line').filter({ visible: true })).toContainText([
    'Buffalo · 100 L₹7,100.00',
    'Advance recovered−₹1,000.00',
    'Advance remaining₹19,000.00',
  ]);
  await clickTestIds(page, 'back', 'back');
}

test('a centre goes from a fresh install to a payout, and restores the same figures', async ({
  page,
}) => {
  await setUpCentre(page);
  await payAdvance(page);

  await resumeAppAt(page, '2027-01-09T06:00');
  await collectMilk(page, MORNING_ENTRIES, '₹4,989.06');
  await resumeAppAt(page, '2027-01-10T18:00');
  await collectMilk(page, EVENING_ENTRIES, '₹3,050');
  await addCharge(page, 8, '150');

  await resumeAppAt(page, '2027-01-11T09:00');
  await payFarmers(page);
  await expectClosingFigures(page);

  await exportDeleteAndRestore(page);
  await expectClosingFigures(page);
});
