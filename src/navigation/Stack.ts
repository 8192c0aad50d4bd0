import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootParamList } from './routes';

export const Stack = createNativeStackNavigator<RootParamList>();

type RootStack = typeof Stack;

// Types `useNavigation` throughout the app.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
  interface RootNavigator extends RootStack {}
}
