import { sumBy } from '../arithmetic';
import { toBalancePaise } from '../balance';
import { getDefaultCustomerShift } from '../businessProfile';
import {
  type CustomerMilk,
  type CustomerShift,
  type CustomerType,
  type CustomerValues,
  getDefaultEntryKind,
  listCustomerShifts,
} from '../customer';
import { PRICING_MODE_KEYS } from '../entryPricing';
import { MILK_TYPES, type MilkType, type Shift, SHIFTS } from '../milk';
import type { PriceSettings } from '../prices';
import type { UsualQuantity } from '../rounds/schedule';
import type { Route } from '../route';
import { toSearchKey } from '../text';
import type { DirectedAmount } from './cellParsers';
import type { RowValues } from './rowValues';

/** A route that may not exist yet. */
export type RouteReference = Pick<Route, 'name' | 'shift'>;

export type ImportedCustomer = Omit<
  CustomerValues,
  'morningRouteId' | 'eveningRouteId' | 'language'
> & {
  routes: RouteReference[];
  dailyQuantities: Pick<UsualQuantity, 'shift' | 'milkType' | 'quantityCentilitres'>[];
};

/** What fills in the cells that a row leaves empty. */
export type ImportDefaults = { type: CustomerType; routes: Route[]; priceSettings: PriceSettings };

export function getRouteKey({ name, shift }: RouteReference): string {
  return `${shift}:${toSearchKey(name)}`;
}

/** Without a shift or litres, the row takes the shift of the existing route that it names. */
function resolveShift(values: RowValues, type: CustomerType, routes: Route[]): CustomerShift {
  const statedShifts = values.shift ? listCustomerShifts({ shift: values.shift }) : [];
  const shifts = SHIFTS.filter(shift => statedShifts.includes(shift) || values[`${shift}Quantity`]);
  if (shifts.length > 0) {
    return shifts.length === 1 ? shifts[0] : 'both';
  }
  const routeKey = toSearchKey(values.route ?? '');
  const namedRoutes = routes.filter(route => toSearchKey(route.name) === routeKey);
  if (namedRoutes.length === 1) {
    return namedRoutes[0].shift;
  }
  // A single quantity cannot be divided between two shifts.
  return values.quantity === undefined ? getDefaultCustomerShift(type) : 'morning';
}

/** A row that names no route joins the shift's only route, or none if there are several. */
function resolveRoutes(values: RowValues, shift: Shift, routes: Route[]): RouteReference[] {
  const shiftRoutes = routes.filter(route => route.shift === shift);
  const name = values.route ?? (shiftRoutes.length === 1 ? shiftRoutes[0].name : null);
  return name ? [{ name, shift }] : [];
}

function resolveMilks({ milkTypes, rate, cowRate, buffaloRate }: RowValues): CustomerMilk[] {
  const rates: Partial<Record<MilkType, number>> = { cow: cowRate, buffalo: buffaloRate };
  const pricedTypes = MILK_TYPES.filter(milkType => rates[milkType]);
  const defaultTypes: MilkType[] = pricedTypes.length > 0 ? pricedTypes : ['mixed'];
  return (milkTypes ?? defaultTypes).map(milkType => ({
    milkType,
    customRatePaise: rates[milkType] ?? rate ?? null,
  }));
}

function toReceivablePaise(type: CustomerType, { paise, direction }: DirectedAmount): number {
  switch (direction) {
    case 'balance':
      return toBalancePaise(type, paise);
    case 'advance':
      return toBalancePaise(type, 0 - paise);
    case 'toGet':
      return paise;
    case 'toPay':
      return 0 - paise;
  }
}

function calculateOpeningReceivablePaise(type: CustomerType, values: RowValues): number {
  const { balance, direction, advance, toGet, toPay } = values;
  const directedBalance = balance && { ...balance, direction: direction ?? balance.direction };
  return sumBy([directedBalance, advance, toGet, toPay], amount =>
    amount ? toReceivablePaise(type, amount) : 0,
  );
}

export function buildImportedCustomer(
  name: string,
  values: RowValues,
  defaults: ImportDefaults,
): ImportedCustomer {
  const { number = null, phone = null, type = defaults.type } = values;
  const { routes, priceSettings } = defaults;
  const customerShift = resolveShift(values, type, routes);
  const shifts = listCustomerShifts({ shift: customerShift });
  const milks = resolveMilks(values);
  const defaultMode = priceSettings[PRICING_MODE_KEYS[getDefaultEntryKind(type)]];
  // A custom rate applies in flat mode only.
  const needsFlatMode = defaultMode !== 'flat' && milks.some(milk => milk.customRatePaise !== null);
  return {
    name,
    number,
    phone,
    type,
    shift: customerShift,
    routes: shifts.flatMap(shift => resolveRoutes(values, shift, routes)),
    pricingMode: needsFlatMode ? 'flat' : null,
    milks,
    openingReceivablePaise: calculateOpeningReceivablePaise(type, values),
    dailyQuantities: shifts.flatMap(shift => {
      const quantityCentilitres = values[`${shift}Quantity`] ?? values.quantity;
      return quantityCentilitres
        ? [{ shift, milkType: milks[0].milkType, quantityCentilitres }]
        : [];
    }),
  };
}
