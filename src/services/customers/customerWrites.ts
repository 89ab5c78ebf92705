import {
  insertCustomers,
  selectCustomer,
  selectCustomerNumbers,
  selectEndPosition,
  updateCustomerRow,
} from '../../database/customers';
import { selectRoutes } from '../../database/routes';
import {
  type Customer,
  type CustomerDraft,
  customerDraftSchema,
  type CustomerValues,
  getRouteId,
  listCustomerShifts,
} from '../../domain/customer';
import { listFreeCustomerNumbers } from '../../domain/customers/customerNumbers';
import { ALL_DATES } from '../../domain/dates';
import { LedgerError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import type { Shift } from '../../domain/milk';
import type { Route } from '../../domain/route';
import { validateInput } from '../../domain/schemas';
import { type BillChangeOptions, outdateBills } from '../bills/billInvalidation';
import type { LedgerTransaction } from '../serviceContext';

type NumberedValues = CustomerValues & { number: number };

/** A customer has no route in a shift that they are not on. */
function resolveRouteId(values: CustomerValues, shift: Shift, routes: Route[]): string | null {
  const routeId = getRouteId(values, shift);
  if (routeId === null || !listCustomerShifts(values).includes(shift)) {
    return null;
  }
  if (!routes.some(route => route.id === routeId && route.shift === shift)) {
    throw new LedgerError('invalidValue', `${shift}RouteId ${routeId} is no route of that shift`);
  }
  return routeId;
}

function resolveDraft(draft: CustomerDraft, routes: Route[]): CustomerValues {
  const values = validateInput(customerDraftSchema, draft);
  return {
    ...values,
    morningRouteId: resolveRouteId(values, 'morning', routes),
    eveningRouteId: resolveRouteId(values, 'evening', routes),
  };
}

/** Reserves every requested number before it assigns free ones, so that the two never collide. */
function assignNumbers(
  customers: CustomerValues[],
  otherCustomers: Pick<Customer, 'number' | 'name'>[],
): NumberedValues[] {
  const namesByNumber = new Map(otherCustomers.map(({ number, name }) => [number, name]));
  for (const { number, name } of customers) {
    if (number === null) {
      continue;
    }
    const ownerName = namesByNumber.get(number);
    if (ownerName) {
      throw new LedgerError('customerNumberTaken', `number ${number} is in use`, {
        number,
        name: ownerName,
      });
    }
    namesByNumber.set(number, name);
  }
  const freeNumbers = listFreeCustomerNumbers([...namesByNumber.keys()], customers.length);
  let freeIndex = 0;
  return customers.map(values => ({
    ...values,
    number: values.number ?? freeNumbers[freeIndex++],
  }));
}

/** Appends the customers to their routes in the order of `drafts`, and returns their ids. */
export async function writeNewCustomers(
  { sql, timestamp }: LedgerTransaction,
  drafts: CustomerDraft[],
): Promise<string[]> {
  const routes = await selectRoutes(sql);
  const savedCustomers = await selectCustomerNumbers(sql);
  const endPosition = await selectEndPosition(sql);
  const resolvedDrafts = drafts.map(draft => resolveDraft(draft, routes));
  const customers = assignNumbers(resolvedDrafts, savedCustomers).map((values, index) => ({
    ...values,
    id: createId(),
    morningPosition: endPosition + index,
    eveningPosition: endPosition + index,
    status: 'active' as const,
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  await insertCustomers(sql, customers);
  return customers.map(customer => customer.id);
}

/** A customer who changes route moves to the end of the new one. */
export async function writeCustomerChanges(
  transaction: LedgerTransaction,
  customerId: string,
  changes: Partial<CustomerDraft>,
  options: BillChangeOptions,
): Promise<void> {
  const { sql, timestamp } = transaction;
  const previous = await selectCustomer(sql, customerId);
  const resolvedDraft = resolveDraft({ ...previous, ...changes }, await selectRoutes(sql));
  const savedCustomers = await selectCustomerNumbers(sql);
  const otherCustomers = savedCustomers.filter(({ number }) => number !== previous.number);
  const [values] = assignNumbers([resolvedDraft], otherCustomers);
  if (values.openingReceivablePaise !== previous.openingReceivablePaise) {
    const change = { customerIds: [customerId], date: ALL_DATES.fromDate };
    await outdateBills(transaction, change, options);
  }
  const endPosition = await selectEndPosition(sql);
  const isSameMorningRoute = values.morningRouteId === previous.morningRouteId;
  const isSameEveningRoute = values.eveningRouteId === previous.eveningRouteId;
  await updateCustomerRow(sql, customerId, {
    ...values,
    morningPosition: isSameMorningRoute ? previous.morningPosition : endPosition,
    eveningPosition: isSameEveningRoute ? previous.eveningPosition : endPosition,
    updatedAt: timestamp,
  });
}
