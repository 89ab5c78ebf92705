import fc from 'fast-check';

import { createCompleteLedger } from '../../../../dev/testing/completeLedger';
import {
  createNewPhone,
  dumpLedger,
  exportBackupText,
  getReceivablesByName,
  readFixture,
  restoreFile,
  restoreRevision,
  signInToCloud,
} from '../../../../dev/testing/testBackups';
import {
  buildAdjustment,
  buildPayment,
  buildSale,
  TODAY,
} from '../../../../dev/testing/testLedger';
import { addDays } from '../../../domain/dates';
import { createId } from '../../../domain/ids';
import {
  AMOUNT_PAISE_RANGE,
  FAT_TENTHS_RANGE,
  QUANTITY_CENTILITRES_RANGE,
  RATE_PAISE_RANGE,
  SNF_TENTHS_RANGE,
} from '../../../domain/limits';
import { ROW_SCHEMAS } from '../rowSchemas';

/** Derived values and the state of one phone. Android adds `android_metadata` by itself. */
const DEVICE_TABLE_NAMES = [
  'android_metadata',
  'backup_ranges',
  'bulk_drafts',
  'daily_milk_totals',
  'device_state',
  'ledger_changes',
];

function createIntegerArbitrary({ minimum, maximum }) {
  return fc.integer({ min: minimum, max: maximum });
}

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'सु', 'பா', '🐄', '"', "'", '\\', ']}', '<b>', '=1', '0'),
  minLength: 1,
  maxLength: 8,
});
const recordArbitraries = {
  date: fc.integer({ min: -800, max: 0 }).map(dayOffset => addDays(TODAY, dayOffset)),
  isDeleted: fc.boolean(),
};
const amountArbitrary = createIntegerArbitrary(AMOUNT_PAISE_RANGE);
const recordArbitrary = fc.oneof(
  fc.record({
    ...recordArbitraries,
    recordType: fc.constant('milkEntry'),
    shift: fc.constantFrom('morning', 'evening'),
    kind: fc.constantFrom('sale', 'purchase'),
    quantityCentilitres: createIntegerArbitrary(QUANTITY_CENTILITRES_RANGE),
    fatTenths: createIntegerArbitrary(FAT_TENTHS_RANGE),
    snfTenths: createIntegerArbitrary(SNF_TENTHS_RANGE),
    typedRatePaise: fc.option(createIntegerArbitrary(RATE_PAISE_RANGE), { freq: 2 }),
  }),
  fc.record({
    ...recordArbitraries,
    recordType: fc.constant('payment'),
    direction: fc.constantFrom('received', 'paid'),
    amountPaise: amountArbitrary,
    note: fc.option(textArbitrary),
  }),
  fc.record({
    ...recordArbitraries,
    recordType: fc.constant('adjustment'),
    kind: fc.constantFrom('charge', 'credit'),
    amountPaise: amountArbitrary,
    label: textArbitrary,
  }),
);
const customerArbitrary = fc.record({
  draft: fc.record({
    name: textArbitrary,
    type: fc.constantFrom('buyer', 'seller'),
    shift: fc.constantFrom('morning', 'evening', 'both'),
    pricingMode: fc.constantFrom(null, 'flat', 'fat', 'fatSnf'),
    language: fc.constantFrom(null, 'hi', 'ta'),
    openingReceivablePaise: fc.integer({ min: -1_000_000_000, max: 1_000_000_000 }),
  }),
  records: fc.array(recordArbitrary, { maxLength: 8 }),
  status: fc.constantFrom('active', 'archived'),
});

function saveRecord(services, customer, record) {
  switch (record.recordType) {
    case 'milkEntry':
      return services.milkEntries.saveEntry(buildSale(customer, record), {
        duplicateResolution: 'add',
      });
    case 'payment':
      return services.payments.savePayment(buildPayment(customer, record));
    default:
      return services.adjustments.saveAdjustment(buildAdjustment(customer, record));
  }
}

async function addGeneratedCustomer({ services }, { draft, records, status }) {
  const customer = await services.customers.addCustomer(draft);
  for (const record of records) {
    const id = createId();
    await saveRecord(services, customer, { ...record, id });
    if (record.isDeleted) {
      await services.records.deleteRecord(record.recordType, id);
    }
  }
  const billedEntry = records.find(
    record => record.recordType === 'milkEntry' && !record.isDeleted,
  );
  if (billedEntry) {
    await services.bills.issueBill(customer.id, {
      fromDate: billedEntry.date,
      toDate: billedEntry.date,
    });
  }
  await services.customers.setCustomerStatus(customer.id, status);
}

async function exportTables(ledger) {
  return JSON.parse(await exportBackupText(ledger)).tables;
}

it('gives the same tables after export, wipe, restore and a second export', async () => {
  const property = fc.asyncProperty(
    fc.array(customerArbitrary, { maxLength: 4 }),
    async customers => {
      const ledger = await createCompleteLedger();
      for (const customer of customers) {
        await addGeneratedCustomer(ledger, customer);
      }
      const expectedRows = await dumpLedger(ledger);
      const backupText = await exportBackupText(ledger);

      await ledger.services.deletion.deleteAllData();
      await restoreFile(ledger, backupText);

      expect(await dumpLedger(ledger)).toEqual(expectedRows);
      expect(await exportTables(ledger)).toEqual(JSON.parse(backupText).tables);
    },
  );

  await fc.assert(property, { numRuns: 6, endOnFailure: true });
});

it('exports rows of every table that is not specific to the phone', async () => {
  const ledger = await createCompleteLedger();
  const storedTables = await ledger.context.database.runQuery(sql =>
    sql.selectRows("SELECT name FROM sqlite_master WHERE type = 'table'"),
  );

  const exportedTables = await exportTables(ledger);

  const missingTables = storedTables.filter(
    ({ name }) => !DEVICE_TABLE_NAMES.includes(name) && !exportedTables[name]?.length,
  );
  expect(missingTables).toEqual([]);
});

it('has a restore rule for every exported column', async () => {
  const exportedTables = await exportTables(await createCompleteLedger());

  const droppedKeys = Object.entries(exportedTables).flatMap(([tableName, [row]]) =>
    Object.keys(row).filter(key => !ROW_SCHEMAS[tableName].entries[key]),
  );

  expect(droppedKeys).toEqual([]);
});

it('gives a second phone the same tables through the cloud', async () => {
  const ledger = await signInToCloud(await createCompleteLedger());
  const secondPhone = await signInToCloud(createNewPhone(), ledger.cloudStorage);

  await ledger.services.cloudBackup.uploadBackup();
  await restoreRevision(secondPhone);

  expect(await dumpLedger(secondPhone)).toEqual(await dumpLedger(ledger));
});

it('restores the frozen version 1 backup with its balances', async () => {
  const phone = createNewPhone();

  await restoreFile(phone, readFixture('backup-v1.json'));

  expect(await getReceivablesByName(phone)).toEqual({ रमेश: 25_000, Baban: 30_000 });
});
