import { makeStyles } from '@rneui/themed';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_RADIUS, GAP } from '../styles/metrics';
import { RowSeparator } from './ListRow';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card of rows with a hairline between them. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.rowCard}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <>
          {rowIndex > 0 && <RowSeparator />}
          {row}
        </>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: GAP,
    padding: 14,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rowCard: { gap: 0, paddingVertical: 0 },
}));
