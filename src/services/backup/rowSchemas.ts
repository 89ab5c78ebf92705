import * as v from 'valibot';

import type { TableName } from '../../database/ledgerTables';
import { businessSettingsSchema, LANGUAGE_CODES } from '../../domain/business';
import { CUSTOMER_SHIFTS, CUSTOMER_TYPES } from '../../domain/customer';
import { ALL_DATES } from '../../domain/dates';
import { CUSTOMER_NUMBER_RANGE } from '../../domain/limits';
import { ENTRY_KINDS, MILK_TYPES, SHIFTS } from '../../domain/milk';
import { milkPricesSchema, priceSettingsSchema } from '../../domain/prices';
import { calculateAmountPaise, PRICING_MODES } from '../../domain/pricing';
import { CHART_AXES } from '../../domain/rateChart';
import { ADJUSTMENT_KINDS, PAYMENT_DIRECTIONS, PAYMENT_MODES } from '../../domain/records';
import { ALL_WEEKDAYS_MASK, DELIVERY_FREQUENCIES } from '../../domain/rounds/schedule';
import {
  amountSchema,
  clrSchema,
  createIntegerSchema,
  fatSchema,
  idSchema,
  ledgerDateSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  pointRateSchema,
  quantitySchema,
  rateSchema,
  signedAmountSchema,
  snfSchema,
} from '../../domain/schemas';
import { isValidChartGrid } from './chartGrid';

// A row dated before ALL_DATES would be in no later backup.
const dateSchema = v.pipe(ledgerDateSchema, v.minValue(ALL_DATES.fromDate));
// Stored times are compared as strings, so another offset is converted to UTC.
export const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(text => !Number.isNaN(Date.parse(text))),
  v.transform(text => new Date(text).toISOString()),
);
const integerSchema = v.pipe(v.number(), v.safeInteger());
const unsignedSchema = v.pipe(integerSchema, v.minValue(0));
const shiftSchema = v.picklist(SHIFTS);
const milkTypeSchema = v.picklist(MILK_TYPES);

const timestampEntries = { createdAt: instantSchema, updatedAt: instantSchema };
const periodEntries = { fromDate: dateSchema, toDate: dateSchema };
const recordEntries = {
  id: idSchema,
  customerId: idSchema,
  date: dateSchema,
  isDeleted: v.boolean(),
  ...timestampEntries,
};

const customerSchema = v.object({
  id: idSchema,
  number: createIntegerSchema(CUSTOMER_NUMBER_RANGE),
  name: nameSchema,
  phone: v.nullable(phoneSchema),
  type: v.picklist(CUSTOMER_TYPES),
  shift: v.picklist(CUSTOMER_SHIFTS),
  morningRouteId: v.nullable(idSchema),
  morningPosition: integerSchema,
  eveningRouteId: v.nullable(idSchema),
  eveningPosition: integerSchema,
  pricingMode: v.nullable(v.picklist(PRICING_MODES)),
  language: v.nullable(v.picklist(LANGUAGE_CODES)),
  openingReceivablePaise: signedAmountSchema,
  status: v.picklist(['active', 'archived']),
  ...timestampEntries,
});

const rateChartSchema = v.pipe(
  v.object({
    id: idSchema,
    milkType: milkTypeSchema,
    startDate: dateSchema,
    axes: v.picklist(CHART_AXES),
    gridJson: v.string(),
    isDeleted: v.boolean(),
    ...timestampEntries,
  }),
  v.check(chart => isValidChartGrid(chart.axes, chart.gridJson)),
);

