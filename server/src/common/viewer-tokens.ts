import { Injectable } from '@nestjs/common';

import { Clock, DAY_MS } from './clock.js';
import { Signer } from './signer.js';

const PURPOSE = 'viewer-token';

/**
 * Identifies a viewer inside the URL of one resource, for image views and players, which cannot
 * send the session header reliably. A token proves identity only: the route still checks access.
 */
@Injectable()
export class ViewerTokens {
  constructor(
    private readonly signer: Signer,
    private readonly clock: Clock,
  ) {}

  /** The token stays the same for a UTC day, so that caches keyed on the URL keep working. */
  createToken(resourceId: string, viewerId: string): string {
    const day = this.getCurrentDay();
    const signature = this.signer.sign(PURPOSE, [resourceId, viewerId, day]);
    return `${viewerId}.${signature}`;
  }

  /** Returns the viewer's id if `token` was created for `resourceId` today or yesterday. */
  verifyToken(resourceId: string, token: string): string | undefined {
    const [viewerId = '', signature = ''] = token.split('.');
    const today = this.getCurrentDay();
    const isValid = [today, today - 1].some(day =>
      this.signer.verify(PURPOSE, [resourceId, viewerId, day], signature),
    );
    return isValid ? viewerId : undefined;
  }

  private getCurrentDay(): number {
    return Math.floor(this.clock.now().getTime() / DAY_MS);
  }
}
