import { mapEntries } from '@/rules/entry-shards';
import { moveItem, upsert, withoutId } from '@/rules/lists';
import type { PropertyConversion } from '@/rules/property-conversion';
import { setEntryValue } from '@/rules/property-values';
import type { Property } from '@/types/database';

import { updateDatabase } from './database-actions';
import { getEntriesStore } from './database-stores';
import { flushSaves } from './storage/save-queue';

function deleteValues(databaseId: string, propertyId: string): void {
  getEntriesStore(databaseId).update((shards) =>
    mapEntries(shards, (entry) => setEntryValue(entry, propertyId, undefined)),
  );
}

/** Adds `property`, or replaces the one with its id. Use `applyConversion` to change a type. */
export function saveProperty(databaseId: string, property: Property): void {
  updateDatabase(databaseId, ({ properties }) => ({ properties: upsert(properties, property) }));
}

export function moveProperty(databaseId: string, fromIndex: number, toIndex: number): void {
  updateDatabase(databaseId, ({ properties }) => ({
    properties: moveItem(properties, fromIndex, toIndex),
  }));
}

export async function deleteProperty(databaseId: string, propertyId: string): Promise<void> {
  updateDatabase(databaseId, ({ properties }) => ({
    properties: withoutId(properties, propertyId),
  }));
  if (await flushSaves()) deleteValues(databaseId, propertyId);
}

/**
 * Stores the converted values, then switches the property, then deletes the old values. An
 * interruption at any point leaves one complete set. Resolves to false if the type is unchanged.
 */
export async function applyConversion(
  databaseId: string,
  sourceId: string,
  { property, valuesByEntryId }: PropertyConversion,
): Promise<boolean> {
  getEntriesStore(databaseId).update((shards) =>
    mapEntries(shards, (entry) => setEntryValue(entry, property.id, valuesByEntryId.get(entry.id))),
  );
  if (!(await flushSaves())) {
    deleteValues(databaseId, property.id);
    return false;
  }
  updateDatabase(databaseId, ({ properties }) => ({
    properties: properties.map((other) => (other.id === sourceId ? property : other)),
  }));
  if (await flushSaves()) deleteValues(databaseId, sourceId);
  return true;
}
