import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { RootLayout } from '@/app/_layout';

import { seedFromAddress } from './address';
import { useDevSettings } from './dev-settings';
import { NotificationBanner } from './panel/NotificationBanner';
import { PanelHandle } from './panel/PanelHandle';
import { standIns } from './stand-ins';

const initialization = Promise.all([useDevSettings.persist.rehydrate(), seedFromAddress()]);

function DevRoot() {
  const [isInitialized, setIsInitialized] = useState(false);
  useEffect(() => void initialization.finally(() => setIsInitialized(true)), []);
  if (!isInitialized) return null;
  return (
    <RootLayout services={standIns}>
      <PanelHandle />
      <NotificationBanner />
    </RootLayout>
  );
}

registerRootComponent(DevRoot);
