import { parseCsvRows, SpreadsheetError } from '../../domain/spreadsheet';
import { decodeUtf8 } from '../../domain/utf8';
import { parseWorkbookRows } from './workbookRows';

// The format is read from the first bytes, because messaging apps drop or change file extensions.
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const REJECTED_FORMATS = [
  { name: 'XLS or encrypted XLSX', signature: [0xd0, 0xcf, 0x11, 0xe0], code: 'legacyExcel' },
  { name: 'PDF', signature: [0x25, 0x50, 0x44, 0x46], code: 'pdf' },
  { name: 'UTF-16', signature: [0xff, 0xfe], code: 'invalidEncoding' },
] as const;

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, byteIndex) => bytes[byteIndex] === byte);
}

function decodeCsvText(bytes: Uint8Array): string {
  const rejectedFormat = REJECTED_FORMATS.find(({ signature }) => hasSignature(bytes, signature));
  if (rejectedFormat) {
    throw new SpreadsheetError(rejectedFormat.code, `format ${rejectedFormat.name} is unsupported`);
  }
  if (bytes.includes(0)) {
    throw new SpreadsheetError('unsupportedFormat', 'bytes is binary data of an unknown format');
  }
  try {
    return decodeUtf8(bytes);
  } catch (error) {
    throw new SpreadsheetError('invalidEncoding', `bytes is not valid UTF-8: ${error}`);
  }
}

/** Reads a CSV or XLSX file as rows of text. Blank rows are kept, so row numbers match the file. */
export async function parseSpreadsheetRows(bytes: Uint8Array): Promise<string[][]> {
  const rows = hasSignature(bytes, ZIP_SIGNATURE)
    ? await parseWorkbookRows(bytes)
    : parseCsvRows(decodeCsvText(bytes));
  if (rows.length === 0) {
    throw new SpreadsheetError('emptyFile', `${bytes.length} bytes hold no cell`);
  }
  return rows;
}
