const READABLE_BYTES = 2 * 1024 * 1024;
const TOTAL_BYTES = 6 * 1024 * 1024;

/** The controls of the AsyncStorage double, which has Android's caps and fails on demand. */
export const disk = {
  values: new Map(),
  reads: [],
  writes: [],
  failsToRead: (_key) => false,
  failsToWrite: (_key) => false,

  reset() {
    Object.assign(disk, { values: new Map(), reads: [], writes: [] });
    disk.mend();
  },
  mend() {
    disk.failsToRead = disk.failsToWrite = () => false;
  },
  /** Lets this many more writes through, as if the app were then killed. */
  stopAfter(count) {
    let left = count;
    disk.failsToWrite = () => left-- <= 0;
  },
  keyOf: (name) => [...disk.values.keys()].find((key) => key.endsWith(`:${name}`)),
};

function read(key) {
  const value = disk.values.get(key) ?? null;
  if (disk.failsToRead(key)) throw new Error('Disk I/O error');
  if (Buffer.byteLength(value ?? '') > READABLE_BYTES) throw new Error('Row too big');
  disk.reads.push(key);
  return value;
}

function write(key, value) {
  if (disk.failsToWrite(key)) throw new Error('Disk I/O error');
  disk.writes.push(key);
  if (value === undefined) return void disk.values.delete(key);
  let bytes = Buffer.byteLength(value);
  for (const [other, stored] of disk.values) if (other !== key) bytes += Buffer.byteLength(stored);
  if (bytes > TOTAL_BYTES) throw new Error('Database or disk is full');
  // Phones store UTF-8, which cannot hold half of an emoji.
  disk.values.set(key, Buffer.from(value).toString());
}

// Writes of many keys are not atomic here, as on iOS.
export default {
  getItem: async (key) => read(key),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  getAllKeys: async () => [...disk.values.keys()],
  setItem: async (key, value) => write(key, value),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => write(key, value)),
  removeItem: async (key) => write(key, undefined),
  multiRemove: async (keys) => keys.forEach((key) => write(key, undefined)),
};
