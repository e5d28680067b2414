import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useLocale } from '@/context/locale-store';
import { useLazyModule } from '@/hooks/useLazyModule';
import { getHelpLoader, listHelpEntries } from '@/i18n/help';

import { SearchResults } from './help/_components/SearchResults';
import { TopicList } from './help/_components/TopicList';

export function HelpScreen() {
  const { t } = useTranslation();
  const { language, format } = useLocale();
  const catalog = useLazyModule(getHelpLoader(language))?.default;
  const entries = useMemo(() => catalog && listHelpEntries(catalog, format), [catalog, format]);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  return (
    <Screen eyebrow={t('tabs.settings')} title={t('help.title')}>
      <SearchField label={t('help.search')} value={query} onChange={setQuery} />
      {entries &&
        (deferredQuery.length > 1 ? (
          <SearchResults entries={entries} query={deferredQuery} />
        ) : (
          <TopicList entries={entries} />
        ))}
    </Screen>
  );
}
