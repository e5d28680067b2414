import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type TextProps = NativeTextProps & {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
};

const LARGEST_SCALE = 2;
const LARGEST_HEADLINE_SCALE = 1.3;

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: TextProps) {
  const colors = useTheme();
  const isHeadline = TYPE[variant].fontSize >= TYPE.heading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadline ? LARGEST_HEADLINE_SCALE : LARGEST_SCALE}
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } });
