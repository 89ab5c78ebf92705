import { Picker } from '@react-native-picker/picker';
import { makeStyles } from '@rneui/themed';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppButton } from './buttons/AppButton';
import { Touchable } from './buttons/Touchable';
import { AppDialog } from './dialogs/AppDialog';
import type { SelectOption } from './SegmentedControl';

type Props<Value extends string> = PropsWithChildren<{
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  testID: string;
}>;

export function getOptionLabel(options: readonly SelectOption<string>[], value: string): string {
  return options.find(option => option.value === value)?.label ?? '';
}

function renderItems(options: readonly SelectOption<string>[]): ReactNode {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** iOS draws the picker as an inline wheel, so it opens in a dialog. */
function WheelPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
  children,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pendingValue, setPendingValue] = useState<Value | null>(null);

  function confirmValue(selectedValue: Value): void {
    setPendingValue(null);
    onChange(selectedValue);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={getOptionLabel(options, value)}
        onPress={() => setPendingValue(value)}
        testID={testID}
      >
        {children}
      </Touchable>
      {pendingValue !== null && (
        <AppDialog title={label} onClose={() => setPendingValue(null)}>
          <Picker
            itemStyle={styles.wheelItem}
            onValueChange={selectedValue => setPendingValue(selectedValue)}
            selectedValue={pendingValue}
            testID="picker-wheel"
          >
            {renderItems(options)}
          </Picker>
          <AppButton
            label={t('common.done')}
            onPress={() => confirmValue(pendingValue)}
            testID="picker-done"
          />
        </AppDialog>
      )}
    </>
  );
}

/** Android's picker opens its own list, so it lies invisibly over `children` to take the tap. */
function DropdownPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
  children,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={label}
        onValueChange={selectedValue => onChange(selectedValue)}
        prompt={label}
        selectedValue={value}
        style={styles.overlay}
        testID={testID}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

/** Opens the system's picker when `children` is tapped. */
export const OptionPicker = Platform.OS === 'ios' ? WheelPicker : DropdownPicker;

const useStyles = makeStyles(({ colors }) => ({
  wheelItem: { color: colors.text },
  overlay: { position: 'absolute', inset: 0, opacity: 0 },
}));
