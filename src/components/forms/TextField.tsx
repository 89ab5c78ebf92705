import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { getTextStyle } from '../../styles/typography';
import { useKeypad } from '../keypad/KeypadProvider';
import { FieldFrame, type FieldFrameOptions } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { useInputStyles } from './useInputStyles';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  FieldFrameOptions &
  Omit<TextInputProps, 'style' | 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> & {
    errorText?: string;
    /** An `IconAction` inside the end of the box. */
    action?: ReactNode;
  };

/** Text typed on the system keyboard. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  errorText,
  action,
  style,
  ...inputProps
}: Props<Values, Output>): ReactNode {
  const styles = useInputStyles();
  const colors = useColors();
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const setTextInput = useKeypad(keypad => keypad.setTextInput);
  const inputRef = useRef<TextInput>(null);
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle(
    'input',
    field.value || inputProps.placeholder || '',
  );
  const hasError = fieldState.invalid || errorText !== undefined;

  function handleFocus(): void {
    setIsFocused(true);
    closeKeypad();
    setTextInput(inputRef.current);
  }

  function handleBlur(): void {
    setIsFocused(false);
    setTextInput(null);
    field.onBlur();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      issueMessage={fieldState.error?.message}
      errorText={errorText}
      style={style}
    >
      <View>
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={colors.muted}
          testID={name}
          {...inputProps}
          onBlur={handleBlur}
          onChangeText={field.onChange}
          onFocus={handleFocus}
          style={[
            styles.box,
            styles.text,
            { fontFamily, fontSize },
            isFocused && styles.focused,
            hasError && styles.invalid,
            action !== undefined && actionStyles.input,
          ]}
          value={field.value}
        />
        {action && <View style={actionStyles.action}>{action}</View>}
      </View>
    </FieldFrame>
  );
}

const actionStyles = StyleSheet.create({
  input: { paddingRight: TOUCH_TARGET_SIZE },
  action: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
});
