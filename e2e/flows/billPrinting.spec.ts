import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { createNodeDatabaseDriver } from '../../dev/standIns/nodeDatabaseDriver';
import { type NodeLedger, runWithNodeLedger } from '../../dev/standIns/nodeLedger';
import { type CustomerDraft, getDefaultEntryKind } from '../../src/domain/customer';
import { type DateRange, listDates } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { SHIFTS } from '../../src/domain/milk';
import type { Services } from '../../src/services/createServices';
import { findTestId, openApp, test } from '../support/app';
import { readQrCode } from '../support/qrCode';

const DECEMBER = { fromDate: '2026-12-01', toDate: '2026-12-31' };
const HALF_YEAR = { fromDate: '2026-07-01', toDate: '2026-12-31' };
const BUYER: CustomerDraft = { name: 'Ramesh Patil', type: 'buyer' };
const SELLER: CustomerDraft = { name: 'கோபால்', type: 'seller' };
/** A4 inside the document's 12 mm margins, in CSS pixels. */
const PRINTABLE_SIZE = { width: 703, height: 1032 };

/** 1 L at ₹60 in both shifts of every day, ₹300 of ghee and a payment of ₹400. */
async function recordPeriod(services: Services, draft: CustomerDraft, period: DateRange) {
  const { id: customerId, type } = await services.customers.addCustomer(draft);
  const readings = type === 'seller' && { fatTenths: 65, snfTenths: 85 };
  const milk = { kind: getDefaultEntryKind(type), quantityCentilitres: 100, ...readings };
  for (const date of listDates(period)) {
    for (const shift of SHIFTS) {
      await services.milkEntries.saveEntry({ ...milk, id: createId(), customerId, date, shift });
    }
  }
  const record = { customerId, date: period.toDate };
  const direction = type === 'seller' ? 'paid' : 'received';
  const ghee = { kind: 'charge', label: 'Ghee', amountPaise: 30_000 } as const;
  await services.adjustments.saveAdjustment({ ...record, ...ghee, id: createId() });
  await services.payments.savePayment({
    ...record,
    id: createId(),
    direction,
    amountPaise: 40_000,
  });
  return customerId;
}

async function issueBillHtml(
  { platform, services }: NodeLedger,
  draft: CustomerDraft,
  period: DateRange,
): Promise<string> {
  await services.business.createBusiness({
    name: 'Ganesh & Sons',
    language: 'en',
    prices: { milkPrices: { mixed: { sellRatePaise: 6000, buyRatePaise: 6000 } } },
    routeNames: { morning: 'Morning', evening: 'Evening' },
  });
  await services.business.saveSettings({ upiId: 'ganesh@example', address: 'Shivaji Nagar' });
  const customerId = await recordPeriod(services, draft, period);
  const bill = await services.bills.issueBill(customerId, period);
  const file = await services.billPdfs.createBillPdf(bill.id);
  return platform.files.readText(file.path);
}

/** Resolves the HTML that the app hands to the phone's web view. */
async function buildBillHtml(draft: CustomerDraft, period: DateRange): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'doodh-bahi-bill-'));
  try {
    return await runWithNodeLedger(createNodeDatabaseDriver(directory), ledger =>
      issueBillHtml(ledger, draft, period),
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function openBill(page: Page, draft: CustomerDraft, period = DECEMBER) {
  await page.setViewportSize(PRINTABLE_SIZE);
  await page.emulateMedia({ media: 'print' });
  await page.setContent(await buildBillHtml(draft, period));
}

function countPages(pdf: Buffer): number {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}

for (const customer of [BUYER, SELLER]) {
  for (const language of ['en', 'hi', 'ta'] as const) {
    test(`a ${customer.type}’s month prints on one page in ${language}`, async ({ page }) => {
      await openBill(page, { ...customer, language });

      expect(countPages(await page.pdf({ format: 'A4' }))).toBe(1);
    });
  }

  test(`a ${customer.type}’s half year breaks pages between days only`, async ({ page }) => {
    await openBill(page, customer, HALF_YEAR);

    // A web view cuts through a block that it cannot break and that is larger than the page.
    const blocks = await page.locator('.columns, tr').evaluateAll(elements =>
      elements.map(element => {
        const { right, height } = element.getBoundingClientRect();
        return { right, height, breakInside: getComputedStyle(element).breakInside };
      }),
    );
    const unsafeBlocks = blocks.filter(
      ({ right, height, breakInside }) =>
        breakInside !== 'avoid' || right > PRINTABLE_SIZE.width || height > PRINTABLE_SIZE.height,
    );
    await expect(page.locator('.days td:first-child')).toHaveCount(184);
    expect(unsafeBlocks).toEqual([]);
  });
}

test('markup in a name stays text', async ({ page }) => {
  await openBill(page, { name: '<img src=x>' });

  await expect(page.getByRole('heading', { name: '<img src=x>' })).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('a decoder reads the UPI request from the QR code', async ({ page }) => {
  await openBill(page, BUYER);

  expect(await readQrCode(page.locator('.upi'))).toBe(
    'upi://pay?pa=ganesh@example&pn=Ganesh%20%26%20Sons&am=3620.00&cu=INR&tn=B-2027-0001',
  );
});

test('the bill builder downloads a one-page PDF', async ({ page }) => {
  await openApp(page);
  await findTestId(page, 'unbilled-notice').click();
  await findTestId(page, 'draft-8').click();

  const downloadEvent = page.waitForEvent('download', { timeout: 60_000 });
  await findTestId(page, 'download-bill').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('B-2027-0001-Anil-Deshmukh.pdf');
  expect(countPages(await readFile(await download.path()))).toBe(1);
});
