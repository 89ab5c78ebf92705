import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** For screens framed by `Sheet`. A contained modal stays under the root view's toasts on iOS. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 150,
  contentStyle: { backgroundColor: 'transparent' },
};
