import { evaluateBulkRow } from '../../src/domain/rounds/bulkRow';
import { ALL_WEEKDAYS_MASK } from '../../src/domain/rounds/schedule';
import { createLedgerWithBuyer, TODAY } from './testLedger';

export const YESTERDAY = '2027-01-07';
export const MORNING_ROUND = { date: TODAY, shift: 'morning', routeFilter: 'all' };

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

/** Adds "Customer 1" and onwards to the morning route of `ledger`. */
export async function addRouteCustomers({ services, morningRoute }, customerCount, overrides = {}) {
  const customers = [];
  for (let index = 0; index < customerCount; index += 1) {
    const draft = { name: `Customer ${index + 1}`, morningRouteId: morningRoute.id, ...overrides };
    customers.push(await services.customers.addCustomer(draft));
  }
  return customers;
}

/** The rows of this morning's round, as bulk entry shows them when it opens. */
export async function loadRowStates(services, overrides = {}) {
  const { rows } = await services.bulkEntry.getRound({ ...MORNING_ROUND, ...overrides });
  return rows.map(row => evaluateBulkRow(row, row.draft?.fields ?? {}));
}

export async function listRoundEntries(services) {
  return (await loadRowStates(services)).flatMap(state => state.row.entries);
}

export async function saveFirstDraft(services, typedFields) {
  const [{ row }] = await loadRowStates(services);
  await services.bulkEntry.saveDrafts(MORNING_ROUND, [evaluateBulkRow(row, typedFields)]);
}
