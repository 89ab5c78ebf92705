import { ALL_WEEKDAYS_MASK } from '../../src/domain/schedule';
import { createLedgerWithBuyer, TODAY } from './testLedger';

export const YESTERDAY = '2027-01-07';

/** 1.5 L every morning. */
export function buildUsualQuantity(overrides = {}) {
  return {
    shift: 'morning',
    milkType: 'mixed',
    quantityCentilitres: 150,
    frequency: 'daily',
    weekdayMask: ALL_WEEKDAYS_MASK,
    startDate: TODAY,
    ...overrides,
  };
}

/** A business that records cow and buffalo milk apart, with one buyer who takes both. */
export async function createLedgerWithTwoMilks() {
  const ledger = await createLedgerWithBuyer();
  await ledger.services.prices.saveDefaults({ hasMilkTypes: true });
  await ledger.services.customers.updateCustomer(ledger.buyer.id, {
    milks: ['cow', 'buffalo'].map(milkType => ({ milkType, customRatePaise: null })),
  });
  return ledger;
}
