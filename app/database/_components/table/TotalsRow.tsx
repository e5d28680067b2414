import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

import { type TableLayout, useTableStyles } from './table-layout';

type TotalsRowProps = { rowCount: number; tableLayout: TableLayout };

/** Sits under the header, where neither the keyboard nor the add button can cover it. */
export function TotalsRow({
  rowCount,
  tableLayout: { columns, titleWidth, pinnedStyle },
}: TotalsRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useTableStyles();
  if (!columns.some(({ summary }) => summary)) return null;
  return (
    <View style={[styles.row, styles.shaded]} testID="table-totals">
      <Animated.View
        style={[styles.cell, styles.titleCell, styles.shaded, { width: titleWidth }, pinnedStyle]}
      >
        <Text variant="label">{t('common.total')}</Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {t('databases.entryCount', { count: rowCount })}
        </Text>
      </Animated.View>
      {columns.map(({ property, width, summary }) => (
        <View key={property.id} style={[styles.cell, { width }]}>
          {summary && (
            <FittedText variant="label" style={styles.number}>
              {format.formatDecimal(summary.total, summary.minDecimals)}
            </FittedText>
          )}
        </View>
      ))}
    </View>
  );
}
