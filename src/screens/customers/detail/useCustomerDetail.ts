import type { UseQueryResult } from '@tanstack/react-query';

import type { Customer } from '../../../domain/customer';
import type { CustomerMonth } from '../../../domain/customers/customerMonth';
import type { LedgerMonth } from '../../../domain/dates';
import type { PriceBook } from '../../../domain/prices';
import type { Route } from '../../../domain/route';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { useToday } from '../../../hooks/useToday';

export type CustomerDetail = {
  customer: Customer;
  customerMonth: CustomerMonth;
  routes: Route[];
  priceBook: PriceBook;
};

export function useCustomerDetail(
  customerId: string,
  month: LedgerMonth,
): UseQueryResult<CustomerDetail> {
  const today = useToday();
  return useLedgerQuery(
    ['customerDetail', customerId, month],
    async services => ({
      customer: await services.customers.getCustomer(customerId),
      customerMonth: await services.customers.getCustomerMonth(customerId, month),
      routes: await services.routes.listRoutes(),
      priceBook: await services.prices.getPriceBook(today),
    }),
    { keepsPreviousData: true },
  );
}
