import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PlatformContext } from './src/platform/PlatformContext';
import type { PlatformServices } from './src/platform/PlatformServices';

export default function App({ platform }: { platform: PlatformServices }) {
  return (
    <PlatformContext value={platform}>
      <SafeAreaProvider />
    </PlatformContext>
  );
}
