import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { useBackupStatus } from '@/hooks/useBackupStatus';

export function BackupRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { backupStore } = useServices();
  const { failureText, lastBackupText } = useBackupStatus();
  const hasFailed = backupStore !== undefined && failureText !== undefined;
  const statusText = failureText ?? lastBackupText;
  return (
    <ListRow
      icon={hasFailed ? 'cloud-off' : 'backup'}
      tone={hasFailed ? 'warning' : 'teal'}
      title={t('backup.title')}
      detail={backupStore ? statusText : t('backup.linkDetail')}
      onPress={() => navigate('backup')}
    />
  );
}
