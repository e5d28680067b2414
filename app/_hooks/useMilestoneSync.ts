import { useCallback, useEffect } from 'react';

import { PAY_STORES } from '@/context/ledger';
import { useLifecycle } from '@/context/lifecycle-store';
import {
  deleteFutureMilestones,
  milestonesStore,
  recordReachedMilestones,
} from '@/context/milestones-store';
import { useTicker } from '@/hooks/useClock';
import { useLedgerIfAny } from '@/hooks/useLedger';
import { subscribeToAll, useLoadStatus } from '@/hooks/useLoadStatus';
import { getSecondsBetween, type Moment } from '@/rules/clock';

/** Records each milestone when it is crossed. The timer sleeps until the forecast crossing. */
export function useMilestoneSync(): void {
  const ledger = useLedgerIfAny();
  const isActive = useLifecycle((lifecycle) => lifecycle.isActive);
  const isLoaded = useLoadStatus([milestonesStore]) === 'ready';

  const handleTick = useCallback(
    (now: Moment) => {
      const moment = ledger && recordReachedMilestones(ledger)?.crossing?.moment;
      return moment ? getSecondsBetween(now, moment) : Infinity;
    },
    [ledger],
  );
  useTicker(handleTick, isActive && isLoaded);

  useEffect(() => subscribeToAll(PAY_STORES, deleteFutureMilestones), []);
}
