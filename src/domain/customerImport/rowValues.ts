import type { InputErrorCode } from '../inputParsers';
import { CELL_PARSERS, type CellErrorCode, type FieldValues } from './cellParsers';
import type { CustomerTable, TableRow } from './customerTable';

export type CellIssue = {
  code: 'invalidCell';
  heading: string;
  text: string;
  errorCode: InputErrorCode | CellErrorCode;
};

/** Has no key for an empty or invalid cell. */
export type RowValues = Partial<FieldValues>;

export function parseRowValues(
  { columns }: CustomerTable,
  { cells }: TableRow,
): { values: RowValues; cellIssues: CellIssue[] } {
  const values: RowValues = {};
  const cellIssues: CellIssue[] = [];
  for (const { index, heading, field } of columns) {
    const text = cells[index];
    // Only phone columns repeat, and the first number is kept.
    if (!text || field in values) {
      continue;
    }
    const result = CELL_PARSERS[field](text);
    if (result.success) {
      Object.assign(values, { [field]: result.value });
    } else {
      cellIssues.push({ code: 'invalidCell', heading, text, errorCode: result.errorCode });
    }
  }
  return { values, cellIssues };
}
