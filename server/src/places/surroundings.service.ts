import { Injectable } from '@nestjs/common';

import type { Coordinate } from '../common/common.schemas.js';
import {
  type NearbyPlace,
  SurroundingsRepository,
} from './surroundings.repository.js';

/** Posts with one place name belong to one place when they are this close to it. */
export const MERGE_DISTANCE_M = 500;
/** A spot gives its name to a post from no farther away. */
const MAX_SPOT_DISTANCE_M = 100;
/** Being inside a polygon counts as this share of its radius away, so the smaller place wins. */
const POLYGON_DISTANCE_FACTOR = 0.1;

export interface Surroundings {
  /** The places that contain the coordinate. */
  enclosingPlaces: NearbyPlace[];
  /** The places that a post at the coordinate can name, the most specific first. */
  nameablePlaces: NearbyPlace[];
  /** The context line of a new place at the coordinate. */
  context: string;
  searchContext: string;
  countryCode: string | null;
}

function isWithinRadius(place: NearbyPlace): boolean {
  return place.distanceM <= place.radiusM;
}

function isCity(place: NearbyPlace): boolean {
  return place.kind === 'city';
}

@Injectable()
export class SurroundingsService {
  constructor(private readonly repository: SurroundingsRepository) {}

  async getSurroundings(coordinate: Coordinate): Promise<Surroundings> {
    const regions = await this.repository.listRegions(coordinate);
    const settlements = await this.repository.listSettlements(
      coordinate,
      regions[0],
    );
    const importedPlaces = await this.repository.listImportedPlaces(
      coordinate,
      MERGE_DISTANCE_M,
    );
    const parent = settlements.find(isCity) ?? regions[0];
    return {
      enclosingPlaces: [
        ...importedPlaces.filter(place => place.distanceM === 0),
        ...settlements.filter(isWithinRadius),
        ...regions,
      ],
      nameablePlaces: [...importedPlaces, ...settlements, ...regions],
      countryCode: parent?.countryCode ?? null,
      context: [parent?.name, parent?.context].filter(Boolean).join(', '),
      searchContext: parent
        ? `${parent.searchName} ${parent.searchContext}`
        : '',
    };
  }

  /** Prefers a spot to a neighbourhood, and a neighbourhood to a city. */
  async findPlaceName(
    coordinate: Coordinate,
    viewerId: string,
  ): Promise<string | undefined> {
    const spotName = await this.findSpotName(coordinate, viewerId);
    if (spotName) {
      return spotName;
    }
    const [state] = await this.repository.listRegions(coordinate);
    const settlements = await this.repository.listSettlements(
      coordinate,
      state,
    );
    const neighbourhood = settlements.find(
      place => !isCity(place) && isWithinRadius(place),
    );
    return (neighbourhood ?? settlements.find(isCity))?.name;
  }

  private async findSpotName(
    coordinate: Coordinate,
    viewerId: string,
  ): Promise<string | undefined> {
    const importedPlaces = await this.repository.listImportedPlaces(
      coordinate,
      MAX_SPOT_DISTANCE_M,
    );
    const communityPlace = await this.repository.findCommunityPlace(
      coordinate,
      MAX_SPOT_DISTANCE_M,
      viewerId,
    );
    const spots = importedPlaces.map(({ name, distanceM, radiusM }) => ({
      name,
      distanceM: distanceM + radiusM * POLYGON_DISTANCE_FACTOR,
    }));
    if (communityPlace) {
      spots.push(communityPlace);
    }
    return spots.sort((a, b) => a.distanceM - b.distanceM)[0]?.name;
  }
}
