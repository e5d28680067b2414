import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { formatEntryTitle } from '@/i18n/value-format';

import type { BoardController } from './board-controller';

type DragPreviewProps = { controller: BoardController };

const PREVIEW_WIDTH = 180;

/** Follows the pointer above the columns, which would clip the dragged card itself. */
export function DragPreview({ controller }: DragPreviewProps) {
  const drag = useStore(controller.store, (state) => state.drag);
  const [origin, setOrigin] = useState<{ x: number; y: number }>();
  const measureOrigin = useCallback(
    (view: View | null) => view?.measureInWindow((x, y) => setOrigin({ x, y })),
    [],
  );
  if (!drag) return null;
  return (
    <View
      ref={measureOrigin}
      collapsable={false}
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {origin && (
        <Card
          style={[
            styles.preview,
            {
              transform: [
                { translateX: drag.absoluteX - origin.x },
                { translateY: drag.absoluteY - origin.y },
                { rotate: '-3deg' },
              ],
            },
          ]}
        >
          <Text variant="label" numberOfLines={1}>
            {formatEntryTitle(drag.entry)}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  preview: {
    position: 'absolute',
    top: -SIZE.button,
    left: -PREVIEW_WIDTH / 2,
    width: PREVIEW_WIDTH,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
  },
});
