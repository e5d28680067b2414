import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { PAY_STORES } from '@/context/ledger';
import { refreshLocale } from '@/context/locale-store';
import { settingsStore } from '@/context/settings-store';

void SplashScreen.preventAutoHideAsync();

/** Loads only what Live needs, and tells when the first screen can be drawn true. */
export function useLaunch(): boolean {
  const [hasLaunched, setHasLaunched] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      loadAsync({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Figtree_800ExtraBold }),
      settingsStore.load().then(refreshLocale),
      ...PAY_STORES.map((store) => store.load()),
    ]).then(() => setHasLaunched(true));
  }, []);

  useEffect(() => {
    if (!hasLaunched) return;
    SplashScreen.hide();
    return settingsStore.subscribe(({ data }, previous) => {
      if (data.language !== previous.data.language) void refreshLocale();
    });
  }, [hasLaunched]);

  return hasLaunched;
}
