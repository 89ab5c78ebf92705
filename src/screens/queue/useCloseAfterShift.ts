import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useClockShift } from '../../hooks/useClockShift';
import { useToday } from '../../hooks/useToday';

/** A queue left open since an earlier shift would record the current shift's milk under that one. */
export function useCloseAfterShift(): void {
  const navigation = useNavigation();
  const today = useToday();
  const clockShift = useClockShift();
  const [opening] = useState({ date: today, shift: clockShift });
  const isShiftOver = opening.date !== today || opening.shift !== clockShift;

  useFocusEffect(
    useCallback(() => {
      if (isShiftOver) {
        navigation.goBack();
      }
    }, [isShiftOver, navigation]),
  );
}
