import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { memoizeByKey } from '@/lib/memoizeByKey';
import { PALETTES, type Palette } from '@/lib/theme/palettes';

import { createRequiredContext } from './createRequiredContext';

const [ThemeContext, useColors] = createRequiredContext<Palette>('ThemeProvider');
export { useColors };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return <ThemeContext value={colors}>{children}</ThemeContext>;
}

/** Returns a hook for the style sheet of the current theme, which is built on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const getSheet = memoizeByKey((colors: Palette) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getSheet(useColors());
  };
}
