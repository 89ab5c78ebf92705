import { sumBy } from '../arithmetic';
import { getReceivableChangePaise, type MovementKind, toBalancePaise } from '../balance';
import { groupBy } from '../collections';
import { getMovementKind, mergeRecords, type TypedRecord } from '../records';
import {
  type BillStatement,
  listMilkGroups,
  listMoneyRecords,
  type MilkGroup,
} from './billStatement';
import { findPayoutAmounts, getCarryOverPaise, type PayoutAmounts } from './payout';

/** With more payments and adjustments than this, the summary has one line for each kind. */
const MAX_ITEMIZED_RECORD_COUNT = 6;

type BalanceLabel =
  | 'previousBalance'
  | 'previousAdvance'
  | 'paidSince'
  | 'paidSeparately'
  | 'carriedForward'
  | 'advanceRecovered'
  | 'paid';

/** `paise` is signed in the customer's direction. */
export type SummaryLine = { paise: number } & (
  | { type: 'balance'; label: BalanceLabel }
  | { type: 'milk'; group: MilkGroup }
  | { type: 'record'; record: TypedRecord }
  | { type: 'subtotal'; kind: MovementKind; recordCount: number }
);

type StatementTotal = { label: 'due' | 'payable' | 'advance' | 'paid'; paise: number };

/** The lines add up to the total. */
type StatementSummary = {
  lines: SummaryLine[];
  total: StatementTotal;
  /** Null unless a payout recovered or left an advance. */
  remainingAdvancePaise: number | null;
};

function toSignedPaise({ customer }: BillStatement, kind: MovementKind, paise: number): number {
  return toBalancePaise(customer.type, getReceivableChangePaise(kind, paise));
}

function listMilkLines(statement: BillStatement): SummaryLine[] {
  return listMilkGroups(statement).map(group => ({
    type: 'milk',
    group,
    paise: toSignedPaise(statement, group.kind, group.amountPaise),
  }));
}

function listRecordLines(statement: BillStatement, records: TypedRecord[]): SummaryLine[] {
  if (records.length <= MAX_ITEMIZED_RECORD_COUNT) {
    return records.map(record => ({
      type: 'record',
      record,
      paise: toSignedPaise(statement, getMovementKind(record), record.amountPaise),
    }));
  }
  return Array.from(groupBy(records, getMovementKind), ([kind, kindRecords]) => ({
    type: 'subtotal',
    kind,
    recordCount: kindRecords.length,
    paise: toSignedPaise(
      statement,
      kind,
      sumBy(kindRecords, record => record.amountPaise),
    ),
  }));
}

function listNonZeroLine(label: BalanceLabel, paise: number): SummaryLine[] {
  return paise === 0 ? [] : [{ type: 'balance', label, paise }];
}

export function getDueTotal({
  customer,
  figures: { duePaise },
}: Pick<BillStatement, 'customer' | 'figures'>): StatementTotal {
  const dueLabel = customer.type === 'buyer' ? 'due' : 'payable';
  return { label: duePaise < 0 ? 'advance' : dueLabel, paise: duePaise };
}

function summarizeBill(statement: BillStatement): StatementSummary {
  const { previousBalancePaise, postPeriodCreditPaise } = statement.figures;
  const previousLabel = previousBalancePaise < 0 ? 'previousAdvance' : 'previousBalance';
  return {
    lines: [
      { type: 'balance', label: previousLabel, paise: previousBalancePaise },
      ...listMilkLines(statement),
      ...listRecordLines(statement, listMoneyRecords(statement)),
      ...listNonZeroLine('paidSince', -postPeriodCreditPaise),
    ],
    total: getDueTotal(statement),
    remainingAdvancePaise: null,
  };
}

function getCarryOverLabel(carryOverPaise: number, remainingAdvancePaise: number): BalanceLabel {
  if (carryOverPaise < 0) {
    return 'paidSeparately';
  }
  // Paying arrears leaves no advance, whereas excess deductions and overpayments do.
  return remainingAdvancePaise > 0 ? 'carriedForward' : 'previousBalance';
}

/** A payout keeps the advance out of the sum, and shows only the part that it recovered. */
function summarizePayout(statement: BillStatement, amounts: PayoutAmounts): StatementSummary {
  const { recoveredPaise, paidPaise, remainingAdvancePaise } = amounts;
  // Above 0 only when milk was added to the period after the payout.
  const unpaidPaise = Math.max(statement.figures.duePaise, 0);
  const carryOverPaise = getCarryOverPaise(statement.figures, amounts) + unpaidPaise;
  const carryOverLabel = getCarryOverLabel(carryOverPaise, remainingAdvancePaise);
  const adjustments = mergeRecords({ ...statement.records, entries: [], payments: [] });
  return {
    lines: [
      ...listMilkLines(statement),
      ...listRecordLines(statement, adjustments),
      ...listNonZeroLine(carryOverLabel, carryOverPaise),
      ...listNonZeroLine('advanceRecovered', -recoveredPaise),
      ...(unpaidPaise > 0 ? listNonZeroLine('paid', -paidPaise) : []),
    ],
    total: unpaidPaise > 0 ? getDueTotal(statement) : { label: 'paid', paise: paidPaise },
    remainingAdvancePaise:
      recoveredPaise + remainingAdvancePaise > 0 ? remainingAdvancePaise : null,
  };
}

export function summarizeStatement(statement: BillStatement): StatementSummary {
  const { bill } = statement;
  // An outdated statement's stored payout no longer matches its records.
  const amounts = bill && bill.status !== 'outdated' ? findPayoutAmounts(bill) : null;
  return amounts ? summarizePayout(statement, amounts) : summarizeBill(statement);
}

/** The payments and adjustments that have no line of their own in the summary. */
export function listUnitemizedRecords(statement: BillStatement): TypedRecord[] {
  const { lines } = summarizeStatement(statement);
  const itemizedIds = lines.flatMap(line => (line.type === 'record' ? [line.record.id] : []));
  return listMoneyRecords(statement).filter(record => !itemizedIds.includes(record.id));
}
