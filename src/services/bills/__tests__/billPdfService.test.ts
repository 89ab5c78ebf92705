import {
  createLedgerWithAdvance,
  createLedgerWithBill,
  createLedgerWithDecemberSales,
  DECEMBER,
  extractText,
  getBillSummary,
  LAST_CYCLE,
} from '../../../../dev/testing/testBills';
import {
  buildPayment,
  buildPurchase,
  buildSale,
  createLedgerWithBuyer,
  createLedgerWithSeller,
} from '../../../../dev/testing/testLedger';
import { listDates } from '../../../domain/dates';
import { ALL_ROUTES } from '../../../domain/route';

async function readPdfText({ platform }, file) {
  return extractText(await platform.files.readText(file.path));
}

async function printBillText(ledger, customer, period = DECEMBER) {
  const bill = await ledger.services.bills.issueBill(customer.id, period);
  return readPdfText(ledger, await ledger.services.billPdfs.createBillPdf(bill.id));
}

describe('a buyer’s bill', () => {
  it('shows a day without milk as a dash', async () => {
    const ledger = await createLedgerWithDecemberSales();

    expect(await printBillText(ledger, ledger.buyer)).toContain(
      '4 Dec – 5 Dec 5.00 60.00 300.00 6 Dec –',
    );
  });

  it('shows morning and evening side by side', async () => {
    const ledger = await createLedgerWithDecemberSales();
    await ledger.services.milkEntries.saveEntry(
      buildSale(ledger.buyer, { date: '2026-12-05', shift: 'evening' }),
    );

    expect(await printBillText(ledger, ledger.buyer)).toContain('5 Dec 5.00 2.50 60.00 450.00');
  });

  it('totals 60 L and ₹1,200 over 36 days across a new year', async () => {
    const ledger = await createLedgerWithBuyer({ sellRatePaise: 2000 });
    const period = { fromDate: '2026-12-04', toDate: '2027-01-08' };
    const dailyCentilitres = [...Array(6).fill(100), 0, 0, 0, ...Array(27).fill(200)];
    const sales = listDates(period).map((date, index) =>
      buildSale(ledger.buyer, { date, quantityCentilitres: dailyCentilitres[index] }),
    );
    for (const sale of sales.filter(({ quantityCentilitres }) => quantityCentilitres > 0)) {
      await ledger.services.milkEntries.saveEntry(sale);
    }

    expect(await printBillText(ledger, ledger.buyer, period)).toContain('Total 60.00 1,200.00');
  });

  it('gives cow and buffalo milk their own lines', async () => {
    const ledger = await createLedgerWithBuyer();
    for (const [milkType, typedRatePaise] of Object.entries({ cow: 5000, buffalo: 7000 })) {
      await ledger.services.milkEntries.saveEntry(
        buildSale(ledger.buyer, { date: '2026-12-05', milkType, typedRatePaise }),
      );
    }

    expect(await printBillText(ledger, ledger.buyer)).toContain(
      'Milk · Cow · 2.5 L + ₹125.00 Milk · Buffalo · 2.5 L + ₹175.00',
    );
  });

  it('lists every payment when the summary has only their subtotal', async () => {
    const ledger = await createLedgerWithDecemberSales();
    for (const date of listDates({ ...DECEMBER, toDate: '2026-12-07' })) {
      await ledger.services.payments.savePayment(
        buildPayment(ledger.buyer, { date, amountPaise: 1000 }),
      );
    }

    const text = await printBillText(ledger, ledger.buyer);

    expect(text.match(/Dec ₹10\.00/g)).toHaveLength(7);
    expect(text).toContain('Received (7) − ₹70.00');
  });

  it('omits the UPI ID once the bill is paid', async () => {
    const ledger = await createLedgerWithDecemberSales();
    await ledger.services.business.saveSettings({ upiId: 'ganesh@example' });
    await ledger.services.payments.savePayment(buildPayment(ledger.buyer, { amountPaise: 90_000 }));

    expect(await printBillText(ledger, ledger.buyer)).not.toContain('ganesh@example');
  });
});

describe('a seller’s statement', () => {
  let text;

  beforeAll(async () => {
    const ledger = await createLedgerWithSeller();
    const { services, seller } = ledger;
    await services.business.saveSettings({ upiId: 'ganesh@example' });
    await services.milkEntries.saveEntry(buildPurchase(seller, { date: '2026-12-05' }));
    await services.milkEntries.saveEntry(
      buildPurchase(seller, {
        date: '2026-12-05',
        shift: 'evening',
        quantityCentilitres: 3000,
        fatTenths: 45,
        snfTenths: 81,
      }),
    );
    text = await printBillText(ledger, seller);
  });

  it('shows the fat and SNF of each shift', () => {
    expect(text).toContain('5 Dec 10.00 6.5 8.5 71.00 710.00 30.00 4.5 8.1 55.80 1,674.00');
  });

  it('weights the averages by litres', () => {
    expect(text).toContain('Average fat 5.0 · Average SNF 8.2');
  });

  it('reads payable', () => {
    expect(text).toContain('Amount payable ₹2,384.00');
  });

  it('omits the UPI ID', () => {
    expect(text).not.toContain('ganesh@example');
  });
});

it('names the file after the bill and its customer', async () => {
  const { services, bill } = await createLedgerWithBill();

  expect((await services.billPdfs.createBillPdf(bill.id)).fileName).toBe('B-2027-0001-Ramesh.pdf');
});

it('stores the relative path of the PDF', async () => {
  const { services, bill } = await createLedgerWithBill();

  await services.billPdfs.createBillPdf(bill.id);

  expect((await getBillSummary(services, bill)).pdfPath).toBe('bills/B-2027-0001.pdf');
});

it('prints no cancelled bill', async () => {
  const { services, bill } = await createLedgerWithBill();
  await services.bills.cancelBill(bill.id);

  await expect(services.billPdfs.createBillPdf(bill.id)).rejects.toMatchObject({
    code: 'cancelled',
  });
});

it('prints each bill of a batch in its customer’s language', async () => {
  const ledger = await createLedgerWithDecemberSales();
  const { services } = ledger;
  const customer = await services.customers.addCustomer({ name: 'किशन शर्मा', language: 'hi' });
  await services.milkEntries.saveEntry(buildSale(customer, { date: '2026-12-05' }));
  const filter = { period: DECEMBER, customerType: 'all', routeFilter: ALL_ROUTES };
  await services.billBatches.issueBatch(filter);

  const text = await readPdfText(ledger, await services.billPdfs.createBatchPdf(filter));

  expect(text).toContain('Amount due ₹900.00');
  expect(text).toContain('बाकी रकम ₹150.00');
});

it('prints the payout register with the recovery and a signature column', async () => {
  const ledger = await createLedgerWithAdvance();

  const file = await ledger.services.billPdfs.createRegisterPdf(LAST_CYCLE, {
    [ledger.seller.id]: 100_000,
  });

  expect(await readPdfText(ledger, file)).toContain(
    'Signature 1 Baban 100.00 7,100.00 – – −1,000.00 6,100.00 19,000.00',
  );
});
