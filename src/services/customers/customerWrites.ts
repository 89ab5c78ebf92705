import {
  findCustomerByNumber,
  insertCustomer,
  selectCustomer,
  selectEndPosition,
  selectNextCustomerNumber,
  updateCustomerRow,
} from '../../database/customers';
import { selectRoute } from '../../database/routes';
import type { SqlExecutor } from '../../database/sqlExecutor';
import {
  type CustomerDraft,
  customerDraftSchema,
  type CustomerValues,
  getRouteId,
  listCustomerShifts,
} from '../../domain/customer';
import { ALL_DATES } from '../../domain/dates';
import { LedgerError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import { CUSTOMER_NUMBER_RANGE } from '../../domain/limits';
import type { Shift } from '../../domain/milk';
import { validateInput } from '../../domain/schemas';
import { type BillChangeOptions, outdateBills } from '../bills/billInvalidation';
import type { LedgerTransaction } from '../serviceContext';

async function resolveCustomerNumber(
  sql: SqlExecutor,
  customerId: string,
  requestedNumber: number | null,
): Promise<number> {
  if (requestedNumber === null) {
    return selectNextCustomerNumber(sql, CUSTOMER_NUMBER_RANGE.maximum);
  }
  const numberOwner = await findCustomerByNumber(sql, requestedNumber);
  if (numberOwner && numberOwner.id !== customerId) {
    throw new LedgerError(
      'customerNumberTaken',
      `number ${requestedNumber} belongs to customer ${numberOwner.id}`,
      { number: requestedNumber, name: numberOwner.name },
    );
  }
  return requestedNumber;
}

/** A customer has no route in a shift that they are not on. */
async function resolveRouteId(
  sql: SqlExecutor,
  values: CustomerValues,
  shift: Shift,
): Promise<string | null> {
  const routeId = getRouteId(values, shift);
  if (routeId === null || !listCustomerShifts(values).includes(shift)) {
    return null;
  }
  const route = await selectRoute(sql, routeId);
  if (route.shift !== shift) {
    throw new LedgerError('invalidValue', `${shift}RouteId ${routeId} has shift ${route.shift}`);
  }
  return routeId;
}

async function resolveDraft(
  sql: SqlExecutor,
  customerId: string,
  draft: CustomerDraft,
): Promise<CustomerValues & { number: number }> {
  const values = validateInput(customerDraftSchema, draft);
  return {
    ...values,
    number: await resolveCustomerNumber(sql, customerId, values.number),
    morningRouteId: await resolveRouteId(sql, values, 'morning'),
    eveningRouteId: await resolveRouteId(sql, values, 'evening'),
  };
}

/** Inserts the customer at the end of their routes and returns their id. */
export async function writeNewCustomer(
  { sql, timestamp }: LedgerTransaction,
  draft: CustomerDraft,
): Promise<string> {
  const id = createId();
  const endPosition = await selectEndPosition(sql);
  await insertCustomer(sql, {
    ...(await resolveDraft(sql, id, draft)),
    id,
    morningPosition: endPosition,
    eveningPosition: endPosition,
    status: 'active',
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  return id;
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
  const values = await resolveDraft(sql, customerId, { ...previous, ...changes });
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
