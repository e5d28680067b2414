import { encodeDocument } from '@/formats/document';
import type { DocumentKind, NamedDocument } from '@/types/document';
import { RECORD_KINDS } from '@/types/record-kinds';

import { listKeys, removeKeys } from './disk';
import { readStoredTexts } from './documents';
import { KEPT_PREFIX, keyPrefix, switchGeneration } from './generation';
import { dropPending, enqueueStorageTask, flushSaves } from './save-queue';
import { openStores } from './saved-store';

/** Returns a consistent snapshot of the stored text of every record, by document name. */
export async function readAllRecordTexts(): Promise<Map<string, string>> {
  if (!(await flushSaves()))
    throw new Error('Cannot snapshot the records while writes are failing');
  return enqueueStorageTask(async () => {
    const texts = new Map<string, string>();
    for (const { kind, idCount } of RECORD_KINDS) {
      for (const [name, text] of await readStoredTexts(kind, {
        name: kind.name,
        isGroup: idCount > 0,
      }))
        texts.set(name, text);
    }
    return texts;
  });
}

/** Atomically replaces all records with `documents`. If it rejects, nothing has changed. */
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
    });
  });
}

/** Returns the first id segment of a document name or key suffix: `b` for `a:b:c` and `a:b#1`. */
const getOwnerId = (name: string) => name.split(/[:#]/)[1] ?? '';

/** Returns the distinct owner ids among the stored documents of `kind`, without reading them. */
export async function listOwnerIds(kind: DocumentKind): Promise<Set<string>> {
  const prefix = await keyPrefix(kind);
  const keys = await listKeys(`${prefix}${kind.name}:`);
  return new Set(keys.map((key) => getOwnerId(key.slice(prefix.length))));
}

/** Deletes the documents of `kind` that belong to `ownerId`, and evicts their stores. */
export function deleteOwnedDocuments(kind: DocumentKind, ownerId: string): Promise<void> {
  const isOwned = (name: string) =>
    name.startsWith(`${kind.name}:`) && getOwnerId(name) === ownerId;
  return enqueueStorageTask(async () => {
    const prefix = await keyPrefix(kind);
    dropPending((_, name) => isOwned(name));
    for (const name of [...openStores.keys()].filter(isOwned)) openStores.delete(name);
    await removeKeys((key) => key.startsWith(prefix) && isOwned(key.slice(prefix.length)));
  });
}

/** Returns the keys of the damaged documents that the user chose to continue without. */
export function listQuarantinedKeys(): Promise<string[]> {
  return listKeys(KEPT_PREFIX);
}

export function deleteQuarantinedDocuments(): Promise<void> {
  return enqueueStorageTask(() => removeKeys((key) => key.startsWith(KEPT_PREFIX)));
}
