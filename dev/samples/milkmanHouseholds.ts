import { type Customer, listCustomerShifts } from '../../src/domain/customer';
import { addDays } from '../../src/domain/dates';
import { ALL_WEEKDAYS_MASK, type UsualQuantity } from '../../src/domain/rounds/schedule';
import { createSamplePhone, type SampleContext } from './sampleContext';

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
const MONDAY_TO_SATURDAY_MASK = 0b011_1111;
const WEEKEND_MASK = 0b110_0000;

const FREQUENCIES_BY_NAME: Record<string, Partial<UsualQuantity>> = {
  'Sai Tea Stall': { frequency: 'weekdays', weekdayMask: MONDAY_TO_SATURDAY_MASK },
  'Deepak Chavan': { frequency: 'alternateDays' },
  'Asha Kamble': { frequency: 'weekdays', weekdayMask: WEEKEND_MASK },
};

/** The first and last day away, counted from today. */
const AWAY_DAY_OFFSETS_BY_NAME: Partial<Record<string, [number, number]>> = {
  'Kavita Rao': [-18, -12],
  'Harish Mehta': [-1, 4],
  'Sanjay Gupta': [6, 12],
};

export type Household = {
  customer: Customer;
  usualCentilitres: number;
  /** The day of the month on which last month's due is paid. */
  paymentDay: number;
  duePaise: number;
};

async function saveSchedule(
  { services, today }: SampleContext,
  customer: Customer,
  quantityCentilitres: number,
): Promise<void> {
  await services.schedules.saveUsualQuantities(
    customer.id,
    listCustomerShifts(customer).map(shift => ({
      shift,
      milkType: 'mixed',
      quantityCentilitres,
      frequency: 'daily',
      weekdayMask: ALL_WEEKDAYS_MASK,
      startDate: today,
      ...FREQUENCIES_BY_NAME[customer.name],
    })),
  );
  const awayDayOffsets = AWAY_DAY_OFFSETS_BY_NAME[customer.name];
  if (awayDayOffsets) {
    const [fromDate, toDate] = awayDayOffsets.map(dayOffset => addDays(today, dayOffset));
    await services.schedules.addAwayPeriod(customer.id, { fromDate, toDate });
  }
}

export async function addHouseholds(context: SampleContext): Promise<Household[]> {
  const { services, random } = context;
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
    await saveSchedule(context, customer, usualCentilitres);
    households.push({
      customer,
      usualCentilitres,
      paymentDay: random.getInteger(2, 16),
      duePaise: 0,
    });
  }
  return households;
}
