import type { Shift } from '../../domain/milk';
import type { RouteFilter } from '../../domain/route';
import { PricesScreen } from '../prices/PricesScreen';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';
import { LanguageScreen } from './LanguageScreen';

export type SettingsScreenParams = {
  BusinessDetails: undefined;
  Language: undefined;
  Prices: undefined;
  RateCharts: undefined;
  Routes: undefined;
  RouteOrder: { shift: Shift; routeFilter: RouteFilter };
};

export const settingsScreens = {
  BusinessDetails: BusinessDetailsScreen,
  Language: LanguageScreen,
  Prices: PricesScreen,
};
