import { sumBy } from '../arithmetic';
import { CodedError } from '../errors';
import { MAX_TITLE_ROW_COUNT } from '../spreadsheet';
import { CELL_PARSERS, cleanCell, type ImportField } from './cellParsers';
import { listHeadingFields, listHeadingTerms } from './headings';

export type CustomerImportErrorCode = 'noNameColumn' | 'repeatedColumn' | 'noRows' | 'tooManyRows';

class CustomerImportError extends CodedError<CustomerImportErrorCode> {
  readonly scope = 'customerImport';
}

// The `tooManyRows` translation states this limit; change both together.
const MAX_ROW_COUNT = 5000;

/** Beside these columns, the key's column may be their total or a further value. */
const CONFLICTING_FIELDS: Partial<Record<ImportField, ImportField[]>> = {
  balance: ['toGet', 'toPay'],
  quantity: ['morningQuantity', 'eveningQuantity'],
};

type TableColumn = { index: number; heading: string; field: ImportField };

export type TableRow = {
  /** The number that a spreadsheet program shows. */
  rowNumber: number;
  cells: string[];
  /** The count of cells up to the last one that has any text. */
  filledWidth: number;
};

export type CustomerTable = {
  columnCount: number;
  columns: TableColumn[];
  /** The headings of the columns that have values and are not imported. */
  unusedHeadings: string[];
  /** Whether the names have a heading such as "Farmer name". */
  hasSellerHeading: boolean;
  rows: TableRow[];
};

/** A heading with one meaning, such as "Name", outweighs one with several, such as "Customers". */
function scoreHeaderRow({ cells }: TableRow): number {
  const fieldCounts = cells.map(cell => listHeadingFields(cell).length);
  return sumBy(fieldCounts, fieldCount => (fieldCount > 0 ? 1 / fieldCount : 0));
}

function findHeaderRow(rows: TableRow[]): TableRow {
  const [headerRow] = rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .filter(({ cells }) => cells.flatMap(listHeadingFields).includes('name'))
    .sort((first, second) => scoreHeaderRow(second) - scoreHeaderRow(first));
  if (!headerRow) {
    throw new CustomerImportError('noNameColumn', 'no row has a heading for the field name');
  }
  return headerRow;
}

/** Selects the first of `fields` that parses the most of `cells`, unless it parses none. */
function selectField(fields: ImportField[], cells: string[]): ImportField | undefined {
  const parsedCounts = fields.map(
    field => cells.filter(cell => CELL_PARSERS[field](cell).success).length,
  );
  const maxParsedCount = Math.max(...parsedCounts);
  return maxParsedCount > 0 ? fields[parsedCounts.indexOf(maxParsedCount)] : undefined;
}

/** A heading with several meanings, such as "No.", takes a field that no plainer heading has. */
function mapColumns(headings: string[], cellsByColumn: string[][]): TableColumn[] {
  const fieldsByColumn = headings
    .map(listHeadingFields)
    .map((fields, index) => (cellsByColumn[index].length > 0 ? fields : []));
  const reservedFields = fieldsByColumn.filter(fields => fields.length === 1).flat();
  return fieldsByColumn.flatMap((fields, index) => {
    const freeFields = fields.filter(field => !reservedFields.includes(field));
    const field = fields.length === 1 ? fields[0] : selectField(freeFields, cellsByColumn[index]);
    return field ? [{ index, heading: headings[index], field }] : [];
  });
}

function areConflictingFields(first: ImportField, second: ImportField): boolean {
  if (first === second) {
    return first !== 'phone';
  }
  return CONFLICTING_FIELDS[first]?.includes(second) ?? false;
}

function validateColumns(columns: TableColumn[]): void {
  if (!columns.some(column => column.field === 'name')) {
    throw new CustomerImportError('noNameColumn', 'no column has values of the field name');
  }
  for (const column of columns) {
    const conflictingColumn = columns.find(
      other => other !== column && areConflictingFields(column.field, other.field),
    );
    if (conflictingColumn) {
      throw new CustomerImportError(
        'repeatedColumn',
        `columns ${column.index} and ${conflictingColumn.index} both set ${column.field}`,
        { firstHeading: column.heading, secondHeading: conflictingColumn.heading },
      );
    }
  }
}

/** Excludes totals, and the header where it is repeated on each printed page. */
function isBodyRow({ cells }: TableRow, headings: string[]): boolean {
  const isTotalRow = listHeadingTerms(cells.find(cell => cell !== '') ?? '').includes('total');
  return !isTotalRow && cells.some((cell, index) => cell !== headings[index]);
}

/** A register is often numbered further down than it is filled. */
function hasCustomerValues({ cells }: TableRow, columns: TableColumn[]): boolean {
  return columns.some(({ index, field }) => field !== 'number' && Boolean(cells[index]));
}

/** Finds the header below any title rows, and the field that each column holds. */
export function parseCustomerTable(sheetRows: string[][]): CustomerTable {
  const filledRows = sheetRows
    .map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells,
      filledWidth: cells.map(Boolean).lastIndexOf(true) + 1,
    }))
    .filter(row => row.filledWidth > 0);
  if (filledRows.length > MAX_ROW_COUNT) {
    throw new CustomerImportError(
      'tooManyRows',
      `rowCount ${filledRows.length} exceeds ${MAX_ROW_COUNT}`,
    );
  }
  const cleanRows = filledRows.map(row => ({ ...row, cells: row.cells.map(cleanCell) }));
  const { rowNumber: headerRowNumber, cells: headings } = findHeaderRow(cleanRows);
  const bodyRows = cleanRows.filter(
    row => row.rowNumber > headerRowNumber && isBodyRow(row, headings),
  );
  if (bodyRows.length === 0) {
    throw new CustomerImportError('noRows', `no customer follows header row ${headerRowNumber}`);
  }
  const cellsByColumn = headings.map((_heading, index) =>
    bodyRows.map(row => row.cells[index]).filter(Boolean),
  );
  const columns = mapColumns(headings, cellsByColumn);
  validateColumns(columns);
  return {
    columnCount: headings.length,
    columns,
    unusedHeadings: headings.filter(
      (heading, index) =>
        heading !== '' &&
        cellsByColumn[index].length > 0 &&
        columns.every(column => column.index !== index),
    ),
    hasSellerHeading: columns.some(
      ({ heading, field }) => field === 'name' && listHeadingTerms(heading).includes('seller'),
    ),
    rows: bodyRows.filter(row => hasCustomerValues(row, columns)),
  };
}
