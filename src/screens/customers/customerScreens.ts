import type { Shift } from '../../domain/milk';

export type CustomerScreenParams = {
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string; shift?: Shift; routeId?: string };
};

export const customerScreens = {};
