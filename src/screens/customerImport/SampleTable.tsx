import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';

/** A picture of the first three columns of a spreadsheet. */
export function SampleTable({ rows }: { rows: string[][] }): ReactNode {
  const styles = useStyles();
  const columnStyles = [styles.nameCell, styles.phoneCell, styles.balanceCell];
  return (
    <Card aria-hidden style={styles.table}>
      {rows.map((cells, rowIndex) => {
        const isHeader = rowIndex === 0;
        return (
          <View key={rowIndex} style={isHeader ? styles.headerRow : styles.row}>
            {columnStyles.map((columnStyle, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, columnStyle]}>
                <AppText
                  variant={isHeader ? 'captionStrong' : 'caption'}
                  color={isHeader ? 'moneyIn' : 'text'}
                  allowFontScaling={false}
                  numberOfLines={1}
                >
                  {cells[columnIndex]}
                </AppText>
              </View>
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  headerRow: { flexDirection: 'row', backgroundColor: colors.moneyInSoft },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  cell: { justifyContent: 'center', minHeight: 38, paddingLeft: 10, borderColor: colors.border },
  nameCell: { width: '38%' },
  phoneCell: { width: '37%', borderLeftWidth: 1 },
  balanceCell: { width: '25%', borderLeftWidth: 1 },
}));
