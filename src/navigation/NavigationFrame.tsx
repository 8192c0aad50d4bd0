import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigation,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CrashBoundary } from '../components/layout/CrashBoundary';
import { Header } from '../components/layout/Header';
import { useTheme } from '../styles/theme';
import { getScreenOptions } from './screenOptions';
import { Stack } from './Stack';

interface NavigationFrameProps {
  /** `Stack.Screen` elements. The first is the initial screen. */
  children: ReactNode;
  services?: ReactNode;
}

/** A crash stays within its screen, so the screens beneath it and the upload queue keep their state. */
function renderScreenBoundary({ children }: { children: ReactNode }) {
  return <CrashBoundary header={<BackHeader />}>{children}</CrashBoundary>;
}

function BackHeader() {
  return useNavigation().canGoBack() && <Header />;
}

/** The themed container and the stack. Screens draw their own headers. */
export function NavigationFrame({ children, services }: NavigationFrameProps) {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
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
        screenOptions={({ route }) =>
          getScreenOptions(route.name, isMotionReduced)
        }
        screenLayout={renderScreenBoundary}
      >
        {children}
      </Stack.Navigator>
      {services}
    </NavigationContainer>
  );
}
