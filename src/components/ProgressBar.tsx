import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PILL_RADIUS } from '../styles/metrics';
import { useColors } from '../styles/theme';

type Props = {
  /** Read by screen readers. */
  label: string;
  completedCount: number;
  totalCount: number;
  isOnHero?: boolean;
};

export function ProgressBar({ label, completedCount, totalCount, isOnHero }: Props): ReactNode {
  const colors = useColors();
  const percent = totalCount > 0 ? Math.round((100 * completedCount) / totalCount) : 0;
  const trackColor = isOnHero ? colors.heroTint : colors.border;
  const fillColor = isOnHero ? colors.heroAccent : colors.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: PILL_RADIUS, overflow: 'hidden' },
});
