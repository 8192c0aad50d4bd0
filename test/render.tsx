import './mockApi';
import './resetAppState';

import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
} from '@react-navigation/native';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  createFakePlatform,
  type FakePlatform,
} from '../dev/fakes/createFakePlatform';
import { meKeys } from '../src/api/meApi';
import { createQueryClient } from '../src/api/queryClient';
import type { CurrentUser } from '../src/api/types';
import { SessionContext, type Session } from '../src/auth/SessionContext';
import { OverlayHost } from '../src/components/common/OverlayHost';
import { i18n } from '../src/i18n';
import { LocationTracker } from '../src/location/LocationTracker';
import type { RootParamList, RootScreenProps } from '../src/navigation/routes';
import { Stack } from '../src/navigation/Stack';
import { PlatformContext } from '../src/platform/PlatformContext';
import { RealtimeContext } from '../src/realtime/useRealtime';
import { buildCurrentUser } from './builders';
import { FakeRealtimeClient } from './FakeRealtimeClient';

export interface RenderOptions {
  platform?: FakePlatform;
  currentUser?: CurrentUser;
  realtime?: FakeRealtimeClient;
}

interface ScreenOptions<
  Name extends keyof RootParamList,
> extends RenderOptions {
  name: Name;
  params?: RootParamList[Name];
}

/** The route beneath the screen under test, which going back reveals. */
const PREVIOUS_ROUTE = 'LocationPrompt';

function createTestQueryClient(currentUser: CurrentUser) {
  const queryClient = createQueryClient();
  const defaults = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    ...defaults,
    queries: { ...defaults.queries, retry: false },
  });
  queryClient.setQueryDefaults(meKeys.user, { staleTime: Infinity });
  queryClient.setQueryData(meKeys.user, currentUser);
  return queryClient;
}

/** Renders one screen of a signed-in app. Navigation to any other route is recorded in `navigations`. */
export async function renderScreen<Name extends keyof RootParamList>(
  Component: ComponentType<RootScreenProps<Name>>,
  {
    name,
    params,
    platform = createFakePlatform(),
    currentUser = buildCurrentUser(),
    realtime = new FakeRealtimeClient(),
  }: ScreenOptions<Name>,
) {
  const queryClient = createTestQueryClient(currentUser);
  const navigationRef = createNavigationContainerRef<RootParamList>();
  const navigations: NavigationAction['payload'][] = [];
  const session = {
    state: { status: 'signedIn', token: 'test-token' },
    signIn: jest.fn(async () => {}),
    signOut: jest.fn(),
  } satisfies Session;

  render(
    <GestureHandlerRootView>
      <PlatformContext value={platform}>
        <I18nextProvider i18n={i18n}>
          <SessionContext value={session}>
            <QueryClientProvider client={queryClient}>
              <RealtimeContext value={realtime}>
                <LocationTracker />
                <NavigationContainer
                  ref={navigationRef}
                  initialState={{
                    routes: [{ name: PREVIOUS_ROUTE }, { name, params }],
                  }}
                  onUnhandledAction={action => navigations.push(action.payload)}
                >
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name={PREVIOUS_ROUTE}>
                      {() => null}
                    </Stack.Screen>
                    <Stack.Screen
                      name={name}
                      component={Component as ComponentType}
                    />
                  </Stack.Navigator>
                </NavigationContainer>
                <OverlayHost />
              </RealtimeContext>
            </QueryClientProvider>
          </SessionContext>
        </I18nextProvider>
      </PlatformContext>
    </GestureHandlerRootView>,
  );
  // Lets the location permission check resolve.
  await act(async () => {});

  return {
    user: userEvent.setup(),
    hasGoneBack: () => navigationRef.getCurrentRoute()?.name === PREVIOUS_ROUTE,
    currentUser,
    navigationRef,
    navigations,
    platform,
    queryClient,
    realtime,
    session,
  };
}

/** Renders a component, or a tab's screen, with everything that `renderScreen` provides. */
export function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
) {
  return renderScreen(() => element, { name: 'Tabs', ...options });
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}
