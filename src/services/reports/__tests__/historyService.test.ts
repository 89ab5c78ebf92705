import {
  buildAdjustment,
  buildPayment,
  buildSale,
  createLedgerWithBuyer,
} from '../../../../dev/testing/testLedger';
import { ALL_DATES } from '../../../domain/dates';

const NO_FILTER = { ...ALL_DATES, type: 'all', customerId: null };

async function createLedgerWithHistory() {
  const { services, buyer } = await createLedgerWithBuyer();
  const otherBuyer = await services.customers.addCustomer({ name: 'Sunita' });
  await services.payments.savePayment(buildPayment(buyer, { date: '2027-01-05' }));
  await services.adjustments.saveAdjustment(buildAdjustment(buyer, { date: '2027-01-03' }));
  await services.milkEntries.saveEntry(buildSale(buyer, { date: '2026-12-31' }));
  await services.milkEntries.saveEntry(buildSale(otherBuyer, { date: '2027-01-04' }));
  return { services, buyer };
}

it.each([
  ['nothing', {}, ['2027-01-05', '2027-01-04', '2027-01-03', '2026-12-31']],
  ['type', { type: 'milkEntry' }, ['2027-01-04', '2026-12-31']],
  ['dates', { fromDate: '2027-01-03', toDate: '2027-01-04' }, ['2027-01-04', '2027-01-03']],
])('lists rows newest first when filtered by %s', async (_, filter, expectedDates) => {
  const { services } = await createLedgerWithHistory();

  const { items } = await services.history.getPage({ ...NO_FILTER, ...filter }, null);

  expect(items.map(item => item.date)).toEqual(expectedDates);
});

it('totals only the chosen customer', async () => {
  const { services, buyer } = await createLedgerWithHistory();

  const totals = await services.history.getTotals({ ...NO_FILTER, customerId: buyer.id });

  expect(totals).toMatchObject({
    milk: { sale: { quantityCentilitres: 250, amountPaise: 15_000 } },
    amountsPaise: { received: 40_000, paid: 0, charge: 30_000, credit: 0 },
  });
});

it('pages through one day of mixed rows without a gap or a repeat', async () => {
  const { services, buyer } = await createLedgerWithBuyer();
  const expectedIds = [];
  for (let pairIndex = 0; pairIndex < 30; pairIndex += 1) {
    const payment = buildPayment(buyer);
    const adjustment = buildAdjustment(buyer);
    await services.payments.savePayment(payment);
    await services.adjustments.saveAdjustment(adjustment);
    expectedIds.unshift(adjustment.id, payment.id);
  }

  const firstPage = await services.history.getPage(NO_FILTER, null);
  const lastPage = await services.history.getPage(NO_FILTER, firstPage.nextCursor);

  expect([...firstPage.items, ...lastPage.items].map(item => item.id)).toEqual(expectedIds);
  expect(lastPage.nextCursor).toBeNull();
});
