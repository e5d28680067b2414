import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getEntriesStore } from '@/context/database-stores';
import { useSaved } from '@/context/storage/saved-store';
import { useLoadStatus } from '@/hooks/useLoadStatus';
import { countEntries } from '@/rules/entry-shards';
import type { Database } from '@/types/database';

import { ListRow, type ListRowProps } from '../ui/ListRow';

type DatabaseRowProps = Pick<ListRowProps, 'accessory' | 'style' | 'testID'> & {
  database: Database;
};

export function DatabaseRow({ database, ...rowProps }: DatabaseRowProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const entriesStore = getEntriesStore(database.id);
  const status = useLoadStatus([entriesStore]);
  const entryCount = useSaved(entriesStore, countEntries);
  const pendingDetail = status === 'loading' ? '…' : t('storage.unreadableTitle');
  return (
    <ListRow
      emoji={database.icon}
      title={database.name}
      detail={status === 'ready' ? t('databases.entryCount', { count: entryCount }) : pendingDetail}
      onPress={() => navigate('database', { databaseId: database.id })}
      {...rowProps}
    />
  );
}
