import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { showToast } from '../../../../components/common/toast';
import { fitCamera, STREET_ZOOM } from '../../../../components/map/mapGeometry';
import { ThemedMap } from '../../../../components/map/ThemedMap';
import type { MapCameraControls } from '../../../../components/map/useMapCamera';
import { UserLocationMarker } from '../../../../components/map/UserLocationMarker';
import { getCurrentPosition } from '../../../../location/position';
import type { MapCamera } from '../../../../platform/types/map';
import type { Coordinate } from '../../../../utils/geoTypes';
import {
  getDraftBounds,
  insertVertex,
  MAX_EDITABLE_VERTEX_COUNT,
  moveVertex,
  type BoundaryDraft,
} from '../../boundary';
import type { BoundaryHistory } from '../../hooks/useBoundaryHistory';
import { DraftShape } from './DraftShape';
import { VertexMarker } from './VertexMarker';

const WORLD_CAMERA = { center: { lat: 25, lng: 0 }, zoom: 1 };

function getInitialCamera(draft: BoundaryDraft, width: number): MapCamera {
  const bounds = getDraftBounds(draft);
  if (bounds) {
    return fitCamera(bounds, { width, height: width });
  }
  const position = getCurrentPosition();
  return position ? { center: position, zoom: STREET_ZOOM } : WORLD_CAMERA;
}

interface BoundaryMapProps {
  history: BoundaryHistory;
  camera: MapCameraControls;
}

export function BoundaryMap({
  history,
  camera: { mapRef, setViewport },
}: BoundaryMapProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { draft, changeDraft, selectVertex } = history;
  const [initialCamera] = useState(() => getInitialCamera(draft, width));

  function addVertex(coordinate: Coordinate) {
    if (draft.type === 'region') {
      return;
    }
    if (draft.vertices.length < MAX_EDITABLE_VERTEX_COUNT) {
      changeDraft(insertVertex(draft, coordinate));
    } else {
      showToast(
        t('layers.boundary.tooManyVertices', {
          count: MAX_EDITABLE_VERTEX_COUNT,
        }),
        { tone: 'info' },
      );
    }
  }

  return (
    <ThemedMap
      ref={mapRef}
      initialCamera={initialCamera}
      onViewportChange={setViewport}
      onPress={addVertex}
    >
      <UserLocationMarker />
      <DraftShape draft={draft} />
      {draft.type === 'outline' &&
        draft.vertices.map((vertex, index) => (
          <VertexMarker
            key={index}
            index={index}
            coordinate={vertex}
            isSelected={index === draft.selectedIndex}
            onPress={() => selectVertex(index)}
            onDragEnd={coordinate =>
              changeDraft(moveVertex(draft, index, coordinate))
            }
          />
        ))}
    </ThemedMap>
  );
}
