import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Platform, type StyleProp, View, type ViewStyle } from 'react-native';

import { useKeyboardMetrics } from '../../hooks/useKeyboardMetrics';

/**
 * Reserves the height of a keyboard that was open before the mount, until the next keyboard event.
 * `KeyboardAvoidingView` reacts only to events, and Android sends none when the focus moves.
 */
function InitialKeyboardSpacer(): ReactNode {
  const metrics = useKeyboardMetrics();
  const [initialMetrics] = useState(metrics);
  return metrics && metrics === initialMetrics ? <View style={{ height: metrics.height }} /> : null;
}

type Props = PropsWithChildren<{
  /** The safe-area padding inside `children`, which the keyboard may cover. */
  bottomInset: number;
  style: StyleProp<ViewStyle>;
}>;

/** Edge-to-edge Android does not resize for the keyboard, so both platforms need the padding. */
export function KeyboardAvoidingFrame({ bottomInset, style, children }: Props): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={style}>
      {children}
      {Platform.OS === 'android' && <InitialKeyboardSpacer />}
    </KeyboardAvoidingView>
  );
}
