import type { ServiceContext } from '../serviceContext';
import { createBusinessService } from './businessService';
import { createPriceDefaultsService } from './priceDefaultsService';
import { createRateChartService } from './rateChartService';
import { createRouteService } from './routeService';

export function createSettingsServices(context: ServiceContext) {
  return {
    business: createBusinessService(context),
    prices: createPriceDefaultsService(context),
    rateCharts: createRateChartService(context),
    routes: createRouteService(context),
  };
}
