import { selectCustomers } from '../../database/customers';
import { selectPriceDefaults, updatePriceDefaults } from '../../database/prices';
import { insertRoutes, selectRoutes } from '../../database/routes';
import { insertUsualQuantities } from '../../database/schedules';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { CSV_MIME_TYPE, CSV_PREFIX, type CsvRow, formatCsvRows } from '../../domain/csvExport';
import type { Customer, CustomerDraft } from '../../domain/customer';
import { type CustomerTable, parseCustomerTable } from '../../domain/customerImport/customerTable';
import { getRouteKey, type ImportedCustomer } from '../../domain/customerImport/importedCustomer';
import { listNewRoutes, needsMilkTypes } from '../../domain/customerImport/importPreview';
import { buildFileName } from '../../domain/fileNames';
import { createId } from '../../domain/ids';
import type { Shift } from '../../domain/milk';
import type { PriceDefaults } from '../../domain/prices';
import { ALL_WEEKDAYS_MASK } from '../../domain/rounds/schedule';
import { getNextSortOrder, type Route } from '../../domain/route';
import { type FilePath, TRANSFER_DIRECTORY } from '../../platform/files';
import {
  type LedgerTransaction,
  runLedgerTransaction,
  type ServiceContext,
} from '../serviceContext';
import { pickSpreadsheet } from '../spreadsheets/pickSpreadsheet';
import { writeNewCustomers } from './customerWrites';

const SAMPLE_PATH: FilePath = `${TRANSFER_DIRECTORY}/customer-sample.csv`;

/** A picked file, with the parts of the ledger that its rows are compared with. */
export type ImportSource = {
  fileName: string;
  table: CustomerTable;
  savedCustomers: Customer[];
  routes: Route[];
  priceSettings: PriceDefaults;
};

/** Returns the ids of all routes, old and new, by `getRouteKey`. */
async function writeNewRoutes(
  sql: SqlExecutor,
  customers: ImportedCustomer[],
): Promise<Map<string, string>> {
  const savedRoutes = await selectRoutes(sql);
  const nextSortOrder = getNextSortOrder(savedRoutes);
  const newRoutes = listNewRoutes(customers, savedRoutes).map((route, index) => ({
    ...route,
    id: createId(),
    sortOrder: nextSortOrder + index,
  }));
  await insertRoutes(sql, newRoutes);
  return new Map([...savedRoutes, ...newRoutes].map(route => [getRouteKey(route), route.id]));
}

function toCustomerDraft(customer: ImportedCustomer, routeIds: Map<string, string>): CustomerDraft {
  function findRouteId(shift: Shift): string | undefined {
    const shiftRoute = customer.routes.find(route => route.shift === shift);
    return shiftRoute && routeIds.get(getRouteKey(shiftRoute));
  }

  return {
    ...customer,
    morningRouteId: findRouteId('morning'),
    eveningRouteId: findRouteId('evening'),
  };
}

async function writeImportedCustomers(
  transaction: LedgerTransaction,
  customers: ImportedCustomer[],
): Promise<void> {
  const { sql, today, timestamp } = transaction;
  const routeIds = await writeNewRoutes(sql, customers);
  const drafts = customers.map(customer => toCustomerDraft(customer, routeIds));
  const customerIds = await writeNewCustomers(transaction, drafts);
  const usualQuantities = customers.flatMap((customer, index) =>
    customer.dailyQuantities.map(quantity => ({
      ...quantity,
      customerId: customerIds[index],
      frequency: 'daily' as const,
      weekdayMask: ALL_WEEKDAYS_MASK,
      startDate: today,
    })),
  );
  await insertUsualQuantities(sql, usualQuantities);
  if (needsMilkTypes(customers)) {
    await updatePriceDefaults(sql, { hasMilkTypes: true }, timestamp);
  }
}

export function createCustomerImportService(context: ServiceContext) {
  const { database, platform } = context;
  return {
    /** Saves nothing. Resolves null when the owner cancels. */
    async pickImportSource(): Promise<ImportSource | null> {
      const spreadsheet = await pickSpreadsheet(platform);
      if (!spreadsheet) {
        return null;
      }
      const table = parseCustomerTable(spreadsheet.rows);
      return database.runQuery(async sql => ({
        fileName: spreadsheet.fileName,
        table,
        savedCustomers: await selectCustomers(sql),
        routes: await selectRoutes(sql),
        priceSettings: await selectPriceDefaults(sql),
      }));
    },

    /** Also creates their routes, and enables milk types if one of them has cow or buffalo milk. */
    importCustomers(customers: ImportedCustomer[]): Promise<void> {
      return runLedgerTransaction(context, transaction =>
        writeImportedCustomers(transaction, customers),
      );
    },

    async shareSampleFile(title: string, rows: CsvRow[]): Promise<void> {
      await platform.files.writeText(SAMPLE_PATH, CSV_PREFIX + formatCsvRows(rows));
      const fileName = buildFileName([title], 'csv');
      await platform.share.shareFile({ path: SAMPLE_PATH, fileName, mimeType: CSV_MIME_TYPE });
    },
  };
}
