import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { revokeSession } from '../api/authApi';
import { setApiUrl, setCredentials } from '../api/axiosInstance';
import { erasePersistedQueries } from '../api/queryPersistence';
import type { CurrentUser, SignInResult } from '../api/types';
import { watchConnectivity } from '../api/watchConnectivity';
import { answerConfirmation } from '../components/common/confirmAction';
import { hideToast } from '../components/common/toast';
import { usePlatform } from '../platform/PlatformContext';
import type { PlatformServices } from '../platform/PlatformServices';
import { logError } from '../utils/logError';
import { SessionContext, type SessionState } from './SessionContext';

function createSessionActions(
  { googleSignIn, tokenStorage }: PlatformServices,
  setState: (state: SessionState) => void,
) {
  function startSession(token: string, initialUser?: CurrentUser) {
    setCredentials({
      token,
      onRejected: () => endSession({ hasExpired: true }),
    });
    setState({ status: 'signedIn', token, initialUser });
  }

  function endSession({ hasExpired }: { hasExpired: boolean }) {
    setCredentials(null);
    setState({ status: 'signedOut', hasExpired });
    // The overlays are mounted above the account's screens, and would stay over Sign-in.
    answerConfirmation(false);
    hideToast();
    Promise.all([tokenStorage.deleteToken(), erasePersistedQueries()]).catch(
      logError,
    );
  }

  async function restoreSession() {
    const token = await tokenStorage.readToken().catch(logError);
    if (token) {
      startSession(token);
    } else {
      setState({ status: 'signedOut', hasExpired: false });
    }
  }

  async function signIn({ token, user }: SignInResult) {
    // The app may have been killed before the previous account's cache was erased.
    await erasePersistedQueries();
    await tokenStorage.writeToken(token);
    startSession(token, user);
  }

  function signOut() {
    // Neither failure may keep the user signed in: being offline is the usual cause.
    void Promise.allSettled([revokeSession(), googleSignIn.signOut()]);
    endSession({ hasExpired: false });
  }

  return { restoreSession, signIn, signOut };
}

export function SessionProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const [state, setState] = useState<SessionState>({ status: 'restoring' });
  const [{ restoreSession, signIn, signOut }] = useState(() =>
    createSessionActions(platform, setState),
  );
  const { apiUrl } = platform.config;

  useEffect(() => {
    setApiUrl(apiUrl);
    watchConnectivity(apiUrl);
    void restoreSession();
    return () => setCredentials(null);
  }, [apiUrl, restoreSession]);

  const session = useMemo(
    () => ({ state, signIn, signOut }),
    [state, signIn, signOut],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}
