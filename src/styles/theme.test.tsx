import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { darkColors } from './colors';
import { createThemedStyles, useTheme } from './theme';
import { ThemeProvider } from './ThemeProvider';

test('follows the colour scheme of the system', () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  const { result } = renderHook(useTheme, { wrapper: ThemeProvider });
  expect(result.current.colors).toBe(darkColors);
});

test('shares one style sheet between component instances', () => {
  const useStyles = createThemedStyles(({ colors }) => ({
    text: { color: colors.text },
  }));
  const first = renderHook(useStyles);
  const second = renderHook(useStyles);
  expect(second.result.current).toBe(first.result.current);
});
