import { openURL } from 'expo-linking';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { layout } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Wash } from '@/components/ui/Wash';
import { LINK_PREFIX } from '@/constants/links';
import { RADIUS, SPACE } from '@/constants/theme';
import { requestNavigation } from '@/context/navigation-store';
import { useWidgetTimeline } from '@/context/widget-store';

type WidgetPreviewProps = { closePanel: (afterClose: () => void) => void };

const WIDGET_HEIGHT = 158;

function followLink(url: string): void {
  if (Platform.OS === 'web') requestNavigation(url.replace(LINK_PREFIX, '/'));
  else void openURL(url);
}

/** Draws the current entry of the published timeline in both widget sizes. */
export function WidgetPreview({ closePanel }: WidgetPreviewProps) {
  const timeline = useWidgetTimeline();
  const [nowInstant] = useState(Date.now);
  const entry = timeline.findLast(({ timestamp }) => timestamp <= nowInstant) ?? timeline[0];

  return (['small', 'medium'] as const).map((size) => (
    <View
      key={size}
      style={[styles.widget, size === 'small' && styles.small]}
      testID={`widget-${size}`}
    >
      <Wash>
        <View style={[layout.fill, layout.pair, styles.panels]}>
          {entry?.[size].map(({ eyebrow, figure, detail, progress, url }) => (
            <Touchable
              key={url}
              onPress={() => closePanel(() => followLink(url))}
              style={[layout.fill, styles.panel]}
            >
              <Text variant="eyebrow" color="muted" centered>
                {eyebrow}
              </Text>
              <View style={styles.center}>
                {figure !== '' && (
                  <FittedText variant="heading" color="link">
                    {figure}
                  </FittedText>
                )}
                <Text variant="caption" color="muted" centered>
                  {detail}
                </Text>
              </View>
              {progress !== undefined && <ProgressBar label={eyebrow} share={progress} />}
            </Touchable>
          ))}
        </View>
      </Wash>
    </View>
  ));
}

const styles = StyleSheet.create({
  widget: { maxWidth: 338, height: WIDGET_HEIGHT, overflow: 'hidden', borderRadius: RADIUS.card },
  small: { width: WIDGET_HEIGHT },
  panels: { padding: SPACE.lg },
  panel: { gap: SPACE.xs },
  center: { flex: 1, justifyContent: 'center' },
});
