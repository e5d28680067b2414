import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { StackRoutes } from './routes';

const FALLBACK_PATH = '/live';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['paytide://'],
  config: {
    initialRouteName: 'home',
    screens: {
      home: {
        screens: {
          live: 'live',
          settings: 'settings',
        },
      },
      salary: 'salary',
    },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(path, config) ?? getStateFromPath(FALLBACK_PATH, config),
  getInitialURL: Linking.getLinkingURL,
};
