import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useIsRtl } from '../../hooks/useLanguage';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import AppText from '../AppText';
import { formatTick, listTicks } from './ticks';

const PLOT_HEIGHT = 132;
// Arabic spells out the unit of a tick.
const AXIS_WIDTHS = { en: 46, ar: 64 };
const MAX_BAR_WIDTH = 36;
const BAR_GAP = 2;
const MIN_LABEL_WIDTH = 42;

/**
 * Grouped bars. `series` is `[{ label, color }]`; `groups` is `[{ label, amounts }]` with one decimal
 * string per series. Amounts become floats only to be drawn.
 */
export default function BarChart({ label, series, groups }) {
  const { t, i18n } = useTranslation();
  const axisWidth = AXIS_WIDTHS[i18n.language];
  const isRtl = useIsRtl();
  const [plotWidth, setPlotWidth] = useState(0);
  const ticks = listTicks(groups.flatMap(group => group.amounts.map(Number)));
  const getY = value =>
    ((ticks.at(-1) - value) / (ticks.at(-1) - ticks[0])) * PLOT_HEIGHT;
  const groupWidth = plotWidth / groups.length;
  const barWidth = Math.max(
    1,
    Math.min(MAX_BAR_WIDTH, (groupWidth * 0.72) / series.length - BAR_GAP),
  );
  const labelInterval = Math.ceil(
    MIN_LABEL_WIDTH / (groupWidth || MIN_LABEL_WIDTH),
  );

  function renderBar(amount, groupIndex, seriesIndex) {
    const offset =
      groupWidth * (groupIndex + 0.5) +
      (seriesIndex - series.length / 2) * (barWidth + BAR_GAP) +
      BAR_GAP / 2;
    const [valueY, zeroY] = [getY(Number(amount)), getY(0)];
    return (
      <Rect
        key={`${groupIndex}:${seriesIndex}`}
        x={isRtl ? plotWidth - offset - barWidth : offset}
        y={Math.min(valueY, zeroY)}
        width={barWidth}
        height={Math.abs(valueY - zeroY)}
        rx={Math.min(4, barWidth / 3)}
        fill={series[seriesIndex].color}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View
        style={[styles.plot, { marginStart: axisWidth }]}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={plotWidth} height={PLOT_HEIGHT}>
          {ticks.map(tick => (
            <Line
              key={tick}
              x1={0}
              x2={plotWidth}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.track}
            />
          ))}
          {groups.flatMap((group, groupIndex) =>
            group.amounts.map((amount, seriesIndex) =>
              renderBar(amount, groupIndex, seriesIndex),
            ),
          )}
        </Svg>
        {ticks.map(tick => (
          <AppText
            key={tick}
            variant="small"
            secondary
            maxFontSizeMultiplier={1}
            style={[styles.tick, { top: getY(tick) - 9, start: -axisWidth }]}
          >
            {formatTick(t, tick)}
          </AppText>
        ))}
        {groups.map(
          (group, index) =>
            index % labelInterval === 0 && (
              <AppText
                key={index}
                variant="small"
                secondary
                maxFontSizeMultiplier={1}
                numberOfLines={1}
                style={[
                  styles.groupLabel,
                  {
                    start: groupWidth * (index + 0.5 - labelInterval / 2),
                    width: groupWidth * labelInterval,
                  },
                ]}
              >
                {group.label}
              </AppText>
            ),
        )}
      </View>
      <View style={styles.legend}>
        {series.map(item => (
          <View key={item.label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: item.color }]} />
            <AppText variant="small" secondary>
              {item.label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.sm },
  plot: { height: PLOT_HEIGHT + 26 },
  tick: { position: 'absolute' },
  groupLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT + spacing.xs,
    textAlign: 'center',
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radius.round },
});
