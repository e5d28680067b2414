import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import type { HelpEntry } from '@/i18n/help';
import { createFuzzySearch } from '@/rules/fuzzy-search';
import { memoizeByReference } from '@/rules/memoize';

import { HelpRow } from './HelpRow';

type SearchResultsProps = { entries: HelpEntry[]; query: string };

const MAX_RESULT_COUNT = 15;

const getSearch = memoizeByReference((entries: HelpEntry[]) => createFuzzySearch(entries));

export const SearchResults = memo(function SearchResults({ entries, query }: SearchResultsProps) {
  const { t } = useTranslation();
  const results = getSearch(entries)(query).slice(0, MAX_RESULT_COUNT);
  if (results.length === 0)
    return (
      <EmptyState
        icon="search-off"
        tone="muted"
        title={t('help.noResultsTitle')}
        message={t('help.noResultsMessage')}
      />
    );
  return (
    <Group>
      {results.map((entry) => (
        <HelpRow key={entry.id} entry={entry} />
      ))}
    </Group>
  );
});
