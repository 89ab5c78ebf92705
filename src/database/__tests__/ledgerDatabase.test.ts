import {
  createNewPhone,
  createPhoneWithDatabaseFile,
  getReceivablesByName,
  NOT_SQLITE_BYTES,
  readFixture,
} from '../../../dev/testing/testBackups';
import {
  buildPayment,
  createLedgerWithBuyer,
  createTestLedger,
} from '../../../dev/testing/testLedger';
import { DATABASE_FILE_NAME } from '../ledgerDatabase';

/** Runs one statement on the closed database file, outside the app's connection. */
async function executeOnFile({ platform }, statement) {
  const connection = await platform.database.openDatabase(DATABASE_FILE_NAME);
  const rows = await connection.execute(statement);
  await connection.close();
  return rows;
}

async function createClosedLedger(userVersion) {
  const ledger = await createLedgerWithBuyer();
  await ledger.context.database.closeConnection();
  await executeOnFile(ledger, `PRAGMA user_version = ${userVersion}`);
  return ledger;
}

function selectRows({ context }, statement) {
  return context.database.runQuery(sql => sql.selectRows(statement));
}

async function listSchemaStatements(phone) {
  await phone.services.business.openLedger();
  const rows = await selectRows(
    phone,
    'SELECT sql FROM sqlite_master WHERE sql IS NOT NULL ORDER BY name',
  );
  return rows.map(row => row.sql.replace(/\s+/g, ' '));
}

describe('connection', () => {
  it('enforces foreign keys', async () => {
    const { context, services, buyer } = await createLedgerWithBuyer();
    await services.payments.savePayment(buildPayment(buyer));

    const deletion = context.database.runTransaction(sql =>
      sql.runStatement('DELETE FROM customers'),
    );

    await expect(deletion).rejects.toThrow('FOREIGN KEY constraint failed');
  });

  it('sets synchronous to FULL', async () => {
    const ledger = await createTestLedger();

    expect(await selectRows(ledger, 'PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
  });

  it('rolls back a transaction that throws', async () => {
    const ledger = await createLedgerWithBuyer();

    const transaction = ledger.context.database.runTransaction(async sql => {
      await sql.runStatement("UPDATE customers SET name = 'Suresh'");
      throw new Error('later step failed');
    });

    await expect(transaction).rejects.toThrow('later step failed');
    expect(await selectRows(ledger, 'SELECT name FROM customers')).toEqual([{ name: 'Ramesh' }]);
  });

  it('holds a query until the running transaction has ended', async () => {
    const ledger = await createLedgerWithBuyer();

    ledger.context.database.runTransaction(async sql => {
      await sql.runStatement("UPDATE customers SET name = 'Intermediate'");
      await sql.runStatement("UPDATE customers SET name = 'Suresh'");
    });

    expect(await selectRows(ledger, 'SELECT name FROM customers')).toEqual([{ name: 'Suresh' }]);
  });

  it('opens on a retry after a transient failure', async () => {
    const { platform, services } = await createClosedLedger(1);
    platform.database.failStatement(/^PRAGMA user_version/, { message: 'database is locked' });
    await expect(services.business.openLedger()).rejects.toMatchObject({ code: 'openFailed' });

    expect(await services.business.openLedger()).toMatchObject({ name: 'Shree Ganesh Dairy' });
  });
});

describe('migration', () => {
  it.each([
    ['a statement', /^CREATE TABLE payments/],
    ['the version bump', /^PRAGMA user_version = 1/],
  ])('leaves no table and no version when %s fails', async (_description, statementPattern) => {
    const phone = createNewPhone();
    phone.platform.database.failStatement(statementPattern);

    await expect(phone.services.business.openLedger()).rejects.toMatchObject({ code: 'diskFull' });

    expect(await executeOnFile(phone, 'SELECT name FROM sqlite_master')).toEqual([]);
    expect(await executeOnFile(phone, 'PRAGMA user_version')).toEqual([{ user_version: 0 }]);
  });

  it('treats a database with only android_metadata as new', async () => {
    const phone = createNewPhone();
    await executeOnFile(phone, 'CREATE TABLE android_metadata (locale TEXT)');

    expect(await phone.services.business.openLedger()).toBeNull();
  });

  it('opens the frozen version 1 database with its balances', async () => {
    const phone = createPhoneWithDatabaseFile(readFixture('ledger-v1.db'));

    await phone.services.business.openLedger();

    expect(await getReceivablesByName(phone)).toEqual({ रमेश: 25_000, Baban: 30_000 });
  });

  it('brings the frozen version 1 database to the schema of a new one', async () => {
    const phone = createPhoneWithDatabaseFile(readFixture('ledger-v1.db'));

    expect(await listSchemaStatements(phone)).toEqual(await listSchemaStatements(createNewPhone()));
  });
});

describe('database of a newer version', () => {
  it('is refused', async () => {
    const { services } = await createClosedLedger(2);

    await expect(services.business.openLedger()).rejects.toMatchObject({ code: 'schemaTooNew' });
  });

  it('keeps its version', async () => {
    const ledger = await createClosedLedger(2);

    await ledger.services.business.openLedger().catch(() => undefined);

    expect(await executeOnFile(ledger, 'PRAGMA user_version')).toEqual([{ user_version: 2 }]);
  });
});

describe.each([
  ['is not SQLite', () => NOT_SQLITE_BYTES],
  ['is truncated', () => readFixture('ledger-v1.db').subarray(0, 5000)],
  // Bytes 60 to 63 of the header hold user_version.
  ['has lost its version', () => readFixture('ledger-v1.db').fill(0, 60, 64)],
])('database file that %s', (_description, createFileBytes) => {
  it('fails to open instead of starting a first launch', async () => {
    const { services } = createPhoneWithDatabaseFile(createFileBytes());

    await expect(services.business.openLedger()).rejects.toMatchObject({ code: 'openFailed' });
  });

  it('keeps its bytes', async () => {
    const { platform, services } = createPhoneWithDatabaseFile(createFileBytes());

    await services.business.openLedger().catch(() => undefined);

    expect(
      Buffer.compare(platform.database.readDatabaseFile(DATABASE_FILE_NAME), createFileBytes()),
    ).toBe(0);
  });

  it('keeps secure storage', async () => {
    const { platform, services } = createPhoneWithDatabaseFile(createFileBytes());
    await platform.secureStorage.setItem('key', 'value');

    await services.business.openLedger().catch(() => undefined);

    expect(await platform.secureStorage.getItem('key')).toBe('value');
  });
});
