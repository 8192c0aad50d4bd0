import { Injectable } from '@nestjs/common';

import { createNotFoundError } from '../errors/api-error.js';
import { PostMapper } from './post.mapper.js';
import type { Post } from './post.schema.js';
import { PostsRepository } from './posts.repository.js';

@Injectable()
export class PostsService {
  constructor(
    private readonly repository: PostsRepository,
    private readonly mapper: PostMapper,
  ) {}

  async getPost(id: string, viewerId: string): Promise<Post> {
    const row = await this.repository.findVisiblePost(id, viewerId);
    if (!row) {
      throw createNotFoundError('Post', id);
    }
    return this.mapper.toPost(row, viewerId);
  }
}
