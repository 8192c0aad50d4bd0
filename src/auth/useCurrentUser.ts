import { useQuery } from '@tanstack/react-query';

import { meQueryOptions } from '../api/meApi';
import type { CurrentUser } from '../api/types';

type OnboardedUser = CurrentUser & { handle: string };

function isOnboarded(user: CurrentUser | undefined): user is OnboardedUser {
  return typeof user?.handle === 'string';
}

/** The signed-in account. Every screen and service past onboarding can rely on it, offline too. */
export function useCurrentUser(): OnboardedUser {
  const { data: user } = useQuery({ ...meQueryOptions, refetchOnMount: false });
  if (!isOnboarded(user)) {
    throw new Error('useCurrentUser was called before onboarding finished');
  }
  return user;
}
