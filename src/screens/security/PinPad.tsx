import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '../../components/buttons/Touchable';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { CARD_RADIUS, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { useColors } from '../../styles/theme';

const DIGIT_ROWS = ['123', '456', '789'];

type Props = {
  onDigit: (digit: string) => void;
  onErase: () => void;
  onSubmit: () => void;
  canSubmit: boolean;
  isDisabled: boolean;
  isPending: boolean;
  style: StyleProp<ViewStyle>;
};

export function PinPad({
  onDigit,
  onErase,
  onSubmit,
  canSubmit,
  isDisabled,
  isPending,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isInputBlocked = isDisabled || isPending;

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={isInputBlocked}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey]}
        testID={`pin-${digit}`}
      >
        <Figure value={digit} size="large" />
      </Touchable>
    );
  }

  return (
    <View style={[styles.pad, isDisabled && styles.disabledPad, style]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable
          aria-label={t('common.keypad.backspace')}
          disabled={isInputBlocked}
          onPress={onErase}
          style={styles.key}
          testID="pin-erase"
        >
          <Icon name="backspace-outline" size={26} color="text" />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('common.done')}
          disabled={!canSubmit}
          onPress={onSubmit}
          style={[styles.key, canSubmit && styles.submitKey]}
          testID="pin-submit"
        >
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="arrow-right" size={28} color={canSubmit ? 'onPrimary' : 'muted'} />
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pad: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'center',
    gap: 8,
    width: '100%',
    maxWidth: 360,
    maxHeight: 296,
  },
  disabledPad: { opacity: 0.4 },
  row: { flexGrow: 1, flexDirection: 'row', gap: 8 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  digitKey: { borderColor: colors.border, backgroundColor: colors.surface },
  submitKey: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
