import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MASK } from '@/constants/mask';
import { RADIUS, SPACE } from '@/constants/theme';
import { blursByDefault, revealBriefly } from '@/context/blur-store';
import { settingsStore } from '@/context/settings-store';
import { useIsHidden } from '@/hooks/useIsHidden';
import { useTheme } from '@/hooks/useTheme';

import { Text, type TextProps } from './ui/Text';

export type PrivateProps = Pick<TextProps, 'variant' | 'color' | 'centered' | 'testID'> & {
  children: ReactNode;
};

/** Anything from which pay can be worked out. While hidden it is replaced, not covered. */
export function Private({ children, ...mask }: PrivateProps) {
  return useIsHidden() ? <Mask {...mask} /> : children;
}

function Mask({ variant, color, centered, testID }: Omit<PrivateProps, 'children'>) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const canReveal = useStore(settingsStore, blursByDefault);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.hidden')}
      testID={testID}
      style={[styles.mask, centered && styles.centered]}
    >
      <Text variant={variant} color={color} numberOfLines={1} style={styles.dots}>
        {MASK}
      </Text>
      <BlurView
        intensity={variant === 'hero' ? 20 : 6}
        tint={scheme}
        style={StyleSheet.absoluteFill}
      />
      {/* A shortcut for thumbs. Screen readers and keyboards use the eye button. */}
      {canReveal && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={revealBriefly}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mask: {
    overflow: 'hidden',
    marginEnd: 'auto',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.round,
  },
  centered: { marginStart: 'auto' },
  dots: { letterSpacing: 3 },
});
