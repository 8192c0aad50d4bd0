import { Injectable } from '@nestjs/common';

import type { Coordinate } from '../common/common.schemas.js';
import { parseCoordinate } from './parse-coordinate.js';
import { PlaceSearchRepository } from './place-search.repository.js';
import { type PlaceRow, toPlaceSummary } from './place.query.js';
import type { PlaceSearchQuery, PlaceSummary } from './places.schemas.js';
import { listAddressTexts } from './search-variants.js';
import { SurroundingsService } from './surroundings.service.js';

@Injectable()
export class PlaceSearchService {
  constructor(
    private readonly repository: PlaceSearchRepository,
    private readonly surroundings: SurroundingsService,
  ) {}

  async searchPlaces(
    search: PlaceSearchQuery,
    viewerId: string,
  ): Promise<PlaceSummary[]> {
    const coordinate = parseCoordinate(search.query);
    const places = coordinate
      ? await this.listPlacesAround(coordinate, viewerId)
      : await this.listPlacesByName(search, viewerId);
    return places.map(toPlaceSummary);
  }

  private async listPlacesAround(
    coordinate: Coordinate,
    viewerId: string,
  ): Promise<PlaceRow[]> {
    const { nameablePlaces } =
      await this.surroundings.getSurroundings(coordinate);
    return this.repository.listPlaces(
      nameablePlaces.map(place => place.id),
      viewerId,
    );
  }

  private async listPlacesByName(
    { query, lat, lng }: PlaceSearchQuery,
    viewerId: string,
  ): Promise<PlaceRow[]> {
    const origin =
      lat === undefined || lng === undefined ? undefined : { lat, lng };
    const searches = listAddressTexts(query).map(text => ({
      text,
      origin,
      viewerId,
    }));
    for (const search of searches) {
      const places = await this.repository.listNamedPlaces(search);
      if (places.length > 0) {
        return places;
      }
    }
    return searches[0] ? this.repository.listSimilarPlaces(searches[0]) : [];
  }
}
