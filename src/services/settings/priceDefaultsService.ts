import { selectPriceBook, selectPriceDefaults, updatePriceDefaults } from '../../database/prices';
import type { LedgerDate } from '../../domain/dates';
import {
  type PriceBook,
  type PriceDefaults,
  type PriceDefaultsChange,
  priceDefaultsChangeSchema,
} from '../../domain/prices';
import { validateInput } from '../../domain/schemas';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';

export function createPriceDefaultsService(context: ServiceContext) {
  const { database } = context;
  return {
    getDefaults(): Promise<PriceDefaults> {
      return database.runQuery(selectPriceDefaults);
    },

    getPriceBook(date: LedgerDate): Promise<PriceBook> {
      return database.runQuery(sql => selectPriceBook(sql, date));
    },

    /** Applies to new entries only: saved entries carry their own prices. */
    saveDefaults(changes: PriceDefaultsChange): Promise<void> {
      return runLedgerTransaction(context, ({ sql, timestamp }) =>
        updatePriceDefaults(sql, validateInput(priceDefaultsChangeSchema, changes), timestamp),
      );
    },
  };
}
