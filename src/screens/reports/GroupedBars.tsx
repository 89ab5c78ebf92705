import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

const MAX_BAR_WIDTH = 22;
const BAR_SHARE_OF_GROUP = 0.72;

export const PLOT_HEIGHT = 112;

type Props = {
  /** One list of bars for each group, all of the same length. */
  groups: { value: number; color: string }[][];
  axisMaximum: number;
  width: number;
};

/** Draws only the bars, each group centred in an equal share of `width`. */
export function GroupedBars({ groups, axisMaximum, width }: Props): ReactNode {
  const groupWidth = width / groups.length;
  const barCount = groups[0].length;
  const barWidth = Math.min((groupWidth * BAR_SHARE_OF_GROUP) / barCount, MAX_BAR_WIDTH);
  const groupSpacing = groupWidth - barWidth * barCount;
  // Even an empty bar costs five views, so the days that are still to come are left out.
  const lastFilledIndex = groups.map(group => group.some(bar => bar.value > 0)).lastIndexOf(true);
  const bars = groups.slice(0, lastFilledIndex + 1).flatMap(group =>
    group.map(({ value, color }, barIndex) => ({
      value,
      frontColor: color,
      spacing: barIndex === barCount - 1 ? groupSpacing : 0,
    })),
  );
  return (
    <View style={{ marginLeft: groupSpacing / 2 }} testID="chart-bars">
      <BarChart
        barBorderTopLeftRadius={Math.min(barWidth / 2, 4)}
        barBorderTopRightRadius={Math.min(barWidth / 2, 4)}
        barWidth={barWidth}
        data={bars}
        disablePress
        disableScroll
        endSpacing={0}
        height={PLOT_HEIGHT}
        hideAxesAndRules
        initialSpacing={0}
        maxValue={axisMaximum}
        noOfSections={2}
        width={width}
        xAxisLabelsHeight={0}
        xAxisThickness={0}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
      />
    </View>
  );
}
