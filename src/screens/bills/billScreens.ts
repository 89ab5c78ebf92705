import type { DateRange } from '../../domain/dates';

export type BillScreenParams = {
  BillBuilder: { customerId: string; period?: DateRange };
  BillDetail: { billId: string };
  BillAll: undefined;
  Payout: undefined;
  Reminder: { customerId: string };
};

export const billScreens = {};
