import { selectCustomers } from '../../database/customers';
import {
  selectPriceBook,
  selectPriceDefaults,
  updateCustomRates,
  updatePriceDefaults,
} from '../../database/prices';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { type CustomRateChange, listCustomRateChanges } from '../../domain/customRates';
import type { LedgerDate } from '../../domain/dates';
import {
  type PriceBook,
  type PriceDefaults,
  type PriceDefaultsChange,
  priceDefaultsChangeSchema,
} from '../../domain/prices';
import { validateInput } from '../../domain/schemas';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';

async function loadCustomRateChanges(
  sql: SqlExecutor,
  changes: PriceDefaultsChange,
): Promise<CustomRateChange[]> {
  const customers = await selectCustomers(sql);
  return listCustomRateChanges(customers, await selectPriceDefaults(sql), changes);
}

export function createPriceDefaultsService(context: ServiceContext) {
  const { database } = context;
  return {
    getDefaults(): Promise<PriceDefaults> {
      return database.runQuery(selectPriceDefaults);
    },

    getPriceBook(date: LedgerDate): Promise<PriceBook> {
      return database.runQuery(sql => selectPriceBook(sql, date));
    },

    /** Lists what `saveDefaults` would change with `shouldMoveCustomRates`. */
    previewCustomRateChanges(changes: PriceDefaultsChange): Promise<CustomRateChange[]> {
      return database.runQuery(sql => loadCustomRateChanges(sql, changes));
    },

    /** Applies to new entries only: saved entries carry their own prices. */
    saveDefaults(
      changes: PriceDefaultsChange,
      { shouldMoveCustomRates = false } = {},
    ): Promise<void> {
      return runLedgerTransaction(context, async ({ sql, timestamp }) => {
        const validChanges = validateInput(priceDefaultsChangeSchema, changes);
        if (shouldMoveCustomRates) {
          await updateCustomRates(sql, await loadCustomRateChanges(sql, validChanges));
        }
        await updatePriceDefaults(sql, validChanges, timestamp);
      });
    },
  };
}
