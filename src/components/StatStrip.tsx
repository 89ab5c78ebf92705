import { makeStyles } from '@rneui/themed';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { splitIntoChunks } from '../domain/collections';
import type { Tone } from '../styles/colors';
import { CONTROL_RADIUS, GAP } from '../styles/metrics';
import { AppText } from './AppText';
import { IconBadge } from './Badges';
import { Card } from './Card';
import type { IconName } from './Icon';

const MIN_LARGE_BADGE_WINDOW_WIDTH = 360;

type StatProps = PropsWithChildren<{ label: string }>;

/** A band of `Stat`s side by side, which wrap when they do not fit. */
export function StatStrip({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.strip}>{children}</View>;
}

/** `Stat`s that move to the next line together. */
export function StatGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const statCount = Children.count(children);
  return statCount > 0 && <View style={[styles.group, { flexGrow: statCount }]}>{children}</View>;
}

/** A figure, passed as `children`, centred over its label. */
export function Stat({ label, children }: StatProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.stat}>
      {children}
      <AppText variant="caption" color="muted" align="center">
        {label}
      </AppText>
    </View>
  );
}

/** A card of `IconStat`s in two columns. A pair that does not fit is stacked. */
export function StatGrid({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const statPairs = splitIntoChunks(Children.toArray(children), 2);
  // Yoga resolves a percentage `minWidth` without its row's padding, so the row has none.
  return (
    <Card>
      {statPairs.map((statPair, rowIndex) => (
        <View key={rowIndex} style={styles.grid}>
          {statPair}
        </View>
      ))}
    </Card>
  );
}

export function IconStat({
  icon,
  tone,
  label,
  children,
}: StatProps & { icon: IconName; tone: Tone }): ReactNode {
  const styles = useStyles();
  const isNarrowWindow = useWindowDimensions().width < MIN_LARGE_BADGE_WINDOW_WIDTH;
  return (
    <View accessible style={styles.iconStat}>
      <IconBadge icon={icon} tone={tone} size={isNarrowWindow ? 28 : 36} />
      <View style={styles.iconStatText}>
        {children}
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 8,
    padding: 10,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.field,
  },
  // Stats must not grow: Yoga would then give their group the whole width.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 8,
    maxWidth: '100%',
  },
  stat: { alignItems: 'center', maxWidth: '100%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP },
  iconStat: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minWidth: '50%',
    maxWidth: '100%',
  },
  iconStatText: { flexShrink: 1, paddingRight: 2 },
}));
