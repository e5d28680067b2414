import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';

import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { hideToast, type Toast as ToastContent } from '@/context/prompt-store';
import { useTabBarOffset } from '@/hooks/useBottomInset';
import { RISE_IN, useEntrance } from '@/hooks/useMotion';
import { themedStyles } from '@/hooks/useTheme';

import { ADD_BUTTON_ROOM } from './AddButton';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

/** Shown by `showToast`, clear of the tab bar, the add button and the keyboard. */
export function Toast({ message, action }: ToastContent) {
  const styles = useStyles();
  const entrance = useEntrance(RISE_IN);
  const bottom = useTabBarOffset() + SIZE.tabBar + ADD_BUTTON_ROOM + SPACE.md;

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function act() {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.dock, { bottom }]}>
      <KeyboardStickyView offset={{ opened: bottom - SIZE.tabBar }} style={layout.column}>
        <Animated.View style={[layout.row, styles.toast, entrance]}>
          <Text
            role="status"
            variant="small"
            numberOfLines={5}
            style={[layout.fill, styles.message]}
          >
            {message}
          </Text>
          {action && <Button variant="link" label={action.label} onPress={act} />}
        </Animated.View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: { position: 'absolute', left: SPACE.lg, right: SPACE.lg },
  toast: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  message: { marginVertical: SPACE.lg },
}));
