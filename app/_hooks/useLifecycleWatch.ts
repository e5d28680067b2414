import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { endReveal } from '@/context/blur-store';
import { useLifecycle } from '@/context/lifecycle-store';
import { refreshLocale } from '@/context/locale-store';
import { flushSaves } from '@/context/storage/save-queue';
import { deviceTimeZone } from '@/device/locale';
import { useTicker } from '@/hooks/useClock';
import { type Moment, SECONDS_PER_DAY } from '@/rules/clock';

function keepToday({ day, second }: Moment): number {
  useLifecycle.setState({ today: day });
  return SECONDS_PER_DAY - second;
}

async function resume(launchZone: string | null): Promise<void> {
  await refreshLocale();
  // Hermes keeps the old time zone until it restarts.
  if (deviceTimeZone() !== launchZone && (await flushSaves())) await reloadAppAsync();
}

/** Follows the app in and out of the foreground, and the date past midnight. */
export function useLifecycleWatch(): void {
  useTicker(
    keepToday,
    useLifecycle((lifecycle) => lifecycle.isActive),
  );

  useEffect(() => {
    const launchZone = deviceTimeZone();
    const subscription = AppState.addEventListener('change', (state) => {
      useLifecycle.setState({ isActive: state === 'active' });
      if (state === 'active') return void resume(launchZone);
      endReveal();
      void flushSaves();
    });
    return () => subscription.remove();
  }, []);
}
