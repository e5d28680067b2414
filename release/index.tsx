import { registerRootComponent } from 'expo';

import type { Services } from '@/api/services';
import { RootLayout } from '@/app/_layout';

const services: Services = {};

registerRootComponent(() => <RootLayout services={services} />);
