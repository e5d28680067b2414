import type { Entry } from '@/types/database';

import { setRecordValue } from './lists';
import { memoizeByReference } from './memoize';
import { sum } from './numbers';

/** Entries by shard number. Integer keys iterate in ascending order, which is insertion order. */
export type EntryShards = Readonly<Record<string, Entry[]>>;

// An edit rewrites one shard. One document per entry would need thousands of reads per database.
const SHARD_SIZE = 25;

export const listEntries = memoizeByReference((shards: EntryShards) =>
  Object.values(shards).flat(),
);

export function countEntries(shards: EntryShards): number {
  return sum(Object.values(shards).map((shard) => shard.length));
}

export type EntryLocation = { shardKey: string; index: number; entry: Entry };

export function locateEntry(shards: EntryShards, entryId: string): EntryLocation | undefined {
  for (const [shardKey, shard] of Object.entries(shards)) {
    const index = shard.findIndex(({ id }) => id === entryId);
    const entry = shard[index];
    if (entry) return { shardKey, index, entry };
  }
  return undefined;
}

export function appendEntries(shards: EntryShards, entries: readonly Entry[]): EntryShards {
  const result = { ...shards };
  let shardNumber = Number(Object.keys(shards).at(-1) ?? 0);
  for (const entry of entries) {
    if ((result[shardNumber]?.length ?? 0) >= SHARD_SIZE) shardNumber++;
    result[shardNumber] = [...(result[shardNumber] ?? []), entry];
  }
  return result;
}

export function insertEntry(
  shards: EntryShards,
  { shardKey, index, entry }: EntryLocation,
): EntryShards {
  return { ...shards, [shardKey]: (shards[shardKey] ?? []).toSpliced(index, 0, entry) };
}

export function replaceEntry(
  shards: EntryShards,
  { shardKey, index, entry }: EntryLocation,
): EntryShards {
  return setRecordValue(shards, shardKey, shards[shardKey]?.with(index, entry));
}

export function removeEntry(shards: EntryShards, { shardKey, index }: EntryLocation): EntryShards {
  const shard = shards[shardKey]?.toSpliced(index, 1);
  return setRecordValue(shards, shardKey, shard?.length ? shard : undefined);
}

/** Applies `transform` to every entry. Unchanged shards keep their identity and are not rewritten. */
export function mapEntries(shards: EntryShards, transform: (entry: Entry) => Entry): EntryShards {
  return Object.fromEntries(
    Object.entries(shards).map(([shardKey, shard]) => {
      const mapped = shard.map(transform);
      return [shardKey, mapped.every((entry, index) => entry === shard[index]) ? shard : mapped];
    }),
  );
}
