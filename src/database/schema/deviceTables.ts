import { CASCADING_CUSTOMER_ID_COLUMN, MILK_TYPE_COLUMN, SHIFT_COLUMN } from './columns';

/** State of this phone that is not part of the ledger, and so is in no backup. */
export const DEVICE_TABLE_STATEMENTS = [
  `CREATE TABLE device_state (
    key TEXT NOT NULL PRIMARY KEY,
    value TEXT NOT NULL
  )`,

  // The text of a bulk entry row that was typed and not yet saved.
  `CREATE TABLE bulk_drafts (
    date TEXT NOT NULL,
    ${SHIFT_COLUMN},
    ${CASCADING_CUSTOMER_ID_COLUMN},
    ${MILK_TYPE_COLUMN},
    fields_json TEXT NOT NULL,
    PRIMARY KEY (date, shift, customer_id, milk_type)
  )`,
];
