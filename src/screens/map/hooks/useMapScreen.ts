import { useState } from 'react';

import type { MapPin } from '../../../api/mapApi';
import { buildViewportQuery } from '../../../components/map/mapGeometry';
import { getCoverId } from '../../../components/map/MapPins';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { usePinPress } from '../../../components/map/usePinPress';
import { useBackAction } from '../../../navigation/useBackAction';
import { getServerTimeMs } from '../../../utils/serverClock';
import { buildMapFilters, hasFilters, NO_FILTERS } from '../chipFilters';
import type { Detent } from '../components/sheet/detents';
import { buildScopeQuery } from '../localArea';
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
  const [detent, setDetent] = useState<Detent>('cards');

  const { viewport } = camera;
  const isFiltered = hasFilters(filters);
  const isListOpen = detent === 'list';
  const query = viewport && {
    ...buildViewportQuery(viewport),
    ...buildScopeQuery(area.localCenter),
    ...buildMapFilters(filters, getServerTimeMs()),
  };
  const view = useViewContent(viewport, query, { isFiltered, isListOpen });
  const emptyView = useEmptyView({
    view,
    center: area.localCenter ?? viewport?.center,
    isFiltered,
    isBeyondLocal: navigation.isBeyondLocal,
  });
  const pinPress = usePinPress(camera, query);

  function showCards() {
    setSelection(null);
    setDetent('cards');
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

  useBackAction(selection !== null || (isListOpen && !emptyView), showCards);
  useMapTarget(viewport !== null, target => {
    showCards();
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
    pressMap,
  };
}
