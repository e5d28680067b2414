import { createContext, use } from 'react';

import type { SortController } from './sort-controller';

type SortContextValue = { controller: SortController; openMenu: (id: string) => void };

export const SortContext = createContext<SortContextValue | undefined>(undefined);

export function useSortContext(): SortContextValue {
  const value = use(SortContext);
  if (!value) throw new Error('useSortContext requires a SortableList ancestor');
  return value;
}
