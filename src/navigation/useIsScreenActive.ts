import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from '../hooks/useIsForeground';

/** True while this tab or screen is on top and the app is in the foreground. Gate playback and polling on it. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
