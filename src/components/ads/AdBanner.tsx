import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

import { useSession } from '../../hooks/accountQueries';
import { usePlatform } from '../../hooks/useServices';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** The platform's ad slot. Premium owners see none, and nobody does while entering data. */
export function AdBanner(): ReactNode {
  const { AdSlot } = usePlatform();
  const { data: session, isSuccess: isSessionKnown } = useSession();
  // Every form, sheet and keypad is on a screen above this one, which takes the focus.
  const isFocused = useIsFocused();
  const isKeyboardOpen = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());

  const isEnteringData = !isFocused || isKeyboardOpen;
  const isFreePlan = isSessionKnown && !session?.isPremium;
  return isFreePlan && !isEnteringData ? <AdSlot /> : null;
}
