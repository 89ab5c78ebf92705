import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DATABASE_FILE_NAME } from '../../src/database/ledgerDatabase';
import { TABLE_NAMES } from '../../src/database/ledgerTables';
import { addDays } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { createServices } from '../../src/services/createServices';
import { createServiceContext } from '../../src/services/serviceContext';
import { createApiStandIn, STAND_IN_LOGIN } from '../standIns/apiStandIn';
import { addBackupRoutes, createCloudStorage } from '../standIns/backupApiStandIn';
import { buildSale, createLedgerWithBuyer, TODAY } from './testLedger';
import { createTestPlatform } from './testPlatform';

export const NOT_SQLITE_BYTES = Buffer.alloc(4096, 0x55);

/** The fixtures are frozen: each must stay readable by every later version of the app. */
export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '__fixtures__', fileName));
}

/** A phone before onboarding, whose database is not open yet. */
export function createNewPhone() {
  const platform = createTestPlatform();
  const context = createServiceContext(platform);
  return { platform, context, services: createServices(context) };
}

export function createPhoneWithDatabaseFile(fileBytes) {
  const phone = createNewPhone();
  phone.platform.database.writeDatabaseFile(DATABASE_FILE_NAME, fileBytes);
  return phone;
}

/** Ramesh with `entryCount` sales of ₹150, `dailyEntryCount` a day from today backwards. */
export async function createLedgerWithHistory(entryCount, dailyEntryCount = 1) {
  const ledger = await createLedgerWithBuyer();
  await ledger.services.milkEntries.saveEntry(buildSale(ledger.buyer));
  await ledger.context.database.runTransaction(async sql => {
    const firstEntry = await sql.selectFirstRow('SELECT * FROM milk_entries');
    const entries = Array.from({ length: entryCount }, (_, entryIndex) => ({
      ...firstEntry,
      id: createId(),
      date: addDays(TODAY, -Math.floor(entryIndex / dailyEntryCount)),
    }));
    await sql.insertRows('milk_entries', entries.slice(1));
  });
  return ledger;
}

/** Connects the phone to a stand-in server, on which the account has premium. */
function connectToCloud(phone, cloudStorage = createCloudStorage()) {
  const api = createApiStandIn(phone.platform);
  api.account.isPremium = true;
  addBackupRoutes(api, cloudStorage);
  phone.platform.fetch = api.fetch;
  return { ...phone, api, cloudStorage };
}

export async function signInToCloud(phone, cloudStorage) {
  const connectedPhone = connectToCloud(phone, cloudStorage);
  await phone.services.business.openLedger();
  await phone.services.session.signInWithCode(STAND_IN_LOGIN);
  return connectedPhone;
}

export async function exportBackupText({ platform, services }) {
  await services.backup.exportBackup('saveDialog');
  return platform.outputs.savedFiles.at(-1).text;
}

export async function restoreFile({ platform, services }, fileContent) {
  platform.queuePickedFile('backup.json', fileContent);
  const pickedFile = await platform.documents.pickFile();
  const preview = await services.restore.prepareRestore({
    kind: 'pickedFile',
    path: pickedFile.path,
  });
  await services.restore.applyRestore(preview);
}

export async function restoreRevision({ services }, revisionIndex = 0) {
  const { revisionId } = (await services.cloudBackup.fetchRevisions())[revisionIndex];
  await services.restore.applyRestore(
    await services.restore.prepareRestore({ kind: 'cloud', revisionId }),
  );
}

/** Reads every column of every ledger table, with the derived totals, without the backup code. */
export function dumpLedger({ context }) {
  return context.database.runQuery(async sql => {
    const tables = {
      daily_milk_totals: await sql.selectRows(
        'SELECT * FROM daily_milk_totals WHERE entry_count > 0',
      ),
    };
    for (const tableName of TABLE_NAMES) {
      const columns = await sql.selectRows(`PRAGMA table_info(${tableName})`);
      const keyColumns = columns.filter(column => column.pk > 0).map(column => column.name);
      tables[tableName] = await sql.selectRows(
        `SELECT * FROM ${tableName} ORDER BY ${keyColumns.join()}`,
      );
    }
    return tables;
  });
}

export async function getReceivablesByName({ services }) {
  const customers = await services.customers.listCustomers();
  return Object.fromEntries(customers.map(customer => [customer.name, customer.receivablePaise]));
}
