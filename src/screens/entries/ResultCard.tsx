import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '../../styles/colors';
import { CARD_RADIUS, GAP, SCREEN_MARGIN } from '../../styles/metrics';
import { useColors } from '../../styles/theme';

/** The outcome of a form. Rendered after `ScrollContent`, it stays above the keypad. */
export function ResultCard({ tone, children }: PropsWithChildren<{ tone: Tone }>): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
  return <View style={[styles.card, { backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: 4,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
  },
});
