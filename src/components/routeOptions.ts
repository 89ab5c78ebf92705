import type { TFunction } from 'i18next';

import { ALL_ROUTES, NO_ROUTE, type Route, type RouteFilter } from '../domain/route';
import { joinDetails } from '../i18n/formatters';
import type { SelectOption } from './SegmentedControl';

/** Lists "All routes", each route and "No route". A name used in both shifts gets its shift. */
export function listRouteFilterOptions(t: TFunction, routes: Route[]): SelectOption<RouteFilter>[] {
  const routeOptions = routes.map(({ id, name, shift }) => {
    const isNameShared = routes.some(route => route.id !== id && route.name === name);
    return { value: id, label: joinDetails(name, isNameShared && t(`ledger.shifts.${shift}`)) };
  });
  return [
    { value: ALL_ROUTES, label: t('ledger.allRoutes') },
    ...routeOptions,
    { value: NO_ROUTE, label: t('ledger.noRoute') },
  ];
}
