import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Feel } from '@/device/haptics';
import { useHaptics } from '@/hooks/useHaptics';

import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

export type DragPosition = { absoluteX: number; absoluteY: number };

export type DragCallbacks = {
  /** Receives the position of the initial touch. */
  onDragStart: (position: DragPosition) => void;
  onDragMove: (position: DragPosition) => void;
  /** `isDropped` is false if the system cancelled the gesture. */
  onDragEnd: (isDropped: boolean) => void;
};

type DragHandleProps = Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  label: string;
  /** Must be memoized. */
  callbacks: DragCallbacks;
  /** Opens the alternative to dragging. */
  onPress: () => void;
};

// Below the scroll views' touch slop, so that the drag wins over scrolling.
const ACTIVATION_DISTANCE = 4;
// Releasing a drag over the handle also produces a press.
const PRESS_SUPPRESSION_MS = 200;

// The worklets Babel plugin copies the variables that an inline gesture callback captures, so the
// callbacks that share mutable state are methods of this object.
function createDragSession(
  { onDragStart, onDragMove, onDragEnd }: DragCallbacks,
  playFeedback: (feel: Feel) => void,
) {
  let touchPosition: DragPosition | undefined;
  let isDragging = false;
  let endTime = -Infinity;

  return {
    handleTouchDown({ allTouches }: { allTouches: DragPosition[] }) {
      touchPosition = allTouches[0];
    },
    handleStart(position: DragPosition) {
      isDragging = true;
      playFeedback('tick');
      onDragStart(touchPosition ?? position);
      onDragMove(position);
    },
    handleUpdate: onDragMove,
    handleEnd(_event: unknown, isDropped: boolean) {
      if (!isDragging) return;
      isDragging = false;
      endTime = performance.now();
      onDragEnd(isDropped);
    },
    isPressSuppressed: () => isDragging || performance.now() - endTime < PRESS_SUPPRESSION_MS,
  };
}

/** Requires a `GestureHandlerRootView` ancestor. */
export function DragHandle({ label, callbacks, onPress, ...props }: DragHandleProps) {
  const playFeedback = useHaptics();
  const session = useMemo(
    () => createDragSession(callbacks, playFeedback),
    [callbacks, playFeedback],
  );
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(ACTIVATION_DISTANCE)
        .onTouchesDown(session.handleTouchDown)
        .onStart(session.handleStart)
        .onUpdate(session.handleUpdate)
        .onEnd(session.handleEnd),
    [session],
  );
  // A virtualized list unmounts a row that is dragged several screens away. It is dropped there.
  useEffect(() => () => session.handleEnd(undefined, true), [session]);

  function handlePress() {
    if (!session.isPressSuppressed()) onPress();
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Touchable
          aria-label={label}
          onPress={handlePress}
          style={styles.handle}
          testID="drag-handle"
          {...props}
        >
          <Icon name="drag-indicator" size={20} color="fieldBorder" />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ handle: { alignItems: 'center' } });
