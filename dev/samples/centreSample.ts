import { addDays } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { toQuantityText, toReadingText } from '../../src/domain/numberFormat';
import type { RateChart } from '../../src/domain/rateChart';
import { generateRateChart } from '../../src/domain/rateCharts/rateChartEdits';
import { getRowKey, type RoundKey } from '../../src/domain/rounds/round';
import type { TypedRows } from '../../src/services/rounds/bulkEntryService';
import { addFarmers, type MilkSupply } from './centreFarmers';
import { recordFeedAndAdvances, settleEndedCycle } from './centreMoney';
import { createSamplePhone, type DayRecorder, type SampleContext } from './sampleContext';

const COLLECTED_TODAY_COUNT = 16;
const CHART_RAISE_DAY_OFFSET = -38;
const CHART_RAISE_PAISE = 100;

const RATE_CHARTS: RateChart[] = [
  {
    ...generateRateChart({
      axes: 'fatSnf',
      baseRatePaise: 3500,
      fat: {
        rangeTenths: { minimum: 30, maximum: 50 },
        baseTenths: 35,
        incrementTenThousandths: 4000,
      },
      column: {
        rangeTenths: { minimum: 80, maximum: 90 },
        baseTenths: 85,
        incrementTenThousandths: 2500,
      },
    }),
    milkType: 'cow',
  },
  {
    ...generateRateChart({
      axes: 'fatSnf',
      baseRatePaise: 5250,
      fat: {
        rangeTenths: { minimum: 55, maximum: 90 },
        baseTenths: 60,
        incrementTenThousandths: 5000,
      },
      column: {
        rangeTenths: { minimum: 85, maximum: 95 },
        baseTenths: 90,
        incrementTenThousandths: 2500,
      },
    }),
    milkType: 'buffalo',
  },
];

async function createCentre({ services, startDate }: SampleContext): Promise<void> {
  await services.business.createBusiness({
    name: 'Wadgaon Milk Centre',
    language: 'en',
    prices: {
      hasMilkTypes: true,
      milkPrices: {
        mixed: {
          sellRatePaise: 4800,
          fatRateTenThousandths: 45_000,
          snfRateTenThousandths: 25_000,
        },
        cow: { fatRateTenThousandths: 40_000, snfRateTenThousandths: 25_000 },
        buffalo: { fatRateTenThousandths: 50_000, snfRateTenThousandths: 25_000 },
      },
    },
    routeNames: { morning: 'Wadgaon centre', evening: 'Wadgaon centre' },
  });
  await services.business.saveSettings({ address: 'Wadgaon, Maval', phone: createSamplePhone(0) });
  await services.rateCharts.saveCharts(RATE_CHARTS, startDate, { buyPricingMode: 'chart' });
}

/** Returns the centilitres collected. */
async function recordCollection(
  { services, random }: SampleContext,
  supplies: MilkSupply[],
  round: RoundKey,
): Promise<number> {
  const typedRows: TypedRows = {};
  let totalCentilitres = 0;
  for (const supply of supplies) {
    const quantityCentilitres = (supply.quantityDecilitres + random.getInteger(-8, 8)) * 10;
    totalCentilitres += quantityCentilitres;
    typedRows[getRowKey(supply.customer, supply.milkType)] = {
      quantity: toQuantityText(quantityCentilitres),
      fat: toReadingText(supply.fatTenths + random.getInteger(-2, 2)),
      snf: toReadingText(supply.snfTenths + random.getInteger(-1, 1)),
    };
  }
  await services.bulkEntry.saveRound(round, typedRows);
  return totalCentilitres;
}

/** The latest ten-day cycle is not paid out, and this morning's collection is under way. */
export async function createCentreSample(context: SampleContext): Promise<DayRecorder> {
  const { services, random, startDate, today } = context;
  await createCentre(context);
  const routes = await services.routes.listRoutes();
  const supplies = await addFarmers(context);
  const farmers = [...new Set(supplies.map(supply => supply.customer))];
  const plant = await services.customers.addCustomer({
    name: 'Sahyadri Dairy Plant',
    shift: 'both',
  });

  return async date => {
    if (date === addDays(today, CHART_RAISE_DAY_OFFSET)) {
      const chartKey = { milkType: 'cow', startDate } as const;
      await services.rateCharts.reviseChart(chartKey, CHART_RAISE_PAISE, date);
    }
    await settleEndedCycle(context, plant, date);
    await recordFeedAndAdvances(context, farmers, date);
    const rounds = routes.map(route => ({ date, shift: route.shift, routeFilter: route.id }));
    if (date === today) {
      await recordCollection(context, supplies.slice(0, COLLECTED_TODAY_COUNT), rounds[0]);
      return;
    }
    for (const round of rounds) {
      const deliveredSupplies = supplies.filter(() => random.isBelow(0.96));
      await services.milkEntries.saveEntry({
        id: createId(),
        customerId: plant.id,
        date,
        shift: round.shift,
        kind: 'sale',
        quantityCentilitres: await recordCollection(context, deliveredSupplies, round),
      });
    }
  };
}
