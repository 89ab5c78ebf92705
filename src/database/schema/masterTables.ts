import {
  CASCADING_CUSTOMER_ID_COLUMN,
  ID_COLUMN,
  IS_DELETED_COLUMN,
  LANGUAGE_VALUES,
  MILK_TYPE_COLUMN,
  PRICING_MODE_VALUES,
  SHIFT_COLUMN,
  TIMESTAMP_COLUMNS,
} from './columns';

/** The business, its prices, routes and customers. */
export const MASTER_TABLE_STATEMENTS = [
  `CREATE TABLE business (
    ${ID_COLUMN},
    name TEXT,
    address TEXT,
    phone TEXT,
    upi_id TEXT,
    language TEXT NOT NULL CHECK (language IN ${LANGUAGE_VALUES}),
    theme TEXT NOT NULL CHECK (theme IN ('light', 'dark', 'system')),
    currency TEXT NOT NULL CHECK (currency = 'INR'),
    ${TIMESTAMP_COLUMNS}
  )`,

  `CREATE TABLE price_settings (
    id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    buy_pricing_mode TEXT NOT NULL DEFAULT 'flat' CHECK (buy_pricing_mode IN ${PRICING_MODE_VALUES}),
    sell_pricing_mode TEXT NOT NULL DEFAULT 'flat' CHECK (sell_pricing_mode IN ${PRICING_MODE_VALUES}),
    has_milk_types INTEGER NOT NULL DEFAULT 0 CHECK (has_milk_types IN (0, 1)),
    is_snf_from_clr INTEGER NOT NULL DEFAULT 0 CHECK (is_snf_from_clr IN (0, 1)),
    fat_coefficient_hundredths INTEGER NOT NULL DEFAULT 25,
    snf_offset_hundredths INTEGER NOT NULL DEFAULT 44,
    updated_at TEXT NOT NULL
  )`,

  `CREATE TABLE milk_prices (
    ${MILK_TYPE_COLUMN} PRIMARY KEY,
    buy_rate_paise INTEGER CHECK (buy_rate_paise > 0),
    sell_rate_paise INTEGER CHECK (sell_rate_paise > 0),
    fat_rate_ten_thousandths INTEGER CHECK (fat_rate_ten_thousandths > 0),
    snf_rate_ten_thousandths INTEGER CHECK (snf_rate_ten_thousandths > 0),
    updated_at TEXT NOT NULL
  )`,

  `CREATE TABLE rate_charts (
    ${ID_COLUMN},
    ${MILK_TYPE_COLUMN},
    start_date TEXT NOT NULL,
    axes TEXT NOT NULL CHECK (axes IN ('fat', 'fatSnf', 'fatClr')),
    grid_json TEXT NOT NULL,
    ${IS_DELETED_COLUMN},
    ${TIMESTAMP_COLUMNS}
  )`,

  `CREATE TABLE routes (
    ${ID_COLUMN},
    name TEXT NOT NULL CHECK (name <> ''),
    ${SHIFT_COLUMN},
    sort_order INTEGER NOT NULL
  )`,

  `CREATE TABLE customers (
    ${ID_COLUMN},
    number INTEGER NOT NULL UNIQUE CHECK (number > 0),
    name TEXT NOT NULL CHECK (name <> ''),
    phone TEXT CHECK (length(phone) = 10),
    type TEXT NOT NULL CHECK (type IN ('buyer', 'seller')),
    shift TEXT NOT NULL CHECK (shift IN ('morning', 'evening', 'both')),
    morning_route_id TEXT REFERENCES routes (id) ON DELETE SET NULL,
    morning_position INTEGER NOT NULL,
    evening_route_id TEXT REFERENCES routes (id) ON DELETE SET NULL,
    evening_position INTEGER NOT NULL,
    pricing_mode TEXT CHECK (pricing_mode IN ${PRICING_MODE_VALUES}),
    language TEXT CHECK (language IN ${LANGUAGE_VALUES}),
    opening_receivable_paise INTEGER NOT NULL,
    receivable_paise INTEGER NOT NULL DEFAULT 0,
    status TEXT NOT NULL CHECK (status IN ('active', 'archived')),
    ${TIMESTAMP_COLUMNS}
  )`,

  `CREATE TABLE customer_milks (
    ${CASCADING_CUSTOMER_ID_COLUMN},
    ${MILK_TYPE_COLUMN},
    custom_rate_paise INTEGER CHECK (custom_rate_paise > 0),
    PRIMARY KEY (customer_id, milk_type)
  )`,

  // Bit 0 of weekday_mask is Monday. Alternate days count from start_date.
  `CREATE TABLE usual_quantities (
    ${CASCADING_CUSTOMER_ID_COLUMN},
    ${SHIFT_COLUMN},
    ${MILK_TYPE_COLUMN},
    quantity_centilitres INTEGER NOT NULL CHECK (quantity_centilitres BETWEEN 1 AND 50000),
    frequency TEXT NOT NULL CHECK (frequency IN ('daily', 'alternateDays', 'weekdays')),
    weekday_mask INTEGER NOT NULL CHECK (weekday_mask BETWEEN 0 AND 127),
    start_date TEXT NOT NULL,
    PRIMARY KEY (customer_id, shift, milk_type)
  )`,

  `CREATE TABLE away_periods (
    ${ID_COLUMN},
    ${CASCADING_CUSTOMER_ID_COLUMN},
    from_date TEXT NOT NULL,
    to_date TEXT NOT NULL CHECK (to_date >= from_date)
  )`,
  'CREATE INDEX away_periods_by_customer ON away_periods (customer_id, to_date)',
  'CREATE INDEX away_periods_by_date ON away_periods (to_date)',
];
