import {
  createLedgerWithBill,
  createLedgerWithDecemberSales,
  DECEMBER,
} from '../../../../dev/testing/testBills';
import {
  buildPayment,
  buildPurchase,
  buildSale,
  createTestLedger,
} from '../../../../dev/testing/testLedger';
import { sumDraftDues } from '../../../domain/bills/billDraft';
import { getPresetPeriod } from '../../../domain/bills/billPeriods';
import { getDayOfMonth, listDates } from '../../../domain/dates';
import { ALL_ROUTES, NO_ROUTE } from '../../../domain/route';

const FILTER = { period: DECEMBER, customerType: 'all', routeFilter: ALL_ROUTES };

/** Ramesh on the morning route owes ₹900, and Baban, on no route, is owed ₹400. */
async function createLedgerWithBothTypes() {
  const ledger = await createLedgerWithDecemberSales();
  const seller = await ledger.services.customers.addCustomer({ name: 'Baban', type: 'seller' });
  await ledger.services.milkEntries.saveEntry(buildPurchase(seller, { date: '2026-12-05' }));
  return ledger;
}

async function listDraftNames(services, filter) {
  const { drafts } = await services.billBatches.previewBatch({ ...FILTER, ...filter });
  return drafts.map(draft => draft.customer.name);
}

describe('preview', () => {
  it('totals buyers and sellers apart', async () => {
    const { services } = await createLedgerWithBothTypes();

    const { drafts } = await services.billBatches.previewBatch(FILTER);

    expect(sumDraftDues(drafts)).toEqual({ buyer: 90_000, seller: 40_000 });
  });

  it('filters by customer type', async () => {
    const { services } = await createLedgerWithBothTypes();

    expect(await listDraftNames(services, { customerType: 'seller' })).toEqual(['Baban']);
  });

  it('filters by route', async () => {
    const { services, morningRoute } = await createLedgerWithBothTypes();

    expect(await listDraftNames(services, { routeFilter: morningRoute.id })).toEqual(['Ramesh']);
    expect(await listDraftNames(services, { routeFilter: NO_ROUTE })).toEqual(['Baban']);
  });

  it('gives the reason for each customer who is left out', async () => {
    const { services } = await createLedgerWithBill();
    await services.customers.addCustomer({ name: 'Sunita' });
    const archived = await services.customers.addCustomer({ name: 'Tushar' });
    await services.milkEntries.saveEntry(buildSale(archived, { date: '2026-12-05' }));
    await services.payments.savePayment(buildPayment(archived, { amountPaise: 15_000 }));
    await services.customers.setCustomerStatus(archived.id, 'archived');

    expect((await services.billBatches.previewBatch(FILTER)).exclusions).toMatchObject([
      { customer: { name: 'Ramesh' }, reason: 'alreadyBilled' },
      { customer: { name: 'Sunita' }, reason: 'noRecords' },
      { customer: { name: 'Tushar' }, reason: 'archived' },
    ]);
  });

  it('includes an archived customer who still owes', async () => {
    const { services, buyer } = await createLedgerWithDecemberSales();
    await services.customers.setCustomerStatus(buyer.id, 'archived');

    expect(await listDraftNames(services, {})).toEqual(['Ramesh']);
  });
});

describe('issuing', () => {
  it('bills only the days that have no bill', async () => {
    const { services, buyer } = await createLedgerWithDecemberSales();
    await services.bills.issueBill(buyer.id, { ...DECEMBER, toDate: '2026-12-10' });

    expect(await services.billBatches.issueBatch(FILTER)).toMatchObject([
      { fromDate: '2026-12-11', previousBalancePaise: 30_000, milkTotalPaise: 60_000 },
    ]);
  });

  it('issues nothing the second time', async () => {
    const { services } = await createLedgerWithBothTypes();
    await services.billBatches.issueBatch(FILTER);

    expect(await services.billBatches.issueBatch(FILTER)).toEqual([]);
  });

  it('stores no bill when linking the entries fails', async () => {
    const { platform, services } = await createLedgerWithBothTypes();
    platform.database.failStatement(/^UPDATE milk_entries/);

    await expect(services.billBatches.issueBatch(FILTER)).rejects.toMatchObject({
      code: 'diskFull',
    });

    expect(await services.billBatches.listBatchBills(FILTER)).toEqual([]);
  });
});

