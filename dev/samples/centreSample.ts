import { toBalancePaise } from '../../src/domain/balance';
import type { Customer } from '../../src/domain/customer';
import { getDayOfMonth, type LedgerDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { type MilkType, type Shift, SHIFTS } from '../../src/domain/milk';
import { createSamplePhone, type DayRecorder, type SampleContext } from './sampleContext';

// prettier-ignore
const FARMER_NAMES = [
  'Baban More', 'Lata Shinde', 'Dattu Pawar', 'Savita Jadhav', 'Kisan Gaikwad', 'Vitthal Kale',
  'Sakhubai Mane', 'Tukaram Bhosale', 'Anita Thorat', 'Ganpat Salunkhe', 'Mangal Kadam',
  'Popat Nikam', 'Shankar Waghmare', 'सुभाष देशमुख', 'Rukmini Ghadge', 'Namdev Chavan',
  'Sopan Lokhande', 'Vaishali Dhumal', 'Bhau Shelke', 'Rajaram Mohite', 'Kamal Sathe',
  'Hanumant Yadav', 'Nanda Khot', 'Eknath Raut', 'Salim Mulani', 'Parvati Gore', 'Maruti Shirke',
  'Dnyaneshwar Borade',
];
const PAYOUT_DAYS = [1, 11, 21];
const COLLECTED_TODAY_COUNT = 16;

type Farmer = {
  customer: Customer;
  milkType: MilkType;
  usualDecilitres: number;
  fatTenths: number;
  snfTenths: number;
};

async function addFarmers({ services, random }: SampleContext): Promise<Farmer[]> {
  const [morningRoute, eveningRoute] = await services.routes.listRoutes();
  const farmers: Farmer[] = [];
  for (const [index, name] of FARMER_NAMES.entries()) {
    const milkType = index % 3 === 0 ? 'buffalo' : 'cow';
    const customer = await services.customers.addCustomer({
      name,
      type: 'seller',
      phone: createSamplePhone(index + 1),
      shift: 'both',
      morningRouteId: morningRoute.id,
      eveningRouteId: eveningRoute.id,
      milks: [{ milkType, customRatePaise: null }],
    });
    farmers.push({
      customer,
      milkType,
      usualDecilitres: random.getInteger(35, 120),
      fatTenths: milkType === 'buffalo' ? random.getInteger(62, 70) : random.getInteger(36, 43),
      snfTenths: milkType === 'buffalo' ? 90 : 85,
    });
  }
  return farmers;
}

/** Returns the centilitres collected. */
async function recordCollection(
  { services, random }: SampleContext,
  farmers: Farmer[],
  date: LedgerDate,
  shift: Shift,
): Promise<number> {
  let totalCentilitres = 0;
  for (const farmer of farmers) {
    const quantityCentilitres = (farmer.usualDecilitres + random.getInteger(-8, 8)) * 10;
    totalCentilitres += quantityCentilitres;
    await services.milkEntries.saveEntry({
      id: createId(),
      customerId: farmer.customer.id,
      date,
      shift,
      kind: 'purchase',
      milkType: farmer.milkType,
      quantityCentilitres,
      fatTenths: farmer.fatTenths + random.getInteger(-2, 2),
      snfTenths: farmer.snfTenths + random.getInteger(-1, 1),
    });
  }
  return totalCentilitres;
}

/** Pays each farmer what they are owed, and collects from the plant. An advance stays open. */
async function settleBalances({ services }: SampleContext, date: LedgerDate): Promise<void> {
  for (const {
    id: customerId,
    type,
    receivablePaise,
  } of await services.customers.listCustomers()) {
    const amountPaise = toBalancePaise(type, receivablePaise);
    if (amountPaise > 0) {
      const direction = type === 'seller' ? 'paid' : 'received';
      await services.payments.savePayment({
        id: createId(),
        customerId,
        date,
        direction,
        amountPaise,
        mode: 'upi',
      });
    }
  }
}

async function recordFeedAndAdvances(
  { services, random }: SampleContext,
  farmers: Farmer[],
  date: LedgerDate,
): Promise<void> {
  const record = { id: createId(), customerId: random.pickItem(farmers).customer.id, date };
  if (random.isBelow(0.5)) {
    await services.adjustments.saveAdjustment({
      ...record,
      kind: 'charge',
      label: 'Cattle feed',
      amountPaise: 145_000,
    });
  } else if (random.isBelow(0.3)) {
    await services.payments.savePayment({
      ...record,
      direction: 'paid',
      amountPaise: 2_000_000,
      note: 'Advance',
    });
  }
}

export async function createCentreSample(context: SampleContext): Promise<DayRecorder> {
  const { services, random, today } = context;
  await services.business.createBusiness({
    name: 'Wadgaon Milk Centre',
    language: 'en',
    prices: {
      buyPricingMode: 'fatSnf',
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
  const farmers = await addFarmers(context);
  const plant = await services.customers.addCustomer({
    name: 'Sahyadri Dairy Plant',
    shift: 'both',
  });

  return async date => {
    if (PAYOUT_DAYS.includes(getDayOfMonth(date))) {
      await settleBalances(context, date);
    }
    await recordFeedAndAdvances(context, farmers, date);
    if (date === today) {
      await recordCollection(context, farmers.slice(0, COLLECTED_TODAY_COUNT), date, 'morning');
      return;
    }
    for (const shift of SHIFTS) {
      const presentFarmers = farmers.filter(() => random.isBelow(0.96));
      const quantityCentilitres = await recordCollection(context, presentFarmers, date, shift);
      await services.milkEntries.saveEntry({
        id: createId(),
        customerId: plant.id,
        date,
        shift,
        kind: 'sale',
        quantityCentilitres,
      });
    }
  };
}
