import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';
import { fonts, radius, shadow, sizes, spacing, typography } from './tokens';

type ColorScheme = 'light' | 'dark';

const tokens = { fonts, radius, shadow, sizes, spacing, typography };

type Theme = typeof tokens & { scheme: ColorScheme; colors: Colors };

const themes: Record<ColorScheme, Theme> = {
  light: { ...tokens, scheme: 'light', colors: lightColors },
  dark: { ...tokens, scheme: 'dark', colors: darkColors },
};

/** `ThemeProvider` supplies the system's scheme. Provide another for a subtree, such as a full-screen video. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return themes[use(ColorSchemeContext)];
}

/** Returns a hook that yields the style sheet of the current scheme. Each sheet is built once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
