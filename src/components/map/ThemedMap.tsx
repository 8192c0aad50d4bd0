import { StyleSheet } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import type { MapViewProps } from '../../platform/types/map';
import { useTheme } from '../../styles/theme';

type ThemedMapProps = Omit<MapViewProps, 'colorScheme' | 'isInteractive'> & {
  isInteractive?: boolean;
};

/** The platform's map in the current colour scheme. It fills its parent. */
export function ThemedMap({
  isInteractive = true,
  style = StyleSheet.absoluteFill,
  ...mapProps
}: ThemedMapProps) {
  const { MapView } = usePlatform();
  const { scheme } = useTheme();
  return (
    <MapView
      {...mapProps}
      colorScheme={scheme}
      isInteractive={isInteractive}
      style={style}
    />
  );
}
