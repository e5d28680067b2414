import fc from 'fast-check';

import { loadSample } from '@/dev/samples';
import { newId } from '@/device/ids';
import { listImages } from '@/device/image-files';
import { listEntries } from '@/rules/entry-shards';
import { createRange } from '@/rules/numbers';
import { convertProperty } from '@/rules/property-conversion';
import { disk } from '@/test/support/android-storage';
import { install } from '@/test/support/app';
import { seedBooks, seedImage } from '@/test/support/databases';
import { files } from '@/test/support/file-system';
import { freshInstall, restart } from '@/test/support/restart';

import { deleteDatabase } from './database-actions';
import { databasesStore, getEntriesStore, getPageStore } from './database-stores';
import { addEntries, buildEntry, deleteEntry, saveEntryTitle } from './entry-actions';
import { deleteOrphanedData } from './orphan-cleanup';
import { createProject, projectsStore, toggleDatabaseLink } from './projects-store';
import { applyConversion, deleteProperty } from './property-actions';
import { flushSaves, useSaveStatus } from './storage/save-queue';

async function reloadBooks({ databaseId, reference }) {
  await restart();
  disk.mend();
  const stores = [databasesStore, getEntriesStore(databaseId), getPageStore(reference)];
  expect(await Promise.all(stores.map((store) => store.load()))).toEqual([true, true, true]);
}

const getEntries = ({ databaseId }) => listEntries(getEntriesStore(databaseId).getState().data);

/** Returns the page content and each entry's title, by key. */
function captureState(books) {
  const page = getPageStore(books.reference)
    .getState()
    .data.map(({ content }) => content)
    .join();
  return new Map([['page', page], ...getEntries(books).map(({ id, title }) => [id, title])]);
}

const pickEntry = (books, seed) => ({
  ...books.reference,
  entryId:
    getEntries(books)
      .slice(1)
      .at(-(seed % 30))?.id ?? 'missing',
});

const EDITS = {
  add: (books, seed) =>
    addEntries(
      books.databaseId,
      createRange(0, seed % 20).map(() => buildEntry(`Added ${seed}`, {})),
    ),
  rename: (books, seed) => saveEntryTitle(pickEntry(books, seed), `Renamed ${seed}`),
  delete: (books, seed) => deleteEntry(pickEntry(books, seed)),
  // Up to 320,000 characters, so that some versions are stored in several parts.
  write: (books, seed) =>
    getPageStore(books.reference).update(
      () =>
        createRange(0, seed % 8).map((index) => ({
          id: `b${index}`,
          type: 'text',
          content: `${seed}`.padEnd(40_000, 'ü'),
        })),
      { isTyping: true },
    ),
};

beforeEach(() => install({ scenario: null }));

it('loses no saved change under random edits, failed writes and restarts', async () => {
  const anyStep = fc.tuple(
    fc.constantFrom(...Object.keys(EDITS), 'flush', 'fail', 'recover', 'restart'),
    fc.nat(999),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 40 }), async (steps) => {
      await freshInstall();
      const books = await seedBooks();
      // The last state confirmed as saved, followed by every later state.
      let validStates = [captureState(books)];
      for (const [action, seed] of [...steps, ['restart']]) {
        EDITS[action]?.(books, seed);
        validStates.push(captureState(books));
        if (action === 'fail') disk.stopAfter(seed % 4);
        if (action === 'recover') disk.mend();
        if (action === 'flush' && (await flushSaves())) validStates = [captureState(books)];
        if (action !== 'restart') continue;
        await reloadBooks(books);
        const loaded = captureState(books);
        const keys = [...loaded.keys(), ...validStates[0].keys()];
        expect(
          keys.filter((key) => !validStates.some((state) => state.get(key) === loaded.get(key))),
        ).toEqual([]);
        validStates = [loaded];
      }
    }),
  );
});

it.each([0, 1, 2, 3])(
  'keeps every value if a type change stops after %i writes',
  async (writeCount) => {
    const books = await seedBooks();
    const conversion = convertProperty(
      books.price,
      'text',
      getEntries(books),
      { decimalMark: '.' },
      newId,
    );
    disk.stopAfter(writeCount);
    await applyConversion(books.databaseId, books.price.id, conversion);
    await reloadBooks(books);
    const { id, type } = databasesStore.getState().data[books.databaseId].properties[1];
    expect(getEntries(books).map(({ values }) => values[id])).toEqual(
      type === 'text' ? ['10.5', '9.25', undefined] : [10.5, 9.25, undefined],
    );
  },
);

it('deletes the values of a deleted property', async () => {
  const books = await seedBooks();
  await deleteProperty(books.databaseId, books.price.id);
  await flushSaves();
  expect([...disk.values.values()].join()).not.toContain(books.price.id);
});

it('deletes the entries, pages and images of a deleted database', async () => {
  const books = await seedBooks();
  await seedImage(books.reference);
  await deleteDatabase(books.databaseId);
  expect([...disk.values.keys(), ...files.keys()]).toEqual([]);
});

it('unlinks a deleted database from projects', async () => {
  const { databaseId } = await seedBooks();
  await projectsStore.load();
  const projectId = createProject({ name: 'Read more', description: '' });
  toggleDatabaseLink(projectId, databaseId);
  await deleteDatabase(databaseId);
  expect(projectsStore.getState().data[projectId].linkedDatabaseIds).toEqual([]);
});

it('completes an interrupted database deletion on the next launch', async () => {
  const { databaseId } = await seedBooks();
  disk.stopAfter(1);
  await deleteDatabase(databaseId);
  await restart();
  disk.mend();
  await deleteOrphanedData();
  expect([...disk.values.keys()]).toEqual([]);
});

describe('an image whose block was deleted', () => {
  let retainedImage;

  beforeEach(async () => {
    const { reference } = await seedBooks();
    await seedImage(reference);
    retainedImage = await seedImage(reference);
    getPageStore(reference).update(() => [retainedImage]);
  });

  it('is kept while Undo can restore it', async () => {
    await deleteOrphanedData();
    expect(await listImages()).toHaveLength(2);
  });

  it('is deleted after a restart', async () => {
    await restart();
    await deleteOrphanedData();
    expect(await listImages()).toEqual([retainedImage.imageUri]);
  });
});

it('stores the large sample in values far below the Android limit', async () => {
  await loadSample('large');
  expect(useSaveStatus.getState().hasFailed).toBe(false);
  expect(
    Math.max(...[...disk.values.values()].map((text) => Buffer.byteLength(text))),
  ).toBeLessThan(200_000);
});
