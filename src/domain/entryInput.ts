import {
  findRatePaise,
  listRequiredReadings,
  type NullableReading,
  type PriceBasis,
} from './entryPricing';
import {
  allowEmpty,
  type InputErrorCode,
  type InputParser,
  parseClrTenths,
  parseFatTenths,
  parseQuantityCentilitres,
  parseRatePaise,
  parseSnfTenths,
} from './inputParsers';
import { isInRange, SNF_TENTHS_RANGE } from './limits';
import { toAmountText, toQuantityText, toReadingText } from './numberFormat';
import type { PriceSettings } from './prices';
import { calculateAmountPaise, calculateSnfTenths, type SnfFormula } from './pricing';
import type { MilkEntry, MilkEntryValues } from './records';

export type ReadingField = 'fat' | 'snf' | 'clr';
export type MeasurementField = 'quantity' | ReadingField;
export type EntryField = MeasurementField | 'rate';

/** What the owner typed. An empty `rate` selects the calculated rate. */
export type EntryText = Record<EntryField, string>;

export const EMPTY_ENTRY_TEXT: EntryText = { quantity: '', fat: '', snf: '', clr: '', rate: '' };

export type EntryRules = {
  basis: PriceBasis;
  settings: Pick<PriceSettings, 'isSnfFromClr'> & SnfFormula;
  /** The stored reading of the entry being corrected. It takes precedence over `settings`. */
  savedReading?: NullableReading | null;
};

/** The part of a `MilkEntryDraft` that is typed. */
export type EntryMeasurements = NullableReading &
  Pick<MilkEntryValues, 'quantityCentilitres' | 'typedRatePaise'>;

type EntryErrorCodes = Partial<Record<EntryField, InputErrorCode>>;

/** A value is null while a field that it depends on is empty or invalid. */
export type EntryInput = {
  /** The readings to ask for, in order. The text of the others is ignored. */
  readingFields: ReadingField[];
  /** An empty quantity or reading has the code `required`. */
  errorCodes: EntryErrorCodes;
  quantityCentilitres: number | null;
  /** Includes an SNF calculated from CLR. */
  reading: NullableReading;
  calculatedRatePaise: number | null;
  /** The typed rate, or else the calculated one. */
  ratePaise: number | null;
  amountPaise: number | null;
  /** The readings are valid, but no price is set or the chart has no rate for them. */
  isTypedRateRequired: boolean;
  /** Null until the entry can be saved. */
  measurements: EntryMeasurements | null;
};

const FIELD_PARSERS: Record<EntryField, InputParser<number | null>> = {
  quantity: parseQuantityCentilitres,
  fat: parseFatTenths,
  snf: parseSnfTenths,
  clr: parseClrTenths,
  rate: allowEmpty(parseRatePaise),
};

function isSnfCalculated({ settings, savedReading }: EntryRules): boolean {
  if (!savedReading) {
    return settings.isSnfFromClr;
  }
  return savedReading.clrTenths !== null && savedReading.snfTenths !== null;
}

export function listReadingFields(rules: EntryRules): ReadingField[] {
  const snfField = isSnfCalculated(rules) ? 'clr' : 'snf';
  const fieldsByKey = { fatTenths: 'fat', snfTenths: snfField, clrTenths: 'clr' } as const;
  return listRequiredReadings(rules.basis).map(key => fieldsByKey[key]);
}

function parseFields(text: EntryText, fields: EntryField[]) {
  const values: Record<EntryField, number | null> = {
    quantity: null,
    fat: null,
    snf: null,
    clr: null,
    rate: null,
  };
  const errorCodes: EntryErrorCodes = {};
  for (const field of fields) {
    const result = FIELD_PARSERS[field](text[field]);
    if (result.success) {
      values[field] = result.value;
    } else {
      errorCodes[field] = result.errorCode;
    }
  }
  return { values, errorCodes };
}

/** Returns null for a result outside `SNF_TENTHS_RANGE`. */
function deriveSnfTenths(rules: EntryRules, fatTenths: number, clrTenths: number): number | null {
  const { settings, savedReading } = rules;
  // The formula's constants may have changed since the entry was saved.
  if (savedReading?.fatTenths === fatTenths && savedReading.clrTenths === clrTenths) {
    return savedReading.snfTenths;
  }
  const snfTenths = calculateSnfTenths(settings, fatTenths, clrTenths);
  return isInRange(snfTenths, SNF_TENTHS_RANGE) ? snfTenths : null;
}

function parseReading(text: EntryText, rules: EntryRules) {
  const { values, errorCodes } = parseFields(text, listReadingFields(rules));
  const reading = { fatTenths: values.fat, snfTenths: values.snf, clrTenths: values.clr };
  if (isSnfCalculated(rules) && values.fat !== null && values.clr !== null) {
    reading.snfTenths = deriveSnfTenths(rules, values.fat, values.clr);
    if (reading.snfTenths === null && listRequiredReadings(rules.basis).includes('snfTenths')) {
      errorCodes.clr = 'snfOutOfRange';
    }
  }
  return { reading, errorCodes };
}

/** Validates and prices the text of one milk entry. */
export function evaluateEntryInput(text: EntryText, rules: EntryRules): EntryInput {
  const { values, errorCodes } = parseFields(text, ['quantity', 'rate']);
  const { quantity: quantityCentilitres, rate: typedRatePaise } = values;
  const { reading, errorCodes: readingErrorCodes } = parseReading(text, rules);
  const isReadingValid = Object.keys(readingErrorCodes).length === 0;

  // A rate that rounds to 0 is no rate.
  const calculatedRatePaise = isReadingValid ? findRatePaise(rules.basis, reading) || null : null;
  const ratePaise = errorCodes.rate ? null : (typedRatePaise ?? calculatedRatePaise);
  const isValid = isReadingValid && quantityCentilitres !== null && ratePaise !== null;

  return {
    readingFields: listReadingFields(rules),
    errorCodes: { ...errorCodes, ...readingErrorCodes },
    quantityCentilitres,
    reading,
    calculatedRatePaise,
    ratePaise,
    amountPaise: isValid ? calculateAmountPaise(quantityCentilitres, ratePaise) : null,
    isTypedRateRequired: isReadingValid && calculatedRatePaise === null,
    measurements: isValid ? { ...reading, quantityCentilitres, typedRatePaise } : null,
  };
}

/** Whether one more digit can make `text` valid, as with a CLR of "2" on the way to "28". */
export function canCompleteField(field: EntryField, text: string): boolean {
  return [...'0123456789'].some(digit => FIELD_PARSERS[field](text + digit).success);
}

/** Prefills the fields for correcting `entry`. */
export function toEntryText(entry: MilkEntry): EntryText {
  return {
    quantity: toQuantityText(entry.quantityCentilitres),
    fat: toReadingText(entry.fatTenths),
    snf: toReadingText(entry.snfTenths),
    clr: toReadingText(entry.clrTenths),
    rate: entry.isRateOverridden ? toAmountText(entry.ratePaise) : '',
  };
}
