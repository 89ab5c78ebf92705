import { deleteShiftRows, insertSkippedRows, upsertDraft } from '../../database/rounds';
import { getDefaultEntryKind } from '../../domain/customer';
import type { LedgerDate } from '../../domain/dates';
import type { EntryText } from '../../domain/entryInput';
import { priceEntry } from '../../domain/entryPricing';
import { LedgerError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import type { RecordContent } from '../../domain/records';
import {
  type BulkRowChange,
  type BulkRowState,
  evaluateBulkRow,
} from '../../domain/rounds/bulkRow';
import { isCarriedOver, isEntryWritten, isRowZeroed } from '../../domain/rounds/bulkSummary';
import type { CustomerMilkKey, DatedShift, RoundKey } from '../../domain/rounds/round';
import type { BillChangeOptions } from '../bills/billInvalidation';
import { type RecordWrites, type UndoToken, writeRecords } from '../records/recordWrites';
import {
  type LedgerTransaction,
  runLedgerTransaction,
  type ServiceContext,
} from '../serviceContext';
import { type BulkRound, loadBulkRound } from './bulkRound';
import { findUnsavedRound, type UnsavedRound } from './unsavedRound';

/** The typed fields of each row, by row key. A row that is absent is saved as prefilled. */
export type TypedRows = Record<string, Partial<EntryText>>;

type SaveRoundOptions = BillChangeOptions & {
  /** Without it, the rows that hold carried-over values are left unsaved. */
  isCarryOverConfirmed?: boolean;
};

export type SavedRound = {
  savedCount: number;
  deletedCount: number;
  skippedCount: number;
  undoToken: UndoToken;
};

function toRowKey({ row }: BulkRowState): CustomerMilkKey {
  return { customerId: row.customer.id, milkType: row.milkType };
}

function filterByChange(states: BulkRowState[], change: BulkRowChange): BulkRowState[] {
  return states.filter(state => state.change === change);
}

function toEntryContent(round: DatedShift, state: BulkRowState): RecordContent<'milkEntry'> {
  const { row, input } = state;
  if (!input.measurements) {
    throw new LedgerError('invalidValue', `row ${row.key} has text ${JSON.stringify(state.text)}`);
  }
  const values = {
    ...input.measurements,
    ...toRowKey(state),
    id: row.entries.at(0)?.id ?? createId(),
    date: round.date,
    shift: round.shift,
    kind: getDefaultEntryKind(row.customer.type),
  };
  return priceEntry(values, row.rules.basis);
}

function toEntryWrites(round: DatedShift, states: BulkRowState[]): RecordWrites<'milkEntry'> {
  const writes: Required<RecordWrites<'milkEntry'>> = { additions: [], updates: [], deletions: [] };
  for (const state of states) {
    const previous = state.row.entries.at(0);
    if (isRowZeroed(state)) {
      writes.deletions.push(...state.row.entries);
    } else if (previous) {
      writes.updates.push({ previous, content: toEntryContent(round, state) });
    } else {
      writes.additions.push(toEntryContent(round, state));
    }
  }
  return writes;
}

async function writeRows(
  transaction: LedgerTransaction,
  round: DatedShift,
  states: BulkRowState[],
  options: BillChangeOptions,
): Promise<SavedRound> {
  const { sql } = transaction;
  const changedStates = states.filter(state => state.change !== 'none');
  const writes = toEntryWrites(round, changedStates);
  const undoToken = await writeRecords(transaction, 'milkEntry', writes, options);
  await deleteShiftRows(sql, 'skipped_entries', round, changedStates.map(toRowKey));
  await insertSkippedRows(sql, round, states.filter(isRowZeroed).map(toRowKey));
  await deleteShiftRows(sql, 'bulk_drafts', round, states.map(toRowKey));
  return {
    savedCount: states.filter(isEntryWritten).length,
    deletedCount: filterByChange(states, 'delete').length,
    skippedCount: filterByChange(states, 'skip').length,
    undoToken,
  };
}

export function createBulkEntryService(context: ServiceContext) {
  const { database } = context;
  return {
    getRound(round: RoundKey): Promise<BulkRound> {
      return database.runQuery(sql => loadBulkRound(sql, round));
    },

    /** Saves every row or none. A repeated call finds the rows saved, and changes nothing. */
    saveRound(
      round: RoundKey,
      typedRows: TypedRows,
      options: SaveRoundOptions = {},
    ): Promise<SavedRound> {
      return runLedgerTransaction(context, async transaction => {
        const { rows } = await loadBulkRound(transaction.sql, round);
        const states = rows
          .map(row => evaluateBulkRow(row, typedRows[row.key] ?? {}))
          .filter(state => options.isCarryOverConfirmed || !isCarriedOver(state));
        return writeRows(transaction, round, states, options);
      });
    },

    /** Stores typed text on this phone. A row that was typed back to how it was has no draft. */
    saveDrafts(round: DatedShift, states: BulkRowState[]): Promise<void> {
      return database.runTransaction(async sql => {
        const unchangedRowKeys = filterByChange(states, 'none').map(toRowKey);
        await deleteShiftRows(sql, 'bulk_drafts', round, unchangedRowKeys);
        for (const state of states.filter(({ change }) => change !== 'none')) {
          const draft = { fields: state.typedFields, rowVersion: state.row.version };
          await upsertDraft(sql, round, { ...toRowKey(state), ...draft });
        }
      });
    },

    findUnsavedRound(today: LedgerDate): Promise<UnsavedRound | null> {
      return database.runQuery(sql => findUnsavedRound(sql, today));
    },

    discardDrafts(round: DatedShift, states: BulkRowState[]): Promise<void> {
      return database.runTransaction(sql =>
        deleteShiftRows(sql, 'bulk_drafts', round, states.map(toRowKey)),
      );
    },
  };
}
