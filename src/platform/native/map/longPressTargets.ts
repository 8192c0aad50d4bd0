import { createContext } from 'react';

import { wrapLongitude } from '../../../utils/geo';
import type { Coordinate } from '../../../utils/geoTypes';
import type { MapMarkerProps } from '../../types/map';

export interface LongPressTarget extends Pick<
  MapMarkerProps,
  'coordinate' | 'size' | 'anchor'
> {
  zIndex: number;
  onLongPress: () => void;
}

/** react-native-maps reports a long press only on the map, which hit-tests these markers. */
export const LongPressTargetsContext =
  createContext<Set<LongPressTarget> | null>(null);

/** The Web Mercator ordinate in world widths, increasing southwards. */
function projectLatitude(lat: number): number {
  return -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

function containsPress(
  { coordinate, size, anchor }: LongPressTarget,
  press: Coordinate,
  zoom: number,
): boolean {
  const worldWidth = 256 * 2 ** zoom;
  const offsetX = wrapLongitude(press.lng - coordinate.lng) / 360;
  const offsetY = projectLatitude(press.lat) - projectLatitude(coordinate.lat);
  const x = offsetX * worldWidth + anchor.x * size.width;
  const y = offsetY * worldWidth + anchor.y * size.height;
  return x >= 0 && x <= size.width && y >= 0 && y <= size.height;
}

/** Returns the topmost marker whose frame contains `press`. The map must be north-up and flat. */
export function findLongPressTarget(
  targets: Iterable<LongPressTarget>,
  press: Coordinate,
  zoom: number,
): LongPressTarget | undefined {
  return [...targets]
    .filter(target => containsPress(target, press, zoom))
    .sort((first, second) => second.zIndex - first.zIndex)[0];
}
