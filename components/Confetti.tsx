import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { useEntrance } from '@/hooks/useMotion';
import { useTheme } from '@/hooks/useTheme';
import { createRange } from '@/rules/numbers';

const PARTICLE_COUNT = 24;
const COLORS = ['brand', 'mint', 'gold', 'pink', 'violet'] as const;

const PARTICLES = createRange(0, PARTICLE_COUNT - 1).map((index) => {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = 90 + (index % 4) * 20;
  const x = Math.round(Math.cos(angle) * distance);
  const y = Math.round(Math.sin(angle) * distance * 0.7);
  const keyframes: CSSAnimationKeyframes = {
    '0%': { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: '0deg' }] },
    '40%': {
      opacity: 1,
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${index * 20}deg` }],
    },
    '100%': {
      opacity: 0,
      transform: [{ translateX: x }, { translateY: y + 70 }, { rotate: `${index * 35}deg` }],
    },
  };
  return { keyframes, color: COLORS[index % COLORS.length] ?? 'brand' };
});

/** One burst from the centre of the parent view, played on mount. */
export function Confetti() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]} testID="confetti">
      {PARTICLES.map((particle, index) => (
        <Particle key={index} {...particle} />
      ))}
    </View>
  );
}

function Particle({ keyframes, color }: (typeof PARTICLES)[number]) {
  const animation = useEntrance(keyframes, 1800);
  return (
    <Animated.View style={[styles.particle, { backgroundColor: useTheme()[color] }, animation]} />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 7, height: 12, borderRadius: 2, opacity: 0 },
});
