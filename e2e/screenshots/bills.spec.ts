import { expect, type Page } from '@playwright/test';

import { findTestId, openApp, pressKeys, test } from '../support/app';
import { setStorageFault, SMALL_VIEWPORT } from '../support/device';
import { openCustomer, openCustomerMenuItem } from '../support/navigation';
import { captureScreen, captureWhenVisible } from '../support/screenshots';

const RECOVERY_FIELD = 'recovery-3-2026-12-31';

/** Adds a buyer and a seller with 40-letter names, who each owe about ₹12,34,567.89. */
async function addLargeAccounts() {
  const services = await window.preview.openServices();
  await services.business.saveSettings({ upiId: 'shreeganeshdairy@example' });
  for (const [name, type, kind] of [
    ['Venkatanarasimha Rajuvaripeta Srinivasan', 'buyer', 'sale'],
    ['Dnyaneshwar Pandharinath Borade Deshmukh', 'seller', 'purchase'],
  ] as const) {
    const customer = await services.customers.addCustomer({
      name,
      type,
      phone: '9000000001',
      openingReceivablePaise: 123_441_789,
    });
    await services.milkEntries.saveEntry({
      id: crypto.randomUUID(),
      customerId: customer.id,
      date: '2026-12-25',
      shift: 'morning',
      kind,
      quantityCentilitres: 250,
      typedRatePaise: 6000,
    });
  }
}

async function closeSystemSheet(page: Page) {
  await page.locator('.system-sheet button').click();
}

test('a bill from draft to cancelled', async ({ page }) => {
  await openApp(page);
  await openCustomer(page, 1);
  await findTestId(page, 'make-bill').click();
  await captureWhenVisible(page, 'bill-total', 'bills/draft');

  await page.route('/pdf', route => route.abort());
  await findTestId(page, 'download-bill').click();
  await captureWhenVisible(page, 'dialog-confirm', 'bills/pdf-failed');
  await findTestId(page, 'dialog-cancel').click();
  await captureWhenVisible(page, 'cancel-bill', 'bills/issued');

  await findTestId(page, 'send-bill-text').click();
  await captureWhenVisible(page, 'message-text', 'bills/message');
  await findTestId(page, 'send-whatsapp').click();
  await closeSystemSheet(page);

  await findTestId(page, 'bill-entry-2026-12-01-morning').click();
  await findTestId(page, 'quantity').fill('9');
  await findTestId(page, 'save').click();
  await captureWhenVisible(page, 'dialog-confirm', 'bills/change-warning');
  await findTestId(page, 'dialog-confirm').click();
  await captureWhenVisible(page, 'regenerate-bill', 'bills/outdated');
  await findTestId(page, 'regenerate-bill').click();

  await findTestId(page, 'pay-bill').click();
  await findTestId(page, 'save').click();
  await expect(findTestId(page, 'bill-total')).toHaveText('₹0.00');
  await captureScreen(page, 'bills/paid');

  await findTestId(page, 'period-lastThird').click();
  await captureWhenVisible(page, 'bill-B-2027-0001', 'bills/overlap');
  await findTestId(page, 'bill-B-2027-0001').click();
  await findTestId(page, 'cancel-bill').click();
  await captureWhenVisible(page, 'dialog-confirm', 'bills/cancel-dialog');
  await findTestId(page, 'dialog-confirm').click();
  await captureWhenVisible(page, 'cancelled-bill', 'bills/cancelled');
});

test('an empty period', async ({ page }) => {
  await openApp(page, {
    sample: 'empty',
    async prepare() {
      const { customers } = await window.preview.openServices();
      await customers.addCustomer({ name: 'Ramesh Patil' });
    },
  });
  await openCustomer(page, 1);
  await findTestId(page, 'make-bill').click();
  await captureWhenVisible(page, 'empty-period', 'bills/empty-period');
});

test('a seller’s statement for other dates', async ({ page }) => {
  await openApp(page, { sample: 'centre' });
  await openCustomer(page, 1);
  await findTestId(page, 'make-bill').click();
  await captureWhenVisible(page, 'bill-remaining-days', 'bills/partly-billed');
  await findTestId(page, 'bill-remaining-days').click();
  await captureWhenVisible(page, 'bill-total', 'bills/seller-other-dates');
});

test('a reminder', async ({ page }) => {
  await openApp(page);
  await openCustomer(page, 1);
  await findTestId(page, 'remind').click();
  await captureWhenVisible(page, 'message-text', 'bills/reminder');
});

test('Bill all and the send list', async ({ page }) => {
  await openApp(page, {
    async prepare() {
      const { customers } = await window.preview.openServices();
      await customers.addCustomer({ name: 'Zoya Mirza' });
    },
  });
  await findTestId(page, 'unbilled-notice').click();
  await captureWhenVisible(page, 'issue-bills', 'bills/all-preview');
  await findTestId(page, 'batch-exclusions').click();
  await captureWhenVisible(page, 'exclusion-37', 'bills/all-left-out');

  await findTestId(page, 'issue-bills').click();
  await captureWhenVisible(page, 'dialog-confirm', 'bills/all-dialog');
  await findTestId(page, 'dialog-confirm').click();
  await findTestId(page, 'send-next').click();
  await closeSystemSheet(page);
  await expect(findTestId(page, 'send-progress')).toContainText(/^1\sof/);
  await captureScreen(page, 'bills/send-list');

  await findTestId(page, 'print-bills').click();
  await captureWhenVisible(page, 'dialog-download', 'bills/send-list-pdf-dialog');
  await findTestId(page, 'dialog-cancel').click();

  await findTestId(page, 'back').click();
  await captureWhenVisible(page, 'unsent-notice', 'bills/unsent-notice');
  await openCustomerMenuItem(page, 'menu-bill-all');
  await captureWhenVisible(page, 'open-send-list', 'bills/all-billed');
});

