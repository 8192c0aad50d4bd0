import { Module } from '@nestjs/common';

import { MediaModule } from '../media/media.module.js';
import { UsersModule } from '../users/users.module.js';
import { PostMapper } from './post.mapper.js';
import { PostsController } from './posts.controller.js';
import { PostsRepository } from './posts.repository.js';
import { PostsService } from './posts.service.js';

@Module({
  imports: [MediaModule, UsersModule],
  controllers: [PostsController],
  providers: [PostMapper, PostsRepository, PostsService],
  exports: [PostMapper, PostsService],
})
export class PostsModule {}
