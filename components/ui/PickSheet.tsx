import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useOverlay } from '@/hooks/useOverlay';
import { foldText } from '@/rules/text';

import { Banner } from './Banner';
import { ChoiceRow } from './ChoiceRow';
import { IsGrouped } from './Group';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

type PickSheetProps = {
  title: string;
  note?: string;
  options: readonly { value: string; title: string; detail?: string }[];
  value: string | undefined;
  onChange: (value: string) => void;
  onClose: () => void;
};

/** One choice out of a long list, with a search. */
export function PickSheet({ title, note, options, value, onChange, onClose }: PickSheetProps) {
  const { t } = useTranslation();
  const sheet = useOverlay(onClose);
  const [query, setQuery] = useState('');
  const wanted = foldText(query.trim());
  return (
    <Sheet overlay={sheet} title={title} isFixed>
      <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      {note !== undefined && query === '' && <Banner message={note} />}
      <IsGrouped value>
        <FlatList
          data={options.filter((option) =>
            foldText(`${option.title} ${option.detail ?? ''}`).includes(wanted),
          )}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<Banner message={t('common.noMatch')} />}
          renderItem={({ item }) => (
            <ChoiceRow
              title={item.title}
              detail={item.detail}
              isChosen={item.value === value}
              onPress={() => sheet.close(() => onChange(item.value))}
            />
          )}
        />
      </IsGrouped>
    </Sheet>
  );
}
