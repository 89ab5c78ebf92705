import { useKeypad } from '../../components/keypad/KeypadProvider';
import { canCompleteField, type EntryField } from '../../domain/entryInput';
import type { InputErrorCode } from '../../domain/inputParsers';
import type { EntryForm } from './useEntryForm';

/** Returns a lookup of the error to show. An empty or half-typed field only disables Save. */
export function useFieldErrors(form: EntryForm): (field: EntryField) => InputErrorCode | null {
  const activeFieldId = useKeypad(keypad => keypad.activeFieldId);
  return function findErrorCode(field) {
    const text = form.text[field];
    const isIncomplete = text === '' || (field === activeFieldId && canCompleteField(field, text));
    return isIncomplete ? null : (form.input.errorCodes[field] ?? null);
  };
}
