import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DatabaseLoader } from '@/components/database/DatabaseLoader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { updateView } from '@/context/database-actions';
import { getFilterDefaults } from '@/rules/entry-filtering';
import type { Database } from '@/types/database';

import type { StackRoutes } from './_navigation/routes';
import { EntryBoard } from './database/_components/board/EntryBoard';
import { DatabaseMenu } from './database/_components/DatabaseMenu';
import { EntryTable } from './database/_components/table/EntryTable';
import { ViewControls } from './database/_components/ViewControls';
import { useEntryCreation } from './database/_hooks/useEntryCreation';
import { useVisibleEntries } from './database/_hooks/useVisibleEntries';

export function DatabaseScreen() {
  const { databaseId } = useRoute<RouteProp<StackRoutes, 'database'>>().params;
  return (
    <DatabaseLoader databaseId={databaseId}>
      {(database) => <DatabaseContent key={databaseId} database={database} />}
    </DatabaseLoader>
  );
}

function DatabaseContent({ database }: { database: Database }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [query, setQuery] = useState('');
  const { entries, totalCount, filters, appliedQuery } = useVisibleEntries(database, query);
  const { addEntry, addedEntryId } = useEntryCreation(database.id);
  const openProperties = () => navigate('properties', { databaseId: database.id });

  function addVisibleEntry() {
    setQuery('');
    addEntry(getFilterDefaults(filters));
  }

  function clearFilters() {
    setQuery('');
    updateView(database.id, { filters: {} });
  }

  const screenProps = {
    eyebrow: t('databases.entryCount', { count: totalCount }),
    title: `${database.icon}\u00a0${database.name}`,
    add: { label: t('databases.addEntry'), onPress: addVisibleEntry },
    actions: (
      <>
        <IconButton icon="tune" label={t('databases.properties')} onPress={openProperties} />
        <DatabaseMenu database={database} visibleEntries={entries} />
      </>
    ),
  };

  if (totalCount === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="post-add"
          title={t('databases.noEntriesTitle')}
          message={t('databases.noEntriesMessage')}
        >
          <Button icon="add" label={t('databases.addEntry')} onPress={addVisibleEntry} />
          <Button
            variant="secondary"
            icon="tune"
            label={t('databases.properties')}
            onPress={openProperties}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} isFixed>
      <View style={styles.controls}>
        <ViewControls
          database={database}
          filters={filters}
          query={query}
          onQueryChange={setQuery}
        />
        {entries.length === 0 && (
          <Banner
            message={t('databases.noMatch')}
            action={{ label: t('databases.showAll'), onPress: clearFilters }}
          />
        )}
      </View>
      {database.view.layout === 'board' ? (
        <EntryBoard database={database} entries={entries} onOpenProperties={openProperties} />
      ) : (
        <EntryTable
          database={database}
          entries={entries}
          query={appliedQuery}
          addedEntryId={addedEntryId}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
