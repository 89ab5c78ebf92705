import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { KeypadInput } from '../../components/keypad/KeypadInput';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { StatusTag } from '../../components/StatusTag';
import type { EntryField, MeasurementField } from '../../domain/entryInput';
import { describeInputError } from '../../i18n/errorMessages';
import { getFieldLabel } from '../../i18n/recordText';
import type { EntryForm } from './useEntryForm';
import { useFieldErrors } from './useFieldErrors';

type Props = {
  form: EntryForm;
  onSubmit: () => void;
  autoFocus?: boolean;
  /** Returns a short text to show under `field`. Unlike an error, it leaves Save enabled. */
  findWarning?: (field: MeasurementField) => string | null;
};

/** Litres, and the readings that the pricing mode needs. Errors span the row's narrow columns. */
export function MeasurementFields({ form, onSubmit, autoFocus, findWarning }: Props): ReactNode {
  const { t } = useTranslation();
  const focusField = useKeypad(keypad => keypad.focusField);
  const findErrorCode = useFieldErrors(form);
  const fields: MeasurementField[] = ['quantity', ...form.input.readingFields];
  const focusOrder: EntryField[] = form.input.isTypedRateRequired ? [...fields, 'rate'] : fields;
  const errorCodes = new Set(fields.flatMap(field => findErrorCode(field) ?? []));
  const warnings = fields.map(field => findWarning?.(field));

  function renderField(name: MeasurementField, fieldIndex: number): ReactNode {
    const label = getFieldLabel(t, name);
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
              placeholder="0"
              size={fields.length > 2 ? 'medium' : 'large'}
              style={styles.input}
              value={field.value}
            />
          )}
        />
      </FieldFrame>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>{fields.map(renderField)}</View>
      {warnings.some(Boolean) && (
        <View aria-live="polite" style={styles.row}>
          {warnings.map((warning, fieldIndex) => (
            <View key={fields[fieldIndex]} style={styles.column}>
              {warning ? <StatusTag label={warning} tone="warning" /> : null}
            </View>
          ))}
        </View>
      )}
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
  // Labels in different scripts differ in height, so the fields align at the bottom.
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  column: { flex: 1 },
  input: { paddingRight: 0 },
});
