import { expect, type Page } from '@playwright/test';

import { type AppOptions, findTestId, findText, openApp, test } from '../support/app';
import { pickFile, setStorageFault, SMALL_VIEWPORT } from '../support/device';
import { openCustomer, openCustomerMenuItem } from '../support/navigation';
import { captureScreen } from '../support/screenshots';

const IMPORT_CSV = `Customer list January 2027
Sr No,Customer Name,Mobile No.,Shift,Route,Milk,Qty,Rate,Balance,Address
1,Ajay Thakur,90000 10001,Morning,Model Colony,Cow,1.5,58,"1,250",Flat 4
2,Bharati Kulkarni,90000 1002,Noon,Model Colony,Cow,1,,,Flat 7
3,Ramesh Patil,,Morning,Shivaji Nagar,Buffalo,2,,900,
4,चंदा देवी,90000 10004,शाम,,भैंस,500 ml,,-200,
5,Dinesh Rathod,90000 10005,Morning,Station Road,Cow,2,,,
,Total,,,,,,,"1,950",`;

async function openCustomerList(page: Page, options?: AppOptions) {
  await openApp(page, options);
  await findTestId(page, 'tab-customers').click();
}

async function chooseFile(page: Page, text: string) {
  await pickFile(page, 'choose-file', 'Customer list.csv', text);
}

/** Scrolls to the element, which also waits for the screen that has it. */
async function captureElement(page: Page, testId: string, name: string) {
  await findTestId(page, testId).scrollIntoViewIfNeeded();
  await captureScreen(page, `customers/${name}`);
}

test('list', async ({ page }) => {
  await openCustomerList(page);
  await captureElement(page, 'customer-8', 'list');

  await findTestId(page, 'filter-archived').click();
  await captureElement(page, 'customer-36', 'list-archived');

  await findTestId(page, 'search').fill('Zubin');
  await captureElement(page, 'clear-filters', 'list-no-match');

  await findTestId(page, 'clear-filters').click();
  await findTestId(page, 'open-customer-menu').click();
  await captureElement(page, 'menu-import', 'list-menu');
});

test('first customer', async ({ page }) => {
  await openApp(page, { sample: null });
  await findTestId(page, 'onboarding-skip').click();
  await findTestId(page, 'tab-customers').click();
  await captureElement(page, 'add-customer', 'list-empty');

  await findTestId(page, 'add-customer').click();
  await captureElement(page, 'name', 'form-new');

  await findTestId(page, 'name').fill('Ramesh Patil');
  await findTestId(page, 'save').click();
  await findTestId(page, 'customer-1').click();
  await captureElement(page, 'add-milk', 'detail-empty');

  await findTestId(page, 'call-customer').click();
  await captureElement(page, 'dialog-confirm', 'detail-no-phone');

  await findTestId(page, 'dialog-confirm').click();
  await findTestId(page, 'delete-customer').click();
  await captureElement(page, 'dialog-confirm', 'form-delete');
});

test('buyer', async ({ page }) => {
  await openCustomerList(page);
  await openCustomer(page, 1);
  await captureElement(page, 'add-milk', 'detail-ledger');

  await findTestId(page, 'previous-month').click();
  await expect(findText(page, 'December 2026')).toBeVisible();
  await findTestId(page, 'view-calendar').click();
  await captureElement(page, 'add-milk', 'detail-calendar');

  await findTestId(page, 'previous-month').click();
  await expect(findText(page, 'November 2026')).toBeVisible();
  await findTestId(page, 'view-ledger').click();
  await captureElement(page, 'add-milk', 'detail-billed-month');

  await findTestId(page, 'back').click();
  await openCustomer(page, 36);
  await captureElement(page, 'activate-customer', 'detail-archived');
});

test('seller', async ({ page }) => {
  await openCustomerList(page, { sample: 'centre' });
  await captureElement(page, 'search', 'list-centre');
  await openCustomer(page, 24);
  await captureElement(page, 'add-milk', 'detail-seller');

  await findTestId(page, 'edit-customer').click();
  await captureElement(page, 'name', 'form-edit');

  await findTestId(page, 'delete-customer').click();
  await captureElement(page, 'dialog-confirm', 'form-delete-blocked');

  await findTestId(page, 'dialog-cancel').click();
  await findTestId(page, 'archive-customer').click();
  await captureElement(page, 'dialog-confirm', 'form-archive');
});

