import { useEffect } from 'react';
import { create } from 'zustand';

import { usePlatform } from '../platform/PlatformContext';
import { logError } from '../utils/logError';

/** Holds a link until the signed-in screens exist, which carries it across sign-up. */
export const usePendingLinkStore = create<{ url: string | null }>(() => ({
  url: null,
}));

/** Opens one of the app's links as soon as the user is signed in. */
export function openLink(url: string | null): void {
  if (url !== null) {
    usePendingLinkStore.setState({ url });
  }
}

/** Collects the launch link, later links and notification presses. */
export function useIncomingLinks(): void {
  const { links, pushService } = usePlatform();
  useEffect(() => {
    links.getInitialUrl().then(openLink, logError);
    const unsubscribers = [
      links.subscribeToUrls(openLink),
      pushService.subscribeToPresses(openLink),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [links, pushService]);
}
