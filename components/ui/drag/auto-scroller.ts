import type { NativeScrollEvent, NativeSyntheticEvent, View } from 'react-native';

import { getAutoScrollStep } from '@/rules/drag-geometry';
import { clamp } from '@/rules/numbers';

const FRAME_INTERVAL_MS = 16;

/**
 * Scrolls a view along `axis` while a drag is near its edges. `scrollProps` go on the scroll view
 * and `setViewport` is the ref of a view with the same bounds.
 */
export function createAutoScroller(axis: 'x' | 'y', scrollTo: (offset: number) => void) {
  let viewport: View | null = null;
  let bounds = { start: 0, size: 0 };
  let contentSize = 0;
  let offset = 0;
  let pointer = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  function stopScrolling(): void {
    clearInterval(timer);
    timer = undefined;
  }

  /** `onStep` runs after each automatic scroll. */
  function startScrolling(onStep: () => void): void {
    stopScrolling();
    viewport?.measureInWindow((x, y, width, height) => {
      bounds = axis === 'x' ? { start: x, size: width } : { start: y, size: height };
    });
    timer = setInterval(() => {
      const step = getAutoScrollStep(pointer, bounds.start, bounds.start + bounds.size);
      const nextOffset = clamp(offset + step, 0, Math.max(0, contentSize - bounds.size));
      if (step === 0 || nextOffset === offset) return;
      offset = nextOffset;
      scrollTo(offset);
      onStep();
    }, FRAME_INTERVAL_MS);
  }

  return {
    startScrolling,
    stopScrolling,
    getOffset: () => offset,
    /** The pointer position relative to the start of the scrolled content. */
    getContentPosition: () => pointer - bounds.start + offset,
    setPointer(windowPosition: number) {
      pointer = windowPosition;
    },
    setViewport(view: View | null) {
      viewport = view;
    },
    scrollProps: {
      scrollEventThrottle: FRAME_INTERVAL_MS,
      onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        // During a drag, scroll events lag behind `offset`.
        if (timer === undefined) offset = nativeEvent.contentOffset[axis];
      },
      onContentSizeChange(width: number, height: number) {
        contentSize = axis === 'x' ? width : height;
      },
    },
  };
}
