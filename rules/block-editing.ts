import { LIMITS } from '@/constants/limits';
import type { Block, TextBlockType } from '@/types/block';

import { type BlockContent, parseLines, parseMarker } from './block-parsing';
import { upsert } from './lists';
import { memoizeByReference } from './memoize';

// In a split, merge or paste, the block that receives the caret keeps the id of the edited block.
// Its text input therefore stays mounted and focused, and the keyboard stays open.

export type TextSelection = { start: number; end: number };
export type Caret = { blockId: string; offset: number };
/** `caret` is undefined if the text input already has the right selection. */
export type BlockEdit = { blocks: Block[]; caret?: Caret };

/** Returns the type of the block that Return creates after a block of `type`. */
function getContinuationType(type: Block['type']): TextBlockType {
  return type === 'bullet' || type === 'numbered' || type === 'todo' ? type : 'text';
}

/** Counts the trailing characters that an edit left unchanged: those after the caret. */
function countCommonSuffix(a: string, b: string): number {
  let count = 0;
  while (count < Math.min(a.length, b.length) && a.at(-1 - count) === b.at(-1 - count)) count++;
  return count;
}

/** Replaces `block` with `contents`, with the caret `suffixLength` characters before their end. */
function replaceBlock(
  blocks: Block[],
  block: Block,
  contents: BlockContent[],
  suffixLength: number,
  createId: () => string,
): BlockEdit {
  const index = blocks.indexOf(block);
  const replacements = contents.map((content, position) => ({
    ...content,
    id: position === contents.length - 1 ? block.id : createId(),
  }));
  const offset = Math.max(0, (contents.at(-1)?.content.length ?? 0) - suffixLength);
  return {
    blocks: blocks.slice(0, index).concat(replacements, blocks.slice(index + 1)),
    caret: { blockId: block.id, offset },
  };
}

/** Applies the new `text` of the input of `block`, including shortcuts and pasted lines. */
export function changeBlockText(
  blocks: Block[],
  block: Block,
  text: string,
  createId: () => string,
): BlockEdit {
  const lines = block.type === 'code' ? [text] : text.split(/\r\n|[\r\n\u2028\u2029]/);
  const acceptsMarker = block.type === 'text' && !parseMarker(block.content);
  const shortcut = acceptsMarker ? parseMarker(text) : undefined;
  if (lines.length === 1 && !shortcut)
    return { blocks: upsert(blocks, { ...block, content: text }) };

  const [firstLine = '', ...otherLines] = lines;
  const continuationType = getContinuationType(block.type);
  const parsesFirstLine =
    (acceptsMarker || block.content === '') && parseMarker(firstLine) !== undefined;
  const contents = parsesFirstLine
    ? parseLines(lines, continuationType)
    : [{ ...block, content: firstLine }, ...parseLines(otherLines, continuationType)];
  return replaceBlock(blocks, block, contents, countCommonSuffix(block.content, text), createId);
}

/** Handles Return. On an empty block of another type, it converts that block to text. */
export function splitBlock(
  blocks: Block[],
  block: Block,
  { start, end }: TextSelection,
  createId: () => string,
): BlockEdit {
  if (block.content === '' && block.type !== 'text')
    return convertBlock(blocks, block, 'text', createId);
  const [before, after] = [block.content.slice(0, start), block.content.slice(end)];
  const type = getContinuationType(block.type);
  const contents: BlockContent[] =
    before === ''
      ? [
          { type, content: '' },
          { ...block, content: after },
        ]
      : [
          { ...block, content: before },
          { type, content: after },
        ];
  return replaceBlock(blocks, block, contents, after.length, createId);
}

/** Handles Backspace at offset 0: it first converts `block` to text, and then merges it upward. */
export function mergeBlockBackward(blocks: Block[], block: Block): BlockEdit {
  const { id, type, content } = block;
  if (type === 'code' && content !== '') return { blocks };
  if (type !== 'text')
    return {
      blocks: upsert(blocks, { id, type: 'text', content }),
      caret: { blockId: id, offset: 0 },
    };

  const index = blocks.indexOf(block);
  const previous = blocks[index - 1];
  if (!previous || previous.type === 'image') return { blocks };
  return {
    blocks: blocks.toSpliced(index - 1, 2, {
      ...previous,
      id,
      content: previous.content + content,
    }),
    caret: { blockId: id, offset: previous.content.length },
  };
}

/** Only code holds line breaks, so converting it yields one block per line. */
export function convertBlock(
  blocks: Block[],
  block: Block,
  type: TextBlockType,
  createId: () => string,
): BlockEdit {
  const contents =
    type === block.type ? [block] : block.content.split('\n').map((content) => ({ type, content }));
  return replaceBlock(blocks, block, contents, 0, createId);
}

/** Inserts `block` after `anchorId`, or at the end. An empty text block there is replaced. */
export function insertBlock(
  blocks: Block[],
  block: Block,
  anchorId: string | undefined,
): BlockEdit {
  const anchor = blocks.find(({ id }) => id === anchorId) ?? blocks.at(-1);
  const anchorIndex = anchor ? blocks.indexOf(anchor) : -1;
  const isAnchorEmpty = anchor?.type === 'text' && anchor.content === '';
  return {
    blocks: isAnchorEmpty
      ? blocks.with(anchorIndex, block)
      : blocks.toSpliced(anchorIndex + 1, 0, block),
    caret: block.type === 'image' ? undefined : { blockId: block.id, offset: 0 },
  };
}

export type IndexedBlock = {
  block: Block;
  /** The 1-based position in a run of numbered blocks, or 0 for other types. */
  listNumber: number;
};

export const indexBlocks = memoizeByReference((blocks: Block[]) => {
  const blocksById = new Map<string, IndexedBlock>();
  let listNumber = 0;
  for (const block of blocks) {
    listNumber = block.type === 'numbered' ? listNumber + 1 : 0;
    blocksById.set(block.id, { block, listNumber });
  }
  return blocksById;
});

/** Returns the translation key of the limit that `blocks` exceed, if any. */
export function findPageProblem(blocks: readonly Block[]): string | undefined {
  if (blocks.length > LIMITS.blocks) return 'editor.problems.tooManyBlocks';
  return blocks.some(({ content }) => content.length > LIMITS.textLength)
    ? 'problems.textLong'
    : undefined;
}
