import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { Private } from '@/components/Private';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { type ColorName, DURATION, FONTS, SPACE, TYPE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsHidden } from '@/hooks/useIsHidden';
import { useEntrance } from '@/hooks/useMotion';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { formatAxisValue } from '@/i18n/statistics-format';
import { getAxisTicks } from '@/rules/chart-scale';
import { shareOf } from '@/rules/numbers';

type Bar = { label: string; axisLabel: string; value: number; valueText: string };

type BarChartProps = {
  title: string;
  bars: readonly Bar[];
  color: ColorName;
  initialIndex: number;
  /** Whether blur mode hides the values and the axis. */
  isPrivate?: boolean;
};

const PLOT_HEIGHT = 132;
const GROW: CSSAnimationKeyframes = { from: { transform: [{ translateY: PLOT_HEIGHT }] } };

export function BarChart({ title, bars, color, initialIndex, isPrivate = false }: BarChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const backgroundColor = useTheme()[color];
  const entrance = useEntrance(GROW, DURATION.reveal);
  const isMasked = useIsHidden() && isPrivate;
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const selectedBar = bars[selectedIndex];

  const maxValue = Math.max(...bars.map(({ value }) => value));
  const ticks = isMasked ? [] : getAxisTicks(maxValue);
  const getHeight = (value: number) => PLOT_HEIGHT * shareOf(value, ticks.at(-1) ?? maxValue);
  const spokenValues = bars
    .filter(({ value }) => value > 0)
    .map(({ label, valueText }) => `${label}: ${valueText}`);
  const valueText = (
    <Text variant="title" testID="chart-value">
      {selectedBar?.valueText}
    </Text>
  );

  return (
    <Card testID="chart">
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      <FigureRow
        label={selectedBar?.label ?? ''}
        value={isPrivate ? <Private variant="title">{valueText}</Private> : valueText}
      />
      <View
        accessible
        role="img"
        aria-label={[title, ...(isMasked ? [t('common.hidden')] : spokenValues)].join('. ')}
        style={styles.chart}
      >
        {ticks.map((tick) => (
          <View
            key={tick}
            style={[
              styles.gridRow,
              { top: PLOT_HEIGHT - getHeight(tick) - TYPE.caption.lineHeight / 2 },
            ]}
          >
            <Text variant="caption" color="muted" allowFontScaling={false} style={styles.tickLabel}>
              {formatAxisValue(tick, format)}
            </Text>
            <View style={styles.gridLine} />
          </View>
        ))}
        <View style={[styles.bars, !isMasked && styles.besideAxis]}>
          {bars.map(({ axisLabel, value }, index) => (
            // A plain responder, not a button: screen readers get every value from the chart's label.
            <View
              key={index}
              onStartShouldSetResponder={() => true}
              onResponderRelease={() => setSelectedIndex(index)}
              style={layout.fill}
              testID="chart-bar"
            >
              <View style={styles.track}>
                <Animated.View
                  style={[
                    styles.bar,
                    {
                      backgroundColor,
                      height: getHeight(value),
                      opacity: index === selectedIndex ? 1 : 0.5,
                    },
                    entrance,
                  ]}
                />
              </View>
              <Text
                variant="caption"
                color={index === selectedIndex ? 'text' : 'muted'}
                centered
                allowFontScaling={false}
                numberOfLines={1}
                style={index === selectedIndex && styles.selectedLabel}
              >
                {axisLabel}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const AXIS_WIDTH = 44;

const useStyles = themedStyles((colors) => ({
  chart: { marginTop: SPACE.sm },
  gridRow: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  tickLabel: { minWidth: AXIS_WIDTH, paddingRight: 6, textAlign: 'right' },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.divider },
  bars: { flexDirection: 'row' },
  besideAxis: { marginLeft: AXIS_WIDTH },
  track: {
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginBottom: 6,
  },
  bar: { width: '66%', borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  selectedLabel: { fontFamily: FONTS.black },
}));
