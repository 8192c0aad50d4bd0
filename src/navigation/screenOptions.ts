import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { durationsMs } from '../styles/tokens';
import type { RootParamList } from './routes';

type RouteName = keyof RootParamList;

/**
 * For composers and full-screen players. It is not a native modal presentation, which on iOS would
 * cover the app's dialog and toast.
 */
const slideUpOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

const transitionOptions: Partial<
  Record<RouteName, NativeStackNavigationOptions>
> = {
  Create: slideUpOptions,
  EditEvent: slideUpOptions,
  EditLayer: slideUpOptions,
  EditPost: slideUpOptions,
  EditPrivacyZone: slideUpOptions,
  EditProfile: slideUpOptions,
  LiveBroadcast: slideUpOptions,
  LiveViewer: slideUpOptions,
  Photo: { animation: 'fade' },
  Search: { animation: 'fade', animationDuration: durationsMs.short },
};

/** Holds every route's transition, because a screen's own `options` would override reduced motion. */
export function getScreenOptions(
  routeName: RouteName,
  isMotionReduced: boolean,
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    // iOS 26 otherwise goes back on any rightward drag, including one on a map, slider or zoomed photo.
    fullScreenGestureEnabled: false,
    ...transitionOptions[routeName],
    ...(isMotionReduced && { animation: 'none' }),
  };
}
