import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapPin } from '../../../api/mapApi';
import { buildViewportQuery } from '../../../components/map/mapGeometry';
import { getCoverId } from '../../../components/map/MapPins';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { usePinPress } from '../../../components/map/usePinPress';
import { useBackAction } from '../../../navigation/useBackAction';
import { getServerTimeMs } from '../../../utils/serverClock';
import { buildMapFilters, hasFilters, NO_FILTERS } from '../chipFilters';
import { getDefaultDetent, type Detent } from '../components/sheet/detents';
import { buildScopeQuery, isWorldView } from '../localArea';
import { useEmptyView } from './useEmptyView';
import { useMapArea } from './useMapArea';
import { useMapNavigation } from './useMapNavigation';
import { useMapTarget } from './useMapTarget';
import { useViewContent } from './useViewContent';

/** The post or event whose floating card is shown. */
export interface Selection {
  type: 'post' | 'event';
  id: string;
}

export type MapScreenState = ReturnType<typeof useMapScreen>;

/** The state and actions that the map, its header and its bottom panel share. */
export function useMapScreen() {
  const camera = useMapCamera();
  const area = useMapArea();
  const navigation = useMapNavigation(camera, area);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [chosenDetent, setDetent] = useState<Detent | null>(null);
  const windowHeight = useWindowDimensions().height;

  const { viewport } = camera;
  const isFiltered = hasFilters(filters);
  const isListOpen = chosenDetent === 'list';
  const mapFilters = buildMapFilters(filters, getServerTimeMs());
  const query = viewport && {
    ...buildViewportQuery(viewport),
    ...buildScopeQuery(area.localCenter),
    ...mapFilters,
  };
  const view = useViewContent(viewport, query, { isFiltered, isListOpen });
  const emptyView = useEmptyView({
    view,
    searchCenter:
      viewport && !isWorldView(viewport, area.localCenter)
        ? (area.localCenter ?? viewport.center)
        : null,
    filters: mapFilters,
    isFiltered,
    isBeyondLocal: navigation.isBeyondLocal,
  });
  const pinPress = usePinPress(camera, query);
  const detent =
    chosenDetent ?? getDefaultDetent(windowHeight, view.pins.length > 0);
  const isListVisible = isListOpen && !selection && !emptyView;

  function resetPanel() {
    setSelection(null);
    setDetent(null);
  }

  function selectPin(pin: MapPin) {
    const type = pin.type === 'event' ? 'event' : 'post';
    setSelection({ type, id: getCoverId(pin) });
  }

  /** Closes the card, or else toggles the sheet, as an alternative to dragging it. */
  function pressMap() {
    if (selection) {
      setSelection(null);
    } else {
      setDetent(detent === 'cards' ? 'collapsed' : 'cards');
    }
  }

  useBackAction(selection !== null || isListVisible, resetPanel);
  useMapTarget(viewport !== null, target => {
    resetPanel();
    pinPress.closeCluster();
    navigation.showTarget(target);
    if (target.type !== 'place') {
      // A filter could hide the target's pin.
      setFilters(NO_FILTERS);
      setSelection({
        type: target.type,
        id: target.type === 'post' ? target.postId : target.eventId,
      });
    }
  });

  return {
    camera,
    area,
    navigation,
    view,
    emptyView,
    pinPress,
    filters,
    setFilters,
    selection,
    selectPin,
    clearSelection: () => setSelection(null),
    detent,
    setDetent,
    isListVisible,
    pressMap,
  };
}
