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
      database: 'databases/:databaseId',
      properties: 'databases/:databaseId/properties',
      entry: 'databases/:databaseId/entries/:entryId',
      project: 'projects/:projectId',
    },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(path, config) ?? getStateFromPath(FALLBACK_PATH, config),
  getInitialURL: Linking.getLinkingURL,
};
