import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/context/prompt-store';
import { loadBackupFromFile, loadBackupFromStore, restoreBackup } from '@/context/restore-actions';
import { useServices } from '@/context/ServicesContext';
import type { ValidatedBackup } from '@/formats/backup';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOverlay } from '@/hooks/useOverlay';
import { i18n } from '@/i18n';

import { BackupSummary } from './BackupSummary';

type RestoreSheetProps = { onClose: () => void };

/** Selects and validates a backup, shows its contents, and restores it on confirmation. */
export function RestoreSheet({ onClose }: RestoreSheetProps) {
  const { t } = useTranslation();
  const { backupStore } = useServices();
  const sheet = useOverlay(onClose);
  const { runAction, isRunning } = useAsyncAction();
  const [backup, setBackup] = useState<ValidatedBackup>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function selectBackup(
    loadBackup: () => Promise<ValidatedBackup | undefined>,
    fallbackProblem: string,
  ) {
    setErrorMessage(undefined);
    return runAction(async () => setBackup(await loadBackup()), fallbackProblem, setErrorMessage);
  }

  async function applyBackup(selected: ValidatedBackup) {
    await restoreBackup(selected);
    sheet.close(() => showToast(i18n.t('backup.restored')));
  }

  const confirmButton = backup && (
    <Button
      label={t('backup.confirmRestore')}
      busy={isRunning}
      onPress={() =>
        runAction(() => applyBackup(backup), 'backup.problems.restoreFailed', setErrorMessage)
      }
    />
  );

  return (
    <Sheet overlay={sheet} title={t('backup.restore')} footer={confirmButton}>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      {backup ? (
        <BackupSummary backup={backup} />
      ) : (
        <Group>
          {backupStore && (
            <ListRow
              icon="cloud-download"
              title={t('backup.automatic')}
              disabled={isRunning}
              onPress={() =>
                selectBackup(() => loadBackupFromStore(backupStore), 'backup.failures.unreachable')
              }
            />
          )}
          <ListRow
            icon="folder-open"
            title={t('backup.chooseFile')}
            disabled={isRunning}
            onPress={() => selectBackup(loadBackupFromFile, 'problems.fileUnreadable')}
          />
        </Group>
      )}
      {isRunning && !backup && <Banner message={t('backup.checking')} />}
    </Sheet>
  );
}
