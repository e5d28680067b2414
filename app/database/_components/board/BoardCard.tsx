import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionPills } from '@/components/database/OptionPills';
import { DragHandle } from '@/components/ui/drag/DragHandle';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { formatEntryTitle, formatValue } from '@/i18n/value-format';
import type { NumberSummary } from '@/rules/entry-aggregation';
import { joinDetails, truncateText } from '@/rules/text';
import type { Database, Entry } from '@/types/database';

import type { BoardController } from './board-controller';

export type BoardCardProps = {
  database: Database;
  entry: Entry;
  numberSummaries: ReadonlyMap<string, NumberSummary>;
  controller: BoardController;
  onOpenMenu: (entry: Entry) => void;
};

const MAX_DETAIL_COUNT = 2;

export const BoardCard = memo(function BoardCard({
  database,
  entry,
  numberSummaries,
  controller,
  onOpenMenu,
}: BoardCardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const styles = useStyles();
  const callbacks = useMemo(() => controller.createDragCallbacks(entry), [controller, entry]);
  const title = formatEntryTitle(entry);
  const filledProperties = database.properties.filter(({ id }) => entry.values[id] !== undefined);
  const tagsProperty = filledProperties.find(({ type }) => type === 'tags');
  const details = filledProperties
    .filter(({ type }) => type === 'number' || type === 'date' || type === 'text')
    .slice(0, MAX_DETAIL_COUNT)
    .map((property) =>
      truncateText(
        formatValue(
          property,
          entry.values[property.id],
          format,
          numberSummaries.get(property.id)?.minDecimals,
        ),
        LIMITS.nameLength,
      ),
    );

  return (
    <View style={styles.card} testID="board-card">
      <Touchable
        onPress={() => navigate('entry', { databaseId: database.id, entryId: entry.id })}
        style={[layout.fill, styles.content]}
      >
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {joinDetails(...details)}
          </Text>
        )}
        {tagsProperty && (
          <OptionPills property={tagsProperty} value={entry.values[tagsProperty.id]} isWrapping />
        )}
      </Touchable>
      <DragHandle
        label={t('databases.moveCard', { name: title })}
        callbacks={callbacks}
        onPress={() => onOpenMenu(entry)}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginHorizontal: SPACE.sm,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACE.xs, paddingLeft: SPACE.md, paddingVertical: SPACE.md },
}));
