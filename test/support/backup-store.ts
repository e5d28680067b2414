export function createBackupStore() {
  const store = {
    json: null,
    status: jest.fn(async () => 'ready'),
    download: async () => store.json,
    upload: jest.fn(async (json) => void (store.json = json)),
  };
  return store;
}
