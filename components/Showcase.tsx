import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION, SPACE } from '@/constants/theme';
import { RISE_IN, useEntrance } from '@/hooks/useMotion';

import { LogoTile } from './ui/LogoTile';
import { Panel } from './ui/Panel';
import { Text } from './ui/Text';
import { Wash } from './ui/Wash';

type ShowcaseProps = {
  title: string;
  tagline: string;
  /** Drawn on the tile in place of Paytide's glyph. */
  emblem?: ReactNode;
  children: ReactNode;
};

/** The logo and a wordmark on the wash, over a panel that rises with the actions. */
export function Showcase({ title, tagline, emblem, children }: ShowcaseProps) {
  const rise = useEntrance(RISE_IN, DURATION.reveal);
  const { top } = useSafeAreaInsets();
  return (
    <Wash>
      <ScrollView bounces={false} style={{ marginTop: top }} contentContainerStyle={styles.page}>
        <View style={styles.brand}>
          <LogoTile>{emblem}</LogoTile>
          <Animated.View style={rise}>
            <Text role="heading" variant="wordmark" centered>
              {title}
            </Text>
            <Text color="muted" centered>
              {tagline}
            </Text>
          </Animated.View>
        </View>
        <Panel riseTime={DURATION.reveal} style={styles.panel}>
          {children}
        </Panel>
      </ScrollView>
    </Wash>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, overflow: 'hidden' },
  brand: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.xxxl,
  },
  panel: { gap: SPACE.md, paddingHorizontal: SPACE.xxl },
});
