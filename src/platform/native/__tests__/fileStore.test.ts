import './nativeModules';

import { nativeDatabaseDriver } from '../databaseDriver';
import { nativeFileStore as files } from '../fileStore';
import { createNativeError, fileSystemModule } from './nativeModules';

describe('nativeFileStore', () => {
  it('writes Indian text into a new directory', async () => {
    await files.writeText('documents/bills/a.txt', 'किशन ₹');

    expect(await files.readText('documents/bills/a.txt')).toBe('किशन ₹');
  });

  it('leaves nothing of a longer file that it overwrites', async () => {
    await files.writeText('cache/a.txt', 'a long text');

    await files.writeText('cache/a.txt', 'short');

    expect(await files.readText('cache/a.txt')).toBe('short');
  });

  it.each([
    [1, [98, 99]],
    [3, []],
  ])('reads the bytes left after byteOffset %d', async (byteOffset, expectedBytes) => {
    await files.writeText('cache/a.txt', 'abc');

    expect([...(await files.readBytes('cache/a.txt', byteOffset, 10))]).toEqual(expectedBytes);
  });

  it('moves a file over an existing one', async () => {
    await files.writeText('cache/new.txt', 'new');
    await files.writeText('documents/a.txt', 'old');

    await files.moveFile('cache/new.txt', 'documents/a.txt');

    expect(await files.readText('documents/a.txt')).toBe('new');
  });

  it.each([
    ['getFileSize', null],
    ['listFiles', []],
    ['deletePath', undefined],
  ])('resolves %s for a missing path', async (functionName, expected) => {
    expect(await files[functionName]('cache/missing')).toEqual(expected);
  });

  it.each([
    ['EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)'],
    ['NSCocoaErrorDomain:640', 'वॉल्यूम में जगह नहीं है'],
  ])('reports %s as a full disk', async (code, message) => {
    fileSystemModule.appendFile.mockRejectedValueOnce(createNativeError(code, message));

    await expect(files.appendText('cache/a.txt', 'a')).rejects.toMatchObject({ code: 'diskFull' });
  });
});

describe('nativeDatabaseDriver', () => {
  beforeEach(async () => {
    await files.writeText('documents/ledger.db', 'database');
    await files.writeText('documents/ledger.db-wal', 'journal');
  });

  it('renames the write-ahead log with its database', async () => {
    await nativeDatabaseDriver.renameDatabase('ledger.db', 'damaged.db');

    expect(await files.listFiles('documents/')).toEqual(['damaged.db', 'damaged.db-wal']);
  });

  it('deletes the write-ahead log with its database', async () => {
    await nativeDatabaseDriver.deleteDatabase('ledger.db');

    expect(await files.listFiles('documents/')).toEqual([]);
  });

  it('lists databases without their journals', async () => {
    expect(await nativeDatabaseDriver.listDatabases()).toEqual(['ledger.db']);
  });
});
