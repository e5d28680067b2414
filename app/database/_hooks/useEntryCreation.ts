import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { getEntriesStore } from '@/context/database-stores';
import { addEntries, buildEntry, discardUneditedEntry } from '@/context/entry-actions';
import { showProblem } from '@/context/prompt-store';
import { countEntries } from '@/rules/entry-shards';
import type { Entry } from '@/types/database';

/** Adds an entry and opens its page. On return, the entry is discarded if it was not edited. */
export function useEntryCreation(databaseId: string) {
  const navigation = useNavigation();
  const [addedEntryId, setAddedEntryId] = useState<string>();

  function addEntry(values: Entry['values']) {
    // A double tap adds one entry.
    if (!navigation.isFocused()) return;
    if (countEntries(getEntriesStore(databaseId).getState().data) >= LIMITS.entries)
      return showProblem('databases.problems.tooManyEntries');
    const entry = buildEntry('', values);
    addEntries(databaseId, [entry]);
    navigation.navigate('entry', { databaseId, entryId: entry.id });
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      discardUneditedEntry(databaseId, entry);
      setAddedEntryId(entry.id);
    });
  }

  return { addEntry, addedEntryId };
}
