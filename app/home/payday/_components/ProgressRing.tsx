import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { DURATION, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type ProgressRingProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
  children: ReactNode;
};

const DIAMETER = 224;
const STROKE_WIDTH = 14;
const RING_RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ label, progress, children }: ProgressRingProps) {
  const colors = useTheme();
  const dashOffset = useSharedValue(CIRCUMFERENCE);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  // Rounded to whole points, so that a minute's invisible progress starts no animation.
  const targetOffset = Math.round(CIRCUMFERENCE * (1 - progress));

  useEffect(() => {
    dashOffset.set(
      withTiming(targetOffset, { duration: DURATION.reveal, easing: Easing.out(Easing.cubic) }),
    );
  }, [dashOffset, targetOffset]);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={[StyleSheet.absoluteFill, styles.ring]}
      >
        <Svg width={DIAMETER} height={DIAMETER}>
          <Defs>
            <LinearGradient id="ringGradient" x1="1" y1="1" x2="0" y2="0">
              <Stop offset="0.15" stopColor={colors.brand} />
              <Stop offset="0.85" stopColor={colors.mint} />
            </LinearGradient>
          </Defs>
          <Circle {...CIRCLE} stroke={colors.track} />
          <AnimatedCircle
            {...CIRCLE}
            stroke="url(#ringGradient)"
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: DIAMETER,
    height: DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xxl,
  },
  ring: { transform: [{ rotate: '-90deg' }] },
});
