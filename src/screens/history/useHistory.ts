import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { groupBy } from '../../domain/collections';
import type { LedgerDate } from '../../domain/dates';
import type { HistoryCursor, HistoryFilter } from '../../domain/reports/history';
import { LEDGER_QUERY_OPTIONS, toLedgerQueryKey } from '../../hooks/useLedgerQuery';
import { useServices } from '../../hooks/useServices';
import type { HistoryItem, HistoryPage } from '../../services/reports/historyService';

export type HistoryListItem =
  | HistoryItem
  | { recordType: 'totals'; id: string }
  | { recordType: 'dateHeader'; id: string; date: LedgerDate };

// An item rather than the list's header, which a sticky item at index 0 would cover.
const TOTALS_ITEM: HistoryListItem = { recordType: 'totals', id: 'totals' };

function buildListItems({ pages }: InfiniteData<HistoryPage>): HistoryListItem[] {
  const itemsByDate = groupBy(
    pages.flatMap(page => page.items),
    item => item.date,
  );
  const datedItems = [...itemsByDate].flatMap(([date, items]): HistoryListItem[] => [
    { recordType: 'dateHeader', id: date, date },
    ...items,
  ]);
  return datedItems.length > 0 ? [TOTALS_ITEM, ...datedItems] : [];
}

export function useHistory(filter: HistoryFilter): UseInfiniteQueryResult<HistoryListItem[]> {
  const services = useServices();
  return useInfiniteQuery({
    ...LEDGER_QUERY_OPTIONS,
    queryKey: toLedgerQueryKey(['history', filter]),
    queryFn: ({ pageParam }) => services.history.getPage(filter, pageParam),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: (page: HistoryPage) => page.nextCursor,
    select: buildListItems,
  });
}
