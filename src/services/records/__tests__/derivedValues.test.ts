import fc from 'fast-check';

import { createTestLedger } from '../../../../dev/testing/testLedger';
import { createId } from '../../../domain/ids';

const SELECT_STORED_RECEIVABLES = 'SELECT id, receivable_paise FROM customers ORDER BY id';
const SELECT_SUMMED_RECEIVABLES = `SELECT id, opening_receivable_paise
  + ${buildSumQuery('milk_entries', "kind = 'sale'")}
  + ${buildSumQuery('adjustments', "kind = 'charge'")}
  + ${buildSumQuery('payments', "direction = 'paid'")}
  - ${buildSumQuery('milk_entries', "kind = 'purchase'")}
  - ${buildSumQuery('adjustments', "kind = 'credit'")}
  - ${buildSumQuery('payments', "direction = 'received'")}
  AS receivable_paise FROM customers ORDER BY id`;

// A row whose entries are all deleted stays stored, with zero in every total.
const SELECT_STORED_TOTALS = `SELECT * FROM daily_milk_totals
  WHERE entry_count OR quantity_centilitres OR amount_paise
    OR fat_centilitres OR fat_weighted_sum OR snf_centilitres OR snf_weighted_sum
  ORDER BY date, kind, milk_type`;
const SELECT_SUMMED_TOTALS = `SELECT date, kind, milk_type, COUNT(*) AS entry_count,
    SUM(quantity_centilitres) AS quantity_centilitres, SUM(amount_paise) AS amount_paise,
    TOTAL(CASE WHEN fat_tenths THEN quantity_centilitres END) AS fat_centilitres,
    TOTAL(quantity_centilitres * fat_tenths) AS fat_weighted_sum,
    TOTAL(CASE WHEN snf_tenths THEN quantity_centilitres END) AS snf_centilitres,
    TOTAL(quantity_centilitres * snf_tenths) AS snf_weighted_sum
  FROM milk_entries WHERE is_deleted = 0
  GROUP BY date, kind, milk_type ORDER BY date, kind, milk_type`;

function buildSumQuery(tableName, condition) {
  return `(SELECT TOTAL(amount_paise) FROM ${tableName}
    WHERE customer_id = customers.id AND is_deleted = 0 AND ${condition})`;
}

const date = fc.constantFrom('2026-12-31', '2027-01-08');
const amountPaise = fc.integer({ min: 1, max: 1_000_000_000 });

const stepArbitrary = fc.record({
  action: fc.constantFrom('add', 'add', 'edit', 'edit', 'delete', 'undo', 'editOpening'),
  recordType: fc.constantFrom('milkEntry', 'milkEntry', 'payment', 'adjustment'),
  customerIndex: fc.nat(1),
  targetIndex: fc.nat(),
  openingReceivablePaise: fc.integer({ min: -1_000_000, max: 1_000_000 }),
  duplicateResolution: fc.constantFrom('add', 'replace'),
  milkEntry: fc.record({
    date,
    shift: fc.constant('morning'),
    kind: fc.constantFrom('sale', 'purchase'),
    milkType: fc.constantFrom('mixed', 'cow'),
    quantityCentilitres: fc.integer({ min: 1, max: 50_000 }),
    fatTenths: fc.option(fc.integer({ min: 20, max: 120 })),
    snfTenths: fc.option(fc.integer({ min: 60, max: 110 })),
    typedRatePaise: fc.option(fc.integer({ min: 1, max: 1_000_000 })),
  }),
  payment: fc.record({ date, amountPaise, direction: fc.constantFrom('received', 'paid') }),
  adjustment: fc.record({
    date,
    amountPaise,
    kind: fc.constantFrom('charge', 'credit'),
    label: fc.constant('Ghee'),
  }),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

/** Resolves an undo token for a milk entry only. */
function saveRecord(services, step, { recordType, id, customerId }) {
  const draft = { ...step[recordType], id, customerId };
  if (recordType === 'milkEntry') {
    return services.milkEntries.saveEntry(draft, { duplicateResolution: step.duplicateResolution });
  }
  return recordType === 'payment'
    ? services.payments.savePayment(draft)
    : services.adjustments.saveAdjustment(draft);
}

/** Resolves the step's undo token, if it has one. A step without a target does nothing. */
async function runStep(services, step, customerId, undoTokens) {
  const records = await services.records.listDayRecords(customerId, step.payment.date);
  const record = records[step.targetIndex % records.length];
  const undoToken = undoTokens[step.targetIndex % undoTokens.length];
  switch (step.action) {
    case 'add':
      return saveRecord(services, step, {
        recordType: step.recordType,
        id: createId(),
        customerId,
      });
    case 'edit':
      return record && saveRecord(services, step, record);
    case 'delete':
      return record && services.records.deleteRecord(record.recordType, record.id);
    case 'undo':
      return undoToken && services.records.undoChange(undoToken);
    case 'editOpening':
      return services.customers.updateCustomer(customerId, {
        openingReceivablePaise: step.openingReceivablePaise,
      });
  }
}

async function createLedgerFromSteps(steps) {
  const { context, services } = await createTestLedger();
  const customers = [
    await services.customers.addCustomer({ name: 'Ramesh' }),
    await services.customers.addCustomer({ name: 'Baban', type: 'seller' }),
  ];
  const undoTokens = [];
  for (const step of steps) {
    const undoToken = await runStep(services, step, customers[step.customerIndex].id, undoTokens);
    if (undoToken) {
      undoTokens.push(undoToken);
    }
  }
  return context.database;
}

function selectDerivedValues(database, receivablesQuery, totalsQuery) {
  return database.runQuery(async sql => ({
    receivables: await sql.selectRows(receivablesQuery),
    dailyTotals: await sql.selectRows(totalsQuery),
  }));
}

it('stores balances and totals that equal the sums after any adds, edits, deletes and undos', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const database = await createLedgerFromSteps(steps);

    expect(
      await selectDerivedValues(database, SELECT_STORED_RECEIVABLES, SELECT_STORED_TOTALS),
    ).toEqual(await selectDerivedValues(database, SELECT_SUMMED_RECEIVABLES, SELECT_SUMMED_TOTALS));
  });
  await fc.assert(property, { numRuns: 10 });
});
