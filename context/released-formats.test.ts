import { readFileSync } from 'node:fs';

import { decodeDocument } from '@/formats/document';
import { listEntries } from '@/rules/entry-shards';
import storageFixture from '@/test/fixtures/storage-v1.json';
import { disk } from '@/test/support/android-storage';
import { stubPickedFile } from '@/test/support/file-picker';
import { freshInstall, restart } from '@/test/support/restart';
import { RECORD_KINDS } from '@/types/record-kinds';

import { databasesStore, getEntriesStore, getPageStore } from './database-stores';
import { loadBackupFromFile, restoreBackup } from './restore-actions';
import { readAllRecordTexts } from './storage/bulk';

// The fixtures were written by format version 1. Never regenerate them: add a migration instead.

async function loadStorageFixture() {
  disk.values = new Map(Object.entries(storageFixture));
}

async function restoreBackupFixture() {
  stubPickedFile('backup.zip', readFileSync('test/fixtures/backup-v1.zip'));
  await restoreBackup(await loadBackupFromFile());
  await restart();
}

async function loadData(store) {
  expect(await store.load()).toBe(true);
  return store.getState().data;
}

describe.each([
  ['storage', loadStorageFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s fixture', (_, loadFixture) => {
  beforeEach(async () => {
    await freshInstall();
    await loadFixture();
  });

  it('decodes every document without dropping a field', async () => {
    const documents = [...(await readAllRecordTexts())].map(([name, text]) =>
      decodeDocument(RECORD_KINDS.find(({ kind }) => kind.name === name.split(':')[0]).kind, text),
    );
    const expected = Object.entries(storageFixture)
      .filter(([key]) => key.startsWith('paytide:records:'))
      .map(([, text]) => JSON.parse(text).data);
    expect(new Set(documents)).toEqual(new Set(expected));
  });

  it('resolves a page through its database and entry', async () => {
    const [database] = Object.values(await loadData(databasesStore));
    const [entry] = listEntries(await loadData(getEntriesStore(database.id)));
    const blocks = await loadData(getPageStore({ databaseId: database.id, entryId: entry.id }));
    expect([database.name, entry.title, blocks[0].content]).toEqual(['Books', 'Dune', 'Größe 🌊']);
  });
});
