import { expect, type Page } from '@playwright/test';

import { findTestId, findText, openApp, pressKeys, test } from '../support/app';

async function typeOnKeypad(page: Page, fieldId: string, characters: string) {
  await findTestId(page, fieldId).click();
  await pressKeys(page, characters);
}

/** Sells at ₹60 a litre, and buys at ₹7 a fat point and ₹3 an SNF point. */
async function setUpBusiness(page: Page) {
  await findTestId(page, 'onboarding-next').click();
  await findTestId(page, 'businessName').fill('Gokul Dairy');
  await findTestId(page, 'onboarding-next').click();
  await typeOnKeypad(page, 'sellRate', '60');
  await findTestId(page, 'isBuying').click();
  await findTestId(page, 'buyPricingMode').selectOption('fatSnf');
  await typeOnKeypad(page, 'fatRate', '7');
  await typeOnKeypad(page, 'snfRate', '3');
  await findTestId(page, 'onboarding-finish').click();
}

async function addCustomers(page: Page) {
  await findTestId(page, 'add-first-customer').click();
  for (const buyerName of ['Ramesh Patil', 'सुनीता जोशी', 'Imran Shaikh']) {
    await findTestId(page, 'name').fill(buyerName);
    await findTestId(page, 'save-and-add-another').click();
    await expect(findTestId(page, 'name')).toBeEmpty();
  }
  await findTestId(page, 'name').fill('Baban More');
  await findTestId(page, 'type-seller').click();
  await findTestId(page, 'save').click();
}

/** The third buyer takes no milk. */
async function recordMorningRound(page: Page) {
  await findTestId(page, 'open-bulk-entry').click();
  await typeOnKeypad(page, 'quantity-1-mixed', '2.5');
  await findTestId(page, 'quantity-2-mixed-increase').click();
  await typeOnKeypad(page, 'quantity-4-mixed', '8.25');
  await typeOnKeypad(page, 'fat-4-mixed', '6.5');
  await typeOnKeypad(page, 'snf-4-mixed', '8.5');
  await findTestId(page, 'save-all').click();
}

async function receivePayment(page: Page) {
  await findTestId(page, 'tab-customers').click();
  await findTestId(page, 'customer-1').click();
  await findTestId(page, 'add-payment').click();
  await pressKeys(page, '100');
  await findTestId(page, 'save').click();
  await expect(findText(page, '₹100 received from Ramesh Patil')).toBeVisible();
}

test('a new business finds every balance right after its first round and a restart', async ({
  page,
}) => {
  await openApp(page, { sample: null });
  await setUpBusiness(page);
  await addCustomers(page);
  await recordMorningRound(page);
  await receivePayment(page);

  await page.reload();

  await expect(findTestId(page, 'visit-1')).toHaveText(/Ramesh Patil.*₹50You will get$/);
  await expect(findTestId(page, 'visit-2')).toHaveText(/सुनीता जोशी.*₹30You will get$/);
  await expect(findTestId(page, 'visit-3')).toHaveText(/Imran Shaikh.*₹0Settled$/);
  await expect(findTestId(page, 'visit-4')).toHaveText(/Baban More.*₹585\.75You will pay$/);
  await expect(findTestId(page, 'today-sold')).toHaveText('3 L');
  await expect(findTestId(page, 'today-bought')).toHaveText('8.25 L');
  await expect(findTestId(page, 'today-received')).toHaveText('₹100');
});
