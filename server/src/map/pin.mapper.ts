import { Injectable } from '@nestjs/common';

import { MediaUrls } from '../media/media-urls.js';
import { encloseBounds, getDiagonalM } from '../places/bounds.js';
import { encodeClusterKey, type PinType } from './cluster-key.js';
import type { CoverRow } from './cover.query.js';
import { createGrid } from './geohash-grid.js';
import type { EventCell } from './map-events.repository.js';
import type { EventPin, PinBase, PostPin } from './map-response.schemas.js';
import type { MapCell, MapView, PostCell } from './map-view.js';
import type { CellGroup } from './pin-layout.js';

/** Pins that are closer than this overlap even at the deepest zoom. */
const MIN_SEPARABLE_DISTANCE_M = 30;

export function countItems(cells: MapCell[]): number {
  return cells.reduce((total, cell) => total + cell.itemCount, 0);
}

/** Rounds to about a centimetre, which removes the noise of summed coordinates. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

function toPinBase(
  type: PinType,
  coverId: string,
  { cells, position }: CellGroup,
  view: MapView,
): PinBase {
  const bounds = encloseBounds(cells);
  const prefixes = cells.map(cell => cell.prefix);
  const grid = createGrid(view.grid.bitCount, prefixes);
  return {
    id: `${type}.${coverId}`,
    lat: roundDegrees(position.lat),
    lng: roundDegrees(position.lng),
    postCount: type === 'event' ? 0 : countItems(cells),
    bounds,
    canSeparate: getDiagonalM(bounds) >= MIN_SEPARABLE_DISTANCE_M,
    clusterKey: encodeClusterKey({ type, grid }),
  };
}

@Injectable()
export class PinMapper {
  constructor(private readonly mediaUrls: MediaUrls) {}

  toPostPin(
    group: CellGroup<PostCell>,
    { postId, kind, editorPick, mediaId, thumbhash }: CoverRow,
    view: MapView,
  ): PostPin {
    const type = view.isLive ? 'live' : 'post';
    return {
      ...toPinBase(type, postId, group, view),
      type,
      postId,
      kind,
      editorPick,
      thumbhash,
      thumbUrl:
        thumbhash &&
        this.mediaUrls.buildUrl(mediaId, 'thumbnail', view.viewerId),
    };
  }

  toEventPin(group: CellGroup<EventCell>, view: MapView): EventPin {
    const { eventId, title, state } = group.cells.reduce((first, cell) =>
      cell.startAt < first.startAt ? cell : first,
    );
    return {
      ...toPinBase('event', eventId, group, view),
      type: 'event',
      eventCount: countItems(group.cells),
      eventId,
      title,
      state,
    };
  }
}
