import type { EntryShards } from '@/rules/entry-shards';
import { memoizeByReference } from '@/rules/memoize';
import { type Block, PAGE_KIND } from '@/types/block';
import {
  type Database,
  DATABASE_KIND,
  ENTRY_SHARD_KIND,
  type EntryReference,
} from '@/types/database';

import { documentName, getDocumentStore, savedGroup, type SavedStore } from './storage/saved-store';

export const databasesStore = savedGroup(DATABASE_KIND);

export function getEntriesStore(databaseId: string): SavedStore<EntryShards> {
  return savedGroup(ENTRY_SHARD_KIND, databaseId);
}

/** Saving this instance deletes the page's document. */
export const EMPTY_PAGE: Block[] = [];

const getPageId = ({ databaseId, entryId }: EntryReference) => `${databaseId}:${entryId}`;

export const getPageName = (reference: EntryReference) =>
  documentName(PAGE_KIND, getPageId(reference));

export function getPageStore(reference: EntryReference): SavedStore<Block[]> {
  return getDocumentStore(PAGE_KIND, EMPTY_PAGE, getPageId(reference));
}

/** A selector for `databasesStore` that returns the databases in the user's order. */
export const selectDatabaseList = memoizeByReference(
  (databases: Readonly<Record<string, Database>>) =>
    Object.values(databases).sort((a, b) => a.order - b.order || a.createdAt - b.createdAt),
);
