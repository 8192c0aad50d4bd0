import { Module } from '@nestjs/common';

import { UserLocksRepository } from './user-locks.repository.js';
import { UserMapper } from './user.mapper.js';
import { UsersController } from './users.controller.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  controllers: [UsersController],
  providers: [UserLocksRepository, UserMapper, UsersRepository, UsersService],
  exports: [UserLocksRepository, UserMapper, UsersService],
})
export class UsersModule {}
