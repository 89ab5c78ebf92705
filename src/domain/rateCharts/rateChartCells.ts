import { divideHalfUp } from '../arithmetic';
import { CodedError } from '../errors';
import { GLOSSARY, type Term } from '../glossary';
import {
  CLR_TENTHS_RANGE,
  FAT_TENTHS_RANGE,
  isInRange,
  RATE_PAISE_RANGE,
  SNF_TENTHS_RANGE,
} from '../limits';
import { MILK_TYPES, type MilkType } from '../milk';
import { toSearchKey } from '../text';

export const READING_NAMES = ['fat', 'snf', 'clr'] as const;
export type ReadingName = (typeof READING_NAMES)[number];

/** A cell of an imported file. `value` is null unless its text is a number. */
export type SheetCell = {
  text: string;
  value: number | null;
  rowIndex: number;
  columnIndex: number;
};

export type RateChartErrorCode =
  | 'headerMissing'
  | 'ambiguousAxes'
  | 'fatInvalid'
  | 'snfInvalid'
  | 'clrInvalid'
  | 'rateInvalid'
  | 'rateRepeated'
  | 'ratesMissing'
  | 'headingMissing'
  | 'milkTypeInvalid';

const MAX_QUOTED_TEXT_LENGTH = 30;
const LETTER_COUNT = 26;

/** Returns a spreadsheet program's name for a column: A to Z, then AA. */
function toColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % LETTER_COUNT));
  const prefixIndex = Math.floor(columnIndex / LETTER_COUNT) - 1;
  return prefixIndex < 0 ? letter : toColumnLetters(prefixIndex) + letter;
}

export class RateChartError extends CodedError<RateChartErrorCode> {
  readonly scope = 'rateCharts';

  constructor(code: RateChartErrorCode, cell: SheetCell, reason: string) {
    const row = cell.rowIndex + 1;
    const column = toColumnLetters(cell.columnIndex);
    const text = cell.text.slice(0, MAX_QUOTED_TEXT_LENGTH);
    super(code, `row ${row}, column ${cell.columnIndex + 1} ("${text}"): ${reason}`, {
      row,
      column,
      text,
    });
  }
}

/** Matches `abbreviationPattern`, or a glossary word for `term` with any ending. */
function createTermPattern(term: Term, abbreviationPattern: RegExp): RegExp {
  const words = Object.values(GLOSSARY).flatMap(terms => toSearchKey(terms[term]).split(' '));
  // \b finds a word boundary only beside an ASCII letter.
  const wordPatterns = words.map(word => (/^[a-z]/.test(word) ? `\\b${word}` : word));
  return new RegExp([...wordPatterns, abbreviationPattern.source].join('|'));
}

// Headings as dairies write them, in the app's eight languages.
const READING_PATTERNS: Record<ReadingName, RegExp> = {
  fat: /\bfat|फैट|फ़ैट|फेट|फॅट|वसा|ફેટ|ਫੈਟ|ফ্যাট|கொழுப்பு|వెన్న/,
  snf: /\bs\.?n\.?f|एस\.? ?एन\.? ?एफ/,
  clr: /\bc\.?l\.?r|\blr\b|\blacto|\bdegree|सी\.? ?एल\.? ?आर|डिग्री/,
};
const RATE_PATTERN = createTermPattern('rate', /\brs\b|₹/);
const MILK_TYPE_PATTERNS: Record<MilkType, RegExp> = {
  mixed: createTermPattern('mixed', /^mm?$/),
  cow: createTermPattern('cow', /^cm?$/),
  buffalo: createTermPattern('buffalo', /^bm?$/),
};

const PLAIN_NUMBER_PATTERN = /^\d+(\.\d+)?$/;
// No reading or rate reaches 1,000, so a comma is always the decimal separator.
const DECORATED_NUMBER_PATTERN =
  /^(?:₹|rs\.?|inr|रु\.?|fat|snf|clr)?[ :=]*(\d+(?:[.,]\d+)?(?:e[+-]\d+)?) ?(?:%|₹|rs\.?|inr|\/-|fat|snf|clr)?$/;