const billSchema = v.pipe(
  v.object({
    id: idSchema,
    customerId: idSchema,
    customerType: v.picklist(CUSTOMER_TYPES),
    numberYear: unsignedSchema,
    numberSequence: v.pipe(integerSchema, v.minValue(1)),
    issueDate: dateSchema,
    ...periodEntries,
    previousBalancePaise: integerSchema,
    milkTotalPaise: integerSchema,
    adjustmentsTotalPaise: integerSchema,
    paymentsTotalPaise: integerSchema,
    closingBalancePaise: integerSchema,
    postPeriodCreditPaise: unsignedSchema,
    duePaise: integerSchema,
    payoutRecoveredPaise: v.nullable(unsignedSchema),
    payoutPaidPaise: v.nullable(unsignedSchema),
    payoutRemainingAdvancePaise: v.nullable(unsignedSchema),
    payoutPaymentId: v.nullable(idSchema),
    isOutdated: v.boolean(),
    isCancelled: v.boolean(),
    sentAt: v.nullable(instantSchema),
    ...timestampEntries,
  }),
  v.check(bill => bill.fromDate <= bill.toDate),
);

const milkEntrySchema = v.pipe(
  v.object({
    ...recordEntries,
    shift: shiftSchema,
    kind: v.picklist(ENTRY_KINDS),
    milkType: milkTypeSchema,
    quantityCentilitres: quantitySchema,
    fatTenths: v.nullable(fatSchema),
    snfTenths: v.nullable(snfSchema),
    clrTenths: v.nullable(clrSchema),
    pricingMode: v.picklist(PRICING_MODES),
    flatRatePaise: v.nullable(rateSchema),
    fatRateTenThousandths: v.nullable(pointRateSchema),
    snfRateTenThousandths: v.nullable(pointRateSchema),
    rateChartId: v.nullable(idSchema),
    ratePaise: rateSchema,
    isRateOverridden: v.boolean(),
    amountPaise: unsignedSchema,
    billId: v.nullable(idSchema),
  }),
  v.check(
    entry => entry.amountPaise === calculateAmountPaise(entry.quantityCentilitres, entry.ratePaise),
  ),
);

/** The rows of backup format version 1. Parsing drops every key that is not listed. */
export const ROW_SCHEMAS = {
  business: v.object({
    id: idSchema,
    ...businessSettingsSchema.entries,
    currency: v.literal('INR'),
    ...timestampEntries,
  }),
  price_settings: v.object({
    id: v.literal(1),
    ...priceSettingsSchema.entries,
    updatedAt: instantSchema,
  }),
  milk_prices: v.object({
    milkType: milkTypeSchema,
    ...milkPricesSchema.entries,
    updatedAt: instantSchema,
  }),
  rate_charts: rateChartSchema,
  routes: v.object({
    id: idSchema,
    name: nameSchema,
    shift: shiftSchema,
    sortOrder: integerSchema,
  }),
  customers: customerSchema,
  customer_milks: v.object({
    customerId: idSchema,
    milkType: milkTypeSchema,
    customRatePaise: v.nullable(rateSchema),
  }),
  usual_quantities: v.object({
    customerId: idSchema,
    shift: shiftSchema,
    milkType: milkTypeSchema,
    quantityCentilitres: quantitySchema,
    frequency: v.picklist(DELIVERY_FREQUENCIES),
    weekdayMask: createIntegerSchema({ minimum: 0, maximum: ALL_WEEKDAYS_MASK }),
    startDate: dateSchema,
  }),
  away_periods: v.pipe(
    v.object({ id: idSchema, customerId: idSchema, ...periodEntries }),
    v.check(period => period.fromDate <= period.toDate),
  ),
  bills: billSchema,
  milk_entries: milkEntrySchema,
  payments: v.object({
    ...recordEntries,
    direction: v.picklist(PAYMENT_DIRECTIONS),
    amountPaise: amountSchema,
    mode: v.picklist(PAYMENT_MODES),
    note: v.nullable(noteSchema),
  }),
  adjustments: v.object({
    ...recordEntries,
    kind: v.picklist(ADJUSTMENT_KINDS),
    amountPaise: amountSchema,
    label: nameSchema,
  }),
  skipped_entries: v.object({
    date: dateSchema,
    shift: shiftSchema,
    customerId: idSchema,
    milkType: milkTypeSchema,
  }),
} satisfies Record<TableName, v.GenericSchema>;
