import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { layout } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { useContentPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { StatusGroup } from '@/rules/entry-aggregation';

import { BOARD_COLUMN_WIDTH } from './board-controller';
import { BoardCard, type BoardCardProps } from './BoardCard';

type BoardColumnProps = Omit<BoardCardProps, 'entry'> & { group: StatusGroup; columnIndex: number };

export const BoardColumn = memo(function BoardColumn({
  group: { option, entries },
  columnIndex,
  ...cardProps
}: BoardColumnProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { paddingBottom } = useContentPadding(true);
  const isDropTarget = useStore(
    cardProps.controller.store,
    ({ drag }) => drag?.columnIndex === columnIndex,
  );
  return (
    <View style={[styles.column, isDropTarget && styles.dropTarget]} testID="board-column">
      <View accessible role="heading" aria-level={2} style={[layout.row, styles.header]}>
        <Pill
          label={option?.name ?? t('databases.noStatus')}
          tone={option?.tone ?? 'muted'}
          style={styles.pill}
        />
        <Text variant="label" color="muted">
          {format.number(entries.length)}
        </Text>
      </View>
      <FlatList
        data={entries}
        renderItem={({ item }) => <BoardCard entry={item} {...cardProps} />}
        initialNumToRender={5}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  column: {
    width: BOARD_COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.row,
    borderTopRightRadius: RADIUS.row,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.edge,
    backgroundColor: colors.row,
  },
  dropTarget: { borderColor: colors.link, backgroundColor: colors.linkTint },
  header: { justifyContent: 'space-between', padding: SPACE.md },
  pill: { flexShrink: 1 },
}));
