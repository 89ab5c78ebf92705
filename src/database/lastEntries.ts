import type { DatedShift, LastEntry } from '../domain/rounds/round';
import type { SqlExecutor } from './sqlExecutor';

/**
 * How far before a customer's newest entry a matching shift or milk type is looked for. Without a
 * limit, a customer who never had one would cost a scan of their whole history.
 */
const LOOKBACK_DAY_COUNT = 31;

const CUSTOMER_ENTRIES = `milk_entries entry
  WHERE entry.customer_id = customer.id AND entry.date <= round.date AND entry.is_deleted = 0`;
const LOOKBACK_START_DATE = `date(
  (SELECT entry.date FROM ${CUSTOMER_ENTRIES} ORDER BY entry.date DESC LIMIT 1),
  '-${LOOKBACK_DAY_COUNT} days'
)`;
const SAME_KIND = "entry.kind = CASE customer.type WHEN 'buyer' THEN 'sale' ELSE 'purchase' END";
const SAME_SHIFT = 'entry.shift = round.shift';
const SAME_MILK_TYPE = `entry.milk_type =
  CASE WHEN round.has_milk_types THEN milk.milk_type ELSE 'mixed' END`;

function buildNewestRowidQuery(...conditions: string[]): string {
  return `(SELECT entry.rowid FROM ${CUSTOMER_ENTRIES}
    AND entry.date >= ${LOOKBACK_START_DATE} AND ${conditions.join(' AND ')}
    ORDER BY entry.date DESC LIMIT 1)`;
}

// COALESCE stops at the first match, which is usually the newest or second newest index entry.
// The unary plus keeps the planner from scanning milk_entries_by_date to avoid the sort.
const SELECT_LAST_ENTRIES = `SELECT
    customer_id, shift, milk_type, quantity_centilitres, fat_tenths, snf_tenths, clr_tenths
  FROM milk_entries
  WHERE rowid IN (
    SELECT COALESCE(
      ${buildNewestRowidQuery(SAME_KIND, SAME_SHIFT, SAME_MILK_TYPE)},
      ${buildNewestRowidQuery(SAME_KIND, SAME_SHIFT)},
      ${buildNewestRowidQuery(SAME_KIND, SAME_MILK_TYPE)},
      ${buildNewestRowidQuery(SAME_KIND)}
    )
    FROM (SELECT ? AS date, ? AS shift, has_milk_types FROM price_settings) round
    JOIN customers customer ON customer.shift IN (round.shift, 'both')
    JOIN customer_milks milk ON milk.customer_id = customer.id
    WHERE customer.status = 'active'
  )
  ORDER BY +date DESC`;

/**
 * Selects, for each milk of each customer in the shift, their last entry up to `date`, preferring
 * the same shift and milk type. The newest comes first.
 */
export function selectLastEntries(
  sql: SqlExecutor,
  { date, shift }: DatedShift,
): Promise<LastEntry[]> {
  return sql.selectRows(SELECT_LAST_ENTRIES, [date, shift]);
}
