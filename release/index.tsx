import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { Services } from '@/api/services';
import { RootLayout } from '@/app/_layout';

import { createNotifier } from './notifier';

// expo-notifications cannot schedule in a browser.
const services: Services = { notifier: Platform.OS === 'web' ? undefined : createNotifier() };

registerRootComponent(() => <RootLayout services={services} />);
