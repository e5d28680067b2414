import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { SLIDE_UP, useEntrance } from '@/hooks/useMotion';
import { themedStyles } from '@/hooks/useTheme';

import { layout } from './layout';

type PanelProps = { riseTime?: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** The opaque surface that rises from the bottom edge, with its handle. */
export function Panel({ riseTime, style, children }: PanelProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  const entrance = useEntrance(SLIDE_UP, riseTime);
  return (
    <Animated.View style={[layout.column, styles.panel, { paddingBottom }, entrance, style]}>
      <View style={styles.handle} />
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.track,
  },
}));
