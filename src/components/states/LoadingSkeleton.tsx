import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_RADIUS, GAP, PILL_RADIUS, ROW_HEIGHT, SCREEN_MARGIN } from '../../styles/metrics';

type Props = {
  /** The heights of the cards above the rows, to match the screen that is loading. */
  cardHeights?: number[];
  rowCount?: number;
};

export function LoadingSkeleton({ cardHeights = [], rowCount = 6 }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
      testID="loading"
    >
      {cardHeights.map((height, cardIndex) => (
        <View key={cardIndex} style={[styles.card, { height }]} />
      ))}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.shape, styles.avatar]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.titleLine]} />
            <View style={[styles.shape, styles.subtitleLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
  card: { marginBottom: GAP, borderRadius: CARD_RADIUS, backgroundColor: colors.field },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, height: ROW_HEIGHT },
  lines: { flex: 1, gap: 8 },
  shape: { borderRadius: PILL_RADIUS, backgroundColor: colors.field },
  avatar: { width: 44, height: 44 },
  titleLine: { width: '60%', height: 14 },
  subtitleLine: { width: '35%', height: 10 },
}));
