import {
  Controller,
  Delete,
  Get,
  Param,
  Post,
  Put,
  Query,
} from '@nestjs/common';

import { ViewerId } from '../../auth/session.js';
import { type IdParams, idParamsSchema } from '../../common/common.schemas.js';
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../../common/pagination.js';
import {
  Responds,
  RespondsNoContent,
} from '../../openapi/responds.decorator.js';
import { type Person, personPageSchema } from '../people.schemas.js';
import { type FollowResult, followResultSchema } from './follows.schemas.js';
import { FollowsService } from './follows.service.js';

@Controller()
export class FollowsController {
  constructor(private readonly follows: FollowsService) {}

  @Put('users/:id/follow')
  @Responds(followResultSchema)
  async followUser(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<FollowResult> {
    const key = { followerId: viewerId, followeeId: id };
    return { followState: await this.follows.followUser(key) };
  }

  @Delete('users/:id/follow')
  @RespondsNoContent()
  unfollowUser(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.follows.removeFollow({ followerId: viewerId, followeeId: id });
  }

  @Get('users/:id/followers')
  @Responds(personPageSchema)
  listFollowers(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Person>> {
    return this.follows.listPeople('followers', id, viewerId, page);
  }

  @Get('users/:id/following')
  @Responds(personPageSchema)
  listFollowing(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Person>> {
    return this.follows.listPeople('following', id, viewerId, page);
  }

  @Delete('me/followers/:id')
  @RespondsNoContent()
  removeFollower(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.follows.removeFollow({ followerId: id, followeeId: viewerId });
  }

  @Get('me/follow-requests')
  @Responds(personPageSchema)
  listRequests(
    @ViewerId() viewerId: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Page<Person>> {
    return this.follows.listPeople('requests', viewerId, viewerId, page);
  }

  @Post('me/follow-requests/:id/accept')
  @RespondsNoContent()
  acceptRequest(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.follows.acceptRequest({ followerId: id, followeeId: viewerId });
  }

  @Delete('me/follow-requests/:id')
  @RespondsNoContent()
  declineRequest(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.follows.declineRequest({
      followerId: id,
      followeeId: viewerId,
    });
  }
}
