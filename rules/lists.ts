type Identified = { id: string };

export function moveItem<Item>(items: readonly Item[], from: number, to: number): Item[] {
  return items.toSpliced(from, 1).toSpliced(to, 0, ...items.slice(from, from + 1));
}

/** Replaces the item with the same id, or adds it at the end. */
export function upsert<Item extends Identified>(items: readonly Item[], item: Item): Item[] {
  const index = items.findIndex(({ id }) => id === item.id);
  return index < 0 ? [...items, item] : items.with(index, item);
}

export function withoutId<Item extends Identified>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** `Object.entries` that keeps the type of the keys. */
export function entriesOf<Key extends string, Value>(
  record: Partial<Record<Key, Value>>,
): [Key, Value][] {
  return Object.entries(record) as [Key, Value][];
}

/** Returns a copy of `record` with `key` set to `value`, or without `key` if it is undefined. */
export function setRecordValue<Value>(
  record: Readonly<Record<string, Value>>,
  key: string,
  value: Value | undefined,
): Record<string, Value> {
  const copy = { ...record };
  if (value === undefined) delete copy[key];
  else copy[key] = value;
  return copy;
}

/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function listIds(items: readonly Identified[]): string[] {
  return items.map(({ id }) => id);
}

/** Merges `getChanges` into the value at `key`. Returns `record` itself if `key` is absent. */
export function updateRecordValue<Value extends object>(
  record: Readonly<Record<string, Value>>,
  key: string,
  getChanges: (value: Value) => Partial<Value>,
): Readonly<Record<string, Value>> {
  const value = record[key];
  return value ? { ...record, [key]: { ...value, ...getChanges(value) } } : record;
}

/** Looks up a `key` from a link, which could otherwise name an inherited member such as `valueOf`. */
export function getOwnValue<Value>(
  record: Readonly<Record<string, Value>>,
  key: string,
): Value | undefined {
  return Object.hasOwn(record, key) ? record[key] : undefined;
}
