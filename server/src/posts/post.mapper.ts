import { Injectable } from '@nestjs/common';

import { buildPage, type Page } from '../common/pagination.js';
import { MediaUrls } from '../media/media-urls.js';
import { UserMapper } from '../users/user.mapper.js';
import type { PostRow } from './post.query.js';
import type { Post } from './posts.schemas.js';

@Injectable()
export class PostMapper {
  constructor(
    private readonly mediaUrls: MediaUrls,
    private readonly userMapper: UserMapper,
  ) {}

  toPost({ mediaId, ...row }: PostRow, viewerId: string): Post {
    return {
      ...row,
      author: this.userMapper.toUserSummary(row.author, viewerId),
      mediaUrl: this.mediaUrls.buildUrl(mediaId, 'file', viewerId),
      thumbUrl:
        row.thumbhash &&
        this.mediaUrls.buildUrl(mediaId, 'thumbnail', viewerId),
      fixAt: row.fixAt.toISOString(),
      createdAt: row.createdAt.toISOString(),
      editedAt: row.editedAt?.toISOString() ?? null,
    };
  }

  /** Builds a page from rows in `NEWEST_POSTS_FIRST` order. */
  toPostPage(rows: PostRow[], limit: number, viewerId: string): Page<Post> {
    return buildPage(
      rows,
      limit,
      row => [row.createdAt, row.id],
      row => this.toPost(row, viewerId),
    );
  }
}
