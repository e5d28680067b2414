import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionChips } from '@/components/database/OptionChips';
import { Button } from '@/components/ui/Button';
import { ChipsField } from '@/components/ui/ChipsField';
import { Field } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { updateView } from '@/context/database-actions';
import { useOverlay } from '@/hooks/useOverlay';
import { findGroupProperty } from '@/rules/entry-aggregation';
import { getActiveSort } from '@/rules/entry-sorting';
import { toggled } from '@/rules/lists';
import { type Database, type DatabaseView, type Property, TITLE_COLUMN_ID } from '@/types/database';

type ViewSheetProps = { database: Database; onClose: () => void };

/** Edits a draft of the sort, filters and grouping, and commits it on Apply. */
export function ViewSheet({ database, onClose }: ViewSheetProps) {
  const { t } = useTranslation();
  const sheet = useOverlay(onClose);
  const { properties, view } = database;
  const [sort, setSort] = useState(getActiveSort(database));
  const [filters, setFilters] = useState(view.filters);
  const [groupPropertyId, setGroupPropertyId] = useState(findGroupProperty(database)?.id);
  const statusProperties = properties.filter(({ type }) => type === 'status');
  const toChoice = ({ id, name }: Property) => ({ value: id, label: name });

  function applyView(changes: Partial<DatabaseView>) {
    updateView(database.id, changes);
    sheet.close();
  }

  const footer = (
    <View style={layout.pair}>
      <Button
        variant="secondary"
        label={t('databases.reset')}
        onPress={() => applyView({ sort: undefined, filters: {} })}
      />
      <Button
        label={t('databases.apply')}
        style={layout.fill}
        onPress={() => applyView({ sort, filters, groupPropertyId })}
      />
    </View>
  );

  return (
    <Sheet overlay={sheet} title={t('databases.sortAndFilter')} footer={footer}>
      <ChipsField
        label={t('databases.sortBy')}
        choices={[
          { value: undefined, label: t('databases.unsorted') },
          { value: TITLE_COLUMN_ID, label: t('databases.title') },
          ...properties.map(toChoice),
        ]}
        value={sort?.columnId}
        onChange={(columnId) =>
          setSort(columnId ? { columnId, isDescending: sort?.isDescending ?? false } : undefined)
        }
      />
      {sort && (
        <Segmented
          label={t('databases.sortDirection')}
          choices={[
            { value: false, label: t('databases.ascending') },
            { value: true, label: t('databases.descending') },
          ]}
          value={sort.isDescending}
          onChange={(isDescending) => setSort({ ...sort, isDescending })}
        />
      )}
      {view.layout === 'board' && statusProperties.length > 1 && (
        <ChipsField
          label={t('databases.groupBy')}
          choices={statusProperties.map(toChoice)}
          value={groupPropertyId}
          onChange={setGroupPropertyId}
        />
      )}
      {properties
        .filter(({ options }) => options.length > 0)
        .map(({ id, name, options }) => (
          <Field key={id} label={t('databases.filterBy', { name })}>
            <OptionChips
              options={options}
              selectedIds={filters[id] ?? []}
              onToggle={(optionId) =>
                setFilters({ ...filters, [id]: toggled(filters[id] ?? [], optionId) })
              }
            />
          </Field>
        ))}
    </Sheet>
  );
}
