import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryAxis, VictoryBar, VictoryChart } from 'victory-native';
import { TEXT_VARIANTS, useTheme } from '../../theme';
import { getBarLayout, type BarLayout, type BarSeries } from './barLayout';

const HEIGHT = 160;
const MAX_CORNER_RADIUS = 6;
const DIMMED_OPACITY = 0.35;

interface BarPlotProps extends BarSeries {
  layout: BarLayout;
  /** The other bars are dimmed while one is selected. */
  selectedIndex: number | null;
}

interface BarChartProps extends Omit<BarPlotProps, 'layout'> {
  /** What a screen reader says in place of the chart. */
  label: string;
  onSelect: (index: number) => void;
}

/** Draws into its own `Svg`, because Victory's container claims the drags that should scroll. */
function BarPlot({ bars, formatTick, layout, selectedIndex }: BarPlotProps): ReactNode {
  const { colors } = useTheme();
  const { width, padding, barWidth, ticks, labelledIndexes } = layout;
  // Victory can compute a NaN path for the rounded corners of a bar with no height.
  const points = bars.flatMap(({ value }, index) => (value === 0 ? [] : { x: index, y: value }));
  const { fontFamily, fontSize } = TEXT_VARIANTS.metadata;
  const axisStyle = {
    axis: { stroke: 'none' },
    tickLabels: { fontFamily, fontSize, fill: colors.textMuted, padding: 6, letterSpacing: 0 },
  };
  return (
    <Svg aria-hidden width={width} height={HEIGHT} style={styles.plot}>
      <VictoryChart
        standalone={false}
        width={width}
        height={HEIGHT}
        padding={padding}
        domain={{ x: [-0.5, bars.length - 0.5], y: [Math.min(...ticks), Math.max(...ticks)] }}
      >
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          offsetX={padding.left}
          tickValues={ticks}
          tickFormat={(value: number) => formatTick(value)}
          style={{ ...axisStyle, grid: { stroke: colors.border } }}
        />
        <VictoryAxis
          crossAxis={false}
          orientation="bottom"
          offsetY={padding.bottom}
          tickValues={labelledIndexes}
          tickFormat={(index: number) => bars[index]?.axisLabel ?? ''}
          style={axisStyle}
        />
        <VictoryBar
          data={points}
          barWidth={barWidth}
          cornerRadius={{ top: Math.min(barWidth / 3, MAX_CORNER_RADIUS) }}
          style={{
            data: {
              fill: ({ datum }) => (datum.y < 0 ? colors.danger : colors.primary),
              opacity: ({ datum }) =>
                selectedIndex === null || selectedIndex === datum.x ? 1 : DIMMED_OPACITY,
            },
          }}
        />
      </VictoryChart>
    </Svg>
  );
}

export function BarChart({ label, onSelect, ...plotProps }: BarChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const layout = width > 0 ? getBarLayout(plotProps, width) : null;

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    if (!layout) return;
    const index = Math.floor((nativeEvent.locationX - layout.padding.left) / layout.slotWidth);
    if (plotProps.bars[index]) onSelect(index);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTouchedBar}
      style={styles.chart}
    >
      {layout && <BarPlot {...plotProps} layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT }, plot: { pointerEvents: 'none' } });
