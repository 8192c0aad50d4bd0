import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ApiError } from '../errors/api-error.js';
import { ACCESS_LEVEL_KEY, type AccessLevel } from './access.decorator.js';
import { assertHasHandle, type SessionRequest } from './session.js';
import { SessionsService } from './sessions.service.js';

/** Closes every HTTP route by default. Sockets authenticate in their handshake. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(
      ACCESS_LEVEL_KEY,
      [context.getHandler(), context.getClass()],
    );
    if (context.getType() !== 'http' || level === 'public') {
      return true;
    }

    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '');
    const session = await this.sessions.authenticateToken(token?.[1] ?? '');
    if (level !== 'session') {
      assertHasHandle(session);
    }
    if (level === 'editor' && !session.isEditor) {
      throw new ApiError('forbidden', 'This route requires an editor');
    }
    request.session = session;
    return true;
  }
}
