import { useTranslation } from 'react-i18next';

import type { BackupStore } from '@/api/backup-store';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { runBackup } from '@/context/backup-actions';
import { confirm } from '@/context/prompt-store';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useBackupStatus } from '@/hooks/useBackupStatus';

type AutomaticBackupCardProps = { backupStore: BackupStore };

export function AutomaticBackupCard({ backupStore }: AutomaticBackupCardProps) {
  const { t } = useTranslation();
  const { failureText, lastBackupText } = useBackupStatus();
  const { runAction, isRunning } = useAsyncAction();

  async function runManualBackup() {
    const failure = await runBackup(backupStore);
    if (failure !== 'conflict' && failure !== 'unreadable') return;
    const isConfirmed = await confirm({
      title: t('backup.overwriteTitle'),
      message: `${t(`backup.failures.${failure}`)} ${t('backup.overwriteMessage')}`,
      confirmLabel: t('backup.confirmOverwrite'),
      isDestructive: true,
    });
    if (isConfirmed) await runBackup(backupStore, true);
  }

  return (
    <HeroCard eyebrow={t('backup.automatic')}>
      <Text variant="title" centered>
        {lastBackupText}
      </Text>
      <Text variant="small" color="muted" centered>
        {t('backup.automaticDetail')}
      </Text>
      {failureText && <Banner tone="warning" message={failureText} />}
      <Button
        icon="cloud-upload"
        label={t('backup.backUpNow')}
        busy={isRunning}
        onPress={() => runAction(runManualBackup, 'backup.failures.localError')}
      />
    </HeroCard>
  );
}
