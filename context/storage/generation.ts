import { newId } from '@/device/ids';
import { UnreadableDocument } from '@/formats/document';
import type { DocumentKind } from '@/types/document';

import { readTexts, removeKeys, writeText } from './disk';

// Records live under a generation's prefix. To replace them all, a new generation is written
// beside the old and one pointer is switched, because only Android can write many keys as one.
const POINTER_KEY = 'paytide:generation';
const RECORDS_PREFIX = 'paytide:records:';
const DEVICE_PREFIX = 'paytide:device:';
const FIRST_GENERATION = 'g0';
const GENERATION = /^g\w{12}$/;

export const KEPT_PREFIX = 'paytide:kept:';

let current: Promise<string> | undefined;

const prefixOfGeneration = (generation: string) => `${RECORDS_PREFIX}${generation}:`;

async function readPointer(): Promise<string> {
  const pointer = (await readTexts([POINTER_KEY])).get(POINTER_KEY);
  if (pointer === undefined) return FIRST_GENERATION;
  if (!GENERATION.test(pointer)) throw new UnreadableDocument('damaged');
  return pointer;
}

export function forgetGeneration(): void {
  current = undefined;
}

/** What the keys of a kind's documents begin with. */
export async function keyPrefix(kind: DocumentKind): Promise<string> {
  if (kind.isDeviceOnly) return DEVICE_PREFIX;
  try {
    return prefixOfGeneration(await (current ??= readPointer()));
  } catch (error) {
    forgetGeneration();
    throw error;
  }
}

const removeGenerations = (matches: (key: string) => boolean) =>
  // Whatever is left over is never read, and the next switch removes it.
  removeKeys((key) => key.startsWith(RECORDS_PREFIX) && matches(key)).catch(() => {});

/** Replaces every record with these texts, or none. `onSwitch` runs the moment they count. */
export async function switchGeneration(
  texts: ReadonlyMap<string, string>,
  onSwitch: () => void,
): Promise<void> {
  const generation = `g${newId()}`;
  const prefix = prefixOfGeneration(generation);
  try {
    for (const [name, text] of texts) await writeText(prefix + name, text);
  } catch (error) {
    await removeGenerations((key) => key.startsWith(prefix));
    throw error;
  }
  await writeText(POINTER_KEY, generation);
  current = Promise.resolve(generation);
  onSwitch();
  await removeGenerations((key) => !key.startsWith(prefix));
}
