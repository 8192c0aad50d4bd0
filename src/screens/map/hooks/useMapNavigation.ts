import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/common/toast';
import { STREET_ZOOM } from '../../../components/map/mapGeometry';
import type { MapCameraControls } from '../../../components/map/useMapCamera';
import {
  getCurrentPosition,
  useCoarsePosition,
} from '../../../location/position';
import { useLocationPermission } from '../../../location/useLocationPermission';
import type { MapTarget } from '../../../navigation/routes';
import type { MapCamera } from '../../../platform/types/map';
import type { Coordinate } from '../../../utils/geoTypes';
import {
  exceedsLocalArea,
  isInLocalArea,
  REGION_ZOOM,
  WORLD_ZOOM,
} from '../localArea';
import type { MapArea, MapScope, PlaceTarget } from './useMapArea';
import { useMapCache } from './useMapCache';

const WORLD_CAMERA: MapCamera = {
  center: { lat: 25, lng: 0 },
  zoom: WORLD_ZOOM,
};
const TARGET_ZOOM = 17;

/** The actions that move the camera and the explored area together. */
export function useMapNavigation(camera: MapCameraControls, area: MapArea) {
  const { t } = useTranslation();
  const { isDenied, enableLocation } = useLocationPermission();
  const [{ camera: lastCamera }] = useMapCache();
  const [initialCamera] = useState(() => {
    const center = getCurrentPosition() ?? area.center;
    return center
      ? { center, zoom: STREET_ZOOM }
      : (lastCamera ?? WORLD_CAMERA);
  });
  const { viewport } = camera;
  const isBeyondLocal =
    viewport !== null &&
    area.localCenter !== null &&
    !isInLocalArea(viewport.center, area.localCenter);

  function showStreets({ lat, lng }: Coordinate, animated = true) {
    camera.moveCamera(
      { center: { lat, lng }, zoom: STREET_ZOOM },
      { animated },
    );
  }

  function showPlace(place: PlaceTarget) {
    const { bounds } = place;
    area.setScope(bounds && exceedsLocalArea(bounds) ? 'global' : 'local');
    if (bounds) {
      camera.showBounds(bounds);
    } else {
      showStreets(place);
    }
  }

  // Runs when the map is ready, at the first fix, and when the permission changes.
  const showHome = useEffectEvent(() => {
    const position = getCurrentPosition();
    if (area.isChosen) {
      return;
    }
    if (position) {
      area.setScope('local');
      showStreets(position, false);
    } else if (area.place) {
      showPlace(area.place);
    }
  });
  const isReady = viewport !== null;
  const hasPosition = useCoarsePosition() !== null;
  useEffect(() => {
    if (isReady) {
      showHome();
    }
  }, [isReady, hasPosition, isDenied]);

  function showTarget(target: MapTarget) {
    if (target.type === 'place') {
      area.choosePlace(target);
      showPlace(target);
      return;
    }
    const center = { lat: target.lat, lng: target.lng };
    if (!area.center || !isInLocalArea(center, area.center)) {
      area.chooseCenter(center);
    }
    camera.moveCamera({ center, zoom: TARGET_ZOOM });
  }

  function recenterMap() {
    const position = getCurrentPosition();
    if (position) {
      area.resetArea();
      showStreets(position);
    } else if (isDenied) {
      enableLocation();
    } else {
      showToast(t('map.status.noFix'), { tone: 'info' });
    }
  }

  function clearPlace() {
    area.resetArea();
    if (hasPosition) {
      recenterMap();
    }
  }

  function exploreHere() {
    if (viewport) {
      area.chooseCenter(viewport.center);
    }
  }

  function showLocalArea({ center, zoom }: MapCamera) {
    if (!area.center) {
      area.chooseCenter(center);
      camera.moveCamera({ center, zoom: Math.max(zoom, REGION_ZOOM) });
    } else if (zoom < REGION_ZOOM || !isInLocalArea(center, area.center)) {
      const position = area.isChosen ? null : getCurrentPosition();
      showStreets(position ?? area.center);
    }
  }

  function changeScope(scope: MapScope) {
    area.setScope(scope);
    if (!viewport) {
      return;
    }
    if (scope === 'local') {
      showLocalArea(viewport);
    } else if (!isBeyondLocal) {
      // Within the Local circle both scopes show the same pins, so Global also zooms out.
      const center = { ...WORLD_CAMERA.center, lng: viewport.center.lng };
      camera.moveCamera({ ...WORLD_CAMERA, center });
    }
  }

  return {
    initialCamera,
    isBeyondLocal,
    showTarget,
    recenterMap,
    clearPlace,
    exploreHere,
    changeScope,
  };
}
