import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { CONTROL_RADIUS, TOUCH_TARGET_SIZE } from '../styles/metrics';
import { useColors } from '../styles/theme';
import { getTextStyle } from '../styles/typography';
import { IconAction } from './buttons/IconAction';
import { Icon } from './Icon';
import { useKeypad } from './keypad/KeypadProvider';

type Props = {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ placeholder, value, onChangeText, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);
  const { fontFamily, fontSize } = getTextStyle('input', value || placeholder);
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="muted" />
      <TextInput
        aria-label={placeholder}
        autoCorrect={false}
        autoFocus={autoFocus}
        onChangeText={onChangeText}
        onFocus={closeKeypad}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        returnKeyType="search"
        style={[styles.input, { fontFamily, fontSize }]}
        testID="search"
        value={value}
      />
      {value !== '' && (
        <IconAction
          icon="close"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.field,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, padding: 0, color: colors.text },
}));
