import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, type StyleProp, TextInput, type TextStyle } from 'react-native';

import { useColors } from '../../styles/theme';
import { type FigureSize, getFigureStyle, MAX_FIGURE_FONT_SCALE } from '../../styles/typography';
import { useInputStyles } from '../forms/useInputStyles';
import { useKeypad } from './KeypadProvider';
import { applyKeypadKey, type KeypadKey } from './keypadText';

export type KeypadInputProps = {
  /** Unique on the screen. It is also the `testID`, and the argument of `focusField`. */
  fieldId: string;
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Gives the keypad a Next key. A hardware keyboard's Enter calls it too. */
  onNext?: () => void;
  /** Called by a hardware keyboard's Enter when there is no `onNext`. */
  onSubmit?: () => void;
  autoFocus?: boolean;
  hasError?: boolean;
  placeholder?: string;
  size?: FigureSize;
  style?: StyleProp<TextStyle>;
};

/** A real TextInput, so that paste, screen readers and keyboards work, typed on the app's keypad. */
export function KeypadInput(props: KeypadInputProps): ReactNode {
  const {
    fieldId,
    label,
    value,
    onNext,
    onSubmit,
    autoFocus,
    hasError,
    placeholder,
    size = 'medium',
    style,
  } = props;
  const styles = useInputStyles();
  const colors = useColors();
  const isActive = useKeypad(keypad => keypad.activeFieldId === fieldId);
  const focusField = useKeypad(keypad => keypad.focusField);
  const setTarget = useKeypad(keypad => keypad.setTarget);
  const inputRef = useRef<TextInput>(null);
  // A value that differs from the last typed text was prefilled, and the next key replaces it.
  const typedTextRef = useRef<string | null>(null);
  // The keypad calls the latest props through this ref, so that typing does not re-render it.
  const propsRef = useRef(props);
  propsRef.current = props;
  const hasNext = onNext !== undefined;

  useEffect(() => {
    if (autoFocus) {
      focusField(fieldId);
    }
  }, [autoFocus, fieldId, focusField]);

  useEffect(() => {
    if (isActive) {
      typedTextRef.current = null;
      // Android leaves the system keyboard open when focus moves here from a text field.
      if (Keyboard.isVisible()) {
        Keyboard.dismiss();
      }
      inputRef.current?.focus();
    }
  }, [isActive]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    function pressKey(key: KeypadKey): void {
      const { value: text, onChangeText } = propsRef.current;
      typedTextRef.current = applyKeypadKey(text, key, text !== typedTextRef.current);
      onChangeText(typedTextRef.current);
    }
    setTarget({ inputRef, hasNext, pressKey, pressNext: () => propsRef.current.onNext?.() });
    return () => setTarget(null);
  }, [isActive, hasNext, setTarget]);

  function handleChangeText(text: string): void {
    typedTextRef.current = text;
    props.onChangeText(text);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
      onChangeText={handleChangeText}
      onFocus={() => focusField(fieldId)}
      onSubmitEditing={() => (onNext ?? onSubmit)?.()}
      placeholder={placeholder}
      placeholderTextColor={colors.muted}
      selectTextOnFocus
      showSoftInputOnFocus={false}
      style={[
        styles.box,
        styles.text,
        getFigureStyle(size),
        style,
        isActive && styles.focused,
        hasError && styles.invalidFigure,
      ]}
      submitBehavior="submit"
      testID={fieldId}
      value={value}
    />
  );
}