test('form errors', async ({ page }) => {
  await openCustomerList(page, { sample: 'centre' });
  await findTestId(page, 'add-customer').click();
  await findTestId(page, 'name').fill('Baban More');
  await findTestId(page, 'phone').fill('12345');
  await captureElement(page, 'duplicate-name', 'form-errors');

  await findTestId(page, 'type-buyer').click();
  await findTestId(page, 'milkTypes-buffalo').click();
  await findTestId(page, 'more-details').click();
  await findTestId(page, 'buffaloRate').fill('72');
  await captureElement(page, 'buffaloRate', 'form-rates');

  await findTestId(page, 'openingBalance').fill('1500');
  await findTestId(page, 'number').fill('3');
  await captureElement(page, 'number', 'form-number-taken');
});

for (const [effect, state] of [
  ['stall', 'loading'],
  ['error', 'failed'],
] as const) {
  test(`list ${state}`, async ({ page }) => {
    await openApp(page);
    await expect(findTestId(page, 'today-list')).toBeVisible();
    await setStorageFault(page, { sqlPattern: 'FROM customers', effect });
    await findTestId(page, 'tab-customers').click();
    await captureElement(page, 'open-customer-menu', `list-${state}`);
  });

  for (const [screenName, testId] of [
    ['detail', 'customer-8'],
    ['form', 'add-customer'],
  ]) {
    test(`${screenName} ${state}`, async ({ page }) => {
      await openCustomerList(page);
      await expect(findTestId(page, testId)).toBeVisible();
      await setStorageFault(page, { sqlPattern: 'FROM customers', effect });
      await findTestId(page, testId).click();
      await captureElement(page, 'back', `${screenName}-${state}`);
    });
  }
}

test('import', async ({ page }) => {
  await openCustomerList(page);
  await openCustomerMenuItem(page, 'menu-import');
  await captureElement(page, 'choose-file', 'import-guide');

  await chooseFile(page, 'Fat,Rate\n3.5,32');
  await captureElement(page, 'import-error', 'import-refused');

  await chooseFile(page, 'Name\nRamesh Patil');
  await captureElement(page, 'import-row-2', 'import-nothing-new');

  await chooseFile(page, IMPORT_CSV);
  await captureElement(page, 'confirm-import', 'import-preview');
  await captureElement(page, 'import-row-6', 'import-preview-rows');

  await setStorageFault(page, { sqlPattern: 'INSERT INTO customers', effect: 'diskFull' });
  await findTestId(page, 'confirm-import').click();
  await captureElement(page, 'confirm-import', 'import-failed');

  await setStorageFault(page, null);
  await findTestId(page, 'confirm-import').click();
  await captureElement(page, 'customer-37', 'import-done');
});

async function addLongestCustomer() {
  const services = await window.preview.openServices();
  await services.customers.addCustomer({
    name: 'Aadinath Ramchandra Deshpande-Kulkarni Jr',
    number: 500,
    openingReceivablePaise: 123_456_789,
  });
}

for (const language of ['en', 'hi'] as const) {
  test(`small phone in ${language}`, async ({ page }) => {
    await page.setViewportSize(SMALL_VIEWPORT);
    await openCustomerList(page, { sample: 'centre', language, prepare: addLongestCustomer });
    await captureElement(page, 'search', `small-${language}-list`);

    await findTestId(page, 'add-customer').click();
    await captureElement(page, 'name', `small-${language}-form`);

    await findTestId(page, 'back').click();
    await openCustomer(page, 500);
    await captureElement(page, 'add-milk', `small-${language}-detail`);

    await findTestId(page, 'back').click();
    await openCustomer(page, 24);
    await findTestId(page, 'view-calendar').click();
    await captureElement(page, 'calendar-day-2027-01-08', `small-${language}-calendar`);

    await findTestId(page, 'back').click();
    await openCustomerMenuItem(page, 'menu-import');
    await captureElement(page, 'choose-file', `small-${language}-import`);

    await chooseFile(page, IMPORT_CSV);
    await captureElement(page, 'confirm-import', `small-${language}-import-preview`);
  });
}
