import { useEffect, useSyncExternalStore } from 'react';

import type { Loadable, LoadStatus } from '@/context/storage/saved-store';

export function subscribeToAll(stores: readonly Loadable[], listener: () => void): () => void {
  const stops = stores.map((store) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/** Loads the stores, and gives `ready` or else the status of the first that is not. */
export function useLoadStatus(stores: readonly Loadable[]): LoadStatus {
  useEffect(() => {
    for (const store of stores) if (store.getState().status === 'loading') void store.load();
  }, [stores]);

  return useSyncExternalStore(
    (listener) => subscribeToAll(stores, listener),
    () =>
      stores.map((store) => store.getState().status).find((status) => status !== 'ready') ??
      'ready',
  );
}
