// Hermes lacks crypto.getRandomValues (for uuid) and Intl.PluralRules (for i18next).
import 'react-native-get-random-values';
import 'intl-pluralrules';

import notifee from '@notifee/react-native';
import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { nativePlatform } from './src/platform/native/nativePlatform';

// Registered outside React, because a press can start the process before any component mounts.
notifee.onBackgroundEvent(nativePlatform.pushService.handleEvent);
notifee.onForegroundEvent(nativePlatform.pushService.handleEvent);

function Root() {
  return <App platform={nativePlatform} />;
}

AppRegistry.registerComponent(appName, () => Root);
