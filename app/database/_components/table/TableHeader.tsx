import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { PROPERTY_ICONS } from '@/components/database/property-types';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { updateView } from '@/context/database-actions';
import { type Database, TITLE_COLUMN_ID } from '@/types/database';

import { type TableLayout, useTableStyles } from './table-layout';

type TableHeaderProps = { database: Database; tableLayout: TableLayout };

export function TableHeader({
  database,
  tableLayout: { columns, titleWidth, pinnedStyle },
}: TableHeaderProps) {
  const { t } = useTranslation();
  const tableStyles = useTableStyles();
  return (
    <View style={tableStyles.row}>
      <Animated.View
        style={[tableStyles.cell, tableStyles.titleCell, { width: titleWidth }, pinnedStyle]}
      >
        <SortButton
          database={database}
          columnId={TITLE_COLUMN_ID}
          name={t('databases.title')}
          icon="title"
        />
      </Animated.View>
      {columns.map(({ property: { id, name, type }, width }) => (
        <View key={id} style={[tableStyles.cell, { width }]}>
          <SortButton
            database={database}
            columnId={id}
            name={name}
            icon={PROPERTY_ICONS[type]}
            isRightAligned={type === 'number'}
          />
        </View>
      ))}
    </View>
  );
}

type SortButtonProps = {
  database: Database;
  columnId: string;
  name: string;
  icon: IconName;
  isRightAligned?: boolean;
};

/** Cycles through ascending, descending and unsorted. */
function SortButton({ database, columnId, name, icon, isRightAligned }: SortButtonProps) {
  const { t } = useTranslation();
  const sort = database.view.sort?.columnId === columnId ? database.view.sort : undefined;
  const nextSort = sort?.isDescending ? undefined : { columnId, isDescending: sort !== undefined };
  const sortIcon = sort?.isDescending ? 'arrow-downward' : 'arrow-upward';
  const color = sort ? 'link' : 'muted';
  return (
    <Touchable
      aria-label={t('databases.sortByColumn', { name })}
      onPress={() => updateView(database.id, { sort: nextSort })}
      style={[styles.button, isRightAligned && styles.rightAligned]}
    >
      <Icon name={sort ? sortIcon : icon} size={16} color={color} />
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.xs,
  },
  rightAligned: { justifyContent: 'flex-end' },
  label: { flexShrink: 1 },
});
