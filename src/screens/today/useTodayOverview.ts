import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { LedgerDate } from '../../domain/dates';
import type { Shift } from '../../domain/milk';
import type { RoundKey } from '../../domain/rounds/round';
import { useLedgerMutation } from '../../hooks/useLedgerMutation';
import { useTabQuery } from '../../hooks/useTabQuery';
import type { TodayOverview, TodaySelection } from '../../services/rounds/todayService';

export type TodayActions = {
  selectDate: (date: LedgerDate) => void;
  selectShift: (shift: Shift) => void;
  selectRoute: (round: RoundKey) => void;
};

type TodayState = { date: LedgerDate; query: UseQueryResult<TodayOverview>; actions: TodayActions };

export function useTodayOverview(initialSelection: TodaySelection): TodayState {
  const [selection, setSelection] = useState(initialSelection);
  const query = useTabQuery(['today', selection], services =>
    services.today.getOverview(selection),
  );
  const lastRouteMutation = useLedgerMutation((services, { shift, routeFilter }: RoundKey) =>
    services.today.saveLastRoute(shift, routeFilter),
  );

  // The route is also held in state, so that it can be changed while the disk is full.
  function selectRoute(round: RoundKey): void {
    const routeFilters = { ...selection.routeFilters, [round.shift]: round.routeFilter };
    setSelection({ ...selection, routeFilters });
    lastRouteMutation.mutate(round);
  }

  return {
    date: selection.date,
    query,
    actions: {
      selectDate: date => setSelection({ ...selection, date }),
      selectShift: shift => setSelection({ ...selection, shift }),
      selectRoute,
    },
  };
}
