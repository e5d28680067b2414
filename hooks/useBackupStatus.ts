import { useTranslation } from 'react-i18next';

import { backupStatusStore } from '@/context/backup-status-store';
import { useSaved } from '@/context/storage/saved-store';
import { formatInstant } from '@/i18n/format';

import { useFormat } from './useFormat';
import { useLoadStatus } from './useLoadStatus';

/** Returns the status of the automatic backup, with its translated texts. */
export function useBackupStatus() {
  const { t } = useTranslation();
  const format = useFormat();
  useLoadStatus([backupStatusStore]);
  const { lastBackupAt, failure } = useSaved(backupStatusStore);
  return {
    failureText: failure && `${t('backup.failed')} ${t(`backup.failures.${failure}`)}`,
    lastBackupText: lastBackupAt
      ? t('backup.lastBackup', { date: formatInstant(lastBackupAt, format) })
      : t('backup.noBackupYet'),
  };
}
