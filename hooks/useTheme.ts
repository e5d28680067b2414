import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Palette, PALETTES } from '@/constants/theme';

export const ThemeContext = createContext(PALETTES.light);

export const useTheme = () => use(ThemeContext);

/** Makes a hook for a style sheet that depends on the theme. Each theme's is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Palette['scheme'], Styles>> = {};
  const sheetFor = (colors: Palette) =>
    (sheets[colors.scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
