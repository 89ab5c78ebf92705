import { selectCustomerRecords, selectRecord, updateRecord } from '../../database/records';
import type { LedgerDate } from '../../domain/dates';
import { mergeRecords, type RecordType, type TypedRecord } from '../../domain/records';
import { type BillChangeOptions, revalidateBills } from '../bills/billInvalidation';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';
import { type UndoToken, writeRecords } from './recordWrites';

/** What milk entries, payments and adjustments have in common. */
export function createRecordService(context: ServiceContext) {
  return {
    listDayRecords(customerId: string, date: LedgerDate): Promise<TypedRecord[]> {
      return context.database.runQuery(async sql =>
        mergeRecords(
          await selectCustomerRecords(sql, customerId, { fromDate: date, toDate: date }),
        ),
      );
    },

    deleteRecord(
      recordType: RecordType,
      recordId: string,
      options: BillChangeOptions = {},
    ): Promise<UndoToken> {
      return runLedgerTransaction(context, async transaction => {
        const record = await selectRecord(transaction.sql, recordType, recordId);
        return writeRecords(transaction, recordType, { deletions: [record] }, options);
      });
    },

    undoChange(token: UndoToken): Promise<void> {
      return runLedgerTransaction(context, async transaction => {
        const { sql, timestamp: updatedAt } = transaction;
        for (const record of token.previousRecords) {
          // The stored bill link is kept: the bill may have been cancelled since the change.
          await updateRecord(sql, token.recordType, { ...record, billId: undefined, updatedAt });
        }
        for (const id of token.addedRecordIds) {
          await updateRecord(sql, token.recordType, { id, isDeleted: true, updatedAt });
        }
        await revalidateBills(transaction, token.change, token.outdatedBillIds);
      });
    },
  };
}
