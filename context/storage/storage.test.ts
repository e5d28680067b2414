import * as v from 'valibot';

import { disk } from '@/test/support/android-storage';
import { freshInstall, restart } from '@/test/support/restart';

import { deleteOwnedDocuments, replaceAllRecords } from './bulk';
import { flushSaves, useSaveStatus } from './save-queue';
import { getDocumentStore, savedGroup } from './saved-store';

const NOTE = { name: 'note', schema: v.string(), migrations: [(lines) => lines.join('\n')] };
const CARD = { name: 'card', schema: v.string() };
const note = getDocumentStore(NOTE, '');
const cards = savedGroup(CARD, 'deck');
const receipt = getDocumentStore({ name: 'receipt', schema: v.string(), isDeviceOnly: true }, '');

async function save(store, data) {
  await store.load();
  store.update(() => data);
  return flushSaves();
}

async function reopened(store) {
  await restart();
  disk.mend();
  await store.load();
  return store.getState();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await freshInstall();
});

it('takes no change before a successful load', async () => {
  await save(note, 'kept');
  await restart();
  expect(() => note.update(() => 'early')).toThrow('before it has loaded');

  disk.failsToRead = () => true;
  expect(await note.load()).toBe(false);
  expect(() => note.update(() => 'blind')).toThrow('before it has loaded');

  disk.mend();
  await note.load();
  expect(note.getState()).toEqual({ status: 'ready', data: 'kept' });
});

it.each([
  ['{"v":2,"data":"cut o', 'damaged'],
  ['', 'damaged'],
  ['{"v":2,"data":7}', 'damaged'],
  ['{"v":3,"data":{}}', 'newer'],
])('keeps %j as it is, and reports it as %s', async (text, status) => {
  await save(note, 'first');
  disk.values.set(disk.keyOf('note'), text);
  expect((await reopened(note)).status).toBe(status);
  expect(await save(cards, { a: 'still usable' })).toBe(true);
  expect(disk.values.get(disk.keyOf('note'))).toBe(text);
});

it('migrates an older version', async () => {
  await save(note, 'first');
  disk.values.set(disk.keyOf('note'), '{"v":1,"data":["one","two"]}');
  expect((await reopened(note)).data).toBe('one\ntwo');
});

it('sets only the damaged part aside, and keeps its text', async () => {
  await save(cards, { a: 'good', b: 'soon bad' });
  disk.values.set(disk.keyOf('card:deck:b'), 'garbled');
  await reopened(cards);
  await cards.setAside();
  expect(cards.getState()).toEqual({ status: 'ready', data: { a: 'good' } });
  expect([...disk.values.values()]).toContain('garbled');
});

it('shows a failed write, and retries until it is stored', async () => {
  disk.failsToWrite = () => true;
  expect(await save(note, 'precious')).toBe(false);
  expect(useSaveStatus.getState().hasFailed).toBe(true);

  disk.mend();
  await jest.advanceTimersByTimeAsync(5000);
  expect(useSaveStatus.getState().hasFailed).toBe(false);
  expect((await reopened(note)).data).toBe('precious');
});

it('never stores what it could not read back', async () => {
  await save(note, 'valid');
  expect(await save(note, 42)).toBe(false);
  expect((await reopened(note)).data).toBe('valid');
});

it('writes only what an edit touched, and gathers keystrokes', async () => {
  await save(cards, { a: '', b: 'untouched' });
  disk.writes = [];
  for (const a of ['h', 'hi', 'hi!']) cards.update((all) => ({ ...all, a }), { isTyping: true });
  await jest.advanceTimersByTimeAsync(1000);
  expect(disk.writes).toEqual([disk.keyOf('card:deck:a')]);
});

it('stores a text beyond what Android can read as one value', async () => {
  const long = `x${'🌊'.repeat(600_000)}`;
  await save(note, long);
  expect((await reopened(note)).data === long).toBe(true);
  expect(
    Math.max(...[...disk.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(700_000);

  await save(note, 'short');
  expect(disk.values.size).toBe(1);
});

it.each([0, 1, 2, 3, 4, 5])('reads a long text whole after a stop at write %d', async (writes) => {
  const [before, after] = ['a', 'b'].map((letter) => letter.repeat(450_000));
  await save(note, before);
  disk.stopAfter(writes);
  await save(note, after);
  expect((await reopened(note)).data === (writes > 3 ? after : before)).toBe(true);
});

it.each([0, 1, 2, 3, 4])(
  'replaces all records or none after a stop at write %d',
  async (writes) => {
    await Promise.all([save(note, 'old'), save(cards, { a: 'old' }), save(receipt, 'paid')]);
    disk.stopAfter(writes);
    const isReplaced = await replaceAllRecords([
      { kind: NOTE, name: 'note', data: 'new' },
      { kind: CARD, name: 'card:deck:b', data: 'new' },
    ]).then(
      () => true,
      () => false,
    );

    expect(isReplaced).toBe(writes >= 3);
    expect(note.getState().data).toBe(isReplaced ? 'new' : 'old');
    expect((await reopened(note)).data).toBe(isReplaced ? 'new' : 'old');
    expect((await reopened(cards)).data).toEqual(isReplaced ? { b: 'new' } : { a: 'old' });
    expect((await reopened(receipt)).data).toBe('paid');
  },
);

it('deletes only the documents of the given owner', async () => {
  await Promise.all([save(cards, { a: 'gone' }), save(savedGroup(CARD, 'deck2'), { a: 'stays' })]);
  await deleteOwnedDocuments(CARD, 'deck');
  expect([...disk.values.keys()]).toEqual([disk.keyOf('card:deck2:a')]);
});
