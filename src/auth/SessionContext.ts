import { createContext, use } from 'react';

import type { CurrentUser, SignInResult } from '../api/types';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; token: string; initialUser?: CurrentUser };

export interface Session {
  state: SessionState;
  signIn: (result: SignInResult) => Promise<void>;
  /** Ends the session on this device at once, and revokes it on the server when that is reachable. */
  signOut: () => void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside a SessionContext');
  }
  return session;
}
