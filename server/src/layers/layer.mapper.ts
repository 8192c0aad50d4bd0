import { Injectable } from '@nestjs/common';

import { MediaUrls } from '../media/media-urls.js';
import { UserMapper } from '../users/user.mapper.js';
import type { LayerRow } from './layer.query.js';
import type { LayerSummary } from './layers.schemas.js';

@Injectable()
export class LayerMapper {
  constructor(
    private readonly mediaUrls: MediaUrls,
    private readonly userMapper: UserMapper,
  ) {}

  toLayerSummary(row: LayerRow, viewerId: string): LayerSummary {
    return {
      ...row,
      owner: this.userMapper.toUserSummary(row.owner, viewerId),
      covers: row.covers.map(({ mediaId, thumbhash }) => ({
        thumbUrl: this.mediaUrls.buildUrl(mediaId, 'thumbnail', viewerId),
        thumbhash,
      })),
      createdAt: row.createdAt.toISOString(),
    };
  }
}
