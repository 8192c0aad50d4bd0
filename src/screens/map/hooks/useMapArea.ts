import { useState } from 'react';

import { usePersistedState } from '../../../api/usePersistedState';
import { useCoarsePosition } from '../../../location/position';
import { useLocationPermission } from '../../../location/useLocationPermission';
import type { MapTarget } from '../../../navigation/routes';
import type { Coordinate } from '../../../utils/geoTypes';

export type MapScope = 'local' | 'global';
export type PlaceTarget = Extract<MapTarget, { type: 'place' }>;
export type MapArea = ReturnType<typeof useMapArea>;

const LAST_PLACE_KEY = ['lastSearchedPlace'];

interface ChosenArea {
  center: Coordinate;
  place: PlaceTarget | null;
}

/**
 * The scope, and the centre of Local: an area that the user chose, otherwise their position, or
 * without the location permission the place that they last searched for.
 */
export function useMapArea() {
  const position = useCoarsePosition();
  const { isDenied } = useLocationPermission();
  const [preferredScope, setScope] = useState<MapScope>('local');
  const [chosenArea, setChosenArea] = useState<ChosenArea | null>(null);
  const [lastPlace, updateLastPlace] = usePersistedState<PlaceTarget | null>(
    LAST_PLACE_KEY,
    null,
  );

  const homePlace = isDenied ? lastPlace : null;
  const center: Coordinate | null = chosenArea?.center ?? position ?? homePlace;
  const scope = isDenied && !center ? 'global' : preferredScope;

  function choosePlace(place: PlaceTarget) {
    setChosenArea({ center: place, place });
    updateLastPlace(() => place);
  }

  function resetArea() {
    setChosenArea(null);
    if (isDenied) {
      updateLastPlace(() => null);
    }
  }

  return {
    scope,
    setScope,
    /** Null while there is neither a position nor a place, and the map shows everything. */
    localCenter: scope === 'local' ? center : null,
    center,
    place: chosenArea ? chosenArea.place : homePlace,
    isChosen: chosenArea !== null,
    chooseCenter: (coordinate: Coordinate) =>
      setChosenArea({ center: coordinate, place: null }),
    choosePlace,
    resetArea,
  };
}
