import { selectCustomer } from '../../database/customers';
import { selectPriceDefaults } from '../../database/prices';
import {
  deleteAwayPeriod,
  insertAwayPeriod,
  replaceUsualQuantities,
  selectAwayPeriods,
  selectUsualQuantities,
} from '../../database/schedules';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { type Customer, listCustomerMilkTypes, listCustomerShifts } from '../../domain/customer';
import { ALL_DATES, type DateRange, type LedgerDate } from '../../domain/dates';
import { createId } from '../../domain/ids';
import type { MilkType, Shift } from '../../domain/milk';
import { excludeHiddenMilks, findByMilkType } from '../../domain/rounds/round';
import {
  areRangesContiguous,
  type AwayPeriod,
  awayRangeSchema,
  mergeRanges,
  type UsualQuantity,
  usualQuantitySchema,
} from '../../domain/rounds/schedule';
import { validateInput } from '../../domain/schemas';
import type { ServiceContext } from '../serviceContext';

/** One milk type in one shift of a customer. */
export type ScheduleSlot = {
  shift: Shift;
  milkType: MilkType;
  usualQuantity: UsualQuantity | null;
};

export type CustomerSchedule = {
  customer: Customer;
  slots: ScheduleSlot[];
  /** The current and future periods, earliest first. */
  awayPeriods: AwayPeriod[];
};

async function loadSlots(sql: SqlExecutor, customer: Customer): Promise<ScheduleSlot[]> {
  const { hasMilkTypes } = await selectPriceDefaults(sql);
  const storedQuantities = await selectUsualQuantities(sql, customer.id);
  const usualQuantities = excludeHiddenMilks(storedQuantities, customer, hasMilkTypes);
  const milkTypes = listCustomerMilkTypes(customer, hasMilkTypes);
  return listCustomerShifts(customer).flatMap(shift => {
    const shiftQuantities = usualQuantities.filter(usualQuantity => usualQuantity.shift === shift);
    return milkTypes.map(milkType => ({
      shift,
      milkType,
      usualQuantity: findByMilkType(shiftQuantities, milkType, milkTypes),
    }));
  });
}

export function createScheduleService({ database }: ServiceContext) {
  return {
    getSchedule(customerId: string, today: LedgerDate): Promise<CustomerSchedule> {
      return database.runQuery(async sql => {
        const customer = await selectCustomer(sql, customerId);
        return {
          customer,
          slots: await loadSlots(sql, customer),
          awayPeriods: await selectAwayPeriods(sql, customerId, today),
        };
      });
    },

    /** Replaces all of the customer's usual quantities. */
    saveUsualQuantities(customerId: string, usualQuantities: UsualQuantity[]): Promise<void> {
      return database.runTransaction(async sql => {
        const values = usualQuantities.map(value => validateInput(usualQuantitySchema, value));
        await replaceUsualQuantities(sql, customerId, values);
      });
    },

    /** Merges contiguous periods into the new one, so that its `toDate` is the last day away. */
    addAwayPeriod(customerId: string, range: DateRange): Promise<void> {
      return database.runTransaction(async sql => {
        const addedRange = validateInput(awayRangeSchema, range);
        const periods = await selectAwayPeriods(sql, customerId, ALL_DATES.fromDate);
        const mergedPeriods = periods.filter(period => areRangesContiguous(period, addedRange));
        for (const period of mergedPeriods) {
          await deleteAwayPeriod(sql, period.id);
        }
        const mergedRange = mergedPeriods.reduce(mergeRanges, addedRange);
        await insertAwayPeriod(sql, { id: createId(), customerId, ...mergedRange });
      });
    },

    removeAwayPeriod(periodId: string): Promise<void> {
      return database.runTransaction(sql => deleteAwayPeriod(sql, periodId));
    },
  };
}
