import fc from 'fast-check';

import { actionArbitrary, LEDGER_ACTIONS } from '../../../dev/testing/model/ledgerActions';
import {
  calculateReceivablePaise,
  createModelLedger,
  describeBill,
  describeMonth,
} from '../../../dev/testing/model/modelLedger';
import { createTestLedger, getReceivablePaise, TODAY } from '../../../dev/testing/testLedger';
import { getMonth } from '../../domain/dates';

async function createLedgerAndModel() {
  const ledger = await createTestLedger({ fatRateTenThousandths: 87_516 });
  await ledger.services.prices.saveDefaults({ buyPricingMode: 'fat' });
  const customers = [];
  for (const type of ['buyer', 'buyer', 'seller']) {
    customers.push(
      await ledger.services.customers.addCustomer({ name: type, type, shift: 'both' }),
    );
  }
  return { ledger, model: createModelLedger(TODAY, customers) };
}

function listMonths(model) {
  return [...new Set([TODAY, ...model.records.map(record => record.date)].map(getMonth))];
}

function describeModel(model) {
  return {
    balances: model.customers.map(customer => calculateReceivablePaise(model, customer)),
    bills: model.bills.map(bill => describeBill(model, bill)),
    reports: listMonths(model).map(month => describeMonth(model, month)),
  };
}

async function describeLedger({ services }, model) {
  const statements = await Promise.all(
    model.bills.map(({ id }) => services.bills.getStatement(id)),
  );
  return {
    balances: await Promise.all(
      model.customers.map(customer => getReceivablePaise(services, customer)),
    ),
    bills: statements.map(statement => statement.bill),
    reports: await Promise.all(listMonths(model).map(services.reports.getMonthReport)),
  };
}

it('agrees with a plain in-memory ledger after each action of a random sequence', async () => {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 100, maxLength: 150 });
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const { ledger, model } = await createLedgerAndModel();
    for (const action of actions) {
      await LEDGER_ACTIONS[action.name](ledger, model, action);

      expect(await describeLedger(ledger, model)).toMatchObject(describeModel(model));
    }
  });

  await fc.assert(property, { numRuns: 3, endOnFailure: true });
});
