import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONES } from '../styles/colors';
import { useColors } from '../styles/theme';
import { AppText } from './AppText';

export function StatusTag({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundColor = useColors()[TONES[tone].background];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <AppText variant="tag" color={TONES[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, borderRadius: 8, paddingHorizontal: 8, paddingVertical: 2 },
});
