import { useNavigationState } from '@react-navigation/native';

/** True while the broadcaster is open. A screen above it would stop its camera, and the stream would time out. */
export function useIsBroadcasting(): boolean {
  return useNavigationState(({ routes }) =>
    routes.some(route => route.name === 'LiveBroadcast'),
  );
}
