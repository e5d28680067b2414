import type { ReactNode } from 'react';

import type { Loadable } from '@/context/storage/saved-store';
import { useLoadStatus } from '@/hooks/useLoadStatus';

import { UnreadableData } from './UnreadableData';

type LoadedProps = { stores: readonly Loadable[]; children: ReactNode };

/** Shows part of a screen once its stores have loaded, or why they have not. */
export function Loaded({ stores, children }: LoadedProps) {
  const status = useLoadStatus(stores);
  if (status === 'loading') return null;
  return status === 'ready' ? children : <UnreadableData stores={stores} problem={status} />;
}
