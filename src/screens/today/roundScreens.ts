import type { LedgerDate } from '../../domain/dates';
import type { Shift } from '../../domain/milk';
import type { RouteFilter } from '../../domain/route';

export type RoundScreenParams = {
  BulkEntry: { date: LedgerDate; shift: Shift; routeFilter: RouteFilter };
  DeliverySchedule: { customerId: string };
};

export const roundScreens = {};
