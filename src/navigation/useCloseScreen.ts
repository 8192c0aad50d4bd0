import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen with `action`. Stack actions apply to the top screen,
 * which can be another one by the time a request ends, so a covered screen is only removed from the stack.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const route = useRoute();
  return (action: NavigationAction = CommonActions.goBack()) => {
    const stack = navigation.getState();
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    } else if (stack?.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...StackActions.pop(), target: stack.key });
    }
  };
}
