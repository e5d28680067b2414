import { useDeferredValue, useMemo } from 'react';

import { getEntriesStore } from '@/context/database-stores';
import { useFormat } from '@/hooks/useFormat';
import { useSavedWhileFocused } from '@/hooks/useSavedWhileFocused';
import { filterEntries, getActiveFilters, searchEntries } from '@/rules/entry-filtering';
import { listEntries } from '@/rules/entry-shards';
import { getActiveSort, sortEntries } from '@/rules/entry-sorting';
import type { Database } from '@/types/database';

import { useSearchIndex } from './useSearchIndex';

/** Sorts, filters and searches in that order, so that typing a `query` does not sort again. */
export function useVisibleEntries(database: Database, query: string) {
  const format = useFormat();
  const { properties, view } = database;
  const allEntries = listEntries(useSavedWhileFocused(getEntriesStore(database.id)));
  const sort = getActiveSort(database);
  const deferredQuery = useDeferredValue(query);

  const filters = useMemo(
    () => getActiveFilters(properties, view.filters),
    [properties, view.filters],
  );
  const searchIndex = useSearchIndex(properties, allEntries);
  const sorted = useMemo(
    () => sortEntries(allEntries, properties, sort, format.compare),
    [allEntries, properties, sort, format],
  );
  const filtered = useMemo(() => filterEntries(sorted, filters), [sorted, filters]);
  const entries = useMemo(
    () => searchEntries(filtered, deferredQuery, searchIndex),
    [filtered, deferredQuery, searchIndex],
  );

  return { entries, filters, appliedQuery: deferredQuery, totalCount: allEntries.length };
}
