import { ALL_ROUTES } from '../../src/domain/route';
import { buildPayoutRequest, DECEMBER, LAST_CYCLE } from './testBills';
import {
  buildAdjustment,
  buildPayment,
  buildPurchase,
  buildSale,
  createTestLedger,
  TODAY,
} from './testLedger';
import { buildUsualQuantity } from './testRounds';

const RATE_CHART = {
  milkType: 'mixed',
  axes: 'fatSnf',
  fatStepsTenths: [60, 65, 70],
  columnStepsTenths: [85, 90],
  ratesPaise: [
    [4800, 4900],
    [5200, 5300],
    [5600, null],
  ],
};

async function addBilledBuyer({ services, morningRoute }) {
  const buyer = await services.customers.addCustomer({
    name: 'रमेश',
    phone: '9000000002',
    morningRouteId: morningRoute.id,
    openingReceivablePaise: 20_000,
  });
  const deletedSale = buildSale(buyer, { date: '2026-12-02' });
  await services.milkEntries.saveEntry(buildSale(buyer, { date: '2026-12-01' }));
  await services.milkEntries.saveEntry(deletedSale);
  await services.records.deleteRecord('milkEntry', deletedSale.id);
  await services.adjustments.saveAdjustment(buildAdjustment(buyer, { date: '2026-12-03' }));
  const cancelledBill = await services.bills.issueBill(buyer.id, DECEMBER);
  await services.bills.cancelBill(cancelledBill.id);
  const sentBill = await services.bills.issueBill(buyer.id, DECEMBER);
  await services.bills.markBillSent(sentBill.id);
  await services.payments.savePayment(buildPayment(buyer, { note: '"Diwali"\n₹400' }));
  return buyer;
}

async function addSchedule({ services }, buyer) {
  await services.schedules.saveUsualQuantities(buyer.id, [buildUsualQuantity()]);
  await services.schedules.addAwayPeriod(buyer.id, {
    fromDate: '2027-01-20',
    toDate: '2027-01-25',
  });
  const round = { date: TODAY, shift: 'morning', routeFilter: ALL_ROUTES };
  const { rows } = await services.bulkEntry.getRound(round);
  await services.bulkEntry.saveRound(round, { [rows[0].key]: { quantity: '0' } });
}

async function addPaidSeller({ services }) {
  await services.rateCharts.saveCharts([RATE_CHART], '2026-10-01');
  const seller = await services.customers.addCustomer({
    name: 'Baban',
    type: 'seller',
    pricingMode: 'chart',
  });
  await services.payments.savePayment(
    buildPayment(seller, { date: '2026-12-10', direction: 'paid' }),
  );
  await services.milkEntries.saveEntry(buildPurchase(seller, { date: '2026-12-22' }));
  await services.payouts.recordPayout(
    await buildPayoutRequest(services, LAST_CYCLE, { [seller.id]: 10_000 }),
  );
}

/** A ledger with rows in every table. रमेश owes ₹250, and Baban has an advance of ₹300. */
export async function createCompleteLedger() {
  const ledger = await createTestLedger();
  await addSchedule(ledger, await addBilledBuyer(ledger));
  await addPaidSeller(ledger);
  return ledger;
}
