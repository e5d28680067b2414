import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { DURATION } from '@/constants/theme';

export type Overlay = {
  phase: 'open' | 'leaving' | 'hidden';
  /** Animates it away. `after` runs once it is gone: iOS presents nothing while one is up. */
  close(after?: () => void): void;
  /** For the modal's `onDismiss`. */
  finish(): void;
};

/** Controls a sheet or dialog that is open while it is mounted. `onClosed` should unmount it. */
export function useOverlay(onClosed?: () => void): Overlay {
  const [phase, setPhase] = useState<Overlay['phase']>('open');
  const closing = useRef<{ after?: () => void; isDone?: boolean }>(undefined);

  function finish() {
    if (!closing.current || closing.current.isDone) return;
    closing.current.isDone = true;
    onClosed?.();
    closing.current.after?.();
  }

  // Only iOS needs, and reports, the end of a modal's dismissal.
  const onLeft = useEffectEvent(() => (Platform.OS === 'ios' ? setPhase('hidden') : finish()));

  useEffect(() => {
    if (phase !== 'leaving') return;
    const timer = setTimeout(onLeft, DURATION.leave);
    return () => clearTimeout(timer);
  }, [phase]);

  function close(after?: () => void) {
    if (closing.current) return;
    closing.current = { after };
    setPhase('leaving');
  }

  return { phase, close, finish };
}
