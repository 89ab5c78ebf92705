import { sumBy } from '../arithmetic';
import { groupBy } from '../collections';
import { sumCentilitres } from '../reports/totals';
import { getExpectedCentilitres, isRowDone, type RoundRow, type RoundRowStatus } from './round';

/** The rows of one customer in a round, taken together. */
export type RoundVisit = Pick<RoundRow, 'customer' | 'status' | 'entries' | 'awayToDate'> & {
  /** The row that the customer's next entry belongs to. */
  nextRow: RoundRow;
  savedCentilitres: number;
  savedPaise: number;
  /** The expected quantity of the rows that are still pending. */
  pendingCentilitres: number;
  hasDraft: boolean;
};

export type RoundProgress = {
  doneCount: number;
  /** Excludes the customers who are away or have no delivery on this date. */
  dueCount: number;
  /** The milk that the round's buyers take, delivered or not. */
  neededCentilitres: number;
  remainingCentilitres: number;
};

/** Both shifts and all routes of one date. */
export type DayTotals = {
  boughtCentilitres: number;
  soldCentilitres: number;
  receivedPaise: number;
  paidPaise: number;
};

/** A visit with nothing expected has the first of these statuses that one of its rows has. */
const STATUS_PRECEDENCE: RoundRowStatus[] = ['saved', 'skipped', 'away', 'notScheduled'];

function toVisit(rows: RoundRow[]): RoundVisit {
  const [firstRow] = rows;
  const entries = rows.flatMap(row => row.entries);
  const expectedRows = rows.filter(
    row => row.status === 'pending' && getExpectedCentilitres(row) !== null,
  );
  const resolvedStatus = STATUS_PRECEDENCE.find(status => rows.some(row => row.status === status));
  return {
    customer: firstRow.customer,
    status: expectedRows.length === 0 && resolvedStatus ? resolvedStatus : 'pending',
    entries,
    awayToDate: firstRow.awayToDate,
    nextRow: expectedRows[0] ?? firstRow,
    savedCentilitres: sumCentilitres(entries),
    savedPaise: sumBy(entries, entry => entry.amountPaise),
    pendingCentilitres: sumBy(expectedRows, row => getExpectedCentilitres(row) ?? 0),
    hasDraft: rows.some(row => row.draft !== null),
  };
}

export function listVisits(rows: RoundRow[]): RoundVisit[] {
  return [...groupBy(rows, row => row.customer.id).values()].map(toVisit);
}

export function calculateProgress(visits: RoundVisit[]): RoundProgress {
  const doneCount = visits.filter(isRowDone).length;
  const deliveries = visits.filter(visit => visit.customer.type === 'buyer');
  const remainingCentilitres = sumBy(deliveries, visit => visit.pendingCentilitres);
  return {
    doneCount,
    dueCount: doneCount + visits.filter(visit => visit.status === 'pending').length,
    neededCentilitres: remainingCentilitres + sumBy(deliveries, visit => visit.savedCentilitres),
    remainingCentilitres,
  };
}
