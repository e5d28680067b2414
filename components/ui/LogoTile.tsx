import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationKeyframes } from 'react-native-reanimated';

import { DURATION, RADIUS, SHADOW, SIZE } from '@/constants/theme';
import { useEntrance } from '@/hooks/useMotion';
import { useTheme } from '@/hooks/useTheme';

type LogoTileProps = {
  size?: number;
  /** The brand's blue unless given. */
  color?: string;
  /** Paytide's glyph unless given. */
  children?: ReactNode;
};

const SPRING_IN: CSSAnimationKeyframes = {
  '0%': { opacity: 0, transform: [{ scale: 0.4 }] },
  '60%': { opacity: 1, transform: [{ scale: 1.08 }] },
  '100%': { opacity: 1, transform: [{ scale: 1 }] },
};

/** The tilted tile alone. */
export function LogoMark({ size = SIZE.logo, color, children }: LogoTileProps) {
  const { brand } = useTheme();
  const square = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={[
        styles.centre,
        styles.tile,
        square,
        size > SIZE.disc && styles.raised,
        { borderRadius: size * 0.325, backgroundColor: color ?? brand },
      ]}
    >
      {children ?? <Image source={require('../../assets/glyph.png')} style={square} />}
    </View>
  );
}

/** The tile in its halo, springing in. */
export function LogoTile({ size = SIZE.logo, color, children }: LogoTileProps) {
  const { brand } = useTheme();
  const entrance = useEntrance(SPRING_IN, DURATION.reveal);
  return (
    <Animated.View
      style={[styles.centre, styles.frame, { width: size * 1.36, height: size * 1.36 }, entrance]}
    >
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: color ?? brand }]} />
      <LogoMark size={size} color={color}>
        {children}
      </LogoMark>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  frame: { alignSelf: 'center' },
  halo: { opacity: 0.3, borderRadius: RADIUS.round },
  tile: { transform: [{ rotate: '-10deg' }] },
  raised: { boxShadow: SHADOW.floating },
});
