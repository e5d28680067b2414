import { useEffect } from 'react';
import { useStore } from 'zustand';

import { isBlurOn } from '@/context/blur-store';
import { PAY_STORES } from '@/context/ledger';
import { useLifecycle } from '@/context/lifecycle-store';
import { milestonesStore } from '@/context/milestones-store';
import { settingsStore } from '@/context/settings-store';
import { useSaved } from '@/context/storage/saved-store';
import { useWidgetTimeline } from '@/context/widget-store';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerIfAny } from '@/hooks/useLedger';
import { useLoadStatus } from '@/hooks/useLoadStatus';
import { publishTimeline } from '@/widgets/publish';
import { buildMessageEntry, buildTimeline } from '@/widgets/timeline';

/** Republishes the widget timeline on foreground, at midnight and when any of its inputs change. */
export function useWidgetSync(): void {
  const format = useFormat();
  const ledger = useLedgerIfAny();
  const milestones = useSaved(milestonesStore);
  const isLoading = useLoadStatus([milestonesStore]) === 'loading';
  const isReadable = useLoadStatus(PAY_STORES) === 'ready';
  // Unlike `useIsHidden`, this ignores the five-second reveal.
  const isMasked = useStore(settingsStore, isBlurOn);
  const { isActive, today } = useLifecycle();

  useEffect(() => {
    if (!isActive || isLoading) return;
    // Deferred, so that the change that triggered it is drawn first. It is never cancelled:
    // enabling blur must reach the widgets even if the app is backgrounded at once.
    setTimeout(() => {
      try {
        const entries = ledger
          ? buildTimeline({ ledger, milestones, isMasked, format }, Date.now())
          : [buildMessageEntry(Date.now(), isReadable ? 'setUp' : 'expired')];
        useWidgetTimeline.setState(entries, true);
        publishTimeline(entries);
      } catch (error) {
        // An uncaught exception in a timer would terminate a release build.
        console.warn('Failed to publish the widget timeline', error);
      }
    }, 0);
  }, [isActive, isLoading, isReadable, ledger, milestones, isMasked, format, today]);
}
