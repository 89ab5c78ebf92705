import { makeStyles } from '@rneui/themed';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useKeyboardMetrics } from '../../hooks/useKeyboardMetrics';
import {
  CONTROL_RADIUS,
  MAX_CONTENT_WIDTH,
  SCREEN_MARGIN,
  TOUCH_TARGET_SIZE,
} from '../../styles/metrics';
import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../Icon';
import { UNDO_DURATION_MS } from './showToast';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;
const TOP_OFFSET = 8;

function ToastBar({
  message = '',
  icon,
  children,
}: PropsWithChildren<{ message?: string; icon?: IconName }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar} testID="toast">
      {icon && <Icon name={icon} color="background" />}
      <AppText color="background" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

function UndoToastBar({ message, onUndo }: { message?: string; onUndo: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [remainingFraction] = useState(() => new Animated.Value(1));
  const countdownStyle = { transform: [{ scaleX: remainingFraction }] };

  // A new `onUndo` is a new toast. The bar is a timer, so it also runs with reduced motion.
  useEffect(() => {
    remainingFraction.setValue(1);
    Animated.timing(remainingFraction, {
      toValue: 0,
      duration: UNDO_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }, [onUndo, remainingFraction]);

  function handleUndo(): void {
    Toast.hide();
    onUndo();
  }

  return (
    <ToastBar message={message}>
      <Touchable onPress={handleUndo} style={styles.undoButton} testID="undo">
        <AppText variant="label" color="background">
          {t('common.undo')}
        </AppText>
      </Touchable>
      <Animated.View style={[styles.countdown, countdownStyle]} />
    </ToastBar>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <ToastBar icon="check-circle" message={text1} />,
  error: ({ isVisible, text1 }) => isVisible && <ToastBar icon="alert-circle" message={text1} />,
  undo: ({ isVisible, text1, props }) =>
    isVisible && <UndoToastBar message={text1} onUndo={props.onUndo} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardMetrics()?.height ?? 0;
  return (
    <Toast
      config={TOAST_CONFIG}
      bottomOffset={insets.bottom + keyboardHeight + BOTTOM_OFFSET}
      topOffset={insets.top + TOP_OFFSET}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Taps pass through to the screen, so that a toast never delays the next entry.
  bar: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
    borderRadius: CONTROL_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  message: { pointerEvents: 'none', flex: 1, paddingVertical: 10 },
  undoButton: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.heroAccent,
  },
}));
