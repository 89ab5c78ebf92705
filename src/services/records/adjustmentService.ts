import { selectRecentAdjustments } from '../../database/adjustments';
import { findRecord, selectRecord } from '../../database/records';
import { type Adjustment, type AdjustmentDraft, adjustmentDraftSchema } from '../../domain/records';
import { validateInput } from '../../domain/schemas';
import type { BillChangeOptions } from '../bills/billInvalidation';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';
import { toSaveWrites, writeRecords } from './recordWrites';

const RECENT_ADJUSTMENT_COUNT = 100;

export function createAdjustmentService(context: ServiceContext) {
  return {
    getAdjustment(adjustmentId: string): Promise<Adjustment> {
      return context.database.runQuery(sql => selectRecord(sql, 'adjustment', adjustmentId));
    },

    /** Lists every customer's latest adjustments, newest first. */
    listRecentAdjustments(): Promise<Adjustment[]> {
      return context.database.runQuery(sql =>
        selectRecentAdjustments(sql, RECENT_ADJUSTMENT_COUNT),
      );
    },

    /** Adds the adjustment, or corrects it if `draft.id` is stored already. */
    saveAdjustment(draft: AdjustmentDraft, options: BillChangeOptions = {}): Promise<void> {
      return runLedgerTransaction(context, async transaction => {
        const adjustment = validateInput(adjustmentDraftSchema, draft);
        const previous = await findRecord(transaction.sql, 'adjustment', adjustment.id);
        await writeRecords(transaction, 'adjustment', toSaveWrites(previous, adjustment), options);
      });
    },
  };
}
