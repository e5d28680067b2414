import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { layout } from './layout';

type WashProps = { children?: ReactNode };

// Fading to plain `transparent` would pass through grey on iOS.
const fadeOut = (color: string) => [color, `${color.slice(0, 7)}00`] as const;

export function Wash({ children }: WashProps) {
  const colors = useTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colors.canvas }]}>
      <LinearGradient
        colors={fadeOut(colors.washBlue)}
        start={[0.1, 0]}
        end={[0.9, 0.7]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={fadeOut(colors.washGreen)}
        start={[0, 1]}
        end={[0.8, 0.3]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
