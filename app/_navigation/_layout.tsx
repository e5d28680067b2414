import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { FunctionComponent } from 'react';

import { PAY_STORES } from '@/context/ledger';
import { useTheme } from '@/hooks/useTheme';
import { entriesOf } from '@/rules/lists';

import { HomeLayout } from '../home/_layout';
import { Later } from './Later';
import { linking } from './linking';
import type { StackRoutes } from './routes';
import { screenOf } from './screens';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS: Record<keyof StackRoutes, FunctionComponent> = {
  home: HomeLayout,
  salary: screenOf(<Later name="SalaryScreen" />, 'settings.salaryProfile', PAY_STORES),
};

const DOCUMENT_TITLE = { formatter: () => 'Paytide' };

export function StackLayout() {
  const { scheme, canvas } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: canvas },
  };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {entriesOf(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
