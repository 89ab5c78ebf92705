import { divideHalfUp } from '../arithmetic';
import type { CustomerShift, CustomerType } from '../customer';
import type { Term } from '../glossary';
import {
  allowZero,
  type InputErrorCode,
  parseAmountPaise,
  parseCustomerNumber,
  parseMeasurement,
  parseName,
  parsePhoneNumber,
  parseQuantityCentilitres,
  parseRatePaise,
} from '../inputParsers';
import { MILK_TYPES, type MilkType, SHIFTS } from '../milk';
import { formatFixedDecimal } from '../numberFormat';
import { normalizeDigits, normalizeText } from '../text';
import { findTerms, splitWords } from './terms';

export type CellErrorCode =
  | 'nameWithoutLetters'
  | 'unknownType'
  | 'unknownShift'
  | 'unknownMilkType'
  | 'unknownDirection'
  | 'roundedPhone'
  | 'ambiguousUnit';

type CellResult<T> =
  { success: true; value: T } | { success: false; errorCode: InputErrorCode | CellErrorCode };

const BALANCE_DIRECTIONS = ['balance', 'advance', 'toGet', 'toPay'] as const;
/** `balance` is what a buyer owes or a seller is owed, and `advance` is its opposite. */
type BalanceDirection = (typeof BALANCE_DIRECTIONS)[number];
export type DirectedAmount = { paise: number; direction: BalanceDirection };

const TYPE_ABBREVIATIONS = new Map<string, Term>([
  ['b', 'buyer'],
  ['s', 'seller'],
]);
const SHIFT_ABBREVIATIONS = new Map<string, Term>([
  ['m', 'morning'],
  ['e', 'evening'],
  ['b', 'both'],
]);
const MILK_ABBREVIATIONS = new Map<string, Term>([
  ['c', 'cow'],
  ['cm', 'cow'],
  ['b', 'buffalo'],
  ['bm', 'buffalo'],
]);

