import { createStore } from 'zustand';

import { newId } from '@/device/ids';
import {
  type BlockEdit,
  type Caret,
  changeBlockText,
  convertBlock,
  findPageProblem,
  indexBlocks,
  insertBlock,
  mergeBlockBackward,
  splitBlock,
  type TextSelection,
} from '@/rules/block-editing';
import { moveItem, upsert, withoutId } from '@/rules/lists';
import type { Block, TextBlockType } from '@/types/block';

import { showProblem } from './prompt-store';
import type { SavedStore } from './storage/saved-store';

type EditorState = {
  blocks: Block[];
  /** The block that last had focus. The toolbar acts on it. */
  activeBlockId?: string;
  /** A caret position that the block's input has yet to apply. */
  pendingCaret?: Caret;
  undoStack: Block[][];
  redoStack: Block[][];
};

const MAX_UNDO_STEPS = 200;
// Keystrokes in one block within this interval of each other form one undo step.
const TYPING_GROUP_INTERVAL_MS = 1000;

/** An empty page gets one text block to type into. It is stored on the first edit. */
function ensureNonEmpty(blocks: Block[]): Block[] {
  return blocks.length > 0 ? blocks : [{ id: newId(), type: 'text', content: '' }];
}

/** Creates the editing state of a loaded page. Every edit is saved to `pageStore`. */
export function createPageEditor(pageStore: SavedStore<Block[]>) {
  const store = createStore<EditorState>(() => ({
    blocks: ensureNonEmpty(pageStore.getState().data),
    undoStack: [],
    redoStack: [],
  }));
  let lastKeystroke: { blockId: string; time: number } | undefined;

  function commitState(
    state: Partial<EditorState> & Pick<EditorState, 'blocks'>,
    typedBlockId?: string,
  ): void {
    lastKeystroke = typedBlockId ? { blockId: typedBlockId, time: Date.now() } : undefined;
    store.setState(state);
    pageStore.update(() => state.blocks, { isTyping: typedBlockId !== undefined });
  }

  function applyEdit({ blocks, caret }: BlockEdit, typedBlockId?: string): void {
    const { blocks: previous, undoStack } = store.getState();
    if (blocks === previous) return;
    const problem = findPageProblem(blocks);
    if (problem) return showProblem(problem);
    const continuesTyping =
      lastKeystroke &&
      lastKeystroke.blockId === typedBlockId &&
      Date.now() - lastKeystroke.time < TYPING_GROUP_INTERVAL_MS;
    commitState(
      {
        blocks: ensureNonEmpty(blocks),
        pendingCaret: caret,
        undoStack: continuesTyping ? undoStack : [...undoStack, previous].slice(-MAX_UNDO_STEPS),
        redoStack: [],
      },
      typedBlockId,
    );
  }

  function editBlock(
    blockId: string,
    getEdit: (blocks: Block[], block: Block) => BlockEdit,
    isTyping = false,
  ): void {
    const { blocks } = store.getState();
    const block = indexBlocks(blocks).get(blockId)?.block;
    if (!block) return;
    const edit = getEdit(blocks, block);
    applyEdit(edit, isTyping && !edit.caret ? blockId : undefined);
  }

  function restoreSnapshot(
    source: 'undoStack' | 'redoStack',
    target: 'undoStack' | 'redoStack',
  ): void {
    const state = store.getState();
    const blocks = state[source].at(-1);
    if (blocks)
      commitState({
        blocks,
        pendingCaret: undefined,
        [source]: state[source].slice(0, -1),
        [target]: [...state[target], state.blocks],
      });
  }

  return {
    store,
    setActiveBlock: (activeBlockId: string) => store.setState({ activeBlockId }),
    clearPendingCaret: () => store.setState({ pendingCaret: undefined }),
    changeText: (id: string, text: string) =>
      editBlock(id, (blocks, block) => changeBlockText(blocks, block, text, newId), true),
    splitBlock: (id: string, selection: TextSelection) =>
      editBlock(id, (blocks, block) => splitBlock(blocks, block, selection, newId)),
    mergeBlock: (id: string) => editBlock(id, mergeBlockBackward),
    convertBlock: (id: string, type: TextBlockType) =>
      editBlock(id, (blocks, block) => convertBlock(blocks, block, type, newId)),
    toggleChecked: (id: string) =>
      editBlock(id, (blocks, block) => ({
        blocks: upsert(blocks, { ...block, checked: !block.checked }),
      })),
    deleteBlock: (id: string) => editBlock(id, (blocks) => ({ blocks: withoutId(blocks, id) })),
    insertBlock(block: Block, anchorId: string | undefined) {
      applyEdit(insertBlock(store.getState().blocks, block, anchorId));
      store.setState({ activeBlockId: block.id });
    },
    moveBlock: (fromIndex: number, toIndex: number) =>
      applyEdit({ blocks: moveItem(store.getState().blocks, fromIndex, toIndex) }),
    undoEdit: () => restoreSnapshot('undoStack', 'redoStack'),
    redoEdit: () => restoreSnapshot('redoStack', 'undoStack'),
  };
}

export type PageEditor = ReturnType<typeof createPageEditor>;
