import type { ScrollView } from 'react-native';
import { createStore } from 'zustand';

import { createAutoScroller } from '@/components/ui/drag/auto-scroller';
import type { DragCallbacks, DragPosition } from '@/components/ui/drag/DragHandle';
import { SPACE } from '@/constants/theme';
import type { Entry } from '@/types/database';

export const BOARD_COLUMN_WIDTH = 236;
export const BOARD_COLUMN_GAP = SPACE.md;
export const BOARD_PADDING = SPACE.lg;

type CardDrag = DragPosition & { entry: Entry; columnIndex: number };
type DropHandler = (entry: Entry, columnIndex: number) => void;

/** Holds the state of a card drag outside React, so a drag does not re-render the columns' lists. */
export function createBoardController() {
  const store = createStore<{ drag?: CardDrag }>(() => ({}));
  const scroller = createAutoScroller('x', (x) => scrollView?.scrollTo({ x, animated: false }));
  let scrollView: ScrollView | null = null;
  let handleDrop: DropHandler = () => {};

  function updateDrag(drag: Omit<CardDrag, 'columnIndex'> | undefined) {
    const position = scroller.getContentPosition() - BOARD_PADDING + BOARD_COLUMN_GAP / 2;
    const columnIndex = Math.max(0, Math.floor(position / (BOARD_COLUMN_WIDTH + BOARD_COLUMN_GAP)));
    store.setState({ drag: drag && { ...drag, columnIndex } });
  }

  function createDragCallbacks(entry: Entry): DragCallbacks {
    return {
      onDragStart: () => scroller.startScrolling(() => updateDrag(store.getState().drag)),
      onDragMove({ absoluteX, absoluteY }) {
        scroller.setPointer(absoluteX);
        updateDrag({ entry, absoluteX, absoluteY });
      },
      onDragEnd(isDropped) {
        const { drag } = store.getState();
        scroller.stopScrolling();
        updateDrag(undefined);
        if (isDropped && drag) handleDrop(entry, drag.columnIndex);
      },
    };
  }

  return {
    store,
    scroller,
    createDragCallbacks,
    setScrollView(instance: ScrollView | null) {
      scrollView = instance;
    },
    setDropHandler(handler: DropHandler) {
      handleDrop = handler;
    },
  };
}

export type BoardController = ReturnType<typeof createBoardController>;
