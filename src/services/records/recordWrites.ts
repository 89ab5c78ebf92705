import { insertRecords, updateRecord } from '../../database/records';
import { getEarlierDate, type LedgerDate } from '../../domain/dates';
import { LedgerError } from '../../domain/errors';
import type { RecordContent, RecordsByType, RecordType } from '../../domain/records';
import { type BillChangeOptions, type LedgerChange, outdateBills } from '../bills/billInvalidation';
import type { LedgerTransaction } from '../serviceContext';

/** What `undoChange` needs to reverse one action. */
export type UndoToken = {
  recordType: RecordType;
  /** The records that the action changed or deleted, as they were before it. */
  previousRecords: RecordsByType[RecordType][];
  addedRecordIds: string[];
  change: LedgerChange;
  outdatedBillIds: string[];
};

export type RecordWrites<Type extends RecordType> = {
  additions?: RecordContent<Type>[];
  updates?: { previous: RecordsByType[Type]; content: RecordContent<Type> }[];
  deletions?: RecordsByType[Type][];
};

function assertNotInFuture({ today }: LedgerTransaction, date: LedgerDate): void {
  if (date > today) {
    throw new LedgerError('futureDate', `date ${date} is after today, ${today}`);
  }
}

/** Inserts records without looking at bills. Use `writeRecords` unless the caller handles bills. */
export async function insertNewRecords<Type extends RecordType>(
  transaction: LedgerTransaction,
  recordType: Type,
  additions: RecordContent<Type>[],
): Promise<void> {
  const { sql, timestamp } = transaction;
  additions.forEach(content => assertNotInFuture(transaction, content.date));
  const state = { isDeleted: false, createdAt: timestamp, updatedAt: timestamp };
  const records = additions.map((content: RecordContent<RecordType>) => ({ ...content, ...state }));
  await insertRecords(sql, recordType, records);
}

/** Adds, updates and soft-deletes records, and outdates the bills that depend on them. */
export async function writeRecords<Type extends RecordType>(
  transaction: LedgerTransaction,
  recordType: Type,
  { additions = [], updates = [], deletions = [] }: RecordWrites<Type>,
  options: BillChangeOptions,
): Promise<UndoToken> {
  const { sql, today, timestamp: updatedAt } = transaction;
  const previousRecords = [...updates.map(update => update.previous), ...deletions];
  const changedRecords = [
    ...additions,
    ...updates.map(update => update.content),
    ...previousRecords,
  ];
  const change = {
    customerIds: [...new Set(changedRecords.map(record => record.customerId))],
    date: changedRecords.map(record => record.date).reduce(getEarlierDate, today),
  };
  const outdatedBillIds = await outdateBills(transaction, change, options);

  await insertNewRecords(transaction, recordType, additions);
  for (const { content } of updates) {
    assertNotInFuture(transaction, content.date);
    await updateRecord(sql, recordType, { ...content, updatedAt });
  }
  for (const { id } of deletions) {
    await updateRecord(sql, recordType, { id, isDeleted: true, updatedAt });
  }

  const addedRecordIds = additions.map(content => content.id);
  return { recordType, previousRecords, addedRecordIds, change, outdatedBillIds };
}

function hasSameValues(stored: Record<string, unknown>, content: Record<string, unknown>): boolean {
  return Object.keys(content).every(key => stored[key] === content[key]);
}

/** Saving an unchanged record writes nothing, and so outdates no bill. */
export function toSaveWrites<Type extends RecordType>(
  previous: RecordsByType[Type] | null,
  content: RecordContent<Type>,
): RecordWrites<Type> {
  if (previous?.isDeleted) {
    throw new LedgerError('notFound', `record ${previous.id} is deleted`);
  }
  if (!previous) {
    return { additions: [content] };
  }
  return hasSameValues(previous, content) ? {} : { updates: [{ previous, content }] };
}
