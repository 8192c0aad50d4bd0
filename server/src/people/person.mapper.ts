import { Injectable } from '@nestjs/common';

import { buildPage, type Page } from '../common/pagination.js';
import { UserMapper } from '../users/user.mapper.js';
import type { Person } from './people.schemas.js';
import type { PersonRow } from './person.query.js';

@Injectable()
export class PersonMapper {
  constructor(private readonly userMapper: UserMapper) {}

  toPerson(row: PersonRow, viewerId: string): Person {
    return {
      ...this.userMapper.toUserSummary(row, viewerId),
      followState: row.followState,
      followsViewer: row.followsViewer,
    };
  }

  /** `relatedAt` is the creation time of the follow or block that the list is sorted by. */
  toPersonPage(
    rows: (PersonRow & { relatedAt: Date })[],
    limit: number,
    viewerId: string,
  ): Page<Person> {
    return buildPage(
      rows,
      limit,
      row => [row.relatedAt, row.id],
      row => this.toPerson(row, viewerId),
    );
  }
}
