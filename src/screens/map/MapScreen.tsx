import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/layout/Screen';
import { ClusterSheet } from '../../components/map/ClusterSheet';
import { spacing } from '../../styles/tokens';
import { BottomPanel } from './components/BottomPanel';
import { FilterChips } from './components/FilterChips';
import { MapCanvas } from './components/MapCanvas';
import { MapNotices } from './components/MapNotices';
import { SearchBar } from './components/SearchBar';
import { ESTIMATED_HEIGHTS } from './components/sheet/detents';
import { useMapScreen } from './hooks/useMapScreen';
import { trackHeight } from './trackHeight';

const ESTIMATED_HEADER_HEIGHT = 102;

export function MapScreen() {
  const state = useMapScreen();
  const { area, navigation } = state;
  const headerTop = useSafeAreaInsets().top + spacing.sm;
  const [screenHeight, setScreenHeight] = useState(
    useWindowDimensions().height,
  );
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [panelHeight, setPanelHeight] = useState(
    ESTIMATED_HEIGHTS.header + ESTIMATED_HEIGHTS.cards,
  );
  const headerBottom = headerTop + headerHeight;
  const padding = useMemo(
    () => ({ top: headerBottom, right: 0, bottom: panelHeight, left: 0 }),
    [headerBottom, panelHeight],
  );

  return (
    <Screen edges={[]}>
      <View onLayout={trackHeight(setScreenHeight)} style={styles.screen}>
        <MapCanvas state={state} padding={padding} />
        <View style={[styles.overlay, { top: headerTop }]}>
          <View onLayout={trackHeight(setHeaderHeight)} style={styles.header}>
            <SearchBar
              placeName={area.place?.name}
              onClearPlace={navigation.clearPlace}
            />
            <FilterChips
              scope={area.scope}
              onScopeChange={navigation.changeScope}
              filters={state.filters}
              onFiltersChange={state.setFilters}
            />
          </View>
          <MapNotices state={state} />
        </View>
        <BottomPanel
          state={state}
          maxHeight={screenHeight - headerBottom}
          setCoveredHeight={setPanelHeight}
        />
      </View>
      <ClusterSheet {...state.pinPress.clusterSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  header: { pointerEvents: 'box-none' },
});
