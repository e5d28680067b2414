import fc from 'fast-check';

import { createIdGenerator } from '@/test/support/databases';

import { changeBlockText, indexBlocks, mergeBlockBackward, splitBlock } from './block-editing';

const createBlock = (type, content, id = 'current') => ({ id, type, content });
const summarizeBlocks = ({ blocks }) => blocks.map(({ type, content }) => `${type}:${content}`);

const changeText = (block, text) => changeBlockText([block], block, text, createIdGenerator());
const splitAtOffset = (block, offset) =>
  splitBlock([block], block, { start: offset, end: offset }, createIdGenerator());

it.each([
  ['# ', 'h1'],
  ['## ', 'h2'],
  ['### ', 'h3'],
  ['- ', 'bullet'],
  ['1. ', 'numbered'],
  ['[] ', 'todo'],
  ['> ', 'quote'],
  ['```', 'code'],
])('converts the shortcut "%s" to %s', (marker, type) => {
  expect(changeText(createBlock('text', 'Milk'), `${marker}Milk`)).toEqual({
    blocks: [createBlock(type, 'Milk')],
    caret: { blockId: 'current', offset: 0 },
  });
});

it('ignores shortcuts in a heading', () => {
  expect(summarizeBlocks(changeText(createBlock('h1', '1.'), '1. '))).toEqual(['h1:1. ']);
});

it('converts pasted lines to blocks', () => {
  const pasted = '# Plan\r\n\r\n1. Pack\r\n2. Go\r\n```js\r\na\r\n\r\nb\r\n```\r\n10. März';
  expect(summarizeBlocks(changeText(createBlock('text', ''), pasted))).toEqual([
    'h1:Plan',
    'numbered:Pack',
    'numbered:Go',
    'code:a\n\nb',
    'text:10. März',
  ]);
});

it('places the caret after text pasted in mid-block', () => {
  expect(changeText(createBlock('text', 'AZ'), 'Aone\ntwoZ').caret).toEqual({
    blockId: 'current',
    offset: 3,
  });
});

it('keeps line breaks in a code block', () => {
  expect(summarizeBlocks(changeText(createBlock('code', ''), '# a\nb'))).toEqual(['code:# a\nb']);
});

it.each([
  ['continues a list', createBlock('todo', 'ab'), 1, ['todo:a', 'todo:b']],
  ['follows a heading with text', createBlock('h1', 'ab'), 2, ['h1:ab', 'text:']],
  ['inserts above at offset 0', createBlock('h1', 'ab'), 0, ['text:', 'h1:ab']],
  ['ends a list on an empty item', createBlock('bullet', ''), 0, ['text:']],
])('Return %s', (_, block, offset, expected) => {
  expect(summarizeBlocks(splitAtOffset(block, offset))).toEqual(expected);
});

it('Backspace converts a list item to text before merging it', () => {
  const blocks = [createBlock('text', 'a', 'previous'), createBlock('bullet', 'b')];
  expect(summarizeBlocks(mergeBlockBackward(blocks, blocks[1]))).toEqual(['text:a', 'text:b']);
});

it('Backspace does not delete a preceding image', () => {
  const blocks = [createBlock('image', '', 'previous'), createBlock('text', 'b')];
  expect(mergeBlockBackward(blocks, blocks[1]).blocks).toBe(blocks);
});

it('Backspace reverts Return at any offset', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, after) => {
      const block = createBlock('text', before + after);
      const { blocks } = splitAtOffset(block, before.length);
      expect(mergeBlockBackward(blocks, blocks[1])).toEqual({
        blocks: [block],
        caret: { blockId: block.id, offset: before.length },
      });
    }),
  );
});

it('restarts the numbering after another block type', () => {
  const blocks = ['numbered', 'numbered', 'text', 'numbered'].map((type, index) =>
    createBlock(type, '', index),
  );
  expect([...indexBlocks(blocks).values()].map(({ listNumber }) => listNumber)).toEqual([
    1, 2, 0, 1,
  ]);
});
