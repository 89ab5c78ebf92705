import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipFace, ChipRow } from '../../components/Chip';
import { DatePickerDialog } from '../../components/dialogs/DatePickerDialog';
import { useKeypad } from '../../components/keypad/KeypadProvider';
import { OptionPicker } from '../../components/OptionPicker';
import { ShiftToggle } from '../../components/ShiftToggle';
import type { LedgerDate } from '../../domain/dates';
import { ENTRY_KINDS, MILK_TYPES } from '../../domain/milk';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate } from '../../i18n/formatters';
import type { EntrySelection } from './useEntrySelection';

type DateChipProps = { value: LedgerDate; onChange: (date: LedgerDate) => void };

function DateChip({ value, onChange }: DateChipProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={formatRelativeDate(t, value, today)}
        onPress={() => setIsOpen(true)}
        testID="date"
      />
      {isOpen && (
        <DatePickerDialog value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

type Props = {
  selection: EntrySelection;
  hasMilkTypes: boolean;
  onChange: (changes: Partial<EntrySelection>) => void;
};

export function EntrySelectionFields({ selection, hasMilkTypes, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const focusField = useKeypad(keypad => keypad.focusField);

  // Other prices can need other readings, and so remove the field that has the keypad.
  function changePriceKey(changes: Partial<EntrySelection>): void {
    onChange(changes);
    focusField('quantity');
  }

  return (
    <View style={styles.container}>
      <ShiftToggle
        value={selection.shift}
        onChange={shift => onChange({ shift })}
        testID="entry-shift"
      />
      <ChipRow>
        <DateChip value={selection.date} onChange={date => onChange({ date })} />
        {hasMilkTypes && (
          <OptionPicker
            label={t('ledger.milk')}
            options={MILK_TYPES.map(value => ({ value, label: t(`ledger.milkTypes.${value}`) }))}
            value={selection.milkType}
            onChange={milkType => changePriceKey({ milkType })}
            testID="milkType"
          >
            <ChipFace hasDropdown label={t(`ledger.milkTypes.${selection.milkType}`)} />
          </OptionPicker>
        )}
        <OptionPicker
          label={t('entries.milk.kind')}
          options={ENTRY_KINDS.map(value => ({ value, label: t(`ledger.entryKinds.${value}`) }))}
          value={selection.kind}
          onChange={kind => changePriceKey({ kind })}
          testID="kind"
        >
          <ChipFace hasDropdown label={t(`ledger.entryKinds.${selection.kind}`)} />
        </OptionPicker>
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6, marginBottom: -6 } });
