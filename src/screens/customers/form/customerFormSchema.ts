import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { LANGUAGE_CODES } from '../../../domain/business';
import { getDefaultCustomerShift, getDefaultCustomerType } from '../../../domain/businessProfile';
import {
  type Customer,
  CUSTOMER_SHIFTS,
  CUSTOMER_TYPES,
  type CustomerDraft,
  type CustomerMilk,
  getRouteId,
  listCustomerShifts,
} from '../../../domain/customer';
import {
  allowEmpty,
  allowZero,
  parseAmountPaise,
  parseCustomerNumber,
  parseName,
  parsePhoneNumber,
  parseRatePaise,
} from '../../../domain/inputParsers';
import { MILK_TYPES, type MilkType, type Shift } from '../../../domain/milk';
import { toAmountText } from '../../../domain/numberFormat';
import { PRICING_MODES } from '../../../domain/pricing';
import {
  DUE_DIRECTIONS,
  type DueDirection,
  getUsualDueDirection,
} from '../../../domain/reports/dues';
import { NO_ROUTE, type Route } from '../../../domain/route';
import { createFieldSchema } from '../../../domain/schemas';
import type { CustomerFormData } from './useCustomerFormData';

/** The picker value of a pricing mode or language that follows the business's setting. */
export const DEFAULT_OPTION = 'default';

const customRateSchema = createFieldSchema(allowEmpty(parseRatePaise));

export const customerFormSchema = v.object({
  name: createFieldSchema(parseName),
  phone: createFieldSchema(allowEmpty(parsePhoneNumber)),
  type: v.picklist(CUSTOMER_TYPES),
  shift: v.picklist(CUSTOMER_SHIFTS),
  morningRoute: v.string(),
  eveningRoute: v.string(),
  milkTypes: v.pipe(v.array(v.picklist(MILK_TYPES)), v.nonEmpty('customers.form.milkRequired')),
  pricingMode: v.picklist([DEFAULT_OPTION, ...PRICING_MODES]),
  mixedRate: customRateSchema,
  cowRate: customRateSchema,
  buffaloRate: customRateSchema,
  openingBalance: createFieldSchema(allowEmpty(allowZero(parseAmountPaise))),
  openingDirection: v.picklist(DUE_DIRECTIONS),
  number: createFieldSchema(allowEmpty(parseCustomerNumber)),
  language: v.picklist([DEFAULT_OPTION, ...LANGUAGE_CODES]),
});

export type CustomerFormValues = v.InferInput<typeof customerFormSchema>;
export type CustomerFormOutput = v.InferOutput<typeof customerFormSchema>;
export type CustomerFormApi = UseFormReturn<CustomerFormValues, unknown, CustomerFormOutput>;

function getOpeningDirection({ type, openingReceivablePaise }: Customer): DueDirection {
  if (openingReceivablePaise === 0) {
    return getUsualDueDirection(type);
  }
  return openingReceivablePaise > 0 ? 'toGet' : 'toPay';
}

function getFirstRouteId(routes: Route[], shift: Shift): string {
  return routes.find(route => route.shift === shift)?.id ?? NO_ROUTE;
}

export function createNewCustomerValues(
  { routes, priceBook, otherCustomers }: CustomerFormData,
  { shift, routeId }: { shift?: Shift; routeId?: string },
): CustomerFormValues {
  const type = getDefaultCustomerType(otherCustomers, priceBook);
  const requestedRoute = routes.find(route => route.id === routeId);
  const preferredRoutes = requestedRoute ? [requestedRoute, ...routes] : routes;
  return {
    name: '',
    phone: '',
    type,
    shift: requestedRoute?.shift ?? shift ?? getDefaultCustomerShift(type),
    morningRoute: getFirstRouteId(preferredRoutes, 'morning'),
    eveningRoute: getFirstRouteId(preferredRoutes, 'evening'),
    milkTypes: [priceBook.hasMilkTypes ? 'cow' : 'mixed'],
    pricingMode: DEFAULT_OPTION,
    mixedRate: '',
    cowRate: '',
    buffaloRate: '',
    openingBalance: '',
    openingDirection: getUsualDueDirection(type),
    number: '',
    language: DEFAULT_OPTION,
  };
}

/** Keeps what the next customer on the same round is likely to share with the saved one. */
export function createNextCustomerValues(
  emptyValues: CustomerFormValues,
  { type, shift, morningRoute, eveningRoute, milkTypes }: CustomerFormOutput,
): CustomerFormValues {
  const openingDirection = getUsualDueDirection(type);
  return { ...emptyValues, type, shift, morningRoute, eveningRoute, milkTypes, openingDirection };
}

export function toCustomerFormValues(customer: Customer, routes: Route[]): CustomerFormValues {
  function getRouteValue(shift: Shift): string {
    return listCustomerShifts(customer).includes(shift)
      ? (getRouteId(customer, shift) ?? NO_ROUTE)
      : getFirstRouteId(routes, shift);
  }

  function getRateText(milkType: MilkType): string {
    // A change between mixed milk and a named type keeps the rate of the customer's only milk.
    const { milks } = customer;
    const isInherited = milks.length === 1 && [milkType, milks[0].milkType].includes('mixed');
    const customerMilk = isInherited ? milks[0] : milks.find(milk => milk.milkType === milkType);
    return toAmountText(customerMilk?.customRatePaise ?? null);
  }

  return {
    name: customer.name,
    phone: customer.phone ?? '',
    type: customer.type,
    shift: customer.shift,
    morningRoute: getRouteValue('morning'),
    eveningRoute: getRouteValue('evening'),
    milkTypes: customer.milks.map(milk => milk.milkType),
    pricingMode: customer.pricingMode ?? DEFAULT_OPTION,
    mixedRate: getRateText('mixed'),
    cowRate: getRateText('cow'),
    buffaloRate: getRateText('buffalo'),
    openingBalance: toAmountText(Math.abs(customer.openingReceivablePaise) || null),
    openingDirection: getOpeningDirection(customer),
    number: String(customer.number),
    language: customer.language ?? DEFAULT_OPTION,
  };
}

/**
 * While milk types are off, the one rate shown is that of the customer's only milk. Several hidden
 * milks keep their rates until a rate is typed, which merges them into mixed milk.
 */
function toCustomerMilks(output: CustomerFormOutput, hasMilkTypes: boolean): CustomerMilk[] {
  const { milkTypes, mixedRate } = output;
  if (!hasMilkTypes && milkTypes.length === 1) {
    return [{ milkType: milkTypes[0], customRatePaise: mixedRate }];
  }
  if (!hasMilkTypes && mixedRate !== null) {
    return [{ milkType: 'mixed', customRatePaise: mixedRate }];
  }
  return milkTypes.map(milkType => ({ milkType, customRatePaise: output[`${milkType}Rate`] }));
}

export function toCustomerDraft(output: CustomerFormOutput, hasMilkTypes: boolean): CustomerDraft {
  const openingPaise = output.openingBalance ?? 0;
  return {
    name: output.name,
    number: output.number,
    phone: output.phone,
    type: output.type,
    shift: output.shift,
    morningRouteId: output.morningRoute === NO_ROUTE ? null : output.morningRoute,
    eveningRouteId: output.eveningRoute === NO_ROUTE ? null : output.eveningRoute,
    pricingMode: output.pricingMode === DEFAULT_OPTION ? null : output.pricingMode,
    milks: toCustomerMilks(output, hasMilkTypes),
    language: output.language === DEFAULT_OPTION ? null : output.language,
    openingReceivablePaise: output.openingDirection === 'toGet' ? openingPaise : 0 - openingPaise,
  };
}
