import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { SegmentedControl, type SelectOption } from '../SegmentedControl';
import { FieldFrame, type FieldFrameOptions } from './FieldFrame';
import type { FieldProps } from './fieldProps';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  FieldFrameOptions & { options: readonly SelectOption<string>[] };

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frameProps
}: Props<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl
        label={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        testID={name}
      />
    </FieldFrame>
  );
}
