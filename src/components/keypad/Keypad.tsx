import { makeStyles } from '@rneui/themed';
import { memo, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CONTROL_RADIUS, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { AppText } from '../AppText';
import type { ButtonAction } from '../buttons/AppButton';
import { Touchable } from '../buttons/Touchable';
import { Figure } from '../Figure';
import { Icon, type IconName } from '../Icon';
import { hideToast } from '../toasts/showToast';
import { useKeypad } from './KeypadProvider';
import type { KeypadKey } from './keypadText';

const KEY_MARGIN = 3;
const CHARACTER_KEYS: KeypadKey[] = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '0'];

const CharacterKeys = memo(function CharacterKeyGrid(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const target = useKeypad(keypad => keypad.target);
  return (
    <View style={styles.characterKeys}>
      {CHARACTER_KEYS.map(key => (
        <Touchable
          key={key}
          aria-label={key === '.' ? t('common.keypad.decimalPoint') : key}
          onPress={() => target?.pressKey(key)}
          style={key === '0' ? styles.wideCell : styles.cell}
          testID={`key-${key}`}
        >
          <View style={styles.key}>
            <Figure value={key} size="medium" />
          </View>
        </Touchable>
      ))}
    </View>
  );
});

function IconKey({ icon, label, onPress, testID }: ButtonAction & { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.key} testID={testID}>
      <Icon name={icon} size={24} color="text" />
    </Touchable>
  );
}

function ActionKey({
  label,
  onPress,
  isDisabled,
  isPrimary,
  testID,
}: ButtonAction & { isPrimary: boolean }): ReactNode {
  const styles = useStyles();
  const enabledColor = isPrimary ? 'onPrimary' : 'primary';
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.key,
        styles.actionKey,
        isPrimary && styles.primaryKey,
        isDisabled && styles.disabledKey,
      ]}
      testID={testID}
    >
      <AppText
        adjustsFontSizeToFit
        allowFontScaling={false}
        numberOfLines={1}
        variant="label"
        color={isDisabled ? 'muted' : enabledColor}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** With `primaryAction`, the screen's Save stays in view as a key, below Next. */
export function Keypad({ primaryAction }: { primaryAction?: ButtonAction }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const target = useKeypad(keypad => keypad.target);
  const closeKeypad = useKeypad(keypad => keypad.closeKeypad);

  // The previous screen's toast would cover the keys, with its Undo on top of Next.
  useEffect(hideToast, []);

  return (
    <View style={styles.keypad} testID="keypad">
      <CharacterKeys />
      <View style={styles.controlKeys}>
        <IconKey
          icon="backspace-outline"
          label={t('common.keypad.backspace')}
          onPress={() => target?.pressKey('backspace')}
          testID="key-backspace"
        />
        <IconKey
          icon="keyboard-close-outline"
          label={t('common.keypad.hide')}
          onPress={closeKeypad}
          testID="key-hide"
        />
        {target?.hasNext && (
          <ActionKey
            isPrimary={!primaryAction}
            label={t('common.next')}
            onPress={target.pressNext}
            testID="key-next"
          />
        )}
        {primaryAction && <ActionKey isPrimary {...primaryAction} />}
        {!primaryAction && !target?.hasNext && (
          <ActionKey isPrimary label={t('common.done')} onPress={closeKeypad} testID="key-done" />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  keypad: { flexDirection: 'row', padding: 5 },
  characterKeys: { flex: 3, flexDirection: 'row', flexWrap: 'wrap' },
  controlKeys: { flex: 1.15 },
  cell: { width: '33.33%' },
  wideCell: { width: '66.66%' },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    margin: KEY_MARGIN,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.raised,
  },
  actionKey: { flexGrow: 1, paddingHorizontal: 2 },
  primaryKey: { backgroundColor: colors.primary },
  disabledKey: { backgroundColor: colors.border },
}));
