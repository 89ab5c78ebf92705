import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/buttons/Touchable';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { formatExactAmount, formatExactRupees, formatReading } from '../../domain/numberFormat';
import type { ChartCell, RateChart } from '../../domain/rateChart';
import { joinDetails } from '../../i18n/formatters';
import { CONTROL_RADIUS, TOUCH_TARGET_SIZE } from '../../styles/metrics';
import { describeChartCell, getColumnReadingLabel } from './chartText';

export const FAT_COLUMN_WIDTH = 56;

type RowProps = { chart: RateChart; columnIndexes: number[] };

/** Hidden from screen readers, because each cell's label has its readings. */
export function ChartHeaderRow({ chart, columnIndexes }: RowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.headerRow}>
      <View style={[styles.cell, styles.fatColumn]}>
        <AppText adjustsFontSizeToFit numberOfLines={1} variant="label" color="onHero">
          {t('ledger.readings.fatTenths')}
        </AppText>
      </View>
      {columnIndexes.map(columnIndex => (
        <View key={columnIndex} style={[styles.cell, styles.rateColumn]}>
          {chart.axes === 'fat' ? (
            <AppText variant="label" color="onHero">
              {t('rateCharts.rateLabel')}
            </AppText>
          ) : (
            <>
              <AppText variant="tag" color="heroCaption">
                {getColumnReadingLabel(t, chart)}
              </AppText>
              <Figure value={formatReading(chart.columnStepsTenths[columnIndex])} color="onHero" />
            </>
          )}
        </View>
      ))}
    </View>
  );
}

type CellProps = {
  chart: RateChart;
  cell: ChartCell;
  isIrregular: boolean;
  onPress?: (cell: ChartCell) => void;
};

function RateCell({ chart, cell, isIrregular, onPress }: CellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const ratePaise = chart.ratesPaise[cell.rowIndex][cell.columnIndex];
  const frameProps = {
    accessible: true,
    'aria-label': joinDetails(
      describeChartCell(t, chart, cell),
      ratePaise === null ? t('rateCharts.blankCell') : formatExactRupees(ratePaise),
      isIrregular && t('rateCharts.irregular.label'),
    ),
    style: [styles.cell, styles.rateColumn, styles.rateCell, isIrregular && styles.irregularCell],
    testID: `cell-${cell.rowIndex}-${cell.columnIndex}`,
  };
  const content = (
    <>
      <Figure
        value={ratePaise === null ? '–' : formatExactAmount(ratePaise)}
        color={isIrregular ? 'warning' : 'text'}
      />
      {isIrregular && (
        <View style={styles.irregularMark}>
          <Icon name="alert" size={12} color="warning" />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable {...frameProps} onPress={() => onPress(cell)}>
      {content}
    </Touchable>
  ) : (
    <View {...frameProps} role="group">
      {content}
    </View>
  );
}

type RateRowProps = RowProps & {
  rowIndex: number;
  irregularCells: ChartCell[];
  onPressCell?: (cell: ChartCell) => void;
};

export function ChartRateRow({
  chart,
  columnIndexes,
  rowIndex,
  irregularCells,
  onPressCell,
}: RateRowProps): ReactNode {
  const styles = useStyles();
  const irregularColumnIndexes = irregularCells
    .filter(cell => cell.rowIndex === rowIndex)
    .map(cell => cell.columnIndex);
  return (
    <View style={styles.rateRow}>
      <View aria-hidden style={[styles.cell, styles.fatColumn, styles.fatCell]}>
        <Figure value={formatReading(chart.fatStepsTenths[rowIndex])} color="primary" />
      </View>
      {columnIndexes.map(columnIndex => (
        <RateCell
          key={columnIndex}
          chart={chart}
          cell={{ rowIndex, columnIndex }}
          isIrregular={irregularColumnIndexes.includes(columnIndex)}
          onPress={onPressCell}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  headerRow: {
    flexDirection: 'row',
    borderTopLeftRadius: CONTROL_RADIUS,
    borderTopRightRadius: CONTROL_RADIUS,
    backgroundColor: colors.hero,
  },
  rateRow: { flexDirection: 'row', backgroundColor: colors.surface },
  cell: { alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  fatColumn: { width: FAT_COLUMN_WIDTH },
  rateColumn: { flex: 1 },
  fatCell: { backgroundColor: colors.primarySoft },
  rateCell: { borderRightWidth: 1, borderColor: colors.border },
  irregularCell: { backgroundColor: colors.warningSoft },
  irregularMark: { position: 'absolute', top: 2, right: 3 },
}));
