import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { DURATION } from '@/constants/theme';
import { FADE_IN, useEntrance, useTransition } from '@/hooks/useMotion';
import type { Overlay } from '@/hooks/useOverlay';
import { themedStyles } from '@/hooks/useTheme';

type BackdropProps = {
  overlay: Overlay;
  label: string;
  onDismiss: () => void;
  children: ReactNode;
};

// react-native-web removes `role` from a covered modal but leaves its other ARIA attributes.
const DIALOG_ROLE: object = { accessibilityRole: 'dialog' };

/** The dimmed modal layer under a sheet or dialog. */
export function Backdrop({ overlay, label, onDismiss, children }: BackdropProps) {
  const styles = useStyles();
  const entrance = useEntrance(FADE_IN, DURATION.leave);
  const fade = useTransition('opacity', DURATION.leave);
  return (
    <Modal
      aria-label={label}
      {...(Platform.OS === 'web' && DIALOG_ROLE)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={overlay.phase !== 'hidden'}
      onRequestClose={onDismiss}
      onDismiss={overlay.finish}
    >
      <Animated.View
        style={[styles.layer, entrance, fade, overlay.phase !== 'open' && styles.leaving]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </Animated.View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    opacity: 1,
    backgroundColor: colors.backdrop,
  },
  leaving: { opacity: 0, pointerEvents: 'box-only' },
}));
