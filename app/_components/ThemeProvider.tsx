import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/theme';
import { settingsStore } from '@/context/settings-store';
import { useSaved } from '@/context/storage/saved-store';
import { ThemeContext } from '@/hooks/useTheme';

type ThemeProviderProps = { children: ReactNode };

export function ThemeProvider({ children }: ThemeProviderProps) {
  const choice = useSaved(settingsStore, (settings) => settings.theme);
  const system = useColorScheme();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  const colors = isDark ? PALETTES.dark : PALETTES.light;

  useEffect(() => {
    // So that the phone's own pickers and share sheet match.
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  useEffect(() => void setBackgroundColorAsync(colors.canvas), [colors]);

  return (
    <ThemeContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
