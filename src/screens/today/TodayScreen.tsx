import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/Screen';
import { LoadingSkeleton } from '../../components/states/LoadingSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import type { LedgerDate } from '../../domain/dates';
import type { Shift } from '../../domain/milk';
import { useClockShift } from '../../hooks/useClockShift';
import { useToday } from '../../hooks/useToday';
import { FirstCustomerPage } from './EmptyStates';
import { RoundList } from './RoundList';
import { TodayHeader } from './TodayHeader';
import { useTodayOverview } from './useTodayOverview';

const SKELETON_CARD_HEIGHTS = [48, 200, 124];

function TodayContent({ today, clockShift }: { today: LedgerDate; clockShift: Shift }): ReactNode {
  const { date, query, actions } = useTodayOverview({ date: today, clockShift });
  return (
    <Screen>
      <TodayHeader
        date={date}
        today={today}
        hasActions={query.data?.hasCustomers !== false}
        onDateChange={actions.selectDate}
      />
      <QueryContent
        query={query}
        skeleton={<LoadingSkeleton cardHeights={SKELETON_CARD_HEIGHTS} />}
      >
        {overview =>
          overview.hasCustomers ? (
            <RoundList overview={overview} actions={actions} />
          ) : (
            <FirstCustomerPage />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function TodayScreen(): ReactNode {
  const today = useToday();
  const clockShift = useClockShift();
  // A new key drops the date and shift that the owner chose during an earlier shift.
  return <TodayContent key={`${today}-${clockShift}`} today={today} clockShift={clockShift} />;
}
