import { useStore } from 'zustand';

import { isBlurOn, useIsRevealed } from '@/context/blur-store';
import { useLifecycle } from '@/context/lifecycle-store';
import { settingsStore } from '@/context/settings-store';

/** Whether anything that gives pay away must be masked. It always is in the app switcher. */
export function useIsHidden(): boolean {
  const blurs = useStore(settingsStore, isBlurOn);
  const isRevealed = useIsRevealed();
  const isActive = useLifecycle((lifecycle) => lifecycle.isActive);
  return !isActive || (blurs && !isRevealed);
}
