import { type FlatList, Keyboard } from 'react-native';
import { createStore } from 'zustand';

import { findDropIndex } from '@/rules/drag-geometry';

import { createAutoScroller } from './auto-scroller';
import type { DragCallbacks } from './DragHandle';
import { createRowMetrics } from './row-metrics';

export type SortSource = {
  ids: readonly string[];
  onMove: (fromIndex: number, toIndex: number) => void;
};
type RowDrag = { fromIndex: number; toIndex: number; offset: number; rowHeight: number };

/** Holds the drag state of one `SortableList` outside React, so a drag re-renders only the cells it shifts. */
export function createSortController() {
  const store = createStore<{ drag?: RowDrag }>(() => ({}));
  const metrics = createRowMetrics();
  const scroller = createAutoScroller('y', (offset) =>
    list?.scrollToOffset({ offset, animated: false }),
  );
  let list: FlatList<string> | null = null;
  let source: SortSource = { ids: [], onMove: () => {} };

  function createDragCallbacks(id: string): DragCallbacks {
    let startPosition = 0;
    let pointer = 0;

    function updateDrag() {
      const fromIndex = source.ids.indexOf(id);
      const offset = pointer + scroller.getOffset() - startPosition;
      const toIndex = findDropIndex(source.ids.map(metrics.getRowHeight), fromIndex, offset);
      store.setState({ drag: { fromIndex, toIndex, offset, rowHeight: metrics.getRowHeight(id) } });
    }

    return {
      onDragStart({ absoluteY }) {
        Keyboard.dismiss();
        startPosition = absoluteY + scroller.getOffset();
        scroller.startScrolling(updateDrag);
      },
      onDragMove({ absoluteY }) {
        pointer = absoluteY;
        scroller.setPointer(absoluteY);
        updateDrag();
      },
      onDragEnd(isDropped) {
        const { drag } = store.getState();
        scroller.stopScrolling();
        store.setState({ drag: undefined });
        if (isDropped && drag && drag.toIndex !== drag.fromIndex)
          source.onMove(drag.fromIndex, drag.toIndex);
      },
    };
  }

  /** Moves the row `id` by `step` positions. Does nothing at either end of the list. */
  function moveRow(id: string, step: -1 | 1): void {
    const index = source.ids.indexOf(id);
    if (source.ids[index + step] !== undefined) source.onMove(index, index + step);
  }

  return {
    store,
    scroller,
    metrics,
    createDragCallbacks,
    moveRow,
    getList: () => list,
    setList(instance: FlatList<string> | null) {
      list = instance;
    },
    setSource(nextSource: SortSource) {
      source = nextSource;
    },
  };
}

export type SortController = ReturnType<typeof createSortController>;
