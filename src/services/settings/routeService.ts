import {
  deleteRouteRow,
  insertRoutes,
  selectRoute,
  selectRoutes,
  updateRouteName,
  updateRoutePositions,
} from '../../database/routes';
import { LedgerError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import type { Shift } from '../../domain/milk';
import { getNextSortOrder, type Route, type RouteSummary } from '../../domain/route';
import { nameSchema, validateInput } from '../../domain/schemas';
import { toSearchKey } from '../../domain/text';
import type { ServiceContext } from '../serviceContext';

/** A name may repeat across shifts, because one street is often visited twice a day. */
function validateRouteName(route: Route, existingRoutes: Route[]): void {
  validateInput(nameSchema, route.name);
  const isNameTaken = existingRoutes.some(
    ({ id, shift, name }) =>
      id !== route.id && shift === route.shift && toSearchKey(name) === toSearchKey(route.name),
  );
  if (isNameTaken) {
    throw new LedgerError('routeNameTaken', `name "${route.name}" exists in shift ${route.shift}`);
  }
}

export function createRouteService({ database }: ServiceContext) {
  return {
    listRoutes(): Promise<RouteSummary[]> {
      return database.runQuery(selectRoutes);
    },

    addRoute({ name, shift }: Pick<Route, 'name' | 'shift'>): Promise<Route> {
      return database.runTransaction(async sql => {
        const routes = await selectRoutes(sql);
        const route = { id: createId(), name, shift, sortOrder: getNextSortOrder(routes) };
        validateRouteName(route, routes);
        await insertRoutes(sql, [route]);
        return route;
      });
    },

    renameRoute(routeId: string, name: string): Promise<void> {
      return database.runTransaction(async sql => {
        const route = await selectRoute(sql, routeId);
        validateRouteName({ ...route, name }, await selectRoutes(sql));
        await updateRouteName(sql, routeId, name);
      });
    },

    deleteRoute(routeId: string): Promise<void> {
      return database.runTransaction(sql => deleteRouteRow(sql, routeId));
    },

    /** `orderedCustomerIds` are the customers of one route in `shift`. */
    saveCustomerOrder(shift: Shift, orderedCustomerIds: string[]): Promise<void> {
      return database.runTransaction(sql => updateRoutePositions(sql, shift, orderedCustomerIds));
    },
  };
}
