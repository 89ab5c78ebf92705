import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LitreFigure, MoneyFigure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { sumBy } from '../../domain/arithmetic';
import { formatRupees } from '../../domain/numberFormat';
import { formatLitres, joinDetails } from '../../i18n/formatters';
import type { ColorName } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { ChartPlot, type PlotGroup } from './ChartPlot';

// Centilitres to a litre, and paise to a rupee.
const MINOR_UNIT_COUNT = 100;
const DIMMED_ALPHA_HEX = '59';

export type ChartData = {
  unit: 'centilitres' | 'paise';
  /** What the totals cover while no group is selected. */
  title: string;
  groups: { name: string; axisLabel?: string }[];
  /** `values` has one item for each group. */
  series: { label: string; color: ColorName; values: number[] }[];
};

/** Totals above a bar chart. A tap on a group shows its values in place of the totals. */
export function ChartCard({ chart, testID }: { chart: ChartData; testID: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const isMoney = chart.unit === 'paise';
  const plottedSeries = chart.series.filter(({ values }) => values.some(value => value > 0));

  function formatValue(value: number): string {
    return isMoney ? formatRupees(value) : formatLitres(t, value);
  }

  function getBarColor(color: ColorName, groupIndex: number): string {
    const isDimmed = selectedIndex !== null && selectedIndex !== groupIndex;
    return isDimmed ? colors[color] + DIMMED_ALPHA_HEX : colors[color];
  }

  const plotGroups: PlotGroup[] = chart.groups.map(({ name, axisLabel }, groupIndex) => ({
    axisLabel,
    description: joinDetails(
      name,
      ...plottedSeries.map(({ label, values }) => `${label} ${formatValue(values[groupIndex])}`),
    ),
    bars: plottedSeries.map(({ color, values }) => ({
      value: values[groupIndex] / MINOR_UNIT_COUNT,
      color: getBarColor(color, groupIndex),
    })),
  }));

  return (
    <Card testID={testID}>
      <View style={styles.titleRow}>
        <AppText variant="captionStrong" color={selectedIndex === null ? 'muted' : 'primary'}>
          {selectedIndex === null ? chart.title : chart.groups[selectedIndex].name}
        </AppText>
        {plottedSeries.length > 0 && (
          <AppText variant="caption" color="muted">
            {t('reports.chartHint')}
          </AppText>
        )}
      </View>
      <View style={styles.totals}>
        {chart.series.map(({ label, color, values }) => {
          const total =
            selectedIndex === null ? sumBy(values, value => value) : values[selectedIndex];
          return (
            <View key={label} accessible style={styles.total}>
              {isMoney ? (
                <MoneyFigure paise={total} size="medium" />
              ) : (
                <LitreFigure centilitres={total} size="medium" />
              )}
              <View style={styles.legend}>
                <Icon name="circle" size={11} color={color} />
                <AppText variant="caption" color="muted">
                  {label}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
      {plottedSeries.length > 0 && (
        <ChartPlot
          groups={plotGroups}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          testID={testID}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    marginBottom: -4,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  total: { minWidth: '50%', maxWidth: '100%' },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
