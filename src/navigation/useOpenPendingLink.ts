import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import { parseLink } from './deepLinks';
import { usePendingLinkStore } from './pendingLink';

/** Pushes the screen of each pending link. Call it from a screen that stays mounted while signed in. */
export function useOpenPendingLink(): void {
  const navigation = useNavigation();
  const { apiUrl } = usePlatform().config;
  const url = usePendingLinkStore(state => state.url);

  useEffect(() => {
    if (url === null) {
      return;
    }
    usePendingLinkStore.setState({ url: null });
    const target = parseLink(url, apiUrl);
    if (target) {
      navigation.dispatch(StackActions.push(target.name, target.params));
    }
  }, [apiUrl, navigation, url]);
}
