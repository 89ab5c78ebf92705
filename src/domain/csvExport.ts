import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

/** Excel reads a CSV file as UTF-8 only if it starts with this byte order mark. */
export const CSV_PREFIX = '\uFEFF';

export type CsvRow = (string | number | null)[];

/** Ends every row with CRLF. Text that a spreadsheet would run as a formula gets an apostrophe. */
export function formatCsvRows(rows: CsvRow[]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: true })}\r\n`;
}
