import { makeStyles } from '@rneui/themed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatAxisValue, getAxisMaximum } from './chartScale';
import { GroupedBars, PLOT_HEIGHT } from './GroupedBars';

const AXIS_LABEL_HEIGHT = 20;
const GROUP_LABEL_WIDTH = 56;

export type PlotGroup = {
  bars: { value: number; color: string }[];
  /** Left out where labels would overlap. */
  axisLabel?: string;
  /** The group's name and values, for screen readers. */
  description: string;
};

type Props = {
  groups: PlotGroup[];
  selectedIndex: number | null;
  onSelect: (groupIndex: number | null) => void;
  testID: string;
};

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="muted" align="center" allowFontScaling={false}>
      {text}
    </AppText>
  );
}

/** Axes and bars, under one tap target per group that is as high as the plot. */
export function ChartPlot({ groups, selectedIndex, onSelect, testID }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(0);
  const barGroups = groups.map(group => group.bars);
  const axisMaximum = getAxisMaximum(Math.max(...barGroups.flat().map(bar => bar.value)));

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.valueAxis}>
        {[axisMaximum, axisMaximum / 2, 0].map(value => (
          <AxisLabel key={value} text={formatAxisValue(t, value)} />
        ))}
      </View>
      <View style={styles.plot} onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
        <View style={styles.gridLines} />
        <View style={styles.groups}>
          {groups.map(({ description, axisLabel }, groupIndex) => {
            const isSelected = groupIndex === selectedIndex;
            return (
              <Pressable
                key={groupIndex}
                role="button"
                aria-label={description}
                onPress={() => onSelect(isSelected ? null : groupIndex)}
                style={[styles.group, isSelected && styles.selectedGroup]}
                testID={`${testID}-bar-${groupIndex}`}
              >
                {axisLabel ? (
                  <View style={styles.groupLabel}>
                    <AxisLabel text={axisLabel} />
                  </View>
                ) : null}
              </Pressable>
            );
          })}
        </View>
        <View aria-hidden pointerEvents="none" style={styles.bars}>
          {plotWidth > 0 && (
            <GroupedBars groups={barGroups} axisMaximum={axisMaximum} width={plotWidth} />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 8, paddingBottom: AXIS_LABEL_HEIGHT / 2 },
  valueAxis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
  },
  plot: {
    flex: 1,
    height: PLOT_HEIGHT,
    marginTop: AXIS_LABEL_HEIGHT / 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  gridLines: {
    height: PLOT_HEIGHT / 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.field,
  },
  groups: { position: 'absolute', inset: 0, flexDirection: 'row' },
  group: { flex: 1, alignItems: 'center', borderRadius: 4 },
  selectedGroup: { backgroundColor: colors.border },
  groupLabel: { position: 'absolute', top: PLOT_HEIGHT + 2, width: GROUP_LABEL_WIDTH },
  bars: { position: 'absolute', inset: 0, overflow: 'hidden' },
}));
