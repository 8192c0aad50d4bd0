import { Injectable } from '@nestjs/common';

import { Signer } from '../common/signer.js';

const PURPOSE = 'event-invite';

interface InviteSubject {
  id: string;
  inviteVersion: number;
}

/** The secret part of an invite link. It is derived, so the database holds no usable link. */
@Injectable()
export class InviteTokens {
  constructor(private readonly signer: Signer) {}

  createToken({ id, inviteVersion }: InviteSubject): string {
    return this.signer.sign(PURPOSE, [id, inviteVersion]);
  }

  verifyToken({ id, inviteVersion }: InviteSubject, token: string): boolean {
    return this.signer.verify(PURPOSE, [id, inviteVersion], token);
  }
}
