import type { EntryField } from '../../domain/entryInput';
import {
  type BulkRow,
  type BulkRowState,
  isRowEditable,
  listActiveFields,
  listMeasuredFields,
} from '../../domain/rounds/bulkRow';

/** Holds "10.25" at the largest font scale of a figure. */
export const CELL_WIDTH = 62;
export const CELL_GAP = 6;

export function getFieldId(row: BulkRow, field: EntryField): string {
  return `${field}-${row.key}`;
}

export function findFieldRowIndex(rows: BulkRow[], fieldId: string): number {
  return rows.findIndex(row => fieldId.endsWith(`-${row.key}`));
}

/** The next field of the row, or else the quantity of the next editable row in `rows`. */
export function findNextFieldId(
  rows: BulkRow[],
  state: BulkRowState,
  field: EntryField,
): string | null {
  const fields = listActiveFields(state);
  const nextField = fields.includes(field) ? fields.at(fields.indexOf(field) + 1) : undefined;
  if (nextField) {
    return getFieldId(state.row, nextField);
  }
  const rowIndex = rows.findIndex(row => row.key === state.row.key);
  const nextRow = rows.slice(rowIndex + 1).find(isRowEditable);
  return nextRow ? getFieldId(nextRow, 'quantity') : null;
}

/** The columns of a round whose rows all ask for the same readings. Null for any other round. */
export function findSharedColumns(rows: BulkRow[]): EntryField[] | null {
  const [columns = [], ...otherColumns] = rows.map(listMeasuredFields);
  const isShared = otherColumns.every(fields => fields.join() === columns.join());
  return isShared && columns.length > 1 ? columns : null;
}
