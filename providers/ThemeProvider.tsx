import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/lib/theme/palettes';

import { createRequiredContext } from './createRequiredContext';

const [ThemeContext, useThemeName] = createRequiredContext<keyof typeof PALETTES>('ThemeProvider');

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={themeName}>{children}</ThemeContext>;
}

export function useColors(): Palette {
  return PALETTES[useThemeName()];
}

/** Builds a style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
