import type { NavigatorScreenParams } from '@react-navigation/native';

import type { EntryReference } from '@/types/database';

export type TabRoutes = {
  live: undefined;
  payday: undefined;
  milestones: undefined;
  databases: undefined;
  projects: undefined;
  settings: undefined;
};

export type StackRoutes = {
  home: NavigatorScreenParams<TabRoutes>;
  salary: undefined;
  schedule: undefined;
  purchasingPower: undefined;
  statistics: undefined;
  report: { year: number } | undefined;
  upgrade: undefined;
  backup: undefined;
  help: undefined;
  about: undefined;
  database: { databaseId: string };
  properties: { databaseId: string };
  entry: EntryReference;
  project: { projectId: string };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only interfaces merge
    interface RootParamList extends StackRoutes {}
  }
}
