import { sumBy } from '../arithmetic';
import { type Customer, type CustomerType, isOnRoute, matchesCustomerSearch } from '../customer';
import { ALL_ROUTES, type RouteFilter } from '../route';

export type CustomerGroup = 'all' | CustomerType | 'archived';

export type CustomerFilter = { searchText: string; group: CustomerGroup; routeFilter: RouteFilter };

export const DEFAULT_CUSTOMER_FILTER: CustomerFilter = {
  searchText: '',
  group: 'all',
  routeFilter: ALL_ROUTES,
};

/** A search also finds archived customers, so that nobody is added a second time. */
function isInGroup(customer: Customer, { group, searchText }: CustomerFilter): boolean {
  if (group === 'archived') {
    return customer.status === 'archived';
  }
  const isListed = customer.status === 'active' || searchText.trim() !== '';
  return isListed && (group === 'all' || group === customer.type);
}

export function filterCustomers(customers: Customer[], filter: CustomerFilter): Customer[] {
  return customers.filter(
    customer =>
      isInGroup(customer, filter) &&
      isOnRoute(customer, filter.routeFilter) &&
      matchesCustomerSearch(customer, filter.searchText),
  );
}

export function countCustomers(customers: Customer[], group: CustomerGroup): number {
  const filter = { ...DEFAULT_CUSTOMER_FILTER, group };
  return customers.filter(customer => isInGroup(customer, filter)).length;
}

/** Includes archived customers, whose money is still owed. */
export function sumDuesPaise(customers: Customer[]): Record<'toGet' | 'toPay', number> {
  return {
    toGet: sumBy(customers, customer => Math.max(customer.receivablePaise, 0)),
    toPay: sumBy(customers, customer => Math.max(-customer.receivablePaise, 0)),
  };
}
