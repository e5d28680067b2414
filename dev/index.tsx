import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { RootLayout } from '@/app/_layout';

import { seedFromAddress } from './address';
import { PanelHandle } from './panel/PanelHandle';
import { standIns } from './stand-ins';

const seeding = seedFromAddress();

function DevRoot() {
  const [isSeeded, setIsSeeded] = useState(seeding === undefined);
  useEffect(() => void seeding?.finally(() => setIsSeeded(true)), []);
  if (!isSeeded) return null;
  return (
    <RootLayout services={standIns}>
      <PanelHandle />
    </RootLayout>
  );
}

registerRootComponent(DevRoot);
