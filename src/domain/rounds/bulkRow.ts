import {
  EMPTY_ENTRY_TEXT,
  type EntryField,
  type EntryInput,
  type EntryRules,
  type EntryText,
  evaluateEntryInput,
  listReadingFields,
  toEntryText,
} from '../entryInput';
import { parseMeasurement } from '../inputParsers';
import { toQuantityText, toReadingText } from '../numberFormat';
import { getExpectedCentilitres, type RoundRow } from './round';

export type BulkRow = RoundRow & {
  /** A saved row has the rules of its stored prices, and any other row those of the round's date. */
  rules: EntryRules;
  isInRecordedRound: boolean;
};

/** What Save all does with a row. */
export type BulkRowChange = 'none' | 'add' | 'update' | 'delete' | 'skip' | 'invalid';

export type BulkRowState = {
  row: BulkRow;
  typedFields: Partial<EntryText>;
  /** `typedFields` over the prefilled text. */
  text: EntryText;
  input: EntryInput;
  /** False while the quantity is zero or empty. */
  hasMilk: boolean;
  /** Whether the row asks for a rate, because its prices give none. */
  hasRateField: boolean;
  /** The prefilled fields that are saved only after the owner's confirmation. */
  carriedFields: EntryField[];
  change: BulkRowChange;
};

export function isRowEditable(row: RoundRow): boolean {
  return row.entries.length <= 1;
}

export function hasTypedFields({ typedFields }: Pick<BulkRowState, 'typedFields'>): boolean {
  return Object.keys(typedFields).length > 0;
}

/** The quantity and the readings, in the order in which they are typed. */
export function listMeasuredFields(row: BulkRow): Exclude<EntryField, 'rate'>[] {
  return ['quantity', ...listReadingFields(row.rules)];
}

function getPrefillText(row: BulkRow): EntryText {
  if (row.status === 'saved') {
    return toEntryText(row.entries[0]);
  }
  if (row.status !== 'pending') {
    return { ...EMPTY_ENTRY_TEXT, quantity: '0' };
  }
  const text = {
    quantity: toQuantityText(getExpectedCentilitres(row)),
    fat: toReadingText(row.lastEntry?.fatTenths ?? null),
    snf: toReadingText(row.lastEntry?.snfTenths ?? null),
    clr: toReadingText(row.lastEntry?.clrTenths ?? null),
    rate: '',
  };
  // A quantity without its readings would block Save all on a row that the owner never touched.
  return listMeasuredFields(row).every(field => text[field] !== '') ? text : EMPTY_ENTRY_TEXT;
}

/** An empty quantity beside a typed reading is a forgotten field, not a customer without milk. */
function hasMilkText(row: BulkRow, text: EntryText, typedFields: Partial<EntryText>): boolean {
  if (text.quantity.trim() === '') {
    return listReadingFields(row.rules).some(field => Boolean(typedFields[field]));
  }
  const quantity = parseMeasurement(text.quantity, 2);
  return !quantity.success || quantity.value > 0;
}

function listCarriedFields(row: BulkRow, typedFields: Partial<EntryText>): EntryField[] {
  if (row.status !== 'pending') {
    return [];
  }
  const readingFields = listReadingFields(row.rules);
  const isMeasuredDaily = readingFields.length > 0 && row.usualCentilitres === null;
  // In a recorded round, a row is also pending when its entry was deleted or its customer is new.
  const fields = isMeasuredDaily || row.isInRecordedRound ? listMeasuredFields(row) : readingFields;
  return fields.filter(field => typedFields[field] === undefined);
}

function getSavedRowChange({ row, input, hasMilk }: Omit<BulkRowState, 'change'>): BulkRowChange {
  if (!hasMilk) {
    return 'delete';
  }
  const savedInput = evaluateEntryInput(getPrefillText(row), row.rules);
  if (JSON.stringify(input.measurements) === JSON.stringify(savedInput.measurements)) {
    return 'none';
  }
  return input.measurements ? 'update' : 'invalid';
}

function getRowChange(state: Omit<BulkRowState, 'change'>): BulkRowChange {
  const { row, typedFields, input, hasMilk } = state;
  if (row.status === 'saved') {
    return isRowEditable(row) && hasTypedFields(state) ? getSavedRowChange(state) : 'none';
  }
  if (hasMilk) {
    return input.measurements ? 'add' : 'invalid';
  }
  return row.status === 'pending' && typedFields.quantity !== undefined ? 'skip' : 'none';
}

export function evaluateBulkRow(row: BulkRow, typedFields: Partial<EntryText>): BulkRowState {
  const prefillText = getPrefillText(row);
  const text = { ...prefillText, ...typedFields };
  const hasMilk = hasMilkText(row, text, typedFields);

  // A saved entry keeps its typed rate. One typed here applies only while the prices give none.
  const pricedInput = evaluateEntryInput({ ...text, rate: prefillText.rate }, row.rules);
  const hasRateField = hasMilk && pricedInput.isTypedRateRequired && prefillText.rate === '';
  const input = hasRateField ? evaluateEntryInput(text, row.rules) : pricedInput;

  const carriedFields = listCarriedFields(row, typedFields).filter(field => text[field] !== '');
  const state = { row, typedFields, text, input, hasMilk, hasRateField, carriedFields };
  return { ...state, change: getRowChange(state) };
}

/** The fields that the keypad's Next key visits. A row without milk needs no readings. */
export function listActiveFields({ row, hasMilk, hasRateField }: BulkRowState): EntryField[] {
  if (!hasMilk) {
    return ['quantity'];
  }
  return hasRateField ? [...listMeasuredFields(row), 'rate'] : listMeasuredFields(row);
}

/** The first field that keeps an invalid row from being saved. */
export function getInvalidField({ row, input }: BulkRowState): EntryField {
  return listMeasuredFields(row).find(field => input.errorCodes[field]) ?? 'rate';
}
