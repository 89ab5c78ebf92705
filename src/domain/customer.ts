import * as v from 'valibot';

import { LANGUAGE_CODES } from './business';
import type { Timestamp } from './dates';
import { parseCustomerNumber, parsePhoneNumber } from './inputParsers';
import { CUSTOMER_NUMBER_RANGE } from './limits';
import { type EntryKind, MILK_TYPES, type MilkType, type Shift, SHIFTS } from './milk';
import { PRICING_MODES } from './pricing';
import { ALL_ROUTES, NO_ROUTE, type Route, type RouteFilter } from './route';
import {
  createIntegerSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  rateSchema,
  signedAmountSchema,
} from './schemas';
import { toSearchKey } from './text';

export const CUSTOMER_TYPES = ['buyer', 'seller'] as const;
export type CustomerType = (typeof CUSTOMER_TYPES)[number];

export const CUSTOMER_SHIFTS = [...SHIFTS, 'both'] as const;
export type CustomerShift = (typeof CUSTOMER_SHIFTS)[number];

export type CustomerStatus = 'active' | 'archived';

const MIN_PHONE_SEARCH_LENGTH = 4;

/** A milk type that the customer takes or brings, with their own flat rate for it. */
const customerMilkSchema = v.object({
  milkType: v.picklist(MILK_TYPES),
  customRatePaise: v.nullable(rateSchema),
});
export type CustomerMilk = v.InferOutput<typeof customerMilkSchema>;

export const customerDraftSchema = v.object({
  name: nameSchema,
  /** Null assigns the next free number. */
  number: v.nullish(createIntegerSchema(CUSTOMER_NUMBER_RANGE), null),
  phone: v.nullish(phoneSchema, null),
  type: v.optional(v.picklist(CUSTOMER_TYPES), 'buyer'),
  shift: v.optional(v.picklist(CUSTOMER_SHIFTS), 'morning'),
  morningRouteId: v.nullish(idSchema, null),
  eveningRouteId: v.nullish(idSchema, null),
  /** Null follows the default mode for buying or selling. */
  pricingMode: v.nullish(v.picklist(PRICING_MODES), null),
  milks: v.optional(v.pipe(v.array(customerMilkSchema), v.nonEmpty()), [
    { milkType: 'mixed', customRatePaise: null },
  ]),
  /** The language of this customer's bills and messages. Null follows the app's language. */
  language: v.nullish(v.picklist(LANGUAGE_CODES), null),
  openingReceivablePaise: v.optional(signedAmountSchema, 0),
});
export type CustomerDraft = v.InferInput<typeof customerDraftSchema>;
export type CustomerValues = v.InferOutput<typeof customerDraftSchema>;

export type Customer = Omit<CustomerValues, 'number'> & {
  id: string;
  number: number;
  morningPosition: number;
  eveningPosition: number;
  /** Positive when the customer owes the business, negative when the business owes them. */
  receivablePaise: number;
  status: CustomerStatus;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

type RouteAssignment = Pick<Customer, 'shift' | 'morningRouteId' | 'eveningRouteId'>;

export function getDefaultEntryKind(customerType: CustomerType): EntryKind {
  return customerType === 'buyer' ? 'sale' : 'purchase';
}

export function listCustomerShifts(customer: Pick<Customer, 'shift'>): readonly Shift[] {
  return customer.shift === 'both' ? SHIFTS : [customer.shift];
}

export function listCustomerMilkTypes(customer: Customer, hasMilkTypes: boolean): MilkType[] {
  return hasMilkTypes ? customer.milks.map(milk => milk.milkType) : ['mixed'];
}

export function getRouteId(customer: RouteAssignment, shift: Shift): string | null {
  return customer[`${shift}RouteId`];
}

/** A name that both of the customer's routes have is listed once. */
export function listRouteNames(customer: RouteAssignment, routes: Route[]): string[] {
  const routeIds = listCustomerShifts(customer).map(shift => getRouteId(customer, shift));
  const customerRoutes = routeIds.flatMap(routeId => routes.filter(route => route.id === routeId));
  return [...new Set(customerRoutes.map(route => route.name))];
}

/** With `shift`, only that shift's route counts; without it, either of the customer's routes. */
export function isOnRoute(customer: RouteAssignment, filter: RouteFilter, shift?: Shift): boolean {
  return listCustomerShifts(customer)
    .filter(customerShift => shift === undefined || customerShift === shift)
    .map(customerShift => getRouteId(customer, customerShift) ?? NO_ROUTE)
    .some(routeId => filter === ALL_ROUTES || routeId === filter);
}

/** Matches part of the name, the whole customer number, or four or more digits of the phone. */
export function matchesCustomerSearch(
  customer: Pick<Customer, 'name' | 'number' | 'phone'>,
  searchText: string,
): boolean {
  const searchKey = toSearchKey(searchText);
  if (searchKey === '' || searchKey === String(customer.number)) {
    return true;
  }
  const wholePhone = parsePhoneNumber(searchKey);
  const phoneDigits = wholePhone.success ? wholePhone.value : searchKey.replace(/^\+91|[ -]/g, '');
  if (phoneDigits.length >= MIN_PHONE_SEARCH_LENGTH && customer.phone?.includes(phoneDigits)) {
    return true;
  }
  return toSearchKey(customer.name).includes(searchKey);
}

export function findCustomerByNumber(
  customers: Customer[],
  numberText: string,
): Customer | undefined {
  const result = parseCustomerNumber(numberText);
  return result.success ? customers.find(customer => customer.number === result.value) : undefined;
}
