import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TYPE } from '@/constants/theme';

import { Text, type TextProps } from './Text';

type FittedTextProps = Omit<TextProps, 'children'> & { children: string };

/** A safe upper estimate of a figure's width, in units of its font size. */
export function widthInEms(figure: string): number {
  let width = 0;
  for (const character of figure) {
    if (/[\s.,'’:]/.test(character)) width += 0.3;
    else width += /[\da-z]/.test(character) ? 0.64 : 0.82;
  }
  return width;
}

/** A figure on one line, shrunk to the room that it has. Browsers lack adjustsFontSizeToFit. */
export function FittedText({ variant = 'body', style, children, ...props }: FittedTextProps) {
  const [room, setRoom] = useState(0);
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = TYPE[variant];
  const scale = Math.min(fontScale, room ? room / widthInEms(children) / fontSize : 1);
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      <Text
        variant={variant}
        allowFontScaling={false}
        numberOfLines={1}
        centered
        style={[
          styles.figure,
          { fontSize: fontSize * scale, lineHeight: lineHeight * Math.max(scale, 1) },
          style,
        ]}
        {...props}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignSelf: 'stretch' },
  figure: { fontVariant: ['tabular-nums'] },
});
