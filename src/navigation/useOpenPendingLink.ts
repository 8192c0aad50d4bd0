import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/common/toast';
import { usePlatform } from '../platform/PlatformContext';
import { parseLink } from './deepLinks';
import { usePendingLinkStore } from './pendingLink';
import { useIsBroadcasting } from './useIsBroadcasting';

/**
 * Pushes the screen of each pending link, or defers it until the broadcaster has closed.
 * Call it from a screen that stays mounted while signed in.
 */
export function useOpenPendingLink(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiUrl } = usePlatform().config;
  const url = usePendingLinkStore(state => state.url);
  const isBroadcasting = useIsBroadcasting();

  useEffect(() => {
    if (url === null) {
      return;
    }
    const target = parseLink(url, apiUrl);
    if (target && isBroadcasting) {
      showToast(t('live.broadcaster.linkDeferred'), { tone: 'info' });
      return;
    }
    usePendingLinkStore.setState({ url: null });
    if (target) {
      navigation.dispatch(StackActions.push(target.name, target.params));
    }
  }, [apiUrl, isBroadcasting, navigation, t, url]);
}
