import type { Customer } from '../customer';
import { AMOUNT_PAISE_RANGE } from '../limits';
import type { Route } from '../route';
import type { CustomerTable, TableRow } from './customerTable';
import { createDuplicateIndex, type Duplicate, type DuplicateIndex } from './duplicateIndex';
import {
  buildImportedCustomer,
  getRouteKey,
  type ImportDefaults,
  type ImportedCustomer,
  type RouteReference,
} from './importedCustomer';
import { type CellIssue, parseRowValues, type RowValues } from './rowValues';

const ROW_ISSUE_CODES = [
  'nameMissing',
  'extraCells',
  'quantityForBothShifts',
  'quantityForSeveralMilks',
  'balanceTooLarge',
] as const;
export type RowIssueCode = (typeof ROW_ISSUE_CODES)[number];

export type ImportIssue =
  CellIssue | { code: RowIssueCode } | { code: 'numberTaken'; number: number; name: string };

export type ValidImportRow = {
  status: 'valid';
  rowNumber: number;
  customer: ImportedCustomer;
  isTypeStated: boolean;
  duplicate: Duplicate | null;
};

export type InvalidImportRow = {
  status: 'invalid';
  rowNumber: number;
  name: string;
  issues: ImportIssue[];
};

export type ImportRow = ValidImportRow | InvalidImportRow;

/** In the order of the preview, which shows first what needs attention. */
export const IMPORT_GROUPS = ['invalid', 'duplicate', 'new'] as const;
export type ImportGroup = (typeof IMPORT_GROUPS)[number];

function listRowIssues(
  hasExtraCells: boolean,
  values: RowValues,
  { name, shift, milks, dailyQuantities, openingReceivablePaise }: ImportedCustomer,
): ImportIssue[] {
  const failedChecks: Record<RowIssueCode, boolean> = {
    nameMissing: name === '',
    // An unquoted comma, as in 1,500, splits a cell and shifts the cells after it.
    extraCells: hasExtraCells,
    quantityForBothShifts: shift === 'both' && values.quantity !== undefined,
    quantityForSeveralMilks: milks.length > 1 && dailyQuantities.length > 0,
    balanceTooLarge: Math.abs(openingReceivablePaise) > AMOUNT_PAISE_RANGE.maximum,
  };
  return ROW_ISSUE_CODES.filter(code => failedChecks[code]).map(code => ({ code }));
}

function parseImportRow(table: CustomerTable, row: TableRow, defaults: ImportDefaults): ImportRow {
  const { rowNumber, cells, filledWidth } = row;
  const { values, cellIssues } = parseRowValues(table, row);
  const nameColumn = table.columns.find(column => column.field === 'name');
  const name = (nameColumn && cells[nameColumn.index]) ?? '';
  const customer = buildImportedCustomer(name, values, defaults);
  const rowIssues = listRowIssues(filledWidth > table.columnCount, values, customer);
  const issues = [...rowIssues, ...cellIssues];
  if (issues.length > 0) {
    return { status: 'invalid', rowNumber, name, issues };
  }
  const isTypeStated = values.type !== undefined;
  return { status: 'valid', rowNumber, customer, isTypeStated, duplicate: null };
}

/** A duplicate whose number is taken gets the next free number if the owner still adds it. */
function compareWithKnownCustomers(row: ValidImportRow, index: DuplicateIndex): ImportRow {
  const { rowNumber, customer } = row;
  const duplicate = index.findDuplicate(customer);
  const numberOwner = index.findNumberOwner(customer);
  if (!numberOwner || customer.number === null) {
    return { ...row, duplicate };
  }
  if (duplicate) {
    return { ...row, duplicate, customer: { ...customer, number: null } };
  }
  const issue: ImportIssue = {
    code: 'numberTaken',
    number: customer.number,
    name: numberOwner.name,
  };
  return { status: 'invalid', rowNumber, name: customer.name, issues: [issue] };
}

/** Returns a result for each row of `table`, in the file's order. */
export function buildImportRows(
  table: CustomerTable,
  savedCustomers: Customer[],
  defaults: ImportDefaults,
): ImportRow[] {
  const index = createDuplicateIndex();
  savedCustomers.forEach(customer => index.addCustomer(customer, null));
  const importRows: ImportRow[] = [];
  for (const tableRow of table.rows) {
    const parsedRow = parseImportRow(table, tableRow, defaults);
    const row =
      parsedRow.status === 'valid' ? compareWithKnownCustomers(parsedRow, index) : parsedRow;
    if (row.status === 'valid') {
      index.addCustomer(row.customer, row.rowNumber);
    }
    importRows.push(row);
  }
  return importRows;
}

/** Lists each route that `customers` name and `routes` lacks, in its first spelling. */
export function listNewRoutes(customers: ImportedCustomer[], routes: Route[]): RouteReference[] {
  const knownKeys = new Set(routes.map(getRouteKey));
  const newRoutes: RouteReference[] = [];
  for (const route of customers.flatMap(customer => customer.routes)) {
    const routeKey = getRouteKey(route);
    if (!knownKeys.has(routeKey)) {
      knownKeys.add(routeKey);
      newRoutes.push(route);
    }
  }
  return newRoutes;
}

export function needsMilkTypes(customers: ImportedCustomer[]): boolean {
  return customers.some(({ milks }) => milks.some(milk => milk.milkType !== 'mixed'));
}

export function getImportGroup(row: ImportRow): ImportGroup {
  if (row.status === 'invalid') {
    return 'invalid';
  }
  return row.duplicate ? 'duplicate' : 'new';
}
