import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { type SavedStore, useSaved } from '@/context/storage/saved-store';

/** Like `useSaved`, but a screen that is covered by another does not re-render on changes. */
export function useSavedWhileFocused<Data extends object>(store: SavedStore<Data>): Data {
  const isFocused = useIsFocused();
  const currentData = useSaved(store, (data) => (isFocused ? data : undefined));
  const [lastData, setLastData] = useState(() => store.getState().data);
  if (currentData && currentData !== lastData) setLastData(currentData);
  return currentData ?? lastData;
}
