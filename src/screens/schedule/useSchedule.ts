import type { UseQueryResult } from '@tanstack/react-query';

import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useToday } from '../../hooks/useToday';
import type { CustomerSchedule } from '../../services/rounds/scheduleService';

export function useSchedule(customerId: string): UseQueryResult<CustomerSchedule> {
  const today = useToday();
  return useLedgerQuery(
    ['schedule', customerId, today],
    services => services.schedules.getSchedule(customerId, today),
    { keepsPreviousData: true },
  );
}
