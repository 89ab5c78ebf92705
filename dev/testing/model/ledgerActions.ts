// Each action makes the same change through the real services and in the model ledger.
import fc from 'fast-check';

import { addDays } from '../../../src/domain/dates';
import { createId } from '../../../src/domain/ids';
import { exportBackupText, restoreFile } from '../testBackups';
import { CONFIRMED } from '../testLedger';
import {
  calculateAmountPaise,
  calculateRatePaise,
  findBillErrorCode,
  listOpenBills,
  outdateBills,
} from './modelLedger';

function selectItem(items, index) {
  return items[index % items.length];
}

function buildDraft(model, { index, dayOffset }) {
  const customerId = selectItem(model.customers, index).id;
  return { id: createId(), customerId, date: addDays(model.today, -dayOffset) };
}

function insertRecord(model, record) {
  model.records.push(record);
  outdateBills(model, record.customerId, record.date);
}

function removeRecord(model, record) {
  model.records.splice(model.records.indexOf(record), 1);
  outdateBills(model, record.customerId, record.date);
}

/** An entry that has a rate keeps it. */
function insertEntry(model, draft) {
  const entry = { ratePaise: calculateRatePaise(model, draft), ...draft };
  insertRecord(model, {
    ...entry,
    recordType: 'milkEntry',
    amountPaise: calculateAmountPaise(entry),
  });
}

function listDuplicates(model, draft) {
  const keys = ['customerId', 'date', 'shift', 'kind'];
  return model.records.filter(record => keys.every(key => record[key] === draft[key]));
}

const RECORD_ACTIONS = {
  async addEntry({ services }, model, input) {
    const { shift, entryKind: kind, quantityCentilitres, fatTenths, duplicateResolution } = input;
    const draft = { ...buildDraft(model, input), shift, kind, quantityCentilitres, fatTenths };
    await services.milkEntries.saveEntry(draft, { ...CONFIRMED, duplicateResolution });
    if (duplicateResolution === 'replace') {
      listDuplicates(model, draft).forEach(entry => removeRecord(model, entry));
    }
    insertEntry(model, draft);
  },

  async correctEntry({ services }, model, { index, quantityCentilitres }) {
    const entry = selectItem(
      model.records.filter(record => record.recordType === 'milkEntry'),
      index,
    );
    if (entry) {
      await services.milkEntries.saveEntry({ ...entry, quantityCentilitres }, CONFIRMED);
      removeRecord(model, entry);
      insertEntry(model, { ...entry, quantityCentilitres });
    }
  },

  async saveRound({ services }, model, { dayOffset, shift, quantityCentilitres, fatTenths }) {
    const round = { date: addDays(model.today, -dayOffset), shift, routeFilter: 'all' };
    const emptyRows = (await services.bulkEntry.getRound(round)).rows.filter(
      row => row.entries.length === 0,
    );
    const text = { quantity: String(quantityCentilitres / 100), fat: String(fatTenths / 10) };
    const typedRows = Object.fromEntries(emptyRows.map(row => [row.key, text]));
    await services.bulkEntry.saveRound(round, typedRows, CONFIRMED);

    const { rows } = await services.bulkEntry.getRound(round);
    for (const { id: customerId, type } of model.customers) {
      const draft = { ...round, customerId, kind: type === 'buyer' ? 'sale' : 'purchase' };
      if (listDuplicates(model, draft).length === 0) {
        const [{ id }] = rows.find(row => row.customer.id === customerId).entries;
        insertEntry(model, { ...draft, id, quantityCentilitres, fatTenths });
      }
    }
  },

  async addPayment({ services }, model, input) {
    const { direction, amountPaise } = input;
    const draft = { ...buildDraft(model, input), direction, amountPaise };
    await services.payments.savePayment(draft, CONFIRMED);
    model.records.push({ ...draft, recordType: 'payment', kind: direction });
    for (const bill of listOpenBills(model, draft.customerId)) {
      bill.isOutdated ||= bill.toDate >= draft.date && bill.toDate < model.today;
    }
  },

  async addAdjustment({ services }, model, input) {
    const { adjustmentKind: kind, amountPaise } = input;
    const draft = { ...buildDraft(model, input), kind, amountPaise, label: 'Ghee' };
    await services.adjustments.saveAdjustment(draft, CONFIRMED);
    insertRecord(model, { ...draft, recordType: 'adjustment' });
  },

  async deleteRecord({ services }, model, { index }) {
    const record = selectItem(model.records, index);
    if (record) {
      await services.records.deleteRecord(record.recordType, record.id, CONFIRMED);
      removeRecord(model, record);
    }
  },

  async deleteRecordAndUndo({ services: { records } }, model, { index }) {
    const record = selectItem(model.records, index);
    if (record) {
      await records.undoChange(await records.deleteRecord(record.recordType, record.id, CONFIRMED));
    }
  },
};

