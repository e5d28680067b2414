import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { OptionPills } from '@/components/database/OptionPills';
import { CheckboxIcon } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { formatEntryTitle, formatValue } from '@/i18n/value-format';
import { hasOptions } from '@/rules/property-options';
import type { Entry } from '@/types/database';

import { type TableColumn, type TableLayout, useTableStyles } from './table-layout';

type EntryRowProps = { databaseId: string; entry: Entry; tableLayout: TableLayout };

// Bounds the text layout cost of a cell, which shows a single line.
const MAX_CELL_LENGTH = 100;

export const EntryRow = memo(function EntryRow({
  databaseId,
  entry,
  tableLayout: { columns, titleWidth, rowHeight, pinnedStyle },
}: EntryRowProps) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const styles = useTableStyles();

  function renderCell({ property, width, summary }: TableColumn) {
    const { id, type } = property;
    const value = entry.values[id];
    if (type === 'checkbox' || hasOptions(type)) {
      return (
        <View key={id} style={[styles.cell, { width }]}>
          {type === 'checkbox' ? (
            <CheckboxIcon isChecked={value === true} />
          ) : (
            <OptionPills property={property} value={value} />
          )}
        </View>
      );
    }
    return (
      <Text
        key={id}
        variant="small"
        color={type === 'url' ? 'link' : 'text'}
        numberOfLines={1}
        style={[styles.textCell, summary && styles.number, { width }]}
      >
        {formatValue(property, value, format, summary?.minDecimals).slice(0, MAX_CELL_LENGTH)}
      </Text>
    );
  }

  return (
    <Touchable
      onPress={() => navigate('entry', { databaseId, entryId: entry.id })}
      style={[styles.row, { height: rowHeight }]}
      testID="entry-row"
    >
      <Animated.View style={[styles.cell, styles.titleCell, { width: titleWidth }, pinnedStyle]}>
        <Text variant="label" color={entry.title ? 'text' : 'muted'} numberOfLines={2}>
          {formatEntryTitle(entry)}
        </Text>
      </Animated.View>
      {columns.map(renderCell)}
    </Touchable>
  );
});
