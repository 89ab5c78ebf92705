import type { UseQueryResult } from '@tanstack/react-query';

import type { Customer } from '../../../domain/customer';
import type { PriceBook } from '../../../domain/prices';
import type { Route } from '../../../domain/route';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useToday } from '../../../hooks/useToday';

export type CustomerFormData = {
  /** Null for a new customer. */
  customer: Customer | null;
  canDelete: boolean;
  otherCustomers: Customer[];
  routes: Route[];
  priceBook: PriceBook;
};

export function useCustomerFormData(customerId?: string): UseQueryResult<CustomerFormData> {
  const today = useToday();
  return useLedgerQuery(['customerForm', customerId], async services => {
    const customers = await services.customers.listCustomers();
    return {
      customer: customerId ? await services.customers.getCustomer(customerId) : null,
      canDelete: customerId ? await services.customers.canDeleteCustomer(customerId) : false,
      otherCustomers: customers.filter(customer => customer.id !== customerId),
      routes: await services.routes.listRoutes(),
      priceBook: await services.prices.getPriceBook(today),
    };
  });
}
