import { isCollectionCentre } from '../businessProfile';
import { type Customer, getRouteId, isOnRoute } from '../customer';
import { type Shift, SHIFTS } from '../milk';
import { ALL_ROUTES, NO_ROUTE, type Route, type RouteFilter, type RouteSummary } from '../route';
import type { RoundKey } from './round';

function listShiftCustomers(customers: Customer[], shift: Shift): Customer[] {
  return customers.filter(
    customer => customer.status === 'active' && isOnRoute(customer, ALL_ROUTES, shift),
  );
}

/** Lists route by route, in the order of each. Customers without a route come last. */
export function listRoundCustomers(
  customers: Customer[],
  routes: Route[],
  { shift, routeFilter }: RoundKey,
): Customer[] {
  const routeIds = [...routes.map(route => route.id), null];

  function compareCustomers(first: Customer, second: Customer): number {
    return (
      routeIds.indexOf(getRouteId(first, shift)) - routeIds.indexOf(getRouteId(second, shift)) ||
      first[`${shift}Position`] - second[`${shift}Position`]
    );
  }

  return listShiftCustomers(customers, shift)
    .filter(customer => isOnRoute(customer, routeFilter, shift))
    .sort(compareCustomers);
}

/**
 * The clock's shift, unless only the other shift has customers. A collection centre always follows
 * the clock, because its queue takes the farmers of either shift.
 */
export function chooseOpeningShift(customers: Customer[], clockShift: Shift): Shift {
  const shifts = SHIFTS.filter(shift => listShiftCustomers(customers, shift).length > 0);
  return shifts.length === 1 && !isCollectionCentre(customers) ? shifts[0] : clockShift;
}

/** The filter last used, while its route exists, or else the first route that has customers. */
export function chooseRouteFilter(
  shiftRoutes: RouteSummary[],
  lastRouteFilter: RouteFilter | null,
): RouteFilter {
  const routeFilters = [ALL_ROUTES, NO_ROUTE, ...shiftRoutes.map(route => route.id)];
  if (lastRouteFilter !== null && routeFilters.includes(lastRouteFilter)) {
    return lastRouteFilter;
  }
  return shiftRoutes.find(route => route.customerCount > 0)?.id ?? ALL_ROUTES;
}
