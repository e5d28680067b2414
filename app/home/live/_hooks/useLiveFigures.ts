import { createContext, use, useCallback, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useTicker } from '@/hooks/useClock';
import { useIsHidden } from '@/hooks/useIsHidden';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useLedger } from '@/hooks/useLedger';
import { type Moment, momentAt } from '@/rules/clock';
import type { Ledger } from '@/rules/ledger';
import { type LiveFigures, liveFigures } from '@/rules/live';

export type FiguresStore = StoreApi<LiveFigures>;

export const FiguresContext = createContext<FiguresStore | undefined>(undefined);

/** Keeps the figures in a store of their own, so that a tick redraws only those that changed. */
export function useFiguresStore(ledger: Ledger): FiguresStore {
  const [store] = useState(() => createStore(() => liveFigures(ledger, momentAt(Date.now()))));
  const isHidden = useIsHidden();

  const onTick = useCallback(
    (now: Moment) => {
      const figures = liveFigures(ledger, now);
      store.setState(figures, true);
      if (figures.status.kind !== 'working') return figures.status.changesIn;
      // With the amounts hidden, only the time left moves.
      return isHidden ? 60 - (now.second % 60) : 1;
    },
    [ledger, store, isHidden],
  );
  useTicker(onTick, useIsOnScreen());

  return store;
}

export function useFigure<Figure>(select: (figures: LiveFigures) => Figure): Figure {
  const store = use(FiguresContext);
  if (!store) throw new Error('Live figures are used outside Live');
  return useStore(store, select);
}

/** The figures at the start of this minute, for what need not move each second. */
export function useMinuteFigures(): LiveFigures {
  const day = useFigure(({ now }) => now.day);
  const second = useFigure(({ now }) => now.second - (now.second % 60));
  return liveFigures(useLedger(), { day, second });
}
