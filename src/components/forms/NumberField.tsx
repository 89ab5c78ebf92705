import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { KeypadInput, type KeypadInputProps } from '../keypad/KeypadInput';
import { useKeypad } from '../keypad/KeypadProvider';
import { FieldFrame, type FieldFrameOptions } from './FieldFrame';
import type { FieldProps } from './fieldProps';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  FieldFrameOptions &
  Pick<KeypadInputProps, 'autoFocus' | 'onSubmit' | 'placeholder' | 'size'> & {
    /** The number field that the keypad's Next key moves to. */
    nextName?: FieldPath<Values>;
    errorText?: string;
  };

/** Litres, a reading or money, typed on the app's keypad. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  errorText,
  style,
  nextName,
  ...inputProps
}: Props<Values, Output>): ReactNode {
  const focusField = useKeypad(keypad => keypad.focusField);
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      issueMessage={fieldState.error?.message}
      errorText={errorText}
      style={style}
    >
      <KeypadInput
        {...inputProps}
        fieldId={name}
        hasError={fieldState.invalid || errorText !== undefined}
        label={label}
        onChangeText={field.onChange}
        onNext={nextName ? () => focusField(nextName) : undefined}
        value={field.value}
      />
    </FieldFrame>
  );
}
