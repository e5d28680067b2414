import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { TabRoutes } from '@/app/_navigation/routes';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { useTabBarOffset } from '@/hooks/useBottomInset';
import { useTransition } from '@/hooks/useMotion';
import { themedStyles } from '@/hooks/useTheme';

const ICONS: Record<keyof TabRoutes, IconName> = {
  live: 'bolt',
  payday: 'event',
  milestones: 'emoji-events',
  databases: 'table-chart',
  projects: 'task-alt',
  settings: 'settings',
};

/** Holds the longest label in any language with room to spare. */
const LABELLED_WIDTH = 96;

/** Where labels do not all fit, the open tab widens and only it is labelled. */
function measure(windowWidth: number, count: number) {
  const margin = windowWidth < SIZE.narrow ? SPACE.sm : SPACE.lg;
  const bar = Math.min(windowWidth, SIZE.column) - 2 * margin;
  const open = Math.max(bar / count, Math.min(LABELLED_WIDTH, bar - SIZE.touch * (count - 1)));
  return { bar, open, closed: (bar - open) / (count - 1) };
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const slide = useTransition('transform');
  const bottom = useTabBarOffset();
  const widths = measure(useWindowDimensions().width, state.routes.length);

  return (
    <View role="tablist" style={[styles.bar, { bottom, width: widths.bar }]}>
      <Animated.View
        style={[
          styles.bubble,
          slide,
          { width: widths.open, transform: [{ translateX: state.index * widths.closed }] },
        ]}
      />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isOpen = index === state.index;
        const color = isOpen ? 'link' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isOpen}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, { width: isOpen ? widths.open : widths.closed }]}
            testID={`tab-${name}`}
          >
            <Icon name={ICONS[name]} color={color} />
            {(isOpen || widths.closed >= LABELLED_WIDTH) && (
              <Text color={color} allowFontScaling={false} numberOfLines={1} style={styles.label}>
                {t(`tabs.${name}`)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    height: SIZE.tabBar,
    flexDirection: 'row',
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `${SHADOW.floating}, 0 0 0 1px ${colors.divider}`,
  },
  bubble: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.pressed,
  },
  tab: { alignItems: 'center', gap: 2 },
  label: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
}));
