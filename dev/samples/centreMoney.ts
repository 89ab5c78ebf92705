import { getCycle, getLastCompleteCycle } from '../../src/domain/bills/billPeriods';
import { calculateAmountsForRecovery, getMaxRecoveryPaise } from '../../src/domain/bills/payout';
import type { Customer } from '../../src/domain/customer';
import { addDays, type DateRange, type LedgerDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import type { SampleContext } from './sampleContext';

const INSTALMENT_PAISE = 100_000;
const FEED_BAG_PAISE = 145_000;

/** `dayOffset` counts from today. */
const ADVANCES = [
  { farmerNumber: 3, dayOffset: -45, amountPaise: 2_000_000, note: 'Advance for a buffalo' },
  { farmerNumber: 5, dayOffset: -80, amountPaise: 500_000, note: 'Advance' },
  { farmerNumber: 8, dayOffset: -30, amountPaise: 1_000_000, note: 'Advance for fodder' },
];

export async function recordFeedAndAdvances(
  { services, random, today }: SampleContext,
  farmers: Customer[],
  date: LedgerDate,
): Promise<void> {
  if (random.isBelow(0.5)) {
    await services.adjustments.saveAdjustment({
      id: createId(),
      customerId: random.pickItem(farmers).id,
      date,
      kind: 'charge',
      label: 'Cattle feed',
      amountPaise: FEED_BAG_PAISE,
    });
  }
  const advance = ADVANCES.find(({ dayOffset }) => addDays(today, dayOffset) === date);
  if (advance) {
    await services.payments.savePayment({
      id: createId(),
      customerId: farmers[advance.farmerNumber - 1].id,
      date,
      direction: 'paid',
      amountPaise: advance.amountPaise,
      note: advance.note,
    });
  }
}

async function payFarmers({ services }: SampleContext, cycle: DateRange): Promise<void> {
  const { pendingPayouts } = await services.payouts.getSheet(cycle);
  const lines = pendingPayouts.map(payout => {
    const recoveryPaise = Math.min(INSTALMENT_PAISE, getMaxRecoveryPaise(payout.basis));
    return { ...payout, amounts: calculateAmountsForRecovery(payout.basis, recoveryPaise) };
  });
  await services.payouts.recordPayout({ cycleLength: 'tenDays', cycle, mode: 'upi', lines });
}

/** Settles the cycle that ended the day before `date`, unless it is the latest complete one. */
export async function settleEndedCycle(
  context: SampleContext,
  plant: Customer,
  date: LedgerDate,
): Promise<void> {
  const { services, startDate, today } = context;
  const cycle = getCycle('tenDays', addDays(date, -1), date);
  const isLatestCycle = cycle.toDate >= getLastCompleteCycle('tenDays', today).toDate;
  if (date === startDate || cycle.toDate === date || isLatestCycle) {
    return;
  }
  const plantBill = await services.bills.issueBill(plant.id, cycle);
  await services.payments.savePayment({
    id: createId(),
    customerId: plant.id,
    date,
    direction: 'received',
    amountPaise: plantBill.closingBalancePaise,
    mode: 'other',
    note: 'Bank transfer',
  });
  await payFarmers(context, cycle);
}
