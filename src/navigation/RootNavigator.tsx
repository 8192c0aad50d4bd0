import { AccountQueryProvider } from '../api/AccountQueryProvider';
import { useSession } from '../auth/SessionContext';
import { CrashBoundary } from '../components/layout/CrashBoundary';
import { DeletedAccountCleanup } from '../drafts/DeletedAccountCleanup';
import { useClearNotificationsAtSignOut } from '../notifications/useClearNotificationsAtSignOut';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { NavigationFrame } from './NavigationFrame';
import { useIncomingLinks } from './pendingLink';
import { SignedInApp } from './SignedInApp';
import { Stack } from './Stack';

export function RootNavigator() {
  const { state } = useSession();
  useIncomingLinks();
  useClearNotificationsAtSignOut();

  if (state.status === 'restoring') {
    return <SplashScreen />;
  }
  const token = state.status === 'signedIn' ? state.token : null;
  return (
    <AccountQueryProvider key={token} token={token}>
      <DeletedAccountCleanup />
      <CrashBoundary>
        {state.status === 'signedOut' ? (
          <NavigationFrame>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </NavigationFrame>
        ) : (
          <SignedInApp token={state.token} initialUser={state.initialUser} />
        )}
      </CrashBoundary>
    </AccountQueryProvider>
  );
}
