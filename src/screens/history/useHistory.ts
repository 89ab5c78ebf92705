import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { groupBy } from '../../domain/collections';
import type { LedgerDate } from '../../domain/dates';
import type { HistoryCursor, HistoryFilter } from '../../domain/history';
import { LEDGER_QUERY_OPTIONS, toLedgerQueryKey } from '../../hooks/useLedgerQuery';
import { useServices } from '../../hooks/useServices';
import type { HistoryItem, HistoryPage } from '../../services/reports/historyService';

export type HistoryListItem =
  HistoryItem | { recordType: 'dateHeader'; id: string; date: LedgerDate };

function insertDateHeaders({ pages }: InfiniteData<HistoryPage>): HistoryListItem[] {
  const itemsByDate = groupBy(
    pages.flatMap(page => page.items),
    item => item.date,
  );
  return [...itemsByDate].flatMap(([date, items]) => [
    { recordType: 'dateHeader', id: date, date },
    ...items,
  ]);
}

export function useHistory(filter: HistoryFilter): UseInfiniteQueryResult<HistoryListItem[]> {
  const services = useServices();
  return useInfiniteQuery({
    ...LEDGER_QUERY_OPTIONS,
    queryKey: toLedgerQueryKey(['history', filter]),
    queryFn: ({ pageParam }) => services.history.getPage(filter, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page: HistoryPage) => page.nextCursor,
    select: insertDateHeaders,
  });
}
