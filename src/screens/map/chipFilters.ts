import moment from 'moment';

import type { MapFilters } from '../../api/mapApi';

/** Every followed Layer, or the ids of chosen ones. An empty list does not filter. */
export type LayerFilter = 'followed' | readonly string[];

export interface ChipFilters {
  layers: LayerFilter;
  following: boolean;
  picks: boolean;
  today: boolean;
}

export const NO_FILTERS: ChipFilters = {
  layers: [],
  following: false,
  picks: false,
  today: false,
};

export function hasLayerFilter(layers: LayerFilter): boolean {
  return layers === 'followed' || layers.length > 0;
}

export function hasFilters({ layers, ...toggles }: ChipFilters): boolean {
  return hasLayerFilter(layers) || Object.values(toggles).includes(true);
}

/** The request parameters. Today starts at midnight in the device's time zone. */
export function buildMapFilters(
  { layers, following, picks, today }: ChipFilters,
  nowMs: number,
): MapFilters {
  return {
    ...(layers === 'followed'
      ? { followedLayers: true }
      : layers.length > 0 && { layerIds: layers.join(',') }),
    ...(following && { following }),
    ...(picks && { picks }),
    ...(today && { since: moment(nowMs).startOf('day').toISOString() }),
  };
}
