import { useEffect, useState } from 'react';

/** Whether `delayMs` has elapsed since `isStarted` became true. */
export function useHasElapsed(isStarted: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isStarted) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [isStarted, delayMs]);

  return hasElapsed;
}
