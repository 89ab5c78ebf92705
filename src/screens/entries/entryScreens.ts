import type { LedgerDate } from '../../domain/dates';
import type { MilkType, Shift } from '../../domain/milk';
import type { RouteFilter } from '../../domain/route';

export type EntryScreenParams = {
  MilkEntry: {
    customerId: string;
    entryId?: string;
    date?: LedgerDate;
    shift?: Shift;
    milkType?: MilkType;
  };
  Payment: { customerId: string; paymentId?: string; date?: LedgerDate };
  Adjustment: { customerId: string; adjustmentId?: string; date?: LedgerDate };
  CustomerDay: { customerId: string; date: LedgerDate };
  Queue: { date: LedgerDate; shift: Shift; routeFilter: RouteFilter };
};

export const entryScreens = {};
