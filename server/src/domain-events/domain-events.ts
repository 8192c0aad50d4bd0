import { Injectable } from '@nestjs/common';
import { EventEmitter2, OnEvent } from '@nestjs/event-emitter';

/** What a feature announces to the features that are built on it. */
export interface DomainEventMap {
  'session.revoked': { sessionId: string };
  /** Published before the rows are deleted. */
  'account.deleting': { userId: string };
  'account.suspended': { userId: string };
  'block.created': { blockerId: string; blockedId: string };
  'block.removed': { blockerId: string; blockedId: string };
  'follow.removed': { followerId: string; followeeId: string };
  'followerApproval.disabled': { userId: string };
  'post.created': { postId: string };
  /** The visibility, status, review state or event of the posts changed. */
  'posts.audienceChanged': { postIds: string[] };
  /** Published before the rows are deleted. */
  'posts.deleting': { postIds: string[] };
  /** The event's visibility, invite link, state or chat settings changed, or it was removed. */
  'event.changed': { eventId: string };
  'attendance.changed': {
    eventId: string;
    userId: string;
    state: 'joined' | 'left' | 'removed' | 'banned';
  };
}

type DomainEventName = keyof DomainEventMap;

type Listener<Name extends DomainEventName> = (
  payload: DomainEventMap[Name],
) => Promise<void>;

@Injectable()
export class DomainEvents {
  constructor(private readonly emitter: EventEmitter2) {}

  /** Runs the listeners in turn, in the caller's transaction. A listener's error fails the caller. */
  async publish<Name extends DomainEventName>(
    name: Name,
    payload: DomainEventMap[Name],
  ): Promise<void> {
    // `emitAsync` would run them concurrently, on the transaction's one connection.
    const listeners = this.emitter.listeners(name) as Listener<Name>[];
    for (const listener of [...listeners]) {
      await listener(payload);
    }
  }
}

export function OnDomainEvent(name: DomainEventName): MethodDecorator {
  return OnEvent(name, { suppressErrors: false });
}
