import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from './theme';

/** Holds the app's only subscription to the system's colour scheme. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}
