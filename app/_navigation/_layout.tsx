import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type FunctionComponent, useState } from 'react';

import { databasesStore } from '@/context/database-stores';
import { PAY_STORES } from '@/context/ledger';
import { projectsStore } from '@/context/projects-store';
import { purchaseItemsStore } from '@/context/purchase-items-store';
import { useTheme } from '@/hooks/useTheme';
import { entriesOf } from '@/rules/lists';

import { HomeLayout } from '../home/_layout';
import { LazyComponent } from './LazyComponent';
import { linking } from './linking';
import { PendingPathHandler } from './PendingPathHandler';
import type { StackRoutes } from './routes';
import { screenOf } from './screens';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS: Record<keyof StackRoutes, FunctionComponent> = {
  home: HomeLayout,
  salary: screenOf(<LazyComponent name="SalaryScreen" />, 'settings.salaryProfile', PAY_STORES),
  schedule: screenOf(<LazyComponent name="ScheduleScreen" />, 'schedule.title', PAY_STORES),
  database: screenOf(<LazyComponent name="DatabaseScreen" />, 'tabs.databases', [databasesStore]),
  properties: screenOf(<LazyComponent name="PropertiesScreen" />, 'databases.properties', [
    databasesStore,
  ]),
  entry: screenOf(<LazyComponent name="EntryScreen" />, 'tabs.databases', [databasesStore]),
  project: screenOf(<LazyComponent name="ProjectScreen" />, 'tabs.projects', [projectsStore]),
  statistics: screenOf(<LazyComponent name="StatisticsScreen" />, 'statistics.title', PAY_STORES),
  report: screenOf(<LazyComponent name="ReportScreen" />, 'report.title', PAY_STORES),
  upgrade: screenOf(<LazyComponent name="UpgradeScreen" />, 'premium.title'),
  backup: screenOf(<LazyComponent name="BackupScreen" />, 'backup.title'),
  help: screenOf(<LazyComponent name="HelpScreen" />, 'help.title'),
  about: screenOf(<LazyComponent name="AboutScreen" />, 'about.title'),
  purchasingPower: screenOf(<LazyComponent name="PurchasingPowerScreen" />, 'purchases.title', [
    ...PAY_STORES,
    purchaseItemsStore,
  ]),
};

const DOCUMENT_TITLE = { formatter: () => 'Paytide' };

export function StackLayout() {
  const { scheme, canvas } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: canvas },
  };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {entriesOf(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isReady && <PendingPathHandler />}
    </NavigationContainer>
  );
}
