import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ChipsField } from '@/components/ui/ChipsField';
import type { ImportColumn } from '@/formats/csv/detect-columns';
import { useFormat } from '@/hooks/useFormat';
import type { ColumnFormat } from '@/rules/parse-column';
import { type DateOrder, parseDate } from '@/rules/parse-date';
import type { DecimalMark } from '@/rules/typed-number';

type AmbiguityFieldProps = {
  column: ImportColumn;
  style: StyleProp<ViewStyle>;
  onFormatChange: (changes: Partial<ColumnFormat>) => void;
};

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const DECIMAL_MARKS: DecimalMark[] = ['.', ','];

/** Offers both interpretations of an ambiguous date or number, if the column has one. */
export function AmbiguityField({ column, style, onFormatChange }: AmbiguityFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    ambiguousDate,
    ambiguousNumber,
    format: { type, dateOrder, decimalMark },
  } = column;

  if (type === 'date' && ambiguousDate) {
    return (
      <ChipsField
        label={t('csv.ambiguous', { value: ambiguousDate })}
        choices={DATE_ORDERS.flatMap((value) => {
          const day = parseDate(ambiguousDate, value);
          return day ? { value, label: format.day(day) } : [];
        })}
        value={dateOrder}
        onChange={(value) => onFormatChange({ dateOrder: value })}
        style={style}
      />
    );
  }
  if (type !== 'number' || !ambiguousNumber) return null;
  return (
    <ChipsField
      label={t('csv.ambiguous', { value: ambiguousNumber })}
      choices={DECIMAL_MARKS.map((value) => ({
        value,
        label: t(ambiguousNumber.includes(value) ? 'csv.asDecimal' : 'csv.asThousands'),
      }))}
      value={decimalMark}
      onChange={(value) => onFormatChange({ decimalMark: value })}
      style={style}
    />
  );
}
