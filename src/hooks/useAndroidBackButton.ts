import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBackPress` is not null, it runs in place of the back button's navigation. */
export function useAndroidBackButton(onBackPress: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBackPress) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [onBackPress]);
}
