import { createSignedInLedger } from '../../../../dev/testing/testAccount';
import {
  createLedgerWithHistory,
  createNewPhone,
  dumpLedger,
  exportBackupText,
  getReceivablesByName,
  readFixture,
  restoreFile,
} from '../../../../dev/testing/testBackups';
import { createLedgerWithSeller } from '../../../../dev/testing/testLedger';
import { getTranslator } from '../../../i18n';
import { describeError } from '../../../i18n/errorMessages';

const BACKUP_TEXT = readFixture('backup-v1.json').toString();
const CHUNK_BYTE_COUNT = 256 * 1024;
const UNKNOWN_ID = '01900000-0000-7000-8000-000000000000';
const NOT_BACKUP_MESSAGE = 'This file is not a Doodh Bahi backup.';
const TOO_NEW_MESSAGE = 'Update the app first. This backup was made by a newer version.';

function editBackup(applyEdit, backupText = BACKUP_TEXT) {
  const backup = JSON.parse(backupText);
  applyEdit(backup);
  return JSON.stringify(backup);
}

function editFirstRow(tableName, changes) {
  return editBackup(({ tables }) => Object.assign(tables[tableName][0], changes));
}

function reverseKeyOrder(backupText) {
  return JSON.stringify(JSON.parse(backupText), (_key, value) => {
    const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
  });
}

describe('bad file', () => {
  const newerBackupText = editBackup(backup => {
    backup.schemaVersion = 2;
    backup.tables.customers[0].type = 'distributor';
  });
  let ledger;
  let originalRows;

  function readFailureMessage(fileContent) {
    return restoreFile(ledger, fileContent).catch(error =>
      describeError(getTranslator('en'), error),
    );
  }

  beforeAll(async () => {
    ledger = await createLedgerWithSeller();
    originalRows = await dumpLedger(ledger);
  });

  it.each([
    ['an empty file', '', 'This file is empty.'],
    [
      'a truncated file',
      BACKUP_TEXT.slice(0, 3000),
      'The end of this file is missing. Download or copy it again.',
    ],
    [
      'a file without its last brace',
      BACKUP_TEXT.slice(0, -2),
      'The end of this file is missing. Download or copy it again.',
    ],
    [
      'zero bytes inside the file',
      BACKUP_TEXT.replace('"routes"', '\0'.repeat(8)),
      'This backup is damaged and cannot be read.',
    ],
    ['a PDF', '%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n', NOT_BACKUP_MESSAGE],
    ['a photo', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]), NOT_BACKUP_MESSAGE],
    [
      'other JSON',
      '{"name":"milk","schemaVersion":7,"tables":{"customers":[{}]}}',
      NOT_BACKUP_MESSAGE,
    ],
    ['a JSON array', '[1,2,3]', NOT_BACKUP_MESSAGE],
    [
      'large JSON without rows',
      JSON.stringify({ photo: 'a'.repeat(1_500_000) }),
      NOT_BACKUP_MESSAGE,
    ],
    ['a newer schemaVersion', newerBackupText, TOO_NEW_MESSAGE],
    ['a newer schemaVersion after the rows', reverseKeyOrder(newerBackupText), TOO_NEW_MESSAGE],
    [
      'an entry whose customer is missing',
      editFirstRow('milk_entries', { customerId: UNKNOWN_ID }),
      'The customer of row 1 of “Milk entries” is missing.',
    ],
    [
      'an amount that is not quantity × rate',
      editFirstRow('milk_entries', { amountPaise: 1 }),
      'Row 1 of “Milk entries” has a wrong value.',
    ],
    [
      'an impossible date',
      editFirstRow('payments', { date: '2026-02-30' }),
      'Row 1 of “Payments” has a wrong value.',
    ],
    [
      'a rate chart without a grid',
      editFirstRow('rate_charts', { gridJson: '{}' }),
      'Row 1 of “Rate charts” has a wrong value.',
    ],
    [
      'a missing table',
      editBackup(({ tables }) => delete tables.adjustments),
      '“Items and discounts” has missing or extra rows in this backup.',
    ],
    [
      'a removed entry',
      editBackup(({ tables }) => tables.milk_entries.shift()),
      '“Milk entries” has missing or extra rows in this backup.',
    ],
    [
      'a repeated row',
      editBackup(({ tables }) => tables.adjustments.push(tables.adjustments[0])),
      'A row of “Items and discounts” is repeated, or refers to something missing.',
    ],
    [
      'an entry whose bill is missing',
      editFirstRow('milk_entries', { billId: UNKNOWN_ID }),
      'A row of “Milk entries” is repeated, or refers to something missing.',
    ],
  ])(
    'changes nothing and names the cause for %s',
    async (_description, fileContent, expectedMessage) => {
      expect(await readFailureMessage(fileContent)).toBe(expectedMessage);
      expect(await dumpLedger(ledger)).toEqual(originalRows);
    },
  );

  it('changes nothing and names the row when row 500 of 1,000 is invalid', async () => {
    const backupText = editBackup(
      ({ tables }) => Object.assign(tables.milk_entries[499], { quantityCentilitres: -1 }),
      await exportBackupText(await createLedgerWithHistory(1000)),
    );

    expect(await readFailureMessage(backupText)).toBe(
      'Row 500 of “Milk entries” has a wrong value.',
    );
    expect(await dumpLedger(ledger)).toEqual(originalRows);
  });
});

describe('re-saved file', () => {
  let expectedRows;

  beforeAll(async () => {
    const phone = createNewPhone();
    await restoreFile(phone, BACKUP_TEXT);
    expectedRows = await dumpLedger(phone);
  });

  it.each([
    ['a BOM', `\uFEFF${BACKUP_TEXT}`],
    ['CRLF', BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['indentation', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
    ['another key order', reverseKeyOrder(BACKUP_TEXT)],
    ['local times', BACKUP_TEXT.replaceAll('T01:00:00.000Z', 'T06:30:00+05:30')],
    ['Unicode escapes', BACKUP_TEXT.replace('रमेश', '\\u0930\\u092e\\u0947\\u0936')],
    ['a stored balance, which is recalculated', editFirstRow('customers', { receivablePaise: 1 })],
  ])('restores the same with %s', async (_description, fileContent) => {
    const phone = createNewPhone();

    await restoreFile(phone, fileContent);

    expect(await dumpLedger(phone)).toEqual(expectedRows);
  });

  it('keeps a letter whose bytes span two chunks', async () => {
    const nameByteOffset = Buffer.from(BACKUP_TEXT).indexOf('रमेश');
    const phone = createNewPhone();

    await restoreFile(phone, ' '.repeat(CHUNK_BYTE_COUNT - nameByteOffset - 1) + BACKUP_TEXT);

    expect(await getReceivablesByName(phone)).toEqual({ रमेश: 25_000, Baban: 30_000 });
  });

  it('grants nothing when edited to say isPremium', async () => {
    const ledger = await createSignedInLedger();
    const backupText = editBackup(backup => {
      backup.isPremium = true;
      backup.tables.business[0].isPremium = true;
      backup.tables.account = [{ isPremium: true, premiumExpiresAt: '2099-01-01T00:00:00.000Z' }];
    });

    await restoreFile(ledger, backupText);

    expect(await ledger.services.session.getSession()).toMatchObject({ isPremium: false });
  });
});
