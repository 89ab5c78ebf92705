import {
  createLedgerWithBill,
  createLedgerWithCycleMilk,
  createLedgerWithDecemberSales,
  DECEMBER,
  getBillSummary,
  getStatementLines,
} from '../../../../dev/testing/testBills';
import {
  buildAdjustment,
  buildPayment,
  buildSale,
  createLedgerWithBuyer,
  TODAY,
} from '../../../../dev/testing/testLedger';
import { updateBill } from '../../../database/bills';
import { formatBillNumber } from '../../../domain/bills/bill';
import { listDates } from '../../../domain/dates';

const FIRST_THIRD = { fromDate: '2026-12-01', toDate: '2026-12-10' };
const SECOND_THIRD = { fromDate: '2026-12-11', toDate: '2026-12-20' };

describe('figures', () => {
  it.each([
    ['2026-12-20', { closingBalancePaise: 50_000, postPeriodCreditPaise: 0 }],
    [TODAY, { closingBalancePaise: 90_000, postPeriodCreditPaise: 40_000 }],
  ])('leaves ₹500 of ₹900 due after ₹400 dated %s', async (date, expectedFigures) => {
    const { services, buyer } = await createLedgerWithDecemberSales();
    await services.payments.savePayment(buildPayment(buyer, { date }));

    const bill = await services.bills.issueBill(buyer.id, DECEMBER);

    expect(bill).toMatchObject({ ...expectedFigures, duePaise: 50_000 });
  });

  it('includes the opening balance and earlier milk in the previous balance', async () => {
    const { services, buyer } = await createLedgerWithDecemberSales();
    await services.customers.updateCustomer(buyer.id, { openingReceivablePaise: 20_000 });

    const bill = await services.bills.issueBill(buyer.id, SECOND_THIRD);

    expect(bill).toMatchObject({ previousBalancePaise: 50_000, duePaise: 80_000 });
  });

  it('bills the first and last day of the period and neither neighbour', async () => {
    const { services, buyer } = await createLedgerWithBuyer();
    for (const date of listDates({ fromDate: '2026-11-30', toDate: '2027-01-01' })) {
      await services.milkEntries.saveEntry(buildSale(buyer, { date, quantityCentilitres: 100 }));
    }

    const bill = await services.bills.issueBill(buyer.id, DECEMBER);

    expect(bill.milkTotalPaise).toBe(186_000);
  });

  it('lists each payment and adjustment, and what was paid since', async () => {
    const { services, buyer } = await createLedgerWithDecemberSales();
    await services.adjustments.saveAdjustment(buildAdjustment(buyer, { date: '2026-12-10' }));
    await services.payments.savePayment(buildPayment(buyer, { date: '2026-12-30', mode: 'upi' }));
    await services.payments.savePayment(buildPayment(buyer, { amountPaise: 10_000 }));

    const bill = await services.bills.issueBill(buyer.id, DECEMBER);

    expect(await getStatementLines(services, bill)).toEqual([
      'Previous balance: ₹0.00',
      'Milk · 15 L: + ₹900.00',
      'Ghee · 10 Dec: + ₹300.00',
      'Received by UPI · 30 Dec: − ₹400.00',
      'Paid since: − ₹100.00',
      'Amount due: ₹700.00',
    ]);
  });

  it('reads a negative due as an advance', async () => {
    const { services, buyer } = await createLedgerWithDecemberSales();
    await services.payments.savePayment(
      buildPayment(buyer, { date: '2026-12-20', amountPaise: 100_000 }),
    );

    const bill = await services.bills.issueBill(buyer.id, DECEMBER);

    expect(await getStatementLines(services, bill)).toContain('Advance: ₹100.00');
  });

  it('deducts the milk that a farmer took from the amount payable', async () => {
    const { services, seller } = await createLedgerWithCycleMilk();
    await services.milkEntries.saveEntry(
      buildSale(seller, { date: '2026-12-25', typedRatePaise: 6000 }),
    );

    const bill = await services.bills.issueBill(seller.id, DECEMBER);

    expect(await getStatementLines(services, bill)).toEqual([
      'Previous balance: ₹0.00',
      'Milk supplied · 100 L: + ₹7,100.00',
      'Milk taken · 2.5 L: − ₹150.00',
      'Amount payable: ₹6,950.00',
    ]);
  });
});

describe('post-period credit', () => {
  async function getFigures(services, bill) {
    return (await services.bills.getStatement(bill.id)).figures;
  }

  it('is at most the closing balance', async () => {
    const { services, buyer, bill } = await createLedgerWithBill();

    await services.payments.savePayment(buildPayment(buyer, { amountPaise: 200_000 }));

    expect(await getFigures(services, bill)).toMatchObject({
      postPeriodCreditPaise: 90_000,
      duePaise: 0,
    });
  });

  it.each([
    [10_000, 30_000],
    [60_000, 0],
  ])('after ₹400 received and %i paise returned is %i', async (amountPaise, expectedPaise) => {
    const { services, buyer, bill } = await createLedgerWithBill();

    await services.payments.savePayment(buildPayment(buyer));
    await services.payments.savePayment(buildPayment(buyer, { direction: 'paid', amountPaise }));

    expect((await getFigures(services, bill)).postPeriodCreditPaise).toBe(expectedPaise);
  });

  it.each([
    ['credit', 30_000],
    ['charge', 0],
  ])('after a later %s of ₹300 is %i', async (kind, expectedPaise) => {
    const { services, buyer, bill } = await createLedgerWithBill();

    await services.adjustments.saveAdjustment(buildAdjustment(buyer, { kind }));

    expect((await getFigures(services, bill)).postPeriodCreditPaise).toBe(expectedPaise);
  });
});

