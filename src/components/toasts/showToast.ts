import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { i18n } from '../../i18n';
import { describeError } from '../../i18n/errorMessages';

export const UNDO_DURATION_MS = 5000;
const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

function showToast(message: string, options: ToastShowParams): void {
  Toast.show({ text1: message, position: 'bottom', ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

export function showSuccessToast(message: string): void {
  showToast(message, { type: 'success', visibilityTime: SUCCESS_DURATION_MS });
}

/** Shown at the top, where it covers neither the keypad nor Save. */
export function showErrorToast(error: unknown): void {
  showToast(describeError(i18n.t, error), {
    type: 'error',
    position: 'top',
    visibilityTime: ERROR_DURATION_MS,
  });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { type: 'undo', visibilityTime: UNDO_DURATION_MS, props: { onUndo } });
}
