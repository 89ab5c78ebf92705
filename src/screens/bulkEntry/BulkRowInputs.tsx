import { makeStyles } from '@rneui/themed';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { KeypadInput, type KeypadInputProps } from '../../components/keypad/KeypadInput';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { QuantityStepper } from '../../components/keypad/QuantityStepper';
import type { EntryField } from '../../domain/entryInput';
import { type BulkRowState, listMeasuredFields } from '../../domain/rounds/bulkRow';
import { getFieldLabel } from '../../i18n/recordText';
import { TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { CELL_GAP, CELL_WIDTH, getFieldId } from './bulkFields';
import { describeField } from './bulkRowText';

const EMPTY_FIELD_TEXT = '–';
const MAX_MEDIUM_TEXT_LENGTH = 4;

export type FieldHandlers = {
  onChangeText: (state: BulkRowState, field: EntryField, text: string) => void;
  onNext: (state: BulkRowState, field: EntryField) => void;
};

type Props = { state: BulkRowState; handlers: FieldHandlers };

function getInputProps(
  t: TFunction,
  { state, handlers }: Props,
  field: EntryField,
): KeypadInputProps {
  const errorCode = state.hasMilk ? state.input.errorCodes[field] : undefined;
  const isHidden = !state.hasMilk && state.carriedFields.includes(field);
  return {
    fieldId: getFieldId(state.row, field),
    label: describeField(t, state, field),
    value: isHidden ? '' : state.text[field],
    placeholder: EMPTY_FIELD_TEXT,
    // An empty field is usually the next one to be typed, so only the row's caption names it.
    hasError: errorCode !== undefined && errorCode !== 'required',
    onChangeText: text => handlers.onChangeText(state, field, text),
    onNext: () => handlers.onNext(state, field),
  };
}

export function QuantityInput(props: Props): ReactNode {
  const { t } = useTranslation();
  return <QuantityStepper {...getInputProps(t, props, 'quantity')} />;
}

function MeasurementInput({ field, ...props }: Props & { field: EntryField }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputProps = getInputProps(t, props, field);
  const isActive = useKeypad(keypad => keypad.activeFieldId === inputProps.fieldId);
  const isCarried = props.state.hasMilk && props.state.carriedFields.includes(field);
  return (
    <KeypadInput
      {...inputProps}
      size={inputProps.value.length > MAX_MEDIUM_TEXT_LENGTH ? 'small' : 'medium'}
      style={[
        styles.cell,
        isCarried && styles.carriedText,
        isCarried && !isActive && styles.carried,
      ]}
    />
  );
}

export function ReadingInputs({ hasLabels, ...props }: Props & { hasLabels: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cells}>
      {listMeasuredFields(props.state.row).map(field => (
        <View key={field}>
          {hasLabels && <ColumnLabel field={field} />}
          <MeasurementInput {...props} field={field} />
        </View>
      ))}
    </View>
  );
}

export function RateInput(props: Props): ReactNode {
  const { row, input, text } = props.state;
  const { t } = useTranslation();
  const styles = useStyles();
  const isReadingActive = useKeypad(keypad =>
    input.readingFields.some(field => getFieldId(row, field) === keypad.activeFieldId),
  );
  // The "8" of "8.8" can be outside the chart, and the rows should not jump while it is typed.
  if (isReadingActive && text.rate === '') {
    return null;
  }
  return (
    <View style={styles.rate}>
      <AppText variant="captionStrong" color="muted" align="right" style={styles.fill}>
        {t('bulkEntry.rateLabel')}
      </AppText>
      <KeypadInput {...getInputProps(t, props, 'rate')} style={[styles.cell, styles.rateCell]} />
    </View>
  );
}

function ColumnLabel({ field }: { field: EntryField }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AppText
      adjustsFontSizeToFit
      numberOfLines={1}
      variant="captionStrong"
      color="muted"
      align="center"
      style={styles.label}
      testID="column-label"
    >
      {getFieldLabel(t, field)}
    </AppText>
  );
}

/** Names the columns, and explains the look of a carried-over value. */
export function ColumnHeader({ columns }: { columns: EntryField[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.cells}>
      <View style={[styles.legendCell, styles.carried]} />
      <AppText
        variant="caption"
        color="muted"
        allowFontScaling={false}
        numberOfLines={2}
        style={styles.fill}
        testID="carried-legend"
      >
        {t('bulkEntry.carried.legend')}
      </AppText>
      {columns.map(field => (
        <ColumnLabel key={field} field={field} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  cells: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  label: { width: CELL_WIDTH },
  cell: {
    width: CELL_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
  carried: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: colors.background,
  },
  carriedText: { color: colors.muted },
  legendCell: { width: 16, height: 14, borderRadius: 4 },
  rate: { flexDirection: 'row', alignItems: 'center', gap: 8, width: '100%' },
  rateCell: { width: CELL_WIDTH * 2 + CELL_GAP },
}));
