import { useCallback, useLayoutEffect, useState } from 'react';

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

/** The time, renewed on each full minute while the screen is visible. */
export function useMinuteClock(): Moment {
  const [now, setNow] = useState(() => momentAt(Date.now()));
  const onTick = useCallback((next: Moment) => {
    setNow((shown) => (shown.day === next.day && shown.second === next.second ? shown : next));
    return 60 - (next.second % 60);
  }, []);
  useTicker(onTick, useIsOnScreen());
  return now;
}
