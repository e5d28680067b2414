import { useCallback } from 'react';

import { settingsStore } from '@/context/settings-store';
import { useSaved } from '@/context/storage/saved-store';
import { type Feel, playHaptic } from '@/device/haptics';

/** Plays a haptic, unless the user has turned them off. */
export function useHaptics(): (feel: Feel) => void {
  const isOn = useSaved(settingsStore, (settings) => settings.haptics);
  return useCallback((feel) => isOn && playHaptic(feel), [isOn]);
}
