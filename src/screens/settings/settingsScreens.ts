import type { Shift } from '../../domain/milk';
import type { RouteFilter } from '../../domain/route';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';

export type SettingsScreenParams = {
  BusinessDetails: undefined;
  Prices: undefined;
  RateCharts: undefined;
  Routes: undefined;
  RouteOrder: { shift: Shift; routeFilter: RouteFilter };
};

export const settingsScreens = { BusinessDetails: BusinessDetailsScreen };
