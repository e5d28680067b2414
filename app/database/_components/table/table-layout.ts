import type { ViewStyle } from 'react-native';
import type { AnimatedStyle } from 'react-native-reanimated';

import { widthInEms } from '@/components/ui/FittedText';
import { SPACE, TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { Format } from '@/i18n/format';
import type { NumberSummary } from '@/rules/entry-aggregation';
import type { Property, PropertyType } from '@/types/database';

export type TableColumn = { property: Property; width: number; summary: NumberSummary | undefined };

export type TableLayout = {
  columns: TableColumn[];
  titleWidth: number;
  rowHeight: number;
  /** Translates the title cell by the horizontal scroll offset, which keeps it in view. */
  pinnedStyle: AnimatedStyle<ViewStyle>;
};

/** Fits two lines of a title at the default font scale. */
export const ROW_HEIGHT = 52;

const COLUMN_WIDTHS: Record<PropertyType, number> = {
  text: 170,
  number: 120,
  date: 124,
  status: 136,
  tags: 190,
  checkbox: 104,
  url: 170,
};

/** A number column widens to fit its digits. */
export function getColumnWidth(
  type: PropertyType,
  summary: NumberSummary | undefined,
  format: Format,
): number {
  const widestText = summary
    ? format.formatDecimal(-summary.maxMagnitude, summary.minDecimals)
    : '';
  return Math.max(
    COLUMN_WIDTHS[type],
    Math.ceil(widthInEms(widestText) * TYPE.small.fontSize) + 2 * SPACE.md,
  );
}

export const useTableStyles = themedStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    justifyContent: 'flex-start',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  cell: { justifyContent: 'center', paddingHorizontal: SPACE.md },
  textCell: { alignSelf: 'center', paddingHorizontal: SPACE.md },
  titleCell: {
    zIndex: 1,
    paddingLeft: SPACE.lg,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  shaded: { backgroundColor: colors.field },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
