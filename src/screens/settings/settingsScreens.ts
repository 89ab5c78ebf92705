import type { Shift } from '../../domain/milk';
import type { ChartCell, RateChart, RateChartKey, StoredRateChart } from '../../domain/rateChart';
import type { RouteFilter, RouteSummary } from '../../domain/route';
import { SHEET_OPTIONS } from '../../navigation/sheetOptions';
import { AboutScreen } from '../about/AboutScreen';
import { type LicenseNotice, LicensesScreen } from '../about/LicensesScreen';
import { LicenseTextScreen } from '../about/LicenseTextScreen';
import { PricesScreen } from '../prices/PricesScreen';
import { RateChartCellSheet } from '../rateCharts/RateChartCellSheet';
import { RateChartGeneratorScreen } from '../rateCharts/RateChartGeneratorScreen';
import { RateChartPreviewScreen } from '../rateCharts/RateChartPreviewScreen';
import { RateChartRevisionSheet } from '../rateCharts/RateChartRevisionSheet';
import { RateChartScreen } from '../rateCharts/RateChartScreen';
import { RateChartsScreen } from '../rateCharts/RateChartsScreen';
import { RouteFormSheet } from '../routes/RouteFormSheet';
import { RouteOrderScreen } from '../routes/RouteOrderScreen';
import { RoutesScreen } from '../routes/RoutesScreen';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';
import { LanguageScreen } from './LanguageScreen';

export type SettingsScreenParams = {
  About: undefined;
  BusinessDetails: { focusesUpiId?: boolean };
  Language: undefined;
  Licenses: undefined;
  LicenseText: LicenseNotice;
  Prices: undefined;
  RateChart: RateChartKey;
  RateChartCell: { chart: StoredRateChart; cell: ChartCell };
  RateChartGenerator: undefined;
  RateChartPreview: { charts: RateChart[] };
  RateChartRevision: { chart: StoredRateChart };
  RateCharts: undefined;
  RouteForm: { editedRoute?: RouteSummary };
  RouteOrder: { shift: Shift; routeFilter: RouteFilter };
  Routes: undefined;
};

export const settingsScreens = {
  About: AboutScreen,
  BusinessDetails: BusinessDetailsScreen,
  Language: LanguageScreen,
  Licenses: LicensesScreen,
  LicenseText: LicenseTextScreen,
  Prices: PricesScreen,
  RateChart: RateChartScreen,
  RateChartCell: { screen: RateChartCellSheet, options: SHEET_OPTIONS },
  RateChartGenerator: RateChartGeneratorScreen,
  RateChartPreview: RateChartPreviewScreen,
  RateChartRevision: { screen: RateChartRevisionSheet, options: SHEET_OPTIONS },
  RateCharts: RateChartsScreen,
  RouteForm: { screen: RouteFormSheet, options: SHEET_OPTIONS },
  RouteOrder: RouteOrderScreen,
  Routes: RoutesScreen,
};
