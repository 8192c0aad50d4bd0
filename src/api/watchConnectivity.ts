import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the network and foreground states to TanStack Query, from which the rest of the app reads them. */
export function watchConnectivity(apiUrl: string): void {
  // By default iOS probes a Google address, which says nothing about this server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: response => Promise.resolve(response.ok),
  });

  // Null means that the state is not known yet.
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );

  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}
