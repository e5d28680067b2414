import { useSyncExternalStore } from 'react';

import { currentLedger, PAY_STORES } from '@/context/ledger';
import type { Ledger } from '@/rules/ledger';

import { subscribeToAll } from './useLoadStatus';

const subscribe = (listener: () => void) => subscribeToAll(PAY_STORES, listener);

/** For code that also runs before onboarding, or with unreadable pay data. */
export function useLedgerIfAny(): Ledger | undefined {
  return useSyncExternalStore(subscribe, currentLedger);
}

/** For screens whose route needs the pay stores. */
export function useLedger(): Ledger {
  const ledger = useLedgerIfAny();
  if (!ledger) throw new Error('There is no pay data to show');
  return ledger;
}
