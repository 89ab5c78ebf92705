import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { KeypadInput } from '../../components/keypad/KeypadInput';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import type { EntryField, MeasurementField } from '../../domain/entryInput';
import { describeInputError } from '../../i18n/errorMessages';
import type { EntryForm } from './useEntryForm';
import { useFieldErrors } from './useFieldErrors';

const LABEL_KEYS = {
  quantity: 'ledger.litres',
  fat: 'ledger.readings.fatTenths',
  snf: 'ledger.readings.snfTenths',
  clr: 'ledger.readings.clrTenths',
} as const;

type Props = {
  form: EntryForm;
  onSubmit: () => void;
  autoFocus?: boolean;
  /** Rendered under each field. */
  renderWarning?: (field: MeasurementField) => ReactNode;
};

/** Litres, and the readings that the pricing mode needs. Errors span the row's narrow columns. */
export function MeasurementFields({ form, onSubmit, autoFocus, renderWarning }: Props): ReactNode {
  const { t } = useTranslation();
  const focusField = useKeypad(keypad => keypad.focusField);
  const findErrorCode = useFieldErrors(form);
  const fields: MeasurementField[] = ['quantity', ...form.input.readingFields];
  const focusOrder: EntryField[] = form.input.isTypedRateRequired ? [...fields, 'rate'] : fields;
  const errorCodes = new Set(fields.flatMap(field => findErrorCode(field) ?? []));

  function renderField(name: MeasurementField, fieldIndex: number): ReactNode {
    const label = t(LABEL_KEYS[name]);
    const nextName: EntryField | undefined = focusOrder[fieldIndex + 1];
    return (
      <FieldFrame key={name} label={label} style={styles.column}>
        <Controller
          control={form.control}
          name={name}
          render={({ field }) => (
            <KeypadInput
              autoFocus={autoFocus && fieldIndex === 0}
              fieldId={name}
              hasError={findErrorCode(name) !== null}
              label={label}
              onChangeText={field.onChange}
              onNext={nextName && (() => focusField(nextName))}
              onSubmit={onSubmit}
              size={fields.length > 2 ? 'medium' : 'large'}
              value={field.value}
            />
          )}
        />
        {renderWarning?.(name)}
      </FieldFrame>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>{fields.map(renderField)}</View>
      {[...errorCodes].map(errorCode => (
        <AppText key={errorCode} aria-live="polite" variant="caption" color="error">
          {describeInputError(t, errorCode)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', gap: 8 },
  column: { flex: 1 },
});
