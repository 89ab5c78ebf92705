import { useMemo } from 'react';

import { useKeypad } from '../../components/keypad/KeypadProvider';
import type { BulkRow } from '../../domain/rounds/bulkRow';
import type { DatedShift } from '../../domain/rounds/round';
import { useServices } from '../../hooks/useServices';
import { findNextFieldId } from './bulkFields';
import type { FieldHandlers } from './BulkRowInputs';
import type { BulkStore } from './bulkStore';

/** The result is memoized, because a new one renders every row. */
export function useFieldHandlers(
  store: BulkStore,
  round: DatedShift,
  visibleRows: BulkRow[],
): FieldHandlers {
  const services = useServices();
  const focusField = useKeypad(keypad => keypad.focusField);
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  return useMemo(
    () => ({
      onChangeText({ row }, field, text) {
        const state = store.getState().setFieldText(row.key, field, text);
        // The text stays in the store. Saving or leaving writes it again, and reports a failure.
        services.bulkEntry.saveDrafts(round, [state]).catch(() => undefined);
      },

      onNext(state, field) {
        const nextFieldId = findNextFieldId(visibleRows, state, field);
        if (nextFieldId === null) {
          closeKeypad();
        } else {
          focusField(nextFieldId);
        }
      },
    }),
    [store, round, visibleRows, services, focusField, closeKeypad],
  );
}
