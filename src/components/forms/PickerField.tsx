import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { getOptionLabel, OptionPicker } from '../OptionPicker';
import type { SelectOption } from '../SegmentedControl';
import { FieldFrame, type FieldFrameOptions } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { SelectBox } from './SelectBox';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  FieldFrameOptions & { options: readonly SelectOption<string>[] };

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} issueMessage={fieldState.error?.message}>
      <OptionPicker
        label={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        testID={name}
      >
        <SelectBox text={getOptionLabel(options, field.value)} icon="chevron-down" />
      </OptionPicker>
    </FieldFrame>
  );
}
