import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useContentPadding } from '@/components/ui/Screen';
import { saveEntryValue } from '@/context/entry-actions';
import {
  findGroupProperty,
  groupEntriesByStatus,
  summarizeNumberColumns,
} from '@/rules/entry-aggregation';
import type { Database, Entry, PropertyOption } from '@/types/database';

import { BOARD_COLUMN_GAP, BOARD_PADDING, createBoardController } from './board-controller';
import { BoardColumn } from './BoardColumn';
import { DragPreview } from './DragPreview';

type EntryBoardProps = {
  database: Database;
  entries: readonly Entry[];
  onOpenProperties: () => void;
};

export function EntryBoard({ database, entries, onOpenProperties }: EntryBoardProps) {
  const { t } = useTranslation();
  const padding = useContentPadding(true);
  const [controller] = useState(createBoardController);
  const [menuEntry, setMenuEntry] = useState<Entry>();
  const property = findGroupProperty(database);
  const groups = useMemo(
    () => (property ? groupEntriesByStatus(entries, property) : []),
    [entries, property],
  );
  const numberSummaries = useMemo(
    () => summarizeNumberColumns(entries, database.properties),
    [entries, database.properties],
  );
  const {
    setScrollView,
    scroller: { setViewport, scrollProps },
  } = controller;

  function moveEntry(entry: Entry, option: PropertyOption | undefined) {
    if (property)
      saveEntryValue({ databaseId: database.id, entryId: entry.id }, property.id, option?.id);
  }

  useEffect(() =>
    controller.setDropHandler((entry, columnIndex) =>
      moveEntry(entry, (groups[columnIndex] ?? groups.at(-1))?.option),
    ),
  );

  if (!property) {
    return (
      <ScrollView contentContainerStyle={padding}>
        <EmptyState
          icon="view-kanban"
          title={t('databases.noStatusTitle')}
          message={t('databases.noStatusMessage')}
        >
          <Button icon="tune" label={t('databases.properties')} onPress={onOpenProperties} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <GestureHandlerRootView>
      <View ref={setViewport} collapsable={false} style={layout.fill}>
        <ScrollView
          ref={setScrollView}
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.columns}
          {...scrollProps}
        >
          {groups.map((group, index) => (
            <BoardColumn
              key={group.option?.id ?? ''}
              database={database}
              group={group}
              numberSummaries={numberSummaries}
              columnIndex={index}
              controller={controller}
              onOpenMenu={setMenuEntry}
            />
          ))}
        </ScrollView>
        <DragPreview controller={controller} />
      </View>
      {menuEntry && (
        <MenuSheet
          title={t('databases.moveTo')}
          items={[...property.options, undefined].map((option) => ({
            title: option?.name ?? t('databases.noStatus'),
            isChosen: option?.id === menuEntry.values[property.id],
            onPress: () => moveEntry(menuEntry, option),
          }))}
          onClose={() => setMenuEntry(undefined)}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  columns: { gap: BOARD_COLUMN_GAP, paddingHorizontal: BOARD_PADDING },
});
