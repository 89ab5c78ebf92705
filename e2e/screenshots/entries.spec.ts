import { expect, type Page } from '@playwright/test';

import { findTestId, findText, openApp, pressKeys, test } from '../support/app';
import { LANDSCAPE_VIEWPORT, setStorageFault, SMALL_VIEWPORT } from '../support/device';
import { openCustomer } from '../support/navigation';
import { captureScreen } from '../support/screenshots';

const COMPACT_LAYOUTS = [
  { name: 'small', language: 'en', viewport: SMALL_VIEWPORT },
  { name: 'small-hindi', language: 'hi', viewport: SMALL_VIEWPORT },
  { name: 'landscape', language: 'en', viewport: LANDSCAPE_VIEWPORT },
] as const;

/** Types each text on the keypad, with Next between them. */
async function typeFields(page: Page, [firstText, ...otherTexts]: string[]) {
  await pressKeys(page, firstText);
  for (const text of otherTexts) {
    await findTestId(page, 'key-next').click();
    await pressKeys(page, text);
  }
}

async function discardSheet(page: Page) {
  await findTestId(page, 'close-sheet').click();
  await findTestId(page, 'dialog-confirm').click();
}

/** Gives farmer 27 a 40-letter name and a balance of ₹12,34,567.89. */
async function prepareLongValues() {
  const { customers } = await window.preview.openServices();
  const [farmer] = (await customers.listCustomers()).filter(({ number }) => number === 27);
  await customers.updateCustomer(
    farmer.id,
    {
      name: 'Marutirao Bhausaheb Shirke Patil Wadgaon',
      openingReceivablePaise: -123_456_789 - farmer.receivablePaise,
    },
    { isBillChangeConfirmed: true },
  );
}

test('milk entry at a flat rate', async ({ page }) => {
  await openApp(page);
  await openCustomer(page, 1);
  await findTestId(page, 'add-milk').click();
  await captureScreen(page, 'entries/milk-empty');

  await pressKeys(page, '2.5');
  await findTestId(page, 'rate').click();
  await pressKeys(page, '58');
  await captureScreen(page, 'entries/milk-typed-rate');

  await findTestId(page, 'save').click();
  await captureScreen(page, 'entries/milk-duplicate');

  await findTestId(page, 'dialog-replace').click();
  await findTestId(page, 'undo').waitFor();
  await captureScreen(page, 'entries/milk-undo');
});

test('milk entry by fat and SNF', async ({ page }) => {
  await openApp(page, { sample: 'centre' });
  await findTestId(page, 'visit-1').click();
  await captureScreen(page, 'entries/milk-saved');

  await findTestId(page, 'date').click();
  await captureScreen(page, 'entries/milk-date');

  await findTestId(page, 'date-2027-01-07').click();
  await typeFields(page, ['10', '15']);
  await captureScreen(page, 'entries/milk-invalid');
});

test('milk entry without a price', async ({ page }) => {
  await openApp(page, {
    sample: 'empty',
    async prepare() {
      const { customers, prices } = await window.preview.openServices();
      await prices.saveDefaults({ milkPrices: { mixed: { sellRatePaise: null } } });
      await customers.addCustomer({ name: 'Ramesh Patil' });
    },
  });
  await openCustomer(page, 1);
  await findTestId(page, 'add-milk').click();
  await captureScreen(page, 'entries/milk-first-price');

  await typeFields(page, ['2', '60']);
  await setStorageFault(page, { sqlPattern: '^INSERT', effect: 'diskFull' });
  await findTestId(page, 'save').click();
  await captureScreen(page, 'entries/milk-disk-full');
});

for (const effect of ['stall', 'error'] as const) {
  test(`milk entry and queue with a storage ${effect}`, async ({ page }) => {
    await openApp(page, { sample: 'centre' });
    await findTestId(page, 'visit-1').waitFor();
    await setStorageFault(page, { sqlPattern: 'FROM milk_entries', effect });
    await findTestId(page, 'visit-1').click();
    await captureScreen(page, `entries/milk-${effect}`);

    await findTestId(page, 'close-sheet').click();
    await findTestId(page, 'open-queue').click();
    await captureScreen(page, `entries/queue-${effect}`);
  });
}

test('payment and adjustment', async ({ page }) => {
  await openApp(page);
  await openCustomer(page, 1);
  await findTestId(page, 'add-payment').click();
  await captureScreen(page, 'entries/payment-empty');

  await findTestId(page, 'show-qr').click();
  await captureScreen(page, 'entries/payment-qr-code');

  await findTestId(page, 'close-qr').click();
  await captureScreen(page, 'entries/payment-full-due');

  await findTestId(page, 'amount').fill('49,50');
  await captureScreen(page, 'entries/payment-invalid');

  await discardSheet(page);
  await findTestId(page, 'add-adjustment').click();
  await captureScreen(page, 'entries/adjustment-empty');

  await findTestId(page, 'suggested-label-0').click();
  await pressKeys(page, '340');
  await captureScreen(page, 'entries/adjustment-filled');
});

