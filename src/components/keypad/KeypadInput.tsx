import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, type StyleProp, StyleSheet, TextInput, type TextStyle } from 'react-native';

import { useColors } from '../../styles/theme';
import { type FigureSize, getFigureStyle, MAX_FIGURE_FONT_SCALE } from '../../styles/typography';
import { useInputStyles } from '../forms/useInputStyles';
import { useKeypad } from './KeypadProvider';
import { applyKeypadKey, type KeypadKey } from './keypadText';
import { useInputFocus } from './useInputFocus';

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
  const { inputRef, onFocus, onPressIn } = useInputFocus(fieldId, isActive);
  const [keypadText, setKeypadText] = useState<string | null>(null);
  // A value that differs from the last typed text was prefilled, and the next key replaces it.
  const typedTextRef = useRef<string | null>(null);
  // The keypad calls the latest props through this ref, so that typing does not re-render it.
  const propsRef = useRef(props);
  propsRef.current = props;
  const hasNext = onNext !== undefined;
  // The keypad appends, but text set from JavaScript would keep the selection of the previous text.
  const selection = value === keypadText ? { start: value.length, end: value.length } : undefined;
  // Android does not scroll a list from a single-line input that is centred or right-aligned.
  const isMultiline =
    Platform.OS === 'android' && StyleSheet.flatten(style)?.textAlign !== undefined;

  useEffect(() => {
    if (autoFocus) {
      focusField(fieldId);
    }
  }, [autoFocus, fieldId, focusField]);

  useEffect(() => {
    typedTextRef.current = null;
    setKeypadText(null);
  }, [isActive]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    function pressKey(key: KeypadKey): void {
      const { value: text, onChangeText } = propsRef.current;
      typedTextRef.current = applyKeypadKey(text, key, text !== typedTextRef.current);
      setKeypadText(typedTextRef.current);
      onChangeText(typedTextRef.current);
    }
    setTarget({ inputRef, hasNext, pressKey, pressNext: () => propsRef.current.onNext?.() });
    return () => setTarget(null);
  }, [isActive, hasNext, inputRef, setTarget]);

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
      multiline={isMultiline}
      onChangeText={handleChangeText}
      onFocus={onFocus}
      onPressIn={onPressIn}
      onSubmitEditing={() => (onNext ?? onSubmit)?.()}
      placeholder={placeholder}
      placeholderTextColor={colors.muted}
      selection={selection}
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
