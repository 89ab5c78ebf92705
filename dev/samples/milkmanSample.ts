import { type Customer, listCustomerShifts } from '../../src/domain/customer';
import { addDays, getDayOfMonth, type LedgerDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { ALL_WEEKDAYS_MASK } from '../../src/domain/schedule';
import { createSamplePhone, type DayRecorder, type SampleContext } from './sampleContext';

// prettier-ignore
const HOUSEHOLD_NAMES = [
  'Ramesh Patil', 'Sunita Joshi', 'Meena Iyer', 'Imran Shaikh', 'Kavita Rao', 'Hotel Annapurna',
  'Gurpreet Kaur', 'Anil Deshmukh', 'Prakash Kulkarni', 'Farida Khan', 'किशन शर्मा', 'Nitin Sawant',
  'Lakshmi Nair', 'Joseph D’Souza', 'Vandana Gokhale', 'Sai Tea Stall', 'Harish Mehta', 'Pooja Verma',
  'Deepak Chavan', 'கோபால்', 'Rekha Bhosale', 'Sanjay Gupta', 'Asha Kamble', 'Vikram Singh',
  'Neha Agarwal', 'Mahesh Jagtap', 'Shobha Naik', 'Arjun Reddy', 'सुनीता यादव', 'Omkar Phadke',
  'Geeta Mishra', 'Yusuf Ansari', 'Madhuri Kale', 'Rahul Banerjee', 'Swati Apte', 'Tushar Shah',
];
const WHOLESALE_NAMES = ['Hotel Annapurna', 'Sai Tea Stall'];
const FIRST_ROUTE_CUSTOMER_COUNT = 24;
const DELIVERED_TODAY_COUNT = 14;
const AWAY_CUSTOMER_NAME = 'Harish Mehta';
const AWAY_DAY_COUNT = 5;

type Household = {
  customer: Customer;
  usualCentilitres: number;
  /** The day of the month on which last month's due is paid. */
  paymentDay: number;
  duePaise: number;
};

async function addHouseholds({ services, random }: SampleContext): Promise<Household[]> {
  const [firstRoute, eveningRoute] = await services.routes.listRoutes();
  const secondRoute = await services.routes.addRoute({ name: 'Station Road', shift: 'morning' });
  const households: Household[] = [];
  for (const [index, name] of HOUSEHOLD_NAMES.entries()) {
    const isWholesale = WHOLESALE_NAMES.includes(name);
    const customer = await services.customers.addCustomer({
      name,
      phone: index % 9 === 8 ? null : createSamplePhone(index + 1),
      shift: isWholesale || index % 4 === 3 ? 'both' : 'morning',
      morningRouteId: index < FIRST_ROUTE_CUSTOMER_COUNT ? firstRoute.id : secondRoute.id,
      eveningRouteId: eveningRoute.id,
      milks: [{ milkType: 'mixed', customRatePaise: isWholesale ? 5600 : null }],
      openingReceivablePaise: index % 6 === 0 ? 20_000 : 0,
    });
    const usualCentilitres = isWholesale ? 600 : random.pickItem([50, 100, 100, 150, 200, 250]);
    households.push({
      customer,
      usualCentilitres,
      paymentDay: random.getInteger(2, 16),
      duePaise: 0,
    });
  }
  return households;
}

async function saveSchedule(
  { services, today }: SampleContext,
  { customer, usualCentilitres }: Household,
): Promise<void> {
  await services.schedules.saveUsualQuantities(
    customer.id,
    listCustomerShifts(customer).map(shift => ({
      shift,
      milkType: 'mixed',
      quantityCentilitres: usualCentilitres,
      frequency: 'daily',
      weekdayMask: ALL_WEEKDAYS_MASK,
      startDate: today,
    })),
  );
  if (customer.name === AWAY_CUSTOMER_NAME) {
    const toDate = addDays(today, AWAY_DAY_COUNT - 1);
    await services.schedules.addAwayPeriod(customer.id, { fromDate: today, toDate });
  }
}

async function recordDeliveries(
  { services, random, today }: SampleContext,
  { customer, usualCentilitres }: Household,
  date: LedgerDate,
): Promise<void> {
  for (const shift of listCustomerShifts(customer)) {
    const isDelivered =
      date === today
        ? shift === 'morning' && customer.number <= DELIVERED_TODAY_COUNT
        : random.isBelow(0.95);
    if (isDelivered) {
      const extraCentilitres = random.isBelow(0.05) ? 100 : 0;
      await services.milkEntries.saveEntry({
        id: createId(),
        customerId: customer.id,
        date,
        shift,
        kind: 'sale',
        quantityCentilitres: usualCentilitres + extraCentilitres,
      });
    }
  }
}

async function recordMoney(
  { services, random }: SampleContext,
  household: Household,
  date: LedgerDate,
): Promise<void> {
  const record = { customerId: household.customer.id, date };
  if (getDayOfMonth(date) === 1) {
    household.duePaise = (await services.customers.getCustomer(record.customerId)).receivablePaise;
  }
  if (
    getDayOfMonth(date) === household.paymentDay &&
    household.duePaise > 0 &&
    random.isBelow(0.9)
  ) {
    const mode = random.pickItem(['cash', 'upi'] as const);
    await services.payments.savePayment({
      ...record,
      id: createId(),
      direction: 'received',
      amountPaise: household.duePaise,
      mode,
    });
  }
  if (random.isBelow(0.005)) {
    await services.adjustments.saveAdjustment({
      ...record,
      id: createId(),
      kind: 'charge',
      label: 'Ghee 500 g',
      amountPaise: 34_000,
    });
  }
}

export async function createMilkmanSample(context: SampleContext): Promise<DayRecorder> {
  await context.services.business.createBusiness({
    name: 'Shree Ganesh Dairy',
    language: 'en',
    prices: { milkPrices: { mixed: { sellRatePaise: 6000 } } },
    routeNames: { morning: 'Shivaji Nagar', evening: 'Market Yard' },
  });
  await context.services.business.saveSettings({
    address: 'Shivaji Nagar, Pune',
    phone: createSamplePhone(0),
    upiId: 'ganeshdairy@example',
  });
  const households = await addHouseholds(context);
  for (const household of households) {
    await saveSchedule(context, household);
  }

  return async date => {
    for (const household of households) {
      await recordMoney(context, household, date);
      await recordDeliveries(context, household, date);
    }
  };
}