test('day sheet', async ({ page }) => {
  await openApp(page, {
    async prepare() {
      const { bills, customers } = await window.preview.openServices();
      const [buyer] = (await customers.listCustomers()).filter(({ number }) => number === 16);
      await bills.issueBill(buyer.id, { fromDate: '2027-01-01', toDate: '2027-01-07' });
    },
  });
  await openCustomer(page, 16);
  await findTestId(page, 'view-calendar').click();
  await findTestId(page, 'calendar-day-2027-01-05').click();
  await captureScreen(page, 'entries/day-filled');

  await findTestId(page, /^record-/).click();
  await findTestId(page, 'delete').click();
  await expect(findText(page, 'This is already on a bill')).toBeVisible();
  await captureScreen(page, 'entries/milk-billed');
});

test('day sheet after its only entry is deleted', async ({ page }) => {
  await openApp(page);
  await openCustomer(page, 1);
  await findTestId(page, 'view-calendar').click();
  await findTestId(page, 'calendar-day-2027-01-08').click();
  await findTestId(page, /^record-/).click();
  await findTestId(page, 'delete').click();
  await findTestId(page, 'undo').waitFor();
  await captureScreen(page, 'entries/day-empty');
});

test('queue', async ({ page }) => {
  await openApp(page, { sample: 'centre' });
  await findTestId(page, 'open-queue').click();
  await captureScreen(page, 'entries/queue-ready');

  await typeFields(page, ['27', '10', '8.5', '9']);
  await captureScreen(page, 'entries/queue-outlier');

  await findTestId(page, 'save').click();
  await findTestId(page, 'last-save').waitFor();
  await captureScreen(page, 'entries/queue-saved');

  await findTestId(page, 'send-slip').click();
  await captureScreen(page, 'entries/queue-slip');
});

test('queue at a flat rate after the last farmer', async ({ page }) => {
  await openApp(page, {
    sample: 'empty',
    async prepare() {
      const { customers } = await window.preview.openServices();
      await customers.addCustomer({ name: 'Baban More', type: 'seller' });
    },
  });
  await findTestId(page, 'open-queue').click();
  await typeFields(page, ['1', '10', '42']);
  await findTestId(page, 'save').click();
  await expect(findText(page, 'Every farmer has come.')).toBeVisible();
  await captureScreen(page, 'entries/queue-complete');
});

test('queue search', async ({ page }) => {
  await openApp(page, { sample: 'centre' });
  await findTestId(page, 'open-queue').click();
  await pressKeys(page, '99');
  await findTestId(page, 'key-hide').click();
  await captureScreen(page, 'entries/queue-unknown-number');

  await findTestId(page, 'find-farmer').click();
  await captureScreen(page, 'entries/queue-farmers');

  await findTestId(page, 'search').fill('Zubin');
  await captureScreen(page, 'entries/queue-no-match');

  await findTestId(page, 'search').fill('Baban');
  await findTestId(page, 'farmer-1').click();
  await captureScreen(page, 'entries/queue-already-recorded');
});

test('queue with a rate chart and CLR', async ({ page }) => {
  await openApp(page, {
    sample: 'centre',
    async prepare() {
      const { prices } = await window.preview.openServices();
      await prices.saveDefaults({ isSnfFromClr: true });
    },
  });
  await findTestId(page, 'open-queue').click();
  await typeFields(page, ['24', '8', '4.2', '28']);
  await captureScreen(page, 'entries/queue-chart-cell');

  await findTestId(page, 'fat').fill('5.3');
  await captureScreen(page, 'entries/queue-outside-chart');
});

for (const { name, language, viewport } of COMPACT_LAYOUTS) {
  test.describe(`${name} layout`, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) =>
      openApp(page, { sample: 'centre', language, prepare: prepareLongValues }),
    );

    test('queue', async ({ page }) => {
      await findTestId(page, 'open-queue').click();
      await typeFields(page, ['27', '10.25', '6.5', '8.5']);
      await captureScreen(page, `entries/${name}-queue`);
      await expect(findTestId(page, 'farmer-name')).toBeInViewport({ ratio: 1 });

      await findTestId(page, 'save').click();
      await findTestId(page, 'last-save').waitFor();
      await captureScreen(page, `entries/${name}-queue-saved`);
    });

    test('sheets', async ({ page }) => {
      await openCustomer(page, 27);
      await findTestId(page, 'add-payment').click();
      await captureScreen(page, `entries/${name}-payment`);

      await findTestId(page, 'close-sheet').click();
      await findTestId(page, 'add-adjustment').click();
      await captureScreen(page, `entries/${name}-adjustment`);

      await findTestId(page, 'close-sheet').click();
      await findTestId(page, 'add-milk').click();
      await typeFields(page, ['499.75', '6.5', '8.5']);
      await captureScreen(page, `entries/${name}-milk`);
    });
  });
}
