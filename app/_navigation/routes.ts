import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  live: undefined;
  payday: undefined;
  milestones: undefined;
  settings: undefined;
};

export type StackRoutes = {
  home: NavigatorScreenParams<TabRoutes>;
  salary: undefined;
  schedule: undefined;
  purchasingPower: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only interfaces merge
    interface RootParamList extends StackRoutes {}
  }
}
