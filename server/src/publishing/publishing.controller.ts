import { Body, Controller, HttpStatus, Post as HttpPost } from '@nestjs/common';

import { ViewerId } from '../auth/session.js';
import { Responds } from '../openapi/responds.decorator.js';
import { type Post, postSchema } from '../posts/posts.schemas.js';
import { type PostCreation, postCreationSchema } from './publishing.schemas.js';
import { PublishingService } from './publishing.service.js';

@Controller('posts')
export class PublishingController {
  constructor(private readonly publishing: PublishingService) {}

  @HttpPost()
  @Responds(postSchema, HttpStatus.CREATED)
  createPost(
    @ViewerId() viewerId: string,
    @Body({ schema: postCreationSchema }) input: PostCreation,
  ): Promise<Post> {
    return this.publishing.createPost(viewerId, input);
  }
}
