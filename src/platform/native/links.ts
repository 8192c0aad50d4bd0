import { Linking, Platform } from 'react-native';

import type { Links } from '../types/system';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      onUrl(url),
    );
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  async openDirections({ lat, lng, name }) {
    const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    // Parentheses delimit the label of a geo: URI, and encodeURIComponent keeps them.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    const mapsAppUrl =
      Platform.OS === 'ios'
        ? `maps://?daddr=${position}`
        : `geo:0,0?q=${position}(${label})`;
    try {
      await Linking.openURL(mapsAppUrl);
    } catch {
      // No installed app handles the scheme.
      await Linking.openURL(
        `https://www.google.com/maps/dir/?api=1&destination=${position}`,
      );
    }
  },
};
