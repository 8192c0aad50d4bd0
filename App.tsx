import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from './src/auth/SessionProvider';
import { OverlayHost } from './src/components/common/OverlayHost';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PlatformContext } from './src/platform/PlatformContext';
import type { PlatformServices } from './src/platform/PlatformServices';
import { ThemeProvider } from './src/styles/ThemeProvider';

export default function App({ platform }: { platform: PlatformServices }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <SessionProvider>
                <RootNavigator />
                <OverlayHost />
              </SessionProvider>
            </ThemeProvider>
          </I18nextProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
