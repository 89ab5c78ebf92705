import { applyRecoveries } from '../../src/domain/bills/payout';
import { listDates } from '../../src/domain/dates';
import { getTranslator } from '../../src/i18n';
import { describeStatement, formatLineAmount } from '../../src/i18n/billText';
import {
  buildPayment,
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSeller,
} from './testLedger';

export const DECEMBER = { fromDate: '2026-12-01', toDate: '2026-12-31' };
/** The last complete 10-day cycle on the test platform's date. */
export const LAST_CYCLE = { fromDate: '2026-12-21', toDate: '2026-12-31' };

/** A buyer with ₹900 of sales last month: 5 L on each of 5, 15 and 25 December. */
export async function createLedgerWithDecemberSales() {
  const ledger = await createLedgerWithBuyer();
  const sales = ['2026-12-05', '2026-12-15', '2026-12-25'].map(date =>
    buildSale(ledger.buyer, { date, quantityCentilitres: 500 }),
  );
  for (const sale of sales) {
    await ledger.services.milkEntries.saveEntry(sale);
  }
  return { ...ledger, sales };
}

/** As `createLedgerWithDecemberSales`, with December's bill issued as B-2027-0001. */
export async function createLedgerWithBill() {
  const ledger = await createLedgerWithDecemberSales();
  return { ...ledger, bill: await ledger.services.bills.issueBill(ledger.buyer.id, DECEMBER) };
}

/** A farmer with ₹7,100 of milk in `LAST_CYCLE`: 10 L on each of ten days. */
export async function createLedgerWithCycleMilk() {
  const ledger = await createLedgerWithSeller();
  const purchases = listDates({ ...LAST_CYCLE, toDate: '2026-12-30' }).map(date =>
    buildPurchase(ledger.seller, { date }),
  );
  for (const purchase of purchases) {
    await ledger.services.milkEntries.saveEntry(purchase);
  }
  return { ...ledger, purchases };
}

/** As `createLedgerWithCycleMilk`, after an advance of ₹20,000. */
export async function createLedgerWithAdvance() {
  const ledger = await createLedgerWithCycleMilk();
  await ledger.services.payments.savePayment(
    buildPayment(ledger.seller, { date: '2026-12-10', direction: 'paid', amountPaise: 2_000_000 }),
  );
  return ledger;
}

/** The request that pays every pending farmer of `cycle` in cash. */
export async function buildPayoutRequest(services, cycle, recoveries = {}) {
  const { pendingPayouts } = await services.payouts.getSheet(cycle);
  const lines = applyRecoveries(pendingPayouts, recoveries);
  return { cycleLength: 'tenDays', cycle, mode: 'cash', lines };
}

export async function getBillSummary(services, bill) {
  return (await services.bills.getStatement(bill.id)).bill;
}

/** The bill's summary as its customer reads it in English, one string for each line. */
export async function getStatementLines(services, bill) {
  const statement = await services.bills.getStatement(bill.id);
  const { lines, total, remainingAdvance } = describeStatement(getTranslator('en'), statement);
  return [...lines, total, remainingAdvance]
    .filter(Boolean)
    .map(line => `${line.label}: ${formatLineAmount(line)}`);
}

/** The text of a PDF's HTML, with one space in place of each run of tags and whitespace. */
export function extractText(html) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}
