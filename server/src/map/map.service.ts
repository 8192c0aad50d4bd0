import { Injectable } from '@nestjs/common';

import { buildPage, type Page } from '../common/pagination.js';
import { encloseBounds } from '../places/bounds.js';
import { PostMapper } from '../posts/post.mapper.js';
import type { Post } from '../posts/posts.schemas.js';
import { MapEventsRepository } from './map-events.repository.js';
import { MapPostsRepository } from './map-posts.repository.js';
import type {
  MapEventsQuery,
  MapFilters,
  MapListQuery,
  MapPostsQuery,
  MapQuery,
} from './map-request.schemas.js';
import type {
  MapBounds,
  MapContent,
  MapEvent,
  PostPin,
} from './map-response.schemas.js';
import { createMapView, type MapView, type PostCell } from './map-view.js';
import { type CellGroup, PinLayout } from './pin-layout.js';
import { countItems, PinMapper } from './pin.mapper.js';
import { Projection } from './projection.js';

export const MAX_PIN_COUNT = 60;
/** Leaves most of the screen to posts. */
const MAX_LIVE_PIN_COUNT = 8;
const MAX_EVENT_PIN_COUNT = 8;

const WORLD_BOUNDS = { west: -180, south: -90, east: 180, north: 90 };

function getTopCell({ cells }: CellGroup<PostCell>): PostCell {
  return cells.reduce((top, cell) =>
    BigInt(cell.topRank) > BigInt(top.topRank) ? cell : top,
  );
}

@Injectable()
export class MapService {
  constructor(
    private readonly posts: MapPostsRepository,
    private readonly events: MapEventsRepository,
    private readonly pinMapper: PinMapper,
    private readonly postMapper: PostMapper,
  ) {}

  async getContent(query: MapQuery, viewerId: string): Promise<MapContent> {
    const view = await this.createView(query, viewerId);
    const postView = { ...view, isLive: false };
    const liveView = { ...view, isLive: true };
    const [postCells, liveCells, eventCells] = await Promise.all([
      this.posts.listCells(postView),
      this.posts.listCells(liveView),
      this.events.listCells(view),
    ]);

    const layout = new PinLayout(new Projection(query.bbox, query));
    const liveGroups = layout.addCells(liveCells, MAX_LIVE_PIN_COUNT);
    const eventGroups = layout.addCells(eventCells, MAX_EVENT_PIN_COUNT);
    const postGroups = layout.addCells(
      postCells,
      MAX_PIN_COUNT - layout.pinCount,
    );

    const [postPins, livePins] = await Promise.all([
      this.createPostPins(postGroups, postView),
      this.createPostPins(liveGroups, liveView),
    ]);
    const eventPins = eventGroups.map(group =>
      this.pinMapper.toEventPin(group, view),
    );
    return {
      pins: [...livePins, ...eventPins, ...postPins],
      postCount: countItems(postCells),
      liveCount: countItems(liveCells),
      eventCount: countItems(eventCells),
    };
  }

  async getBounds(filters: MapFilters, viewerId: string): Promise<MapBounds> {
    const view = await this.createView(
      { ...filters, bbox: WORLD_BOUNDS, scope: 'global' },
      viewerId,
    );
    const cellLists = await Promise.all([
      this.posts.listCells({ ...view, isLive: false }),
      this.posts.listCells({ ...view, isLive: true }),
    ]);
    const cells = cellLists.flat();
    return { bounds: cells.length > 0 ? encloseBounds(cells) : null };
  }

  async listPosts(query: MapPostsQuery, viewerId: string): Promise<Page<Post>> {
    const view = await this.createView(query, viewerId);
    return buildPage(
      await this.posts.listRankedPosts(view, query),
      query.limit,
      row => [row.rank, row.id],
      row => this.postMapper.toPost(row, viewerId),
    );
  }

  async listEvents(
    query: MapEventsQuery,
    viewerId: string,
  ): Promise<Page<MapEvent>> {
    return buildPage(
      await this.events.listEvents(createMapView(query, viewerId), query),
      query.limit,
      row => [row.startAt, row.id],
      row => ({
        ...row,
        startAt: row.startAt.toISOString(),
        endAt: row.endAt?.toISOString() ?? null,
      }),
    );
  }

  private createView(query: MapListQuery, viewerId: string): Promise<MapView> {
    return this.posts.resolveRegions(createMapView(query, viewerId));
  }

  private async createPostPins(
    groups: CellGroup<PostCell>[],
    view: MapView,
  ): Promise<PostPin[]> {
    const covers = await this.posts.listCovers(view, groups.map(getTopCell));
    return groups.flatMap(group => {
      const { prefix } = getTopCell(group);
      const cover = covers.find(row => row.prefix === prefix);
      return cover ? this.pinMapper.toPostPin(group, cover, view) : [];
    });
  }
}
