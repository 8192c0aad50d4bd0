import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import type { GoogleSignIn } from '../types/system';

function listMissingSettings(): string[] {
  const requiredSettings =
    Platform.OS === 'ios'
      ? [
          'GOOGLE_WEB_CLIENT_ID',
          'GOOGLE_IOS_CLIENT_ID',
          'GOOGLE_IOS_URL_SCHEME',
        ]
      : ['GOOGLE_WEB_CLIENT_ID'];
  return requiredSettings.filter(name => !Config[name]);
}

function configureClient() {
  GoogleSignin.configure({
    // The ID token's audience, which the server checks.
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  });
}

export const googleSignIn: GoogleSignIn = {
  async requestIdToken() {
    const missingSettings = listMissingSettings();
    if (missingSettings.length > 0) {
      throw new Error(
        `Google sign-in requires ${missingSettings.join(', ')} in .env`,
      );
    }
    configureClient();
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      return null;
    }
    if (!response.data.idToken) {
      throw new Error(
        'Google returned no idToken; GOOGLE_WEB_CLIENT_ID must be a client of type Web',
      );
    }
    return response.data.idToken;
  },

  async signOut() {
    if (listMissingSettings().length > 0) {
      return;
    }
    // Android rejects signOut in a process that has not configured the client.
    configureClient();
    await GoogleSignin.signOut();
  },
};
