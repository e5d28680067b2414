import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useTransition } from '@/hooks/useMotion';

type RollingGlyphProps = {
  glyph: string;
  size: number;
  /** The size of the largest glyphs in the line, whose baseline this one shares. */
  lineSize: number;
};

const WHEEL = '0\n1\n2\n3\n4\n5\n6\n7\n8\n9';
const LINE_HEIGHT = 1.2;
const DESCENT = 0.25;

// Android rounds each line up to whole pixels, which would add up along the wheel.
const heightOf = (size: number) => PixelRatio.roundToNearestPixel(size * LINE_HEIGHT) - 0.001;

const Face = memo(function Face({ text, size }: { text: string; size: number }) {
  return (
    <Text
      variant="hero"
      color="brand"
      allowFontScaling={false}
      style={[styles.face, { fontSize: size, lineHeight: heightOf(size) }]}
    >
      {text}
    </Text>
  );
});

/** A digit is a wheel of all ten behind a window, so a change moves one transform and no text. */
export const RollingGlyph = memo(function RollingGlyph({
  glyph,
  size,
  lineSize,
}: RollingGlyphProps) {
  const roll = useTransition('transform');
  if (!/\d/.test(glyph)) return <Face text={glyph} size={size} />;
  const height = heightOf(size);
  return (
    <View style={[styles.window, { height, marginBottom: (lineSize - size) * DESCENT }]}>
      <Animated.View
        style={[
          roll,
          { height: height * 11, transform: [{ translateY: -height * Number(glyph) }] },
        ]}
      >
        <Face text={WHEEL} size={size} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  face: { fontVariant: ['tabular-nums'], userSelect: 'none' },
});
