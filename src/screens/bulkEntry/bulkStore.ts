import { createStore, type StoreApi } from 'zustand';

import type { EntryField } from '../../domain/entryInput';
import {
  type BulkRow,
  type BulkRowState,
  evaluateBulkRow,
  hasTypedFields,
} from '../../domain/rounds/bulkRow';

type StatesByRowKey = Record<string, BulkRowState>;

type BulkStoreState = {
  rows: BulkRow[];
  statesByRowKey: StatesByRowKey;
  /** Returns the row's new state. */
  setFieldText: (rowKey: string, field: EntryField, text: string) => BulkRowState;
  replaceRows: (rows: BulkRow[]) => void;
};

/** Each row subscribes to its own state, so that a key press renders no other row. */
export type BulkStore = StoreApi<BulkStoreState>;

/** A reloaded row keeps its typed text, unless it was saved in the meantime. */
function evaluateRows(rows: BulkRow[], previousStates: Partial<StatesByRowKey>): StatesByRowKey {
  const stateEntries = rows.map(row => {
    const previous = previousStates[row.key];
    const typedFields =
      previous?.row.version === row.version ? previous.typedFields : (row.draft?.fields ?? {});
    return [row.key, evaluateBulkRow(row, typedFields)];
  });
  return Object.fromEntries(stateEntries);
}

export function createBulkStore(initialRows: BulkRow[]): BulkStore {
  return createStore<BulkStoreState>((set, get) => ({
    rows: initialRows,
    statesByRowKey: evaluateRows(initialRows, {}),

    setFieldText(rowKey, field, text) {
      const { statesByRowKey } = get();
      const { row, typedFields } = statesByRowKey[rowKey];
      const state = evaluateBulkRow(row, { ...typedFields, [field]: text });
      set({ statesByRowKey: { ...statesByRowKey, [rowKey]: state } });
      return state;
    },

    replaceRows(rows) {
      if (rows !== get().rows) {
        set({ rows, statesByRowKey: evaluateRows(rows, get().statesByRowKey) });
      }
    },
  }));
}

export function listTypedStates({ statesByRowKey }: BulkStoreState): BulkRowState[] {
  return Object.values(statesByRowKey).filter(hasTypedFields);
}
