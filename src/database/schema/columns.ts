export const ID_COLUMN = 'id TEXT NOT NULL PRIMARY KEY';
export const SHIFT_COLUMN = "shift TEXT NOT NULL CHECK (shift IN ('morning', 'evening'))";
export const MILK_TYPE_COLUMN =
  "milk_type TEXT NOT NULL CHECK (milk_type IN ('mixed', 'cow', 'buffalo'))";
export const IS_DELETED_COLUMN = 'is_deleted INTEGER NOT NULL CHECK (is_deleted IN (0, 1))';
export const TIMESTAMP_COLUMNS = 'created_at TEXT NOT NULL, updated_at TEXT NOT NULL';

/** For rows that hold money, which block the deletion of their customer. */
export const CUSTOMER_ID_COLUMN = 'customer_id TEXT NOT NULL REFERENCES customers (id)';
/** For rows that only describe their customer, and are deleted with them. */
export const CASCADING_CUSTOMER_ID_COLUMN = `${CUSTOMER_ID_COLUMN} ON DELETE CASCADE`;

export const PRICING_MODE_VALUES = "('flat', 'fat', 'fatSnf', 'chart')";
export const LANGUAGE_VALUES = "('en', 'hi', 'mr', 'gu', 'pa', 'bn', 'ta', 'te')";
