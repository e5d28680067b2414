import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { BACKUP_STATUS_KIND, type BackupStatus } from '@/types/backup';

import { flushSaves } from './storage/save-queue';
import { getDocumentStore, loadOrResetStore } from './storage/saved-store';

const INITIAL_STATUS: BackupStatus = { hasChanges: true };

export const backupStatusStore = getDocumentStore(BACKUP_STATUS_KIND, INITIAL_STATUS);

export const useIsRestoreOpen = create(() => false);

export function openRestore(): void {
  useIsRestoreOpen.setState(true, true);
}

export async function updateBackupStatus(changes: Partial<BackupStatus>): Promise<void> {
  await loadOrResetStore(backupStatusStore);
  backupStatusStore.update((status) =>
    shallow(status, { ...status, ...changes }) ? status : { ...status, ...changes },
  );
}

/** Drops ownership of the stored backup, so that it is not overwritten without confirmation. */
export async function resetBackupStatus(): Promise<void> {
  await loadOrResetStore(backupStatusStore);
  backupStatusStore.update(() => INITIAL_STATUS);
  await flushSaves();
}
