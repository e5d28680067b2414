import { createTimeSlicer } from '@/device/time-slicer';
import { decodeDocument } from '@/formats/document';
import type { DocumentKind } from '@/types/document';

import { listKeys, readTexts, writeText } from './disk';
import { KEPT_PREFIX, keyPrefix } from './generation';

/** One document by its name, or every one whose name is that, or begins with that and a colon. */
export type Selection = { name: string; isGroup?: boolean };

export function isSelected({ name, isGroup }: Selection, candidate: string): boolean {
  return candidate === name || (isGroup === true && candidate.startsWith(`${name}:`));
}

/** Stored texts by document name, unchecked. */
export async function readStoredTexts(
  kind: DocumentKind,
  selection: Selection,
): Promise<Map<string, string>> {
  const prefix = await keyPrefix(kind);
  const nameOf = (key: string) => key.slice(prefix.length);
  const keys = selection.isGroup
    ? await listKeys(prefix + selection.name)
    : [prefix + selection.name];
  const texts = await readTexts(keys.filter((key) => isSelected(selection, nameOf(key))));
  return new Map([...texts].map(([key, text]) => [nameOf(key), text]));
}

export async function readDocuments<Data>(
  kind: DocumentKind<Data>,
  selection: Selection,
): Promise<Map<string, Data>> {
  const texts = await readStoredTexts(kind, selection);
  const documents = new Map<string, Data>();
  const yieldToEventLoop = createTimeSlicer();
  for (const [name, text] of texts) {
    await yieldToEventLoop();
    documents.set(name, decodeDocument(kind, text));
  }
  return documents;
}

/** Moves the documents that will not open to keys of their own, where their text is kept. */
export async function setAsideUnreadable(kind: DocumentKind, selection: Selection): Promise<void> {
  for (const [name, text] of await readStoredTexts(kind, selection)) {
    try {
      decodeDocument(kind, text);
    } catch {
      await writeText(`${KEPT_PREFIX}${Date.now()}:${name}`, text);
      await writeText((await keyPrefix(kind)) + name, undefined);
    }
  }
}
