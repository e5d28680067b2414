import { type CellRendererProps, type LayoutChangeEvent, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { DURATION, RADIUS, SHADOW } from '@/constants/theme';
import { useTransition } from '@/hooks/useMotion';
import { themedStyles } from '@/hooks/useTheme';

import { useSortContext } from './SortContext';

/** Follows the pointer if it is the dragged cell, or shifts to make space for that cell. */
export function SortableCell({
  item: id,
  index,
  style,
  children,
  onLayout,
  onFocusCapture,
}: CellRendererProps<string>) {
  const styles = useStyles();
  const transition = useTransition('transform', DURATION.leave);
  const { controller } = useSortContext();
  const isDragged = useStore(controller.store, ({ drag }) => drag?.fromIndex === index);
  const translateY = useStore(controller.store, ({ drag }) => {
    if (!drag) return undefined;
    if (index === drag.fromIndex) return drag.offset;
    if (index > drag.fromIndex && index <= drag.toIndex) return -drag.rowHeight;
    return index < drag.fromIndex && index >= drag.toIndex ? drag.rowHeight : 0;
  });

  function handleLayout(event: LayoutChangeEvent) {
    controller.metrics.setRowHeight(id, event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <View
      onLayout={handleLayout}
      style={[style, isDragged && styles.raised]}
      {...{ onFocusCapture }}
    >
      <Animated.View
        collapsable={false}
        // No transition on drop, when the layout itself moves the cell.
        style={[
          isDragged ? styles.dragged : translateY !== undefined && transition,
          { transform: [{ translateY: translateY ?? 0 }] },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  raised: { zIndex: 1 },
  dragged: {
    borderRadius: RADIUS.row,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
}));
