import type { UseQueryResult } from '@tanstack/react-query';

import type { Business } from '../domain/business';
import type { Customer } from '../domain/customer';
import type { PriceDefaults } from '../domain/prices';
import type { RouteSummary } from '../domain/route';
import { useLedgerQuery } from './useLedgerQuery';
import { useTabQuery } from './useTabQuery';

// Queries that several features read. A query with one screen sits beside that screen.

export function useBusiness(): UseQueryResult<Business | null> {
  return useLedgerQuery(['business'], services => services.business.openLedger());
}

export function useCustomers(): UseQueryResult<Customer[]> {
  return useLedgerQuery(['customers'], services => services.customers.listCustomers());
}

export function useTabCustomers(): UseQueryResult<Customer[]> {
  return useTabQuery(['customers'], services => services.customers.listCustomers());
}

export function useCustomer(customerId: string): UseQueryResult<Customer> {
  return useLedgerQuery(['customer', customerId], services =>
    services.customers.getCustomer(customerId),
  );
}

export function useRoutes(): UseQueryResult<RouteSummary[]> {
  return useLedgerQuery(['routes'], services => services.routes.listRoutes());
}

export function usePriceDefaults(): UseQueryResult<PriceDefaults> {
  return useLedgerQuery(['priceDefaults'], services => services.prices.getDefaults());
}
