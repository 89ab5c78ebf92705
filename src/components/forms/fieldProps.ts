import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** What every react-hook-form field takes. `name` is also the field's `testID`. */
export type FieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
};
