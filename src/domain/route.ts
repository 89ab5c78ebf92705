import type { Shift } from './milk';

export type Route = { id: string; name: string; shift: Shift; sortOrder: number };

export type RouteSummary = Route & { customerCount: number };

export const ALL_ROUTES = 'all';
export const NO_ROUTE = 'none';

/** A route id, `ALL_ROUTES` or `NO_ROUTE`. It is a string because pickers match values strictly. */
export type RouteFilter = string;

/** `routes` must be in ascending `sortOrder`. */
export function getNextSortOrder(routes: Route[]): number {
  return (routes.at(-1)?.sortOrder ?? -1) + 1;
}
