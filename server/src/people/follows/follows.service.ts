import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import type { Page, PageQuery } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import {
  DomainEvents,
  OnDomainEvent,
} from '../../domain-events/domain-events.js';
import { ApiError, createNotFoundError } from '../../errors/api-error.js';
import { NotificationsService } from '../../notifications/notifications.service.js';
import { UserLocksRepository } from '../../users/user-locks.repository.js';
import type { FollowState, Person } from '../people.schemas.js';
import { PersonMapper } from '../person.mapper.js';
import { ProfilesService } from '../profiles/profiles.service.js';
import {
  type FollowKey,
  type FollowListName,
  FollowsRepository,
} from './follows.repository.js';

@Injectable()
export class FollowsService {
  constructor(
    private readonly repository: FollowsRepository,
    private readonly userLocks: UserLocksRepository,
    private readonly profiles: ProfilesService,
    private readonly mapper: PersonMapper,
    private readonly notifications: NotificationsService,
    private readonly domainEvents: DomainEvents,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Follows, or requests to. A repeat returns the current state and notifies nobody. */
  followUser(key: FollowKey): Promise<FollowState> {
    return this.database.runInTransaction(async () => {
      const { approvesFollowers } = await this.lockFollowableUser(key);
      const currentState = await this.repository.findFollowState(key);
      if (currentState) {
        return currentState;
      }
      const state = approvesFollowers ? 'pending' : 'active';
      await this.repository.insertFollow(key, state, this.clock.now());
      await this.notifications.notify({
        type: approvesFollowers ? 'follow_request' : 'follow',
        recipientIds: [key.followeeId],
        actorId: key.followerId,
      });
      return state;
    });
  }

  /** Ends a follow or a request, for either party. */
  removeFollow(key: FollowKey): Promise<void> {
    return this.database.runInTransaction(async () => {
      if ((await this.repository.deleteFollow(key)) === 'active') {
        await this.domainEvents.publish('follow.removed', key);
      }
    });
  }

  acceptRequest(key: FollowKey): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.userLocks.lockActiveUsers([key.followerId, key.followeeId]);
      if (!(await this.repository.findFollowState(key))) {
        throw createNotFoundError('Follow request of user', key.followerId);
      }
      await this.activateFollows(key);
    });
  }

  async declineRequest(key: FollowKey): Promise<void> {
    await this.repository.deleteFollow({ ...key, state: 'pending' });
  }

  @OnDomainEvent('followerApproval.disabled')
  async acceptAllRequests({ userId }: { userId: string }): Promise<void> {
    await this.activateFollows({ followeeId: userId });
  }

  async listPeople(
    listName: FollowListName,
    userId: string,
    viewerId: string,
    page: PageQuery,
  ): Promise<Page<Person>> {
    const rows = (await this.profiles.isProfileOpen(userId, viewerId))
      ? await this.repository.listPeople(listName, userId, viewerId, page)
      : [];
    return this.mapper.toPersonPage(rows, page.limit, viewerId);
  }

  private async lockFollowableUser({ followerId, followeeId }: FollowKey) {
    const users = await this.userLocks.lockActiveUsers([
      followerId,
      followeeId,
    ]);
    const follower = users.find(user => user.id === followerId);
    const followee = users.find(user => user.id === followeeId);
    if (!follower || !followee) {
      throw createNotFoundError('User', follower ? followeeId : followerId);
    }
    if (
      follower === followee ||
      !(await this.profiles.isProfileOpen(followeeId, followerId))
    ) {
      throw new ApiError(
        'follow_unavailable',
        `User ${followeeId} cannot be followed by user ${followerId}`,
      );
    }
    return followee;
  }

  private async activateFollows(
    filter: FollowKey | { followeeId: string },
  ): Promise<void> {
    const followerIds = await this.repository.activateFollows(
      filter,
      this.clock.now(),
    );
    await this.notifications.notify({
      type: 'follow_accepted',
      recipientIds: followerIds,
      actorId: filter.followeeId,
    });
  }
}
