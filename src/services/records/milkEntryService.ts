import { selectCustomer } from '../../database/customers';
import { selectDuplicateEntries } from '../../database/milkEntries';
import { selectPriceBook, updatePriceDefaults } from '../../database/prices';
import { findRecord, selectRecord } from '../../database/records';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { sumBy } from '../../domain/arithmetic';
import type { Customer } from '../../domain/customer';
import type { LedgerDate } from '../../domain/dates';
import {
  FLAT_RATE_KEYS,
  isFlatPriceMissing,
  keepsStoredPrices,
  type PriceBasis,
  priceEntry,
  resolvePriceBasis,
} from '../../domain/entryPricing';
import { LedgerError } from '../../domain/errors';
import type { PriceBook } from '../../domain/prices';
import {
  type MilkEntry,
  type MilkEntryDraft,
  milkEntryDraftSchema,
  type MilkEntryValues,
  type RecordContent,
} from '../../domain/records';
import { validateInput } from '../../domain/schemas';
import type { BillChangeOptions } from '../bills/billInvalidation';
import {
  type LedgerTransaction,
  runLedgerTransaction,
  type ServiceContext,
} from '../serviceContext';
import { loadStoredPriceBasis } from './priceBasis';
import { toSaveWrites, type UndoToken, writeRecords } from './recordWrites';

/** The owner's answer to "Entry exists — replace or add?". */
export type DuplicateResolution = 'replace' | 'add';

type SaveEntryOptions = BillChangeOptions & { duplicateResolution?: DuplicateResolution };

/** Carries the rejected draft, and the totals of the entries that it duplicates. */
export class DuplicateEntryError extends LedgerError {
  readonly draft: MilkEntryValues;
  readonly existingCentilitres: number;
  readonly existingAmountPaise: number;

  constructor(draft: MilkEntryValues, duplicates: MilkEntry[]) {
    super('duplicateEntry', `duplicateResolution is required for ${draft.date} ${draft.shift}`);
    this.draft = draft;
    this.existingCentilitres = sumBy(duplicates, entry => entry.quantityCentilitres);
    this.existingAmountPaise = sumBy(duplicates, entry => entry.amountPaise);
  }
}

export type EntryFormData = {
  customer: Customer;
  priceBook: PriceBook;
  /** The entry being corrected, with the prices that it was calculated from. */
  saved: { entry: MilkEntry; basis: PriceBasis } | null;
};

/** A rate typed while no flat price is set becomes that price, so that it is asked for once. */
async function priceNewEntry(
  { sql, timestamp }: LedgerTransaction,
  values: MilkEntryValues,
): Promise<RecordContent<'milkEntry'>> {
  const customer = await selectCustomer(sql, values.customerId);
  if (customer.status === 'archived') {
    throw new LedgerError('customerArchived', `customer ${customer.id} is archived`);
  }
  const basis = resolvePriceBasis(await selectPriceBook(sql, values.date), customer, values);
  const { kind, milkType, typedRatePaise } = values;
  if (!isFlatPriceMissing(basis) || typedRatePaise === null) {
    return priceEntry(values, basis);
  }
  const milkPrices = { [milkType]: { [FLAT_RATE_KEYS[kind]]: typedRatePaise } };
  await updatePriceDefaults(sql, { milkPrices }, timestamp);
  return priceEntry(
    { ...values, typedRatePaise: null },
    { ...basis, flatRatePaise: typedRatePaise },
  );
}

async function priceCorrection(
  sql: SqlExecutor,
  values: MilkEntryValues,
  previous: MilkEntry,
): Promise<RecordContent<'milkEntry'>> {
  const saved = { entry: previous, basis: await loadStoredPriceBasis(sql, previous) };
  const customer = await selectCustomer(sql, values.customerId);
  const priceBook = await selectPriceBook(sql, values.date);
  const currentBasis = resolvePriceBasis(priceBook, customer, values);
  const basis = keepsStoredPrices(saved, values, currentBasis) ? saved.basis : currentBasis;
  return priceEntry(values, basis);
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

    /** Loads the prices of `date`, or with `entryId` those of that entry's date. */
    getFormData(customerId: string, date: LedgerDate, entryId?: string): Promise<EntryFormData> {
      return context.database.runQuery(async sql => {
        const entry = entryId ? await selectRecord(sql, 'milkEntry', entryId) : null;
        return {
          customer: await selectCustomer(sql, customerId),
          priceBook: await selectPriceBook(sql, entry?.date ?? date),
          saved: entry && { entry, basis: await loadStoredPriceBasis(sql, entry) },
        };
      });
    },

    /** Adds the entry, or corrects it if `draft.id` is stored already. */
    saveEntry(draft: MilkEntryDraft, options: SaveEntryOptions = {}): Promise<UndoToken> {
      return runLedgerTransaction(context, async transaction => {
        const { sql } = transaction;
        const values = validateInput(milkEntryDraftSchema, draft);
        const previous = await findRecord(sql, 'milkEntry', values.id);
        const content = previous
          ? await priceCorrection(sql, values, previous)
          : await priceNewEntry(transaction, values);

        const duplicates = hasSameDuplicateKey(previous, values)
          ? []
          : await selectDuplicateEntries(sql, values);
        if (duplicates.length > 0 && !options.duplicateResolution) {
          throw new DuplicateEntryError(values, duplicates);
        }

        const deletions = options.duplicateResolution === 'replace' ? duplicates : [];
        const writes = { ...toSaveWrites<'milkEntry'>(previous, content), deletions };
        return writeRecords(transaction, 'milkEntry', writes, options);
      });
    },
  };
}
