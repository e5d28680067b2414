import { useCallback, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { type Moment, momentAt, sleepFor } from '@/rules/clock';

import { useIsOnScreen } from './useIsOnScreen';

/**
 * Calls `onTick` with the time at once, and again after the seconds that it returns. Each call
 * reads the clock afresh. A new `onTick` starts over, so it must be memoised.
 */
export function useTicker(onTick: (now: Moment) => number, isRunning: boolean): void {
  useLayoutEffect(() => {
    if (!isRunning) return;
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      const instant = Date.now();
      timer = setTimeout(tick, sleepFor(onTick(momentAt(instant)), instant));
    }
    tick();
    return () => clearTimeout(timer);
  }, [onTick, isRunning]);
}

/** The time, reread on each full minute while the screen is visible and when `refreshKey` changes. */
export function useMinuteClock(refreshKey?: unknown): Moment {
  const [store] = useState(() => createStore(() => momentAt(Date.now())));
  const now = useStore(store);
  const updateTime = useCallback(
    (next: Moment) => {
      if (!shallow(store.getState(), next)) store.setState(next);
      return 60 - (next.second % 60);
    },
    [store],
  );
  useTicker(updateTime, useIsOnScreen());
  useLayoutEffect(() => void updateTime(momentAt(Date.now())), [updateTime, refreshKey]);
  return now;
}
