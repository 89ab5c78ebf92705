import { makeStyles } from '@rneui/themed';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GAP, SCREEN_MARGIN, SHEET_RADIUS } from '../styles/metrics';
import { useColors } from '../styles/theme';

/** The deep-blue card with a screen's main figure and action. Use the `onHero` colours inside. */
export function HeroCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { heroWave } = useColors();
  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.waves}>
        <Svg width="100%" height="100%" viewBox="0 0 360 100" preserveAspectRatio="none">
          <Path d="M0 30C60 0 110 50 180 30S290 -15 360 15V100H0Z" fill={heroWave} />
          <Path d="M0 62C70 35 130 80 200 60S300 30 360 52V100H0Z" fill={heroWave} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: GAP,
    padding: SCREEN_MARGIN,
    borderRadius: SHEET_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
  waves: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 96, pointerEvents: 'none' },
}));
