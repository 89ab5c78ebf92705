import { getPresetPeriod } from '../../src/domain/bills/billPeriods';
import { addDays, getDayOfMonth, getMonth, type LedgerDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { SHIFTS } from '../../src/domain/milk';
import { toQuantityText } from '../../src/domain/numberFormat';
import type { RoundKey } from '../../src/domain/rounds/round';
import { ALL_ROUTES } from '../../src/domain/route';
import type { TypedRows } from '../../src/services/rounds/bulkEntryService';
import { addHouseholds, type Household } from './milkmanHouseholds';
import { createSamplePhone, type DayRecorder, type SampleContext } from './sampleContext';

const DELIVERED_TODAY_COUNT = 14;
const ARCHIVE_DAY_OFFSET = -50;
const BACKUP_DAY_OFFSET = -3;

/** Saves the usual quantities, except for a few customers who take none or a litre more. */
async function recordRound({ services, random }: SampleContext, round: RoundKey): Promise<void> {
  const { rows } = await services.bulkEntry.getRound(round);
  const typedRows: TypedRows = {};
  for (const { key, status, usualCentilitres } of rows) {
    if (status === 'pending' && usualCentilitres && random.isBelow(0.1)) {
      typedRows[key] = { quantity: toQuantityText(random.pickItem([0, usualCentilitres + 100])) };
    }
  }
  await services.bulkEntry.saveRound(round, typedRows);
}

async function recordFirstDeliveries(
  { services, today }: SampleContext,
  households: Household[],
): Promise<void> {
  for (const { customer, usualCentilitres } of households.slice(0, DELIVERED_TODAY_COUNT)) {
    await services.milkEntries.saveEntry({
      id: createId(),
      customerId: customer.id,
      date: today,
      shift: 'morning',
      kind: 'sale',
      quantityCentilitres: usualCentilitres,
    });
  }
}

async function sendMonthlyBills({ services }: SampleContext, date: LedgerDate): Promise<void> {
  const bills = await services.billBatches.issueBatch({
    period: getPresetPeriod('lastMonth', date),
    customerType: 'all',
    routeFilter: ALL_ROUTES,
  });
  for (const bill of bills) {
    await services.bills.markBillSent(bill.id);
  }
}

async function recordMoney(
  { services, random }: SampleContext,
  household: Household,
  date: LedgerDate,
): Promise<void> {
  const record = { customerId: household.customer.id, date };
  if (getDayOfMonth(date) === 1) {
    household.duePaise = (await services.customers.getCustomer(record.customerId)).receivablePaise;
  }
  if (
    getDayOfMonth(date) === household.paymentDay &&
    household.duePaise > 0 &&
    random.isBelow(0.9)
  ) {
    const mode = random.pickItem(['cash', 'upi'] as const);
    await services.payments.savePayment({
      ...record,
      id: createId(),
      direction: 'received',
      amountPaise: household.duePaise,
      mode,
    });
  }
  if (random.isBelow(0.005)) {
    await services.adjustments.saveAdjustment({
      ...record,
      id: createId(),
      kind: 'charge',
      label: 'Ghee 500 g',
      amountPaise: 34_000,
    });
  }
}

/** Every month before the last is billed, and this morning's round is under way. */
export async function createMilkmanSample(context: SampleContext): Promise<DayRecorder> {
  const { services, today } = context;
  await services.business.createBusiness({
    name: 'Shree Ganesh Dairy',
    language: 'en',
    prices: { milkPrices: { mixed: { sellRatePaise: 6000 } } },
    routeNames: { morning: 'Shivaji Nagar', evening: 'Market Yard' },
  });
  await services.business.saveSettings({
    address: 'Shivaji Nagar, Pune',
    phone: createSamplePhone(0),
    upiId: 'ganeshdairy@example',
  });
  const households = await addHouseholds(context);
  const formerCustomer = households[households.length - 1].customer;

  return async date => {
    if (getDayOfMonth(date) === 1 && getMonth(date) !== getMonth(today)) {
      await sendMonthlyBills(context, date);
    }
    if (date === addDays(today, ARCHIVE_DAY_OFFSET)) {
      await services.customers.setCustomerStatus(formerCustomer.id, 'archived');
      households.pop();
    }
    if (date === addDays(today, BACKUP_DAY_OFFSET)) {
      await services.backup.exportBackup('shareSheet');
    }
    for (const household of households) {
      await recordMoney(context, household, date);
    }
    if (date === today) {
      await recordFirstDeliveries(context, households);
      return;
    }
    for (const shift of SHIFTS) {
      await recordRound(context, { date, shift, routeFilter: ALL_ROUTES });
    }
  };
}
