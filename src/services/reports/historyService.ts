import {
  type HistoryRow,
  type HistoryRowType,
  selectHistoryRows,
  selectHistoryTotals,
} from '../../database/history';
import type { SqlExecutor } from '../../database/sqlExecutor';
import type { BillSummary } from '../../domain/bills/bill';
import type { RecordType } from '../../domain/records';
import {
  compareNewestFirst,
  type HistoryCursor,
  type HistoryFilter,
  type HistoryTotals,
} from '../../domain/reports/history';
import { loadBillSummaries } from '../bills/billStatuses';
import type { ServiceContext } from '../serviceContext';

const PAGE_ROW_COUNT = 50;
const ALL_ROW_TYPES: HistoryRowType[] = ['milkEntry', 'payment', 'adjustment', 'bill'];

export type HistoryItem = HistoryRow<RecordType> | (HistoryRow<'bill'> & BillSummary);

export type HistoryPage = { items: HistoryItem[]; nextCursor: HistoryCursor | null };

/** Reads a page from each table, and keeps the newest page of their union. */
async function loadPage(
  sql: SqlExecutor,
  filter: HistoryFilter,
  cursor: HistoryCursor | null,
): Promise<HistoryPage> {
  const candidateRows: HistoryRow[] = [];
  for (const rowType of filter.type === 'all' ? ALL_ROW_TYPES : [filter.type]) {
    const page = { cursor, rowCount: PAGE_ROW_COUNT + 1 };
    candidateRows.push(...(await selectHistoryRows(sql, rowType, filter, page)));
  }
  const rows = candidateRows.sort(compareNewestFirst).slice(0, PAGE_ROW_COUNT);

  const records = rows.filter(row => row.recordType !== 'bill');
  const billRows = rows.filter(row => row.recordType === 'bill');
  const billSummaries = await loadBillSummaries(sql, billRows);
  const bills = billRows.map((row, billIndex) => ({ ...row, ...billSummaries[billIndex] }));
  const lastRow = candidateRows.length > PAGE_ROW_COUNT ? rows[PAGE_ROW_COUNT - 1] : null;
  return {
    items: [...records, ...bills].sort(compareNewestFirst),
    nextCursor: lastRow && { date: lastRow.date, id: lastRow.id },
  };
}

export function createHistoryService({ database }: ServiceContext) {
  return {
    getPage(filter: HistoryFilter, cursor: HistoryCursor | null): Promise<HistoryPage> {
      return database.runQuery(sql => loadPage(sql, filter, cursor));
    },

    /** Totals every type of row in the filter's dates, whatever its `type`. */
    getTotals(filter: HistoryFilter): Promise<HistoryTotals> {
      return database.runQuery(sql => selectHistoryTotals(sql, filter));
    },
  };
}
