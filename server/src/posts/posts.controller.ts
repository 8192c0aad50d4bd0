import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Patch,
  Post as HttpPost,
  Query,
} from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import { type IdParams, idParamsSchema } from '../common/common.schemas.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../common/pagination.js';
import { Responds, RespondsNoContent } from '../openapi/responds.decorator.js';
import {
  type BulkUpdateResult,
  bulkUpdateResultSchema,
  type Post,
  postPageSchema,
  postSchema,
  type PostUpdate,
  postUpdateSchema,
} from './posts.schemas.js';
import { PostsService } from './posts.service.js';

@Controller()
export class PostsController {
  constructor(private readonly posts: PostsService) {}

  @Get('posts/:id')
  @Responds(postSchema)
  getPost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Post> {
    return this.posts.getPost(id, viewerId);
  }

  @Patch('posts/:id')
  @Responds(postSchema)
  updatePost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: postUpdateSchema }) update: PostUpdate,
  ): Promise<Post> {
    return this.posts.updatePost(id, viewerId, update);
  }

  @Delete('posts/:id')
  @RespondsNoContent()
  deletePost(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.posts.deleteOwnPost(id, viewerId);
  }

  @Get('users/:id/posts')
  @Responds(postPageSchema)
  listUserPosts(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Post>> {
    return this.posts.listUserPosts(id, viewerId, page);
  }

  @HttpPost('me/posts/make-private')
  @Responds(bulkUpdateResultSchema)
  async makeAllPostsPrivate(
    @ViewerId() viewerId: string,
  ): Promise<BulkUpdateResult> {
    return { updatedCount: await this.posts.makeAllPostsPrivate(viewerId) };
  }
}