describe('unbilled customer count', () => {
  it.each([
    ['2026-12-20', 1],
    ['2026-12-25', 0],
  ])('with milk to 25 December and a bill to %s is %i', async (toDate, expectedCount) => {
    const { services, buyer } = await createLedgerWithDecemberSales();
    await services.bills.issueBill(buyer.id, { ...DECEMBER, toDate });

    expect(await services.billBatches.countUnbilledCustomers(DECEMBER)).toBe(expectedCount);
  });

  it.each([
    ['all', 2],
    ['buyer', 1],
  ])('for the customer type %p is %i', async (customerType, expectedCount) => {
    const { services } = await createLedgerWithBothTypes();

    expect(await services.billBatches.countUnbilledCustomers(DECEMBER, customerType)).toBe(
      expectedCount,
    );
  });

  it('includes a customer whose bill is cancelled', async () => {
    const { services, bill } = await createLedgerWithBill();
    await services.bills.cancelBill(bill.id);

    expect(await services.billBatches.countUnbilledCustomers(DECEMBER)).toBe(1);
  });
});

describe('three months of households who pay some days after each bill', () => {
  const HOUSEHOLDS = [
    { name: 'Meena', quantityCentilitres: 25, paymentDay: 4, openingReceivablePaise: 20_000 },
    { name: 'Ramesh', quantityCentilitres: 100, paymentDay: 10, openingReceivablePaise: 0 },
  ];
  let bills;

  beforeAll(async () => {
    const { platform, services } = await createTestLedger({ sellRatePaise: 3230 });
    const households = [];
    for (const { name, openingReceivablePaise, ...habits } of HOUSEHOLDS) {
      const customer = await services.customers.addCustomer({ name, openingReceivablePaise });
      households.push({ ...habits, customer });
    }
    let latestBills = [];
    for (const date of listDates({ fromDate: '2026-10-01', toDate: '2027-01-10' })) {
      platform.clock.setTime(`${date}T05:00`);
      if (getDayOfMonth(date) === 1) {
        const period = getPresetPeriod('lastMonth', date);
        latestBills = await services.billBatches.issueBatch({ ...FILTER, period });
      }
      for (const { customer, quantityCentilitres, paymentDay } of households) {
        await services.milkEntries.saveEntry(buildSale(customer, { date, quantityCentilitres }));
        const bill = latestBills.find(({ customerId }) => customerId === customer.id);
        if (bill && getDayOfMonth(date) === paymentDay) {
          await services.payments.savePayment(
            buildPayment(customer, { date, amountPaise: bill.duePaise }),
          );
        }
      }
    }
    const period = { fromDate: '2026-10-01', toDate: '2026-12-31' };
    bills = await services.billBatches.listBatchBills({ ...FILTER, period });
  });

  it('ends with every bill paid', () => {
    expect(bills.map(bill => bill.status)).toEqual(Array(6).fill('paid'));
  });

  it('carries each closing balance into the next previous balance', () => {
    const balances = bills.map(bill => [
      bill.customerName,
      bill.previousBalancePaise,
      bill.closingBalancePaise,
    ]);

    expect(balances).toEqual([
      ['Meena', 20_000, 45_048],
      ['Ramesh', 0, 100_130],
      ['Meena', 45_048, 24_240],
      ['Ramesh', 100_130, 96_900],
      ['Meena', 24_240, 25_048],
      ['Ramesh', 96_900, 100_130],
    ]);
  });
});