const NO_RATE_PATTERN = /^([-–—]*|n\/?a|nil)$/i;

const READING_RANGES = { fat: FAT_TENTHS_RANGE, snf: SNF_TENTHS_RANGE, clr: CLR_TENTHS_RANGE };
const MILLIONTHS_PER_UNIT = 1_000_000;

function toHeadingKey(text: string): string {
  return toSearchKey(text).replaceAll('_', ' ');
}

function parseCellValue(text: string): number | null {
  // Nearly all of a chart's 5,000 cells are plain, and Unicode normalization is slow on a phone.
  if (PLAIN_NUMBER_PATTERN.test(text)) {
    return Number(text);
  }
  const match = text === '' ? null : DECORATED_NUMBER_PATTERN.exec(toHeadingKey(text));
  return match ? Number(match[1].replace(',', '.')) : null;
}

export function createSheetCell(text: string, rowIndex: number, columnIndex: number): SheetCell {
  return { text, value: parseCellValue(text), rowIndex, columnIndex };
}

/** Returns a blank cell beyond the end of `row`, which must not be empty. */
export function getCell(row: SheetCell[], columnIndex: number): SheetCell {
  return row[columnIndex] ?? createSheetCell('', row[0].rowIndex, columnIndex);
}

export function isNumberCell(cell: SheetCell): boolean {
  return cell.value !== null;
}

/** Lists the readings that the cell names, in the order written: "SNF/Fat" is snf, then fat. */
export function listNamedReadings({ text }: SheetCell): ReadingName[] {
  const key = toHeadingKey(text);
  return READING_NAMES.filter(name => READING_PATTERNS[name].test(key)).sort(
    (first, second) => key.search(READING_PATTERNS[first]) - key.search(READING_PATTERNS[second]),
  );
}

export function findNamedMilkType({ text }: SheetCell): MilkType | null {
  const key = toHeadingKey(text);
  return MILK_TYPES.find(milkType => MILK_TYPE_PATTERNS[milkType].test(key)) ?? null;
}

/** A heading such as "Rate", or "Cow" above the rates of cow milk. "Cow fat" is not one. */
export function isRateHeading(cell: SheetCell): boolean {
  const isMilkTypeAlone = findNamedMilkType(cell) !== null && listNamedReadings(cell).length === 0;
  return isMilkTypeAlone || RATE_PATTERN.test(toHeadingKey(cell.text));
}

/** Rounding to millionths removes the binary error of a formula, as in 4.1000000001. */
function toMillionths(value: number): number {
  return Math.round(value * MILLIONTHS_PER_UNIT);
}

/** Returns null unless the cell is a valid reading with at most one decimal. */
export function findReadingTenths({ value }: SheetCell, name: ReadingName): number | null {
  if (value === null) {
    return null;
  }
  const tenths = (toMillionths(value) * 10) / MILLIONTHS_PER_UNIT;
  return Number.isInteger(tenths) && isInRange(tenths, READING_RANGES[name]) ? tenths : null;
}

export function readReadingTenths(cell: SheetCell, name: ReadingName): number {
  const tenths = findReadingTenths(cell, name);
  if (tenths === null) {
    const { minimum, maximum } = READING_RANGES[name];
    const reason = `${name} must be a multiple of 0.1 from ${minimum / 10} to ${maximum / 10}`;
    throw new RateChartError(`${name}Invalid`, cell, reason);
  }
  return tenths;
}

/** Rounds half-up to paise. A blank, a dash and 0 mean that the chart has no rate there. */
export function readRatePaise(cell: SheetCell): number | null {
  if (cell.value === 0 || NO_RATE_PATTERN.test(cell.text)) {
    return null;
  }
  const ratePaise = divideHalfUp(toMillionths(cell.value ?? 0) * 100, MILLIONTHS_PER_UNIT);
  if (!isInRange(ratePaise, RATE_PAISE_RANGE)) {
    const reason = `rate must be a number from 0 to ${RATE_PAISE_RANGE.maximum / 100}`;
    throw new RateChartError('rateInvalid', cell, reason);
  }
  return ratePaise;
}
