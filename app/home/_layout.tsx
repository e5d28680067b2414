import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { FunctionComponent } from 'react';

import { databasesStore } from '@/context/database-stores';
import { PAY_STORES } from '@/context/ledger';
import { milestonesStore } from '@/context/milestones-store';
import { projectsStore } from '@/context/projects-store';
import { entriesOf } from '@/rules/lists';

import { LazyComponent } from '../_navigation/LazyComponent';
import type { TabRoutes } from '../_navigation/routes';
import { screenOf } from '../_navigation/screens';
import { TabBar } from './_components/TabBar';
import { LiveScreen } from './live';

const Tabs = createBottomTabNavigator<TabRoutes>();

const SCREENS: Record<keyof TabRoutes, FunctionComponent> = {
  live: screenOf(<LiveScreen />, 'tabs.live', PAY_STORES),
  payday: screenOf(<LazyComponent name="PaydayScreen" />, 'tabs.payday', PAY_STORES),
  milestones: screenOf(<LazyComponent name="MilestonesScreen" />, 'tabs.milestones', [
    ...PAY_STORES,
    milestonesStore,
  ]),
  databases: screenOf(<LazyComponent name="DatabasesScreen" />, 'tabs.databases', [databasesStore]),
  projects: screenOf(<LazyComponent name="ProjectsScreen" />, 'tabs.projects', [projectsStore]),
  settings: screenOf(<LazyComponent name="SettingsScreen" />, 'tabs.settings'),
};

export function HomeLayout() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {entriesOf(SCREENS).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
