import { type UnzipFileInfo, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { SpreadsheetError } from '../../domain/spreadsheet';

const MAX_XML_BYTE_COUNT = 10_000_000;
const XML_ENTRY_PATTERN = /\.(xml|rels)$/;
const EXCEL_SIGNIFICANT_DIGIT_COUNT = 15;

/** read-excel-file inflates large entries in a Worker, which Hermes lacks, so they are stored. */
function repackWithoutCompression(workbookBytes: Uint8Array): Uint8Array {
  let xmlByteCount = 0;

  function acceptEntry({ name, originalSize }: UnzipFileInfo): boolean {
    if (!XML_ENTRY_PATTERN.test(name)) {
      return false;
    }
    xmlByteCount += originalSize;
    if (xmlByteCount > MAX_XML_BYTE_COUNT) {
      throw new SpreadsheetError(
        'fileTooLarge',
        `xmlByteCount ${xmlByteCount} exceeds ${MAX_XML_BYTE_COUNT}`,
      );
    }
    return true;
  }

  return zipSync(unzipSync(workbookBytes, { filter: acceptEntry }), { level: 0 });
}

function formatCell(value: unknown): string {
  if (typeof value === 'number') {
    // A series filled in steps of 0.1 stores 3.3000000000000003 where Excel shows 3.3.
    return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGIT_COUNT)));
  }
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  return String(value ?? '');
}

/** Returns the cells of the first sheet that has any, as text. */
export async function parseWorkbookRows(workbookBytes: Uint8Array): Promise<string[][]> {
  try {
    const sheets = await readXlsxFile(repackWithoutCompression(workbookBytes));
    const rows = sheets.find(sheet => sheet.data.length > 0)?.data ?? [];
    return rows.map(cells => cells.map(formatCell));
  } catch (error) {
    if (error instanceof SpreadsheetError) {
      throw error;
    }
    throw new SpreadsheetError('invalidWorkbook', `workbookBytes is not valid XLSX: ${error}`);
  }
}
