import AsyncStorage from '@react-native-async-storage/async-storage';

import { newId } from '@/device/ids';

// Android cannot read a value over about 2 MB, and a character takes up to three bytes. A longer
// text is stored in parts, and its own key then holds their list, written last.
const PART_LENGTH = 200_000;
const PART_LIST = /^parts (\w+) (\d+)$/;

// On phones, multiGet's time grows with the square of the number of keys.
const KEYS_PER_READ = 250;

const partKey = (key: string, batch: string, index: number) => `${key}#${batch}.${index}`;

// Keys known to have parts, so that the usual short write need not look for any.
const keysWithParts = new Set<string>();

function splitText(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const cutsEmoji = (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH + (cutsEmoji ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

async function joinParts(key: string, stored: string): Promise<string> {
  const [, batch, count] = PART_LIST.exec(stored) ?? [];
  if (!batch) return stored;
  keysWithParts.add(key);
  const keys = Array.from({ length: Number(count) }, (_, index) => partKey(key, batch, index));
  const parts = await AsyncStorage.multiGet(keys);
  return parts.map(([, part]) => part).join('');
}

async function readStored(keys: string[]) {
  const [first] = keys;
  // Phones merge simultaneous multiGet calls, so one bad record would fail the others too.
  if (first && keys.length === 1) return [[first, await AsyncStorage.getItem(first)] as const];
  return AsyncStorage.multiGet(keys);
}

/** The texts of those keys that exist. */
export async function readTexts(keys: readonly string[]): Promise<Map<string, string>> {
  const texts = new Map<string, string>();
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    for (const [key, stored] of await readStored(keys.slice(start, start + KEYS_PER_READ))) {
      if (typeof stored === 'string') texts.set(key, await joinParts(key, stored));
    }
  }
  return texts;
}

/** Stores a text, or removes it. Stopped at any point, the key reads as all old or all new. */
export async function writeText(key: string, text: string | undefined): Promise<void> {
  let batch: string | undefined;
  if (text === undefined) {
    await AsyncStorage.removeItem(key);
  } else if (text.length <= PART_LENGTH) {
    await AsyncStorage.setItem(key, text);
  } else {
    batch = newId();
    await writeInParts(key, batch, splitText(text));
  }
  if (!keysWithParts.has(key)) return;
  await removeKeys((other) => other.startsWith(`${key}#`) && !other.startsWith(`${key}#${batch}.`));
  if (!batch) keysWithParts.delete(key);
}

async function writeInParts(key: string, batch: string, parts: string[]): Promise<void> {
  keysWithParts.add(key);
  try {
    await AsyncStorage.multiSet(parts.map((part, index) => [partKey(key, batch, index), part]));
  } catch (error) {
    // On a full disk, each retry would otherwise leave more behind.
    await removeKeys((other) => other.startsWith(`${key}#${batch}.`));
    throw error;
  }
  await AsyncStorage.setItem(key, `parts ${batch} ${parts.length}`);
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix) && !key.includes('#'));
}

/** Removes every stored key that matches. A text's parts begin with its own key and a `#`. */
export async function removeKeys(matches: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(matches);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
