import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { SPACE } from '@/constants/theme';
import { updateView } from '@/context/database-actions';
import type { ActiveFilter } from '@/rules/entry-filtering';
import { getActiveSort } from '@/rules/entry-sorting';
import { joinDetails, truncateText } from '@/rules/text';
import type { Database } from '@/types/database';

import { ViewSheet } from './ViewSheet';

type ViewControlsProps = {
  database: Database;
  filters: readonly ActiveFilter[];
  query: string;
  onQueryChange: (query: string) => void;
};

export function ViewControls({ database, filters, query, onQueryChange }: ViewControlsProps) {
  const { t } = useTranslation();
  const [isEditingView, setIsEditingView] = useState(false);
  const sort = getActiveSort(database);
  const sortName =
    database.properties.find(({ id }) => id === sort?.columnId)?.name ?? t('databases.title');
  const summary = joinDetails(
    ...filters.map(({ options }) => options.map(({ name }) => name).join(', ')),
    sort &&
      t(sort.isDescending ? 'databases.sortedDescending' : 'databases.sortedAscending', {
        name: sortName,
      }),
  );
  const otherLayout = database.view.layout === 'table' ? 'board' : 'table';

  return (
    <>
      <SearchField label={t('common.search')} value={query} onChange={onQueryChange} />
      <View style={styles.chips}>
        <View style={styles.summary}>
          <Chip
            role="button"
            icon="filter-list"
            label={summary ? truncateText(summary, 60) : t('databases.sortAndFilter')}
            isChosen={summary !== ''}
            onPress={() => setIsEditingView(true)}
          />
        </View>
        <Chip
          role="button"
          icon={otherLayout === 'board' ? 'view-kanban' : 'table-rows'}
          label={t(`databases.layouts.${otherLayout}`)}
          onPress={() => updateView(database.id, { layout: otherLayout })}
        />
      </View>
      {isEditingView && <ViewSheet database={database} onClose={() => setIsEditingView(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  summary: { flexShrink: 1 },
});
