import { Controller, Get, Param, Query } from '@nestjs/common';

import { ViewerId } from '../../auth/session.js';
import { type IdParams, idParamsSchema } from '../../common/common.schemas.js';
import { Responds } from '../../openapi/responds.decorator.js';
import {
  type HandleParams,
  handleParamsSchema,
} from '../../users/users.schemas.js';
import {
  type PeopleSearchQuery,
  peopleSearchQuerySchema,
  type PersonList,
  personListSchema,
  type Profile,
  profileSchema,
} from './profiles.schemas.js';
import { ProfilesService } from './profiles.service.js';

@Controller()
export class ProfilesController {
  constructor(private readonly profiles: ProfilesService) {}

  @Get('users/search')
  @Responds(personListSchema)
  searchPeople(
    @ViewerId() viewerId: string,
    @Query({ schema: peopleSearchQuerySchema }) { query }: PeopleSearchQuery,
  ): Promise<PersonList> {
    return this.profiles.searchPeople(query, viewerId);
  }

  @Get('users/:id')
  @Responds(profileSchema)
  getProfile(
    @ViewerId() viewerId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<Profile> {
    return this.profiles.getProfile({ id }, viewerId);
  }

  @Get('handles/:handle')
  @Responds(profileSchema)
  getProfileByHandle(
    @ViewerId() viewerId: string,
    @Param({ schema: handleParamsSchema }) { handle }: HandleParams,
  ): Promise<Profile> {
    return this.profiles.getProfile({ handle }, viewerId);
  }
}
