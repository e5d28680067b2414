import { createDatabase } from '@/context/database-actions';
import { databasesStore, getEntriesStore, getPageStore } from '@/context/database-stores';
import { buildProperty } from '@/context/database-templates';
import { addEntries, buildEntry } from '@/context/entry-actions';
import { createImageBlock } from '@/context/page-images';
import { flushSaves } from '@/context/storage/save-queue';
import { listIds } from '@/rules/lists';

export function createIdGenerator() {
  let count = 0;
  return () => `id${++count}`;
}

/** Stores a database named Books with three entries. Dune has a page with `blocks`. */
export async function seedBooks(blocks = []) {
  const status = buildProperty('Status', 'status', 'To read, Reading, Finished');
  const price = buildProperty('Price', 'number');
  const shelf = buildProperty('Shelf', 'text');
  const link = buildProperty('Link', 'url');
  const [toRead, reading] = listIds(status.options);
  const entries = [
    buildEntry('Dune', { [status.id]: reading, [price.id]: 10.5, [shelf.id]: '12' }),
    buildEntry('Émile', { [status.id]: toRead, [price.id]: 9.25, [shelf.id]: '007' }),
    buildEntry('Beloved', {}),
  ];
  await databasesStore.load();
  const databaseId = createDatabase({
    name: 'Books',
    icon: '📚',
    properties: [status, price, shelf, link],
  });
  const reference = { databaseId, entryId: entries[0].id };
  await Promise.all([getEntriesStore(databaseId).load(), getPageStore(reference).load()]);
  addEntries(databaseId, entries);
  getPageStore(reference).update(() => blocks);
  await flushSaves();
  const path = `databases/${databaseId}`;
  return { databaseId, reference, price, path, entryPath: `${path}/entries/${reference.entryId}` };
}

/** Stores an image and appends its block to the loaded page of `reference`. */
export async function seedImage(reference) {
  const block = await createImageBlock(reference, {
    base64: Buffer.from('jpeg bytes').toString('base64'),
    aspectRatio: 1.5,
  });
  getPageStore(reference).update((blocks) => [...blocks, block]);
  await flushSaves();
  return block;
}
