import { Controller, Get, Param } from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import { type IdParams, idParamsSchema } from '../common/common.schemas.js';
import { Responds } from '../openapi/responds.decorator.js';
import { type Post, postSchema } from './post.schema.js';
import { PostsService } from './posts.service.js';

@Controller('posts')
export class PostsController {
  constructor(private readonly posts: PostsService) {}

  @Get(':id')
  @Responds(postSchema)
  getPost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Post> {
    return this.posts.getPost(id, viewerId);
  }
}
