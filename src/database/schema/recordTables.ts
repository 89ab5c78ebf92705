import {
  CASCADING_CUSTOMER_ID_COLUMN,
  CUSTOMER_ID_COLUMN,
  ID_COLUMN,
  IS_DELETED_COLUMN,
  MILK_TYPE_COLUMN,
  PRICING_MODE_VALUES,
  SHIFT_COLUMN,
  TIMESTAMP_COLUMNS,
} from './columns';

/** The dated history: bills, milk entries, payments, adjustments and skipped rows. */
export const RECORD_TABLE_STATEMENTS = [
  `CREATE TABLE bills (
    ${ID_COLUMN},
    ${CUSTOMER_ID_COLUMN},
    customer_type TEXT NOT NULL CHECK (customer_type IN ('buyer', 'seller')),
    number_year INTEGER NOT NULL,
    number_sequence INTEGER NOT NULL CHECK (number_sequence > 0),
    issue_date TEXT NOT NULL,
    from_date TEXT NOT NULL,
    to_date TEXT NOT NULL CHECK (to_date >= from_date),
    previous_balance_paise INTEGER NOT NULL,
    milk_total_paise INTEGER NOT NULL,
    adjustments_total_paise INTEGER NOT NULL,
    payments_total_paise INTEGER NOT NULL,
    closing_balance_paise INTEGER NOT NULL,
    post_period_credit_paise INTEGER NOT NULL CHECK (post_period_credit_paise >= 0),
    due_paise INTEGER NOT NULL,
    payout_recovered_paise INTEGER CHECK (payout_recovered_paise >= 0),
    payout_paid_paise INTEGER CHECK (payout_paid_paise >= 0),
    payout_remaining_advance_paise INTEGER CHECK (payout_remaining_advance_paise >= 0),
    payout_payment_id TEXT,
    is_outdated INTEGER NOT NULL CHECK (is_outdated IN (0, 1)),
    is_cancelled INTEGER NOT NULL CHECK (is_cancelled IN (0, 1)),
    sent_at TEXT,
    pdf_path TEXT,
    ${TIMESTAMP_COLUMNS},
    UNIQUE (number_year, number_sequence)
  )`,
  'CREATE INDEX bills_by_customer ON bills (customer_id, to_date)',
  'CREATE INDEX bills_by_period ON bills (to_date)',
  'CREATE INDEX bills_by_issue_date ON bills (issue_date, id)',

  `CREATE TABLE milk_entries (
    ${ID_COLUMN},
    ${CUSTOMER_ID_COLUMN},
    date TEXT NOT NULL,
    ${SHIFT_COLUMN},
    kind TEXT NOT NULL CHECK (kind IN ('sale', 'purchase')),
    ${MILK_TYPE_COLUMN},
    quantity_centilitres INTEGER NOT NULL CHECK (quantity_centilitres BETWEEN 1 AND 50000),
    fat_tenths INTEGER CHECK (fat_tenths BETWEEN 20 AND 120),
    snf_tenths INTEGER CHECK (snf_tenths BETWEEN 60 AND 110),
    clr_tenths INTEGER CHECK (clr_tenths BETWEEN 150 AND 400),
    pricing_mode TEXT NOT NULL CHECK (pricing_mode IN ${PRICING_MODE_VALUES}),
    flat_rate_paise INTEGER CHECK (flat_rate_paise > 0),
    fat_rate_ten_thousandths INTEGER CHECK (fat_rate_ten_thousandths > 0),
    snf_rate_ten_thousandths INTEGER CHECK (snf_rate_ten_thousandths > 0),
    rate_chart_id TEXT REFERENCES rate_charts (id),
    rate_paise INTEGER NOT NULL CHECK (rate_paise > 0),
    is_rate_overridden INTEGER NOT NULL CHECK (is_rate_overridden IN (0, 1)),
    amount_paise INTEGER NOT NULL CHECK (amount_paise >= 0),
    bill_id TEXT REFERENCES bills (id),
    ${IS_DELETED_COLUMN},
    ${TIMESTAMP_COLUMNS}
  )`,
  'CREATE INDEX milk_entries_by_customer ON milk_entries (customer_id, date)',
  'CREATE INDEX milk_entries_by_date ON milk_entries (date, id)',

  `CREATE TABLE payments (
    ${ID_COLUMN},
    ${CUSTOMER_ID_COLUMN},
    date TEXT NOT NULL,
    direction TEXT NOT NULL CHECK (direction IN ('received', 'paid')),
    amount_paise INTEGER NOT NULL CHECK (amount_paise > 0),
    mode TEXT NOT NULL CHECK (mode IN ('cash', 'upi', 'other')),
    note TEXT,
    ${IS_DELETED_COLUMN},
    ${TIMESTAMP_COLUMNS}
  )`,
  'CREATE INDEX payments_by_customer ON payments (customer_id, date)',
  'CREATE INDEX payments_by_date ON payments (date, id)',

  `CREATE TABLE adjustments (
    ${ID_COLUMN},
    ${CUSTOMER_ID_COLUMN},
    date TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('charge', 'credit')),
    amount_paise INTEGER NOT NULL CHECK (amount_paise > 0),
    label TEXT NOT NULL CHECK (label <> ''),
    ${IS_DELETED_COLUMN},
    ${TIMESTAMP_COLUMNS}
  )`,
  'CREATE INDEX adjustments_by_customer ON adjustments (customer_id, date)',
  'CREATE INDEX adjustments_by_date ON adjustments (date, id)',

  // A bulk entry row that was saved as zero.
  `CREATE TABLE skipped_entries (
    date TEXT NOT NULL,
    ${SHIFT_COLUMN},
    ${CASCADING_CUSTOMER_ID_COLUMN},
    ${MILK_TYPE_COLUMN},
    PRIMARY KEY (date, shift, customer_id, milk_type)
  )`,
];
