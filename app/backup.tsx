import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { shareBackupFile } from '@/context/backup-actions';
import { openRestore } from '@/context/backup-status-store';
import { confirm } from '@/context/prompt-store';
import { eraseAllData } from '@/context/restore-actions';
import { useServices } from '@/context/ServicesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { AutomaticBackupCard } from './backup/_components/AutomaticBackupCard';

export function BackupScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { backupStore } = useServices();
  const { runAction, isRunning } = useAsyncAction();

  async function handleErase() {
    const isConfirmed = await confirm({
      title: t('backup.eraseTitle'),
      message: t('backup.eraseMessage'),
      confirmLabel: t('backup.confirmErase'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigate('home', { screen: 'live' }, { pop: true });
    await runAction(eraseAllData, 'backup.problems.eraseFailed');
  }

  return (
    <Screen eyebrow={t('tabs.settings')} title={t('backup.title')}>
      {backupStore ? (
        <AutomaticBackupCard backupStore={backupStore} />
      ) : (
        <Banner message={t('backup.noAutomaticBackup')} />
      )}
      <Group>
        <ListRow
          icon="ios-share"
          title={t('backup.saveFile')}
          detail={t('backup.saveFileDetail')}
          disabled={isRunning}
          onPress={() => runAction(shareBackupFile, 'problems.exportFailed')}
        />
        <ListRow
          icon="restore"
          title={t('backup.restore')}
          detail={t('backup.restoreDetail')}
          onPress={openRestore}
        />
        {(Platform.OS === 'ios' || Platform.OS === 'android') && (
          <ListRow
            icon="smartphone"
            tone="positive"
            title={t('backup.deviceBackup')}
            detail={t(`backup.deviceBackupDetail.${Platform.OS}`)}
          />
        )}
      </Group>
      <Group>
        <ListRow
          icon="delete-forever"
          tone="danger"
          titleColor="danger"
          title={t('backup.erase')}
          onPress={handleErase}
        />
      </Group>
    </Screen>
  );
}
