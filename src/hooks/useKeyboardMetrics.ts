import { useSyncExternalStore } from 'react';
import { Keyboard, type KeyboardMetrics } from 'react-native';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

function getKeyboardMetrics(): KeyboardMetrics | undefined {
  return Keyboard.isVisible() ? Keyboard.metrics() : undefined;
}

/** The frame of the system keyboard, or undefined while it is closed. */
export function useKeyboardMetrics(): KeyboardMetrics | undefined {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardMetrics);
}