describe('paid status', () => {
  it('is paid once the period is paid, although later milk is owed', async () => {
    const { services, buyer, bill } = await createLedgerWithBill();
    await services.milkEntries.saveEntry(buildSale(buyer, { date: '2027-01-02' }));

    await services.payments.savePayment(buildPayment(buyer, { amountPaise: 90_000 }));

    expect((await getBillSummary(services, bill)).status).toBe('paid');
  });

  it('is paid by ₹144.50 for 2.25 L at ₹64.22', async () => {
    const { services, buyer } = await createLedgerWithBuyer({ sellRatePaise: 6422 });
    await services.milkEntries.saveEntry(
      buildSale(buyer, { date: '2026-12-05', quantityCentilitres: 225 }),
    );
    const bill = await services.bills.issueBill(buyer.id, DECEMBER);

    await services.payments.savePayment(buildPayment(buyer, { amountPaise: 14_450 }));

    expect((await getBillSummary(services, bill)).status).toBe('paid');
  });

  it('is unpaid again after the payment is deleted', async () => {
    const { services, buyer, bill } = await createLedgerWithBill();
    const payment = buildPayment(buyer, { amountPaise: 90_000 });
    await services.payments.savePayment(payment);

    await services.records.deleteRecord('payment', payment.id);

    expect(await getBillSummary(services, bill)).toMatchObject({
      status: 'unpaid',
      currentDuePaise: 90_000,
    });
  });

  it('stays unpaid when the buyer becomes a seller', async () => {
    const { services, buyer, bill } = await createLedgerWithBill();

    await services.customers.updateCustomer(buyer.id, { type: 'seller' });

    expect((await getBillSummary(services, bill)).status).toBe('unpaid');
  });
});

describe('issuing', () => {
  it('links the entries of the period only', async () => {
    const { services, buyer, sales } = await createLedgerWithDecemberSales();

    const bill = await services.bills.issueBill(buyer.id, SECOND_THIRD);

    const entries = await Promise.all(sales.map(sale => services.milkEntries.getEntry(sale.id)));
    expect(entries.map(entry => entry.billId)).toEqual([null, bill.id, null]);
  });

  it('returns the existing bill for the same dates', async () => {
    const { services, buyer, bill } = await createLedgerWithBill();

    expect((await services.bills.issueBill(buyer.id, DECEMBER)).id).toBe(bill.id);
  });

  it.each([
    ['emptyPeriod', { fromDate: '2026-11-01', toDate: '2026-11-30' }],
    ['periodOverlap', { fromDate: '2026-12-31', toDate: '2027-01-05' }],
    ['futureDate', { fromDate: '2027-01-01', toDate: '2027-01-09' }],
    ['invalidValue', { fromDate: '2027-01-05', toDate: '2027-01-01' }],
  ])('rejects with %s for %j', async (code, period) => {
    const { services, buyer } = await createLedgerWithBill();

    await expect(services.bills.issueBill(buyer.id, period)).rejects.toMatchObject({ code });
  });

  it('offers the existing bill and the unbilled days of an overlapping period', async () => {
    const { services, buyer } = await createLedgerWithDecemberSales();
    const bill = await services.bills.issueBill(buyer.id, SECOND_THIRD);

    expect((await services.bills.previewBill(buyer.id, DECEMBER)).overlap).toMatchObject({
      bills: [{ id: bill.id }],
      unbilledPeriods: [FIRST_THIRD, { fromDate: '2026-12-21', toDate: '2026-12-31' }],
    });
  });
});

describe('numbers', () => {
  it('restart in each calendar year of issue', async () => {
    const { platform, services, buyer } = await createLedgerWithDecemberSales();
    platform.clock.setTime('2026-12-31T23:00');
    const firstBill = await services.bills.issueBill(buyer.id, FIRST_THIRD);

    platform.clock.setTime('2027-01-01T05:00');
    const secondBill = await services.bills.issueBill(buyer.id, SECOND_THIRD);

    expect([firstBill, secondBill].map(formatBillNumber)).toEqual(['B-2026-0001', 'B-2027-0001']);
  });

  it('continue past 9999', async () => {
    const { context, services, buyer } = await createLedgerWithDecemberSales();
    const { id } = await services.bills.issueBill(buyer.id, FIRST_THIRD);
    await context.database.runTransaction(sql => updateBill(sql, id, { numberSequence: 9999 }));
    await services.bills.issueBill(buyer.id, SECOND_THIRD);

    const bill = await services.bills.issueBill(buyer.id, { ...DECEMBER, fromDate: '2026-12-21' });

    expect(formatBillNumber(bill)).toBe('B-2027-10001');
  });
});

describe('cancelling', () => {
  it('unlinks the entries', async () => {
    const { services, bill, sales } = await createLedgerWithBill();

    await services.bills.cancelBill(bill.id);

    expect((await services.milkEntries.getEntry(sales[0].id)).billId).toBeNull();
  });

  it('keeps the number in use', async () => {
    const { services, buyer, bill } = await createLedgerWithBill();
    await services.bills.cancelBill(bill.id);

    const newBill = await services.bills.issueBill(buyer.id, DECEMBER);

    expect(formatBillNumber(newBill)).toBe('B-2027-0002');
  });
});