test('Bill all with one customer', async ({ page }) => {
  await openApp(page, {
    sample: 'empty',
    async prepare() {
      const services = await window.preview.openServices();
      const customer = await services.customers.addCustomer({ name: 'Ramesh Patil' });
      await services.milkEntries.saveEntry({
        id: crypto.randomUUID(),
        customerId: customer.id,
        date: '2027-01-08',
        shift: 'morning',
        kind: 'sale',
        quantityCentilitres: 250,
      });
    },
  });
  await openCustomerMenuItem(page, 'menu-bill-all');
  await captureWhenVisible(page, 'exclusion-1', 'bills/all-empty');

  await findTestId(page, 'period-thisMonth').click();
  await findTestId(page, 'issue-bills').click();
  await findTestId(page, 'dialog-confirm').click();
  await findTestId(page, 'send-next').click();
  await closeSystemSheet(page);
  await findTestId(page, 'show-unsent').click();
  await captureWhenVisible(page, 'no-matching-bills', 'bills/send-list-no-match');
});

test('a payout', async ({ page }) => {
  await openApp(page, { sample: 'centre' });
  await openCustomerMenuItem(page, 'menu-payout');
  await captureWhenVisible(page, 'payout-total', 'bills/payout');

  await findTestId(page, RECOVERY_FIELD).click();
  await pressKeys(page, '99999');
  await captureScreen(page, 'bills/payout-recovery-error');
  await findTestId(page, RECOVERY_FIELD).fill('1500');
  await captureScreen(page, 'bills/payout-recovery');

  await findTestId(page, 'record-payout').click();
  await captureWhenVisible(page, 'dialog-cash', 'bills/payout-dialog');
  await findTestId(page, 'dialog-cash').click();
  await captureWhenVisible(page, 'send-statements', 'bills/payout-recorded');

  await findTestId(page, 'payout-3').click();
  await captureWhenVisible(page, 'bill-total', 'bills/payout-statement');
  await findTestId(page, 'back').click();

  await findTestId(page, 'next-cycle').click();
  await captureWhenVisible(page, 'record-payout', 'bills/payout-running-cycle');
});

test('a payout without milk', async ({ page }) => {
  await openApp(page, {
    sample: 'centre',
    prepare: () => window.preview.setClockTime('2027-02-05T06:30'),
  });
  await openCustomerMenuItem(page, 'menu-payout');
  await captureWhenVisible(page, 'empty-payout', 'bills/payout-empty');
});

for (const [effect, stateTestId] of [
  ['stall', 'loading'],
  ['error', 'retry'],
] as const) {
  for (const buttonId of ['make-bill', 'remind', 'reports-bill-all', 'reports-payout']) {
    test(`${buttonId} with a storage ${effect}`, async ({ page }) => {
      await openApp(page, { sample: 'centre' });
      if (buttonId.startsWith('reports')) {
        await findTestId(page, 'tab-reports').click();
      } else {
        await openCustomer(page, 29);
      }
      await findTestId(page, buttonId).waitFor();
      await setStorageFault(page, { sqlPattern: 'FROM customers', effect });
      await findTestId(page, buttonId).click();
      await captureWhenVisible(page, stateTestId, `bills/${buttonId}-${effect}`);
    });
  }
}

for (const language of ['en', 'hi'] as const) {
  test(`long names and amounts on a small phone in ${language}`, async ({ page }) => {
    await page.setViewportSize(SMALL_VIEWPORT);
    await openApp(page, { sample: 'empty', language, prepare: addLargeAccounts });
    await openCustomer(page, 1);
    await findTestId(page, 'remind').click();
    await captureWhenVisible(page, 'message-text', `bills/small-${language}-reminder`);
    await findTestId(page, 'send-sms').click();
    await closeSystemSheet(page);

    await findTestId(page, 'make-bill').click();
    await captureWhenVisible(page, 'bill-total', `bills/small-${language}-draft`);
    await findTestId(page, 'back').click();
    await findTestId(page, 'back').click();

    await openCustomerMenuItem(page, 'menu-payout');
    await captureWhenVisible(page, 'payout-total', `bills/small-${language}-payout`);
    await findTestId(page, /^recovery-/).click();
    await captureWhenVisible(page, 'keypad', `bills/small-${language}-recovery`);
    await findTestId(page, 'back').click();

    await openCustomerMenuItem(page, 'menu-bill-all');
    await captureWhenVisible(page, 'issue-bills', `bills/small-${language}-all`);
    await findTestId(page, 'issue-bills').click();
    await findTestId(page, 'dialog-confirm').click();
    await captureWhenVisible(page, 'send-next', `bills/small-${language}-send-list`);
    await findTestId(page, 'bill-B-2027-0002').scrollIntoViewIfNeeded();
    await captureScreen(page, `bills/small-${language}-send-rows`);
    await findTestId(page, 'bill-B-2027-0002').click();
    await captureWhenVisible(page, 'bill-total', `bills/small-${language}-issued`);
  });
}
