import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../styles/theme';
import { Stack } from './Stack';

interface NavigationFrameProps {
  /** `Stack.Screen` elements. The first is the initial screen. */
  children: ReactNode;
  services?: ReactNode;
}

/** The themed container and the stack. Screens draw their own headers. */
export function NavigationFrame({ children, services }: NavigationFrameProps) {
  const { scheme, colors } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, scheme]);

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          // iOS 26 otherwise goes back on any rightward drag, including one on a map, slider or zoomed photo.
          fullScreenGestureEnabled: false,
        }}
      >
        {children}
      </Stack.Navigator>
      {services}
    </NavigationContainer>
  );
}
