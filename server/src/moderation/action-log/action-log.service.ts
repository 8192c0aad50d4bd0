import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import {
  buildPage,
  type Page,
  type PageQuery,
} from '../../common/pagination.js';
import { UserMapper } from '../../users/user.mapper.js';
import {
  ActionLogRepository,
  type NewAction,
} from './action-log.repository.js';
import type { ModerationAction } from './action-log.schemas.js';

@Injectable()
export class ActionLogService {
  constructor(
    private readonly repository: ActionLogRepository,
    private readonly userMapper: UserMapper,
    private readonly clock: Clock,
  ) {}

  logAction(action: Omit<NewAction, 'createdAt'>): Promise<void> {
    return this.repository.insertAction({
      ...action,
      createdAt: this.clock.now(),
    });
  }

  async listActions(
    viewerId: string,
    page: PageQuery,
  ): Promise<Page<ModerationAction>> {
    return buildPage(
      await this.repository.listActions(page),
      page.limit,
      row => [row.createdAt, row.id],
      ({ editor, targetOwner, createdAt, ...action }) => ({
        ...action,
        editor: editor && this.userMapper.toUserSummary(editor, viewerId),
        targetOwner:
          targetOwner && this.userMapper.toUserSummary(targetOwner, viewerId),
        createdAt: createdAt.toISOString(),
      }),
    );
  }
}
