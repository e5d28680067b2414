import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DatabaseLoader } from '@/components/database/DatabaseLoader';
import { LoadedScreen } from '@/components/LoadedScreen';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { getPageStore } from '@/context/database-stores';
import { deleteEntry } from '@/context/entry-actions';
import { showUndoToast } from '@/context/prompt-store';
import { flushSaves } from '@/context/storage/save-queue';
import { formatEntryTitle } from '@/i18n/value-format';
import type { Database } from '@/types/database';

import type { StackRoutes } from './_navigation/routes';
import { BlockEditor } from './entry/_components/editor/BlockEditor';
import { EntryFields } from './entry/_components/fields/EntryFields';
import { useEntry } from './entry/_hooks/useEntry';

export function EntryScreen() {
  const { databaseId, entryId } = useRoute<RouteProp<StackRoutes, 'entry'>>().params;
  return (
    <DatabaseLoader databaseId={databaseId}>
      {(database) => <EntryContent key={entryId} database={database} entryId={entryId} />}
    </DatabaseLoader>
  );
}

function EntryContent({ database, entryId }: { database: Database; entryId: string }) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const reference = useMemo(() => ({ databaseId: database.id, entryId }), [database.id, entryId]);
  const entry = useEntry(reference);
  const header = useMemo(
    () => <EntryFields database={database} reference={reference} />,
    [database, reference],
  );

  useEffect(() => () => void flushSaves(), []);

  if (!entry) return <NotFoundScreen />;
  const title = formatEntryTitle(entry);

  function handleDelete() {
    goBack();
    showUndoToast(title, deleteEntry(reference));
  }

  return (
    <LoadedScreen stores={[getPageStore(reference)]} title={title}>
      <Screen
        eyebrow={database.name}
        title={title}
        actions={
          <IconButton
            icon="delete-outline"
            label={t('databases.deleteEntry')}
            onPress={handleDelete}
          />
        }
        isFixed
      >
        <BlockEditor reference={reference} header={header} />
      </Screen>
    </LoadedScreen>
  );
}
