import { matchesCustomerSearch } from '../../domain/customer';
import type { BulkRow } from '../../domain/rounds/bulkRow';
import { isRowDone } from '../../domain/rounds/round';

export const STATUS_FILTERS = ['all', 'pending', 'saved'] as const;
type StatusFilter = (typeof STATUS_FILTERS)[number];

/** `searchText` is null while the search field is closed. */
export type RowFilter = { status: StatusFilter; searchText: string | null };

export const NO_ROW_FILTER: RowFilter = { status: 'all', searchText: null };

const STATUS_PREDICATES: Record<StatusFilter, (row: BulkRow) => boolean> = {
  all: () => true,
  pending: row => row.status === 'pending',
  saved: isRowDone,
};

export function filterRows(rows: BulkRow[], { status, searchText }: RowFilter): BulkRow[] {
  return rows
    .filter(STATUS_PREDICATES[status])
    .filter(row => !searchText || matchesCustomerSearch(row.customer, searchText));
}
