import { createTestLedger, getReceivablePaise } from '../../../../dev/testing/testLedger';
import {
  addRouteCustomers,
  buildUsualQuantity,
  listRoundEntries,
  loadRowStates,
  MORNING_ROUND,
} from '../../../../dev/testing/testRounds';

const THIRD_ROW_CORRECTION = { '3-mixed': { quantity: '2' } };

async function addDailyBuyers(ledger, customerCount) {
  const buyers = await addRouteCustomers(ledger, customerCount);
  for (const buyer of buyers) {
    await ledger.services.schedules.saveUsualQuantities(buyer.id, [buildUsualQuantity()]);
  }
  return buyers;
}

/** Three buyers of 1.5 L, whose morning round is saved with `typedRows`. */
async function createLedgerWithSavedRound(typedRows = {}) {
  const ledger = await createTestLedger();
  const buyers = await addDailyBuyers(ledger, 3);
  await ledger.services.bulkEntry.saveRound(MORNING_ROUND, typedRows);
  return { ...ledger, buyers };
}

describe('correcting one row of a saved round', () => {
  it('does not add an entry again that the owner deleted', async () => {
    const { services, buyers } = await createLedgerWithSavedRound();
    const [firstEntry] = await listRoundEntries(services);
    await services.records.deleteRecord('milkEntry', firstEntry.id);

    await services.bulkEntry.saveRound(MORNING_ROUND, THIRD_ROW_CORRECTION);

    expect(await getReceivablePaise(services, buyers[0])).toBe(0);
  });

  it('does not charge a customer who joined the route afterwards', async () => {
    const ledger = await createLedgerWithSavedRound();
    const [newBuyer] = await addDailyBuyers(ledger, 1);

    await ledger.services.bulkEntry.saveRound(MORNING_ROUND, THIRD_ROW_CORRECTION);

    expect(await getReceivablePaise(ledger.services, newBuyer)).toBe(0);
  });
});

it('adds a prefilled row to a saved round once confirmed', async () => {
  const ledger = await createLedgerWithSavedRound();
  const [newBuyer] = await addDailyBuyers(ledger, 1);

  await ledger.services.bulkEntry.saveRound(MORNING_ROUND, {}, { isCarryOverConfirmed: true });

  expect(await getReceivablePaise(ledger.services, newBuyer)).toBe(9000);
});

it('keeps a row skipped after its customer changes from mixed to cow milk', async () => {
  const { services, buyers } = await createLedgerWithSavedRound({ '1-mixed': { quantity: '0' } });
  await services.prices.saveDefaults({ hasMilkTypes: true });

  await services.customers.updateCustomer(buyers[0].id, {
    milks: [{ milkType: 'cow', customRatePaise: null }],
  });

  const [{ row }] = await loadRowStates(services);
  expect(row.status).toBe('skipped');
});
