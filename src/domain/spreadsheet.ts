import Papa from 'papaparse';

import { CodedError } from './errors';

export type SpreadsheetErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'legacyExcel'
  | 'pdf'
  | 'unsupportedFormat'
  | 'invalidWorkbook'
  | 'invalidEncoding'
  | 'invalidQuotes';

export class SpreadsheetError extends CodedError<SpreadsheetErrorCode> {
  readonly scope = 'spreadsheet';
}

/** The most rows, such as titles and dates, that may precede the header. */
export const MAX_TITLE_ROW_COUNT = 30;

const ALTERNATIVE_DELIMITERS = ['\t', ';', '|'];
const DELIMITER_SAMPLE_ROW_COUNT = 100;

function countDelimitedRows(csvText: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(csvText, {
    delimiter,
    preview: DELIMITER_SAMPLE_ROW_COUNT,
  });
  return data.filter(cells => cells.length > 1).length;
}

/**
 * Papa Parse's own guess expects a constant column count, which title rows break. Titles and
 * decimal commas also put commas on every line, so any other delimiter on most lines wins.
 */
function detectDelimiter(csvText: string): string {
  const thresholdRowCount = Math.max(countDelimitedRows(csvText, ',') / 2, 1);
  const alternativeDelimiter = ALTERNATIVE_DELIMITERS.find(
    delimiter => countDelimitedRows(csvText, delimiter) > thresholdRowCount,
  );
  return alternativeDelimiter ?? ',';
}

function isBlankRow(cells: readonly string[]): boolean {
  return cells.every(cell => cell === '');
}

/**
 * Returns trimmed cells. Blank rows are kept, except at the end, so that a row's index plus one is
 * its number in a spreadsheet program.
 */
export function parseCsvRows(text: string): string[][] {
  const csvText = text.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(csvText, {
    delimiter: detectDelimiter(csvText),
    transform: cell => cell.trim(),
  });
  // An unbalanced quote would merge the rows after it into one cell.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new SpreadsheetError('invalidQuotes', `row ${rowNumber}: ${quoteError.message}`, {
      rowNumber,
    });
  }
  return data.slice(0, data.map(isBlankRow).lastIndexOf(false) + 1);
}
