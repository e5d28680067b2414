import { createIndexedDbStore } from '@/device/indexed-db.web';

const FILE_NAME = 'dev-backup.zip';
const fileStore = createIndexedDbStore<Uint8Array>('dev-documents');

export const writeBackupFile = (bytes: Uint8Array) => fileStore.setValue(FILE_NAME, bytes);
export const readBackupFile = () => fileStore.getValue(FILE_NAME);
