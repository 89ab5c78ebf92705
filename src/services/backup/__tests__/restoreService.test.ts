import {
  createLedgerWithHistory,
  createPhoneWithDatabaseFile,
  dumpLedger,
  getReceivablesByName,
  NOT_SQLITE_BYTES,
  readFixture,
  restoreFile,
} from '../../../../dev/testing/testBackups';
import { DATABASE_FILE_NAME } from '../../../database/ledgerDatabase';
import { StorageError } from '../../../domain/errors';

const BACKUP_BYTES = readFixture('backup-v1.json');

async function listSafetyCopies({ services }) {
  return (await services.backup.getStatus()).safetyCopies;
}

describe('over a ledger', () => {
  it('shows the counts of the file and of the phone before anything changes', async () => {
    const ledger = await createLedgerWithHistory(5);
    await ledger.platform.files.writeText('cache/picked', BACKUP_BYTES.toString());

    const preview = await ledger.services.restore.prepareRestore({
      kind: 'pickedFile',
      path: 'cache/picked',
    });

    expect(preview.backup.summary).toMatchObject({ customerCount: 2, entryCount: 2 });
    expect(preview.phoneSummary).toMatchObject({ customerCount: 1, entryCount: 5 });
    expect(await getReceivablesByName(ledger)).toEqual({ Ramesh: 75_000 });
  });

  it('can be reverted with the safety copy', async () => {
    const ledger = await createLedgerWithHistory(5);
    const { restore } = ledger.services;
    const originalRows = await dumpLedger(ledger);
    await restoreFile(ledger, BACKUP_BYTES);

    const [{ path }] = await listSafetyCopies(ledger);
    await restore.applyRestore(await restore.prepareRestore({ kind: 'safetyCopy', path }));

    expect(await dumpLedger(ledger)).toEqual(originalRows);
  });

  it('keeps the files of the three newest safety copies', async () => {
    const ledger = await createLedgerWithHistory(1);

    for (let restoreCount = 0; restoreCount < 4; restoreCount += 1) {
      await restoreFile(ledger, BACKUP_BYTES);
    }

    expect(await ledger.platform.files.listFiles('documents/safety-copies')).toHaveLength(3);
  });

  it('deletes the bill PDFs of the replaced ledger', async () => {
    const ledger = await createLedgerWithHistory(1);
    await ledger.platform.files.writeText('documents/bills/B-2027-0001.pdf', 'Ramesh');

    await restoreFile(ledger, BACKUP_BYTES);

    expect(await ledger.platform.files.listFiles('documents/bills')).toEqual([]);
  });

  it.each([
    ['staging the rows', 'writeText'],
    ['writing the safety copy', 'appendText'],
  ])('changes nothing when the disk fills while %s', async (_description, methodName) => {
    const ledger = await createLedgerWithHistory(5);
    jest
      .spyOn(ledger.platform.files, methodName)
      .mockRejectedValue(new StorageError('diskFull', 'ENOSPC'));

    await expect(restoreFile(ledger, BACKUP_BYTES)).rejects.toMatchObject({ code: 'diskFull' });

    expect(await getReceivablesByName(ledger)).toEqual({ Ramesh: 75_000 });
  });

  it.each([/^INSERT INTO payments/, /^COMMIT/])(
    'changes nothing when the disk fills at %s',
    async statementPattern => {
      const ledger = await createLedgerWithHistory(5);
      const originalRows = await dumpLedger(ledger);
      ledger.platform.database.failStatement(statementPattern);

      await expect(restoreFile(ledger, BACKUP_BYTES)).rejects.toMatchObject({ code: 'diskFull' });

      expect(await dumpLedger(ledger)).toEqual(originalRows);
      expect(await ledger.platform.files.listFiles('documents/safety-copies')).toEqual([]);
    },
  );
});

describe('over a damaged database', () => {
  it('restores into a new database', async () => {
    const phone = createPhoneWithDatabaseFile(NOT_SQLITE_BYTES);

    await restoreFile(phone, BACKUP_BYTES);

    expect(await getReceivablesByName(phone)).toEqual({ रमेश: 25_000, Baban: 30_000 });
  });

  it('keeps the damaged file under another name', async () => {
    const phone = createPhoneWithDatabaseFile(NOT_SQLITE_BYTES);
    const { database } = phone.platform;

    await restoreFile(phone, BACKUP_BYTES);

    const otherFileName = (await database.listDatabases()).find(
      name => name !== DATABASE_FILE_NAME,
    );
    expect(Buffer.from(database.readDatabaseFile(otherFileName))).toEqual(NOT_SQLITE_BYTES);
  });

  it('keeps secure storage', async () => {
    const phone = createPhoneWithDatabaseFile(NOT_SQLITE_BYTES);
    await phone.platform.secureStorage.setItem('key', 'value');

    await restoreFile(phone, BACKUP_BYTES);
    await phone.services.business.openLedger();

    expect(await phone.platform.secureStorage.getItem('key')).toBe('value');
  });

  it('does not turn a failed restore into a first launch', async () => {
    const phone = createPhoneWithDatabaseFile(NOT_SQLITE_BYTES);
    phone.platform.database.failStatement(/^INSERT INTO payments/);

    await expect(restoreFile(phone, BACKUP_BYTES)).rejects.toMatchObject({ code: 'diskFull' });

    await expect(phone.services.business.openLedger()).rejects.toMatchObject({
      code: 'openFailed',
    });
  });

  it('does not turn a failed rename into a first launch', async () => {
    const phone = createPhoneWithDatabaseFile(NOT_SQLITE_BYTES);
    const { renameDatabase } = phone.platform.database;
    jest
      .spyOn(phone.platform.database, 'renameDatabase')
      .mockImplementationOnce(renameDatabase)
      .mockRejectedValueOnce(new Error('EIO'));

    await expect(restoreFile(phone, BACKUP_BYTES)).rejects.toThrow();

    await expect(phone.services.business.openLedger()).rejects.toMatchObject({
      code: 'openFailed',
    });
  });

  it('replaces a database whose damage shows only when its rows are read', async () => {
    const ledger = await createLedgerWithHistory(5);
    ledger.platform.database.failStatement(/^SELECT \* FROM milk_entries/, {
      message: 'database disk image is malformed',
    });

    await restoreFile(ledger, BACKUP_BYTES);

    expect(await getReceivablesByName(ledger)).toEqual({ रमेश: 25_000, Baban: 30_000 });
  });
});

it('refuses to replace a database of a newer version', async () => {
  // Byte 63 of the header is the low byte of user_version.
  const phone = createPhoneWithDatabaseFile(readFixture('ledger-v1.db').fill(2, 63, 64));

  await expect(restoreFile(phone, BACKUP_BYTES)).rejects.toMatchObject({ code: 'schemaTooNew' });
});
