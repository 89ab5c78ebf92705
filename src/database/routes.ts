import { LedgerError } from '../domain/errors';
import type { Shift } from '../domain/milk';
import type { Route, RouteSummary } from '../domain/route';
import type { SqlExecutor } from './sqlExecutor';

export function selectRoutes(sql: SqlExecutor): Promise<RouteSummary[]> {
  return sql.selectRows(
    `SELECT id, name, shift, sort_order, (
      SELECT COUNT(*) FROM customers
      WHERE status = 'active' AND routes.id IN (morning_route_id, evening_route_id)
    ) AS customer_count
    FROM routes ORDER BY sort_order`,
  );
}

export async function selectRoute(sql: SqlExecutor, routeId: string): Promise<Route> {
  const route = await sql.selectFirstRow<Route>('SELECT * FROM routes WHERE id = ?', [routeId]);
  if (!route) {
    throw new LedgerError('notFound', `route ${routeId} is missing`);
  }
  return route;
}

export function insertRoutes(sql: SqlExecutor, routes: Route[]): Promise<void> {
  return sql.insertRows('routes', routes);
}

export function updateRouteName(sql: SqlExecutor, routeId: string, name: string): Promise<void> {
  return sql.updateRows('routes', { id: routeId }, { name });
}

/** The foreign keys move the route's customers to "No route". */
export function deleteRouteRow(sql: SqlExecutor, routeId: string): Promise<void> {
  return sql.runStatement('DELETE FROM routes WHERE id = ?', [routeId]);
}

export async function updateRoutePositions(
  sql: SqlExecutor,
  shift: Shift,
  orderedCustomerIds: string[],
): Promise<void> {
  for (const [position, id] of orderedCustomerIds.entries()) {
    await sql.updateRows('customers', { id }, { [`${shift}Position`]: position });
  }
}
