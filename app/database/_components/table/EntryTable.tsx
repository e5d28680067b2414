import { memo, useEffect, useMemo, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useContentPadding } from '@/components/ui/Screen';
import { RADIUS, SIZE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { summarizeNumberColumns } from '@/rules/entry-aggregation';
import { listIds } from '@/rules/lists';
import { clamp, sum } from '@/rules/numbers';
import type { Database, Entry } from '@/types/database';

import { EntryRow } from './EntryRow';
import { getColumnWidth, ROW_HEIGHT } from './table-layout';
import { TableHeader } from './TableHeader';
import { TotalsRow } from './TotalsRow';

type EntryTableProps = {
  database: Database;
  entries: readonly Entry[];
  query: string;
  /** The table scrolls to this entry when the id changes. */
  addedEntryId: string | undefined;
};

const MIN_TITLE_WIDTH_RATIO = 0.4;

export const EntryTable = memo(function EntryTable({
  database,
  entries,
  query,
  addedEntryId,
}: EntryTableProps) {
  const styles = useStyles();
  const format = useFormat();
  const { paddingBottom } = useContentPadding(true);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { id: databaseId, properties, view } = database;
  const listRef = useRef<FlatList<Entry>>(null);
  const revealedEntryIdRef = useRef<string>(undefined);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const scale = clamp(fontScale, 1, 2);
  const rowHeight = Math.round(ROW_HEIGHT * scale);

  const tableLayout = useMemo(() => {
    const summaries = summarizeNumberColumns(entries, properties);
    const columns = properties.map((property) => ({
      property,
      width: getColumnWidth(property.type, summaries.get(property.id), format) * scale,
      summary: summaries.get(property.id),
    }));
    const viewportWidth = Math.min(windowWidth, SIZE.column);
    const columnsWidth = sum(columns.map(({ width }) => width));
    const titleWidth = Math.max(
      Math.round(viewportWidth * MIN_TITLE_WIDTH_RATIO),
      viewportWidth - columnsWidth,
    );
    return { columns, titleWidth, rowHeight, pinnedStyle, width: titleWidth + columnsWidth };
  }, [entries, properties, format, windowWidth, scale, rowHeight, pinnedStyle]);

  useEffect(() => {
    if (!addedEntryId || addedEntryId === revealedEntryIdRef.current) return;
    const index = listIds(entries).indexOf(addedEntryId);
    if (index < 0) return;
    revealedEntryIdRef.current = addedEntryId;
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, [entries, addedEntryId]);

  return (
    <View style={styles.table}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={1}
      >
        <View style={{ width: tableLayout.width }}>
          <TableHeader database={database} tableLayout={tableLayout} />
          <TotalsRow rowCount={entries.length} tableLayout={tableLayout} />
          <FlatList
            // A new sort, filter or query restarts at the top and renders only the first rows.
            key={JSON.stringify([view.sort, view.filters, query])}
            ref={listRef}
            data={entries}
            renderItem={({ item }) => (
              <EntryRow databaseId={databaseId} entry={item} tableLayout={tableLayout} />
            )}
            getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
            initialNumToRender={12}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  table: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
