import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Confetti } from '@/components/Confetti';
import { MilestoneBadge } from '@/components/MilestoneBadge';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SHADOW, SIZE, SPACE } from '@/constants/theme';
import { endCelebration, useCelebratedKeys } from '@/context/milestones-store';
import { useTabBarOffset } from '@/hooks/useBottomInset';
import { useHaptics } from '@/hooks/useHaptics';
import { RISE_IN, useEntrance } from '@/hooks/useMotion';
import { themedStyles } from '@/hooks/useTheme';

const DISPLAY_DURATION_MS = 5000;

/** An overlay that passes every touch through to the screen below. */
export function MilestoneCelebration() {
  const { t } = useTranslation();
  const styles = useStyles();
  const entrance = useEntrance(RISE_IN);
  const playFeedback = useHaptics();
  const paddingBottom = useTabBarOffset() + SIZE.tabBar + SPACE.md;
  const keys = useCelebratedKeys();
  const highestKey = keys.at(-1);
  const title = t('milestones.celebration', { count: keys.length });

  const announceCelebration = useEffectEvent(() => {
    playFeedback('success');
    AccessibilityInfo.announceForAccessibility(title);
  });

  useEffect(() => {
    if (!highestKey) return;
    announceCelebration();
    const timer = setTimeout(endCelebration, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highestKey]);

  if (!highestKey) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { paddingBottom }]}>
      <Animated.View
        key={highestKey}
        role="status"
        style={[layout.row, styles.card, entrance]}
        testID="celebration"
      >
        <MilestoneBadge milestoneKey={highestKey} size={48} />
        <View style={styles.texts}>
          <Text variant="eyebrow" color="muted">
            {title}
          </Text>
          <Text variant="title">{t(`milestones.names.${highestKey}`)}</Text>
        </View>
        <Confetti />
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '100%',
    padding: SPACE.md,
    paddingRight: SPACE.xl,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  texts: { flexShrink: 1 },
}));
