import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';
import { formatRelativeDate, joinDetails } from '../../i18n/formatters';
import { Touchable } from '../buttons/Touchable';
import { type DateLimits, DatePickerDialog } from '../dialogs/DatePickerDialog';
import { FieldFrame, type FieldFrameOptions } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { SelectBox } from './SelectBox';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  FieldFrameOptions &
  DateLimits;

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minDate,
  maxDate,
  ...frameProps
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatRelativeDate(t, field.value, today);
  return (
    <FieldFrame {...frameProps} issueMessage={fieldState.error?.message}>
      <Touchable
        aria-label={joinDetails(frameProps.label, dateText)}
        onPress={() => setIsOpen(true)}
        testID={name}
      >
        <SelectBox text={dateText} icon="calendar-outline" />
      </Touchable>
      {isOpen && (
        <DatePickerDialog
          value={field.value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
