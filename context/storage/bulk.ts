import { create } from 'zustand';

import { encodeDocument } from '@/formats/document';
import type { DocumentKind } from '@/types/document';

import { removeKeys } from './disk';
import { readDocuments } from './documents';
import { keyPrefix, switchGeneration } from './generation';
import { dropPending, enqueueStorageTask, flushSaves } from './save-queue';
import { documentName, openStores } from './saved-store';

export type NamedDocument = { kind: DocumentKind; name: string; data: unknown };

/** Rises each time all records are replaced, so that screens can start afresh. */
export const useReplacements = create(() => 0);

/** Every document of a kind by name, without loading its stores. Rejects rather than miss one. */
export async function readAllOf<Data>(kind: DocumentKind<Data>): Promise<Map<string, Data>> {
  if (!(await flushSaves())) throw new Error('Some changes are not stored yet');
  return enqueueStorageTask(() => readDocuments(kind, { name: kind.name, isGroup: true }));
}

/** Replaces all records with these, or with nothing changed rejects. */
export function replaceAllRecords(documents: readonly NamedDocument[]): Promise<void> {
  return enqueueStorageTask(() => {
    const texts = new Map(
      documents.map(({ kind, name, data }) => [name, encodeDocument(kind, data)]),
    );
    return switchGeneration(texts, () => {
      const dataByName = new Map(documents.map(({ name, data }) => [name, data]));
      dropPending((kind) => !kind.isDeviceOnly);
      for (const { kind, reset } of openStores.values())
        if (!kind.isDeviceOnly) reset('ready', dataByName);
      useReplacements.setState((count) => count + 1, true);
    });
  });
}

/** Removes the documents or groups with these ids without loading them. */
export function removeDocuments(kind: DocumentKind, ids: readonly string[]): Promise<void> {
  const names = new Set(ids.map((id) => documentName(kind, id)));
  const isRemoved = (name: string) => names.has(name.split(/[:#]/, 2).join(':'));
  return enqueueStorageTask(async () => {
    const prefix = await keyPrefix(kind);
    dropPending((_, name) => isRemoved(name));
    for (const name of names) openStores.get(name)?.reset('ready');
    await removeKeys((key) => key.startsWith(prefix) && isRemoved(key.slice(prefix.length)));
  });
}
