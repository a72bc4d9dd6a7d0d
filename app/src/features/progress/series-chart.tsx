import type { DisplayUnit } from '@triada/domain/profile/units';
import type { SeriesPoint } from '@triada/domain/progress/series';
import { curveMonotoneX } from 'd3-shape';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { LineChart } from 'react-native-wagmi-charts';
import { useToday } from '../../time/clock';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, useColors } from '../../ui/theme';
import { ChartLabels } from './chart-labels';
import { buildChartLayout, PLOT_GUTTER, PLOT_HEIGHT } from './chart-layout';

/** The chart library draws nothing in this much of its height, which it reserves for its own labels. */
const LIBRARY_LABEL_HEIGHT = 40;
const DATE_AXIS_HEIGHT = 24;
/** The screen's padding, and a card's padding and border. Computed rather than measured, which saves a render. */
const HORIZONTAL_INSET = SCREEN_PADDING + 17;
/** A swipe that starts sooner scrolls the screen instead. */
const CURSOR_DELAY_MS = 120;

interface SeriesChartProps {
  /** Must not be empty. */
  points: SeriesPoint[];
  unit: DisplayUnit;
  label: string;
  selectedPoint: SeriesPoint | undefined;
  onCursorIndexChange: (index: number) => void;
  onCursorActiveChange: (isActive: boolean) => void;
}

/** Draws the readings as dots and the trend as a line, at the width of a card. */
export function SeriesChart({ points, unit, label, selectedPoint, ...props }: SeriesChartProps): ReactNode {
  const colors = useColors();
  const today = useToday();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * HORIZONTAL_INSET;
  const layout = useMemo(() => buildChartLayout(points, unit, today, width), [points, unit, today, width]);
  const { plotWidth, valueAxis, getX, getY } = layout;

  const gridPath = valueAxis.ticks.map((value) => `M0 ${getY(value)}H${plotWidth}`).join('');
  // One path of very short segments with round caps is far cheaper than a native view per dot.
  const dotsPath = points
    .map((point) => `M${getX(point.epochDay)} ${getY(point.value / unit.metricFactor)}h0.01`)
    .join('');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width={plotWidth} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={gridPath} stroke={colors.line} />
        <Path d={dotsPath} stroke={colors.muted} strokeOpacity={0.75} strokeWidth={5} strokeLinecap="round" />
      </Svg>
      <ChartLabels layout={layout} />
      <LineChart.Provider
        data={layout.trendData}
        xDomain={layout.xDomain}
        yRange={valueAxis}
        onCurrentIndexChange={props.onCursorIndexChange}
      >
        <LineChart
          width={plotWidth}
          height={PLOT_HEIGHT + LIBRARY_LABEL_HEIGHT}
          yGutter={PLOT_GUTTER}
          shape={curveMonotoneX}
          style={styles.plot}
        >
          <LineChart.Path
            // Remounts when the dots move. Otherwise the library morphs the line, which then lags behind them.
            key={dotsPath}
            color={colors.body}
            width={points.length === 1 ? 10 : 3}
            // The library follows the cursor with a 0 ms animation, which can divide by zero.
            animationProps={{ reduceMotion: ReduceMotion.Always }}
            pathProps={{ strokeLinecap: 'round' }}
          />
          <LineChart.Cursor
            type="line"
            snapToPoint
            minDurationMs={CURSOR_DELAY_MS}
            onActivated={() => props.onCursorActiveChange(true)}
            onEnded={() => props.onCursorActiveChange(false)}
          >
            {selectedPoint && (
              <Svg width={plotWidth} height={PLOT_HEIGHT}>
                <Path d={`M${getX(selectedPoint.epochDay)} 0V${PLOT_HEIGHT}`} stroke={colors.muted} />
                <Circle
                  cx={getX(selectedPoint.epochDay)}
                  cy={getY(selectedPoint.value / unit.metricFactor)}
                  r={6}
                  fill={colors.ink}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              </Svg>
            )}
          </LineChart.Cursor>
        </LineChart>
      </LineChart.Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + DATE_AXIS_HEIGHT },
  plot: { height: PLOT_HEIGHT, overflow: 'hidden' },
});
