import { useEffect } from 'react';

import { settingsStore } from '@/context/settings-store';
import { useSaved } from '@/context/storage/saved-store';
import { useHaptics } from '@/hooks/useHaptics';
import { minorPerUnit } from '@/rules/currency';
import { FINE_DIGITS } from '@/rules/live';

import type { FiguresStore } from './useLiveFigures';

/** A haptic tick whenever a second of counting completes a whole currency unit. */
export function useEarningTick(store: FiguresStore, currency: string): void {
  const isOn = useSaved(settingsStore, (settings) => settings.hapticTick);
  const feel = useHaptics();

  useEffect(() => {
    if (!isOn) return;
    const finePerUnit = minorPerUnit(currency) * 10 ** FINE_DIGITS;
    const units = (fine: number) => Math.floor(fine / finePerUnit);
    return store.subscribe((figures, before) => {
      const isNextSecond = figures.now.second === before.now.second + 1;
      if (isNextSecond && units(figures.todayFine) > units(before.todayFine)) feel('tick');
    });
  }, [store, currency, isOn, feel]);
}
