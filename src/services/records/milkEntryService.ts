import { selectCustomer } from '../../database/customers';
import { selectDuplicateEntries } from '../../database/milkEntries';
import { selectPriceBook } from '../../database/prices';
import { findRecord, selectRecord } from '../../database/records';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { type PriceBasis, priceEntry, resolvePriceBasis } from '../../domain/entryPricing';
import { LedgerError } from '../../domain/errors';
import {
  type MilkEntry,
  type MilkEntryDraft,
  milkEntryDraftSchema,
  type MilkEntryValues,
} from '../../domain/records';
import { validateInput } from '../../domain/schemas';
import type { BillChangeOptions } from '../bills/billInvalidation';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';
import { loadStoredPriceBasis } from './priceBasis';
import { toSaveWrites, type UndoToken, writeRecords } from './recordWrites';

/** The owner's answer to "Entry exists — replace or add?". */
export type DuplicateResolution = 'replace' | 'add';

export type SaveEntryOptions = BillChangeOptions & { duplicateResolution?: DuplicateResolution };

/** A correction keeps the entry's prices, unless it changes which prices apply. */
async function loadPriceBasis(
  sql: SqlExecutor,
  values: MilkEntryValues,
  previous: MilkEntry | null,
): Promise<PriceBasis> {
  if (previous?.kind === values.kind && previous.milkType === values.milkType) {
    return loadStoredPriceBasis(sql, previous);
  }
  const customer = await selectCustomer(sql, values.customerId);
  if (!previous && customer.status === 'archived') {
    throw new LedgerError('customerArchived', `customer ${customer.id} is archived`);
  }
  return resolvePriceBasis(await selectPriceBook(sql, values.date), customer, values);
}

function hasSameDuplicateKey(previous: MilkEntry | null, values: MilkEntryValues): boolean {
  const keys = ['date', 'shift', 'kind', 'milkType'] as const;
  return previous !== null && keys.every(key => previous[key] === values[key]);
}

export function createMilkEntryService(context: ServiceContext) {
  return {
    getEntry(entryId: string): Promise<MilkEntry> {
      return context.database.runQuery(sql => selectRecord(sql, 'milkEntry', entryId));
    },

    /** Adds the entry, or corrects it if `draft.id` is stored already. */
    saveEntry(draft: MilkEntryDraft, options: SaveEntryOptions = {}): Promise<UndoToken> {
      return runLedgerTransaction(context, async transaction => {
        const { sql } = transaction;
        const values = validateInput(milkEntryDraftSchema, draft);
        const previous = await findRecord(sql, 'milkEntry', values.id);
        const content = priceEntry(values, await loadPriceBasis(sql, values, previous));

        const duplicates = hasSameDuplicateKey(previous, values)
          ? []
          : await selectDuplicateEntries(sql, values);
        if (duplicates.length > 0 && !options.duplicateResolution) {
          throw new LedgerError(
            'duplicateEntry',
            `duplicateResolution is required for ${values.date} ${values.shift}`,
          );
        }

        const deletions = options.duplicateResolution === 'replace' ? duplicates : [];
        const writes = { ...toSaveWrites<'milkEntry'>(previous, content), deletions };
        return writeRecords(transaction, 'milkEntry', writes, options);
      });
    },
  };
}
