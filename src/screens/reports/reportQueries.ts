import type { UseQueryResult } from '@tanstack/react-query';

import type { LedgerMonth } from '../../domain/dates';
import type { DueLists } from '../../domain/reports/dues';
import type { MonthlyMilk, MonthReport } from '../../domain/reports/monthReport';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useTabQuery } from '../../hooks/useTabQuery';

export function useReport(
  month: LedgerMonth,
): UseQueryResult<{ report: MonthReport; dueLists: DueLists }> {
  return useTabQuery(['report', month], async ({ reports }) => ({
    report: await reports.getMonthReport(month),
    dueLists: await reports.getDueLists(),
  }));
}

export function useMonthlyMilk(lastMonth: LedgerMonth): UseQueryResult<MonthlyMilk[]> {
  return useTabQuery(['monthlyMilk', lastMonth], services =>
    services.reports.listMonthlyMilk(lastMonth),
  );
}

export function useDueLists(): UseQueryResult<DueLists> {
  return useLedgerQuery(['dueLists'], services => services.reports.getDueLists());
}