const EMPTY_CELL_PATTERN = /^((₹|rs\.?)? ?([-–—]*|0+([.,]0+)?)|#?n\/?a|n\.a\.|nil|null|none)$/i;
// Spreadsheets put an apostrophe before text that would be read as a number or a formula.
const TEXT_MARKER_PATTERN = /^'(?=[\d=+@-])/;
// A phone in a column that is formatted as a number, such as 9,00,00,00,001.00.
const FORMATTED_NUMBER_PATTERN = /^(\d+(?:,\d{2,3})*)(?:\.00?)?$/;
// The rest of the cell after its last digit.
const UNIT_PATTERN = /\D*$/;
// -500, ₹-500 and (500), but not 500/-.
const NEGATIVE_AMOUNT_PATTERN = /^\D*[-−(]/;
const NEGATIVE_SIGN_PATTERN = /[-−]|\((.*)\)/;
const SUB_PAISA_PATTERN = /(\d\.\d\d)(\d)\d*/;
/** Valid as litres, but far more often a quarter and a half litre in millilitres. */
const AMBIGUOUS_QUANTITIES = ['250', '500'];

/** Returns an empty string for a cell such as "-", "N/A" or "0", which holds no value. */
export function cleanCell(cell: string): string {
  const text = normalizeText(cell).replace(TEXT_MARKER_PATTERN, '');
  return EMPTY_CELL_PATTERN.test(normalizeDigits(text)) ? '' : text;
}

/** Returns the `options` that `text` names, or none if it holds any other word. */
function matchOptions<Option extends Term>(
  text: string,
  options: readonly Option[],
  abbreviations?: Map<string, Term>,
): Option[] {
  const terms = findTerms(splitWords(text), abbreviations) ?? [];
  const matches = options.filter(option => terms.includes(option));
  return matches.length === terms.length ? matches : [];
}

/** Rejects a number from another column, and the question marks of a wrong text encoding. */
function parseCustomerName(text: string): CellResult<string> {
  return /\p{L}/u.test(text)
    ? parseName(text)
    : { success: false, errorCode: 'nameWithoutLetters' };
}

function parseCustomerType(text: string): CellResult<CustomerType> {
  const matches = matchOptions(text, ['customer', 'buyer', 'seller'], TYPE_ABBREVIATIONS);
  if (matches.length !== 1) {
    return { success: false, errorCode: 'unknownType' };
  }
  return { success: true, value: matches[0] === 'seller' ? 'seller' : 'buyer' };
}

function parseShift(text: string): CellResult<CustomerShift> {
  const matches = matchOptions(text, [...SHIFTS, 'both', 'shift'], SHIFT_ABBREVIATIONS);
  const shifts = matches.filter(match => match !== 'shift');
  if (shifts.length === 0) {
    return { success: false, errorCode: 'unknownShift' };
  }
  return { success: true, value: shifts.length === 1 ? shifts[0] : 'both' };
}

function parseMilkTypes(text: string): CellResult<MilkType[]> {
  const matches = matchOptions(text, [...MILK_TYPES, 'both', 'milk'], MILK_ABBREVIATIONS);
  const milkTypes: MilkType[] = matches.includes('both')
    ? ['cow', 'buffalo']
    : MILK_TYPES.filter(milkType => matches.includes(milkType));
  if (milkTypes.length === 0) {
    return { success: false, errorCode: 'unknownMilkType' };
  }
  return { success: true, value: milkTypes };
}

/** Of several numbers in one cell, reads the first. */
function parsePhoneCell(text: string): CellResult<string> {
  if (/^[\d.,]+e\+?\d+$/i.test(text)) {
    return { success: false, errorCode: 'roundedPhone' };
  }
  const formattedDigits = FORMATTED_NUMBER_PATTERN.exec(text)?.[1].replaceAll(',', '');
  return parsePhoneNumber(formattedDigits ?? text.split(/[/,;]/)[0]);
}

function splitUnit(text: string): { numberText: string; unitText: string } {
  const unitIndex = normalizeDigits(text).search(UNIT_PATTERN);
  return { numberText: normalizeDigits(text.slice(0, unitIndex)), unitText: text.slice(unitIndex) };
}

function parseQuantityCell(text: string): CellResult<number> {
  const { numberText, unitText } = splitUnit(text);
  const [unit] = matchOptions(unitText, ['millilitres', 'litres']);
  if (unit === 'millilitres') {
    const result = parseMeasurement(numberText, 0);
    return result.success ? parseQuantityCentilitres(formatFixedDecimal(result.value, 3)) : result;
  }
  if (!unit && AMBIGUOUS_QUANTITIES.includes(numberText)) {
    return { success: false, errorCode: 'ambiguousUnit' };
  }
  return parseQuantityCentilitres(unit ? numberText : text);
}

function parseRateCell(text: string): CellResult<number> {
  const { numberText, unitText } = splitUnit(text);
  return parseRatePaise(matchOptions(unitText, ['litres']).length > 0 ? numberText : text);
}

function parseDirection(text: string): CellResult<BalanceDirection> {
  const directions = matchOptions(text, BALANCE_DIRECTIONS);
  if (directions.length !== 1) {
    return { success: false, errorCode: 'unknownDirection' };
  }
  return { success: true, value: directions[0] };
}

/** Rounds half-up, because a formula such as litres × rate leaves fractions of a paisa. */
function parseDirectedAmount(
  text: string,
  direction: BalanceDirection,
): CellResult<DirectedAmount> {
  const result = allowZero(parseAmountPaise)(text.replace(SUB_PAISA_PATTERN, '$1'));
  if (!result.success) {
    return result;
  }
  const paisaTenths = Number(SUB_PAISA_PATTERN.exec(text)?.[2] ?? 0);
  const paise = divideHalfUp(result.value * 10 + paisaTenths, 10);
  return { success: true, value: { paise, direction } };
}

/** A word after the amount, such as Dr, Cr or advance, gives its direction. So does a minus sign. */
function parseBalanceCell(text: string): CellResult<DirectedAmount> {
  const { numberText, unitText } = splitUnit(text);
  const direction = parseDirection(unitText);
  if (direction.success && numberText !== '') {
    return parseDirectedAmount(numberText, direction.value);
  }
  return NEGATIVE_AMOUNT_PATTERN.test(normalizeDigits(text))
    ? parseDirectedAmount(text.replace(NEGATIVE_SIGN_PATTERN, '$1'), 'advance')
    : parseDirectedAmount(text, 'balance');
}

/** The parsed value of a cell in each kind of column. */
export type FieldValues = {
  name: string;
  number: number;
  phone: string;
  type: CustomerType;
  shift: CustomerShift;
  route: string;
  milkTypes: MilkType[];
  quantity: number;
  morningQuantity: number;
  eveningQuantity: number;
  rate: number;
  cowRate: number;
  buffaloRate: number;
  direction: BalanceDirection;
} & Record<BalanceDirection, DirectedAmount>;

export type ImportField = keyof FieldValues;

export const CELL_PARSERS: { [F in ImportField]: (text: string) => CellResult<FieldValues[F]> } = {
  name: parseCustomerName,
  number: parseCustomerNumber,
  phone: parsePhoneCell,
  type: parseCustomerType,
  shift: parseShift,
  route: parseName,
  milkTypes: parseMilkTypes,
  quantity: parseQuantityCell,
  morningQuantity: parseQuantityCell,
  eveningQuantity: parseQuantityCell,
  rate: parseRateCell,
  cowRate: parseRateCell,
  buffaloRate: parseRateCell,
  direction: parseDirection,
  balance: parseBalanceCell,
  advance: text => parseDirectedAmount(text, 'advance'),
  toGet: text => parseDirectedAmount(text, 'toGet'),
  toPay: text => parseDirectedAmount(text, 'toPay'),
};
