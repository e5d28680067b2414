import { getEntriesStore } from '@/context/database-stores';
import { useSaved } from '@/context/storage/saved-store';
import { locateEntry } from '@/rules/entry-shards';
import type { Entry, EntryReference } from '@/types/database';

export function useEntry({ databaseId, entryId }: EntryReference): Entry | undefined {
  return useSaved(getEntriesStore(databaseId), (shards) => locateEntry(shards, entryId)?.entry);
}
