import { Inject, Injectable } from '@nestjs/common';

import { Signer } from '../common/signer.js';
import { CONFIG, type Config } from '../config/config.js';
import type { EventRow } from './event.query.js';

const PURPOSE = 'event-invite';

type InviteSubject = Pick<EventRow, 'id' | 'inviteVersion'>;

@Injectable()
export class EventLinks {
  constructor(
    private readonly signer: Signer,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Only the organizer gets the token: otherwise any attendee could undo a revocation. */
  buildShareUrl(event: EventRow, viewerId: string): string | null {
    const url = `${this.config.PUBLIC_URL}/e/${event.id}`;
    if (event.visibility !== 'public' && event.organizerId === viewerId) {
      const token = this.signer.sign(PURPOSE, [event.id, event.inviteVersion]);
      return `${url}?invite=${token}`;
    }
    return event.visibility === 'private' ? null : url;
  }

  verifyInviteToken(event: InviteSubject, token: string): boolean {
    return this.signer.verify(PURPOSE, [event.id, event.inviteVersion], token);
  }
}
