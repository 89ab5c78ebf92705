import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Services } from '../services/createServices';
import { LEDGER_QUERY_OPTIONS, toLedgerQueryKey } from './useLedgerQuery';
import { useServices } from './useServices';

/**
 * A ledger query of a tab, which stays mounted while another tab is selected. A write then only
 * marks it stale, and it reloads when its tab is opened. The last result stays until then.
 */
export function useTabQuery<Data>(
  key: QueryKey,
  loadData: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { name: tabName } = useRoute();

  // A callback instead of state, so that switching tabs renders neither tab again.
  function isTabSelected(): boolean {
    const tabState = navigation.getState();
    return tabState?.routes[tabState.index].name === tabName;
  }

  useFocusEffect(
    useCallback(() => {
      queryClient.refetchQueries(
        {
          queryKey: toLedgerQueryKey([tabName]),
          predicate: query => query.isStaleByTime(Infinity),
        },
        { cancelRefetch: false },
      );
    }, [queryClient, tabName]),
  );

  return useQuery({
    ...LEDGER_QUERY_OPTIONS,
    // The tab's name keeps other screens from opening with its stale result.
    queryKey: toLedgerQueryKey([tabName, ...key]),
    queryFn: () => loadData(services),
    enabled: isTabSelected,
    placeholderData: keepPreviousData,
  });
}
