import { createRecordMetadata } from '@/device/ids';
import {
  appendEntries,
  insertEntry,
  locateEntry,
  removeEntry,
  replaceEntry,
} from '@/rules/entry-shards';
import { setEntryValue } from '@/rules/property-values';
import type { Entry, EntryReference, PropertyValue } from '@/types/database';

import { databasesStore, EMPTY_PAGE, getEntriesStore, getPageStore } from './database-stores';
import type { SaveOptions } from './storage/save-queue';

export function buildEntry(title: string, values: Entry['values']): Entry {
  const metadata = createRecordMetadata();
  return { ...metadata, title, values, updatedAt: metadata.createdAt };
}

export function addEntries(databaseId: string, entries: readonly Entry[]): void {
  getEntriesStore(databaseId).update((shards) => appendEntries(shards, entries));
}

function updateEntry(
  { databaseId, entryId }: EntryReference,
  transform: (entry: Entry) => Entry,
  options?: SaveOptions,
): void {
  getEntriesStore(databaseId).update((shards) => {
    const location = locateEntry(shards, entryId);
    if (!location) return shards;
    const entry = { ...transform(location.entry), updatedAt: Date.now() };
    return replaceEntry(shards, { ...location, entry });
  }, options);
}

export function saveEntryTitle(reference: EntryReference, title: string): void {
  updateEntry(reference, (entry) => ({ ...entry, title }), { isTyping: true });
}

export function saveEntryValue(
  reference: EntryReference,
  propertyId: string,
  value: PropertyValue | undefined,
  options?: SaveOptions,
): void {
  updateEntry(reference, (entry) => setEntryValue(entry, propertyId, value), options);
}

/** Deletes an entry and its page, which must both be loaded. Returns a function that undoes it. */
export function deleteEntry(reference: EntryReference): () => void {
  const entriesStore = getEntriesStore(reference.databaseId);
  const pageStore = getPageStore(reference);
  const location = locateEntry(entriesStore.getState().data, reference.entryId);
  const { status: pageStatus, data: blocks } = pageStore.getState();
  if (!location) return () => {};

  entriesStore.update((shards) => removeEntry(shards, location));
  if (pageStatus === 'ready') pageStore.update(() => EMPTY_PAGE);

  return function undoDeletion() {
    if (!databasesStore.getState().data[reference.databaseId]) return;
    if (pageStatus === 'ready') pageStore.update(() => blocks);
    entriesStore.update((shards) => insertEntry(shards, location));
  };
}

/** Deletes a new entry that the user left without any edit. */
export function discardUneditedEntry(databaseId: string, addedEntry: Entry): void {
  const reference = { databaseId, entryId: addedEntry.id };
  const storedEntry = locateEntry(
    getEntriesStore(databaseId).getState().data,
    addedEntry.id,
  )?.entry;
  if (storedEntry === addedEntry && getPageStore(reference).getState().data.length === 0)
    deleteEntry(reference);
}
