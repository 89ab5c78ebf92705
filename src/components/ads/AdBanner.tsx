import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/accountQueries';
import { useKeyboardMetrics } from '../../hooks/useKeyboardMetrics';
import { usePlatform } from '../../hooks/useServices';

/** The platform's ad slot. Premium owners see none, and nobody does while entering data. */
export function AdBanner(): ReactNode {
  const { AdSlot } = usePlatform();
  const { data: session, isSuccess: isSessionKnown } = useSession();
  // Every form, sheet and keypad is on a screen above this one, which takes the focus.
  const isFocused = useIsFocused();
  const isKeyboardOpen = useKeyboardMetrics() !== undefined;

  const isEnteringData = !isFocused || isKeyboardOpen;
  const isFreePlan = isSessionKnown && !session?.isPremium;
  return isFreePlan && !isEnteringData ? <AdSlot /> : null;
}
