import type { SpreadsheetErrorCode } from '../../../domain/spreadsheet';

const errors: Record<SpreadsheetErrorCode, string> = {
  emptyFile: 'This file is empty.',
  fileTooLarge: 'This file is too large. Copy only the table into a new file.',
  legacyExcel: 'This Excel file is old (.xls) or has a password. Save it as a plain .xlsx file.',
  pdf: 'A PDF cannot be read. Choose an Excel (.xlsx) or CSV file.',
  unsupportedFormat: 'This kind of file cannot be read. Choose an Excel (.xlsx) or CSV file.',
  invalidWorkbook: 'This file is damaged or is not from Excel. Save it again as .xlsx or CSV.',
  invalidEncoding: 'The letters in this file cannot be read. Save it as .xlsx or “CSV UTF-8”.',
  invalidQuotes: 'Row {{rowNumber}} has a stray quotation mark ("). Remove it and try again.',
};

export const spreadsheet = { errors };
