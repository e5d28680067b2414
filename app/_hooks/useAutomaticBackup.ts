import { useEffect } from 'react';

import { runBackup } from '@/context/backup-actions';
import { backupStatusStore, updateBackupStatus } from '@/context/backup-status-store';
import { useLifecycle } from '@/context/lifecycle-store';
import { profileStore } from '@/context/profile-store';
import { useServices } from '@/context/ServicesContext';
import { useSaveStatus } from '@/context/storage/save-queue';
import { loadOrResetStore, useSaved } from '@/context/storage/saved-store';

const IDLE_DELAY_MS = 15_000;
const RETRY_DELAY_MS = 4000;

/** Backs up once edits have paused, and after each launch or foreground if a backup is due. */
export function useAutomaticBackup(): void {
  const { backupStore } = useServices();
  const isActive = useLifecycle((lifecycle) => lifecycle.isActive);
  const hasProfile = useSaved(profileStore, (profile) => profile !== undefined);

  useEffect(() => {
    if (!backupStore || !hasProfile) return;

    const runDueBackup = async () => {
      const { hasChanges, failure } = await loadOrResetStore(backupStatusStore);
      if (isActive && (hasChanges || failure)) await runBackup(backupStore);
    };

    let timer = setTimeout(runDueBackup, RETRY_DELAY_MS);
    const unsubscribe = useSaveStatus.subscribe(({ revision }, previous) => {
      if (revision === previous.revision) return;
      void updateBackupStatus({ hasChanges: true });
      clearTimeout(timer);
      timer = setTimeout(runDueBackup, IDLE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [backupStore, hasProfile, isActive]);
}
