import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';

import { useKeypad } from './KeypadProvider';

type InputFocus = {
  inputRef: RefObject<TextInput | null>;
  onFocus: () => void;
  onPressIn: () => void;
};

/** Synchronizes the native focus of one input with the keypad's active field, in both directions. */
export function useInputFocus(fieldId: string, isActive: boolean): InputFocus {
  const focusField = useKeypad(keypad => keypad.focusField);
  const inputRef = useRef<TextInput>(null);
  // The event of a `focus()` call is asynchronous, and can arrive after the next field is active.
  const isFocusRequestedRef = useRef(false);

  // A list recycles the input for another row, which must not inherit the focus.
  useEffect(() => {
    const input = inputRef.current;
    return () => input?.blur();
  }, [fieldId]);

  useEffect(() => {
    const input = inputRef.current;
    if (!isActive || !input) {
      return;
    }
    // Android leaves the system keyboard open when focus moves here from a text field.
    if (Platform.OS === 'android' && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    if (!input.isFocused()) {
      isFocusRequestedRef.current = true;
      input.focus();
    }
  }, [fieldId, isActive]);

  function clearFocusRequest(): void {
    isFocusRequestedRef.current = false;
  }

  function handleFocus(): void {
    if (!isFocusRequestedRef.current) {
      focusField(fieldId);
    }
    clearFocusRequest();
  }

  // A `focus()` call that fails sends no event, so a touch clears the request too.
  return { inputRef, onFocus: handleFocus, onPressIn: clearFocusRequest };
}
