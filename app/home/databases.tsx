import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdBanner } from '@/components/AdBanner';
import { confirmDatabaseDeletion } from '@/components/database/confirm-database-deletion';
import { DatabaseRow } from '@/components/database/DatabaseRow';
import { DatabaseSheet } from '@/components/database/DatabaseSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { type RowMenu, SortableList } from '@/components/ui/drag/SortableList';
import { SortHandle } from '@/components/ui/drag/SortHandle';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { createDeleteItem } from '@/components/ui/menu-items';
import { Screen, useContentPadding } from '@/components/ui/Screen';
import { type CsvImport, pickCsvFile } from '@/context/csv-actions';
import {
  deleteDatabase,
  isDatabaseLimitReached,
  moveDatabase,
  type NewDatabase,
} from '@/context/database-actions';
import { databasesStore, selectDatabaseList } from '@/context/database-stores';
import { showProblem } from '@/context/prompt-store';
import { useSaved } from '@/context/storage/saved-store';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { listIds } from '@/rules/lists';
import type { Database } from '@/types/database';

import { ImportSheet } from './databases/_components/ImportSheet';
import { TemplateSheet } from './databases/_components/TemplateSheet';

export function DatabasesScreen() {
  const { t } = useTranslation();
  const padding = useContentPadding(true);
  const databasesById = useSaved(databasesStore);
  const databases = selectDatabaseList(databasesById);
  const { runAction, isRunning } = useAsyncAction();
  const [csvImport, setCsvImport] = useState<CsvImport>();
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const [editor, setEditor] = useState<{ database?: Database; template?: NewDatabase }>();

  function chooseCsvFile() {
    return runAction(async () => setCsvImport(await pickCsvFile()), 'problems.fileUnreadable');
  }

  function addDatabase() {
    if (isDatabaseLimitReached()) showProblem('databases.problems.tooManyDatabases');
    else setIsChoosingTemplate(true);
  }

  async function handleDelete(database: Database) {
    if (await confirmDatabaseDeletion(database)) await deleteDatabase(database.id);
  }

  function renderRow(id: string) {
    const database = databasesById[id];
    if (!database) return null;
    return (
      <DatabaseRow
        database={database}
        accessory={<SortHandle id={id} name={database.name} />}
        style={layout.spacedRow}
        testID="database-row"
      />
    );
  }

  function getMenu(id: string): RowMenu | undefined {
    const database = databasesById[id];
    return (
      database && {
        title: database.name,
        items: [
          { icon: 'edit', title: t('databases.rename'), onPress: () => setEditor({ database }) },
          createDeleteItem(() => handleDelete(database)),
        ],
      }
    );
  }

  return (
    <Screen
      eyebrow={t('common.appName')}
      title={t('tabs.databases')}
      add={{ label: t('databases.create'), onPress: addDatabase }}
      actions={
        <IconButton
          icon="upload-file"
          label={t('csv.import')}
          aria-busy={isRunning}
          onPress={chooseCsvFile}
          testID="import-csv"
        />
      }
      isFixed
    >
      <SortableList
        ids={listIds(databases)}
        renderRow={renderRow}
        getMenu={getMenu}
        onMove={moveDatabase}
        contentContainerStyle={padding}
        ListHeaderComponent={
          isRunning ? (
            <View style={layout.spacedRow}>
              <Banner message={t('csv.reading')} />
            </View>
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState
            icon="table-chart"
            title={t('databases.emptyTitle')}
            message={t('databases.emptyMessage')}
          >
            <Button icon="add" label={t('databases.create')} onPress={addDatabase} />
            <Button
              variant="secondary"
              icon="upload-file"
              label={t('csv.import')}
              onPress={chooseCsvFile}
            />
          </EmptyState>
        }
        ListFooterComponent={<AdBanner style={layout.spacedRow} />}
      />
      {isChoosingTemplate && (
        <TemplateSheet
          onSelect={(template) => setEditor({ template })}
          onClose={() => setIsChoosingTemplate(false)}
        />
      )}
      {csvImport && <ImportSheet csvImport={csvImport} onClose={() => setCsvImport(undefined)} />}
      {editor && <DatabaseSheet {...editor} onClose={() => setEditor(undefined)} />}
    </Screen>
  );
}
