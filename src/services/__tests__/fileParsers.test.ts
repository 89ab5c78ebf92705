import fc from 'fast-check';

import { buildWorkbook } from '../../../dev/testing/buildWorkbook';
import { buildSale, createLedgerWithBuyer } from '../../../dev/testing/testLedger';
import { parseCustomerTable } from '../../domain/customerImport/customerTable';
import { buildImportRows } from '../../domain/customerImport/importPreview';
import { CodedError } from '../../domain/errors';
import { parseRateChartRows } from '../../domain/rateChartImport';
import { parseSpreadsheetRows } from '../spreadsheets/spreadsheetRows';

const CHART_ROWS = [
  ['Fat/SNF', '8.0', '8.5', '9.0'],
  ['3.5', '33.10', '34.20', '35.30'],
  ['4.0', '35.00', '36.10', '37.20'],
  ['4.5', '37.00', '38.10', '39.20'],
];

const CUSTOMER_ROWS = [
  ['No', 'Name', 'Phone', 'Type', 'Balance', 'Litres'],
  ['1', 'Ramesh', '9000000001', 'buyer', '1,250', '1.5'],
  ['2', 'किशन शर्मा', '', 'seller', '-200', ''],
  ['3', 'Gopal', '', '', '', '2'],
];

const UNUSUAL_CELLS = [
  '',
  '"',
  ';',
  '\n',
  '0',
  '-1',
  '1e309',
  '४.५',
  'fat',
  'CLR',
  'cow',
  'rate',
  'name',
  '__proto__',
  'constructor',
];

const cellEditsArbitrary = fc.array(
  fc.record({
    rowIndex: fc.nat(4),
    columnIndex: fc.nat(6),
    text: fc.oneof(fc.constantFrom(...UNUSUAL_CELLS), fc.string({ unit: 'binary' })),
  }),
  { maxLength: 12 },
);

const byteEditsArbitrary = fc.array(fc.record({ offset: fc.nat(), byte: fc.nat(255) }), {
  minLength: 1,
  maxLength: 3,
});

function buildEditedCsv(rows, edits) {
  const editedRows = [...rows, []].map(cells => [...cells]);
  for (const { rowIndex, columnIndex, text } of edits) {
    editedRows[rowIndex][columnIndex] = text;
  }
  return Buffer.from(editedRows.map(cells => cells.join(',')).join('\n'));
}

function editBytes(bytes, edits) {
  const editedBytes = Uint8Array.from(bytes);
  for (const { offset, byte } of edits) {
    editedBytes[offset % bytes.length] = byte;
  }
  return editedBytes;
}

/** Resolves null if `promise` resolves, or rejects with an error that has a message for the owner. */
function findUnexpectedError(promise) {
  return promise.then(
    () => null,
    error => (error instanceof CodedError ? null : error),
  );
}

describe('a randomly edited file gives a value or a coded error', () => {
  it('as a rate chart', async () => {
    const property = fc.asyncProperty(cellEditsArbitrary, async edits => {
      const parsing = parseSpreadsheetRows(buildEditedCsv(CHART_ROWS, edits)).then(rows =>
        parseRateChartRows(rows, 'mixed'),
      );

      expect(await findUnexpectedError(parsing)).toBeNull();
    });
    await fc.assert(property, { numRuns: 500 });
  });

  it('as a customer list', async () => {
    const defaults = {
      type: 'buyer',
      routes: [],
      priceSettings: { sellPricingMode: 'flat', buyPricingMode: 'fat' },
    };
    const property = fc.asyncProperty(cellEditsArbitrary, async edits => {
      const parsing = parseSpreadsheetRows(buildEditedCsv(CUSTOMER_ROWS, edits)).then(rows =>
        buildImportRows(parseCustomerTable(rows), [], defaults),
      );

      expect(await findUnexpectedError(parsing)).toBeNull();
    });
    await fc.assert(property, { numRuns: 500 });
  });

  it('as an Excel workbook', async () => {
    const workbookBytes = buildWorkbook(CHART_ROWS);
    const property = fc.asyncProperty(byteEditsArbitrary, async edits => {
      const parsing = parseSpreadsheetRows(editBytes(workbookBytes, edits));

      expect(await findUnexpectedError(parsing)).toBeNull();
    });
    await fc.assert(property, { numRuns: 200 });
  });

  it('as a backup', async () => {
    const { services, platform, buyer } = await createLedgerWithBuyer();
    await services.milkEntries.saveEntry(buildSale(buyer));
    await services.backup.exportBackup('saveDialog');
    const backupBytes = Buffer.from(platform.outputs.savedFiles[0].text);
    const property = fc.asyncProperty(byteEditsArbitrary, async edits => {
      platform.queuePickedFile('backup.json', editBytes(backupBytes, edits));
      const { path } = await platform.documents.pickFile();

      const restoring = services.restore
        .prepareRestore({ kind: 'pickedFile', path })
        .then(services.restore.applyRestore);

      expect(await findUnexpectedError(restoring)).toBeNull();
    });
    await fc.assert(property, { numRuns: 150 });
  });
});
