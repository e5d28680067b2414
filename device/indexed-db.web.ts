const OBJECT_STORE_NAME = 'files';

/** Returns a key-value store for the browser, where expo-file-system cannot write. */
export function createIndexedDbStore<Value>(databaseName: string) {
  let connection: Promise<IDBDatabase> | undefined;

  function openDatabase(): Promise<IDBDatabase> {
    return new Promise((resolve, reject) => {
      const request = indexedDB.open(databaseName);
      request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  }

  async function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await (connection ??= openDatabase())).transaction(
      OBJECT_STORE_NAME,
      mode,
    );
    const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    getValue: (key: string) => runRequest<Value | undefined>('readonly', (store) => store.get(key)),
    setValue: (key: string, value: Value) =>
      runRequest('readwrite', (store) => store.put(value, key)),
    deleteValue: (key: string) => runRequest('readwrite', (store) => store.delete(key)),
    listKeys: async () => (await runRequest('readonly', (store) => store.getAllKeys())).map(String),
    listValues: () => runRequest<Value[]>('readonly', (store) => store.getAll()),
  };
}
