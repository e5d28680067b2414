import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listTypeChoices } from '@/components/database/property-types';
import { ListRow } from '@/components/ui/ListRow';
import { SelectRow } from '@/components/ui/SelectRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { newId } from '@/device/ids';
import { isFilledCell } from '@/formats/csv/classify-rows';
import { type ImportColumn, needsDateOrder, parseImportColumn } from '@/formats/csv/detect-columns';
import type { ColumnFormat } from '@/rules/parse-column';
import { joinDetails, truncateText } from '@/rules/text';
import type { PropertyType } from '@/types/database';
import { isNameTooLong } from '@/types/primitives';

import { AmbiguityField } from './AmbiguityField';

type ImportColumnRowProps = {
  column: ImportColumn;
  isTitle: boolean;
  onUseAsTitle: () => void;
  onFormatChange: (changes: Partial<ColumnFormat>) => void;
};

const EXAMPLE_COUNT = 2;

export function ImportColumnRow({
  column,
  isTitle,
  onUseAsTitle,
  onFormatChange,
}: ImportColumnRowProps) {
  const { t } = useTranslation();
  const {
    name,
    texts,
    format: { type },
  } = column;
  const examples = useMemo(
    () =>
      texts
        .filter(isFilledCell)
        .slice(0, EXAMPLE_COUNT)
        .map((text) => truncateText(text.replaceAll('\n', ' '), 24)),
    [texts],
  );
  const overflowCount = useMemo(
    () =>
      (isTitle
        ? column.texts.filter(isNameTooLong)
        : parseImportColumn(column, newId).rejectedIndexes
      ).length,
    [column, isTitle],
  );

  return (
    <>
      {isTitle ? (
        <ListRow
          icon="title"
          tone="positive"
          title={name}
          detail={joinDetails(t('databases.title'), ...examples)}
        />
      ) : (
        <>
          <SelectRow<PropertyType | 'title'>
            title={name}
            detail={joinDetails(t(`databases.types.${type}`), ...examples)}
            choices={[
              ...listTypeChoices(t),
              { value: 'title', label: t('databases.title'), icon: 'title' },
            ]}
            value={type}
            onChange={(choice) =>
              choice === 'title' ? onUseAsTitle() : onFormatChange({ type: choice })
            }
          />
          <AmbiguityField column={column} style={styles.note} onFormatChange={onFormatChange} />
        </>
      )}
      {overflowCount > 0 && !needsDateOrder(column) && (
        <Text variant="small" color="warning" style={styles.note}>
          {t('csv.overflow', { count: overflowCount })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
