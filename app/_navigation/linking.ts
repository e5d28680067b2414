import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { LINK_PREFIX } from '@/constants/links';

import type { StackRoutes } from './routes';

const FALLBACK_PATH = '/live';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'home',
    screens: {
      home: {
        screens: {
          live: 'live',
          payday: 'payday',
          milestones: 'milestones',
          databases: 'databases',
          projects: 'projects',
          settings: 'settings',
        },
      },
      salary: 'salary',
      schedule: 'schedule',
      purchasingPower: 'purchasing-power',
      statistics: 'statistics',
      report: 'report',
      upgrade: 'upgrade',
      backup: 'backup',
      help: 'help',
      about: 'about',
      database: 'databases/:databaseId',
      properties: 'databases/:databaseId/properties',
      entry: 'databases/:databaseId/entries/:entryId',
      project: 'projects/:projectId',
    },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(path, config) ?? getStateFromPath(FALLBACK_PATH, config),
  // The latest URL, so a link that arrives during loading or onboarding is not lost.
  getInitialURL: Linking.getLinkingURL,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => {
      subscription.remove();
      // The navigator mounts again after an erase, and must not follow a handled link.
      Linking.clearInitialURL();
    };
  },
};
