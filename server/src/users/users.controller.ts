import { Body, Controller, Get, Param, Patch } from '@nestjs/common';

import { Access } from '../auth/access.decorator.js';
import { ViewerId } from '../auth/session.js';
import { Responds } from '../openapi/responds.decorator.js';
import {
  type CurrentUser,
  currentUserSchema,
  type HandleAvailability,
  handleAvailabilitySchema,
  type HandleParams,
  handleParamsSchema,
  type UserUpdate,
  userUpdateSchema,
} from './users.schemas.js';
import { UsersService } from './users.service.js';

@Controller()
@Access('session')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get('me')
  @Responds(currentUserSchema)
  getCurrentUser(@ViewerId() viewerId: string): Promise<CurrentUser> {
    return this.users.getCurrentUser(viewerId);
  }

  @Patch('me')
  @Responds(currentUserSchema)
  updateCurrentUser(
    @ViewerId() viewerId: string,
    @Body({ schema: userUpdateSchema }) update: UserUpdate,
  ): Promise<CurrentUser> {
    return this.users.updateUser(viewerId, update);
  }

  @Get('handles/:handle/availability')
  @Responds(handleAvailabilitySchema)
  async getHandleAvailability(
    @ViewerId() viewerId: string,
    @Param({ schema: handleParamsSchema }) { handle }: HandleParams,
  ): Promise<HandleAvailability> {
    return {
      isAvailable: await this.users.isHandleAvailable(handle, viewerId),
    };
  }
}
