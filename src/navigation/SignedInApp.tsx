import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';

import { meQueryOptions } from '../api/meApi';
import type { CurrentUser } from '../api/types';
import { LocationTracker } from '../location/LocationTracker';
import { RealtimeProvider } from '../realtime/RealtimeProvider';
import { AccountUnavailableScreen } from '../screens/auth/AccountUnavailableScreen';
import { HandleChoiceScreen } from '../screens/auth/HandleChoiceScreen';
import { useLocationPrompt } from '../screens/auth/hooks/useLocationPrompt';
import { LocationPromptScreen } from '../screens/auth/LocationPromptScreen';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { areas } from './areas';
import { NavigationFrame } from './NavigationFrame';
import { Stack } from './Stack';
import { TabsScreen } from './TabsScreen';

interface SignedInAppProps {
  token: string;
  /** Present right after sign-in. A restored session reads its account from the cache. */
  initialUser?: CurrentUser;
}

export function SignedInApp(props: SignedInAppProps) {
  return (
    <>
      <LocationTracker />
      <SignedInScreens {...props} />
    </>
  );
}

/** Leads the account through the onboarding steps that it still lacks, then to the tabs. */
function SignedInScreens({ token, initialUser }: SignedInAppProps) {
  const isRestoring = useIsRestoring();
  const meQuery = useQuery({ ...meQueryOptions, initialData: initialUser });
  const { promptState, dismissPrompt } = useLocationPrompt();
  const isLoadingUser =
    isRestoring ||
    (!meQuery.data && meQuery.isFetching && meQuery.errorUpdateCount === 0);

  if (isLoadingUser || promptState === 'unknown') {
    return <SplashScreen />;
  }
  if (!meQuery.data) {
    return (
      <AccountUnavailableScreen
        isRetrying={meQuery.isFetching}
        onRetry={() => void meQuery.refetch()}
      />
    );
  }
  if (meQuery.data.handle === null) {
    return (
      <NavigationFrame>
        <Stack.Screen name="HandleChoice" component={HandleChoiceScreen} />
      </NavigationFrame>
    );
  }
  if (promptState === 'due') {
    return (
      <NavigationFrame>
        <Stack.Screen name="LocationPrompt">
          {() => <LocationPromptScreen onDone={dismissPrompt} />}
        </Stack.Screen>
      </NavigationFrame>
    );
  }
  return (
    <RealtimeProvider token={token}>
      <NavigationFrame
        services={Object.entries(areas).map(([name, { services }]) => (
          <Fragment key={name}>{services}</Fragment>
        ))}
      >
        <Stack.Screen name="Tabs" component={TabsScreen} />
        {Object.entries(areas).map(([name, { screens }]) => (
          <Fragment key={name}>{screens}</Fragment>
        ))}
      </NavigationFrame>
    </RealtimeProvider>
  );
}