const BILL_ACTIONS = {
  async issueBill({ services }, model, { index, dayOffset, dayCount }) {
    const customer = selectItem(model.customers, index);
    const toDate = addDays(model.today, -dayOffset);
    const period = { fromDate: addDays(toDate, -dayCount), toDate };
    const errorCode = findBillErrorCode(model, { customer, ...period });
    const result = await services.bills.issueBill(customer.id, period).catch(error => error);

    const isRepeated = model.bills.some(bill => bill.id === result.id);
    expect(isRepeated ? 'periodOverlap' : result.code).toBe(errorCode);
    if (!errorCode) {
      model.bills.push({
        id: result.id,
        customer,
        ...period,
        isOutdated: false,
        isCancelled: false,
      });
    }
  },

  async regenerateBills({ services }, model) {
    for (const bill of model.bills.filter(
      ({ isOutdated, isCancelled }) => isOutdated && !isCancelled,
    )) {
      await services.bills.regenerateBill(bill.id);
      bill.isOutdated = false;
    }
  },

  async cancelBill({ services }, model, { index }) {
    const bill = listOpenBills(model, selectItem(model.customers, index).id).at(1);
    if (bill) {
      await services.bills.cancelBill(bill.id);
      bill.isCancelled = true;
    }
  },
};

const BUSINESS_ACTIONS = {
  async changeSellRate({ services }, model, { ratePaise }) {
    await services.prices.saveDefaults({ milkPrices: { mixed: { sellRatePaise: ratePaise } } });
    model.sellRatePaise = ratePaise;
  },

  async changeOpeningBalance({ services }, model, { index, direction, amountPaise }) {
    const customer = selectItem(model.customers, index);
    customer.openingPaise += direction === 'paid' ? amountPaise : -amountPaise;
    await services.customers.updateCustomer(
      customer.id,
      { openingReceivablePaise: customer.openingPaise },
      CONFIRMED,
    );
    outdateBills(model, customer.id, '');
  },

  async advanceClock({ platform }, model, { dayCount }) {
    model.today = addDays(model.today, dayCount);
    platform.clock.setTime(`${model.today}T05:00`);
  },

  async exportAndRestore(ledger) {
    await restoreFile(ledger, await exportBackupText(ledger));
  },
};

export const LEDGER_ACTIONS = { ...RECORD_ACTIONS, ...BILL_ACTIONS, ...BUSINESS_ACTIONS };

/** Each action reads the values that it needs. `index` selects a customer or a record. */
export const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(LEDGER_ACTIONS), 'addEntry', 'addEntry', 'issueBill'),
  index: fc.nat(1000),
  dayOffset: fc.nat(5),
  dayCount: fc.nat(10),
  shift: fc.constantFrom('morning', 'evening'),
  entryKind: fc.constantFrom('sale', 'purchase'),
  direction: fc.constantFrom('received', 'paid'),
  adjustmentKind: fc.constantFrom('charge', 'credit'),
  duplicateResolution: fc.constantFrom('add', 'replace'),
  quantityCentilitres: fc.integer({ min: 1, max: 2000 }),
  fatTenths: fc.integer({ min: 20, max: 120 }),
  ratePaise: fc.integer({ min: 3000, max: 9000 }),
  amountPaise: fc.integer({ min: 1, max: 200_000 }),
});
