import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { LIMITS } from '@/constants/limits';
import { disk } from '@/test/support/android-storage';
import { install, pass, press, setAppState, type } from '@/test/support/app';
import { seedBooks } from '@/test/support/databases';
import { launchAtPath } from '@/test/support/navigation';

import * as BlockInputModule from './entry/_components/editor/BlockInput';

const BLOCKS = ['one', 'two', 'three'].map((content) => ({ id: content, type: 'text', content }));

const getInput = (index) => screen.getAllByTestId('block-input')[index];
const listContents = () => screen.getAllByTestId('block-input').map(({ props }) => props.value);
const typeInBlock = (index, text) => act(async () => fireEvent.changeText(getInput(index), text));

function moveCaret(index, offset) {
  fireEvent(getInput(index), 'selectionChange', {
    nativeEvent: { selection: { start: offset, end: offset } },
  });
}

let books;

async function openEntry(blocks = BLOCKS) {
  await install();
  books = await seedBooks(blocks);
  await launchAtPath(books.path);
  await press(/Dune/);
}

async function restartAtEntry() {
  screen.unmount();
  await launchAtPath(books.entryPath);
}

afterEach(() => BlockInputModule.BlockInput.mockRestore?.());

it('keeps the same input mounted when Return splits a block', async () => {
  await openEntry();
  const input = getInput(2);
  moveCaret(2, 2);
  await act(async () => fireEvent(input, 'submitEditing'));
  expect(listContents()).toEqual(['one', 'two', 'th', 'ree']);
  expect(getInput(3) === input).toBe(true);
});

it.each([
  [0, ['onetwo', 'three']],
  [1, ['one', 'two', 'three']],
])('handles Backspace with the caret at offset %i', async (offset, expected) => {
  await openEntry();
  moveCaret(1, offset);
  await act(async () => fireEvent(getInput(1), 'keyPress', { nativeEvent: { key: 'Backspace' } }));
  expect(listContents()).toEqual(expected);
});

it('re-renders one block on a keystroke', async () => {
  const renderSpy = jest.spyOn(BlockInputModule, 'BlockInput');
  await openEntry();
  renderSpy.mockClear();
  await typeInBlock(1, 'two!');
  expect(renderSpy.mock.calls.map(([{ block }]) => block.id)).toEqual(['two']);
});

it('writes one document for a burst of keystrokes', async () => {
  await openEntry();
  disk.writes = [];
  await typeInBlock(1, 'two!');
  await typeInBlock(1, 'two!!');
  await pass(500);
  expect(disk.writes).toEqual([disk.keyOf(books.reference.entryId)]);
});

it.each([
  ['going back', () => press('Back')],
  ['backgrounding', () => setAppState('background')],
])('saves text typed just before %s', async (_, leaveScreen) => {
  await openEntry();
  await typeInBlock(0, 'last words');
  await leaveScreen();
  expect(disk.values.get(disk.keyOf(books.reference.entryId))).toContain('last words');
});

it('undoes a burst of keystrokes in one step', async () => {
  await openEntry();
  await typeInBlock(0, 'one!');
  await typeInBlock(0, 'one!!');
  await press('Undo');
  expect(listContents()[0]).toBe('one');
});

it('redoes an undone edit', async () => {
  await openEntry();
  await typeInBlock(0, 'one!');
  await press('Undo');
  await press('Redo');
  expect(listContents()[0]).toBe('one!');
});

it('moves a block with a screen reader action', async () => {
  await openEntry();
  await act(async () =>
    fireEvent(screen.getAllByTestId('drag-handle')[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    }),
  );
  expect(listContents()).toEqual(['two', 'one', 'three']);
});

it.each([
  ['x'.repeat(LIMITS.textLength + 1), /at most 50,000 characters/],
  ['x\n'.repeat(LIMITS.blocks), /at most 10,000 blocks/],
])('rejects a paste past a limit without truncating it (%#)', async (text, message) => {
  await openEntry();
  await typeInBlock(0, text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listContents()).toEqual(['one', 'two', 'three']);
});

it('shows a placeholder for a missing image file', async () => {
  await openEntry([{ id: 'image', type: 'image', content: '', imageUri: 'missing.jpg' }]);
  expect(screen.getByText('This image is no longer on the device.')).toBeOnTheScreen();
});

it('restores a deleted entry with its page on Undo', async () => {
  await openEntry();
  await press('Delete entry');
  await press('Undo');
  await restartAtEntry();
  expect(listContents()).toEqual(['one', 'two', 'three']);
});

it('saves a number typed with a decimal comma', async () => {
  await openEntry();
  await type('Price', '12,50');
  await restartAtEntry();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12.5');
});

it('keeps the previous number when the typed text is invalid', async () => {
  await openEntry();
  await type('Price', '3');
  await type('Price', '3x');
  await restartAtEntry();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('10.5');
});

it('opens a web link', async () => {
  await openEntry();
  await type('Link', 'example.com');
  await press('Open link');
  expect(openURL).toHaveBeenCalledWith('https://example.com');
});
