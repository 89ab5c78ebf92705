export type IntegerRange = { minimum: number; maximum: number };

// The messages in the `input` translations state these limits; change both together.
export const QUANTITY_CENTILITRES_RANGE: IntegerRange = { minimum: 1, maximum: 50_000 };
export const FAT_TENTHS_RANGE: IntegerRange = { minimum: 20, maximum: 120 };
export const SNF_TENTHS_RANGE: IntegerRange = { minimum: 60, maximum: 110 };
export const CLR_TENTHS_RANGE: IntegerRange = { minimum: 150, maximum: 400 };
export const RATE_PAISE_RANGE: IntegerRange = { minimum: 1, maximum: 1_000_000 };
export const POINT_RATE_TEN_THOUSANDTHS_RANGE: IntegerRange = { minimum: 1, maximum: 1_000_000 };
export const AMOUNT_PAISE_RANGE: IntegerRange = { minimum: 1, maximum: 1_000_000_000 };
export const CUSTOMER_NUMBER_RANGE: IntegerRange = { minimum: 1, maximum: 99_999 };

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

export function isInRange(value: number, range: IntegerRange): boolean {
  return value >= range.minimum && value <= range.maximum;
}
