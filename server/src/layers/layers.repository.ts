import { Injectable } from '@nestjs/common';
import {
  expressionBuilder,
  type Insertable,
  sql,
  type Updateable,
} from 'kysely';

import { Database } from '../database/database.js';
import { containsText } from '../database/expressions.js';
import type { Layers } from '../database/tables.generated.js';
import { isLayerVisible } from '../visibility/layer-visibility.js';
import type { Boundary } from './boundaries/boundary.schemas.js';
import { isInListPage } from './layer-lists.query.js';
import {
  type LayerRow,
  selectViewerRole,
  selectVisibleLayers,
} from './layer.query.js';
import type { LayerListQuery } from './layers.schemas.js';

@Injectable()
export class LayersRepository {
  constructor(private readonly database: Database) {}

  findVisibleLayer(id: string, viewerId: string) {
    return selectVisibleLayers(this.database.query, viewerId)
      .select([
        sql<Boundary | null>`ST_AsGeoJSON(layers.boundary, 7)::json`.as(
          'boundary',
        ),
        sql<boolean>`EXISTS (
          SELECT FROM layer_moderators
          WHERE layer_id = layers.id AND user_id = ${viewerId} AND state = 'invited'
        )`.as('isViewerInvited'),
      ])
      .where('layers.id', '=', id)
      .executeTakeFirst();
  }

  /** Resolves to undefined when the viewer may not see the Layer. */
  findViewerRole(id: string, viewerId: string) {
    return this.database.query
      .selectFrom('layers')
      .select(selectViewerRole(viewerId).as('role'))
      .where('id', '=', id)
      .where(isLayerVisible(viewerId))
      .executeTakeFirst();
  }

  /** Lists the most followed first, with one row beyond `limit`. */
  listLayers(
    viewerId: string,
    { list, lat, lng, theme, query, cursor, limit }: LayerListQuery,
  ): Promise<LayerRow[]> {
    const origin =
      lat === undefined || lng === undefined ? undefined : { lat, lng };
    const conditions = [
      theme && sql<boolean>`fold_text(layers.theme) = fold_text(${theme})`,
      query &&
        sql<boolean>`(${containsText('layers.name', query)} OR ${containsText('layers.theme', query)})`,
      cursor &&
        sql<boolean>`(layers.follower_count, layers.id) < (${cursor[0]}, ${cursor[1]})`,
    ].filter(condition => typeof condition === 'object');
    const condition = sql<boolean>`${expressionBuilder().and(conditions)}`;
    const rowCount = limit + 1;
    return selectVisibleLayers(this.database.query, viewerId, origin)
      .where(
        list === 'all'
          ? condition
          : isInListPage(viewerId, { list, origin, condition, rowCount }),
      )
      .orderBy('layers.followerCount', 'desc')
      .orderBy('layers.id', 'desc')
      .limit(rowCount)
      .execute();
  }

  async insertLayer(layer: Insertable<Layers>): Promise<string> {
    const { id } = await this.database.query
      .insertInto('layers')
      .values(layer)
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  /** Serializes changes to the Layer's moderators until the transaction ends. */
  async lockLayer(id: string): Promise<void> {
    await this.database.query
      .selectFrom('layers')
      .select('id')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .execute();
  }

  async updateLayer(id: string, update: Updateable<Layers>): Promise<void> {
    await this.database.query
      .updateTable('layers')
      .set(update)
      .where('id', '=', id)
      .execute();
  }

  async deleteLayer(id: string): Promise<void> {
    await this.database.query
      .deleteFrom('layers')
      .where('id', '=', id)
      .execute();
  }

  async insertFollow(
    layerId: string,
    followerId: string,
    createdAt: Date,
  ): Promise<void> {
    await this.database.query
      .insertInto('layerFollows')
      .values({ layerId, followerId, createdAt })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }

  async deleteFollow(layerId: string, followerId: string): Promise<void> {
    await this.database.query
      .deleteFrom('layerFollows')
      .where('layerId', '=', layerId)
      .where('followerId', '=', followerId)
      .execute();
  }

  async deleteFollowsOfUser(followerId: string): Promise<void> {
    await this.database.query
      .deleteFrom('layerFollows')
      .where('followerId', '=', followerId)
      .execute();
  }
}
