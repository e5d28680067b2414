import type { BackupStore } from '@/api/backup-store';

import { useDevSettings } from '../dev-settings';
import { loadTools } from '../load-tools';

/** Keeps one archive in the documents directory. The ZIP code loads on first use. */
export const localBackupStore: BackupStore = {
  upload: async (json) => (await loadTools()).uploadLocalBackup(json),
  download: async () => (await loadTools()).downloadLocalBackup(),
  status: async () => useDevSettings.getState().backupStatus,
};
