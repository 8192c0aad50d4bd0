import { Inject, Injectable } from '@nestjs/common';

import { ViewerTokens } from '../common/viewer-tokens.js';
import { CONFIG, type Config } from '../config/config.js';

export type MediaVariant = 'file' | 'thumbnail';

@Injectable()
export class MediaUrls {
  constructor(
    private readonly viewerTokens: ViewerTokens,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Returns an absolute URL that is signed for one viewer. */
  buildUrl(mediaId: string, variant: MediaVariant, viewerId: string): string {
    const token = this.viewerTokens.createToken(mediaId, viewerId);
    return `${this.config.PUBLIC_URL}/media/${mediaId}/${variant}?token=${token}`;
  }
}
