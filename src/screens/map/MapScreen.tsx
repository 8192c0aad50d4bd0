import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/layout/Screen';
import { ClusterSheet } from '../../components/map/ClusterSheet';
import { pinSizes } from '../../components/map/Pin';
import { spacing } from '../../styles/tokens';
import { BottomPanel } from './components/BottomPanel';
import { FilterChips } from './components/FilterChips';
import { LocationBanner } from './components/LocationBanner';
import { MapCanvas } from './components/MapCanvas';
import { MapNotices } from './components/MapNotices';
import { SearchPill } from './components/SearchPill';
import { ESTIMATED_HEIGHTS } from './components/sheet/detents';
import { useMapScreen } from './hooks/useMapScreen';
import { trackHeight } from './trackHeight';

const ESTIMATED_HEADER_HEIGHT = 102;
/** The least that the padding leaves of the map, on a small phone with large text. */
const MIN_VIEWPORT_HEIGHT = 80;

export function MapScreen() {
  const state = useMapScreen();
  const { area, navigation, isListVisible } = state;
  const headerTop = useSafeAreaInsets().top + spacing.sm;
  const [screenHeight, setScreenHeight] = useState(
    useWindowDimensions().height,
  );
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(
    ESTIMATED_HEIGHTS.header + ESTIMATED_HEIGHTS.cards,
  );
  const headerBottom = headerTop + headerHeight;
  // A pin stands above its coordinate, so one at the top edge needs room beneath the chips.
  const paddingTop = Math.min(
    headerBottom + bannerHeight + pinSizes.thumbnail,
    Math.max(0, screenHeight - panelHeight - MIN_VIEWPORT_HEIGHT),
  );
  const padding = useMemo(
    () => ({ top: paddingTop, right: 0, bottom: panelHeight, left: 0 }),
    [paddingTop, panelHeight],
  );

  return (
    <Screen edges={[]}>
      <View onLayout={trackHeight(setScreenHeight)} style={styles.screen}>
        {/* A screen reader skips whatever the list covers. */}
        <View
          aria-hidden={isListVisible}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <MapCanvas state={state} padding={padding} />
        </View>
        <View style={[styles.overlay, { top: headerTop }]}>
          <View
            onLayout={trackHeight(setHeaderHeight)}
            style={styles.passThrough}
          >
            <SearchPill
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
          <View aria-hidden={isListVisible} style={styles.passThrough}>
            <View
              onLayout={event =>
                setBannerHeight(Math.round(event.nativeEvent.layout.height))
              }
              style={styles.passThrough}
            >
              <LocationBanner placeName={area.place?.name} />
            </View>
            <MapNotices state={state} />
          </View>
        </View>
        <BottomPanel
          state={state}
          maxHeight={screenHeight - headerBottom}
          bannerHeight={bannerHeight}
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
  passThrough: { pointerEvents: 'box-none' },
});
