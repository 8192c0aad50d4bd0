import {
  CommonActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';

/**
 * Returns a function that dispatches `action` only while the calling screen is focused. Stack actions
 * apply to the top screen, which can be another one by the time a request ends.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  return (action: NavigationAction = CommonActions.goBack()) => {
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  };
}
