import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { LEDGER_QUERY_OPTIONS } from '../../hooks/useLedgerQuery';
import { useServices } from '../../hooks/useServices';
import type { Services } from '../../services/createServices';

/**
 * Loads what a sheet opens with. Unlike `useLedgerQuery` it does not reload after a write: a
 * closing sheet would show its deleted record as a failure, or count its saved amount twice.
 */
export function useFormData<Data>(
  screenParams: object,
  loadData: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  const sheetId = useId();
  return useQuery({
    ...LEDGER_QUERY_OPTIONS,
    queryKey: ['formData', sheetId, screenParams],
    queryFn: () => loadData(services),
  });
}
